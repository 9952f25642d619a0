import { buildKpis } from '@daymark/common/kpis';
import { compareMetric, sumTotals } from '@daymark/common/metrics';
import { sumBy } from '../core/statistics.js';
import Big from 'big.js';

// The number of rows that each chart type shows, including "Other".
const ROW_LIMITS = { kpi: 4, line: 5, bar: 8 };
const ORDER_BASED_METRICS = ['orders', 'aov'];
const NO_COMPARISON = { priorValue: null, deltaPct: null };

const negateTotals = (totals) => ({
  ...totals,
  sales: Big(totals.sales).neg(),
  cost: Big(totals.cost).neg(),
  orders: -totals.orders,
});

const hasUnrecordedRows = (segments) => segments.some((segment) => segment.kind === 'unrecorded');

const sumOrders = (segments, field) => sumBy(segments, (segment) => segment[field].orders);

/** Returns whether `metric` counts an order of the period `field` in more than one of `segments`. */
function countsOrdersTwice({ metric, figures, segments }, field) {
  const orderCount = figures.kpis.orders[field === 'totals' ? 'value' : 'priorValue'];
  return ORDER_BASED_METRICS.includes(metric) && sumOrders(segments, field) > orderCount;
}

/** Returns the segments that get their own row. Ratios rank by sales, so that a tiny segment cannot lead a chart. */
export function selectSegments({ type, metric, segments }) {
  const currentSegments = segments.filter((segment) => segment.hasCurrentRows);
  // A value that only the prior period has is listed for its change, which a partial dimension does not have.
  if (type === 'table') return hasUnrecordedRows(segments) ? currentSegments : segments;
  if (currentSegments.length <= ROW_LIMITS[type]) return currentSegments;
  return currentSegments
    .map((segment) => ({ segment, size: Math.abs(segment.totals[metric === 'orders' ? 'orders' : 'sales']) }))
    .sort((left, right) => right.size - left.size)
    .slice(0, ROW_LIMITS[type] - 1)
    .map(({ segment }) => segment);
}

function buildOtherSegment({ points, range }, selectedSegments) {
  const subtractSelected = (field, startDate, endDate) =>
    sumTotals([
      ...points.filter(({ date }) => date >= startDate && date <= endDate),
      ...selectedSegments.map((segment) => negateTotals(segment[field])),
    ]);
  return {
    kind: 'other',
    label: 'Other',
    totals: subtractSelected('totals', range.periodStart, range.periodEnd),
    priorTotals: subtractSelected('priorTotals', range.priorStart, range.priorEnd),
  };
}

function buildSegmentSeries({ metric, figures, segmentPoints }, segment) {
  const points =
    segment.kind === 'other'
      ? [...figures.points, ...segmentPoints.map(negateTotals)]
      : segmentPoints.filter((point) => point.valueId === segment.valueId);
  return buildKpis({ ...figures, points, metrics: [metric] })[metric].series;
}

const compareByValue = (left, right) => (right.value ?? -Number.MAX_VALUE) - (left.value ?? -Number.MAX_VALUE);

/**
 * Returns the data of a widget with a dimension. `figures` comes from `buildPeriodFigures`, `segments` has the totals
 * of every dimension value, and, for the type `line`, `segmentPoints` has the daily totals of `selectSegments(input)`.
 */
export function buildBreakdown(input) {
  const { type, metric, figures, segments } = input;
  const isDimensionPartial = hasUnrecordedRows(segments);
  const buildRow = (segment) => ({
    kind: segment.kind,
    label: segment.label,
    ...compareMetric(metric, segment.totals, segment.priorTotals),
    // Sales without the dimension belong to unknown values, so a value's change would be false.
    ...(isDimensionPartial && NO_COMPARISON),
    ...(type === 'line' && { series: buildSegmentSeries(input, segment) }),
  });

  const selectedSegments = selectSegments(input);
  const rows = selectedSegments.map(buildRow).sort(compareByValue);
  const hasSharedOrders = countsOrdersTwice(input, 'totals');
  const omittedCount = Math.max(segments.filter((segment) => segment.hasCurrentRows).length - rows.length, 0);
  if (omittedCount > 0 && !hasSharedOrders) {
    const otherRow = buildRow(buildOtherSegment(figures, selectedSegments));
    rows.push({ ...otherRow, ...(countsOrdersTwice(input, 'priorTotals') && NO_COMPARISON) });
  }
  const { value, priorValue, deltaPct } = figures.kpis[metric];
  return { total: { value, priorValue, deltaPct }, rows, omittedCount, hasSharedOrders, isDimensionPartial };
}
