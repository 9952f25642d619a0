import { describe, expect, test } from 'vitest';
import { DAILY_HEADER, joinLines, readLines } from './readSales.js';

async function readColumn(fieldIndex, cells, options) {
  const rows = cells.map((cell) => ['2024-03-13', 1, 0, 1].with(fieldIndex, `"${cell}"`).join());
  return (await readLines(joinLines(DAILY_HEADER, rows), options)).map((line) => line.split(' ')[fieldIndex]);
}

const readDates = (cells, options) => readColumn(0, cells, options);
const readAmounts = (cells, options) => readColumn(1, cells, options);

describe('dates', () => {
  // prettier-ignore
  const spellings = [
    '2024-03-31', '2024/3/31', '2024.03.31.', '20240331', '2024年3月31日', '31/03/2024', '3/31/2024', '3/31/24',
    '31.03.2024', '31. 3. 2024', '31-03-24', '31 Mar 2024', '31-MAR-24', '31MAR2024', '31st March 2024',
    'March 31, 2024', 'Sunday, March 31, 2024', '31. März 2024', '31 de marzo de 2024', '45382', '45382.99',
    '2024-03-31 23:59', '2024-03-31T23:59:59.999', '3/31/2024 11:59:59 PM', 'Mar 31, 2024 at 9 am',
  ];

  test.each(spellings)('reads %s', async (text) => {
    expect(await readDates([text], { timeZone: 'Pacific/Kiritimati' })).toEqual(['2024-03-31']);
  });

  test.each([
    ['2024-03-13T23:30:00Z', 'Europe/Berlin', '2024-03-14'],
    ['2024-03-13 23:09:58 -0400', 'America/New_York', '2024-03-13'],
    ['2024-03-13 23:09:58-04', 'UTC', '2024-03-14'],
    ['2024-03-13T18:14:59Z', 'Asia/Kathmandu', '2024-03-13'],
    ['2024-03-13T18:15:00Z', 'Asia/Kathmandu', '2024-03-14'],
    ['2024-03-10T04:30:00Z', 'America/New_York', '2024-03-09'],
    ['2024-03-11T04:30:00Z', 'America/New_York', '2024-03-11'],
    ['2024-03-13T00:30:00+14:00', 'Pacific/Pago_Pago', '2024-03-11'],
    ['Mar 13, 2024 10:15:00 PM PDT', 'America/New_York', '2024-03-14'],
    ['1710372600', 'Europe/Berlin', '2024-03-14'],
  ])('%s in %s falls on %s', async (text, timeZone, expectedDate) => {
    expect(await readDates([text], { timeZone })).toEqual([expectedDate]);
  });

  test('the last row of a long column decides the order of day and month', async () => {
    const cells = Array(8000).fill('01/02/2024');
    expect((await readDates([...cells, '13/02/2024']))[0]).toBe('2024-02-01');
    expect((await readDates([...cells, '02/13/2024']))[0]).toBe('2024-01-02');
  });

  test('consecutive days with two-digit years are not read as consecutive years', async () => {
    expect(await readDates(['13.03.24', '14.03.24'])).toEqual(['2024-03-13', '2024-03-14']);
  });

  test.each([
    ['01/02/2024', { 'dd/MM/yyyy': '2024-02-01', 'MM/dd/yyyy': '2024-01-02' }],
    ['1.2.2024 10:30', { 'dd.MM.yyyy': '2024-02-01', 'MM.dd.yyyy': '2024-01-02' }],
    ['Thu, 1/2/2024', { 'EEEE, dd/MM/yyyy': '2024-02-01', 'EEEE, MM/dd/yyyy': '2024-01-02' }],
    ['24-03-13', { 'dd-MM-yy': '2013-03-24', 'yy-MM-dd': '2024-03-13' }],
  ])('%s is ambiguous, and each suggested --date-format settles it', async (text, datesByFormat) => {
    const choices = Object.entries(datesByFormat);
    await expect(readDates([text])).rejects.toThrow(
      `Column "Date" is ambiguous: no value shows the order of day, month and year. Line 2 has "${text}". ` +
        `Pass ${choices.map(([format, date]) => `--date-format '${format}' for ${date}`).join(' or ')}.`,
    );
    for (const [dateFormat, date] of choices) expect(await readDates([text], { dateFormat })).toEqual([date]);
  });

  test.each([
    ['13032024', 'ddMMyyyy'],
    ['13/03/2024', 'DD/MM/YYYY'],
    ['20240313235959', 'yyyyMMddHHmmss'],
    ['12/03/2024 23:30 -05:00', 'dd/MM/yyyy HH:mm XXX'],
  ])('reads %s with --date-format %s', async (text, dateFormat) => {
    expect(await readDates([text], { dateFormat, timeZone: 'Asia/Tokyo' })).toEqual(['2024-03-13']);
  });

  test.each([
    [['2024-02-30'], 'is not a date'],
    [['2024-02'], 'is not a date'],
    [['Mar-24'], 'is not a date'],
    [['2025-06-16'], 'is in the future: today is 2025-06-15 in UTC'],
    [['2024-03-13 10:00 CST'], 'unknown or ambiguous time zone'],
    [['13/01/2024', '01/14/2024'], '"01/14/2024" has another format than "13/01/2024" on line 2'],
  ])('refuses %j', async (cells, message) => {
    await expect(readDates(cells)).rejects.toThrow(message);
  });
});

