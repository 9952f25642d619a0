import { toDayIndex } from '@daymark/common/calendar';
import { ColumnFormat } from './columnFormat.js';
import { createDateReader } from './dates.js';
import { dependsOnFieldOrder, suggestDatePattern } from './dateSpellings.js';
import { NUMBER_ROLES } from './headerNames.js';
import { createImportError } from './importError.js';
import { quoteCell } from './messageText.js';

const LAST_POSSIBLE_DATE = '9999-12-31';

function createDateFormat(column, settings) {
  const readDate = createDateReader(settings);
  const readAnyDate = createDateReader({ ...settings, today: LAST_POSSIBLE_DATE });
  return new ColumnFormat({
    column,
    formats: settings.dateFormat === undefined ? ['dmy', 'mdy', 'ymd'] : ['pattern'],
    readCell: readDate,
    // A future date excludes the rare year-first reading, but is too weak a reason to swap day and month.
    probeCell: (cell, fieldOrder) => (fieldOrder === 'ymd' ? readDate : readAnyDate)(cell, fieldOrder),
    dependsOnFormat: dependsOnFieldOrder,
  });
}

/** Returns the ColumnFormat of the date column and of each number column in `mapping`, by role. */
export function createColumnFormats({ mapping, options, amountReaders, timeZone, today }) {
  const formats = { date: createDateFormat(mapping.date, { timeZone, today, dateFormat: options.dateFormat }) };
  for (const role of NUMBER_ROLES.filter((candidate) => mapping[candidate])) {
    formats[role] = new ColumnFormat({
      column: mapping[role],
      formats: options.decimalSeparator ? [options.decimalSeparator] : ['.', ','],
      readCell: role === 'orders' ? amountReaders.readCount : amountReaders.readAmount,
      dependsOnFormat: (text) => /[.,．，]/.test(text),
    });
  }
  return formats;
}

/** Excludes the year-first reading of "15/03/24" if it gives a longer date range. */
function excludeYearFirstOrder(dateFormat) {
  if (!dateFormat.findConflict() || !dateFormat.formats.includes('ymd')) return;
  function countDays(fieldOrder) {
    const { min, max } = dateFormat.getRange(fieldOrder);
    return toDayIndex(max) - toDayIndex(min);
  }
  if (dateFormat.formats.some((fieldOrder) => countDays(fieldOrder) < countDays('ymd'))) {
    dateFormat.formats = dateFormat.formats.filter((fieldOrder) => fieldOrder !== 'ymd');
  }
}

/** Gives each undecided number column the decimal separator of the decided ones, if those agree. */
function shareDecimalSeparator(numberFormats) {
  const separators = new Set(numberFormats.flatMap(({ formats }) => (formats.length === 1 ? formats : [])));
  if (separators.size === 1) for (const format of numberFormats) format.formats = [...separators];
}

/** In a currency without decimals, such as JPY, "1,200" is 1200. "1.200" stays ambiguous: databases pad amounts so. */
function excludeDecimalComma(numberFormats, currency) {
  const { maximumFractionDigits } = new Intl.NumberFormat('en', { style: 'currency', currency }).resolvedOptions();
  if (maximumFractionDigits > 0) return;
  for (const format of numberFormats) if (format.findConflict()?.cell.includes(',')) format.formats = ['.'];
}

function describeAmbiguity(format, { cause, formatOption }) {
  const conflict = format.findConflict();
  if (!conflict) return [];
  const { line, cell } = conflict;
  const choices = format
    .listReadings(cell)
    .map((reading) => `${formatOption(reading.format, cell)} for ${reading.value}`);
  return (
    `Column ${quoteCell(format.column.name)} is ambiguous: no value shows ${cause}. ` +
    `Line ${line} has ${quoteCell(cell)}. Pass ${choices.join(' or ')}.`
  );
}

const DATE_AMBIGUITY = {
  cause: 'the order of day, month and year',
  formatOption: (fieldOrder, cell) => `--date-format '${suggestDatePattern(cell, fieldOrder)}'`,
};
const NUMBER_AMBIGUITY = {
  cause: 'whether the separator marks decimals or thousands',
  formatOption: (separator) => `--decimal-separator '${separator}'`,
};

function observeRecords(formats, records) {
  for (const format of formats) for (const record of records) format.observe(record);
  return formats.some((format) => format.findConflict());
}

/**
 * Makes sure that each of `records` has only one reading. If they do not settle that themselves, it reads on through
 * `table` until a cell does, and throws if none does.
 */
export async function resolveFormats(records, { formats: formatsByRole, table, workspace }) {
  const formats = Object.values(formatsByRole);
  if (!observeRecords(formats, records)) return;
  for await (const laterRecords of table.readBatches()) {
    if (!observeRecords(formats, laterRecords)) return;
  }
  const [dateFormat, ...numberFormats] = formats;
  excludeYearFirstOrder(dateFormat);
  shareDecimalSeparator(numberFormats);
  excludeDecimalComma(numberFormats, workspace.currency);
  const problems = formats.flatMap((format) =>
    describeAmbiguity(format, format === dateFormat ? DATE_AMBIGUITY : NUMBER_AMBIGUITY),
  );
  if (problems.length > 0) throw createImportError(problems.join('\n'));
}
