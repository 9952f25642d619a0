import { addDays, getWeekday } from '@daymark/common/calendar';
import { PERIOD_DAY_COUNTS } from '@daymark/common/periods';
import { analyzeReport } from '../../src/reports/analysis/analyzeReport.js';
import { buildReportInput } from '../support/reportInput.js';

/** A Sunday. */
export const PERIOD_END = '2024-03-17';
export const REGIONS = ['West', 'East', 'North', 'South'];
const DIMENSIONS = { Region: REGIONS, Channel: ['Online', 'Retail', 'Wholesale'] };

const listSegments = (dimensions) =>
  Object.entries(dimensions).reduce(
    (segments, [name, labels]) => segments.flatMap((segment) => labels.map((label) => ({ ...segment, [name]: label }))),
    [{}],
  );

/**
 * Returns one line for each day and each combination of `dimensions`: 10 orders of 100 at a margin of 40%, unless
 * `getFigures({ ...segment, date, isWeekend, periodIndex })` returns other `orders`, `orderSize` or `costRatio`.
 * `noise` is the largest relative deviation of a repeatable pseudo-random variation in count and size.
 */
export function buildLines(getFigures, options = {}) {
  const { dimensions = DIMENSIONS, period = '7d', periodCount = 10, periodEnd = PERIOD_END, noise = 0 } = options;
  const periodLength = PERIOD_DAY_COUNTS[period];
  let drawCount = 0;
  const addNoise = (value) => value * (1 + noise * ((Math.sin(++drawCount) * 1e4) % 1));
  return Array.from({ length: periodCount * periodLength }).flatMap((_, dayOffset) => {
    const date = addDays(periodEnd, -dayOffset);
    const day = { date, isWeekend: getWeekday(date) % 6 === 0, periodIndex: Math.floor(dayOffset / periodLength) };
    return listSegments(dimensions).flatMap((segment) => {
      const figures = { orders: 10, orderSize: 100, costRatio: 0.6, ...getFigures({ ...segment, ...day }) };
      const orders = Math.round(addNoise(figures.orders));
      const cents = Math.round(100 * orders * addNoise(figures.orderSize));
      const cost = Math.round(cents * figures.costRatio) / 100;
      return orders === 0 ? [] : { date, segment, sales: cents / 100, cost, orders };
    });
  });
}

/** Returns a `getFigures` that applies each of `changes`, `[segment, figures]`, in the period `periodIndex`. */
export const changePeriod =
  (periodIndex, ...changes) =>
  (cell) =>
    cell.periodIndex === periodIndex &&
    changes.find(([segment]) => Object.keys(segment).every((name) => cell[name] === segment[name]))?.[1];

/** Analyzes the lines that `buildLines` returns for the same arguments, together with `extraLines`. */
export function analyzeSales(getFigures, { extraLines = [], ...options } = {}) {
  const lines = [...buildLines(getFigures, options), ...extraLines];
  return analyzeReport(buildReportInput(lines, { periodEnd: PERIOD_END, ...options }));
}

export const listRows = ({ drivers }, metric = 'sales') => drivers.filter((row) => row.metric === metric);

export const listDriverValues = (analysis, metric) =>
  listRows(analysis, metric).flatMap(({ kind, value }) => (kind === 'driver' ? value : []));
