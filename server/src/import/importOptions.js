import { z } from 'zod';
import { EXCLUSIVE_COLUMN_OPTIONS, toFlag } from './columnMapping.js';
import { createImportError } from './importError.js';
import { MAX_DIMENSIONS, MIN_DATE } from './limits.js';
import { quoteCell } from './messageText.js';

const EXCLUSIVE_OPTIONS = [['replace', 'append'], ['skipCancelled', 'keepCancelled'], ...EXCLUSIVE_COLUMN_OPTIONS];

function validateEndDate(endDate, today) {
  if (!z.iso.date().safeParse(endDate).success || endDate < MIN_DATE) {
    throw createImportError(`--end-date ${quoteCell(endDate)} must be a date from ${MIN_DATE} on, as YYYY-MM-DD.`);
  }
  if (endDate > today) {
    throw createImportError(`--end-date ${endDate} is in the future: today is ${today} in the workspace's time zone.`);
  }
}

/** Throws if `options` are invalid whatever the file holds. */
export function validateImportOptions(options, today) {
  for (const optionNames of EXCLUSIVE_OPTIONS) {
    const flags = optionNames.filter((name) => options[name]).map(toFlag);
    if (flags.length > 1) throw createImportError(`${flags.join(' and ')} cannot be used together.`);
  }
  if (options.quantityColumn && !options.unitPriceColumn && !options.unitCostColumn) {
    throw createImportError('--quantity-column needs --unit-price-column or --unit-cost-column.');
  }
  if (![undefined, '.', ','].includes(options.decimalSeparator)) {
    throw createImportError(`--decimal-separator must be "." or ",", not ${quoteCell(options.decimalSeparator)}.`);
  }
  if (options.dimensions?.length > MAX_DIMENSIONS) {
    throw createImportError(
      `--dimensions lists ${options.dimensions.length} columns, over the limit of ${MAX_DIMENSIONS} dimensions.`,
    );
  }
  if (options.endDate !== undefined) validateEndDate(options.endDate, today);
}
