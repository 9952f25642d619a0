// The ratio of the standard deviation to the median absolute deviation in a normal distribution.
const MAD_SCALE = 1.4826;

export const sumBy = (items, getValue) => items.reduce((sum, item, index) => sum + getValue(item, index), 0);

export const clampValue = (value, min, max) => Math.min(max, Math.max(min, value));

/** Returns the first of `items` with the largest `getValue(item)`, or undefined when `items` is empty. */
export function findMaxBy(items, getValue) {
  const values = items.map(getValue);
  return items[values.reduce((maxIndex, value, index) => (value > values[maxIndex] ? index : maxIndex), 0)];
}

export function computeMedian(values) {
  const sorted = values.toSorted((first, second) => first - second);
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

/** Returns an estimate of the standard deviation of `values` that a few outliers do not affect. */
export function computeRobustDeviation(values) {
  const median = computeMedian(values);
  return MAD_SCALE * computeMedian(values.map((value) => Math.abs(value - median)));
}
