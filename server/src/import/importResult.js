import { addDays, listDates } from '@daymark/common/calendar';
import Big from 'big.js';
import { getLatestDate } from './dataRange.js';
import { describeDates } from './messageText.js';

function sumDays(days) {
  const sumField = (field) => days.reduce((sum, day) => sum.plus(day[field]), Big(0)).toNumber();
  return {
    sales: sumField('sales'),
    cost: sumField('cost'),
    orderCount: sumField('orders'),
    firstDate: days[0].date,
    lastDate: days.at(-1).date,
  };
}

function describePartialDate({ dataRange: { partialDates } }, { options, today }) {
  const [date] = partialDates;
  if (!date) return null;
  if (date > options.endDate) return `Rows after --end-date ${options.endDate} are stored but not yet shown.`;
  if (date === today) {
    return `Today's rows (${date}) are stored but not yet shown. If the day is complete, pass --end-date ${date}.`;
  }
  return (
    `${date} was loaded before the day was complete, so nothing from that date on is shown. Import the whole day ` +
    `with --replace or, if it had no more sales, repeat this import with --end-date ${date}.`
  );
}

function describeGap({ storedDays }, { workspace, file }) {
  const lastKnownDate = getLatestDate(storedDays.at(-1)?.date, workspace.dataEndDate);
  const missingDates = lastKnownDate ? listDates(addDays(lastKnownDate, 1), addDays(file.days[0].date, -1)) : [];
  return missingDates.length > 0 && `No file has had rows for ${describeDates(missingDates)}: sales there read as 0.`;
}

function describeOverlap({ loadedDates, changedDays, overlappingDays, overlapError }, { options }) {
  if (overlapError) return `Without --dry-run this import would be refused. ${overlapError.message}`;
  if (options.append && overlappingDays.length > 0) {
    return `The rows add to the existing data of ${describeDates(overlappingDays.map(({ date }) => date))}.`;
  }
  const isPartlyLoaded = loadedDates.length > 0 && changedDays.length > 0;
  return isPartlyLoaded && `The rows of ${describeDates(loadedDates)} were already loaded and stay as they are.`;
}

/** Returns what the `import` command prints. The totals are those of the file, and `removed` those that it replaced. */
export function buildImportResult(state) {
  const { workspace, file, plan, options } = state;
  const { changedDays, overlappingDays } = plan;
  const hasRemovedDays = options.replace && overlappingDays.length > 0;
  return {
    rowCount: file.rowCount,
    ...sumDays(file.days),
    dimensions: file.dimensions.map(({ name }) => name),
    currency: workspace.currency,
    sheet: file.sheet ?? null,
    mapping: file.mapping,
    changedDateCount: changedDays.length,
    removed: hasRemovedDays ? { dateCount: overlappingDays.length, ...sumDays(overlappingDays) } : null,
    dataEndDate: plan.dataRange.dataEndDate,
    notices: [
      ...file.notices,
      ...[describeOverlap, describeGap, describePartialDate].map((describe) => describe(plan, state)).filter(Boolean),
    ],
  };
}
