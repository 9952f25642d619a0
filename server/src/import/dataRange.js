import { addDays } from '@daymark/common/calendar';
import { createImportError } from './importError.js';

export const getLatestDate = (...dates) => dates.filter(Boolean).sort().at(-1) ?? null;

/** Returns the dates that hold an unfinished day after the import, in ascending order. */
function listPartialDates({ storedDays, storedEndDate, fileDates, changedDates, endDate, today }) {
  const partialDates = new Set(storedDays.filter((day) => day.isPartial).map((day) => day.date));
  const lastFileDate = fileDates.at(-1);
  // Unchanged rows finish a day only if the export continues after it; otherwise the feed may be stale.
  const finishedDates = fileDates.filter((date) => date <= changedDates.at(-1));
  for (const date of finishedDates) partialDates.delete(date);

  if (!endDate) {
    if (changedDates.includes(today) && storedEndDate !== today) partialDates.add(today);
    return [...partialDates].sort();
  }
  // --end-date says nothing about the dates before the file's first.
  for (const date of partialDates) {
    if (date === endDate || (date >= fileDates[0] && date < endDate)) partialDates.delete(date);
  }
  if (lastFileDate >= (storedEndDate ?? lastFileDate)) {
    for (const date of fileDates) if (date > endDate) partialDates.add(date);
  } else if (changedDates.at(-1) > endDate) {
    throw createImportError(
      `The file has rows after --end-date ${endDate}, but the workspace already shows data through ${storedEndDate}, ` +
        'so they would read as complete days. Remove those rows, or leave out --end-date.',
    );
  }
  return [...partialDates].sort();
}

/**
 * Returns the workspace's `{ dataStartDate, dataEndDate, partialDates }` after an import. `dataEndDate` never reaches a
 * partial date, so an unfinished day cannot read as a fall. It is null while no date is complete.
 */
export function planDataRange(state) {
  const { storedDays, storedEndDate, fileDates, endDate } = state;
  const partialDates = listPartialDates(state);
  const dataStartDate = [storedDays[0]?.date, fileDates[0]].sort()[0];
  const dataEndDate =
    partialDates.length > 0
      ? addDays(partialDates[0], -1)
      : getLatestDate(storedEndDate, storedDays.at(-1)?.date, fileDates.at(-1), endDate);
  return { dataStartDate, dataEndDate: dataEndDate < dataStartDate ? null : dataEndDate, partialDates };
}
