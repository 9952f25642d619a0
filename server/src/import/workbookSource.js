import readWorkbook from 'read-excel-file/node';
import { OperationError } from '../core/errors.js';
import { createImportError } from './importError.js';
import { SAMPLE_ROW_COUNT } from './limits.js';
import { inspectWorkbook } from './workbookLimits.js';

const BATCH_ROW_COUNT = 1000;

function toCell(value) {
  if (value instanceof Date) {
    // The library rounds down, which would put a midnight with binary noise on the day before.
    return Number.isNaN(value.getTime()) ? '#DATE' : new Date(value.getTime() + 1);
  }
  return typeof value === 'number' ? value : String(value ?? '');
}

const toRecords = (rows, startIndex, rowCount) =>
  rows
    .slice(startIndex, startIndex + rowCount)
    .map((values, offset) => ({ line: startIndex + offset + 1, cells: values.map(toCell), isMultiline: false }));

function* readRecordBatches(rows, firstRecord, onProgress) {
  for (let index = firstRecord.line - 1; index < rows.length; index += BATCH_ROW_COUNT) {
    yield toRecords(rows, index, BATCH_ROW_COUNT);
    onProgress?.(Math.min(1, (index + BATCH_ROW_COUNT) / rows.length));
  }
}

async function readSheets(filePath) {
  try {
    const { hasErrorCells } = await inspectWorkbook(filePath);
    return { hasErrorCells, sheets: await readWorkbook(filePath) };
  } catch (error) {
    if (error instanceof OperationError) throw error;
    const message =
      error instanceof RangeError
        ? 'The workbook is too large to read. Save the sheet as CSV.'
        : 'The file is a damaged workbook or another kind of archive. Save it as XLSX or CSV.';
    throw createImportError(message, error);
  }
}

/** Returns one table for each sheet. */
export async function readWorkbookTables({ filePath }) {
  const { sheets, hasErrorCells } = await readSheets(filePath);
  return sheets.map(({ sheet, data: rows }) => ({
    sheet,
    hasErrorCells,
    sample: toRecords(rows, 0, SAMPLE_ROW_COUNT),
    readBatches: (firstRecord, onProgress) => readRecordBatches(rows, firstRecord, onProgress),
  }));
}
