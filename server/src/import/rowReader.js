import Big from 'big.js';
import { BLANK_AMOUNT } from './amounts.js';
import { InvalidCell, isMissingValue, isValid, toCellText } from './cells.js';
import { UnusableDate } from './dates.js';
import { MAX_VALUE_LENGTH } from './limits.js';
import { createShapeChecker } from './rowShape.js';
import { containsTotalWord, isStatisticLabel } from './totals/labels.js';

const MISSING_ORDER_ID = /^(?:-+|n\/a)$/i;
const ROUNDED_ORDER_ID = /^\d(?:[.,]\d+)?E\+\d+$/i;
const ORDER_ID_ROUNDED = new InvalidCell(
  'is an order id that a spreadsheet has rounded',
  'Export the order ids as text, or pass --order-per-row.',
);
const BLANK_OR_ERROR = new InvalidCell(
  'is blank or an error such as #N/A',
  'Correct the cell, or save the sheet as CSV.',
);
const VALUE_TOO_LONG = new InvalidCell(`is over the value length limit of ${MAX_VALUE_LENGTH} characters`);

const toProblem = (column, value) => (value instanceof InvalidCell ? { column, ...value } : null);

const multiplyAmount = (amount, quantity) =>
  isValid(amount) && isValid(quantity) ? Big(amount).times(quantity).toFixed() : amount;

export const continuesOrder = (row, previousRow) =>
  row.hasOrderId && row.orderId === previousRow?.orderId && row.date === previousRow.date;

/**
 * Returns a function that reads a record as a row. Its `date`, `sales`, `cost` and `orders` are text or an InvalidCell,
 * and `problem` is the first reason, if any, why it cannot be a sale.
 */
export function createRowReader({ table, mapping, formats, dimensionColumns, checkCurrency, options }) {
  const checkShape = createShapeChecker(table);
  const costFormat = formats.cost ?? formats.profit ?? formats.unitCost;
  const salesFormat = formats.sales ?? formats.unitPrice;
  const hasOrderCount = Boolean(formats.orders);

  function readNumber(format, cells, sales) {
    const value = format.read(cells);
    if (value === BLANK_AMOUNT && table.hasErrorCells) return BLANK_OR_ERROR;
    // A row without sales needs no cost and no order count.
    return value === BLANK_AMOUNT && (options.blankAsZero || Number(sales) === 0) ? '0' : value;
  }

  function readCost(cells, sales, quantity) {
    if (!costFormat) return '0';
    const amount = readNumber(costFormat, cells, sales);
    if (formats.unitCost) return multiplyAmount(amount, quantity);
    return formats.profit && isValid(amount) && isValid(sales) ? Big(sales).minus(amount).toFixed() : amount;
  }

  function findTextProblem({ cells, orderId, labels }) {
    if (orderId.length > MAX_VALUE_LENGTH) return toProblem(mapping.orderId, VALUE_TOO_LONG);
    if (ROUNDED_ORDER_ID.test(orderId)) return toProblem(mapping.orderId, ORDER_ID_ROUNDED);
    const longLabelIndex = labels.findIndex((label) => label.length > MAX_VALUE_LENGTH);
    if (longLabelIndex >= 0) return toProblem(dimensionColumns[longLabelIndex], VALUE_TOO_LONG);
    return mapping.currency && toProblem(mapping.currency, checkCurrency(toCellText(cells[mapping.currency.index])));
  }

  return function readRow(record) {
    const { line, cells } = record;
    const date = formats.date.read(cells);
    const quantity = formats.quantity && readNumber(formats.quantity, cells);
    const amount = readNumber(salesFormat, cells);
    const sales = formats.unitPrice ? multiplyAmount(amount, quantity) : amount;
    const cost = readCost(cells, sales, quantity);
    const orderText = mapping.orderId ? toCellText(cells[mapping.orderId.index]) : '';
    const orderId = isMissingValue(orderText) || MISSING_ORDER_ID.test(orderText) ? '' : orderText;
    const ownOrderCount = orderId ? '0' : '1';
    const orders = hasOrderCount ? readNumber(formats.orders, cells, sales) : ownOrderCount;
    const labels = dimensionColumns.map(({ index }) => toCellText(cells[index]));
    const hasDate = isValid(date) || date instanceof UnusableDate;
    const hasOrderId = orderId !== '' && !containsTotalWord(orderId) && !isStatisticLabel(orderId);
    const row = {
      line,
      cells,
      hasDate,
      hasOrderId,
      hasOrderCount,
      date,
      sales,
      cost,
      orderId,
      orders,
      labels,
      problem: null,
    };
    row.problem =
      checkShape(record) ??
      toProblem(mapping.date, date) ??
      toProblem(salesFormat.column, sales) ??
      toProblem(mapping.quantity, quantity) ??
      toProblem(costFormat?.column, cost) ??
      toProblem(mapping.orders, orders) ??
      findTextProblem(row);
    return row;
  };
}
