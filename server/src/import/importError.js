import { OperationError } from '../core/errors.js';
import { toCellText } from './cells.js';

const MAX_QUOTED_LENGTH = 60;
const MAX_QUOTED_CELLS = 100;

export const createImportError = (message, cause) => new OperationError('invalid_import', message, { cause });

/** Returns the text of `cell` for a message: shortened, in quotes, with control characters escaped. */
export function quoteCell(cell) {
  const text = toCellText(cell);
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export const quoteCells = (cells) =>
  cells.slice(0, MAX_QUOTED_CELLS).map(quoteCell).join(', ') + (cells.length > MAX_QUOTED_CELLS ? ', …' : '');
