const HOUR_MS = 60 * 60 * 1000;

export function getPastDate(hourCount) {
  return new Date(Date.now() - hourCount * HOUR_MS);
}
