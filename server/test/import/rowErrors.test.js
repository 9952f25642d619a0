import { expect, test } from 'vitest';
import { DAILY_HEADER, joinLines, LINE_HEADER, readSales } from './readSales.js';
import { buildWorkbook } from './workbooks.js';

const VALID_ROW = '2024-03-13,A1,West,10.00,5.00';

const readErrorLines = (content) => readSales(content).catch(({ message }) => message.split('\n'));

test('lists the first ten bad rows with line, column and value, and counts the rest', async () => {
  const badRows = Array.from({ length: 4000 }, (_, index) => `2024-03-13,A1,West,x${index},5`);
  expect(await readErrorLines(joinLines(LINE_HEADER, VALID_ROW, ',,West,7,3', badRows))).toEqual([
    '4,001 rows cannot be imported, so nothing was stored.',
    '  Line 3, column "Date": "" is blank.',
    ...Array.from({ length: 9 }, (_, index) => `  Line ${index + 4}, column "Sales": "x${index}" is not a number.`),
    '  … and 3,991 more.',
  ]);
});

test('counts every row of daily totals that lacks its date', async () => {
  const errorLines = await readErrorLines(joinLines(DAILY_HEADER, '2024-03-13,10,5,1', Array(25).fill(',10,5,1')));
  expect(errorLines.slice(-2)).toEqual(['  Line 12, column "Date": "" is blank.', '  … and 15 more.']);
});

test.each(['\n', '\r\n', '\r'])(
  'line numbers count titles, blank lines and breaks in values, with %j',
  async (ending) => {
    const lines = [
      '"Sales',
      'report"',
      '',
      LINE_HEADER,
      '2024-03-13,A1,"West',
      'side",10,5',
      '',
      '2024-03-13,A2,East,10,?',
    ];
    expect((await readErrorLines(lines.join(ending))).slice(1)).toEqual([
      '  Line 8, column "Cost": "?" is not a number.',
    ]);
  },
);

test("line numbers in a workbook are the sheet's row numbers", async () => {
  const rows = [[], ['Report'], DAILY_HEADER.split(','), [], ['2024-03-13', true, 5, 1]];
  await expect(readSales(await buildWorkbook({ Sales: rows }))).rejects.toThrow('Line 5, column "Sales": "true"');
});

test.each([
  ['an unquoted thousands separator', '2024-03-13,A2,West,1,200.00,5', /Line 3: .* has 6 cells, but the header has 5/],
  ['a missing cell', '2024-03-13,A2,20.00,5', /Line 3: .* has 4 cells/],
  ['another delimiter', '2024-03-13;A2;West;20;5', /Line 3: /],
  ['a quotation mark that is never closed', '2024-03-13,A2,"West,20,5', /on line 3 is never closed/],
  ['a quotation mark that swallows a row', '2024-03-13,A2,"W,20,5\n2024-03-13,A3,27",20,5', /Line 3: .* not closed/],
  ['an order id in exponent form', '2024-03-13,1.23457E+15,West,20,5', /a spreadsheet has rounded/],
  ['a blank cost', '2024-03-13,A2,West,20,', /Line 3, column "Cost": "" is blank/],
])('refuses %s', async (_, row, message) => {
  await expect(readSales(joinLines(LINE_HEADER, VALID_ROW, row, VALID_ROW))).rejects.toThrow(message);
});

test.each(['2.5', '-1'])('refuses %s orders', async (orders) => {
  await expect(readSales(joinLines(DAILY_HEADER, `2024-03-13,10,5,${orders}`))).rejects.toThrow(
    `column "Orders": "${orders}" is not a whole number of orders`,
  );
});

test('shortens a long value and escapes its control characters', async () => {
  const [, errorLine] = await readErrorLines(joinLines(DAILY_HEADER, `2024-03-13,\u001b[2J${'x'.repeat(500)},5,1`));
  expect(errorLine).toBe(`  Line 2, column "Sales": "\\u001b[2J${'x'.repeat(56)}…" is not a number.`);
});
