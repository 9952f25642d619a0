import { getWeekday, listDates } from '@daymark/common/calendar';
import { ZERO_TOTALS } from '@daymark/common/metrics';
import { PERIOD_DAY_COUNTS } from '@daymark/common/periods';
import { getHistoryStart } from './historyRange.js';

/** Returns the dates with an amount other than 0, including those whose total is 0 because refunds cancel sales. */
function collectSalesDates({ points, segmentDays, extremeOrders }) {
  const records = [
    ...[...points, ...extremeOrders].filter(({ sales, cost }) => Number(sales) !== 0 || Number(cost) !== 0),
    ...segmentDays.filter(({ sales }) => sales.some((amount) => amount !== 0)),
  ];
  return new Set(records.map(({ date }) => date));
}

/**
 * Returns `{ date, sales, cost, orders, hasSales }` for each loaded date of a report input, newest first. The prior
 * period's dates before `firstDate` are included when all fall on weekdays that never have sales: the file of a
 * Monday-to-Friday business starts on a Monday, and the weekend before it has no sales to miss.
 */
export function listKnownDays(input) {
  const { period, periodEnd, firstDate, points } = input;
  const periodLength = PERIOD_DAY_COUNTS[period];
  const pointsByDate = new Map(points.map((point) => [point.date, point]));
  const salesDates = collectSalesDates(input);
  const days = listDates(getHistoryStart(period, periodEnd), periodEnd)
    .map((date) => ({ date, ...ZERO_TOTALS, ...pointsByDate.get(date), hasSales: salesDates.has(date) }))
    .reverse();
  const loadedDays = days.filter(({ date }) => firstDate !== null && date >= firstDate);
  const unloadedDays = days.slice(loadedDays.length, 2 * periodLength);
  const openWeekdays = new Set(Array.from(salesDates, getWeekday));
  const isClosedGap =
    loadedDays.length > periodLength && unloadedDays.every(({ date }) => !openWeekdays.has(getWeekday(date)));
  return isClosedGap ? [...loadedDays, ...unloadedDays] : loadedDays;
}
