import { addDays } from '@daymark/common/calendar';
import { PERIOD_DAY_COUNTS } from '@daymark/common/periods';

/** The current period and the nine before it. */
export const HISTORY_PERIOD_COUNT = 10;

/** Returns the first date that the analysis of the `period` ending on `periodEnd` reads. */
export const getHistoryStart = (period, periodEnd) =>
  addDays(periodEnd, 1 - HISTORY_PERIOD_COUNT * PERIOD_DAY_COUNTS[period]);
