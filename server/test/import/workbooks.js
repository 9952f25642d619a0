import writeWorkbook from 'write-excel-file/node';

const toCell = (value) => (value instanceof Date ? { value, format: 'yyyy-mm-dd hh:mm' } : value);

/** Returns the bytes of an XLSX workbook. `rowsBySheet` has the rows of each sheet by its name. */
export const buildWorkbook = (rowsBySheet) =>
  writeWorkbook(
    Object.entries(rowsBySheet).map(([sheet, rows]) => ({ sheet, data: rows.map((row) => row.map(toCell)) })),
  ).toBuffer();
