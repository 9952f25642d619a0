// A calendar date is a `YYYY-MM-DD` string. All arithmetic is in UTC, so the process time zone has no effect.
const MS_PER_DAY = 86_400_000;

/** Returns the number of days from 1970-01-01 to `date`. */
export const toDayIndex = (date) => Date.parse(date) / MS_PER_DAY;

export const fromDayIndex = (dayIndex) => new Date(dayIndex * MS_PER_DAY).toISOString().slice(0, 10);

export const addDays = (date, dayCount) => fromDayIndex(toDayIndex(date) + dayCount);

/** Returns 0 for Sunday through 6 for Saturday. */
export const getWeekday = (date) => new Date(date).getUTCDay();

/** Returns the latest Sunday that is on or before `date`. */
export const getLatestSunday = (date) => addDays(date, -getWeekday(date));

/** Returns the first date of the month that is `monthOffset` months after the month of `date`. */
export function getMonthStart(date, monthOffset = 0) {
  const [year, month] = date.split('-').map(Number);
  return fromDayIndex(Date.UTC(year, month - 1 + monthOffset, 1) / MS_PER_DAY);
}

/** Returns the latest last day of a month that is on or before `date`. */
export const getLatestMonthEnd = (date) => addDays(getMonthStart(addDays(date, 1)), -1);

/** Returns every date from `startDate` through `endDate`. */
export function listDates(startDate, endDate) {
  const startIndex = toDayIndex(startDate);
  return Array.from({ length: toDayIndex(endDate) - startIndex + 1 }, (_, offset) => fromDayIndex(startIndex + offset));
}
