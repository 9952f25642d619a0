import { unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

const toCell = (value) => (value instanceof Date ? { value, format: 'yyyy-mm-dd hh:mm' } : value);

/** Returns the bytes of an XLSX workbook. `rowsBySheet` has the rows of each sheet by its name. */
export const buildWorkbook = (rowsBySheet) =>
  writeWorkbook(
    Object.entries(rowsBySheet).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(toCell)) })),
  ).toBuffer();

/** Returns the workbook `bytes` after a `replace(pattern, replacement)` in the XML of its first sheet. */
export function replaceSheetXml(bytes, pattern, replacement) {
  const entries = unzipSync(bytes);
  const sheetPath = 'xl/worksheets/sheet1.xml';
  entries[sheetPath] = Buffer.from(Buffer.from(entries[sheetPath]).toString().replace(pattern, replacement));
  return zipSync(entries);
}
