// These sums are floating-point, since they only recognize totals rows. An unreadable cell makes `cost` or `orders` NaN,
// which leaves that field out of comparisons. `orders` is 0 if the file has no order count column.

export const createSum = () => ({ sales: 0, cost: 0, orders: 0, rowCount: 0 });

export const toSum = (row) => ({
  sales: Number(row.sales) || 0,
  cost: Number(row.cost),
  orders: row.hasOrderCount ? Number(row.orders) : 0,
  rowCount: 1,
});

export function addToSum(sum, { sales, cost, orders, rowCount }) {
  sum.sales += sales;
  sum.cost += cost;
  sum.orders += orders;
  sum.rowCount += rowCount;
}

export const subtractSum = (whole, part) => ({
  sales: whole.sales - part.sales,
  cost: whole.cost - part.cost,
  orders: whole.orders - part.orders,
  rowCount: whole.rowCount - part.rowCount,
});

/** Returns whether `amount` has at most two significant digits. Such amounts often match by chance. */
export const isRoundAmount = (amount) => Number(Number(amount).toPrecision(2)) === Number(amount);

/** Returns whether the amounts of `total` are `levelCount` times those of `sum`. A total can lack its cost. */
export function isTotalOf(total, sum, levelCount = 1) {
  // The rows may be rounded, while their total was computed before rounding. Only a single total gets the tolerance of
  // whole units, since in a group it could hide a small sale.
  const spread = Math.sqrt(sum.rowCount);
  const isInWholeUnits = total.rowCount === 1 && Number.isInteger(sum.sales);
  const tolerance = Math.max(0.01 * spread, isInWholeUnits ? Math.min(spread, 0.001 * Math.abs(sum.sales)) : 0);
  const differs = (field) => Math.abs(total[field] / levelCount - sum[field]) > tolerance;
  return Math.abs(sum.sales) > tolerance && !differs('sales') && (total.cost === 0 || !differs('cost'));
}

/** Returns how many levels of totals of `sum` make up `total`, or 0. */
export function countTotalLevels(total, sum) {
  const levelCount = Math.round(total.sales / sum.sales);
  return levelCount >= 1 && levelCount <= total.rowCount && isTotalOf(total, sum, levelCount) ? levelCount : 0;
}
