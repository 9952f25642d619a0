// The entry point of driver selection. The steps, in order:
// 1. candidates.js lists the segments, and scope.js pairs each with the rest of the business as a "contrast" of two
//    daily series (dailySeries.js).
// 2. measures.js reduces a contrast to one value per period, noise.js estimates that value's variance, and shiftTest.js
//    gives the z score of its change, a "shift".
// 3. evidence.js turns a significant shift into a "finding". shiftSearch.js accepts the best one, removes its rows from
//    the scope and repeats.
// 4. This file keeps, as the "drivers" of each metric, the findings with a material effect on it (effects.js).
import { isRatioMetric } from '@daymark/common/metrics';
import { sumBy } from '../../../core/statistics.js';
import { getChangeAmount } from '../comparisons.js';
import { computeContribution } from '../contributions.js';
import { filterByMark, sumPeriods } from '../segmentQueries.js';
import { hasActivity, WEIGHT_FIELDS } from '../totals.js';
import { getMaterialAmount, getRateEffect, getVolumeEffect } from './effects.js';
import { computeRelativeChange } from './measures.js';
import { countOrders, createScope, MIN_ORDER_COUNT } from './scope.js';
import { findMarginShifts, findVolumeShifts, MAX_DRIVER_COUNT } from './shiftSearch.js';
import { MIN_SUPPORTING_Z } from './shiftTest.js';

// A segment that is unchanged while the rest moved has an effect, but no contribution to show.
const MAX_CONTRIBUTION_MULTIPLE = 3;
// For an effect opposite to the finding, such as more sales from fewer orders.
const MIN_OPPOSING_Z = 4;
const MIN_FRACTION_OF_LARGEST = 0.05;
// Nearly any shift of volume has some effect on a ratio, so its drivers must account for this part of its change.
const MIN_RATIO_CHANGE_FRACTION = 0.15;
const MAX_OFFSET_IMBALANCE = 0.15;
const MIN_COUNTERPART_CHANGE = 1 / 3;

/** Returns the size of the largest effect on `metric` for which a finding has evidence, given its row's `pair`. */
function getSupportedAmount(metric, { candidate, direction: shiftDirection }, { pair, totalPair }) {
  const getMinZ = (direction) => (direction === shiftDirection ? MIN_SUPPORTING_Z : MIN_OPPOSING_Z);
  const contribution = computeContribution(metric, pair, totalPair);
  const amounts = (isRatioMetric(metric) ? [getVolumeEffect, getRateEffect] : [getVolumeEffect])
    .map((getEffect) => getEffect(metric, { pair, restPair: candidate.restPair, totalPair }))
    .filter(({ amount }) => contribution * amount > 0)
    .filter(({ measures, direction }) =>
      measures.some((measure) => direction * candidate.getZScore(measure) >= getMinZ(direction)),
    )
    .map(({ amount }) => Math.abs(amount));
  return Math.min(Math.max(0, ...amounts), MAX_CONTRIBUTION_MULTIPLE * Math.abs(contribution));
}

/** Returns `{ segment, pair, amount }` for each of `findings` that has a material effect on `metric`. */
function listMaterialDrivers(dataset, metric, findings) {
  const { table, totalPair, kpis } = dataset;
  const isListed = new Uint8Array(table.combinations.length);
  const drivers = [];
  let minAmount = getMaterialAmount(dataset, metric);
  for (const finding of findings) {
    const { segment } = finding.candidate;
    const combinations = filterByMark(segment.combinations, isListed, 0);
    const pair = sumPeriods(table, combinations);
    const amount = getSupportedAmount(metric, finding, { pair, totalPair });
    if (amount <= minAmount) continue;
    drivers.push({ segment, pair, amount });
    for (const combination of combinations) isListed[combination] = 1;
    minAmount = Math.max(minAmount, MIN_FRACTION_OF_LARGEST * amount);
  }
  const minTotal = isRatioMetric(metric) ? MIN_RATIO_CHANGE_FRACTION * Math.abs(getChangeAmount(kpis[metric])) : 0;
  return sumBy(drivers, ({ amount }) => amount) >= minTotal ? drivers : [];
}

/**
 * When all that the `drivers` leave is one segment, such as the second of two regions, it has no rest to differ from.
 * It is a driver too if it moved the other way, either sharply or by about the same amount.
 */
function findCounterpart(dataset, metric, drivers, remainingScope) {
  const candidate = remainingScope.candidates.find(({ restPair }) => !restPair.some(hasActivity));
  if (drivers.length === 0 || !candidate || countOrders(candidate.pair) < MIN_ORDER_COUNT) return [];
  const field = WEIGHT_FIELDS[metric];
  const [volume, priorVolume] = candidate.pair.map((totals) => totals[field]);
  const change = volume - priorVolume;
  const driverChanges = drivers.map(({ pair }) => computeContribution(field, pair));
  const isOpposite = driverChanges.every((driverChange) => driverChange * change < 0);
  const isSharp = Math.abs(computeRelativeChange(volume, priorVolume)) >= MIN_COUNTERPART_CHANGE;
  const isOffsetting = Math.abs(1 + change / sumBy(driverChanges, Number)) <= MAX_OFFSET_IMBALANCE;
  const contribution = computeContribution(metric, candidate.pair, dataset.totalPair);
  const isMaterial = Math.abs(contribution) > getMaterialAmount(dataset, metric);
  return isOpposite && isMaterial && (isSharp || isOffsetting) ? [candidate] : [];
}

/**
 * Returns `{ metric, segments }` for each of `metrics`, which must be defined in both periods. The segments that
 * shifted are found once, so the lists agree with each other; each list has those that matter to its metric.
 */
export function selectDrivers(dataset, metrics) {
  const scope = createScope(dataset);
  const { findings, remainingScope } = findVolumeShifts(dataset, scope);
  return metrics.map((metric) => {
    const rateFindings = metric === 'marginPct' ? findMarginShifts(dataset, scope).findings : [];
    const drivers = listMaterialDrivers(dataset, metric, [...rateFindings, ...findings]);
    const segments = [...drivers, ...findCounterpart(dataset, metric, drivers, remainingScope)].map(
      ({ segment }) => segment,
    );
    return { metric, segments: segments.slice(0, MAX_DRIVER_COUNT) };
  });
}
