import { unzipSync, zipSync } from 'fflate';
import writeWorkbook from 'write-excel-file/node';

const toCell = (value) => (value instanceof Date ? { value, format: 'yyyy-mm-dd hh:mm' } : value);

/** Returns the bytes of an XLSX workbook. `rowsBySheet` has the rows of each sheet by its name. */
export const buildWorkbook = (rowsBySheet) =>
  writeWorkbook(
    Object.entries(rowsBySheet).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(toCell)) })),
  ).toBuffer();

/** Returns the workbook `bytes` with `transformXml` applied to the archive entry at `entryPath`. */
export function replaceEntryXml(bytes, entryPath, transformXml) {
  const entries = unzipSync(bytes);
  entries[entryPath] = Buffer.from(transformXml(Buffer.from(entries[entryPath]).toString()));
  return zipSync(entries);
}

export const replaceSheetXml = (bytes, pattern, replacement) =>
  replaceEntryXml(bytes, 'xl/worksheets/sheet1.xml', (xml) => xml.replace(pattern, replacement));
