import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { addDays, fromDayIndex, listDates } from './calendar.js';
import { formatDate } from './dateFormats.js';
import { getPeriodRange, PERIOD_DAY_COUNTS, REPORT_PERIODS } from './periods.js';

afterEach(() => vi.unstubAllEnvs());

test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati', 'America/New_York'])(
  '30d across a daylight-saving change has the same 30 dates in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    expect(new Date(0).getTimezoneOffset()).not.toBe(0);
    const range = getPeriodRange('30d', '2024-03-20');
    expect(range).toEqual({
      periodStart: '2024-02-20',
      periodEnd: '2024-03-20',
      priorStart: '2024-01-21',
      priorEnd: '2024-02-19',
    });
    expect(new Set(listDates(range.periodStart, range.periodEnd)).size).toBe(30);
    expect(formatDate(range.periodEnd, { style: 'weekday' })).toBe('Wed, Mar 20');
  },
);

test.each(['2024-02-29', '2024-03-30'])('12m up to %s is the twelve months through a leap February', (endDate) => {
  const range = getPeriodRange('12m', endDate);
  expect(range).toEqual({
    periodStart: '2023-03-01',
    periodEnd: '2024-02-29',
    priorStart: '2022-03-01',
    priorEnd: '2023-02-28',
  });
  expect(listDates(range.periodStart, range.periodEnd)).toHaveLength(366);
});

test('12m leaves out a month that lacks its last day', () => {
  expect(getPeriodRange('12m', '2024-02-28').periodEnd).toBe('2024-01-31');
});

test('the prior period is adjacent and equally long for any end date', () => {
  const property = fc.property(
    fc.constantFrom(...REPORT_PERIODS),
    fc.nat(40_000).map(fromDayIndex),
    (period, endDate) => {
      const { periodStart, priorStart, priorEnd } = getPeriodRange(period, endDate);
      expect(addDays(priorEnd, 1)).toBe(periodStart);
      expect(listDates(periodStart, endDate)).toHaveLength(PERIOD_DAY_COUNTS[period]);
      expect(listDates(priorStart, priorEnd)).toHaveLength(PERIOD_DAY_COUNTS[period]);
    },
  );
  fc.assert(property, { seed: 1 });
});
