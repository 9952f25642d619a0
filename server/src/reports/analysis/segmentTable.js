import { toDayIndex } from '@daymark/common/calendar';
import { getPeriodRange, PERIOD_DAY_COUNTS } from '@daymark/common/periods';
import { clampValue } from '../../core/statistics.js';
import { buildTotals } from './totals.js';

// The digits of a column's gross total that are unaffected by floating-point summation error.
const SIGNIFICANT_DIGIT_COUNT = 14;

/** Stable counting sort of `indexes` by `keys[index]`. Key `k` occupies `starts[k]` up to `starts[k + 1]`. */
export function sortByKey(indexes, keys, keyCount) {
  const starts = new Int32Array(keyCount + 1);
  for (let position = 0; position < indexes.length; position++) starts[keys[indexes[position]] + 1]++;
  for (let key = 0; key < keyCount; key++) starts[key + 1] += starts[key];
  const cursors = starts.slice();
  const sorted = new Int32Array(indexes.length);
  for (let position = 0; position < indexes.length; position++) {
    sorted[cursors[keys[indexes[position]]]++] = indexes[position];
  }
  return { sorted, starts };
}

const listIndexes = (length) => new Int32Array(length).map((_, index) => index);

function sortLabels({ name, labels, valueIndexes }) {
  const order = listIndexes(labels.length).sort((first, second) => (labels[first] < labels[second] ? -1 : 1));
  const ranks = invertPermutation(order);
  return {
    name,
    labels: Array.from(order, (index) => labels[index]),
    valueIndexes: valueIndexes.map((index) => ranks[index]),
  };
}

function invertPermutation(order) {
  const ranks = new Int32Array(order.length);
  order.forEach((index, rank) => (ranks[index] = rank));
  return ranks;
}

function buildCells(segmentDays, combinationRanks, periodEnd) {
  const starts = new Int32Array(combinationRanks.length + 1);
  for (const day of segmentDays) {
    for (const index of day.combinationIndexes) starts[combinationRanks[index] + 1]++;
  }
  for (let rank = 0; rank < combinationRanks.length; rank++) starts[rank + 1] += starts[rank];

  const dayOffsets = new Uint16Array(starts.at(-1));
  const { sales, cost, orders } = buildTotals(() => new Float64Array(dayOffsets.length));
  const cursors = starts.slice();
  for (const day of segmentDays.toSorted((first, second) => (first.date < second.date ? 1 : -1))) {
    const dayOffset = toDayIndex(periodEnd) - toDayIndex(day.date);
    for (let position = 0; position < day.combinationIndexes.length; position++) {
      const cell = cursors[combinationRanks[day.combinationIndexes[position]]]++;
      dayOffsets[cell] = dayOffset;
      sales[cell] = day.sales[position];
      cost[cell] = day.cost[position];
      orders[cell] = day.orders[position];
    }
  }
  return { starts, dayOffsets, sales, cost, orders };
}

/** Returns the `sums` of `field` at `2 * combination + periodIndex`, and the `scale` to which their sums round. */
function buildPeriodColumn(cells, field, { periodLength, comparedCount }) {
  const { starts, dayOffsets, [field]: values } = cells;
  const sums = new Float64Array(2 * comparedCount);
  let grossTotal = 0;
  for (let combination = 0; combination < comparedCount; combination++) {
    for (let cell = starts[combination]; cell < starts[combination + 1]; cell++) {
      if (dayOffsets[cell] >= 2 * periodLength) break;
      sums[2 * combination + (dayOffsets[cell] < periodLength ? 0 : 1)] += values[cell];
      grossTotal += Math.abs(values[cell]);
    }
  }
  const decimalCount = SIGNIFICANT_DIGIT_COUNT - Math.ceil(Math.log10(grossTotal));
  return { sums, scale: 10 ** clampValue(decimalCount, 0, SIGNIFICANT_DIGIT_COUNT) };
}

/**
 * Returns the segment rows of a report input in columnar form. A "combination" is the index of one value of every
 * dimension, and a "cell" is one combination on one day. The cells of combination `c` are `cells.starts[c]` up to
 * `cells.starts[c + 1]`, newest first; day offset 0 is `periodEnd`. The first `comparedCount` combinations are those
 * with a cell in the current or the prior period. Labels decide the rest of the order, so no sum depends on the order
 * in which rows were imported.
 */
export function buildSegmentTable({ period, periodEnd, dimensions: inputDimensions, segmentDays }) {
  const periodLength = PERIOD_DAY_COUNTS[period];
  const dimensions = inputDimensions.map(sortLabels);
  const combinations = listIndexes(dimensions[0]?.valueIndexes.length ?? 0);
  const labelOrder = dimensions.reduceRight(
    (indexes, { labels, valueIndexes }) => sortByKey(indexes, valueIndexes, labels.length).sorted,
    combinations,
  );
  const { priorStart } = getPeriodRange(period, periodEnd);
  const isEarlierOnly = new Int32Array(combinations.length).fill(1);
  for (const day of segmentDays.filter(({ date }) => date >= priorStart)) {
    for (const index of day.combinationIndexes) isEarlierOnly[index] = 0;
  }
  const { sorted: order, starts } = sortByKey(labelOrder, isEarlierOnly, 2);
  const comparedCount = starts[1];
  const cells = buildCells(segmentDays, invertPermutation(order), periodEnd);
  return {
    periodLength,
    combinations,
    comparedCount,
    cells,
    periodColumns: buildTotals((field) => buildPeriodColumn(cells, field, { periodLength, comparedCount })),
    dimensions: dimensions
      .filter(({ labels }) => labels.length > 1)
      .map((dimension) => ({ ...dimension, valueIndexes: order.map((index) => dimension.valueIndexes[index]) })),
  };
}