describe('amounts', () => {
  // prettier-ignore
  const textsByAmount = {
    1234.5: [
      '1234.50', '1,234.50', '1234,5', '1.234,50', '1 234,50', '1\u202f234,50', "1'234.50", '$1,234.50', 'US$ 1234.5',
      '1234.50 USD', '+1234.5', '1.2345E+03', '１，２３４．５',
    ],
    '-1234.5': [
      '(1,234.50)', '$(1,234.50)', '($1,234.50)', '-$1,234.50', '$-1,234.50', '1.234,50-', '−1234.5', "'-1234.5",
    ],
    1234567: ['1,234,567', '1.234.567', '12,34,567', '1.234.567,-'],
    0.5: ['.5', '0,500'],
    0: ['$-', '-', '-0.00'],
    '999999999999999.99': ['999,999,999,999,999.99'],
  };
  const cases = Object.entries(textsByAmount).flatMap(([amount, texts]) => texts.map((text) => [text, amount]));

  test.each(cases)('reads %s as %s', async (text, expectedAmount) => {
    expect(await readAmounts([text])).toEqual([expectedAmount]);
  });

  test.each([
    'NaN',
    'Infinity',
    'n/a',
    '#DIV/0!',
    'about 5',
    '12K',
    '25%',
    '1,23,4',
    '1.2.3',
    '12²',
    '(-5)',
    '0x10',
    '5 CR',
  ])('refuses %s', async (text) => {
    await expect(readAmounts([text])).rejects.toThrow(`Line 2, column "Sales": "${text}" is not a number.`);
  });

  test('1,234 is ambiguous until --decimal-separator settles it', async () => {
    await expect(readAmounts(['900', '1,234'])).rejects.toThrow(
      `Line 3 has "1,234". Pass --decimal-separator '.' for 1234 or --decimal-separator ',' for 1.234.`,
    );
    expect(await readAmounts(['1,234'], { decimalSeparator: '.' })).toEqual(['1234']);
    expect(await readAmounts(['1,234'], { decimalSeparator: ',' })).toEqual(['1.234']);
  });

  test('in a currency without decimals, 1,200 is a whole amount and 1.200 is ambiguous', async () => {
    expect(await readAmounts(['¥900', '¥1,200'], { currency: 'JPY' })).toEqual(['900', '1200']);
    await expect(readAmounts(['900', '1.200'], { currency: 'JPY' })).rejects.toThrow('--decimal-separator');
  });

  test('the last row of a long column decides the decimal separator', async () => {
    const cells = Array(8000).fill('1,234');
    expect((await readAmounts([...cells, '5.25']))[0]).toBe('1234');
    expect((await readAmounts([...cells, '5,25']))[0]).toBe('1.234');
  });

  test('an undecided column takes the decimal separator of the others', async () => {
    expect(await readLines(joinLines(DAILY_HEADER, '2024-03-13,"1,234",600.25,"1,001"'))).toEqual([
      '2024-03-13 1234 600.25 1001',
    ]);
  });

  test('refuses a column with two formats, and a cell that contradicts --decimal-separator', async () => {
    await expect(readAmounts(['1.50', '2,50'])).rejects.toThrow('"2,50" has another format than "1.50" on line 2');
    await expect(readAmounts(['1.50'], { decimalSeparator: ',' })).rejects.toThrow('"1.50" is not a number');
  });

  test.each([
    ['EUR', '12,50 €'],
    ['JPY', '￥12.5'],
    ['BRL', 'R$ 12,50'],
    ['SEK', '12,50 kr'],
    ['CHF', 'Fr. 12.50'],
    ['INR', 'Rs.12.50'],
  ])('a %s workspace reads %s', async (currency, text) => {
    expect(await readAmounts([text], { currency })).toEqual(['12.5']);
  });

  test.each([
    ['cell', joinLines(DAILY_HEADER, '2024-03-13,€5,1,1')],
    ['header', 'Date,Sales (EUR),Cost,Orders\n2024-03-13,5,1,1'],
    ['column', `${DAILY_HEADER},Currency\n2024-03-13,5,1,1,EUR`],
  ])('a foreign currency in a %s needs --ignore-currency', async (_, content) => {
    await expect(readLines(content)).rejects.toThrow(/not in the workspace's currency, USD.*--ignore-currency/s);
    expect(await readLines(content, { ignoreCurrency: true })).toEqual(['2024-03-13 5 1 1']);
  });

  test('a blank amount needs --blank-as-zero', async () => {
    await expect(readAmounts([''])).rejects.toThrow('If a blank cell means 0, pass --blank-as-zero.');
    expect(await readAmounts([''], { blankAsZero: true })).toEqual(['0']);
  });
});
