import { describe, expect, test } from 'vitest';
import { DAILY_HEADER, joinLines, LINE_HEADER, readLines, readSales } from './readSales.js';

const REGION_HEADER = 'Date,Region,Sales,Cost,Orders';
const FIRST_DAY = ['2024-03-13,East,100,50,2', '2024-03-13,West,11,5,1', '2024-03-13,North,7,3,1'];
const SECOND_DAY = ['2024-03-14,East,200,90,3', '2024-03-14,West,23,9,1', '2024-03-14,North,5,2,1'];
const SALES = [...FIRST_DAY, ...SECOND_DAY];
const EXPECTED_LINES = SALES.map((row) => row.split(',').toSpliced(1, 1).join(' '));

const addDailyTotals = (label) => [
  FIRST_DAY,
  `2024-03-13,${label},118,58,4`,
  SECOND_DAY,
  `2024-03-14,${label},228,101,5`,
];

describe('totals rows are skipped', () => {
  test.each(
    Object.entries({
      'a label in the date column': [SALES, 'Total,,346,159,9'],
      'a label in another column': [SALES, '', ',Grand total:,346,159,9'],
      'a label in another language': [SALES, 'Gesamtergebnis,,346,159,9'],
      'an unknown label': [SALES, 'Yhteensä,,346,159,9'],
      'no label': [SALES, ',,346,159,9'],
      'no label and no cost': [SALES, ',,346,,'],
      'the total first': [',,346,159,9', SALES],
      'a label and a date': [SALES, '2024-04-01,Total,346,,'],
      statistics: [SALES, 'Total,,346,159,9', 'Average,,57.67,26.5,1.5', 'Count,,6,6,6'],
      'pivot subtotals': [FIRST_DAY, '2024-03-13 Total,,118,58,4', SECOND_DAY, '2024-03-14 Total,,228,101,5'],
      'a summary by region': [SALES, '', ',East,300,140,5', ',West,34,14,2', ',North,12,5,2'],
      'labelled daily totals': addDailyTotals('Total'),
      'daily totals for "All regions"': addDailyTotals('All regions'),
      'the totals of an SQL ROLLUP': [...addDailyTotals('NULL'), 'NULL,NULL,346,159,9'],
      'daily totals above their rows': ['2024-03-13,,118,58,4', FIRST_DAY, '2024-03-14,,228,101,5', SECOND_DAY],
      'two dated levels': [...addDailyTotals('Subtotal'), '2024-03-14,Grand total,346,159,9'],
    }),
  )('with %s', async (_, rows) => {
    const { lines, dimensions, notices } = await readSales(joinLines(REGION_HEADER, ...rows));
    expect(lines).toEqual(EXPECTED_LINES);
    expect(dimensions[0].values.valueCount).toBe(3);
    expect(notices).toEqual([expect.stringMatching(/^Skipped \d totals rows? \(.*line \d+\)\.$/)]);
  });

  test('when the column that marks them is not a dimension', async () => {
    const content = joinLines(REGION_HEADER, ...addDailyTotals(''));
    expect(await readLines(content, { dimensions: [] })).toEqual(EXPECTED_LINES);
  });

  test("when each order's lines end with its total", async () => {
    const rows = ['A1,Mug,10,4', 'A1,Cap,15,6', 'A1,Order total,25,10', 'A2,Mug,10,4', 'A2,Order total,10,4'];
    expect(
      await readLines(
        joinLines(
          LINE_HEADER,
          rows.map((row) => `2024-03-13,${row}`),
        ),
      ),
    ).toEqual(['2024-03-13 10 4 A1', '2024-03-13 15 6 A1', '2024-03-13 10 4 A2']);
  });

  test('below a single sale, and below rows that were rounded', async () => {
    expect(await readLines(joinLines(LINE_HEADER, '2024-03-13,A1,West,10,4', ',,,10,4'))).toHaveLength(1);
    const roundedRows = ['2024-03-13,1200,700,1', '2024-03-14,900,500,1', ',2101,1201,2'];
    expect(await readLines(joinLines(DAILY_HEADER, roundedRows))).toHaveLength(2);
  });

  test('with a notice when they differ from the sum of the rows', async () => {
    const { lines, notices } = await readSales(joinLines(REGION_HEADER, SALES, 'Total,,999,400,20'));
    expect(lines).toEqual(EXPECTED_LINES);
    expect(notices[1]).toMatch("The file's own totals differ from the sum of its rows.");
  });
});

