import Big from 'big.js';

export const METRICS = ['sales', 'marginPct', 'orders', 'aov'];

/** Totals are `{ sales, cost, orders }`; each field is a decimal string, a number or a `Big`. */
export const ZERO_TOTALS = Object.freeze({ sales: 0, cost: 0, orders: 0 });

const ONE = Big(1);

// Each metric is a [numerator, denominator] pair, so that a comparison needs one division and stays exact.
const FRACTION_BUILDERS = {
  sales: ({ sales }) => [Big(sales), ONE],
  marginPct: ({ sales, cost }) => [Big(sales).minus(cost).times(100), Big(sales)],
  orders: ({ orders }) => [Big(orders), ONE],
  aov: ({ sales, orders }) => [Big(sales), Big(orders)],
};

// Adding 0 converts negative zero to zero.
const divide = (numerator, denominator) => (denominator.eq(0) ? null : numerator.div(denominator).toNumber() + 0);

export const isRatioMetric = (metric) => metric === 'marginPct' || metric === 'aov';

export function sumTotals(totalsList) {
  const sumField = (field) => totalsList.reduce((sum, totals) => sum.plus(totals[field]), Big(0));
  return { sales: sumField('sales'), cost: sumField('cost'), orders: sumField('orders') };
}

/** Returns the value of `metric` for `totals`, or null when its denominator is 0. */
export const computeMetric = (metric, totals) => divide(...FRACTION_BUILDERS[metric](totals));

/**
 * Returns `{ value, priorValue, deltaPct }`. `deltaPct` is relative to the absolute prior value. It is null when either
 * value is null, or when `priorValue` is 0 and `value` is not.
 */
export function compareMetric(metric, totals, priorTotals) {
  const [numerator, denominator] = FRACTION_BUILDERS[metric](totals);
  const [priorNumerator, priorDenominator] = FRACTION_BUILDERS[metric](priorTotals);
  const value = divide(numerator, denominator);
  const priorValue = divide(priorNumerator, priorDenominator);
  if (value === null || priorValue === null) return { value, priorValue, deltaPct: null };
  if (priorValue === 0) return { value, priorValue, deltaPct: value === 0 ? 0 : null };

  const crossDifference = numerator.times(priorDenominator).minus(priorNumerator.times(denominator));
  const deltaPct = divide(
    crossDifference.times(priorDenominator.lt(0) ? -100 : 100),
    denominator.times(priorNumerator.abs()),
  );
  return { value, priorValue, deltaPct };
}

/** Returns whether a comparison is a move from 0 to another value. */
export const isNewValue = ({ value, priorValue }) => priorValue === 0 && value !== null && value !== 0;
