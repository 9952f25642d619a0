import { expect, test } from 'vitest';
import { assessImportance } from './importance.js';
import { METRICS } from './metrics.js';

const toComparison = (deltaPct = 0) =>
  deltaPct === 'new'
    ? { value: 5, priorValue: 0, deltaPct: null }
    : { value: 100 + deltaPct, priorValue: 100, deltaPct };

test.each([
  [{ sales: 10 }, 'high', 'sales'],
  [{ sales: -10, orders: 40 }, 'high', 'sales'],
  [{ sales: 9.96 }, 'normal', 'sales'],
  [{ sales: 9, marginPct: -11, orders: 10 }, 'high', 'marginPct'],
  [{ sales: 1, orders: -3, aov: 4 }, 'normal', 'aov'],
  [{ sales: 0.5, orders: 2.99 }, 'low', 'sales'],
  [{ sales: 'new', orders: 'new' }, 'normal', 'sales'],
  [{ marginPct: 'new', orders: 2 }, 'normal', 'marginPct'],
])('changes of %o are %s with primary metric %s', (deltaPcts, importance, primaryMetric) => {
  const kpis = Object.fromEntries(METRICS.map((metric) => [metric, toComparison(deltaPcts[metric])]));
  expect(assessImportance(kpis)).toEqual({ importance, primaryMetric });
});
