import { createAmountReaders } from './amounts.js';
import { listColumns, mapColumns } from './columnMapping.js';
import { createDimensionCandidates, selectDimensions } from './dimensionColumns.js';
import { createColumnFormats, settleFormats } from './fileFormats.js';
import { COLUMN_ROLES, splitCurrencySuffix } from './headerNames.js';
import { createImportError, quoteCell } from './importError.js';
import { formatQuantity } from './limits.js';
import { createNoteDetector } from './noteRows.js';
import { RowClassifier } from './rowClassifier.js';
import { createRowReader } from './rowReader.js';
import { openSalesTable } from './salesTable.js';

/** Checks the currency in headers such as "Sales (EUR)". Such a header overrides a currency column. */
function applyHeaderCurrency(mapping, checkCurrency) {
  for (const { name } of [mapping.sales, mapping.cost, mapping.profit].filter(Boolean)) {
    const problem = checkCurrency(splitCurrencySuffix(name).currencySign ?? '');
    if (problem) throw createImportError(`Column ${quoteCell(name)} ${problem.reason}. ${problem.advice}`);
  }
  return splitCurrencySuffix(mapping.sales.name).currencySign ? { ...mapping, currency: undefined } : mapping;
}

function assertPlausibleTotals({ rowCount, sales, cost }, { mapping, options }) {
  if (rowCount === 0) throw createImportError('The file has a header but no sales rows.');
  // Ledgers export expenses as negative amounts.
  if (mapping.cost && options.costColumn === undefined && sales > 0 && cost < 0) {
    throw createImportError(
      `Column ${quoteCell(mapping.cost.name)} adds up to a negative cost, which would give a margin over 100%. ` +
        'Export costs as positive amounts, or use --profit-column. If the column is right, name it with --cost-column.',
    );
  }
}

function listRowNotices({ totals, notes, salesWithoutOrderId }, { mapping, options }) {
  const describeRows = ({ rowCount, firstLine }, noun) =>
    `${formatQuantity(rowCount, noun)} (${rowCount === 1 ? '' : 'the first on '}line ${firstLine})`;
  const hasBlankOrderIds = mapping.orderId && salesWithoutOrderId.rowCount > 0;
  return [
    totals.rowCount > 0 && `Skipped ${describeRows(totals, 'totals row')}.`,
    notes.rowCount > 0 && `Skipped ${describeRows(notes, 'row')} without amounts.`,
    hasBlankOrderIds && `Counted ${describeRows(salesWithoutOrderId, 'row')} without an order id as one order each.`,
    options.zeroCost && 'Cost is 0, so the margin of these dates reads 100%.',
  ].filter(Boolean);
}

/**
 * Opens a sales file. `readLines()` yields arrays of `{ date, sales, cost, orderId, orders, valueIds }`, with
 * `slotCount` value ids each, and throws before its end if the file has an error. After it, `summarize()` returns the
 * dimensions, the mapping and the notices.
 */
export async function openSalesFile({ filePath, options, workspace, storedDimensions, today, onProgress }) {
  const table = await openSalesTable(filePath, options);
  const columns = listColumns(table.headerNames);
  const amountReaders = createAmountReaders({ currency: workspace.currency, ignoreCurrency: options.ignoreCurrency });
  const { checkCurrency } = amountReaders;
  const mapping = applyHeaderCurrency(mapColumns(columns, options), checkCurrency);
  const isFirstImport = workspace.dataStartDate === null;
  const candidates = createDimensionCandidates({ columns, mapping, options, storedDimensions, isFirstImport });
  const formats = createColumnFormats({ mapping, options, amountReaders, timeZone: workspace.timeZone, today });
  const dimensionColumns = candidates.map(({ column }) => column);
  const readRow = createRowReader({ table, mapping, formats, dimensionColumns, checkCurrency, options });
  const isNote = createNoteDetector({ table, mapping });
  const classifier = new RowClassifier({ mapping, isNote, keepTotalRows: options.keepTotalRows });

  function toLine({ date, sales, cost, orderId, orders, labels }) {
    const valueIds = candidates.map(({ values, slot }) => values.addRow(labels[slot]));
    return { date, sales, cost, orderId, orders, valueIds };
  }

  async function* readLines() {
    for await (const records of table.readBatches(onProgress)) {
      await settleFormats(formats, records, table);
      for (const record of records) classifier.add(readRow(record));
      yield classifier.takeSales().map(toLine);
    }
    classifier.finish();
    classifier.errors.throwIfAny();
    assertPlausibleTotals(classifier.sums.total, { mapping, options });
    yield classifier.takeSales().map(toLine);
  }

  function summarize() {
    const { rowCount } = classifier.sums.total;
    const { dimensions, notices } = selectDimensions(candidates, { storedDimensions, rowCount });
    const roles = Object.keys(COLUMN_ROLES).filter((role) => mapping[role]);
    return {
      dimensions,
      sheet: table.sheet,
      mapping: Object.fromEntries(roles.map((role) => [role, mapping[role].name])),
      mappingKey: [...roles, ...dimensions.map(({ id }) => id)].join(),
      notices: [...listRowNotices(classifier, { mapping, options }), ...notices],
    };
  }

  return { slotCount: candidates.length, readLines, summarize };
}
