import { toCellText } from './cells.js';
import { STATUS_COLUMN_KEYS } from './headerNames.js';
import { createImportError } from './importError.js';
import { quoteCell, quoteCells } from './messageText.js';
import { RowCounter } from './rowCounter.js';
import { continuesOrder } from './rowReader.js';

const CANCELLED_STATUS = /(?<![a-z])(?:cancell?ed|void(?:ed)?|failed|draft)(?![a-z])|^cancel$/i;
const NEGATION = /(?<![a-z])(?:not|non|part(?:ly|ial|ially)?)(?![a-z])/i;
const MAX_LISTED_STATUSES = 5;

const isCancelledStatus = (status) => CANCELLED_STATUS.test(status) && !NEGATION.test(status);

/**
 * Removes the rows whose status is cancelled, voided, failed or draft. Such a row with an amount can also be a reversal
 * that must count, so `finish` throws for it unless `options.skipCancelled` is set.
 */
export class CancelledRowFilter {
  #skippedRows = new RowCounter('cancelled row');
  #ambiguousRows = new RowCounter('row');
  #ambiguousStatuses = new Set();
  #ambiguousColumnNames = new Set();
  // A date's value is a cancelled row, or null once the date has a sale.
  #cancelledRowsByDate = new Map();
  #previousRow;
  #statuses = [];
  #columns;
  #options;

  constructor({ columns, options }) {
    this.#columns = options.keepCancelled ? [] : columns.filter(({ key }) => STATUS_COLUMN_KEYS.includes(key));
    this.#options = options;
  }

  /** Skips `row` and returns true if it is cancelled and has an invalid cell, such as the blank date of a draft. */
  skipInvalidRow(row) {
    if (!row.problem?.column || !this.#options.skipCancelled) return false;
    const isCancelled = this.#columns.some(({ index }) => isCancelledStatus(toCellText(row.cells[index])));
    if (isCancelled) this.#skippedRows.add(row);
    return isCancelled;
  }

  filterRows(rows) {
    return this.#columns.length === 0 ? rows : rows.filter((row) => this.#addRow(row));
  }

  /** Returns a row of zeros for each date that has only cancelled rows, so that --replace clears that date too. */
  listZeroRows() {
    const rows = [...this.#cancelledRowsByDate.values()].filter(Boolean);
    return rows.map((row) => ({ ...row, sales: '0', cost: '0', orderId: '', orders: '0' }));
  }

  /** Throws if the rows are ambiguous. Returns a notice if any were skipped. */
  finish() {
    if (this.#ambiguousRows.rowCount > 0) {
      throw createImportError(
        `Column ${quoteCells([...this.#ambiguousColumnNames])} says ${[...this.#ambiguousStatuses].map(quoteCell).join(' or ')} ` +
          `in ${this.#ambiguousRows.describeRows('with an amount')}. ` +
          'Pass --skip-cancelled to leave such rows out, or --keep-cancelled to count them.',
      );
    }
    return this.#skippedRows.rowCount > 0 && `Skipped ${this.#skippedRows.describeRows()}.`;
  }

  /** Returns whether `row` is a sale. */
  #addRow(row) {
    // Some shops write an order's status on its first line only.
    const orderStatuses = continuesOrder(row, this.#previousRow) ? this.#statuses : [];
    this.#statuses = this.#columns.map(
      (column, index) => toCellText(row.cells[column.index]) || orderStatuses[index] || '',
    );
    this.#previousRow = row;
    const statusIndex = this.#statuses.findIndex(isCancelledStatus);
    if (statusIndex < 0) {
      this.#cancelledRowsByDate.set(row.date, null);
      return true;
    }
    if (!this.#cancelledRowsByDate.has(row.date)) this.#cancelledRowsByDate.set(row.date, row);
    this.#skippedRows.add(row);
    if (!this.#options.skipCancelled && (Number(row.sales) !== 0 || Number(row.cost) !== 0)) {
      this.#ambiguousRows.add(row);
      this.#ambiguousColumnNames.add(this.#columns[statusIndex].name);
      if (this.#ambiguousStatuses.size < MAX_LISTED_STATUSES) this.#ambiguousStatuses.add(this.#statuses[statusIndex]);
    }
    return false;
  }
}
