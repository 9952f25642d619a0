import { clampValue } from '../../../core/statistics.js';
import { HISTORY_PERIOD_COUNT } from '../historyRange.js';
import { computeResiduals } from './residuals.js';

const DAILY_FIELDS = ['sales', 'orders', 'lines', 'sizeResiduals', 'marginResiduals'];
const SQUARE_SUM_COUNT = 2;
// Limits the influence of a line that was sold for a small fraction of its cost.
const MAX_COST_RATIO = 2;

/** Returns views of `values`: a series lives in one array, because an analysis allocates thousands of them. */
function wrapSeries(values) {
  const dayCount = (values.length - SQUARE_SUM_COUNT) / DAILY_FIELDS.length;
  const [sales, orders, lines, sizeResiduals, marginResiduals] = DAILY_FIELDS.map((_, index) =>
    values.subarray(index * dayCount, (index + 1) * dayCount),
  );
  return {
    values,
    sales,
    orders,
    lines,
    sizeResiduals,
    marginResiduals,
    squareSums: values.subarray(-SQUARE_SUM_COUNT),
  };
}

/**
 * Returns a function that sums combinations into a series: one array by day offset for each of DAILY_FIELDS, and
 * `squareSums`, the summed squares of each order's sales and of its share in the combinations.
 * `lines` is a lower bound of the number of lines with positive sales. The residuals are the log line size and the
 * margin relative to what is usual for each combination, so a change of mix within a segment does not move them.
 */
export function createSeriesBuilder(table) {
  const { sales, cost, orders } = table.cells;
  const lines = orders.map((count, cell) => (sales[cell] > 0 ? Math.max(1, Math.ceil(count - 1e-6)) : 0));
  const sizeResiduals = computeResiduals(table, lines, (cell) => Math.log(sales[cell] / lines[cell]));
  const getMargin = (cell) => 1 - clampValue(cost[cell] / sales[cell], 0, MAX_COST_RATIO);
  const cells = { ...table.cells, lines, sizeResiduals, marginResiduals: computeResiduals(table, lines, getMargin) };
  return (combinations) => sumCells(cells, combinations, HISTORY_PERIOD_COUNT * table.periodLength);
}

function sumCells(cells, combinations, dayCount) {
  const series = wrapSeries(new Float64Array(DAILY_FIELDS.length * dayCount + SQUARE_SUM_COUNT));
  const { starts, dayOffsets, sales, orders, lines, sizeResiduals, marginResiduals } = cells;
  const { values } = series;
  let [salesSquares, orderSquares] = [0, 0];
  for (let index = 0; index < combinations.length; index++) {
    const end = starts[combinations[index] + 1];
    for (let cell = starts[combinations[index]]; cell < end; cell++) {
      const dayOffset = dayOffsets[cell];
      const orderCount = orders[cell];
      const divisor = orderCount > 1 ? orderCount : 1;
      values[dayOffset] += sales[cell];
      values[dayCount + dayOffset] += orderCount;
      values[2 * dayCount + dayOffset] += lines[cell];
      values[3 * dayCount + dayOffset] += sizeResiduals[cell];
      values[4 * dayCount + dayOffset] += marginResiduals[cell];
      salesSquares += (sales[cell] * sales[cell]) / divisor;
      orderSquares += (orderCount * orderCount) / divisor;
    }
  }
  series.squareSums.set([salesSquares, orderSquares]);
  return series;
}

// A difference this small relative to its operands is floating-point error.
const CANCELLATION_TOLERANCE = 1e-8;

export function subtractSeries(series, other) {
  const values = new Float64Array(series.values.length);
  for (let index = 0; index < values.length; index++) {
    const difference = series.values[index] - other.values[index];
    if (Math.abs(difference) >= CANCELLATION_TOLERANCE * Math.abs(series.values[index])) values[index] = difference;
  }
  return wrapSeries(values);
}

/** Returns a contrast without the day at `dayOffset`. */
export function omitDay({ segment, rest }, dayOffset) {
  function clearDay({ values }) {
    const series = wrapSeries(values.slice());
    for (const field of DAILY_FIELDS) series[field][dayOffset] = 0;
    return series;
  }
  return { segment: clearDay(segment), rest: clearDay(rest) };
}

/** Returns the sum of `values` from `start` up to `end`, taking every `step`-th one. */
export function sumRange(values, start = 0, end = values.length, step = 1) {
  let sum = 0;
  for (let index = start; index < end; index += step) sum += values[index];
  return sum;
}
