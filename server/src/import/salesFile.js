import { createAmountReaders } from './amounts.js';
import { CancelledRowFilter } from './cancelledRows.js';
import { listColumns, mapColumns } from './columnMapping.js';
import { createDimensionCandidates, selectDimensions } from './dimensionColumns.js';
import { createColumnFormats, resolveFormats } from './fileFormats.js';
import { COLUMN_ROLES, NUMBER_ROLES, splitCurrencySuffix } from './headerNames.js';
import { createImportError } from './importError.js';
import { createMappingChecks } from './mappingChecks.js';
import { quoteCell } from './messageText.js';
import { createNoteDetector } from './noteRows.js';
import { RowClassifier } from './rowClassifier.js';
import { createRowReader } from './rowReader.js';
import { openSalesTable } from './salesTable.js';

/** Checks the currency in headers such as "Sales (EUR)". Such a header overrides a currency column. */
function applyHeaderCurrency(mapping, checkCurrency) {
  for (const { name } of NUMBER_ROLES.flatMap((role) => mapping[role] ?? [])) {
    const problem = checkCurrency(splitCurrencySuffix(name).currencySign ?? '');
    if (problem) throw createImportError(`Column ${quoteCell(name)} ${problem.reason}. ${problem.hint}`);
  }
  const { currencySign } = splitCurrencySuffix((mapping.sales ?? mapping.unitPrice).name);
  return currencySign ? { ...mapping, currency: undefined } : mapping;
}

async function openSalesFile({ filePath, options, workspace, today }) {
  const table = await openSalesTable(filePath, options);
  const columns = listColumns(table.headerNames);
  const amountReaders = createAmountReaders({ currency: workspace.currency, ignoreCurrency: options.ignoreCurrency });
  const { checkCurrency } = amountReaders;
  const mapping = applyHeaderCurrency(mapColumns(columns, options), checkCurrency);
  const formats = createColumnFormats({ mapping, options, amountReaders, timeZone: workspace.timeZone, today });
  return { table, columns, mapping, formats, checkCurrency, isFirstImport: workspace.dataStartDate === null };
}

/** Passes every sale of `file` to its `stageLines`, without the rows whose group is in `totalKeys`. */
async function runPass(file, totalKeys) {
  const { table, columns, mapping, options } = file;
  const candidates = createDimensionCandidates(file);
  const readRow = createRowReader({ ...file, dimensionColumns: candidates.map(({ column }) => column) });
  const checks = createMappingChecks(file);
  const cancelledRows = new CancelledRowFilter(file);
  const classifier = new RowClassifier({
    mapping,
    totalKeys,
    columnCount: columns.length,
    isNote: createNoteDetector(file),
    keepTotalRows: options.keepTotalRows,
  });
  let rowCount = 0;

  function observeSale(row) {
    for (const check of checks) check.observe(row);
  }

  function toLine({ date, sales, cost, orderId, orders, labels }) {
    const valueIds = candidates.map(({ values, candidateIndex }) => values.addRow(labels[candidateIndex]));
    return { date, sales, cost, orderId, orders, valueIds };
  }

  async function* readLineBatches() {
    for await (const records of table.readBatches(file.onProgress)) {
      await resolveFormats(records, file);
      const rows = records.map(readRow).filter((row) => !cancelledRows.skipInvalidRow(row) && classifier.add(row));
      // After the first error, the rest is read only to count the bad rows.
      if (classifier.errors.rowCount > 0) continue;
      const sales = cancelledRows.filterRows(rows);
      rowCount += sales.length;
      sales.forEach(observeSale);
      yield sales.map(toLine);
    }
    yield cancelledRows.listZeroRows().map(toLine);
  }

  await file.stageLines({ candidateCount: candidates.length, lineBatches: readLineBatches() });
  return { candidates, checks, classifier, cancelledRows, rowCount };
}

/**
 * Reads a sales file and returns its row count, dimensions, mapping and notices, or throws if it has an error.
 * `settings.stageLines({ candidateCount, lineBatches })` must consume `lineBatches`, which yields arrays of
 * `{ date, sales, cost, orderId, orders, valueIds }` with `candidateCount` value ids each. If those turn out to include
 * totals rows, it is called again, and must then discard the lines of the first call.
 */
export async function readSalesFile(settings) {
  const file = { ...settings, ...(await openSalesFile(settings)) };
  const { table, mapping, options, storedDimensions } = file;
  const firstPass = await runPass(file, []);
  const totalKeys = firstPass.classifier.findTotalKeys();
  const { candidates, checks, classifier, cancelledRows, rowCount } =
    totalKeys.length > 0 ? await runPass(file, totalKeys) : firstPass;

  const { sum, notices: rowNotices } = classifier.finish();
  if (sum.rowCount === 0) throw createImportError('The file has a header but no sales rows.');
  const mappingNotices = checks.map((check) => check.finish(sum));
  const cancelledNotice = cancelledRows.finish();
  const costNotice = options.zeroCost && 'Cost is 0, so the margin of these dates reads 100%.';
  const { dimensions, notices } = selectDimensions(candidates, { storedDimensions, rowCount: sum.rowCount });
  const roles = Object.keys(COLUMN_ROLES).filter((role) => mapping[role]);
  return {
    rowCount,
    dimensions,
    sheet: table.sheet,
    mapping: Object.fromEntries(roles.map((role) => [role, mapping[role].name])),
    mappingKey: [...roles, ...dimensions.map(({ id }) => id)].join(),
    notices: [...rowNotices, ...mappingNotices, cancelledNotice, costNotice, ...notices].filter(Boolean),
  };
}
