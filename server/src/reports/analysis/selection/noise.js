import { computeMedian, sumBy } from '../../../core/statistics.js';
import { HISTORY_PERIOD_COUNT } from '../historyRange.js';

// Degrees of freedom (df) given to each prior when it is pooled with a segment's own estimate.
const DAY_PRIOR_DF = 8;
const PERIOD_PRIOR_DF = 10;
const INFLATION_PRIOR_DF = 6;
const DEFAULT_INFLATION = 1.3;
const MIN_DISPERSION_DF = 8;
const MIN_DISPERSION = 1e-4;
const MIN_WEEKDAY_FIT_DAY_COUNT = 21;
// One exceptional earlier period counts as at most this many times the typical squared deviation.
const MAX_SQUARE_MULTIPLE = 9;
const CHI_SQUARE_MEDIAN = 0.455;

export const computeWeightedMean = (points) =>
  sumBy(points, ({ value, weight }) => value * weight) / sumBy(points, ({ weight }) => weight);

/** Subtracts from each of the daily `values` the weighted mean of its `getKey(dayOffset)`. Returns the key count. */
function centerValues(values, weights, getKey) {
  const [sums, weightSums] = [0, 1].map(() => new Array(HISTORY_PERIOD_COUNT).fill(0));
  for (let dayOffset = 0; dayOffset < values.length; dayOffset++) {
    const key = getKey(dayOffset);
    sums[key] += values[dayOffset] * weights[dayOffset];
    weightSums[key] += weights[dayOffset];
  }
  const means = sums.map((sum, key) => (weightSums[key] > 0 ? sum / weightSums[key] : 0));
  for (let dayOffset = 0; dayOffset < values.length; dayOffset++) values[dayOffset] -= means[getKey(dayOffset)];
  return weightSums.filter((weight) => weight > 0).length;
}

/** Returns the sum of squares and the df of the daily values around their period's and their weekday's level. */
function measureDayNoise(measure, contrast, { periodLength, referenceStart, dayCount }) {
  const [values, weights] = [0, 1].map(() => new Array(dayCount).fill(0));
  let pointCount = 0;
  for (let dayOffset = referenceStart; dayOffset < dayCount; dayOffset++) {
    const { value, weight } = measure.getPoint(contrast, dayOffset, dayOffset + 1);
    if (weight <= 0) continue;
    values[dayOffset] = value;
    weights[dayOffset] = weight;
    pointCount += 1;
  }
  let dayDf = pointCount - centerValues(values, weights, (dayOffset) => Math.floor(dayOffset / periodLength));
  if (pointCount >= MIN_WEEKDAY_FIT_DAY_COUNT) dayDf -= centerValues(values, weights, (dayOffset) => dayOffset % 7) - 1;
  return { daySquares: sumBy(values, (value, dayOffset) => weights[dayOffset] * value * value), dayDf };
}

/** Returns the value of `measure` in each period, and its squared deviations between days and earlier periods. */
export function summarizeContrast(measure, contrast, timeline) {
  const { periodLength } = timeline;
  const periods = Array.from({ length: HISTORY_PERIOD_COUNT }, (_, index) =>
    measure.getPoint(contrast, index * periodLength, (index + 1) * periodLength),
  );
  const earlier = periods.slice(2).filter(({ weight }) => weight > 0);
  const median = computeMedian(earlier.map(({ value }) => value));
  return {
    periods,
    samplingVariance: measure.getSamplingVariance(contrast),
    ...measureDayNoise(measure, contrast, timeline),
    periodDf: Math.max(0, earlier.length - 1),
    levelSquares: earlier.map(({ value, weight }) => weight * (value - median) ** 2),
    stepSquares: earlier
      .slice(1)
      .map(
        (point, index) => (point.value - earlier[index].value) ** 2 / (1 / point.weight + 1 / earlier[index].weight),
      ),
  };
}

function sumWinsorized(squares, dayVariance) {
  const limit = MAX_SQUARE_MULTIPLE * Math.max(dayVariance, computeMedian(squares) / CHI_SQUARE_MEDIAN);
  return sumBy(squares, (square) => Math.min(square, limit));
}

/**
 * Returns the variance at weight 1 of a period around the usual level (`levelVariance`) and around the period before it
 * (`stepVariance`). A few earlier periods give a poor estimate, so the segment's own `summary` is
 * pooled with `peers`, the summaries of segments of similar size (empirical Bayes).
 */
export function estimateNoise(summary, peers) {
  const peerDayDf = sumBy(peers, ({ dayDf }) => dayDf);
  const hasDayEstimate = peerDayDf >= MIN_DISPERSION_DF;
  const dispersion = hasDayEstimate
    ? Math.max(MIN_DISPERSION, sumBy(peers, (peer) => peer.daySquares / peer.samplingVariance) / peerDayDf)
    : 1;
  const getDayVariance = ({ daySquares, dayDf, samplingVariance }) =>
    (daySquares + DAY_PRIOR_DF * dispersion * samplingVariance) / (dayDf + DAY_PRIOR_DF);
  const dayVariance = getDayVariance(summary);

  function estimatePeriodVariance(field) {
    const sumRelativeSquares = (item) => sumWinsorized(item[field], getDayVariance(item)) / getDayVariance(item);
    // Inflation is how much more periods vary than independent days would imply.
    const peerInflation =
      (sumBy(peers, sumRelativeSquares) + INFLATION_PRIOR_DF * DEFAULT_INFLATION) /
      (sumBy(peers, ({ periodDf }) => periodDf) + INFLATION_PRIOR_DF);
    const inflation =
      (sumRelativeSquares(summary) + PERIOD_PRIOR_DF * peerInflation) / (summary.periodDf + PERIOD_PRIOR_DF);
    return Math.max(
      dayVariance * Math.max(inflation, Math.min(1, peerInflation)),
      summary.samplingVariance * Math.min(1, dispersion),
    );
  }
  return {
    levelVariance: estimatePeriodVariance('levelSquares'),
    stepVariance: estimatePeriodVariance('stepSquares'),
  };
}
