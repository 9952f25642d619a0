import { computeContribution, roundAmount } from './contributions.js';
import { clampValue, findMaxBy, sumBy } from './statistics.js';
import { WEIGHT_FIELDS } from './totals.js';

const MAX_ROW_COUNT = 5;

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
  if (moves.length === 0) return { segments: [], score: 0, breadth: 0 };

  // The remainder takes the last row, unless it would stand for a single value.
  const listedMoves = moves.slice(0, moves.length > MAX_ROW_COUNT ? MAX_ROW_COUNT - 1 : MAX_ROW_COUNT);
  const sumMovement = (list) => sumBy(list, ({ amount }) => Math.abs(amount));
  const coverage = sumMovement(listedMoves) / sumMovement(moves);
  const disproportion = sumBy(listedMoves, ({ amount, weight }) => Math.abs(amount - weight * change));
  const remainder = {
    amount: change - sumBy(listedMoves, ({ amount }) => amount),
    weight: 1 - sumBy(listedMoves, ({ weight }) => weight),
  };
  const getProportionalPart = ({ amount, weight }) => (change === 0 ? 0 : clampValue(amount / change, 0, weight));
  return {
    segments: listedMoves.map(({ segment }) => segment),
    score: coverage * (Math.abs(change) + disproportion),
    breadth: sumBy([...listedMoves, remainder], getProportionalPart),
  };
}

/**
 * Returns the `segments` with the largest contributions to `metric` in the most telling dimension: the one whose
 * listed rows cover most of its movement and differ most from a proportional change. `breadth`, from 0 to 1, is the
 * part of the change that the rows share in proportion to their size.
 */
export function selectBreakdown({ segmentsByDimension, totalPair }, metric) {
  const assessments = segmentsByDimension.map((segments) => assessDimension(segments, metric, totalPair));
  return findMaxBy(assessments, ({ score }) => score);
}
