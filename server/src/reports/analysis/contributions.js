import { isRatioMetric } from '@daymark/common/metrics';
import { WEIGHT_FIELDS } from './totals.js';

function getNumerator(metric, totals) {
  if (metric === 'marginPct') return 100 * (totals.sales - totals.cost);
  return metric === 'orders' ? totals.orders : totals.sales;
}

/** Returns the value of a ratio `metric` in floating point. It is not finite when the denominator is 0. */
export const computeRatio = (metric, totals) => getNumerator(metric, totals) / totals[WEIGHT_FIELDS[metric]];

const computeMeanRatio = (metric, pair) => (computeRatio(metric, pair[0]) + computeRatio(metric, pair[1])) / 2;

/**
 * Returns the part of the change of `metric` in `totalPair` that is due to the segment with the totals `pair`.
 * The contributions of any partition add up to the change. A ratio must be defined in both periods of `totalPair`.
 */
export function computeContribution(metric, pair, totalPair) {
  if (!isRatioMetric(metric)) return getNumerator(metric, pair[0]) - getNumerator(metric, pair[1]);
  const field = WEIGHT_FIELDS[metric];
  const meanRatio = computeMeanRatio(metric, totalPair);
  const [term, priorTerm] = pair.map(
    (totals, index) => (getNumerator(metric, totals) - meanRatio * totals[field]) / totalPair[index][field],
  );
  return term - priorTerm;
}

/**
 * Splits a segment's contribution to a ratio `metric` into `rateEffect` (its own ratio moved) and `mixEffect` (its
 * weight moved). A segment without a ratio in one period, such as a new or vanished one, has only a mix effect.
 */
export function splitRatioContribution(metric, pair, totalPair) {
  const field = WEIGHT_FIELDS[metric];
  const [weight, priorWeight] = pair.map((totals, index) => totals[field] / totalPair[index][field]);
  const ratioChange = computeRatio(metric, pair[0]) - computeRatio(metric, pair[1]);
  const rateEffect = Number.isFinite(ratioChange) ? ((weight + priorWeight) / 2) * ratioChange : 0;
  return {
    rateEffect,
    mixEffect: computeContribution(metric, pair, totalPair) - rateEffect,
    weightPct: 100 * weight,
    priorWeightPct: 100 * priorWeight,
  };
}

/** Removes floating-point noise from a derived `amount`, so that 1.9999999999999996 is reported as 2. */
export const roundAmount = (amount) => Number(Number(amount.toFixed(11)).toPrecision(15)) + 0;
