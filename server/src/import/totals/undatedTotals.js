import { countFilledCells, isValid, toCellText } from '../cells.js';
import { DATE_SHAPE } from '../rowShape.js';
import { containsTotalWord, findTotalLabel, isAllValuesLabel, isStatisticLabel } from './labels.js';
import { countSummedRows, subtractSums } from './runningSums.js';

const MAX_HELD_ROWS = 5000;

/** Tells totals rows without a date from sales whose date is missing. */
export class UndatedTotals {
  #heldRows = [];
  #hasCertainTotal = false;
  #sums;
  #mapping;
  #output;

  constructor({ sums, mapping, output }) {
    this.#sums = sums;
    this.#mapping = mapping;
    this.#output = output;
  }

  add(row, previousSale) {
    const label = findTotalLabel(row.cells, previousSale?.cells);
    const dateText = toCellText(row.cells[this.#mapping.date.index]);
    const hasOrderId = row.orderId !== '' && !containsTotalWord(row.orderId) && !isStatisticLabel(row.orderId);
    const isSparse = countFilledCells(row.cells) + (dateText === '') < countFilledCells(previousSale?.cells ?? []);
    const isLabelled = label !== undefined || (isSparse && row.cells.some(isStatisticLabel));

    if (containsTotalWord(dateText) || isStatisticLabel(dateText) || (isLabelled && !hasOrderId)) {
      this.#output.skipTotal(row);
    } else if (isLabelled || (!hasOrderId && !DATE_SHAPE.test(dateText) && this.#canBeSubtotal(row, previousSale))) {
      this.#addCandidate(row, isSparse || row.cells.some(containsTotalWord));
    } else {
      // A totals row further down includes this row, and must not be reported as a second error.
      this.#sums.addPossibleSale(row);
      this.#output.reject(row);
      return;
    }
    this.#sums.addCheckpoint();
  }

  finish() {
    const { total } = this.#sums;
    const ends = [total, ...this.#heldRows.map(({ position }) => position)];
    for (const held of this.#heldRows) {
      const { row, position, differsFromSales } = held;
      held.summedRowCount ||= countSummedRows(row, total);
      // A total can also stand above its rows.
      const end =
        held.summedRowCount === 0 && ends.find((sum) => countSummedRows(row, subtractSums(sum, position)) > 0);
      if (end) held.summedRowCount = end.rowCount - position.rowCount;
      const isAtEdge = position.rowCount === 0 || position.rowCount === total.rowCount;
      const coversFile = held.summedRowCount === total.rowCount;
      if (held.summedRowCount > 1 ? isAtEdge || coversFile : coversFile && differsFromSales)
        this.#hasCertainTotal = true;
    }
    for (const { row, summedRowCount } of this.#heldRows) {
      if (summedRowCount > 0 && this.#hasCertainTotal) this.#output.skipTotal(row);
      else this.#output.reject(row);
    }
  }

  /** A subtotal has no order id where sales have one, or else names no segment other than that of its rows. */
  #canBeSubtotal(row, previousSale) {
    const fitsGroup = (label, index) =>
      label === '' || label === previousSale?.labels[index] || containsTotalWord(label) || isAllValuesLabel(label);
    return isValid(row.sales) && (Boolean(this.#mapping.orderId) || row.labels.every(fitsGroup));
  }

  // A row that looks like a sale can equal a sum by chance. It counts as a total only in a file with a certain one.
  #addCandidate(row, differsFromSales) {
    if (this.#heldRows.length === MAX_HELD_ROWS) {
      this.#output.reject(row);
      return;
    }
    const summedRowCount = this.#sums.countPrecedingRows(row, 1) || this.#sums.countPrecedingRows(row);
    if (summedRowCount > 1 && differsFromSales) this.#hasCertainTotal = true;
    if (summedRowCount > 0 && this.#hasCertainTotal) this.#output.skipTotal(row);
    else this.#heldRows.push({ row, position: this.#sums.total, summedRowCount, differsFromSales });
  }
}
