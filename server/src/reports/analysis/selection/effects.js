import { isRatioMetric } from '@daymark/common/metrics';
import { computeRatio, splitRatioContribution } from '../contributions.js';
import { sumBy } from '../statistics.js';
import { WEIGHT_FIELDS } from '../totals.js';
import { computeShare, LINE_MARGIN, LINE_SIZE, ORDER_SHARE, SALES_SHARE } from './measures.js';

const VOLUME_MEASURES = { sales: [ORDER_SHARE, LINE_SIZE, SALES_SHARE], orders: [ORDER_SHARE] };
const RATE_MEASURES = { marginPct: [LINE_MARGIN], aov: [LINE_SIZE] };

// Close to the log ratio for moderate changes, and ±2 for a value that appeared or vanished.
const computeRelativeChange = (value, priorValue) =>
  (2 * (value - priorValue)) / (Math.abs(value) + Math.abs(priorValue) || 1);

function getVolumeEffect(metric, { pair, restPair, totalPair }) {
  // A segment without sales, such as free samples, still affects margin through its orders.
  const isCostOnly = metric === 'marginPct' && pair.every(({ sales }) => sales === 0);
  const field = isCostOnly ? 'orders' : WEIGHT_FIELDS[metric];
  const [volumes, restVolumes] = [pair, restPair].map((item) => item.map((totals) => totals[field]));
  const [share, priorShare] = volumes.map((volume, index) => computeShare(volume, restVolumes[index]));
  const restVolume = sumBy(restVolumes, Math.abs);
  const scopeVolume = sumBy(volumes, Math.abs) + restVolume;
  const excess = restVolume === 0 ? 0 : ((share - priorShare) * scopeVolume ** 2) / (2 * restVolume);
  return {
    kind: 'volume',
    measures: VOLUME_MEASURES[field],
    direction: Math.sign(excess),
    amount: isRatioMetric(metric) ? splitRatioContribution(metric, pair, totalPair).mixEffect : excess,
    ownChange: computeRelativeChange(...volumes),
    restChange: computeRelativeChange(...restVolumes),
  };
}

function getRateEffect(metric, { pair, restPair, totalPair }) {
  const [ratios, restRatios] = [pair, restPair].map((item) => item.map((totals) => computeRatio(metric, totals)));
  const difference = ratios[0] - ratios[1] - (restRatios[0] - restRatios[1]);
  const excess = Number.isFinite(difference) ? difference : 0;
  const { weightPct, priorWeightPct } = splitRatioContribution(metric, pair, totalPair);
  // Margin is compared as the inverse change of the cost ratio, which unlike margin does not pass through 0.
  const getChange = ([ratio, priorRatio]) =>
    metric === 'marginPct'
      ? computeRelativeChange(100 - priorRatio, 100 - ratio)
      : computeRelativeChange(ratio, priorRatio);
  return {
    kind: 'rate',
    measures: RATE_MEASURES[metric],
    direction: Math.sign(excess),
    amount: (excess * (weightPct + priorWeightPct)) / 200,
    ownChange: getChange(ratios),
    restChange: getChange(restRatios),
  };
}

/** A segment affects an additive metric through its volume, and a ratio also through its own rate. */
export const listEffectKinds = (metric) => (isRatioMetric(metric) ? ['volume', 'rate'] : ['volume']);

/**
 * Describes how a segment with the totals `pair` moved relative to `restPair`:
 * - `direction`: 1 or −1 as its volume or rate rose or fell relative to the rest, or 0 when it did neither;
 * - `amount`: the effect of that difference on `metric`, in the metric's unit;
 * - `ownChange` and `restChange`: the relative changes of the two sides;
 * - `measures`: the measures that can give evidence of it.
 */
export const getEffect = (metric, kind, pairs) => (kind === 'rate' ? getRateEffect : getVolumeEffect)(metric, pairs);
