import { OperationError } from '../core/errors.js';
import { describeDates } from './messageText.js';

const createOverlapError = (message) => new OperationError('import_overlap', message);

export const createRepeatedRowsError = (date) =>
  createOverlapError(
    `The file repeats rows that are already loaded for ${date}, so --append would count them twice. ` +
      'Use --replace, or append a file that has only the new rows.',
  );

const sumRowHashes = (fingerprints) => String(fingerprints.reduce((sum, { rowHash }) => sum + BigInt(rowHash), 0n));

function isDayLoaded(day, { fingerprints }, { replace }) {
  if (sumRowHashes(fingerprints) === day.rowHash) return true;
  // --replace also removes the rows of other imports, so a match with one of several imports is still a change.
  return !replace && fingerprints.some(({ rowHash }) => rowHash === day.rowHash);
}

const isDayRemapped = (day, storedDay, mappingKey) =>
  storedDay?.fingerprints.some((stored) => stored.salesHash === day.salesHash && stored.mappingKey !== mappingKey);

/**
 * Compares the file's `days` with the workspace's `storedDays`. Returns `loadedDates`, whose rows are already loaded;
 * `changedDays`, which are all others; and `overlappingDays`, the stored days that those meet.
 */
export function compareDays({ days, storedDays, mappingKey, options }) {
  const storedDaysByDate = new Map(storedDays.map((day) => [day.date, day]));
  const comparison = { loadedDates: [], changedDays: [], overlappingDays: [] };
  for (const day of days) {
    const storedDay = storedDaysByDate.get(day.date);
    if (storedDay && isDayLoaded(day, storedDay, options)) {
      comparison.loadedDates.push(day.date);
      continue;
    }
    comparison.changedDays.push(day);
    if (storedDay) comparison.overlappingDays.push(storedDay);
  }
  // One equal amount is no evidence of a repeated file.
  const isRemapped =
    (days.length > 1 || days[0].rowCount > 1) &&
    days.every((day) => isDayRemapped(day, storedDaysByDate.get(day.date), mappingKey));
  return { ...comparison, isRemapped };
}

/** Returns the error for an overlap that `options` do not settle, or null. */
export function findOverlapError({ loadedDates, overlappingDays, isRemapped }, options) {
  if (overlappingDays.length === 0 || options.replace) return null;
  const dates = overlappingDays.map(({ date }) => date);
  if (!options.append) {
    return createOverlapError(
      `The workspace already has other data for ${describeDates(dates)}. ` +
        'Use --replace to replace the dates in the file, or --append to add to them.',
    );
  }
  // A file that repeats some dates and differs on others is a newer version of a loaded export.
  return loadedDates.length > 0 || isRemapped ? createRepeatedRowsError(loadedDates[0] ?? dates[0]) : null;
}
