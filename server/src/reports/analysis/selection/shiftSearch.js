import { computeMedian } from '../../../core/statistics.js';
import { subtractSeries } from './dailySeries.js';
import { getMaterialAmount, getRateEffect, getVolumeEffect, RATE_MEASURES, VOLUME_MEASURES } from './effects.js';
import { assessCandidate } from './evidence.js';
import { countOrders, MIN_ORDER_COUNT } from './scope.js';
import { MIN_SUPPORTING_Z } from './shiftTest.js';

export const MAX_DRIVER_COUNT = 5;
const MAX_ALTERNATIVE_COUNT = 6;
// Among the many pairs within a shifted segment, one will have moved most by chance.
const NARROWING_PENALTY = 3;
// A single value with this share of the scope is tested even when its effect is immaterial. If it has shifted, it
// must leave the scope, or the other segments would appear to have moved the opposite way.
const ALWAYS_TESTED_SHARE = 0.03;
// The median of a few deviations often understates the spread, so the multiple is large.
const MIN_SPREAD_MULTIPLE = 12;
const MIN_SPREAD_SAMPLE_SIZE = 4;
const MAX_ROUTINE_SHIFT_SIZE = 0.7;

const isAlwaysTested = ({ segment, share }) => segment.parents.length === 0 && share >= ALWAYS_TESTED_SHARE;

/** Returns the z score of `segment` against `rest` in the measure and the direction of `finding`, at least 0. */
const testDifference = ({ candidate, measure, direction }, segment, rest) =>
  Math.max(0, direction * candidate.testContrast(measure, { segment, rest }));

function differsFromParents(scope, finding) {
  const { segment } = finding.candidate.getContrast();
  return scope.candidates
    .filter((other) => finding.candidate.segment.parents.includes(other.segment))
    .map((parent) => subtractSeries(parent.getContrast().segment, segment))
    .every((restOfParent) => testDifference(finding, segment, restOfParent) >= MIN_SUPPORTING_Z);
}

/**
 * A short history cannot show how much segments drift from one period to the next. The spread among the other segments
 * stands in for it, and a moderate shift must stand out from that spread.
 */
function exceedsSpread(scope, { candidate, measure, shiftSize }) {
  if (!scope.hasShortHistory || shiftSize > MAX_ROUTINE_SHIFT_SIZE) return true;
  const others = scope.candidates.filter((other) => other !== candidate && isAlwaysTested(other));
  const deviations = [...new Set(others.map(({ group }) => group))].flatMap((group) => {
    const siblings = others.filter((other) => other.group === group);
    const changes = siblings.map((other) => other.getChanges(measure)[0]).filter(Number.isFinite);
    return changes.length < 2 ? [] : changes.map((change) => Math.abs(change - computeMedian(changes)));
  });
  return deviations.length < MIN_SPREAD_SAMPLE_SIZE || shiftSize >= MIN_SPREAD_MULTIPLE * computeMedian(deviations);
}

/** Of two overlapping findings, such as a category and its main vendor, the better one leaves less unexplained. */
function isBetterFit(scope, alternative, best) {
  if (alternative.direction !== best.direction) return false;
  const both = scope.buildSharedSeries(best.candidate, alternative.candidate);
  if (both === null) return false;
  const [bestOnly, alternativeOnly] = [best, alternative].map(({ candidate }) =>
    subtractSeries(candidate.getContrast().segment, both),
  );
  const neither = subtractSeries(best.candidate.getContrast().rest, alternativeOnly);
  function computeFitError({ candidate }, ownPart, other, otherPart) {
    const testParts = (...parts) => testDifference({ ...other, measure: best.measure }, ...parts);
    const penalty = candidate.penalty + (candidate.segment.parents.length > 0 ? NARROWING_PENALTY : 0);
    return testParts(otherPart, neither) ** 2 + testParts(both, ownPart) ** 2 + penalty;
  }
  return (
    computeFitError(alternative, alternativeOnly, best, bestOnly) <
    computeFitError(best, bestOnly, alternative, alternativeOnly)
  );
}

function findStrongestShift(search, scope, earlierFindings) {
  const findings = scope.candidates
    .filter(({ pair }) => countOrders(pair) >= MIN_ORDER_COUNT)
    .filter((candidate) => isAlwaysTested(candidate) || search.isMaterial(candidate))
    .flatMap((candidate) => assessCandidate(search, candidate, earlierFindings) ?? [])
    .filter((finding) => exceedsSpread(scope, finding))
    .sort((first, second) => second.score - first.score);
  const alternatives = [];
  for (const finding of findings) {
    if (alternatives.length < MAX_ALTERNATIVE_COUNT && differsFromParents(scope, finding)) alternatives.push(finding);
  }
  return alternatives
    .slice(1)
    .reduce((best, alternative) => (isBetterFit(scope, alternative, best) ? alternative : best), alternatives[0]);
}

/** Accepts the strongest shift, removes its rows and repeats. Returns the `findings` and the `remainingScope`. */
function findShifts(dataset, scope, { measures, metrics, getEffect }) {
  const { extremeOrders, totalPair } = dataset;
  const getAmount = ({ pair, restPair }, metric = metrics[0]) =>
    getEffect(metric, { pair, restPair, totalPair }).amount;
  const minAmounts = metrics.map((metric) => getMaterialAmount(dataset, metric));
  const isMaterial = (candidate) =>
    metrics.some((metric, index) => Math.abs(getAmount(candidate, metric)) >= minAmounts[index]);
  const search = { measures, extremeOrders, getAmount, isMaterial };
  const findings = [];
  let remainingScope = scope;
  while (findings.length < MAX_DRIVER_COUNT) {
    const finding = findStrongestShift(search, remainingScope, findings);
    if (!finding) break;
    findings.push(finding);
    remainingScope = remainingScope.removeCandidate(finding.candidate);
  }
  return { findings, remainingScope };
}

/** Finds the segments whose order count or order size moved differently from the rest of `scope`. */
export const findVolumeShifts = (dataset, scope) =>
  findShifts(dataset, scope, {
    measures: VOLUME_MEASURES.sales,
    metrics: ['sales', 'orders'],
    getEffect: getVolumeEffect,
  });

/** Finds the segments whose own margin moved differently from the rest of `scope`. */
export const findMarginShifts = (dataset, scope) =>
  findShifts(dataset, scope, { measures: RATE_MEASURES.marginPct, metrics: ['marginPct'], getEffect: getRateEffect });
