import { compareMetric } from '@daymark/common/metrics';
import { hasActivity } from '../totals.js';

// A weekday normally has sales when at least this share of its other dates do.
const MIN_TRADING_SHARE = 0.75;

/** Returns the other loaded days that fall on the weekday of `days[dayOffset]`. */
export const listSameWeekdays = (days, dayOffset) =>
  days.filter((_, offset) => offset !== dayOffset && offset % 7 === dayOffset % 7);

function isMissingDay(days, dayOffset) {
  if (hasActivity(days[dayOffset])) return false;
  const sameWeekdays = listSameWeekdays(days, dayOffset);
  return sameWeekdays.filter(hasActivity).length >= MIN_TRADING_SHARE * sameWeekdays.length;
}

/** Returns the `tradingDays` fact when the periods differ in their number of days with sales, or one lacks a day. */
export function compareTradingDays({ days, periodLength, periodTotals, isPriorPartial }) {
  if (isPriorPartial) return null;
  const [current, prior] = [0, periodLength].map((startOffset) => {
    const periodDays = days.slice(startOffset, startOffset + periodLength);
    const missingDays = periodDays.filter((_, index) => isMissingDay(days, startOffset + index));
    return {
      count: periodDays.filter(hasActivity).length,
      missingDates: missingDays.map(({ date }) => date).reverse(),
    };
  });
  if (current.count === prior.count && current.missingDates.length + prior.missingDates.length === 0) return null;
  // Sales per day is the average order formula with the day count as its denominator.
  const dailyTotals = [current, prior].map(({ count }, index) => ({ ...periodTotals[index], orders: count }));
  return {
    count: current.count,
    priorCount: prior.count,
    salesPerDay: compareMetric('aov', ...dailyTotals),
    missingDates: current.missingDates,
    priorMissingDates: prior.missingDates,
  };
}
