import { HISTORY_PERIOD_COUNT } from '../historyRange.js';
import { clampValue } from '../statistics.js';

const SERIES_FIELDS = ['sales', 'orders', 'salesSquares', 'orderSquares', 'lines', 'sizeResiduals', 'marginResiduals'];
const FIT_PASS_COUNT = 2;
// Shrinks the fitted level of a value with few lines towards the overall level.
const FIT_PRIOR_LINE_COUNT = 3;
// Limits the influence of a line that was sold for a small fraction of its cost.
const MAX_COST_RATIO = 2;

const mapFields = (getValues) => Object.fromEntries(SERIES_FIELDS.map((field) => [field, getValues(field)]));

/** Returns the level of each combination in an additive model with one term for each dimension value. */
function fitLevels(dimensions, sums, weights) {
  const levels = new Float64Array(sums.length);
  const addUp = (values) => values.reduce((sum, value) => sum + value, 0);
  levels.fill(addUp(sums) / (addUp(weights) || 1));
  for (let pass = 0; pass < FIT_PASS_COUNT; pass++) {
    for (const { labels, valueIndexes } of dimensions) {
      const residualSums = new Float64Array(labels.length);
      const weightSums = new Float64Array(labels.length).fill(FIT_PRIOR_LINE_COUNT);
      for (let index = 0; index < levels.length; index++) {
        residualSums[valueIndexes[index]] += sums[index] - weights[index] * levels[index];
        weightSums[valueIndexes[index]] += weights[index];
      }
      for (let index = 0; index < levels.length; index++) {
        levels[index] += residualSums[valueIndexes[index]] / weightSums[valueIndexes[index]];
      }
    }
  }
  return levels;
}

/** Returns, for each cell, `lines × (getValue(cell) − the usual value of its combination)`. */
function computeResiduals({ cells: { starts }, dimensions, combinations }, lines, getValue) {
  const residuals = new Float64Array(lines.length);
  const [sums, weights] = [0, 1].map(() => new Float64Array(combinations.length));
  for (let combination = 0; combination < combinations.length; combination++) {
    for (let cell = starts[combination]; cell < starts[combination + 1]; cell++) {
      if (lines[cell] > 0) residuals[cell] = lines[cell] * getValue(cell);
      sums[combination] += residuals[cell];
      weights[combination] += lines[cell];
    }
  }
  const levels = fitLevels(dimensions, sums, weights);
  for (let combination = 0; combination < combinations.length; combination++) {
    for (let cell = starts[combination]; cell < starts[combination + 1]; cell++) {
      residuals[cell] -= lines[cell] * levels[combination];
    }
  }
  return residuals;
}

/**
 * Returns a function that sums combinations into a series: one array by day offset for each of SERIES_FIELDS.
 * `lines` is a lower bound of the number of lines with positive sales. The residuals are the log line size and the
 * margin relative to what is usual for each combination, so a change of mix within a segment does not move them.
 */
export function createSeriesBuilder(table) {
  const { starts, dayOffsets, sales, cost, orders } = table.cells;
  const lines = orders.map((count, cell) => (sales[cell] > 0 ? Math.max(1, Math.ceil(count - 1e-6)) : 0));
  const sizeResiduals = computeResiduals(table, lines, (cell) => Math.log(sales[cell] / lines[cell]));
  const getMargin = (cell) => 1 - clampValue(cost[cell] / sales[cell], 0, MAX_COST_RATIO);
  const marginResiduals = computeResiduals(table, lines, getMargin);
  // Thousands of short series are built, and plain arrays are cheaper to allocate than typed ones.
  const zeros = Array.from({ length: HISTORY_PERIOD_COUNT * table.periodLength }, () => 0);

  return function buildSeries(combinations) {
    const series = mapFields(() => zeros.slice());
    for (let index = 0; index < combinations.length; index++) {
      for (let cell = starts[combinations[index]]; cell < starts[combinations[index] + 1]; cell++) {
        const dayOffset = dayOffsets[cell];
        series.sales[dayOffset] += sales[cell];
        series.orders[dayOffset] += orders[cell];
        series.salesSquares[dayOffset] += (sales[cell] * sales[cell]) / Math.max(1, orders[cell]);
        series.orderSquares[dayOffset] += orders[cell] * Math.min(1, orders[cell]);
        series.lines[dayOffset] += lines[cell];
        series.sizeResiduals[dayOffset] += sizeResiduals[cell];
        series.marginResiduals[dayOffset] += marginResiduals[cell];
      }
    }
    return series;
  };
}

// A difference this small relative to its operands is floating-point error.
const CANCELLATION_TOLERANCE = 1e-10;

export function subtractSeries(series, other) {
  const subtractField = (field) =>
    series[field].map((value, dayOffset) => {
      const difference = value - other[field][dayOffset];
      return Math.abs(difference) < CANCELLATION_TOLERANCE * Math.abs(value) ? 0 : difference;
    });
  return mapFields(subtractField);
}

/** Returns a contrast without the day at `dayOffset`. */
export function omitDay({ segment, rest }, dayOffset) {
  const clearDay = (series) => mapFields((field) => series[field].with(dayOffset, 0));
  return { segment: clearDay(segment), rest: clearDay(rest) };
}

/** Returns the sum of `values` from `start` up to `end`, taking every `step`-th one. */
export function sumRange(values, start = 0, end = values.length, step = 1) {
  let sum = 0;
  for (let index = start; index < end; index += step) sum += values[index];
  return sum;
}
