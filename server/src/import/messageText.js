import { toCellText } from './cells.js';
import { MEGABYTE } from './limits.js';

const MAX_QUOTED_LENGTH = 60;
const MAX_QUOTED_CELLS = 100;

export const formatCount = (count) => count.toLocaleString('en-US');

export const formatMegabytes = (byteCount) => `${formatCount(byteCount / MEGABYTE)} MB`;

export const formatQuantity = (count, noun) => `${formatCount(count)} ${noun}${count === 1 ? '' : 's'}`;

/** Returns the text of `cell` for a message: shortened, in quotes, with control characters escaped. */
export function quoteCell(cell) {
  const text = toCellText(cell);
  return JSON.stringify(text.length > MAX_QUOTED_LENGTH ? `${text.slice(0, MAX_QUOTED_LENGTH)}…` : text);
}

export const quoteCells = (cells) =>
  cells.slice(0, MAX_QUOTED_CELLS).map(quoteCell).join(', ') + (cells.length > MAX_QUOTED_CELLS ? ', …' : '');

export function describeDates(dates) {
  return dates.length === 1 ? dates[0] : `${formatCount(dates.length)} dates from ${dates[0]} to ${dates.at(-1)}`;
}