describe('sales that resemble totals are kept', () => {
  test.each(
    Object.entries({
      'names that contain the word': [REGION_HEADER, ...FIRST_DAY, '2024-03-13,Total Wine,118,58,4'],
      'a small segment named Total': [REGION_HEADER, ...SALES, '2024-03-14,Total,40,20,1'],
      'a segment named Total with its own order': [
        LINE_HEADER,
        ...['A1,West,10,5', 'A2,East,20,10', 'A3,Total,30,15'].map((row) => `2024-03-13,${row}`),
      ],
      'a blank segment': [REGION_HEADER, ...SALES, '2024-03-14,,500,200,1'],
      'a blank segment that equals one other row': [REGION_HEADER, FIRST_DAY[0], '2024-03-13,,100,50,2'],
      'a blank segment with the amounts of the others, but not their orders': [
        REGION_HEADER,
        ...SALES,
        '2024-03-14,,346,159,1',
      ],
      'a last row without blanks that equals all others': [REGION_HEADER, ...SALES, '2024-03-14,West,346,159,9'],
      'two equal lines of one order, one with a blank segment': [
        LINE_HEADER,
        '2024-03-13,A1,West,19.99,8',
        '2024-03-13,A1,,19.99,8',
      ],
      'a last day that equals the days before': [
        DAILY_HEADER,
        ...[10, 10, 10, 10, 10, 50].map((sales, index) => `2024-03-1${index},${sales},0,1`),
      ],
    }),
  )('with %s', async (_, rows) => {
    expect(await readLines(joinLines(rows))).toHaveLength(rows.length - 1);
  });
});

describe('a dated row that can be either needs --keep-total-rows', () => {
  test.each(
    Object.entries({
      'it equals only a few rows': [...FIRST_DAY, '2024-03-13,,118,58,4'],
      'only some days have one': [...SALES, '2024-03-14,Total,228,101,5'],
      'it has a label and exceeds the rows': [...SALES, '2024-03-14,Total,999,400,20'],
      'the only day with several rows has one': [SECOND_DAY[0], ...FIRST_DAY, '2024-03-13,,118,58,4'],
      'it repeats the sum of several orders to the cent': ['2024-03-13,East,118.37,58,4', '2024-03-13,,118.37,58,4'],
    }),
  )('when %s', async (_, rows) => {
    const content = joinLines(REGION_HEADER, rows);
    await expect(readSales(content)).rejects.toThrow(
      new RegExp(`^1 row cannot.*Line ${rows.length + 1}: .* could be a sale or a total.*--keep-total-rows`, 's'),
    );
    expect(await readLines(content, { keepTotalRows: true })).toHaveLength(rows.length);
  });
});

test.each(
  Object.entries({
    'each day': [REGION_HEADER, FIRST_DAY[0], '2024-03-13,,100,50,2', SECOND_DAY[0], '2024-03-14,,200,90,3'],
    'the only order': [LINE_HEADER, '2024-03-13,A1,West,10,4', '2024-03-13,,,10,4'],
  }),
)('an unlabelled subtotal of the single row of %s is refused', async (_, rows) => {
  await expect(readSales(joinLines(rows))).rejects.toThrow(/Line 3: .* could be a sale or a total/);
});

test.each([
  ['below', ['A1,East,10,4', 'A1,West,20,6', 'A1,,30,10', 'A2,East,10,4', 'A2,,10,4'], '2 rows (the first on line 4)'],
  ['above', ['A1,,30.75,10', 'A1,East,10.25,4', 'A1,West,20.50,6', 'A2,East,10,4'], '1 row (line 2)'],
])('an unlabelled total %s the lines of its order is refused', async (_, rows, expectedRows) => {
  const content = joinLines(LINE_HEADER, ...rows.map((row) => `2024-03-13,${row}`));
  await expect(readSales(content)).rejects.toThrow(
    `In ${expectedRows}, the amount is the sum of the order's other rows`,
  );
  expect(await readLines(content, { keepTotalRows: true })).toHaveLength(rows.length);
});

test('a blank segment that equals the others over the whole file, but on no date, is never skipped', async () => {
  const content = joinLines(REGION_HEADER, SALES, '2024-03-13,,300,100,5', '2024-03-14,,46,59,4');
  await expect(readSales(content)).rejects.toThrow('could be a sale or a total');
});

test('unlabelled totals are refused when sales have the same blank cells', async () => {
  const rows = [...FIRST_DAY, '2024-03-13,,2,1,1', '2024-03-13,,120,59,5'];
  await expect(readSales(joinLines(REGION_HEADER, rows))).rejects.toThrow('could be a sale or a total');
});

test('a small sale without a date does not pass as the rounding error of a total', async () => {
  const rows = [...Array(25).fill('2024-03-13,1000,500,1'), ',1,1,1', ',25001,12501,26'];
  await expect(readSales(joinLines(DAILY_HEADER, rows))).rejects.toThrow('Line 27, column "Date": "" is blank.');
});

describe('a sale without a valid date is an error, although it equals the other rows', () => {
  test.each(
    Object.entries({
      'an order id': [LINE_HEADER, '2024-03-13,A1,West,10,5', '2024-03-13,A2,West,20,10', ',A3,West,30,15'],
      'a segment': [REGION_HEADER, ...FIRST_DAY, ',South,118,58,4'],
      'a mistyped date': [DAILY_HEADER, '2024-03-13,10,5,1', '2024-03-14,20,10,2', 'soon,30,15,3'],
      'sales on both sides': [DAILY_HEADER, '2024-03-13,10,5,1', ',20,10,2', '2024-03-15,10,5,1'],
      'only one other row': [DAILY_HEADER, '2024-03-13,10,5,1', ',10,5,1'],
    }),
  )('with %s', async (_, rows) => {
    await expect(readSales(joinLines(rows))).rejects.toThrow(/^1 row cannot be imported.*column "Date"/s);
  });
});
