import fc from 'fast-check';
import { expect, test } from 'vitest';
import { joinLines, readLines } from './readSales.js';

const DATES = ['2024-03-13', '2024-03-14', '2024-03-15'];
const REGIONS = ['East', 'West', 'Total Wine'];

// Few and small amounts make a row often equal to another, or to the sum of several. A negative row is a refund.
const amountsArbitrary = fc
  .record({ sales: fc.constantFrom(1, 1, 1, 2, 3, 4, 0, -1), costFactor: fc.constantFrom(1, 1, 1, 0, 2) })
  .map(({ sales, costFactor }) => [sales, sales * costFactor]);

const createRowsArbitrary = (regions) =>
  fc.array(
    fc.record({
      date: fc.constantFrom(...DATES),
      region: fc.constantFrom(...regions),
      amounts: amountsArbitrary,
      orderCell: fc.integer({ min: 1, max: 3 }),
    }),
    { minLength: 1, maxLength: 7 },
  );

const buildFile = (orderHeader, rows) =>
  joinLines(
    `Date,Region,Sales,Cost,${orderHeader}`,
    rows.map(({ date, region, amounts, orderCell }) => [date, region, ...amounts, orderCell].join()),
  );

const listExpectedLines = (rows) => rows.map(({ date, amounts, orderCell }) => [date, ...amounts, orderCell].join(' '));

const assertProperty = (arbitrary, predicate) =>
  fc.assert(fc.asyncProperty(arbitrary, predicate), { seed: 7, numRuns: 250 });

test.each(['Order ID', 'Orders'])('a plain file with the column "%s" is never refused or altered', (orderHeader) =>
  assertProperty(createRowsArbitrary(REGIONS), async (rows) => {
    expect(await readLines(buildFile(orderHeader, rows))).toEqual(listExpectedLines(rows));
  }),
);

test('a row with its own order id is a sale, even with a blank segment or one named Total', () =>
  assertProperty(createRowsArbitrary(['East', '', 'Total', 'All']), async (randomRows) => {
    const rows = randomRows.map((row, index) => ({ ...row, orderCell: `A${index}` }));
    expect(await readLines(buildFile('Order ID', rows))).toEqual(listExpectedLines(rows));
  }));

const SUBTOTAL_LAYOUTS = [
  { orderHeader: 'Orders', orderCell: 1, getSubtotalOrderCell: (rowCount) => rowCount },
  { orderHeader: 'Order ID', orderCell: 'A1', getSubtotalOrderCell: () => '' },
  { orderHeader: 'Order ID', orderCell: 'A1', getSubtotalOrderCell: () => 'A1' },
];

const sumAmounts = (amounts) => amounts.reduce((sum, amount) => sum + amount);

test('unlabelled subtotals with different amounts are skipped or refused, but never counted', () => {
  const salesByDayArbitrary = fc
    .array(fc.array(fc.integer({ min: 1, max: 5 }), { minLength: 1, maxLength: 3 }), { minLength: 2, maxLength: 3 })
    .filter((salesByDay) => new Set(salesByDay.map(sumAmounts)).size > 1);
  const arbitrary = fc.tuple(salesByDayArbitrary, fc.constantFrom(...SUBTOTAL_LAYOUTS), fc.boolean());
  return assertProperty(arbitrary, async ([salesByDay, { orderHeader, orderCell, getSubtotalOrderCell }, isAbove]) => {
    const rows = salesByDay.flatMap((daySales, index) => {
      const date = DATES[index];
      const dayRows = daySales.map((sales) => ({ date, region: 'East', amounts: [sales, 1], orderCell }));
      const amounts = [sumAmounts(daySales), daySales.length];
      const subtotal = { date, region: '', amounts, orderCell: getSubtotalOrderCell(daySales.length) };
      return isAbove ? [subtotal, ...dayRows] : [...dayRows, subtotal];
    });
    await readLines(buildFile(orderHeader, rows)).then(
      (lines) => expect(lines).toEqual(listExpectedLines(rows.filter(({ region }) => region))),
      (error) => expect(error.message).toMatch('--keep-total-rows'),
    );
  });
});
