import { formatQuantity } from './messageText.js';

/** Counts the rows of one kind for a notice. */
export class RowCounter {
  rowCount = 0;
  #firstLine = Infinity;
  #noun;

  constructor(noun) {
    this.#noun = noun;
  }

  add({ line }, rowCount = 1) {
    this.rowCount += rowCount;
    this.#firstLine = Math.min(this.#firstLine, line);
  }

  /** Returns text such as "3 rows without amounts (the first on line 6)". */
  describeRows(qualifier) {
    const position = `(${this.rowCount === 1 ? '' : 'the first on '}line ${this.#firstLine})`;
    return [formatQuantity(this.rowCount, this.#noun), qualifier, position].filter(Boolean).join(' ');
  }
}
