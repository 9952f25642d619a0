// Selections and sums over the table that `buildSegmentTable` returns.
import { sortByKey } from './segmentTable.js';
import { buildTotals, TOTAL_FIELDS } from './totals.js';

/**
 * Returns one segment for each value of `dimension` among `combinations`. A segment is `{ conditions, combinations }`,
 * and a condition is `{ dimension, label }`.
 */
export function splitByDimension(combinations, dimension) {
  const { sorted, starts } = sortByKey(combinations, dimension.valueIndexes, dimension.labels.length);
  return dimension.labels.flatMap((label, index) =>
    starts[index] === starts[index + 1]
      ? []
      : { conditions: [{ dimension, label }], combinations: sorted.subarray(starts[index], starts[index + 1]) },
  );
}

/** Returns those of `combinations` that have a cell in the current or the prior period. */
export const filterCompared = ({ comparedCount }, combinations) =>
  combinations.filter((combination) => combination < comparedCount);

/** Returns those of `combinations` for which `marks[combination]` is `mark`. */
export function filterByMark(combinations, marks, mark) {
  let count = 0;
  for (let index = 0; index < combinations.length; index++) if (marks[combinations[index]] === mark) count++;
  if (count === combinations.length) return combinations;
  const matches = new Int32Array(count);
  for (let index = 0, position = 0; position < count; index++) {
    if (marks[combinations[index]] === mark) matches[position++] = combinations[index];
  }
  return matches;
}

// Rounding makes amounts that cancel, such as a sale and its refund, sum to exactly 0.
const roundSum = (sum, { scale }) => Math.round(sum * scale) / scale + 0;

function sumColumn(column, combinations) {
  const { sums } = column;
  let [sum, priorSum] = [0, 0];
  for (let index = 0; index < combinations.length && 2 * combinations[index] < sums.length; index++) {
    sum += sums[2 * combinations[index]];
    priorSum += sums[2 * combinations[index] + 1];
  }
  return [roundSum(sum, column), roundSum(priorSum, column)];
}

/** Returns the totals of `combinations`, which are in ascending order, as `[current period, prior period]`. */
export function sumPeriods({ periodColumns }, combinations) {
  const sums = buildTotals((field) => sumColumn(periodColumns[field], combinations));
  return [0, 1].map((periodIndex) => buildTotals((field) => sums[field][periodIndex]));
}

/** Returns the totals of `combinations` by day offset, for the current and the prior period. */
export function sumDays({ cells, periodColumns, periodLength }, combinations) {
  const sums = buildTotals(() => new Float64Array(2 * periodLength));
  for (const field of TOTAL_FIELDS) {
    const [values, daySums] = [cells[field], sums[field]];
    for (const combination of combinations) {
      for (let cell = cells.starts[combination]; cell < cells.starts[combination + 1]; cell++) {
        if (cells.dayOffsets[cell] >= daySums.length) break;
        daySums[cells.dayOffsets[cell]] += values[cell];
      }
    }
  }
  return Array.from({ length: 2 * periodLength }, (_, dayOffset) =>
    buildTotals((field) => roundSum(sums[field][dayOffset], periodColumns[field])),
  );
}
