import { expect, test } from 'vitest';
import { joinLines, readLines, readSales } from './readSales.js';

const buildFile = (...rows) =>
  joinLines(
    'Date,Order ID,Status,Payment status,Sales,Cost',
    ...['A1,Open,Paid,100,60', ...rows].map((row) => `2024-03-13,${row}`),
  );
const PAID_LINE = '2024-03-13 100 60 A1';

test('cancelled rows with an amount need --skip-cancelled or --keep-cancelled', async () => {
  const content = buildFile('A2,Cancelled,,50,20', 'A3,Void,,-7,-3');
  await expect(readSales(content)).rejects.toThrow(
    'Column "Status" says "Cancelled" or "Void" in 2 rows with an amount (the first on line 3). ' +
      'Pass --skip-cancelled to leave such rows out, or --keep-cancelled to count them.',
  );
  expect(await readSales(content, { skipCancelled: true })).toMatchObject({
    rowCount: 1,
    lines: [PAID_LINE],
    notices: ['Skipped 2 cancelled rows (the first on line 3).'],
  });
  expect(await readLines(content, { keepCancelled: true })).toEqual([
    PAID_LINE,
    '2024-03-13 50 20 A2',
    '2024-03-13 -7 -3 A3',
  ]);
});

test.each(['CANCELED,', 'wc-cancelled,', 'Cancelled by customer,', 'Draft,', 'Open,voided', 'Open,payment_failed'])(
  'the statuses "%s" cancel a row',
  async (statuses) => {
    expect(await readLines(buildFile(`A2,${statuses},50,20`), { skipCancelled: true })).toEqual([PAID_LINE]);
  },
);

test.each(['Not cancelled', 'Partially cancelled', 'Cancellation requested', 'Refunded', ''])(
  'a row with the status "%s" is a sale',
  async (status) => {
    expect(await readLines(buildFile(`A2,${status},,50,20`))).toEqual([PAID_LINE, '2024-03-13 50 20 A2']);
  },
);

test('a cancelled row without an amount needs no option, and is not an order', async () => {
  expect(await readLines(buildFile('A2,Voided,,0.00,0'))).toEqual([PAID_LINE]);
});

test("a line without a status has that of its order's previous line", async () => {
  const content = buildFile('A2,Cancelled,,50,20', 'A2,,,9,4', 'A2,Shipped,,8,3', 'A3,Void,,1,1', 'A4,,,7,2');
  expect(await readLines(content, { skipCancelled: true })).toEqual([
    PAID_LINE,
    '2024-03-13 8 3 A2',
    '2024-03-13 7 2 A4',
  ]);
});

test('--skip-cancelled also skips a cancelled row with a blank date or amount, but no other such row', async () => {
  const content = joinLines(buildFile('A2,Cancelled,,,'), ',A3,Draft,,9,4');
  expect(await readSales(content, { skipCancelled: true })).toMatchObject({ rowCount: 1, lines: [PAID_LINE] });
  await expect(readSales(content.replace('Draft', 'Open'), { skipCancelled: true })).rejects.toThrow(
    'Line 4, column "Date"',
  );
});

test('a totals row that includes the cancelled rows is still recognized', async () => {
  const content = joinLines(buildFile('A2,Cancelled,,50,20'), ',,,,150,80');
  expect(await readLines(content, { skipCancelled: true })).toEqual([PAID_LINE]);
});
