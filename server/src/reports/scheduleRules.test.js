import { addDays } from '@daymark/common/calendar';
import { describe, expect, test } from 'vitest';
import { isAlertChanged, isEarlyWarningDue, listRegularPeriods } from './scheduleRules.js';

test.each([
  ['2023-01-01', '2024-03-13', ['30d 2024-02-29', '7d 2024-03-10']],
  ['2023-01-01', '2024-03-31', ['30d 2024-03-31', '7d 2024-03-31']],
  ['2023-01-01', '2024-03-01', ['7d 2024-02-25', '30d 2024-02-29']],
  ['2024-02-26', '2024-03-13', ['7d 2024-03-10']],
  ['2024-02-27', '2024-03-13', []],
])('data from %s through %s makes %j due', (dataStartDate, dataEndDate, expected) => {
  const periods = listRegularPeriods({ dataStartDate, dataEndDate });
  expect(periods.map(({ period, periodEnd }) => `${period} ${periodEnd}`)).toEqual(expected);
});

describe('early warning', () => {
  const dataEndDate = '2024-03-13';
  const createKpis = (sales, marginPct) => ({ sales: { deltaPct: sales }, marginPct: { deltaPct: marginPct } });

  /** `weeks` overrides the totals of a week by its index, where 0 is the current week. */
  function checkWarning(weeks, { dataStartDate = '2023-01-01', reportedKpis = [] } = {}) {
    const points = Array.from({ length: 11 }, (_, index) => {
      const { sales = 1000, cost = sales * 0.6 } = weeks[index] ?? {};
      return { date: addDays(dataEndDate, -7 * index), sales, cost, orders: 10 };
    });
    return isEarlyWarningDue({ points, dataStartDate, dataEndDate, reportedKpis });
  }

  test.each([
    ['a 10% sales fall to a ten-week low', { 0: { sales: 900 } }, true],
    ['a 10% margin fall to a ten-week low', { 0: { cost: 640 } }, true],
    ['a smaller fall', { 0: { sales: 901 } }, false],
    ['a rise', { 0: { sales: 2000 } }, false],
    ['a fall to the level of the ninth week before', { 0: { sales: 900 }, 9: { sales: 900 } }, false],
    ['a fall to the level of the tenth week before', { 0: { sales: 900 }, 10: { sales: 900 } }, true],
    ['a margin fall with a closed week in the history', { 0: { cost: 640 }, 4: { sales: 0 } }, true],
  ])('%s', (_, weeks, expected) => {
    expect(checkWarning(weeks)).toBe(expected);
  });

  test('needs all nine earlier weeks', () => {
    expect(checkWarning({ 0: { cost: 640 } }, { dataStartDate: '2024-02-01' })).toBe(false);
  });

  test('is suppressed only by an overlapping report of the same fall', () => {
    const weeks = { 0: { sales: 800 } };
    expect(checkWarning(weeks, { reportedKpis: [createKpis(-12, 0)] })).toBe(false);
    expect(checkWarning(weeks, { reportedKpis: [createKpis(12, 0), createKpis(-5, -12)] })).toBe(true);
  });
});

test.each([
  [['normal', 'sales', 5], ['high', 'sales', 12], true],
  [['high', 'sales', 12], ['high', 'sales', 30], false],
  [['high', 'sales', 12], ['high', 'sales', -12], true],
  [['high', 'sales', 12], ['high', 'orders', 12], true],
  [['high', 'sales', 12], ['normal', 'sales', -5], false],
])('a revision from %j to %j notifies again: %s', (previous, revised, expected) => {
  const toReport = ([importance, primaryMetric, deltaPct]) => ({
    importance,
    primaryMetric,
    kpis: { [primaryMetric]: { deltaPct } },
  });
  expect(isAlertChanged(toReport(previous), toReport(revised))).toBe(expected);
});
