import { compareMetric } from '@daymark/common/metrics';
import { computeMedian, sumBy } from '../../../core/statistics.js';

// A weekday is regular when at least this share of its other dates are trading days.
const MIN_REGULAR_SHARE = 0.75;
// Fractions of a typical day. The gap between them keeps a weekday that is always quiet in one class.
const MIN_REGULAR_DAY_SIZE = 0.1;
const MIN_EXTRA_DAY_SIZE = 0.4;
// A run of empty days can be chance when fewer orders than this were expected in it, and daily orders are erratic.
const MAX_CHANCE_ORDER_COUNT = 20;
const MIN_STEADY_Z = 3.5;
const MIN_STEADY_SHARE = 0.75;
// A trading calendar needs sales on this many days, and on more than this share of the open weekdays' dates. A file of
// monthly totals, or of a few isolated dates, has none.
const MIN_CALENDAR_DAY_COUNT = 5;
const MIN_CALENDAR_SHARE = 0.5;
const MIN_CLOSURE_DAY_COUNT = 7;
const MIN_SEASON_SHARE = 0.25;

const hasSales = (day) => day.hasSales;

/** Returns a function that gives a day's sales and its orders as multiples of their medians among `days` with sales. */
function createSizeGetter(days) {
  const listSizes = ({ sales, orders }) => [Math.abs(sales), orders];
  const samples = days.filter(hasSales).map(listSizes);
  const medians = [0, 1].map((index) => computeMedian(samples.map((sizes) => sizes[index])));
  return (day) => listSizes(day).map((size, index) => (medians[index] > 0 ? size / medians[index] : 1));
}

const isSubstantial = (day, getSizes) => hasSales(day) && Math.max(...getSizes(day)) >= MIN_REGULAR_DAY_SIZE;

/** Returns the length of the longest run of empty days that chance explains, given the days of the open weekdays. */
function getMaxChanceRunLength(openDays) {
  const counts = openDays.filter(hasSales).map(({ orders }) => orders);
  const mean = sumBy(counts, Number) / counts.length;
  const deviation = Math.sqrt(sumBy(counts, (count) => (count - mean) ** 2) / counts.length);
  const isErratic = mean < MIN_STEADY_Z * deviation || counts.length < MIN_STEADY_SHARE * openDays.length;
  return isErratic ? Math.floor((MAX_CHANCE_ORDER_COUNT * openDays.length) / sumBy(counts, Number)) : 0;
}

function measureEmptyRun(days, dayOffset) {
  const end = days.findIndex((day, offset) => offset >= dayOffset && hasSales(day));
  const start = days.findLastIndex((day, offset) => offset <= dayOffset && hasSales(day));
  return Math.max(0, (end === -1 ? days.length : end) - start - 1);
}

/** Returns the days that show the weekly pattern, with their `weekdayIndex`: where possible, not a long closure. */
function listReferenceDays(days) {
  const allDays = days.map((day, dayOffset) => ({ ...day, weekdayIndex: dayOffset % 7 }));
  const seasonDays = allDays.filter((_, dayOffset) => measureEmptyRun(days, dayOffset) < MIN_CLOSURE_DAY_COUNT);
  return seasonDays.length >= MIN_SEASON_SHARE * days.length ? seasonDays : allDays;
}

/**
 * Returns `{ date, isTrading, isMissing }` for each of `days`, or no days without a calendar. A stray sale on a closed
 * day does not make a trading day, and a day that a small business happened to have no order on still is one.
 */
function classifyDays(days) {
  const getSizes = createSizeGetter(days);
  const referenceDays = listReferenceDays(days);
  const weekdays = Array.from({ length: 7 }, (_, index) => {
    const dates = referenceDays.filter(({ weekdayIndex }) => weekdayIndex === index);
    const substantialCount = dates.filter((day) => isSubstantial(day, getSizes)).length;
    return {
      isOpen: substantialCount > 0,
      isRegular: substantialCount >= Math.max(1, MIN_REGULAR_SHARE * (dates.length - 1)),
      getWeekdaySizes: createSizeGetter(dates),
    };
  });
  const openDays = referenceDays.filter(({ weekdayIndex }) => weekdays[weekdayIndex].isOpen);
  const salesDayCount = openDays.filter(hasSales).length;
  if (salesDayCount < MIN_CALENDAR_DAY_COUNT || salesDayCount <= MIN_CALENDAR_SHARE * openDays.length) return [];
  const maxRunLength = getMaxChanceRunLength(openDays);
  return days.map((day, dayOffset) => {
    const { date } = day;
    const { isOpen, isRegular, getWeekdaySizes } = weekdays[dayOffset % 7];
    if (maxRunLength > 0) {
      const isMissing = isOpen && measureEmptyRun(days, dayOffset) > maxRunLength;
      return { date, isTrading: isOpen && !isMissing, isMissing };
    }
    const isExtraDay = hasSales(day) && Math.min(...getSizes(day)) >= MIN_EXTRA_DAY_SIZE;
    const isTrading = isRegular ? isSubstantial(day, getWeekdaySizes) : isExtraDay;
    return { date, isTrading, isMissing: isRegular && !hasSales(day) };
  });
}

/** Returns the `tradingDays` fact when the periods differ in their number of trading days, or one lacks a day. */
export function compareTradingDays({ days, periodLength, periodTotals, hasUnknownDays }) {
  if (hasUnknownDays) return null;
  const classifiedDays = classifyDays(days);
  const [current, prior] = [0, periodLength].map((startOffset) => {
    const periodDays = classifiedDays.slice(startOffset, startOffset + periodLength).reverse();
    return {
      count: periodDays.filter(({ isTrading }) => isTrading).length,
      missingDates: periodDays.filter(({ isMissing }) => isMissing).map(({ date }) => date),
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
