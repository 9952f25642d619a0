// A cell is a trimmed string or, in a workbook, also a number or a Date. A record is `{ line, cells }`.

/** The result of reading a cell that has no valid value. `reason` continues a sentence that starts with the cell. */
export class InvalidCell {
  constructor(reason, hint) {
    this.reason = reason;
    this.hint = hint;
  }
}

export const isValid = (value) => !(value instanceof InvalidCell);

export function toCellText(cell = '') {
  if (typeof cell === 'string') return cell;
  return cell instanceof Date ? cell.toISOString().slice(0, 10) : String(cell);
}

const MISSING_VALUE = /^(?:|\(blank\)|null|\\n|#n\/a)$/i;

/** Returns whether `text` is blank, or is what a database or a spreadsheet writes for a blank. */
export const isMissingValue = (text) => MISSING_VALUE.test(text);

export const countFilledCells = (cells) => cells.reduce((count, cell) => count + (cell !== ''), 0);
