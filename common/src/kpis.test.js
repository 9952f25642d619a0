import { expect, test } from 'vitest';
import { buildKpis } from './kpis.js';
import { getPeriodRange } from './periods.js';

const createPoint = (date, sales) => ({ date, sales, cost: sales / 2, orders: 2 });
const listValues = (series) => series.map(({ value }) => value);

test('a date without rows is 0 for sums and a gap for ratios, and a date before the first is a gap for both', () => {
  const points = [createPoint('2024-03-06', 100), createPoint('2024-03-09', 40), createPoint('2024-03-15', 999)];
  const kpis = buildKpis({ points, range: getPeriodRange('7d', '2024-03-14'), firstDate: '2024-03-06' });
  expect(kpis.sales).toMatchObject({ value: 40, priorValue: 100, deltaPct: -60 });
  expect(listValues(kpis.sales.series)).toEqual([0, 40, 0, 0, 0, 0, 0]);
  expect(listValues(kpis.marginPct.series)).toEqual([null, 50, null, null, null, null, null]);
  expect(listValues(kpis.orders.priorSeries)).toEqual([null, null, null, null, null, 2, 0]);
});

test('monthly points count 29 February once', () => {
  const points = [createPoint('2024-01-15', 5), createPoint('2024-02-28', 10), createPoint('2024-02-29', 20)];
  const range = getPeriodRange('12m', '2024-02-29');
  const { sales } = buildKpis({ points, range, firstDate: '2024-01-15', granularity: 'month' });
  expect(sales.series).toHaveLength(12);
  expect(sales.series.slice(-3)).toEqual([
    { date: '2023-12-01', value: null },
    { date: '2024-01-01', value: 5 },
    { date: '2024-02-01', value: 30 },
  ]);
});
