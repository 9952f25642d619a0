import { countFilledCells, isValid, toCellText } from './cells.js';
import { NUMBER_ROLES, toHeaderKey } from './headerNames.js';
import { DATE_SHAPE, resemblesSale } from './rowShape.js';

const EXPORT_NOTE = /^(?:generated|printed|exported|created|downloaded|as of|report|period|run|date)\b\D*$/i;

/** Returns a function that tells whether a row is a repeated header, a heading, a footer or a date without figures. */
export function createNoteDetector({ table, mapping }) {
  const headerLength = table.headerNames.length;
  const amountColumns = NUMBER_ROLES.flatMap((role) => mapping[role] ?? []);
  const figureColumns = [mapping.date, ...amountColumns];
  const headerKeys = table.headerNames.map(toHeaderKey);

  // Words around a number, as in "Page 1 of 2", make it text.
  const resemblesAmount = (text) =>
    /\d/.test(text) && !/\p{L}{4}|:/u.test(text) && !/^\d+([-/.])\d\d?\1\d+$/.test(text);

  return function isNote({ cells, date, hasDate }) {
    // The figures may be errors, which read as blanks.
    if (table.hasErrorCells && isValid(date)) return false;
    const texts = cells.map(toCellText);
    const getText = ({ index }) => texts[index] ?? '';
    if (figureColumns.every((column) => toHeaderKey(getText(column)) === column.key)) {
      // A header with its other columns in another order is an error.
      return headerKeys.every((key, index) => key === toHeaderKey(texts[index] ?? ''));
    }
    if (amountColumns.some((column) => resemblesAmount(getText(column)))) return false;
    const filledCount = countFilledCells(texts);
    // A row with another delimiter arrives as one cell.
    const parts = texts.flatMap((text) => text.split(/[,;\t|]/)).filter(Boolean);
    if (parts.length > filledCount && parts.length >= figureColumns.length && resemblesSale(parts)) return false;
    if (filledCount === 1 || EXPORT_NOTE.test(texts[0]) || !texts.some((text) => /[\p{L}\d]/u.test(text))) return true;
    if (hasDate || DATE_SHAPE.test(getText(mapping.date))) return false;
    return cells.length < headerLength || filledCount <= headerLength / 2;
  };
}
