import { OperationError } from '../core/errors.js';

const MAX_QUOTED_LENGTH = 60;

export const createImportError = (message, cause) => new OperationError('invalid_import', message, { cause });

/** Returns the text of `cell` for a message: shortened, in quotes, with control characters escaped. */
export function quoteCell(cell) {
  const text = String(cell);
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export const quoteCells = (cells) => cells.map(quoteCell).join(', ');

/** The result of reading a cell that has no valid value. `reason` continues a sentence that starts with the cell. */
export class InvalidCell {
  constructor(reason) {
    this.reason = reason;
  }
}
