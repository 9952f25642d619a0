import { clampValue, sumBy } from '../../../core/statistics.js';
import { filterByMark, sumPeriods } from '../segmentQueries.js';
import { hasActivity, subtractPairs } from '../totals.js';
import { listCandidateGroups } from './candidates.js';
import { createSeriesBuilder, subtractSeries } from './dailySeries.js';
import { computeShare } from './measures.js';
import { summarizeContrast } from './noise.js';
import { testShift } from './shiftTest.js';

/** The orders that a driver needs over the current and the prior period. */
export const MIN_ORDER_COUNT = 10;
const PEER_COUNT = 9;
const MIN_HISTORY_PERIOD_COUNT = 5;
const PAIR_PENALTY = 3;

function memoize(computeValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key);
  };
}

export const countOrders = (pair) => pair[0].orders + pair[1].orders;

const sumAbsoluteSales = (pair) => Math.abs(pair[0].sales) + Math.abs(pair[1].sales);

function buildCandidate({ timeline, table, getPair, getSeries }, segment) {
  const pair = getPair(segment);
  const restPair = subtractPairs(getPair(table), pair);
  const getContrast = memoize(() => ({
    segment: getSeries(segment),
    rest: subtractSeries(getSeries(table), getSeries(segment)),
  }));
  const getSummary = memoize((measure) => summarizeContrast(measure, getContrast(), timeline));
  function testContrast(measure, contrast, summary = summarizeContrast(measure, contrast, timeline)) {
    const peerSummaries = candidate.peers.map((peer) => peer.getSummary(measure));
    return testShift({ measure, contrast, summary, peerSummaries, timeline });
  }
  const candidate = {
    segment,
    pair,
    restPair,
    share: sumBy([countOrders, sumAbsoluteSales], (getSize) => computeShare(getSize(pair), getSize(restPair))) / 2,
    getContrast,
    getSummary,
    testContrast,
    getChanges: memoize((measure) =>
      [getContrast().segment, getContrast().rest].map((series) => measure.getChange(series, timeline.periodLength)),
    ),
    getZScore: memoize((measure) => testContrast(measure, getContrast(), getSummary(measure))),
  };
  return candidate;
}

// The `penalty` for multiple testing is −2 ln of a prior probability, which is divided evenly among the groups of
// singles or of pairs, and within a group by the square root of size.
function buildGroup(state, segments, groupIndex) {
  const parentCount = segments[0].parents.length;
  const groupCount = state.candidateGroups.filter(([{ parents }]) => parents.length === parentCount).length;
  const group = segments
    .map((segment) => buildCandidate(state, segment))
    .filter(({ pair }) => pair.some(hasActivity))
    .sort((first, second) => countOrders(second.pair) - countOrders(first.pair));
  const totalWeight = groupCount * sumBy(group, ({ share }) => Math.sqrt(share));
  return group.map((candidate, index) => {
    const start = clampValue(index - (PEER_COUNT >> 1), 0, Math.max(0, group.length - PEER_COUNT));
    const penalty = 2 * Math.log(totalWeight / Math.sqrt(candidate.share)) + (parentCount > 0 ? PAIR_PENALTY : 0);
    return Object.assign(candidate, { group, groupIndex, penalty, peers: group.slice(start, start + PEER_COUNT) });
  });
}

/** `removalRounds[combination]` is the `round` that removed the combination, or 0 while it is in the scope. */
function buildScope(source, { round, removalRounds, getPreviousSeries }) {
  const { table, candidateGroups, buildSeries } = source;
  const listRemaining = ({ combinations }) => filterByMark(combinations, removalRounds, 0);
  const getPair = memoize((part) => sumPeriods(table, listRemaining(part)));
  // A part is a segment or the whole table. Round 0 sums all its rows; a later one subtracts those that it removed.
  const getSeries = memoize((part) => {
    const series = buildSeries(filterByMark(part.combinations, removalRounds, round));
    return round === 0 ? series : subtractSeries(getPreviousSeries(part), series);
  });
  const markRemoved = memoize(({ segment }) => {
    const marks = removalRounds.slice();
    for (const combination of listRemaining(segment)) marks[combination] = round + 1;
    return marks;
  });
  const state = { ...source, getPair, getSeries };
  return {
    hasShortHistory: source.timeline.hasShortHistory,
    candidates: candidateGroups.flatMap((segments, groupIndex) => buildGroup(state, segments, groupIndex)),
    removeCandidate: (candidate) =>
      buildScope(source, { round: round + 1, removalRounds: markRemoved(candidate), getPreviousSeries: getSeries }),
    buildSharedSeries(candidate, other) {
      const shared = filterByMark(other.segment.combinations, markRemoved(candidate), round + 1);
      return shared.length === 0 ? null : buildSeries(shared);
    },
  };
}

/**
 * Returns the scope of the whole business. A scope is the part of the business that no accepted finding covers:
 * `removeCandidate(candidate)` returns the next one. Each of its `candidates` has its totals (`pair`), those of the
 * rest of the scope (`restPair`), its `group`, and the `peers` nearest to it in size, itself included. Series and
 * z scores are computed on first use.
 */
export function createScope(dataset) {
  const { table, periodLength } = dataset;
  const dayCount = table.cells.dayOffsets.reduce((max, dayOffset) => Math.max(max, dayOffset), 0) + 1;
  const hasShortHistory = dayCount < MIN_HISTORY_PERIOD_COUNT * periodLength;
  // With a short history, the prior period is needed to estimate the noise between days.
  const referenceStart = (hasShortHistory ? 1 : 2) * periodLength;
  const source = {
    table,
    candidateGroups: listCandidateGroups(dataset),
    buildSeries: createSeriesBuilder(table),
    timeline: { periodLength, dayCount, referenceStart, hasShortHistory },
  };
  return buildScope(source, { round: 0, removalRounds: new Uint8Array(table.combinations.length) });
}
