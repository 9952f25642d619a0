// Totals rows of one level (by day, by region, or the grand total) have the same label and the same blank cells, and
// together they add up to all the sales of the file. So they are recognized by the sum of their group.
import { RowGroup } from './rowGroups.js';
import { addToSum, countTotalLevels, createSum, isRoundAmount, isTotalOf, subtractSum } from './sums.js';

// Without a label, a group is a total only if it has this many fewer rows than the sales. A closer one can be chance.
const MIN_UNLABELLED_ROW_SURPLUS = 3;
const MIN_MATCHING_DATE_SHARE = 0.25;

const getRequiredSurplus = ({ isLabelled }) => (isLabelled ? 1 : MIN_UNLABELLED_ROW_SURPLUS);

/** Returns whether `total`, a sum of rows of `group`, can be the total of `sum`. */
function matchesSum(group, total, sum) {
  // One order can span several rows, so a total can count fewer orders than its rows, but no fewer than their mean.
  const hasWrongOrderCount =
    total.orders > sum.orders || (total.orders > 0 && total.orders < sum.orders / sum.rowCount);
  return isTotalOf(total, sum) && (group.isLabelled || !hasWrongOrderCount);
}

/** Returns whether `group` equals `sales` date by date. A report can leave out the subtotal of a single row. */
function matchesEveryDate(group, sales) {
  return [...group.sumsByDate.keys(), ...sales.sumsByDate.keys()].every((date) => {
    const total = group.sumsByDate.get(date);
    const sum = sales.sumsByDate.get(date) ?? createSum();
    if (!total) return sum.rowCount === 1;
    return Math.abs(total.sales) + Math.abs(sum.sales) < 0.01 || matchesSum(group, total, sum);
  });
}

/**
 * A row that equals one other row can be a second sale at the same price. Returns whether the rows of `group` rule that
 * out: they repeat several amounts, lack two cells that `plainGroup` has, or repeat a non-round sum of orders.
 */
const rulesOutEqualSales = ({ firstRows, unspecifiedCount }, plainGroup) =>
  unspecifiedCount - plainGroup.unspecifiedCount > 1 ||
  firstRows.some(({ sales, orders }) => sales !== firstRows[0].sales || (orders > 1 && !isRoundAmount(sales)));

/** For each date on which `group` has a total of the other rows, returns how many more rows those are. */
function listRowSurpluses(group, sales) {
  return [...group.sumsByDate].flatMap(([date, groupSum]) => {
    const dateSum = { ...groupSum };
    addToSum(dateSum, sales.sumsByDate.get(date) ?? createSum());
    // Sales with the same blank cells share the group, and then only its largest row is the total.
    const total = [groupSum.largest, groupSum].find((part) => matchesSum(group, part, subtractSum(dateSum, part)));
    return total && dateSum.rowCount >= 2 * total.rowCount ? dateSum.rowCount - 2 * total.rowCount : [];
  });
}

/** Returns whether `group` can hold totals of `sales`, such as those of some dates only. */
function canHoldTotals(group, { sales, plainGroup, hasOrderIds }) {
  const rowSurpluses = listRowSurpluses(group, sales);
  const rowSurplus = rowSurpluses.reduce((sum, surplus) => sum + surplus, 0);
  const matchingDateShare = rowSurpluses.filter((surplus) => surplus > 0).length / group.sumsByDate.size;
  if (matchingDateShare >= MIN_MATCHING_DATE_SHARE && rowSurplus >= getRequiredSurplus(group)) return true;
  const isOnEveryDate = rowSurpluses.length > 0 && matchesEveryDate(group, sales);
  if (isOnEveryDate && (rowSurplus > 0 || rulesOutEqualSales(group, plainGroup))) return true;
  // A total can include rows that were filtered out of the file.
  const exceedsSales = group.sum.rowCount < sales.sum.rowCount && group.sum.sales >= sales.sum.sales;
  return group.isLabelled && (exceedsSales || (hasOrderIds && !group.firstRows[0].hasOrderId));
}

/** Returns whether more than its amounts shows that `group` is a total of `sales`. */
const isConfirmedTotal = (group, sales) =>
  group.isLabelled ||
  (group.sum.rowCount === 1 ? !(group.sum.orders < sales.sum.orders) : matchesEveryDate(group, sales));

/** Classifies the `groups` of the rows that have a date. Those in neither `totalGroups` nor `ambiguousGroups` are sales. */
export function classifyDatedGroups(groups, { hasOrderIds }) {
  const rankedGroups = groups.toSorted(
    (a, b) => a.isLabelled - b.isLabelled || a.unspecifiedCount - b.unspecifiedCount || a.sum.sales - b.sum.sales,
  );
  const sales = new RowGroup();
  const ambiguousGroups = [];
  for (let index = 1; index < rankedGroups.length; index += 1) {
    sales.merge(rankedGroups[index - 1]);
    const candidates = rankedGroups.slice(index);
    if (candidates.every((group) => matchesSum(group, group.sum, sales.sum))) {
      const lastGroup = candidates.at(-1);
      const minRowCount = Math.min(...candidates.map(({ sum }) => sum.rowCount));
      const rowSurplus = sales.sum.rowCount - minRowCount;
      const hasRequiredSurplus = rowSurplus >= getRequiredSurplus(lastGroup);
      if (hasRequiredSurplus && candidates.some((group) => isConfirmedTotal(group, sales))) {
        return { totalGroups: candidates, ambiguousGroups };
      }
      if (hasRequiredSurplus || lastGroup.isLabelled || (rowSurplus > 0 && minRowCount === 1)) {
        return { totalGroups: [], ambiguousGroups: candidates };
      }
    }
    const [group] = candidates;
    if (canHoldTotals(group, { sales, plainGroup: rankedGroups[0], hasOrderIds })) ambiguousGroups.push(group);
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
