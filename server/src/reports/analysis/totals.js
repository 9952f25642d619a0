// Floating-point arithmetic on `{ sales, cost, orders }`. A "pair" is `[current period totals, prior period totals]`.
export const TOTAL_FIELDS = ['sales', 'cost', 'orders'];

/** The field that measures a segment's size for each metric; for a ratio metric it is the denominator. */
export const WEIGHT_FIELDS = { sales: 'sales', marginPct: 'sales', orders: 'orders', aov: 'orders' };

export const buildTotals = (getValue) => ({
  sales: getValue('sales'),
  cost: getValue('cost'),
  orders: getValue('orders'),
});

const subtractTotals = (totals, other) => buildTotals((field) => totals[field] - other[field]);

export const subtractPairs = (pair, otherPair) => pair.map((totals, index) => subtractTotals(totals, otherPair[index]));

export const hasActivity = (totals) => TOTAL_FIELDS.some((field) => Number(totals[field]) !== 0);
