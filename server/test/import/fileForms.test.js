import { describe, expect, test } from 'vitest';
import { joinLines, LINE_HEADER, readLines, readSales } from './readSales.js';
import { buildWorkbook, replaceEntryXml, replaceSheetXml } from './workbooks.js';

const ROWS = ['2024-03-13,A1,West,1200.5,700', '2024-03-13,A1,East,80,41.25', '2024-03-14,A2,West,-35.1,-20'];
const CLEAN_TEXT = joinLines(LINE_HEADER, ROWS);
const EXPECTED_LINES = ['2024-03-13 1200.5 700 A1', '2024-03-13 80 41.25 A1', '2024-03-14 -35.1 -20 A2'];

const mapCells = (transform) => CLEAN_TEXT.replace(/[^,\n]+/g, transform);

describe('a text file reads like the clean one', () => {
  test.each(
    Object.entries({
      semicolons: CLEAN_TEXT.replaceAll(',', ';'),
      tabs: CLEAN_TEXT.replaceAll(',', '\t'),
      pipes: CLEAN_TEXT.replaceAll(',', '|'),
      'a sep= line': `sep=;\n${CLEAN_TEXT.replaceAll(',', ';')}`,
      'a byte-order mark before a quoted header': `\ufeff${mapCells((cell) => `"${cell}"`)}`,
      CRLF: `${CLEAN_TEXT.replaceAll('\n', '\r\n')}\r\n`,
      CR: CLEAN_TEXT.replaceAll('\n', '\r'),
      'mixed line endings': CLEAN_TEXT.replace('\n', '\r\n'),
      'padded cells': mapCells((cell) => `  ${cell} `),
      'padded quoted cells': mapCells((cell) => ` "${cell}" `),
      'cells written as ="text"': mapCells((cell) => `="${cell}"`),
      'a delimiter at the end of each line': CLEAN_TEXT.replace(/$/gm, ','),
      'a delimiter at the end of each row': joinLines(
        LINE_HEADER,
        ROWS.map((row) => `${row},`),
      ),
      'a title and export details': joinLines('Sales, by date', 'Date,2024-04-01', 'Currency,USD', '', CLEAN_TEXT),
      'group names above the header': joinLines('Order,,,Amounts,', CLEAN_TEXT),
      'units below the header': joinLines(LINE_HEADER, ',,,USD,USD', ROWS),
      'blank rows': joinLines('', LINE_HEADER, '', ROWS[0], '  ', ',,,,', ROWS.slice(1), '', ''),
      'a repeated header': joinLines(LINE_HEADER, ROWS[0], 'Page 1 of 2', LINE_HEADER, ROWS.slice(1)),
      'a footer': joinLines(CLEAN_TEXT, '', 'Generated on,2024-04-01 10:15', '(3 rows)'),
      'upper-case headers': joinLines(LINE_HEADER.toUpperCase(), ROWS),
      'snake-case synonyms': joinLines('order_date,order_number,region,net_revenue,cogs', ROWS),
      'currencies in the header': joinLines('Date,Order #,Region,Sales (USD),Cost $', ROWS),
      'reversed columns': CLEAN_TEXT.replace(/.+/g, (line) => line.split(',').reverse().join()),
      'delimiters, quotes and line breaks in a value': CLEAN_TEXT.replace('East', '"East; ""far"",\nside|\t"'),
      'an unquoted inch mark': CLEAN_TEXT.replace('East', '27" screens'),
      'blank last cells left out': joinLines(`${LINE_HEADER},Note`, `${ROWS[0]},gift`, ROWS.slice(1)),
    }),
  )('with %s', async (_, content) => {
    expect(await readLines(content)).toEqual(EXPECTED_LINES);
  });
});

