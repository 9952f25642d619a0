import { clampValue, findMaxBy, sumBy } from '../../core/statistics.js';
import { computeContribution, roundAmount } from './contributions.js';
import { WEIGHT_FIELDS } from './totals.js';

const MAX_ROW_COUNT = 5;
// In a broad-based change, the rows share at least this part in proportion to their size, and no row's part of the
// change is further than this from its part of the business.
const MIN_BREADTH = 0.6;
const MAX_ROW_DISPROPORTION = 1 / 3;

function assessDimension(segments, metric, totalPair) {
  const change = computeContribution(metric, totalPair, totalPair);
  const getVolume = ({ pair }) => sumBy(pair, (totals) => Math.abs(totals[WEIGHT_FIELDS[metric]]));
  const totalVolume = sumBy(segments, getVolume);
  const moves = segments
    .map((segment) => ({
      segment,
      amount: roundAmount(computeContribution(metric, segment.pair, totalPair)),
      weight: getVolume(segment) / totalVolume,
    }))
    .filter(({ amount }) => amount !== 0)
    .sort((first, second) => Math.abs(second.amount) - Math.abs(first.amount));
  if (moves.length === 0) return { segments: [], score: 0, isBroadBased: false };

  // The remainder takes the last row, unless it would stand for a single value.
  const listedMoves = moves.slice(0, moves.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT);
  const sumMovement = (list) => sumBy(list, ({ amount }) => Math.abs(amount));
  const coverage = sumMovement(listedMoves) / sumMovement(moves);
  const getDisproportion = ({ amount, weight }) => Math.abs(amount - weight * change);
  const remainder = {
    amount: change - sumBy(listedMoves, ({ amount }) => amount),
    weight: 1 - sumBy(listedMoves, ({ weight }) => weight),
  };
  const getProportionalPart = ({ amount, weight }) => (change === 0 ? 0 : clampValue(amount / change, 0, weight));
  return {
    segments: listedMoves.map(({ segment }) => segment),
    score: coverage * (Math.abs(change) + sumBy(listedMoves, getDisproportion)),
    isBroadBased:
      sumBy([...listedMoves, remainder], getProportionalPart) >= MIN_BREADTH &&
      listedMoves.every((move) => getDisproportion(move) <= MAX_ROW_DISPROPORTION * Math.abs(change)),
  };
}

/**
 * Returns the `segments` with the largest contributions to `metric` in the most telling dimension: the one whose
 * listed rows cover most of its movement and differ most from a proportional change. `isBroadBased` describes those
 * rows, so a caption never contradicts them.
 */
export function selectBreakdown({ segmentsByDimension, totalPair }, metric) {
  const assessments = segmentsByDimension.map((segments) => assessDimension(segments, metric, totalPair));
  return findMaxBy(assessments, ({ score }) => score);
}
