import { addDays } from '@daymark/common/calendar';
import { LRUCache } from 'lru-cache';
import { getDateInZone } from '../core/workspaceDate.js';
import { InvalidCell, toCellText } from './cells.js';
import { compileDatePattern } from './datePattern.js';
import { parseDateSpelling } from './dateSpellings.js';
import { MIN_DATE } from './limits.js';

const MAX_TEXT_LENGTH = 100;
const CACHE_SIZE = 20_000;
const MS_PER_MINUTE = 60_000;
// Every zone's offset is a multiple of this interval, so all instants in one interval share a date.
const ZONE_INTERVAL_MS = 15 * MS_PER_MINUTE;
const SERIAL_DATE_EPOCH = '1899-12-30';

const SERIAL_DATE = /^\d{5}(?:[.,]\d+)?$/;
const UNIX_TIME = /^(\d{10})(?:\d{3}|\.\d+)?$/;
const TIME_SUFFIX =
  /(?:T|,?\s+(?:at |- )?)([01]?\d|2[0-4])(?:[:.]([0-5]\d)(?:[:.][0-6]\d(?:[.,:]\d+)?)?|(?=\s*[ap]\.?m))\s*(?:([ap])\.?m\.?)?\s*([a-z]{1,4})?\s*(?:([+−-])([01]?\d):?([0-5]\d)?)?(?:\s*[([][^)\]]*[)\]])?$/i;
// Offsets in hours. Abbreviations with several meanings, such as CST and IST, are left out.
const ZONE_OFFSETS = {
  Z: 0,
  UTC: 0,
  GMT: 0,
  CET: 1,
  CEST: 2,
  JST: 9,
  EST: -5,
  EDT: -4,
  MST: -7,
  MDT: -6,
  PST: -8,
  PDT: -7,
};

/** A cell that spells a date, but one that cannot be imported. */
export class UnusableDate extends InvalidCell {}

const UNKNOWN_ZONE = new UnusableDate('has an unknown or ambiguous time zone', 'Export offsets such as -06:00.');
const BEFORE_MIN_DATE = new UnusableDate(`is before the date range limit of ${MIN_DATE}`);

function memoize(compute) {
  const cache = new LRUCache({
    maxSize: CACHE_SIZE,
    sizeCalculation: () => 1,
    memoMethod: (key) => ({ value: compute(key) }),
  });
  return (key) => cache.memo(key).value;
}

/** Returns the minutes from UTC midnight to the time in `match`: null without a zone, NaN with an unknown one. */
function getUtcMinutes([, hours, minutes = 0, meridiem, zoneName, offsetSign, offsetHours = 0, offsetMinutes = 0]) {
  if (!zoneName && !offsetSign) return null;
  const hourOfDay = meridiem ? (hours % 12) + (meridiem.toLowerCase() === 'p' ? 12 : 0) : Number(hours);
  const offset = offsetSign
    ? (offsetSign === '+' ? 1 : -1) * (offsetHours * 60 + Number(offsetMinutes))
    : ZONE_OFFSETS[zoneName.toUpperCase()] * 60;
  return hourOfDay * 60 + Number(minutes) - offset;
}

/**
 * Returns `readDate(cell, fieldOrder)`, which returns `YYYY-MM-DD` or an InvalidCell. A time with an offset falls on its
 * date in `timeZone`; a time without one keeps its written date.
 */
export function createDateReader({ timeZone, today, dateFormat }) {
  const pattern = dateFormat === undefined ? null : compileDatePattern(dateFormat, timeZone);
  const notADate = pattern
    ? new InvalidCell(`does not match --date-format ${dateFormat}`)
    : new InvalidCell('is not a date', 'For an unusual spelling of dates, pass --date-format.');
  const blankDate = new InvalidCell('is blank');
  const futureDate = new UnusableDate(`is in the future: today is ${today} in ${timeZone}`);

  const getIntervalDate = memoize((intervalIndex) => getDateInZone(intervalIndex * ZONE_INTERVAL_MS, timeZone));
  const getInstantDate = (timestamp) => getIntervalDate(Math.floor(timestamp / ZONE_INTERVAL_MS));
  const datePartParsers = {};

  function parseText(text, fieldOrder) {
    datePartParsers[fieldOrder] ??= memoize((part) =>
      pattern ? pattern.parseDatePart(part) : parseDateSpelling(part, fieldOrder),
    );
    const time = TIME_SUFFIX.exec(text);
    const date = datePartParsers[fieldOrder](time ? text.slice(0, time.index) : text);
    if (date) {
      const utcMinutes = time && getUtcMinutes(time);
      if (utcMinutes === null) return date;
      return Number.isNaN(utcMinutes) ? UNKNOWN_ZONE : getInstantDate(Date.parse(date) + utcMinutes * MS_PER_MINUTE);
    }
    if (pattern) return pattern.parseWhole(text) ?? notADate;
    if (SERIAL_DATE.test(text)) return addDays(SERIAL_DATE_EPOCH, Number.parseInt(text, 10));
    const unixTime = UNIX_TIME.exec(text);
    return unixTime ? getInstantDate(unixTime[1] * 1000) : notADate;
  }

  function parseCell(cell, fieldOrder) {
    if (cell === '') return blankDate;
    const text = toCellText(cell).replace(/^'/, '');
    if (text.length > MAX_TEXT_LENGTH) return notADate;
    const date = cell instanceof Date ? text : parseText(text, fieldOrder);
    if (date instanceof InvalidCell) return date;
    if (date < MIN_DATE) return BEFORE_MIN_DATE;
    return date > today ? futureDate : date;
  }

  // Consecutive rows usually have the same date.
  let last = {};
  return function readDate(cell, fieldOrder) {
    if (cell !== last.cell || fieldOrder !== last.fieldOrder)
      last = { cell, fieldOrder, date: parseCell(cell, fieldOrder) };
    return last.date;
  };
}
