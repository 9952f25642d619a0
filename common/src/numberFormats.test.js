import fc from 'fast-check';
import { expect, test } from 'vitest';
import { compareMetric } from './metrics.js';
import { describeChange, formatDeltaPct, formatMetric, formatMetricChange, formatSharePct } from './numberFormats.js';

test.each([
  [800, 1000, '+25%', 'up'],
  [-100, -50, '+50%', 'up'],
  [0, 0, '0%', 'flat'],
  [0, 500, 'new', 'new'],
  [1000, 1, '−99.9%', 'down'],
  [1_000_000, 1, '−99.9%', 'down'],
  [1000, 0, '−100%', 'down'],
  [10_000, 9996, '0%', 'flat'],
  [10_000, 10_996, '+9.96%', 'up'],
  [100_000, 102_996, '+2.99%', 'up'],
  [100_000, 90_001, '−9.99%', 'down'],
  ['1001.00', '1101.10', '+10%', 'up'],
  [1, 51, '+5,000%', 'up'],
])('a move from %s to %s reads %s', (priorSales, sales, text, direction) => {
  expect(describeChange(compareMetric('sales', { sales }, { sales: priorSales }))).toEqual({ text, direction });
});

test('a move to or from an undefined value has no description', () => {
  expect(describeChange({ value: null, priorValue: 0, deltaPct: null })).toBeNull();
  expect(describeChange({ value: 40, priorValue: null, deltaPct: null })).toBeNull();
});

test.each([
  ['sales', 999_950, 'USD', 'short', '$1.0M'],
  ['sales', 999_949, 'USD', 'short', '$999.9K'],
  ['sales', 999.999, 'USD', 'short', '$1.0K'],
  ['sales', 315.36, 'USD', 'short', '$315'],
  ['sales', -3200, 'EUR', 'short', '−€3.2K'],
  ['sales', -0.001, 'USD', 'short', '$0'],
  ['sales', 1_234_567_890.125, 'USD', 'exact', '$1,234,567,890.13'],
  ['sales', 213_600.42, 'USD', 'full', '$213,600'],
  ['sales', 40_000, 'USD', 'axis', '$40K'],
  ['sales', 1234.5, 'JPY', 'exact', '¥1,235'],
  ['aov', 88.3, 'EUR', 'short', '€88.30'],
  ['aov', 88.3, 'JPY', 'short', '¥88'],
  ['aov', null, 'USD', 'short', '—'],
  ['orders', 2418, 'USD', 'short', '2,418'],
  ['marginPct', 18, 'USD', 'short', '18.0%'],
  ['marginPct', null, 'USD', 'short', '—'],
])('%s of %s in %s and style %s reads %s', (metric, value, currency, style, expected) => {
  expect(formatMetric(metric, value, { currency, style })).toBe(expected);
});

test('a margin change is in points, and other changes are in the unit of the metric', () => {
  expect(formatMetricChange('marginPct', 4, { isSigned: false })).toBe('4 points');
  expect(formatMetricChange('marginPct', -1.04)).toBe('−1 point');
  expect(formatMetricChange('sales', 26_600, { currency: 'USD' })).toBe('+$26.6K');
});

test('a share has no decimals and no negative zero', () => {
  expect([71.05, -12.4, -0.2].map(formatSharePct)).toEqual(['71%', '−12%', '0%']);
});

test.each([3, 10])('a formatted change is on the same side of %i%% as the change itself', (thresholdPct) => {
  const property = fc.property(
    fc.double({ min: thresholdPct - 0.1, max: thresholdPct + 0.1, noNaN: true }),
    (deltaPct) => {
      expect(Number.parseFloat(formatDeltaPct(deltaPct)) >= thresholdPct).toBe(deltaPct >= thresholdPct);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
});
