import { countFilledCells } from './cells.js';

const QUOTING_HINT = 'A value that contains the delimiter must be in quotation marks.';
const NUMBER_SHAPE = /^[^\p{L}\d]*\d[^\p{L}]*$/u;
export const DATE_SHAPE = /^["\s]*(?:\d{1,4}[-/. ]+\w{1,9}|\p{L}{3,9}\.? \d\d?,?)[-/. ]+\d{1,4}(?![\d.])/u;

const isNumberShaped = (text) => NUMBER_SHAPE.test(text);

/** Returns whether `texts` have a date and a number, as a sale does. */
export function resemblesSale(texts) {
  const dateIndex = texts.findIndex((text) => DATE_SHAPE.test(text));
  return dateIndex >= 0 && texts.some((text) => isNumberShaped(text) && !DATE_SHAPE.test(text) && !text.includes(':'));
}

function findUsualLength(sample, headerLength) {
  const lengths = sample.filter(({ cells }) => countFilledCells(cells) > 2).map(({ cells }) => cells.length);
  // An export that ends each line with a delimiter does so on every line.
  return lengths.length > 1 ? Math.max(headerLength, Math.min(...lengths)) : headerLength;
}

function profileColumns(sample, headerLength, usualLength) {
  const rows = sample.map(({ cells }) => cells).filter((cells) => cells.length === usualLength && resemblesSale(cells));
  return Array.from({ length: headerLength }, (_, index) => {
    const texts = rows.map((cells) => cells[index]).filter(Boolean);
    const numberCount = texts.filter(isNumberShaped).length;
    return { hasBlanks: texts.length < rows.length, hasNumbers: numberCount > 0, hasText: numberCount < texts.length };
  });
}

/**
 * Returns a function that returns `{ reason, hint }` for a record whose cells may have shifted to other columns, and
 * null otherwise. A row may leave out blank cells at its end, or add some.
 */
export function createShapeChecker({ delimiter, headerNames, sample }) {
  if (!delimiter) return () => null;
  const headerLength = headerNames.findLastIndex(Boolean) + 1;
  const usualLength = findUsualLength(sample, headerLength);
  const profiles = profileColumns(sample, headerLength, usualLength);

  const fitsColumn = ({ hasNumbers, hasText }, text) =>
    !text || hasNumbers === hasText || isNumberShaped(text) === hasNumbers;

  function isAligned(cells) {
    if (cells.slice(headerNames.length).some(Boolean)) return false;
    if (cells.length === usualLength) return true;
    // A shift to the right can hide in a blank last cell, and a shift to the left looks like an omitted last cell.
    const canHideShift =
      cells.length > usualLength
        ? profiles.at(-1).hasBlanks && cells[headerLength - 1] !== ''
        : profiles
            .slice(cells.length)
            .some(({ hasNumbers, hasText, hasBlanks }) => hasNumbers && !hasText && !hasBlanks);
    return !canHideShift && profiles.every((profile, index) => fitsColumn(profile, cells[index]));
  }

  function containsRows(cell) {
    const texts = cell.split(delimiter);
    return (
      texts.length >= headerLength &&
      /[\r\n]/.test(cell) &&
      resemblesSale(texts.flatMap((text) => text.split(/[\r\n]/)))
    );
  }

  return function checkShape({ cells, isMultiline }) {
    if (isMultiline && cells.some(containsRows)) {
      return { reason: 'has a quotation mark that is not closed before the next row', containsRows: true };
    }
    if (cells.length === headerNames.length || isAligned(cells)) return null;
    return { reason: `has ${cells.length} cells, but the header has ${headerLength}`, hint: QUOTING_HINT };
  };
}
