// Totals rows of one level (by day, by region, or the grand total) look alike, and wherever they stand, together they
// add up to all the sales of the file. So they are recognized by the sum of their group.
import { RowGroup, toSum } from './rowGroups.js';

// Without a label, a group is a total only if it has this many fewer rows than the sales. A closer one can be chance.
const MIN_UNLABELLED_ROW_SURPLUS = 3;

/** Returns whether `total` is `levelCount` times `sum`. A total can lack its cost. */
function isTotalOf(total, sum, levelCount = 1) {
  // The rows may be rounded, while their total was computed before rounding. Only a single total gets the tolerance of
  // whole units, since in a group it could hide a small sale.
  const spread = Math.sqrt(sum.rowCount);
  const isInWholeUnits = total.rowCount === 1 && Number.isInteger(sum.sales);
  const tolerance = Math.max(0.01 * spread, isInWholeUnits ? Math.min(spread, 0.001 * Math.abs(sum.sales)) : 0);
  const differs = (field) => Math.abs(total[field] / levelCount - sum[field]) > tolerance;
  return Math.abs(sum.sales) > tolerance && !differs('sales') && (total.cost === 0 || !differs('cost'));
}

/** Returns how many levels of totals of `sum` make up `total`, or 0. */
export function countTotalLevels(total, sum) {
  const levelCount = Math.round(total.sales / sum.sales);
  return levelCount >= 1 && levelCount <= total.rowCount && isTotalOf(total, sum, levelCount) ? levelCount : 0;
}

/** If `part` equals the rest of `whole`, returns how many more rows the rest has, and otherwise 0. */
function getRowSurplus(part, whole) {
  const rest = {
    sales: whole.sales - part.sales,
    cost: whole.cost - part.cost,
    rowCount: whole.rowCount - part.rowCount,
  };
  return isTotalOf(part, rest) ? Math.max(0, rest.rowCount - part.rowCount) : 0;
}

const getRequiredSurplus = ({ isLabelled }) => (isLabelled ? 1 : MIN_UNLABELLED_ROW_SURPLUS);

/** Returns whether `group`, whose sum is not that of `sales`, can still hold totals, such as those of some dates only. */
function canHoldTotals(group, sales, hasOrderIds) {
  let matchCount = 0;
  let rowSurplus = 0;
  const allRows = new RowGroup();
  for (const part of [sales, group]) allRows.merge(part);
  for (const [date, sum] of group.sumsByDate) {
    const dateSum = allRows.sumsByDate.get(date);
    // Sales with the same blank cells share the group, and then only its largest row is the total.
    const surplus = Math.max(getRowSurplus(sum, dateSum), getRowSurplus(sum.largest, dateSum));
    if (surplus > 0) matchCount += 1;
    rowSurplus += surplus;
  }
  if (matchCount >= group.sumsByDate.size / 4 && rowSurplus >= getRequiredSurplus(group)) return true;
  // A total can include rows that were filtered out of the file.
  const exceedsSales = group.sum.rowCount < sales.sum.rowCount && group.sum.sales >= sales.sum.sales;
  return group.isLabelled && (exceedsSales || (hasOrderIds && !group.firstRows[0].hasOrderId));
}

/** Judges the `groups` of the rows that have a date. Those in neither `totalGroups` nor `ambiguousGroups` are sales. */
export function judgeDatedGroups(groups, { hasOrderIds }) {
  const rankedGroups = groups.toSorted(
    (a, b) => a.isLabelled - b.isLabelled || a.gapCount - b.gapCount || a.sum.sales - b.sum.sales,
  );
  const sales = new RowGroup();
  const ambiguousGroups = [];
  for (let index = 1; index < rankedGroups.length; index += 1) {
    sales.merge(rankedGroups[index - 1]);
    const candidates = rankedGroups.slice(index);
    if (candidates.every(({ sum }) => isTotalOf(sum, sales.sum))) {
      const { isLabelled } = candidates.at(-1);
      const rowSurplus = sales.sum.rowCount - Math.min(...candidates.map(({ sum }) => sum.rowCount));
      if (rowSurplus >= getRequiredSurplus({ isLabelled })) return { totalGroups: candidates, ambiguousGroups };
      if (rowSurplus > 0 || isLabelled) return { totalGroups: [], ambiguousGroups: candidates };
    }
    if (canHoldTotals(candidates[0], sales, hasOrderIds)) ambiguousGroups.push(candidates[0]);
  }
  return { totalGroups: [], ambiguousGroups };
}

/** Returns whether the rows with neither a date nor a label are totals, and not sales that lack their date. */
export function isUndatedTotal({ sum, firstRows }, salesSum, { firstSaleLine, lastSaleLine, hasOtherTotals }) {
  const [row] = firstRows;
  const rowSurplus = countTotalLevels(sum, salesSum) * salesSum.rowCount - sum.rowCount;
  if (sum.rowCount === 1 && row.line > firstSaleLine && row.line < lastSaleLine) return false;
  if (firstRows.some(({ hasText }) => hasText) && !hasOtherTotals) return rowSurplus >= MIN_UNLABELLED_ROW_SURPLUS;
  return rowSurplus >= (row.isSparse && sum.rowCount === 1 ? 0 : 1);
}

/** Returns whether `row`, which `sum` includes, equals all the other rows together. */
export const isTotalOfOtherRows = (row, sum) => getRowSurplus(toSum(row), sum) >= MIN_UNLABELLED_ROW_SURPLUS;
