import { findMaxBy, sumBy } from '../../../core/statistics.js';
import { getChangeAmount } from '../comparisons.js';
import { roundAmount, splitRatioContribution } from '../contributions.js';

// Smaller effects are displayed as "0 points".
const MIN_MARGIN_EFFECT = 0.05;
// Values that sell in only one period count as mix, so a sparse dimension would attribute any change to mix.
const MIN_CONTINUING_WEIGHT_PCT = 90;

/** Returns the `salesSplit` fact: the change of sales as the effects of the order count and of the order size. */
export function splitSalesChange({ kpis: { sales, orders, aov }, hasUnknownDays }) {
  if (hasUnknownDays || getChangeAmount(aov) === null) return null;
  const orderCountEffect = roundAmount((getChangeAmount(orders) * (aov.value + aov.priorValue)) / 2);
  const orderSizeEffect = roundAmount(getChangeAmount(sales) - orderCountEffect);
  return orderCountEffect === 0 && orderSizeEffect === 0 ? null : { orderCountEffect, orderSizeEffect };
}

function sumDimensionEffects(segments, totalPair) {
  const splits = segments.map(({ pair }) => splitRatioContribution('marginPct', pair, totalPair));
  const continuingSplits = splits.filter((split) => split.weightPct !== 0 && split.priorWeightPct !== 0);
  return {
    dimension: segments[0].conditions[0].dimension.name,
    mixEffect: roundAmount(sumBy(splits, (split) => split.mixEffect)),
    rateEffect: roundAmount(sumBy(splits, (split) => split.rateEffect)),
    continuingWeightPct: sumBy(continuingSplits, (split) => (split.weightPct + split.priorWeightPct) / 2),
  };
}

/**
 * Returns the `marginSplit` fact: the change of margin as mix and rate effects, over the dimension with the largest
 * mix effect. With `leadingRow`, the first row of the margin list, only that row's dimensions are considered.
 */
export function splitMarginChange({ kpis, segmentsByDimension, totalPair, hasUnknownDays }, leadingRow) {
  if (hasUnknownDays || segmentsByDimension.length === 0 || getChangeAmount(kpis.marginPct) === null) return null;
  const splits = segmentsByDimension.map((segments) => sumDimensionEffects(segments, totalPair));
  const eligibleSplits = splits.filter((split) =>
    leadingRow
      ? Object.hasOwn(leadingRow.segment, split.dimension)
      : split.continuingWeightPct >= MIN_CONTINUING_WEIGHT_PCT,
  );
  const { dimension, mixEffect, rateEffect } =
    findMaxBy(eligibleSplits, (split) => Math.abs(split.mixEffect)) ??
    findMaxBy(splits, (split) => split.continuingWeightPct);
  const isVisible = Math.max(Math.abs(mixEffect), Math.abs(rateEffect)) >= MIN_MARGIN_EFFECT;
  return isVisible ? { dimension, mixEffect, rateEffect } : null;
}
