import { sumBy } from '../../../core/statistics.js';
import { computeWeightedMean, estimateNoise } from './noise.js';

/** The z score that confirms a move for which there is other evidence. */
export const MIN_SUPPORTING_Z = 2;
// An unusual prior period is a less likely explanation than an unusual current one.
const PRIOR_PERIOD_FACTOR = 0.95;

function computeShiftZ(periods, direction, { levelVariance, stepVariance }) {
  const computeZ = (point, other, variance) =>
    (direction * (point.value - other.value)) / Math.sqrt(variance * (1 / point.weight + 1 / other.weight));
  const stepZ = computeZ(periods[0], periods[1], stepVariance);
  if (stepZ < MIN_SUPPORTING_Z) return Math.max(0, stepZ);
  const [currentZ, priorZ] = [0, 1].map((testedIndex) => {
    const others = periods.toSpliced(testedIndex, 1);
    const pooled = { value: computeWeightedMean(others), weight: sumBy(others, ({ weight }) => weight) };
    return computeZ(periods[testedIndex], pooled, levelVariance);
  });
  return Math.max(stepZ, currentZ, -PRIOR_PERIOD_FACTOR * priorZ);
}

/**
 * Returns the z score of the move of `measure` between the two periods, negative for a fall: the strongest of the step
 * itself, the current period against all others, and the prior period against all others. The part of a move that
 * the periods' trading weekdays explain, such as a delivery day lost to a holiday, does not count.
 */
export function testShift({ measure, contrast, summary, peerSummaries, timeline }) {
  const { periods } = summary;
  if (periods[0].weight === 0 || periods[1].weight === 0) return 0;
  const direction = Math.sign(periods[0].value - periods[1].value);
  const noise = estimateNoise(summary, peerSummaries);
  const zScore = computeShiftZ(periods, direction, noise);
  if (zScore < MIN_SUPPORTING_Z || !measure.getCalendarValues) return direction * zScore;
  const calendarValues = measure.getCalendarValues(contrast, timeline.periodLength, timeline.referenceStart);
  const adjusted = periods.map(({ value, weight }, index) => ({ value: value - calendarValues[index], weight }));
  return direction * Math.min(zScore, computeShiftZ(adjusted, direction, noise));
}
