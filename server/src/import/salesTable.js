import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { toMatchKey } from '../core/matchKey.js';
import { countFilledCells, toCellText } from './cells.js';
import { listHeaderRoles } from './columnMapping.js';
import { readCsvTables } from './csvSource.js';
import { createImportError } from './importError.js';
import { MAX_FILE_BYTES, MAX_ROWS_ABOVE_HEADER } from './limits.js';
import { formatMegabytes, quoteCell, quoteCells } from './messageText.js';
import { resemblesSale } from './rowShape.js';
import { readWorkbookTables } from './workbookSource.js';

const ZIP_SIGNATURE = '504b0304';
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';
const SYSTEM_ERROR_TEXTS = { ENOENT: 'there is no such file', EACCES: 'permission denied' };

async function inspectFile(filePath) {
  try {
    const status = await stat(filePath);
    if (!status.isFile()) {
      throw createImportError(`${filePath} is ${status.isDirectory() ? 'a directory' : 'not a regular file'}.`);
    }
    if (status.size > MAX_FILE_BYTES) {
      throw createImportError(`The file is over the file size limit of ${formatMegabytes(MAX_FILE_BYTES)}.`);
    }
    const signature = (await buffer(createReadStream(filePath, { end: 3 }))).toString('hex');
    return { byteCount: status.size, version: `${status.size} ${status.mtimeMs}`, signature };
  } catch (error) {
    if (!error.syscall) throw error;
    throw createImportError(`Cannot read ${filePath}: ${SYSTEM_ERROR_TEXTS[error.code] ?? error.code}.`);
  }
}

/** Returns the first of `headers` with the most known column names or, among equals, the most text cells. */
function selectBestHeader(headers) {
  const countTextCells = ({ names }) => names.filter((name) => /\p{L}/u.test(name)).length;
  return headers.toSorted((a, b) => b.roles.length - a.roles.length || countTextCells(b) - countTextCells(a))[0];
}

function findHeader(table, options) {
  const headers = table.sample.slice(0, MAX_ROWS_ABOVE_HEADER + 1).map(({ cells }, sampleIndex) => {
    const names = cells.map(toCellText);
    return { table, sampleIndex, names, roles: listHeaderRoles(names, options) };
  });
  return selectBestHeader(headers.filter(({ names }) => countFilledCells(names) > 0));
}

function selectSheets(tables, options) {
  const listNames = (sheets) => quoteCells(sheets.map(({ sheet }) => sheet));
  if (options.sheet !== undefined) {
    const table =
      tables.find(({ sheet }) => toMatchKey(sheet) === toMatchKey(options.sheet)) ?? tables[options.sheet - 1];
    if (table) return [table];
    throw createImportError(`--sheet ${quoteCell(options.sheet)} is not in the workbook. It has ${listNames(tables)}.`);
  }
  const salesTables = tables.filter((table) => {
    const roles = findHeader(table, options)?.roles ?? [];
    return roles.includes('date') && roles.includes('sales');
  });
  if (salesTables.length > 1) {
    throw createImportError(`Several sheets could hold the sales: ${listNames(salesTables)}. Choose one with --sheet.`);
  }
  return salesTables.length === 1 ? salesTables : tables;
}

async function readTables(file, options) {
  if (file.signature === ZIP_SIGNATURE) return selectSheets(await readWorkbookTables(file), options);
  if (file.signature === COMPOUND_FILE_SIGNATURE) {
    throw createImportError('The file is an .xls or a password-protected workbook. Save it as plain XLSX or as CSV.');
  }
  if (options.sheet !== undefined) throw createImportError('--sheet applies only to an XLSX workbook.');
  return readCsvTables({ ...file, encoding: options.encoding });
}

/**
 * Finds the sales table in a CSV, TSV or XLSX file, whatever its extension. `sample` has its first records, and each
 * call of `readBatches(onProgress)` iterates over all of them.
 */
export async function openSalesTable(filePath, options) {
  const file = { filePath, ...(await inspectFile(filePath)) };
  const tables = await readTables(file, options);
  const header = selectBestHeader(tables.map((table) => findHeader(table, options)).filter(Boolean));
  if (!header) throw createImportError(`The ${options.sheet === undefined ? 'file' : 'sheet'} is empty.`);
  const { table, sampleIndex, names } = header;
  if (resemblesSale(names) && listHeaderRoles(names, {}).length < 2) {
    throw createImportError('The file has no header row. Add a first row that names the columns.');
  }
  const sample = table.sample.slice(sampleIndex + 1).filter(({ cells }) => countFilledCells(cells) > 0);

  async function* readBatches(onProgress) {
    if (sample.length > 0) yield* table.readBatches(sample[0], onProgress);
    if ((await inspectFile(filePath)).version !== file.version) {
      throw createImportError('The file changed while it was being read. Import it when the export has finished.');
    }
  }
  return { ...table, headerNames: names, sample, readBatches };
}
