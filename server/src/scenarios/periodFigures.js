import { getGranularity } from '@daymark/common/granularity';
import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';
import { getDateInZone } from '../core/workspaceDate.js';

/**
 * Returns a workspace's figures for `period`: its `range` and `kpis`, and the remaining arguments of `buildKpis`.
 * `points` are the daily totals.
 */
export function buildPeriodFigures({ period, points, dataStartDate, dataEndDate, endDate = dataEndDate }) {
  const dates = getPeriodRange(period, endDate);
  const range = {
    period,
    ...dates,
    dataEndDate,
    isPriorPartial: dataStartDate !== null && dates.priorStart < dataStartDate,
    hasData: points.some(({ date }) => date >= dates.periodStart && date <= dates.periodEnd),
  };
  const figures = { points, range, firstDate: dataStartDate, granularity: getGranularity(period) };
  return { ...figures, kpis: buildKpis(figures) };
}

/** Returns the figures of a workspace without data, for the latest `period` up to the instant `now`. */
export const buildEmptyFigures = (period, now) =>
  buildPeriodFigures({
    period,
    points: [],
    dataStartDate: null,
    dataEndDate: null,
    endDate: getDateInZone(now, 'UTC'),
  });

export const buildKpiReply = ({ range, kpis }) => ({ ...range, kpis });

/** Returns the reply for `granularity=day`, or null when it would equal that of `buildKpiReply`. */
export function buildDailyKpiReply(figures) {
  if (figures.granularity === 'day') return null;
  return { ...figures.range, kpis: buildKpis({ ...figures, granularity: 'day' }), monthlyKpis: figures.kpis };
}
