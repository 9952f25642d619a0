import { isSteady, isTypicalChange } from './context/history.js';

// The part of a change that segments must share in proportion to their size for it to be broad-based.
const MIN_BREADTH = 0.6;

/** Returns the verdict for a list whose driver `rows` explain a change of `changeAmount`. */
export function getDriverVerdict(rows, changeAmount) {
  const isAgainstTrend = rows.every((row) => row.kind !== 'driver' || row.contributionAmount * changeAmount < 0);
  return isAgainstTrend ? 'againstTrend' : 'drivers';
}

/** Returns why `metric` has no driver. It is derived from the `context` facts, so that it never contradicts them. */
export function getBreakdownVerdict(dataset, { metric, breadth, context: { variation, outlier, unusualPrior } }) {
  if (!dataset.isComparable) return 'insufficientData';
  if (isSteady(dataset.kpis[metric])) return 'normalVariation';
  const hasPrecedent = variation !== null && !variation.isUnusual;
  if (hasPrecedent && unusualPrior === null && isTypicalChange(dataset, metric)) return 'normalVariation';
  if (outlier?.kind === 'order') return 'singleOrder';
  if (breadth >= MIN_BREADTH) return 'broadBased';
  return hasPrecedent && unusualPrior === null ? 'normalVariation' : 'insufficientData';
}
