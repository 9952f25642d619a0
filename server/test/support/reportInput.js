import { getPeriodRange } from '@daymark/common/periods';
import { getHistoryStart } from '../../src/reports/analysis/historyRange.js';
import { findMaxBy, sumBy } from '../../src/core/statistics.js';

// Amounts are summed as integer ten-thousandths, and order shares as integer multiples of 1 / lcm(1..16).
const AMOUNT_SCALE = 10_000;
const ORDER_SCALE = 720_720;

function groupBy(items, getKey) {
  const groups = new Map();
  items.forEach((item, index) => {
    const key = getKey(item, index);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  });
  return [...groups.values()];
}

const sumAmounts = (lines, field) => sumBy(lines, (line) => Math.round(line[field] * AMOUNT_SCALE)) / AMOUNT_SCALE;

const groupIntoOrders = (lines) =>
  groupBy(lines, ({ orderId }, index) => (orderId === undefined ? index : `#${orderId}`));

function buildSegmentDay(orders, getCombinationIndex) {
  const shares = orders.flatMap((lines) =>
    lines.map((line) => ({
      index: getCombinationIndex(line),
      sales: line.sales,
      cost: line.cost,
      orders: ((line.orders ?? 1) * ORDER_SCALE) / lines.length,
    })),
  );
  const cells = groupBy(shares, ({ index }) => index);
  return {
    date: orders[0][0].date,
    combinationIndexes: cells.map(([{ index }]) => index),
    sales: cells.map((cell) => sumAmounts(cell, 'sales')),
    cost: cells.map((cell) => sumAmounts(cell, 'cost')),
    orders: cells.map((cell) => sumBy(cell, (share) => share.orders) / ORDER_SCALE),
  };
}

function listExtremeOrders(orders) {
  const summaries = orders
    .filter(([{ orderId }]) => orderId !== undefined)
    .sort(([first], [second]) => (first.orderId < second.orderId ? -1 : 1))
    .map((lines) => ({ lines, sales: sumAmounts(lines, 'sales'), cost: sumAmounts(lines, 'cost') }));
  return [({ sales, cost }) => cost - sales, ({ sales, cost }) => sales - cost, ({ sales }) => sales]
    .flatMap((getValue) => findMaxBy(summaries, getValue) ?? [])
    .map(({ lines, sales, cost }) => {
      const isShared = ([name, label]) => lines.every((line) => line.segment[name] === label);
      const segment = Object.fromEntries(Object.entries(lines[0].segment ?? {}).filter(isShared));
      return { date: lines[0].date, sales, cost, segment };
    });
}

/**
 * Returns the input of `analyzeReport` for `lines`, without a database. A line is
 * `{ date, sales, cost, segment?, orderId?, orders? }`, where `segment` maps dimension names to values. A line without
 * `orderId` counts as `orders` orders, 1 by default. `periodEnd` and `firstDate` default to the range of the lines.
 */
export function buildReportInput(lines, { period = '7d', ...options } = {}) {
  const allDays = groupBy(lines, ({ date }) => date).sort(([first], [second]) => (first.date < second.date ? -1 : 1));
  const { periodEnd = allDays.at(-1)[0].date, firstDate = allDays[0]?.[0].date ?? null } = options;
  const historyStart = getHistoryStart(period, periodEnd);
  const { priorStart } = getPeriodRange(period, periodEnd);
  const days = allDays
    .filter(([{ date }]) => date >= historyStart && date <= periodEnd)
    .map((dayLines) => ({ date: dayLines[0].date, dayLines, orders: groupIntoOrders(dayLines) }));

  const names = Object.keys(lines[0]?.segment ?? {});
  const combinations = new Map();
  function getCombinationIndex({ segment }) {
    const key = names.map((name) => segment[name]).join('\0');
    if (!combinations.has(key)) combinations.set(key, { index: combinations.size, segment });
    return combinations.get(key).index;
  }
  const segmentDays = names.length === 0 ? [] : days.map(({ orders }) => buildSegmentDay(orders, getCombinationIndex));
  const dimensions = names.map((name) => {
    const values = Array.from(combinations.values(), ({ segment }) => segment[name]);
    const labels = [...new Set(values)];
    return { name, labels, valueIndexes: Int32Array.from(values, (label) => labels.indexOf(label)) };
  });
  const points = days.map(({ date, dayLines, orders }) => ({
    date,
    sales: sumAmounts(dayLines, 'sales'),
    cost: sumAmounts(dayLines, 'cost'),
    orders: sumBy(orders, ([line]) => line.orders ?? 1),
  }));
  const comparedDays = days.filter(({ date }) => date >= priorStart);
  const extremeOrders = comparedDays.flatMap(({ orders }) => listExtremeOrders(orders));
  const isShared = (orderLines) => orderLines.length > 1 && new Set(orderLines.map(getCombinationIndex)).size > 1;
  const hasSharedOrders = comparedDays.some(({ orders }) => orders.some(isShared));
  return { period, periodEnd, firstDate, points, dimensions, segmentDays, extremeOrders, hasSharedOrders };
}
