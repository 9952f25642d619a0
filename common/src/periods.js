import { addDays, getLatestMonthEnd, getMonthStart } from './calendar.js';

export const PERIODS = ['7d', '30d', '12m'];
export const DEFAULT_PERIOD = '30d';
export const REPORT_PERIODS = ['7d', '30d'];
export const PERIOD_DAY_COUNTS = { '7d': 7, '30d': 30 };

/** Returns `{ periodStart, periodEnd, priorStart, priorEnd }`, all inclusive, for the latest `period` up to `endDate`. */
export function getPeriodRange(period, endDate) {
  const periodEnd = period === '12m' ? getLatestMonthEnd(endDate) : endDate;
  const getStart = (lastDate) =>
    period === '12m' ? getMonthStart(lastDate, -11) : addDays(lastDate, 1 - PERIOD_DAY_COUNTS[period]);
  const periodStart = getStart(periodEnd);
  const priorEnd = addDays(periodStart, -1);
  return { periodStart, periodEnd, priorStart: getStart(priorEnd), priorEnd };
}
