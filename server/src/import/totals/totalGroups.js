// Totals rows of one level (by day, by region, or the grand total) look alike, and wherever they stand, together they
// add up to all the sales of the file. So they are recognized by the sum of their group.
import { RowGroup } from './rowGroups.js';

// Without a label, a group is a total only if it has this many fewer rows than the sales. A closer one can be chance.
const MIN_UNLABELLED_ROW_SURPLUS = 3;

/** Returns whether `total` is `levelCount` times `sum`. A total can lack its cost. */
function isTotalOf(total, sum, levelCount = 1) {
  // The rows may be rounded to cents or to whole units, while their total was computed before rounding.
  const spread = Math.sqrt(sum.rowCount);
  const tolerance = Math.max(0.01 * spread, Math.min(spread, 0.001 * Math.abs(sum.sales)));
  const differs = (field) => Math.abs(total[field] / levelCount - sum[field]) > tolerance;
  return Math.abs(sum.sales) > tolerance && !differs('sales') && (total.cost === 0 || !differs('cost'));
}

/** Returns how many levels of totals of `sum` make up `total`, or 0. */
export function countTotalLevels(total, sum) {
  const levelCount = Math.round(total.sales / sum.sales);
  return levelCount >= 1 && levelCount <= total.rowCount && isTotalOf(total, sum, levelCount) ? levelCount : 0;
}

/** Returns whether `group`, whose sum is not that of `sales`, can still hold totals, such as those of some dates only. */
function canHoldTotals(group, sales, hasOrderIds) {
  let matchCount = 0;
  for (const [date, sum] of group.sumsByDate) {
    const salesSum = sales.sumsByDate.get(date);
    if (salesSum?.rowCount > sum.rowCount && isTotalOf(sum, salesSum)) matchCount += 1;
  }
  if (matchCount > group.sumsByDate.size / 4 && (group.isLabelled || matchCount > 1)) return true;
  // A total can include rows that were filtered out of the file.
  const exceedsSales = group.sum.rowCount < sales.sum.rowCount && group.sum.sales >= sales.sum.sales;
  return group.isLabelled && (exceedsSales || (hasOrderIds && !group.firstRows[0].hasOrderId));
}

/** Judges the `groups` of the rows that have a date. Those in neither `totalGroups` nor `ambiguousGroups` are sales. */
export function judgeDatedGroups(groups, { hasOrderIds }) {
  const rankedGroups = groups.toSorted((a, b) => a.isLabelled - b.isLabelled || a.gapCount - b.gapCount);
  const sales = new RowGroup();
  const ambiguousGroups = [];
  for (let index = 1; index < rankedGroups.length; index += 1) {
    sales.merge(rankedGroups[index - 1]);
    const candidates = rankedGroups.slice(index);
    if (candidates.every(({ sum }) => isTotalOf(sum, sales.sum))) {
      const isLabelled = candidates.at(-1).isLabelled;
      const rowSurplus = sales.sum.rowCount - Math.min(...candidates.map(({ sum }) => sum.rowCount));
      if (rowSurplus >= (isLabelled ? 1 : MIN_UNLABELLED_ROW_SURPLUS))
        return { totalGroups: candidates, ambiguousGroups };
      if (rowSurplus > 0 || isLabelled) return { totalGroups: [], ambiguousGroups: candidates };
    }
    if (canHoldTotals(candidates[0], sales, hasOrderIds)) ambiguousGroups.push(candidates[0]);
  }
  return { totalGroups: [], ambiguousGroups };
}

/** Returns whether a group of rows with neither a date nor a label holds totals, and not sales that lack their date. */
export function isUndatedTotal({ sum, firstRows: [row] }, salesSum, { firstSaleLine, lastSaleLine, hasOtherTotals }) {
  const rowSurplus = countTotalLevels(sum, salesSum) * salesSum.rowCount - sum.rowCount;
  if (sum.rowCount === 1 && row.line > firstSaleLine && row.line < lastSaleLine) return false;
  if (row.hasText && !hasOtherTotals) return rowSurplus >= MIN_UNLABELLED_ROW_SURPLUS;
  return rowSurplus >= (row.isSparse && sum.rowCount === 1 ? 0 : 1);
}

/** Returns whether `row`, which `sum` includes, equals all the other rows together. */
export function isTotalOfOtherRows(row, sum) {
  const amounts = { sales: Number(row.sales), cost: Number(row.cost) };
  const others = { sales: sum.sales - amounts.sales, cost: sum.cost - amounts.cost, rowCount: sum.rowCount - 1 };
  return others.rowCount > MIN_UNLABELLED_ROW_SURPLUS && isTotalOf(amounts, others);
}
