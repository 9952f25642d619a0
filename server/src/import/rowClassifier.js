import { countFilledCells, isValid, toCellText } from './cells.js';
import { RowCounter } from './rowCounter.js';
import { RowErrors } from './rowErrors.js';
import { DATE_SHAPE } from './rowShape.js';
import { containsTotalWord, findTotalLabel, isUnspecified, isStatisticLabel } from './totals/labels.js';
import { addToGroup, getGroupKey, isLabelledKey, PLAIN_KEY, RowGroup } from './totals/rowGroups.js';
import { countTotalLevels } from './totals/sums.js';
import { classifyDatedGroups, isUndatedTotal } from './totals/totalGroups.js';

const AMBIGUOUS_TOTAL = {
  reason: 'could be a sale or a total of other rows',
  hint: 'Remove the totals rows that have a date or, if they are sales, pass --keep-total-rows.',
};
const UNREPEATED_LABEL = {
  reason: 'is the total of a group whose name is missing from the row above',
  hint: 'In a pivot table, choose "Repeat All Item Labels".',
};

/**
 * Classifies the rows of one pass over a file as sales, totals, notes and errors. A row with a date is a sale unless its
 * group is in `totalKeys`, the result of `findTotalKeys` after an earlier pass.
 */
export class RowClassifier {
  errors = new RowErrors();
  #totals = new RowCounter('totals row');
  #notes = new RowCounter('row');
  #datedGroups = new Map();
  #undatedRows = new RowGroup();
  #labelledTotals = new RowGroup();
  #firstSale;
  #previousSale;
  #settings;

  constructor(settings) {
    this.#settings = settings;
  }

  /** Returns whether `row` is a valid sale. */
  add(row) {
    if (row.problem?.containsRows) this.errors.add(row);
    else if (row.problem && countFilledCells(row.cells) === 0) return false;
    else if (row.problem && this.#settings.isNote(row)) this.#notes.add(row);
    else if (row.hasDate) return this.#addDatedRow(row);
    else this.#addUndatedRow(row);
    return false;
  }

  findTotalKeys() {
    return this.#classifyDatedGroups().totalGroups.map(({ key }) => key);
  }

  /** Throws if any row is bad. Returns the `sum` of the sales and the `notices`. */
  finish() {
    const sales = this.#resolveDatedGroups();
    if (this.#undatedRows.sum.rowCount > 0) this.#resolveUndatedRows(sales);
    this.errors.throwIfAny();
    const labelledSum = this.#labelledTotals.sum;
    const notices = [
      this.#totals.rowCount > 0 && `Skipped ${this.#totals.describeRows()}.`,
      labelledSum.sales !== 0 &&
        countTotalLevels(labelledSum, sales.sum) === 0 &&
        "The file's own totals differ from the sum of its rows. Check that the export is complete.",
      this.#notes.rowCount > 0 && `Skipped ${this.#notes.describeRows('without amounts')}.`,
    ];
    return { sum: sales.sum, notices };
  }

  #classifyDatedGroups() {
    return classifyDatedGroups([...this.#datedGroups.values()], {
      hasOrderIds: Boolean(this.#settings.mapping.orderId),
    });
  }

  #getDatedKey({ cells, orderId, hasOrderId }) {
    const { keepTotalRows, columnCount } = this.#settings;
    // The total of one order follows that order's lines.
    if (keepTotalRows || (hasOrderId && orderId !== this.#previousSale?.orderId)) return PLAIN_KEY;
    const label = findTotalLabel(cells, this.#previousSale?.cells);
    return hasOrderId && label === undefined ? PLAIN_KEY : getGroupKey({ cells, columnCount, label });
  }

  #addDatedRow(row) {
    const key = this.#getDatedKey(row);
    this.#firstSale ??= row;
    if (!isLabelledKey(key)) this.#previousSale = row;
    if (this.#settings.totalKeys.includes(key)) {
      this.#totals.add(row);
      return false;
    }
    addToGroup(this.#datedGroups, key, row);
    if (row.problem) this.errors.add(row);
    return !row.problem;
  }

  #addUndatedRow(row) {
    const { cells, labels, hasOrderId } = row;
    const { mapping } = this.#settings;
    const { cells: previousCells = [], labels: previousLabels = [] } = this.#previousSale ?? {};
    const dateText = toCellText(cells[mapping.date.index]);
    const isSparse = countFilledCells(cells) + (dateText === '') < countFilledCells(previousCells);
    const endsUnnamedGroup = (label, candidateIndex) =>
      previousLabels[candidateIndex] === '' && containsTotalWord(label) && findTotalLabel([label]) === undefined;

    if (isStatisticLabel(dateText) || (!hasOrderId && isSparse && cells.some(isStatisticLabel))) {
      this.#totals.add(row);
    } else if (containsTotalWord(dateText) || (!hasOrderId && findTotalLabel(cells, previousCells) !== undefined)) {
      this.#totals.add(row);
      this.#labelledTotals.add(row);
    } else if (!isValid(row.sales) || DATE_SHAPE.test(dateText) || (hasOrderId && !isSparse)) {
      // A totals row further down includes this row, and must not be reported as a second error.
      addToGroup(this.#datedGroups, PLAIN_KEY, row);
      this.errors.add(row);
    } else if (labels.some(endsUnnamedGroup)) {
      this.errors.add({ ...row, problem: UNREPEATED_LABEL });
    } else {
      const hasText = hasOrderId || ![dateText, ...labels].every(isUnspecified);
      this.#undatedRows.add({ ...row, isSparse, hasText });
    }
  }

  /** Rejects the groups that can be totals, and returns the others as one group. */
  #resolveDatedGroups() {
    const rejectedGroups = Object.values(this.#classifyDatedGroups()).flat();
    const sales = new RowGroup();
    for (const group of this.#datedGroups.values()) {
      if (rejectedGroups.includes(group)) this.errors.addGroup(group, AMBIGUOUS_TOTAL);
      else sales.merge(group);
    }
    return sales;
  }

  #resolveUndatedRows(sales) {
    const group = this.#undatedRows;
    const layout = {
      firstSaleLine: this.#firstSale?.line,
      lastSaleLine: this.#previousSale?.line,
      hasOtherTotals: this.#totals.rowCount > 0,
    };
    if (isUndatedTotal(group, sales.sum, layout)) this.#totals.add(group.firstRows[0], group.sum.rowCount);
    else this.errors.addGroup(group);
  }
}
