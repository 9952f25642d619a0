import { compareMetric, computeMetric } from '@daymark/common/metrics';
import { computeMedian, computeRobustDeviation } from '../../../core/statistics.js';
import { getChangeAmount, isSteady } from '../comparisons.js';

const MIN_SAMPLE_SIZE = 3;
// Three times the median absolute change is about two standard deviations.
const MAX_TYPICAL_CHANGE_MULTIPLE = 3;
// With a short history, exceeding every earlier change is common, so the change must also exceed the typical range.
const MIN_RANK_SAMPLE_SIZE = 6;
const MIN_UNUSUAL_PRIOR_Z = 2.5;
// The largest part of the prior period's deviation that may remain in a period that is "back to normal".
const MAX_REMAINING_DEVIATION = 1 / 3;

/**
 * Returns the signed `history` of the changes of `metric`, oldest first, and as absolute values the current `change`
 * and the `earlierChanges`. Returns null when there are too few to compare.
 */
function listChanges({ periodTotals, days, periodLength, range }, metric) {
  const history = periodTotals.slice(1).flatMap((priorTotals, index) => {
    const comparison = compareMetric(metric, periodTotals[index], priorTotals);
    const change = metric === 'marginPct' ? getChangeAmount(comparison) : comparison.deltaPct;
    return change === null ? [] : { periodEnd: days[index * periodLength].date, change };
  });
  if (history[0]?.periodEnd !== range.periodEnd || history.length <= MIN_SAMPLE_SIZE) return null;
  const [change, ...earlierChanges] = history.map((item) => Math.abs(item.change));
  return { change, earlierChanges, history: history.toReversed() };
}

const isWithinTypicalRange = ({ change, earlierChanges }) =>
  change <= MAX_TYPICAL_CHANGE_MULTIPLE * computeMedian(earlierChanges);

/** Returns whether the change of `metric` is like most earlier ones, and not only smaller than an exceptional one. */
export function isTypicalChange(dataset, metric) {
  const changes = listChanges(dataset, metric);
  return changes !== null && isWithinTypicalRange(changes);
}

/** Returns the `variation` fact: how the change of `metric` ranks among the changes between earlier periods. */
export function assessVariation(dataset, metric) {
  const changes = listChanges(dataset, metric);
  if (changes === null) return null;
  const { change, earlierChanges } = changes;
  const largerChangeCount = earlierChanges.filter((earlierChange) => earlierChange >= change).length;
  const isUnusual = largerChangeCount === 0;
  const isInconclusive =
    isSteady(dataset.kpis[metric]) || (earlierChanges.length < MIN_RANK_SAMPLE_SIZE && isWithinTypicalRange(changes));
  if (isUnusual && isInconclusive) return null;
  return {
    metric,
    isUnusual,
    earlierChangeCount: earlierChanges.length,
    largerChangeCount,
    largestEarlierChange: Math.max(...earlierChanges),
    changes: changes.history,
  };
}

/** Returns the `unusualPrior` fact when the prior period was exceptional and the current one is back to normal. */
export function findUnusualPrior({ kpis, periodTotals }, metric) {
  const { value, priorValue } = kpis[metric];
  const earlierValues = periodTotals
    .slice(2)
    .map((totals) => computeMetric(metric, totals))
    .filter((earlierValue) => earlierValue !== null);
  if (isSteady(kpis[metric]) || earlierValues.length < MIN_SAMPLE_SIZE) return null;
  const typicalValue = computeMedian(earlierValues);
  const isBackToNormal =
    Math.abs(value - typicalValue) <= MAX_REMAINING_DEVIATION * Math.abs(priorValue - typicalValue);
  const isExceptional =
    (priorValue > Math.max(...earlierValues) || priorValue < Math.min(...earlierValues)) &&
    Math.abs(priorValue - typicalValue) > MIN_UNUSUAL_PRIOR_Z * computeRobustDeviation(earlierValues);
  return isBackToNormal && isExceptional ? { metric, priorValue, typicalValue } : null;
}
