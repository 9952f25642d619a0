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

/** Returns whether `value` is outside the range of `sample` and over `minZ` robust deviations from its median. */
export function isOutlier(value, sample, minZ) {
  const median = computeMedian(sample);
  const deviation = MAD_SCALE * computeMedian(sample.map((item) => Math.abs(item - median)));
  const isOutsideRange = value > Math.max(...sample) || value < Math.min(...sample);
  return isOutsideRange && Math.abs(value - median) > minZ * deviation;
}
