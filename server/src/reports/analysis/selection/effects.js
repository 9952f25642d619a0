import { isRatioMetric } from '@daymark/common/metrics';
import { sumBy } from '../../../core/statistics.js';
import { getChangeAmount, isSteady } from '../comparisons.js';
import { computeRatio, splitRatioContribution } from '../contributions.js';
import { WEIGHT_FIELDS } from '../totals.js';
import { computeShare, LINE_MARGIN, LINE_SIZE, ORDER_SHARE, SALES_SHARE } from './measures.js';

export const VOLUME_MEASURES = { sales: [ORDER_SHARE, LINE_SIZE, SALES_SHARE], orders: [ORDER_SHARE] };
export const RATE_MEASURES = { marginPct: [LINE_MARGIN], aov: [LINE_SIZE] };

const MATERIAL_LEVEL_FRACTION = 0.01;
const MATERIAL_MARGIN_POINTS = 0.3;
const MATERIAL_CHANGE_FRACTION = 0.25;

/** Returns the smallest effect on `metric` that is worth naming, in the metric's unit. */
export function getMaterialAmount({ kpis }, metric) {
  const kpi = kpis[metric];
  const level = (Math.abs(kpi.value) + Math.abs(kpi.priorValue)) / 2;
  const amount = metric === 'marginPct' ? MATERIAL_MARGIN_POINTS : MATERIAL_LEVEL_FRACTION * level;
  return isSteady(kpi) ? amount : Math.min(amount, MATERIAL_CHANGE_FRACTION * Math.abs(getChangeAmount(kpi)));
}

// An effect describes how a segment with the totals `pair` moved relative to `restPair`:
// - `direction`: 1 or −1 as its volume or rate rose or fell relative to the rest, or 0 when it did neither;
// - `amount`: the effect of that difference on `metric`, in the metric's unit;
// - `measures`: the measures that can give evidence of it.

export function getVolumeEffect(metric, { pair, restPair, totalPair }) {
  // A segment without sales, such as free samples, still affects margin through its orders.
  const isCostOnly = metric === 'marginPct' && pair.every(({ sales }) => sales === 0);
  const field = isCostOnly ? 'orders' : WEIGHT_FIELDS[metric];
  const [volumes, restVolumes] = [pair, restPair].map((item) => item.map((totals) => totals[field]));
  const [share, priorShare] = volumes.map((volume, index) => computeShare(volume, restVolumes[index]));
  const restVolume = sumBy(restVolumes, Math.abs);
  const scopeVolume = sumBy(volumes, Math.abs) + restVolume;
  const excess = restVolume === 0 ? 0 : ((share - priorShare) * scopeVolume ** 2) / (2 * restVolume);
  return {
    measures: VOLUME_MEASURES[field],
    direction: Math.sign(excess),
    amount: isRatioMetric(metric) ? splitRatioContribution(metric, pair, totalPair).mixEffect : excess,
  };
}

export function getRateEffect(metric, { pair, restPair, totalPair }) {
  const [ratios, restRatios] = [pair, restPair].map((item) => item.map((totals) => computeRatio(metric, totals)));
  const difference = ratios[0] - ratios[1] - (restRatios[0] - restRatios[1]);
  const excess = Number.isFinite(difference) ? difference : 0;
  const { weightPct, priorWeightPct } = splitRatioContribution(metric, pair, totalPair);
  return {
    measures: RATE_MEASURES[metric],
    direction: Math.sign(excess),
    amount: (excess * (weightPct + priorWeightPct)) / 200,
  };
}
