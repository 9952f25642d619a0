import { expect, test } from 'vitest';
import { formatDateRange, isOutsideCurrentYear } from './dateFormats.js';

test.each([
  ['2021-03-04', '2021-03-10', false, 'Mar 4 – 10'],
  ['2021-02-25', '2021-03-03', false, 'Feb 25 – Mar 3'],
  ['2021-03-04', '2021-03-10', true, 'Mar 4 – 10, 2021'],
  ['2021-02-25', '2021-03-03', true, 'Feb 25 – Mar 3, 2021'],
  ['2020-12-28', '2021-01-03', true, 'Dec 28, 2020 – Jan 3, 2021'],
  ['2021-03-04', '2021-03-04', false, 'Mar 4'],
])('%s to %s with hasYear %s reads %s', (startDate, endDate, hasYear, expected) => {
  expect(formatDateRange(startDate, endDate, { hasYear })).toBe(expected);
});

test('a date needs its year outside the current one', () => {
  const now = new Date(2024, 0, 1);
  expect([isOutsideCurrentYear('2023-12-31', now), isOutsideCurrentYear('2024-12-31', now)]).toEqual([true, false]);
});
