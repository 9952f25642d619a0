import { createReadStream } from 'node:fs';
import { Unzip, UnzipInflate } from 'fflate';
import { createImportError } from './importError.js';
import { MAX_SHEET_ROWS, MAX_UNPACKED_BYTES, MAX_WORKBOOK_CELLS } from './limits.js';
import { formatCount, formatMegabytes } from './messageText.js';

// Matches the start tag of a row or of a cell with content.
const ADDRESS_PATTERN = /<(?:\w+:)?(?:row\s(?:[^<>]*\s)?r=["'](\d+)|c\s(?:[^<>]*\s)?r=["']([A-Z]+)(\d+)[^<>/]*>)/g;
const ERROR_CELL_TYPE = /\st=["']e["']/;
const UNREAD_1904_FLAG = /<(?:\w+:)?workbookPr\s[^<>]*date1904=["']true/;
const CHUNK_OVERLAP_LENGTH = 200;
// Formatted rows without content can reach down to this row.
const LAST_XLSX_ROW = 1_048_576;

const createLimitError = (limit) => createImportError(`The workbook is over ${limit}. Save the sheet as CSV.`);

const toColumnNumber = (letters) => [...letters].reduce((number, letter) => number * 26 + letter.charCodeAt(0) - 64, 0);

/** Returns a function that takes the XML of one archive entry in chunks and adds what it finds to `scanResult`. */
function createEntryScanner(scanResult) {
  const extent = { rowCount: 0, lastColumn: '', cellCount: 0 };
  let previousText = '';
  return (bytes) => {
    const text = previousText + Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length).toString('latin1');
    previousText = text.slice(-CHUNK_OVERLAP_LENGTH);
    for (const [, rowNumber, column, cellRowNumber] of text.matchAll(ADDRESS_PATTERN)) {
      if (rowNumber > LAST_XLSX_ROW || cellRowNumber > MAX_SHEET_ROWS) {
        throw createLimitError(`the limit of ${formatCount(MAX_SHEET_ROWS)} rows per sheet`);
      }
      if (!column) continue;
      extent.rowCount = Math.max(extent.rowCount, Number(cellRowNumber));
      const lengthDifference = column.length - extent.lastColumn.length;
      if (lengthDifference > 0 || (lengthDifference === 0 && column > extent.lastColumn)) extent.lastColumn = column;
    }
    const growth = extent.rowCount * toColumnNumber(extent.lastColumn) - extent.cellCount;
    extent.cellCount += growth;
    scanResult.cellCount += growth;
    scanResult.hasErrorCells ||= ERROR_CELL_TYPE.test(text);
    scanResult.hasUnread1904Flag ||= UNREAD_1904_FLAG.test(text);
  };
}

/**
 * Throws if the workbook would not fit in memory. The workbook library unpacks every entry and pads each sheet to a
 * rectangle. The sizes that an archive declares can be false, so the unpacked bytes are counted too.
 * Returns what the library misreads: `hasErrorCells`, since it reads an error such as #N/A as a blank, and
 * `hasUnread1904Flag`, since it knows Excel's date1904="1" but not LibreOffice's date1904="true".
 */
export async function inspectWorkbook(filePath) {
  let byteCount = 0;
  const scanResult = { cellCount: 0, hasErrorCells: false, hasUnread1904Flag: false };
  function assertUnpackedSize(size) {
    if (size > MAX_UNPACKED_BYTES) {
      throw createLimitError(`the unpacked size limit of ${formatMegabytes(MAX_UNPACKED_BYTES)}`);
    }
  }
  const archive = new Unzip((entry) => {
    assertUnpackedSize(byteCount + (entry.originalSize ?? 0));
    const scanChunk = createEntryScanner(scanResult);
    entry.ondata = (error, bytes) => {
      if (error) throw error;
      byteCount += bytes.length;
      assertUnpackedSize(byteCount);
      scanChunk(bytes);
      if (scanResult.cellCount > MAX_WORKBOOK_CELLS) {
        throw createLimitError(`the limit of ${formatCount(MAX_WORKBOOK_CELLS)} cells in its used ranges`);
      }
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for await (const bytes of createReadStream(filePath, { highWaterMark: 16_384 })) archive.push(bytes);
  return scanResult;
}
