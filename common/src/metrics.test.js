import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareMetric, computeMetric, isNewValue, METRICS, sumTotals } from './metrics.js';

const compareSales = (priorSales, sales) => compareMetric('sales', { sales }, { sales: priorSales });

test.each([
  [800, 1000, 25],
  [-100, -50, 50],
  [-100, -150, -50],
  [0, 0, 0],
  [0, 500, null],
  ['1001.00', '1101.10', 10],
])('sales from %s to %s have deltaPct %s', (priorSales, sales, expected) => {
  expect(compareSales(priorSales, sales).deltaPct).toBe(expected);
});

test('only a move from 0 to another value is new', () => {
  expect([compareSales(0, 500), compareSales(0, 0), compareSales(1, 2)].map(isNewValue)).toEqual([true, false, false]);
});

test('a ratio is a ratio of sums', () => {
  const totals = sumTotals([
    { sales: '100', cost: '10', orders: 1 },
    { sales: '900', cost: '810', orders: 3 },
  ]);
  expect(METRICS.map((metric) => computeMetric(metric, totals))).toEqual([1000, 18, 4, 250]);
});

test('refunds reduce sales, without floating point error', () => {
  const totals = sumTotals(['0.1', '0.2', '-0.05'].map((sales) => ({ sales, cost: 0, orders: 1 })));
  expect(computeMetric('sales', totals)).toBe(0.25);
});

test('margin from 40% to 44% has deltaPct 10', () => {
  expect(compareMetric('marginPct', { sales: 100, cost: 56 }, { sales: 100, cost: 60 })).toEqual({
    value: 44,
    priorValue: 40,
    deltaPct: 10,
  });
});

test('a change between two repeating decimals is exact', () => {
  expect(compareMetric('aov', { sales: 110, orders: 3 }, { sales: 100, orders: 3 }).deltaPct).toBe(10);
});

test.each(['marginPct', 'aov'])('%s has no change to or from an undefined value', (metric) => {
  const [empty, filled] = [sumTotals([]), { sales: 100, cost: 60, orders: 2 }];
  expect(compareMetric(metric, empty, filled)).toMatchObject({ value: null, deltaPct: null });
  expect(compareMetric(metric, filled, empty)).toMatchObject({ priorValue: null, deltaPct: null });
});

test('deltaPct equals the change over the absolute prior value for any signs', () => {
  const amount = fc.integer({ min: -1000, max: 1000 });
  const totals = fc.record({ sales: amount, cost: amount, orders: fc.nat(50) });
  const property = fc.property(fc.constantFrom(...METRICS), totals, totals, (metric, current, prior) => {
    const { value, priorValue, deltaPct } = compareMetric(metric, current, prior);
    fc.pre(value !== null && Boolean(priorValue));
    expect(deltaPct).toBeCloseTo(((value - priorValue) / Math.abs(priorValue)) * 100, 5);
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});
