import { addDays } from '@daymark/common/calendar';
import { toInlineName } from '@daymark/common/letterCase';
import { buildKpis } from '@daymark/common/kpis';
import { compareMetric, isRatioMetric } from '@daymark/common/metrics';
import { findMaxBy, sumBy } from '../../core/statistics.js';
import { getChangeAmount } from './comparisons.js';
import { computeContribution, roundAmount, splitRatioContribution } from './contributions.js';
import { filterCompared, sumDays, sumPeriods } from './segmentQueries.js';

const REMAINDER_LABEL = 'Everything else';
// A row above this multiple of the net change switches its list to the movement basis.
const MAX_CHANGE_MULTIPLE = 2;

const formatDimensions = (conditions) =>
  conditions.map(({ dimension: { name } }, index) => (index === 0 ? name : toInlineName(name))).join(' and ');

const formatLabels = (conditions) => conditions.map(({ label }) => label).join(', ');

/** Assigns each combination to the first of `segments` that has it. `excludedParts` took some from a later part. */
function partitionCombinations(table, segments) {
  const ownerIndexes = new Int8Array(table.combinations.length).fill(-1);
  const isUnassigned = (combination) => ownerIndexes[combination] === -1;
  const parts = [];
  for (const segment of segments) {
    const compared = filterCompared(table, segment.combinations);
    const excludedParts = parts.filter((_, index) => compared.some((item) => ownerIndexes[item] === index));
    const combinations = compared.filter(isUnassigned);
    for (const combination of combinations) ownerIndexes[combination] = parts.length;
    parts.push({ conditions: segment.conditions, combinations, excludedParts });
  }
  const combinations = filterCompared(table, table.combinations).filter(isUnassigned);
  return { parts, remainder: { conditions: [], combinations, excludedParts: [] } };
}

/** Orders `parts` by descending `getSize(part)`, except that a part always follows those that it excludes. */
function sortParts(parts, getSize) {
  const sorted = [];
  const isReady = (part) => !sorted.includes(part) && part.excludedParts.every((other) => sorted.includes(other));
  while (sorted.length < parts.length) sorted.push(findMaxBy(parts.filter(isReady), getSize));
  return sorted;
}

function buildRatioSplit(metric, pair, totalPair) {
  const entries = Object.entries(splitRatioContribution(metric, pair, totalPair));
  return Object.fromEntries(entries.map(([name, amount]) => [name, roundAmount(amount)]));
}

function buildRow({ table, range, firstDate, totalPair }, metric, kind, { conditions, combinations, excludedParts }) {
  const pair = sumPeriods(table, combinations);
  const comparison = compareMetric(metric, ...pair);
  const points = sumDays(table, combinations).map((totals, dayOffset) => ({
    date: addDays(range.periodEnd, -dayOffset),
    ...totals,
  }));
  const { series, priorSeries } = buildKpis({ points, range, firstDate, metrics: [metric] })[metric];
  return {
    kind,
    metric,
    dimension: kind === 'remainder' ? null : formatDimensions(conditions),
    value: kind === 'remainder' ? REMAINDER_LABEL : formatLabels(conditions),
    segment: Object.fromEntries(conditions.map(({ dimension, label }) => [dimension.name, label])),
    excludedValues: excludedParts.map((part) => formatLabels(part.conditions)),
    contributionAmount: isRatioMetric(metric)
      ? roundAmount(computeContribution(metric, pair, totalPair))
      : getChangeAmount(comparison),
    priorValue: comparison.priorValue,
    currentValue: comparison.value,
    deltaPct: comparison.deltaPct,
    ratioSplit: isRatioMetric(metric) ? buildRatioSplit(metric, pair, totalPair) : null,
    series,
    priorSeries,
  };
}

/**
 * Returns `{ rows, shareBasis }`: one row of `kind` for each of `segments`, without the rows of the segments before
 * it, and a remainder row unless the segments cover everything.
 */
export function buildDriverRows(dataset, { metric, kind, segments }) {
  if (segments.length === 0) return { rows: [], shareBasis: 'change' };
  const { parts, remainder } = partitionCombinations(dataset.table, segments);
  const rowsByPart = new Map(parts.map((part) => [part, buildRow(dataset, metric, kind, part)]));
  const getSize = (row) => Math.abs(row.contributionAmount);
  const rows = sortParts(parts, (part) => getSize(rowsByPart.get(part))).map((part) => rowsByPart.get(part));
  if (remainder.combinations.length > 0) rows.push(buildRow(dataset, metric, 'remainder', remainder));

  const change = getChangeAmount(dataset.kpis[metric]);
  const isCancelling = change === 0 || rows.some((row) => getSize(row) > MAX_CHANGE_MULTIPLE * Math.abs(change));
  const divisor = isCancelling ? sumBy(rows, getSize) : change;
  const getSharePct = (row) => (divisor === 0 ? 0 : roundAmount((100 * row.contributionAmount) / divisor));
  return {
    rows: rows.map((row) => ({ ...row, contributionPct: getSharePct(row) })),
    shareBasis: isCancelling ? 'movement' : 'change',
  };
}
