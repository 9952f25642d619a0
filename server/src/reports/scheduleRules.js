import { addDays, getLatestMonthEnd, getLatestSunday } from '@daymark/common/calendar';
import { HIGH_IMPORTANCE_PCT } from '@daymark/common/importance';
import { compareMetric, computeMetric, sumTotals } from '@daymark/common/metrics';
import { getPeriodRange } from '@daymark/common/periods';

const WARNING_METRICS = ['sales', 'marginPct'];
const WARNING_WEEK_COUNT = 10;

/** Returns the weekly and monthly `{ period, periodEnd }` whose prior period is fully loaded, oldest first. */
export function listRegularPeriods({ dataStartDate, dataEndDate }) {
  return [
    { period: '30d', periodEnd: getLatestMonthEnd(dataEndDate) },
    { period: '7d', periodEnd: getLatestSunday(dataEndDate) },
  ]
    .filter(({ period, periodEnd }) => getPeriodRange(period, periodEnd).priorStart >= dataStartDate)
    .sort((first, second) => first.periodEnd.localeCompare(second.periodEnd));
}

/** Returns the first date of the history that `isEarlyWarningDue` needs. */
export const getWarningHistoryStart = (dataEndDate) => addDays(dataEndDate, 1 - 7 * WARNING_WEEK_COUNT);

const isLargeDecrease = ({ deltaPct }) => deltaPct !== null && deltaPct <= -HIGH_IMPORTANCE_PCT;

/**
 * Returns whether sales or margin fell by the high-importance threshold to below each of the nine earlier weeks, with
 * no such fall of that metric in `reportedKpis`, the KPIs of the overlapping 7-day reports.
 */
export function isEarlyWarningDue({ points, dataStartDate, dataEndDate, reportedKpis }) {
  if (getWarningHistoryStart(dataEndDate) < dataStartDate) return false;
  const [totals, ...earlierTotals] = Array.from({ length: WARNING_WEEK_COUNT }, (_, weekIndex) => {
    const { periodStart, periodEnd } = getPeriodRange('7d', addDays(dataEndDate, -7 * weekIndex));
    return sumTotals(points.filter(({ date }) => date >= periodStart && date <= periodEnd));
  });
  return WARNING_METRICS.some((metric) => {
    const comparison = compareMetric(metric, totals, earlierTotals[0]);
    return (
      isLargeDecrease(comparison) &&
      earlierTotals.every((weekTotals) => comparison.value < (computeMetric(metric, weekTotals) ?? Infinity)) &&
      !reportedKpis.some((kpis) => isLargeDecrease(kpis[metric]))
    );
  });
}

function getPrimaryDirection({ kpis, primaryMetric }) {
  return Math.sign(kpis[primaryMetric].deltaPct);
}

/** Returns whether the revision from `previous` to `revised` changes the report enough for a new notification. */
export function isAlertChanged(previous, revised) {
  return (
    revised.importance === 'high' &&
    (previous.importance !== 'high' ||
      previous.primaryMetric !== revised.primaryMetric ||
      getPrimaryDirection(previous) !== getPrimaryDirection(revised))
  );
}
