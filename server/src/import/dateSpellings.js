const MONTH_LOCALES = ['en', 'de', 'fr', 'es', 'it', 'pt', 'nl'];
const TWO_DIGIT_YEAR_PIVOT = 70;

const WEEKDAY_PREFIX = /^(?:mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,\s]+/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.\s年]+(\d{1,2}|\p{Script=Latin}+)[-/.\s月]+(\d{1,2})[.日]?|(\d\d)(\d\d))$/u;
const YEAR_LAST = /^(\d{1,2})[-/.\s]+(\d{1,2})[-/.\s]+(\d{4}|\d\d)\.?$/;
const DAY_THEN_NAME = /^(\d{1,2})(?:st|nd|rd|th|er)?[-/.\s]*(?:(?:of|de) )?(\p{L}+)[-/.,\s]*(?:de |')?(\d{4}|\d\d)$/iu;
const NAME_THEN_DAY = /^(\p{L}+)[-/.\s]*(\d{1,2})(?:st|nd|rd|th)?[-/.,\s]+'?(\d{4}|\d\d)$/iu;

const normalizeName = (name) => name.normalize('NFD').replace(/\P{L}/gu, '').toLowerCase();

let monthNames;

/** Returns the number of the only month with a name that starts with `text`, or NaN. */
function parseMonthName(text) {
  monthNames ??= MONTH_LOCALES.flatMap((locale) => {
    const { format } = new Intl.DateTimeFormat(locale, { month: 'long', timeZone: 'UTC' });
    return Array.from({ length: 12 }, (_, index) => [normalizeName(format(Date.UTC(2000, index))), index + 1]);
  });
  // German Excel writes "Mrz" for März.
  const prefix = normalizeName(text).replace('mrz', 'mar');
  const months = new Set(monthNames.filter(([name]) => name.startsWith(prefix)).map(([, month]) => month));
  return prefix.length >= 3 && months.size === 1 ? [...months][0] : NaN;
}

/** Returns `YYYY-MM-DD`, or null if there is no such date. `month` can be a name. */
export function buildDate(year, month, day) {
  const century = Number(year) < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const fullYear = Number(year) + (String(year).length <= 2 ? century : 0);
  const monthIndex = (/^\d/.test(month) ? Number(month) : parseMonthName(month)) - 1;
  const date = new Date(0);
  date.setUTCFullYear(fullYear, monthIndex, Number(day));
  return date.getUTCMonth() === monthIndex ? date.toISOString().slice(0, 10) : null;
}

function parseYearLast([, first, second, third], fieldOrder) {
  if (fieldOrder === 'dmy') return buildDate(third, second, first);
  if (fieldOrder === 'mdy') return buildDate(third, first, second);
  const isPadded = [first, second, third].every((field) => field.length === 2);
  return fieldOrder === 'ymd' && isPadded ? buildDate(first, second, third) : null;
}

/**
 * Returns the date that `text`, without a time, spells, or null. `fieldOrder` (`dmy`, `mdy` or `ymd`) applies only to
 * three numbers that do not start with a four-digit year.
 */
export function parseDateSpelling(text, fieldOrder) {
  const dateText = text.replace(WEEKDAY_PREFIX, '');
  let match = YEAR_FIRST.exec(dateText);
  if (match) return buildDate(match[1], match[2] ?? match[4], match[3] ?? match[5]);
  match = YEAR_LAST.exec(dateText);
  if (match) return parseYearLast(match, fieldOrder);
  match = DAY_THEN_NAME.exec(dateText);
  if (match) return buildDate(match[3], match[2], match[1]);
  match = NAME_THEN_DAY.exec(dateText);
  return match && buildDate(match[3], match[1], match[2]);
}

export const dependsOnFieldOrder = (text) => /^\D*\d\d?[-/.\s]+\d\d?[-/.\s]+\d/.test(text);

/** Returns the `--date-format` that reads `text`, which has three numbers, in `fieldOrder`. */
export function suggestDatePattern(text, fieldOrder) {
  const [, firstSeparator, secondSeparator, lastField] = /\d+(\D+)\d+(\D+)(\d+)/.exec(text);
  const tokens = [...fieldOrder].map((field) => ({ d: 'dd', m: 'MM', y: 'y'.repeat(lastField.length) })[field]);
  const weekday = WEEKDAY_PREFIX.exec(text)?.[0].replace(/[a-z]+/i, 'EEEE') ?? '';
  return weekday + tokens[0] + firstSeparator + tokens[1] + secondSeparator + tokens[2];
}
