import { assessImportance } from '@daymark/common/importance';
import { selectBreakdown } from './breakdown.js';
import { getChangeAmount } from './comparisons.js';
import { assessVariation, findUnusualPrior } from './context/history.js';
import { findOutlier } from './context/outlier.js';
import { splitMarginChange, splitSalesChange } from './context/splits.js';
import { compareTradingDays } from './context/tradingDays.js';
import { buildDataset } from './dataset.js';
import { buildDriverRows } from './driverRows.js';
import { selectDrivers } from './selection/selectDrivers.js';
import { WEIGHT_FIELDS } from './totals.js';
import { getVerdict } from './verdict.js';

/** Returns one list for each of `metrics` that has a driver. */
function buildDriverLists(dataset, metrics) {
  if (!dataset.isComparable || dataset.segmentsByDimension.length === 0) return [];
  const definedMetrics = metrics.filter((metric) => getChangeAmount(dataset.kpis[metric]) !== null);
  return selectDrivers(dataset, definedMetrics)
    .filter(({ segments }) => segments.length > 0)
    .map(({ metric, segments }) => ({ metric, ...buildDriverRows(dataset, { metric, kind: 'driver', segments }) }));
}

function buildBreakdownList(dataset, metric) {
  const hasBreakdown = getChangeAmount(dataset.kpis[metric]) !== null && dataset.segmentsByDimension.length > 0;
  const { segments, isBroadBased } = hasBreakdown ? selectBreakdown(dataset, metric) : { segments: [] };
  return { metric, isBroadBased, ...buildDriverRows(dataset, { metric, kind: 'breakdown', segments }) };
}

/**
 * Returns the figures, driver lists and context facts of one report, as described by `analysisSchema`.
 *
 * `input` has `period`, `periodEnd`, `firstDate` (the first loaded date, or null) and, from `getHistoryStart` on:
 * - `points`: `[{ date, sales, cost, orders }]`, the exact daily totals;
 * - `dimensions`: `[{ name, labels, valueIndexes }]`, where combination `c` has the value `labels[valueIndexes[c]]`;
 * - `segmentDays`: `[{ date, combinationIndexes, sales, cost, orders }]`, as parallel arrays of numbers;
 * - `extremeOrders`: `[{ date, sales, cost, segment }]`, for the current and the prior period only;
 * - `hasSharedOrders`: whether an order of those two periods has lines in several combinations.
 */
export function analyzeReport(input) {
  const dataset = buildDataset(input);
  const { range, kpis } = dataset;
  const { importance, primaryMetric } = assessImportance(kpis);
  const lists = buildDriverLists(dataset, [...new Set([primaryMetric, 'sales', 'marginPct'])]);
  if (lists[0]?.metric !== primaryMetric) lists.unshift(buildBreakdownList(dataset, primaryMetric));
  const context = {
    variation: assessVariation(dataset, primaryMetric),
    salesSplit: splitSalesChange(dataset),
    marginSplit: splitMarginChange(dataset, lists.find(({ metric }) => metric === 'marginPct')?.rows[0]),
    tradingDays: compareTradingDays(dataset),
    outlier: findOutlier(dataset, primaryMetric),
    unusualPrior: findUnusualPrior(dataset, primaryMetric),
  };
  return {
    period: input.period,
    ...range,
    isPriorPartial: input.firstDate === null || range.priorStart < input.firstDate,
    kpis,
    importance,
    primaryMetric,
    explanations: lists.map((list) => ({
      metric: list.metric,
      verdict: getVerdict(dataset, list, context),
      changeAmount: getChangeAmount(kpis[list.metric]),
      shareBasis: list.shareBasis,
      hasSharedOrders: list.rows.length > 0 && WEIGHT_FIELDS[list.metric] === 'orders' && input.hasSharedOrders,
    })),
    drivers: lists.flatMap(({ rows }) => rows),
    context,
  };
}
