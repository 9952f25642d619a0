// A finding's `score` approximates twice its log posterior odds: its squared z score, less a penalty for each reason
// that makes it unlikely beforehand. It is significant above 0.
import { findMaxBy, sumBy } from '../../../core/statistics.js';
import { buildTotals } from '../totals.js';
import { omitDay } from './dailySeries.js';
import { countOrders } from './scope.js';

const BASE_PENALTY = 5;
// Slow drift makes small differences look significant in a large segment, so they need stronger evidence.
const SMALL_SHIFT_PENALTY = 24;
const MIN_SHIFT_SIZE = 0.1;
// After a first finding, an opposite move in the same dimension is more likely, and an unrelated one less.
const OFFSETTING_PENALTY = -3;
const UNRELATED_PENALTY = 5;
// The squared general trend, in units of a clear change, that is as implausible as one more independent cause.
const SQUARED_TREND_PER_CAUSE = 1;
const MIN_FRACTION_WITHOUT_ORDER = 0.5;

/**
 * Returns whether it was `candidate` that moved, and not the rest. When the rest changed more, that is a general
 * trend only if the rest consists of enough segments.
 */
function isSourceOfShift(candidate, ownChange, restChange) {
  if (Math.abs(ownChange) >= Math.abs(restChange)) return true;
  const siblings = candidate.group.filter((other) => other !== candidate);
  const concentration = sumBy(siblings, ({ pair }) => (countOrders(pair) / countOrders(candidate.restPair)) ** 2);
  return restChange ** 2 - ownChange ** 2 < SQUARED_TREND_PER_CAUSE * (1 / concentration - 1);
}

// An order with lines in several segments has no value for the dimensions in which they differ.
const canContainOrder = ({ conditions }, { segment }) =>
  conditions.every(({ dimension: { name }, label }) => !Object.hasOwn(segment, name) || segment[name] === label);

/** Returns `pair` with `order` replaced by an average one. */
function replaceOrder(pair, order) {
  const totals = pair[order.periodIndex];
  const scale = totals.orders / Math.max(1, totals.orders - 1);
  const adjusted = buildTotals((field) => (totals[field] - order[field]) * scale);
  return pair.with(order.periodIndex, adjusted);
}

/** Returns the order, in the candidate or in the rest, that makes most of the difference between them, if any does. */
function findDominantOrder({ extremeOrders, getAmount }, { segment, pair, restPair }) {
  function getFractionWithout(order) {
    const adjusted = canContainOrder(segment, order)
      ? { pair: replaceOrder(pair, order), restPair }
      : { pair, restPair: replaceOrder(restPair, order) };
    return getAmount(adjusted) / getAmount({ pair, restPair });
  }
  const dominantOrders = extremeOrders.filter((order) => getFractionWithout(order) < MIN_FRACTION_WITHOUT_ORDER);
  return findMaxBy(dominantOrders, (order) => -getFractionWithout(order));
}

function getSequencePenalty(candidate, direction, earlierFindings) {
  if (earlierFindings.length === 0) return 0;
  const siblings = earlierFindings.filter((finding) => finding.candidate.groupIndex === candidate.groupIndex);
  if (siblings.length === 0) return UNRELATED_PENALTY;
  return siblings.some((finding) => finding.direction !== direction) ? OFFSETTING_PENALTY : 0;
}

function scoreMeasure(search, candidate, measure, earlierFindings) {
  const [ownChange, restChange] = candidate.getChanges(measure);
  const shiftSize = Math.abs(ownChange - restChange);
  if (Number.isNaN(shiftSize) || shiftSize < MIN_SHIFT_SIZE) return [];
  const zScore = candidate.getZScore(measure);
  const direction = Math.sign(zScore);
  const penalty =
    BASE_PENALTY +
    candidate.penalty +
    measure.penalty +
    SMALL_SHIFT_PENALTY * Math.max(0, 1 - shiftSize) +
    getSequencePenalty(candidate, direction, earlierFindings);
  if (zScore ** 2 <= penalty || !isSourceOfShift(candidate, ownChange, restChange)) return [];

  const order = measure.dependsOnAmounts && findDominantOrder(search, candidate);
  const robustZScore = order
    ? candidate.testContrast(measure, omitDay(candidate.getContrast(), order.dayOffset))
    : zScore;
  const score = Math.min(zScore ** 2, Math.max(0, direction * robustZScore) ** 2) - penalty;
  return score > 0 ? { candidate, measure, direction, shiftSize, score } : [];
}

/**
 * Returns `{ candidate, measure, direction, shiftSize, score }` for the one of `search.measures` in which `candidate`
 * shifted most significantly, or undefined. Where one order dominates, its day does not count as evidence.
 */
export function assessCandidate(search, candidate, earlierFindings) {
  const findings = search.measures.flatMap((measure) => scoreMeasure(search, candidate, measure, earlierFindings));
  return findMaxBy(findings, ({ score }) => score);
}
