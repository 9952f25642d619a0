import { getChangeAmount } from '../driverRows.js';
import { sumBy } from '../statistics.js';
import { buildTotals } from '../totals.js';
import { getEffect } from './effects.js';
import { countOrders } from './scope.js';

// An effect is material above the larger fraction of the metric's level, or above the smaller one when it is also a
// large part of the change. For margin, the level is MARGIN_LEVEL points.
const MATERIAL_FRACTION = 0.015;
const MIN_MATERIAL_FRACTION = 0.005;
const MIN_CHANGE_FRACTION = 0.25;
const MARGIN_LEVEL = 20;
const MIN_OWN_FRACTION = 0.1;
// The squared relative change that is as implausible as one more independent cause.
const SQUARED_TREND_PER_CAUSE = 0.08;

/** Returns the smallest effect on `metric` that is worth naming, in the metric's unit. */
export function getMaterialAmount({ kpis }, metric) {
  const { value, priorValue } = kpis[metric];
  const level = metric === 'marginPct' ? MARGIN_LEVEL : (Math.abs(value) + Math.abs(priorValue)) / 2;
  const changePart = MIN_CHANGE_FRACTION * Math.abs(getChangeAmount(kpis[metric]));
  return Math.min(MATERIAL_FRACTION * level, Math.max(MIN_MATERIAL_FRACTION * level, changePart));
}

/**
 * Returns whether it was `candidate` that moved, and not the rest. When the rest changed more, that is a general
 * trend only if the rest consists of enough segments.
 */
export function isMover(candidate, { direction, ownChange, restChange }) {
  if (direction * ownChange <= MIN_OWN_FRACTION * Math.abs(ownChange - restChange)) return false;
  if (Math.abs(ownChange) >= Math.abs(restChange)) return true;
  const siblings = candidate.group.filter((other) => other !== candidate);
  const concentration = sumBy(siblings, ({ pair }) => (countOrders(pair) / countOrders(candidate.restPair)) ** 2);
  return restChange ** 2 - ownChange ** 2 < SQUARED_TREND_PER_CAUSE * (1 / concentration - 1);
}

// An order with lines in several segments has no value for the dimensions in which they differ.
const canContainOrder = ({ conditions }, { segment }) =>
  conditions.every(({ dimension: { name }, label }) => !Object.hasOwn(segment, name) || segment[name] === label);

/** Returns the fraction of `effect` that remains when the candidate's most influential order is an average one. */
export function getFractionWithoutOrder({ extremeOrders, totalPair }, metric, candidate, effect) {
  const fractions = extremeOrders
    .filter((order) => canContainOrder(candidate.segment, order) && candidate.pair[order.periodIndex].orders >= 2)
    .map((order) => {
      const totals = candidate.pair[order.periodIndex];
      const adjusted = buildTotals((field) => ((totals[field] - order[field]) * totals.orders) / (totals.orders - 1));
      const pair = candidate.pair.with(order.periodIndex, adjusted);
      return getEffect(metric, effect.kind, { pair, restPair: candidate.restPair, totalPair }).amount / effect.amount;
    });
  return Math.min(1, ...fractions);
}
