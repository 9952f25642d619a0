import { sumPeriods } from '../segmentTable.js';
import { clampValue } from '../statistics.js';
import { hasActivity, subtractPairs } from '../totals.js';
import { listCandidateGroups } from './candidates.js';
import { createSeriesBuilder, subtractSeries } from './dailySeries.js';
import { summarizeContrast } from './noise.js';

const PEER_COUNT = 9;
// With fewer periods, the prior period is needed to estimate the noise between days.
const MIN_PERIOD_COUNT_WITHOUT_PRIOR = 5;

function memoize(computeValue) {
  const values = new Map();
  return (key) => {
    if (!values.has(key)) values.set(key, computeValue(key));
    return values.get(key);
  };
}

export const countOrders = (pair) => pair[0].orders + pair[1].orders;

function buildScope(source, isRemoved) {
  const { table, candidateGroups, buildSeries, timeline } = source;
  const filterRemaining = (combinations) => combinations.filter((combination) => !isRemoved[combination]);
  const combinations = filterRemaining(table.combinations);
  const scopePair = sumPeriods(table, combinations);
  const getScopeSeries = memoize(() => buildSeries(combinations));

  function buildCandidate(segment) {
    const remaining = filterRemaining(segment.combinations);
    const pair = sumPeriods(table, remaining);
    const getContrast = memoize(() => {
      const series = buildSeries(remaining);
      return { segment: series, rest: subtractSeries(getScopeSeries(), series) };
    });
    const getSummary = memoize((measure) => summarizeContrast(measure, getContrast(), timeline));
    return {
      segment,
      combinations: remaining,
      pair,
      restPair: subtractPairs(scopePair, pair),
      getContrast,
      getSummary,
    };
  }

  const candidates = candidateGroups.flatMap((segments) => {
    const group = segments
      .map(buildCandidate)
      .filter(({ pair }) => pair.some(hasActivity))
      .sort((first, second) => countOrders(second.pair) - countOrders(first.pair));
    return group.map((candidate, index) => {
      const start = clampValue(index - (PEER_COUNT >> 1), 0, Math.max(0, group.length - PEER_COUNT));
      return Object.assign(candidate, { group, peers: group.slice(start, start + PEER_COUNT) });
    });
  });
  const removeCandidate = memoize((candidate) => {
    const nextIsRemoved = isRemoved.slice();
    for (const combination of candidate.combinations) nextIsRemoved[combination] = 1;
    return buildScope(source, nextIsRemoved);
  });
  return { ...source, pair: scopePair, getScopeSeries, candidates, removeCandidate };
}

/**
 * Returns the scope of the whole business. A scope is the part of the business that no accepted driver covers:
 * `removeCandidate(candidate)` returns the next one. Each of its `candidates` has its totals (`pair`), those of the
 * rest of the scope (`restPair`), its `group`, and the `peers` nearest to it in size, itself included. Series are
 * computed on first use and shared among metrics.
 */
export function createScope(dataset) {
  const { table, periodLength } = dataset;
  const dayCount = table.cells.dayOffsets.reduce((max, dayOffset) => Math.max(max, dayOffset), 0) + 1;
  const referenceStart = (dayCount >= MIN_PERIOD_COUNT_WITHOUT_PRIOR * periodLength ? 2 : 1) * periodLength;
  const source = {
    table,
    candidateGroups: listCandidateGroups(dataset),
    buildSeries: createSeriesBuilder(table),
    timeline: { periodLength, dayCount, referenceStart },
  };
  return buildScope(source, new Uint8Array(table.combinations.length));
}
