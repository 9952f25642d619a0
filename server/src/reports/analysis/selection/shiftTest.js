import { sumBy } from '../statistics.js';
import { computeWeightedMean, estimateNoise } from './noise.js';

const MIN_STEP_Z = 2;
// An unusual prior period is a less likely explanation than an unusual current one.
const PRIOR_PERIOD_FACTOR = 0.9;
const STEP_FACTOR = 1;

function computeShiftZ(periods, direction, { levelVariance, stepVariance }) {
  const computeZ = (point, other, variance) =>
    (direction * (point.value - other.value)) / Math.sqrt(variance * (1 / point.weight + 1 / other.weight));
  const stepZ = computeZ(periods[0], periods[1], stepVariance);
  if (stepZ < MIN_STEP_Z) return stepZ;
  const [currentZ, priorZ] = [0, 1].map((testedIndex) => {
    const others = periods.toSpliced(testedIndex, 1);
    const pooled = { value: computeWeightedMean(others), weight: sumBy(others, ({ weight }) => weight) };
    return computeZ(periods[testedIndex], pooled, levelVariance);
  });
  return Math.max(STEP_FACTOR * stepZ, currentZ, -PRIOR_PERIOD_FACTOR * priorZ);
}

/**
 * Returns the z score of a move of `measure` in `direction` (1 or −1): the strongest of the step between the two
 * periods, the current period against all others, and the prior period against all others. The part of a move that
 * the periods' trading weekdays explain, such as a delivery day lost to a holiday, does not count.
 */
export function testShift({ measure, contrast, summary, peers, direction, timeline }) {
  const noise = estimateNoise(summary, peers);
  const zScore = computeShiftZ(summary.periods, direction, noise);
  if (zScore < MIN_STEP_Z || !measure.getCalendarValues) return zScore;
  const calendarValues = measure.getCalendarValues(contrast, timeline.periodLength, timeline.referenceStart);
  const adjusted = summary.periods.map(({ value, weight }, index) => ({
    value: value - calendarValues[index],
    weight,
  }));
  return Math.min(zScore, computeShiftZ(adjusted, direction, noise));
}
