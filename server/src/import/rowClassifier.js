import { RowErrors } from './rowErrors.js';
import { DatedTotals } from './totals/datedTotals.js';
import { SalesSums } from './totals/runningSums.js';
import { UndatedTotals } from './totals/undatedTotals.js';

class RowCounter {
  rowCount = 0;
  firstLine = Infinity;

  add({ line }) {
    this.rowCount += 1;
    this.firstLine = Math.min(this.firstLine, line);
  }
}

/** Classifies the rows of a file as sales, totals, notes and errors. Some sales are known only after `finish`. */
export class RowClassifier {
  errors = new RowErrors();
  totals = new RowCounter();
  notes = new RowCounter();
  salesWithoutOrderId = new RowCounter();
  sums = new SalesSums();
  #sales = [];
  #previousSale;
  #isNote;
  #datedTotals;
  #undatedTotals;

  constructor({ mapping, isNote, keepTotalRows }) {
    const output = {
      acceptSale: (row) => this.#acceptSale(row),
      skipTotal: (row) => this.totals.add(row),
      reject: (row) => this.errors.add(row),
    };
    this.#isNote = isNote;
    this.#undatedTotals = new UndatedTotals({ sums: this.sums, mapping, output });
    this.#datedTotals = keepTotalRows ? null : new DatedTotals({ sums: this.sums, mapping, output });
  }

  add(row) {
    if (row.problem?.containsRows) {
      this.errors.add(row);
    } else if (row.problem && row.cells.every((cell) => cell === '')) {
      this.sums.addCheckpoint();
    } else if (row.problem && this.#isNote(row)) {
      this.notes.add(row);
      this.sums.addCheckpoint();
    } else if (!row.hasDate) {
      this.#undatedTotals.add(row, this.#previousSale);
    } else if (this.#datedTotals) {
      this.#datedTotals.add(row, this.#previousSale);
    } else {
      this.sums.addPossibleSale(row);
      this.#acceptSale(row);
    }
  }

  finish() {
    this.#datedTotals?.finish();
    this.#undatedTotals.finish();
  }

  /** Returns the valid sales since the last call. After the first error there are none, since nothing will be stored. */
  takeSales() {
    const sales = this.#sales.splice(0);
    return this.errors.rowCount > 0 ? [] : sales;
  }

  #acceptSale(row) {
    this.sums.confirmSale(row);
    this.#previousSale = row;
    if (row.orderId === '') this.salesWithoutOrderId.add(row);
    if (row.problem) this.errors.add(row);
    else this.#sales.push(row);
  }
}
