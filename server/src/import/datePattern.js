import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { buildDate } from './dateSpellings.js';
import { createImportError } from './importError.js';
import { quoteCell } from './messageText.js';

// Two-digit years fall within 50 years of this date.
const REFERENCE_DATE = new Date('2020-01-01T12:00:00Z');
const PROBE_DATE = '2013-11-22';
const TIME_TOKENS = /(?:'T'|[\s,]+)[HhKk]{1,2}[:.][^dMy]*$/;

function parseWithPattern(text, pattern, timeZone) {
  const date = parse(text, pattern, REFERENCE_DATE, { in: tz(timeZone) });
  return Number.isNaN(date.getTime()) ? null : buildDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

function determinesDate(pattern) {
  try {
    return parseWithPattern(format(new Date(PROBE_DATE), pattern, { in: tz('UTC') }), pattern, 'UTC') === PROBE_DATE;
  } catch {
    return false;
  }
}

/**
 * Returns the parsers for a `--date-format`, which return `YYYY-MM-DD` or null: `parseDatePart` for text whose time has
 * been removed, and `parseWhole` for text that needs the whole pattern.
 */
export function compileDatePattern(dateFormat, timeZone) {
  // In date-fns, DD is the day of the year and YYYY the week-numbering year, which no administrator means.
  const pattern = dateFormat.replace(/'[^']*'|[DY]/g, (token) => (token.length === 1 ? token.toLowerCase() : token));
  if (!determinesDate(pattern)) {
    throw createImportError(
      `--date-format ${quoteCell(dateFormat)} is not a date-fns pattern with a year, a month (MM) and a day, ` +
        'such as dd/MM/yyyy.',
    );
  }
  const datePartPattern = pattern.replace(TIME_TOKENS, '');
  return {
    parseDatePart: (text) => parseWithPattern(text, datePartPattern, timeZone),
    parseWhole: (text) =>
      pattern === datePartPattern && !/[HhKk]/.test(pattern) ? null : parseWithPattern(text, pattern, timeZone),
  };
}
