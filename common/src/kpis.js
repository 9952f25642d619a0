import { listDates } from './calendar.js';
import { compareMetric, computeMetric, METRICS, sumTotals } from './metrics.js';

/** Returns `[{ date, totals, isLoaded }]`, one per day or month. A month is dated by its first day. */
function groupIntoBuckets({ points, startDate, endDate, firstDate, granularity }) {
  const getBucketDate = (date) => (granularity === 'month' ? `${date.slice(0, 7)}-01` : date);
  const pointsByBucket = new Map(listDates(startDate, endDate).map((date) => [getBucketDate(date), []]));
  for (const point of points) {
    if (point.date >= startDate && point.date <= endDate) pointsByBucket.get(getBucketDate(point.date)).push(point);
  }
  return Array.from(pointsByBucket, ([date, bucketPoints]) => ({
    date,
    totals: sumTotals(bucketPoints),
    isLoaded: firstDate !== null && date >= getBucketDate(firstDate),
  }));
}

const buildSeries = (metric, buckets) =>
  buckets.map(({ date, totals, isLoaded }) => ({ date, value: isLoaded ? computeMetric(metric, totals) : null }));

/**
 * Returns `{ [metric]: { value, priorValue, deltaPct, series, priorSeries } }` for each of `metrics`.
 * `points` are `{ date, sales, cost, orders }` in any order, and `range` comes from `getPeriodRange`. Series values
 * before `firstDate`, the first loaded date, are null; so are all of them when `firstDate` is null.
 */
export function buildKpis({ points, range, firstDate, granularity = 'day', metrics = METRICS }) {
  const [buckets, priorBuckets] = [
    [range.periodStart, range.periodEnd],
    [range.priorStart, range.priorEnd],
  ].map(([startDate, endDate]) => groupIntoBuckets({ points, startDate, endDate, firstDate, granularity }));
  const [totals, priorTotals] = [buckets, priorBuckets].map((list) => sumTotals(list.map((bucket) => bucket.totals)));
  const buildKpi = (metric) => ({
    ...compareMetric(metric, totals, priorTotals),
    series: buildSeries(metric, buckets),
    priorSeries: buildSeries(metric, priorBuckets),
  });
  return Object.fromEntries(metrics.map((metric) => [metric, buildKpi(metric)]));
}
