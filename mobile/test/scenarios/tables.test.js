import { getWeekday, listDates } from '@daymark/common/calendar';
import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';
import { buildSeriesRows, sortRows } from '../../src/components/table/tableRows.js';
import { getBarExtents } from '../../src/screens/scenarios/widgets/barExtents.js';

function buildRows({ period, endDate, granularity }, getSales) {
  const range = getPeriodRange(period, endDate);
  const points = listDates(range.priorStart, endDate).map((date) => ({
    date,
    sales: getSales(date),
    cost: 0,
    orders: 1,
  }));
  const { sales } = buildKpis({ points, range, granularity, firstDate: range.priorStart });
  return buildSeriesRows(sales, { period, granularity });
}

test.each([
  ['7d', '2024-03-10', 7],
  ['30d', '2024-03-10', 30],
  ['12m', '2024-02-29', 366],
  ['12m', '2025-02-28', 365],
])('a constant weekly pattern has no daily change in %s through %s', (period, endDate, rowCount) => {
  const rows = buildRows({ period, endDate, granularity: 'day' }, (date) => getWeekday(date) * 100);
  expect(rows.map(({ deltaPct }) => deltaPct)).toEqual(Array(rowCount).fill(0));
});

test.each([
  ['7d', '2024-06-23'],
  ['30d', '2024-06-02'],
  ['12m', '2023-07-02'],
])('in %s, 2024-06-30 is compared with %s', (period, comparedDate) => {
  const rows = buildRows({ period, endDate: '2024-06-30', granularity: 'day' }, (date) =>
    date === comparedDate ? 80 : 100,
  );
  expect(rows.at(-1)).toMatchObject({ value: 100, priorValue: 80, deltaPct: 25 });
});

test('a month is compared with the same month a year earlier', () => {
  const rows = buildRows({ period: '12m', endDate: '2024-02-29', granularity: 'month' }, () => 1);
  expect(rows).toHaveLength(12);
  expect(rows.at(-1)).toMatchObject({ label: 'Feb 2024', value: 29, priorValue: 28 });
});

const ROWS = [
  { label: 'Store 10', value: 5, priorValue: 0, deltaPct: null },
  { label: 'store 9', value: null, priorValue: 4, deltaPct: null },
  { label: 'Łódź', value: -3, priorValue: 3, deltaPct: -200 },
  { label: 'Zürich', value: 8, priorValue: 4, deltaPct: 100 },
];

test.each([
  ['label', false, ['Łódź', 'store 9', 'Store 10', 'Zürich']],
  ['value', true, ['Zürich', 'Store 10', 'Łódź', 'store 9']],
  ['value', false, ['Łódź', 'Store 10', 'Zürich', 'store 9']],
  ['change', true, ['Store 10', 'Zürich', 'Łódź', 'store 9']],
])('sorts by %s with isDescending %s', (column, isDescending, expectedLabels) => {
  expect(sortRows(ROWS, { column, isDescending }).map(({ label }) => label)).toEqual(expectedLabels);
});

describe('bar extents', () => {
  const createRows = (...values) => values.map((value) => ({ kind: 'value', value }));

  test('negative and positive bars meet at zero, and an undefined value has no bar', () => {
    expect(getBarExtents(createRows(75, -25, null))).toMatchObject([
      { startPct: 25, widthPct: 75 },
      { startPct: 0, widthPct: 25 },
      { widthPct: 0 },
    ]);
  });

  test('zeros have no width', () => {
    expect(getBarExtents(createRows(0))).toEqual([{ startPct: 0, widthPct: 0, isTruncated: false }]);
  });

  test('a very large "Other" is truncated', () => {
    const [named, other] = getBarExtents([...createRows(10), { kind: 'other', value: 5000 }]);
    expect(named.widthPct).toBeGreaterThan(70);
    expect(other).toMatchObject({ widthPct: 100, isTruncated: true });
  });
});
