import { sumBy } from '../../../core/statistics.js';
import { filterByMark, splitByDimension, sumPeriods } from '../segmentQueries.js';
import { buildTotals, TOTAL_FIELDS } from '../totals.js';

// A smaller segment cannot have a material effect. This also bounds the number of candidates in a group.
const MIN_VOLUME_SHARE = 0.002;
const MAX_PARENT_SHARE = 0.9;

function listPairs(table, firstSingles, secondSingles) {
  const { dimension } = secondSingles[0].conditions[0];
  const getValueIndex = ({ combinations }) => dimension.valueIndexes[combinations[0]];
  const singlesByValueIndex = new Map(secondSingles.map((single) => [getValueIndex(single), single]));
  const hasSecondSingle = new Uint8Array(table.combinations.length);
  for (const { combinations } of secondSingles) {
    for (let index = 0; index < combinations.length; index++) hasSecondSingle[combinations[index]] = 1;
  }
  return firstSingles.flatMap((single) =>
    splitByDimension(filterByMark(single.combinations, hasSecondSingle, 1), dimension).map((segment) => ({
      conditions: [...single.conditions, ...segment.conditions],
      combinations: segment.combinations,
      pair: sumPeriods(table, segment.combinations),
      parents: [single, singlesByValueIndex.get(getValueIndex(segment))],
    })),
  );
}

/**
 * Returns the segments that could be drivers, in one group for each dimension and each two dimensions. A segment of two
 * dimensions has its two `parents`, and is left out when it is nearly all of one, as in nested dimensions.
 */
export function listCandidateGroups({ table, segmentsByDimension }) {
  const getVolume = ({ pair }, field) => Math.abs(pair[0][field]) + Math.abs(pair[1][field]);
  const volumes = buildTotals((field) => sumBy(segmentsByDimension[0], (segment) => getVolume(segment, field)));
  const isLarge = (segment) =>
    TOTAL_FIELDS.some((field) => getVolume(segment, field) > MIN_VOLUME_SHARE * volumes[field]);
  const isProperSubset = (segment) =>
    segment.parents.every((parent) =>
      TOTAL_FIELDS.some((field) => getVolume(segment, field) < MAX_PARENT_SHARE * getVolume(parent, field)),
    );

  const singleGroups = segmentsByDimension
    .map((segments) => segments.filter(isLarge).map((segment) => ({ ...segment, parents: [] })))
    .filter((group) => group.length > 0);
  const pairGroups = singleGroups.flatMap((firstSingles, index) =>
    singleGroups
      .slice(index + 1)
      .map((secondSingles) => listPairs(table, firstSingles, secondSingles).filter(isLarge).filter(isProperSubset)),
  );
  return [...singleGroups, ...pairGroups].filter((group) => group.length > 0);
}
