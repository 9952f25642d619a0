import readWorkbook from 'read-excel-file/node';
import { OperationError } from '../core/errors.js';
import { createImportError } from './importError.js';
import { SAMPLE_ROW_COUNT } from './limits.js';
import { inspectWorkbook } from './workbookLimits.js';

const BATCH_ROW_COUNT = 1000;
const EPOCH_1904_OFFSET_MS = Date.UTC(1904, 0, 1) - Date.UTC(1899, 11, 30);

function toCell(value, dateOffsetMs) {
  if (value instanceof Date) {
    // The library rounds down, which would put a midnight with binary noise on the day before.
    return Number.isNaN(value.getTime()) ? '#DATE' : new Date(value.getTime() + dateOffsetMs + 1);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

function createSheetTable({ sheet, data: rows }, { hasErrorCells, hasUnread1904Flag }) {
  const dateOffsetMs = hasUnread1904Flag ? EPOCH_1904_OFFSET_MS : 0;
  const readRecords = (startIndex, rowCount) =>
    rows.slice(startIndex, startIndex + rowCount).map((values, offset) => ({
      line: startIndex + offset + 1,
      cells: values.map((value) => toCell(value, dateOffsetMs)),
    }));

  function* readBatches(firstRecord, onProgress) {
    for (let index = firstRecord.line - 1; index < rows.length; index += BATCH_ROW_COUNT) {
      yield readRecords(index, BATCH_ROW_COUNT);
      onProgress?.(Math.min(1, (index + BATCH_ROW_COUNT) / rows.length));
    }
  }
  return { sheet, hasErrorCells, sample: readRecords(0, SAMPLE_ROW_COUNT), readBatches };
}

/** Returns one table for each sheet. */
export async function readWorkbookTables({ filePath }) {
  try {
    const scanResult = await inspectWorkbook(filePath);
    return (await readWorkbook(filePath)).map((sheet) => createSheetTable(sheet, scanResult));
  } catch (error) {
    if (error instanceof OperationError) throw error;
    const message =
      error instanceof RangeError
        ? 'The workbook is too large to read. Save the sheet as CSV.'
        : 'The file is a damaged workbook or another kind of archive. Save it as XLSX or CSV.';
    throw createImportError(message, error);
  }
}
