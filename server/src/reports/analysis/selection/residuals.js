import { sumBy } from '../../../core/statistics.js';

const FIT_PASS_COUNT = 2;
// Shrinks the fitted level of a value with few lines towards the overall level.
const FIT_PRIOR_LINE_COUNT = 5;

/** Returns the level of each combination in an additive model with a term for each dimension value and its own. */
function fitLevels(dimensions, sums, weights) {
  const levels = new Float64Array(sums.length);
  levels.fill(sumBy(sums, Number) / (sumBy(weights, Number) || 1));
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
  return levels.map(
    (level, index) => level + (sums[index] - weights[index] * level) / (weights[index] + FIT_PRIOR_LINE_COUNT),
  );
}

/** Returns, for each cell, `lines × (getValue(cell) − the usual value of its combination)`. */
export function computeResiduals({ cells: { starts }, dimensions, combinations }, lines, getValue) {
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
