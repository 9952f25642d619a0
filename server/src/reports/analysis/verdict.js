import { getChangeAmount, isSteady } from './comparisons.js';
import { isTypicalChange } from './context/history.js';

/** Returns the verdict for the driver `rows` of `metric`. A change that one order made is not a trend to go against. */
function getDriverVerdict({ kpis }, { metric, rows }, { outlier }) {
  if (outlier?.kind === 'order' && outlier.metric === metric) return 'drivers';
  const changeAmount = getChangeAmount(kpis[metric]);
  const isAgainstTrend = rows.every((row) => row.kind !== 'driver' || row.contributionAmount * changeAmount < 0);
  return isAgainstTrend ? 'againstTrend' : 'drivers';
}

/** Returns why `metric` has no driver. */
function getBreakdownVerdict(dataset, { metric, isBroadBased }, { variation, outlier, unusualPrior }) {
  if (!dataset.isComparable || getChangeAmount(dataset.kpis[metric]) === null) return 'insufficientData';
  if (dataset.segmentsByDimension.length === 0) return 'noDimensions';
  if (isSteady(dataset.kpis[metric])) return 'normalVariation';
  if (outlier?.kind === 'order') return 'singleOrder';
  const hasPrecedent = variation !== null && !variation.isUnusual && unusualPrior === null;
  if (hasPrecedent && isTypicalChange(dataset, metric)) return 'normalVariation';
  if (isBroadBased) return 'broadBased';
  return hasPrecedent ? 'normalVariation' : 'insufficientData';
}

/** Returns the verdict for `list`. It is derived from the `context` facts, so that it never contradicts them. */
export const getVerdict = (dataset, list, context) =>
  (list.rows[0]?.kind === 'driver' ? getDriverVerdict : getBreakdownVerdict)(dataset, list, context);