describe('encodings', () => {
  const text = CLEAN_TEXT.replace('East', 'Zürich');

  test.each([
    ['windows-1252', Buffer.from(text, 'latin1')],
    ['utf-16le', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('%s needs --encoding', async (encoding, bytes) => {
    await expect(readSales(bytes)).rejects.toThrow(`--encoding ${encoding}`);
    const { lines, dimensions } = await readSales(bytes, { encoding });
    expect(lines).toEqual(EXPECTED_LINES);
    expect(dimensions[0].values.listNewValues().map(({ label }) => label)).toEqual(['West', 'Zürich']);
  });

  test('characters and line endings survive chunk boundaries', async () => {
    const rows = Array.from({ length: 6000 }, (_, index) => `2024-03-13,${index},"東京${'€'.repeat(7)}",1,0\r\n`);
    const { lines, dimensions } = await readSales(`${LINE_HEADER}\r\n${rows.join('')}`, { dimensions: ['Region'] });
    expect(lines).toHaveLength(6000);
    expect(dimensions[0].values.valueCount).toBe(1);
  });
});

describe('workbooks', () => {
  const header = LINE_HEADER.split(',');
  const rows = [
    [new Date('2024-03-13'), 'A1', 'West', 1200.5, 700],
    [new Date('2024-03-13T23:59:59Z'), 'A1', 'East', 80, 41.250000000000007],
    [new Date('2024-03-14'), 'A2', 'West', -35.1, -20],
  ];
  const table = [header, ...rows];

  test.each(
    Object.entries({
      'date and number cells': { Sales: table },
      'text cells': { Sales: CLEAN_TEXT.split('\n').map((line) => line.split(',')) },
      'unformatted serial dates': { Sales: [header, ...rows.map((row, index) => row.with(0, 45364 + index / 2))] },
      'a title, a margin and a total': {
        Sales: [['Report'], [], ...[...table, ['Total', null, null, 1245.4, 721.25]].map((row) => [null, ...row])],
      },
      'other sheets': { Cover: [['Sales report']], Sales: table, Regions: [['Region', 'Manager']] },
    }),
  )('reads %s', async (_, sheets) => {
    expect(await readSales(await buildWorkbook(sheets))).toMatchObject({ sheet: 'Sales', lines: EXPECTED_LINES });
  });

  test.each(['1', 'true'])('reads the 1904 date system, flagged as "%s"', async (flag) => {
    const bytes = replaceSheetXml(await buildWorkbook({ Sales: table }), /(?<=<v>)4536\d/g, (serial) => serial - 1462);
    const content = replaceEntryXml(bytes, 'xl/workbook.xml', (xml) =>
      xml.replace('<workbookPr', `<workbookPr date1904="${flag}"`),
    );
    expect(await readLines(content)).toEqual(EXPECTED_LINES);
  });

  test("reads a formula's stored result", async () => {
    const content = replaceSheetXml(await buildWorkbook({ Sales: table }), '<v>80</v>', '<f>9*9</f><v>81</v>');
    expect(await readLines(content)).toEqual(EXPECTED_LINES.with(1, '2024-03-13 81 41.25 A1'));
  });

  test('two sales sheets need --sheet, by name or number', async () => {
    const bytes = await buildWorkbook({ Draft: table.slice(0, 2), Final: table });
    await expect(readSales(bytes)).rejects.toThrow('could hold the sales: "Draft", "Final". Choose one with --sheet.');
    await expect(readSales(bytes, { sheet: 'Q3' })).rejects.toThrow('"Q3" is not in the workbook. It has "Draft"');
    expect(await readLines(bytes, { sheet: 'final' })).toEqual(EXPECTED_LINES);
    expect(await readLines(bytes, { sheet: '1' })).toEqual(EXPECTED_LINES.slice(0, 1));
  });

  test('refuses dates that a spreadsheet converted with day and month swapped', async () => {
    const bytes = await buildWorkbook({
      Sales: [header, rows[0].with(0, new Date('2024-12-03')), rows[2].with(0, '13/03/2024')],
    });
    await expect(readSales(bytes)).rejects.toThrow('swapped day and month');
  });

  test('an error cell is never read as 0 or skipped', async () => {
    const bytes = await buildWorkbook({ Sales: [...table, [new Date('2024-03-15'), null, null, 777, 777]] });
    const content = replaceSheetXml(bytes, /(<c r="\w+")[^>]*><v>777/g, '$1 t="e"><v>#REF!');
    for (const blankAsZero of [false, true]) {
      await expect(readSales(content, { blankAsZero })).rejects.toThrow(
        'Line 5, column "Sales": "" is blank or an error',
      );
    }
  });

  test('refuses a truncated workbook', async () => {
    const bytes = await buildWorkbook({ Sales: table });
    await expect(readSales(bytes.subarray(0, bytes.length / 2))).rejects.toThrow('damaged workbook');
  });
});

test.each([
  ['an empty file', '', 'The file is empty.'],
  ['a header alone', LINE_HEADER, 'a header but no sales rows'],
  ['rows without a header', joinLines(ROWS), 'no header row'],
  ['an .xls workbook', Buffer.from('d0cf11e0a1b11ae1', 'hex'), 'Save it as plain XLSX or as CSV'],
  ['UTF-16 without a byte-order mark', Buffer.from(CLEAN_TEXT, 'utf16le'), 'pass --encoding utf-16le'],
  ['a picture', Buffer.from('89504e470d0a1a0a0000', 'hex'), 'neither an XLSX workbook nor UTF-8 text'],
])('refuses %s', async (_, content, message) => {
  await expect(readSales(content)).rejects.toThrow(message);
});
