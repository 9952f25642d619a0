// Checks for exports in which the rows of an order include the order's total. See mappingChecks.js for the interface.
import { createImportError } from '../importError.js';
import { quoteCell } from '../messageText.js';
import { RowCounter } from '../rowCounter.js';
import { continuesOrder } from '../rowReader.js';
import { isUnspecified } from './labels.js';
import { addToSum, isRoundAmount, isTotalOf, subtractSum, toSum } from './sums.js';

// One repeated amount can be two equal lines.
const MIN_DISTINCT_AMOUNTS = 2;
// The number of orders with several rows that show how a file is laid out.
const SAMPLE_ORDER_COUNT = 1000;

/** Shops and ledgers repeat an order's total on each of its lines. */
export function createRepeatedTotalCheck({ columns, mapping, options }) {
  const { key = '', name } = mapping.sales ?? {};
  if (options.keepRepeatedTotals || !/total|order|invoice/.test(key) || /line|item/.test(key)) return null;
  const hasLineAmounts = columns.some((column) => /^line(?:total|amount)/.test(column.key));
  const requiredCount = hasLineAmounts || /order|invoice|grand/.test(key) ? 1 : MIN_DISTINCT_AMOUNTS;
  const repeatedAmounts = new Set();
  let hasDifferentLines = false;
  let previousRow;
  return {
    observe(row) {
      if (continuesOrder(row, previousRow)) {
        if (row.sales !== previousRow.sales) hasDifferentLines = true;
        else if (repeatedAmounts.size < requiredCount && Number(row.sales) !== 0) repeatedAmounts.add(row.sales);
      }
      previousRow = row;
    },
    finish() {
      if (hasDifferentLines || repeatedAmounts.size < requiredCount) return;
      throw createImportError(
        `Column ${quoteCell(name)} has the same amount on every line of an order, so each order's total would be ` +
          "counted several times. Name each line's amount with --sales-column or --unit-price-column or, if the " +
          'lines really are equal, pass --keep-repeated-totals.',
      );
    },
  };
}

/** Returns the first or last row of an order if it equals the other rows and lacks a cell of the opposite row. */
function findTotalRow({ firstRow, lastRow, sum }) {
  const isTotalRow = (row, oppositeRow) =>
    isTotalOf(toSum(row), subtractSum(sum, toSum(row))) &&
    oppositeRow.cells.some((cell, index) => !isUnspecified(cell) && isUnspecified(row.cells[index]));
  if (isTotalRow(lastRow, firstRow)) return lastRow;
  return isTotalRow(firstRow, lastRow) ? firstRow : undefined;
}

/** Point-of-sale exports and SQL ROLLUP give each order an unlabelled totals row, above or below its lines. */
export function createOrderTotalRowCheck({ mapping, options }) {
  if (!mapping.orderId || options.keepTotalRows) return null;
  const totalRows = new RowCounter('row');
  const amounts = new Set();
  let hasNonRoundSum = false;
  let plainOrderCount = 0;
  let order;

  function finishOrder() {
    if (!order?.sum?.sales) return;
    const totalRow = findTotalRow(order);
    if (totalRow) {
      totalRows.add(totalRow);
      amounts.add(totalRow.sales);
      hasNonRoundSum ||= order.sum.rowCount > 2 && !isRoundAmount(totalRow.sales);
    } else {
      plainOrderCount += 1;
    }
  }

  return {
    observe(row) {
      if (totalRows.rowCount + plainOrderCount === SAMPLE_ORDER_COUNT) return;
      if (continuesOrder(row, order?.lastRow)) {
        order.lastRow = row;
        order.sum ??= toSum(order.firstRow);
        addToSum(order.sum, toSum(row));
        return;
      }
      finishOrder();
      order = { firstRow: row, lastRow: row, sum: null };
    },
    finish() {
      finishOrder();
      const canBeChance = amounts.size < MIN_DISTINCT_AMOUNTS && !hasNonRoundSum;
      if (canBeChance || totalRows.rowCount <= plainOrderCount) return;
      throw createImportError(
        `In ${totalRows.describeRows()}, the amount is the sum of the order's other rows, so those orders would be ` +
          "counted twice. Remove the orders' totals rows or, if they are sales, pass --keep-total-rows.",
      );
    },
  };
}
