import { toDayIndex } from '@daymark/common/calendar';
import { buildKpis } from '@daymark/common/kpis';
import { sumTotals } from '@daymark/common/metrics';
import { getPeriodRange, PERIOD_DAY_COUNTS } from '@daymark/common/periods';
import { listKnownDays } from './knownDays.js';
import { splitByDimension, sumPeriods } from './segmentQueries.js';
import { buildSegmentTable } from './segmentTable.js';
import { buildTotals, hasActivity } from './totals.js';

const listActiveSegments = (table, dimension) =>
  splitByDimension(table.combinations, dimension)
    .map((segment) => ({ ...segment, pair: sumPeriods(table, segment.combinations) }))
    .filter(({ pair }) => pair.some(hasActivity));

function listExtremeOrders({ extremeOrders, dimensions }, range) {
  // A dimension with one value, such as the country of a domestic business, does not distinguish an order.
  const constantNames = dimensions.filter(({ labels }) => labels.length === 1).map(({ name }) => name);
  const omittedNames = constantNames.length < dimensions.length ? constantNames : [];
  return extremeOrders.map((order) => ({
    ...order,
    orders: 1,
    dayOffset: toDayIndex(range.periodEnd) - toDayIndex(order.date),
    periodIndex: order.date < range.periodStart ? 1 : 0,
    segment: Object.fromEntries(Object.entries(order.segment).filter(([name]) => !omittedNames.includes(name))),
  }));
}

/**
 * Returns the views of a report input that the analysis steps share:
 * - `days`: the exact totals of every known date, indexed by the number of days before `periodEnd`;
 * - `hasUnknownDays`: whether `days` lacks a date of the current or the prior period;
 * - `periodTotals`: the exact totals of every completely known period, the current one first;
 * - `totalPair`: the totals of the current and the prior period as numbers;
 * - `isComparable`: whether both of those periods are completely known and have rows;
 * - `segmentsByDimension`: the values of each dimension that has more than one in those two periods.
 */
export function buildDataset(input) {
  const { period, periodEnd, firstDate, points } = input;
  const range = getPeriodRange(period, periodEnd);
  const periodLength = PERIOD_DAY_COUNTS[period];
  const days = listKnownDays(input);
  const sumPeriod = (index) => sumTotals(days.slice(index * periodLength, (index + 1) * periodLength));
  const totalPair = [0, 1].map(sumPeriod).map((totals) => buildTotals((field) => totals[field].toNumber()));
  const hasUnknownDays = days.length < 2 * periodLength;
  const table = buildSegmentTable(input);
  const segmentsByDimension = table.dimensions
    .map((dimension) => listActiveSegments(table, dimension))
    .filter((segments) => segments.length > 1);
  return {
    range,
    periodLength,
    firstDate,
    hasUnknownDays,
    isComparable: !hasUnknownDays && totalPair.every(hasActivity),
    kpis: buildKpis({ points, range, firstDate }),
    days,
    periodTotals: Array.from({ length: Math.floor(days.length / periodLength) }, (_, index) => sumPeriod(index)),
    totalPair,
    table,
    segmentsByDimension,
    extremeOrders: listExtremeOrders(input, range),
  };
}
