/** Groups the digits of an integer with commas, as both languages do. */
export function formatNumber(integer) {
  return String(integer).replace(/\B(?=(\d{3})+$)/g, ',');
}
