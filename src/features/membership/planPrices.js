const getMonthlyPrice = ({ priceYen, monthCount }) => priceYen / monthCount;

/** Adds `monthlyPriceYen` and `savingPercent`, rounded down, against the highest monthly price. */
export function addMonthlyPrices(plans) {
  const highestMonthlyPrice = Math.max(...plans.map(getMonthlyPrice));
  return plans.map((plan) => ({
    ...plan,
    monthlyPriceYen: Math.round(getMonthlyPrice(plan)),
    savingPercent: Math.floor(
      (100 * (highestMonthlyPrice - getMonthlyPrice(plan))) / highestMonthlyPrice,
    ),
  }));
}
