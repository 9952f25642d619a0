import { tz } from '@date-fns/tz';
import { addDays } from '@daymark/common/calendar';
import { format } from 'date-fns/format';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readLines, readSales } from './readSales.js';
import { buildWorkbook } from './workbooks.js';

const HEADER = ['Order Date', 'Order ID', 'Region', 'Sales', 'Cost', 'Note'];
// prettier-ignore
const DATE_FORMATS = [
  'yyyy-MM-dd', 'yyyyMMdd', 'dd/MM/yyyy', 'M/d/yyyy', 'M/d/yy h:mm a', 'dd.MM.yy', 'dd.MM.yyyy HH:mm', 'd-MMM-yy',
  'MMMM d, yyyy', "yyyy-MM-dd'T'HH:mm:ssXXX",
];
const TIME_ZONE = 'America/St_Johns';

const centsArbitrary = fc.oneof(
  fc.integer({ min: -500_000, max: 500_000_000 }),
  fc.nat(3000).map((units) => units * 100),
);
const textArbitrary = fc.oneof(
  fc.string(),
  fc.constantFrom('', 'Total Wine', 'All', 'Łódź', 'a;b|c\td,e', 'two\nlines', '27" screen', '1,5'),
);
const saleArbitrary = fc.record({
  date: fc.nat(500).map((offset) => addDays('2024-01-01', offset)),
  orderNumber: fc.integer({ min: 1, max: 5 }),
  region: textArbitrary,
  salesCents: centsArbitrary,
  costCents: centsArbitrary.map(Math.abs),
  note: textArbitrary,
});
// The 28th and an amount with cents have only one reading, so a file with this sale is not ambiguous.
const DECISIVE_SALE = {
  date: '2024-02-28',
  orderNumber: 9,
  region: 'West',
  salesCents: 1050,
  costCents: 525,
  note: '',
};

const dialectArbitrary = fc.record({
  delimiter: fc.constantFrom(',', ';', '\t', '|'),
  lineEnding: fc.constantFrom('\n', '\r\n', '\r'),
  prefix: fc.constantFrom('', '\ufeff'),
  padding: fc.constantFrom('', ' '),
  quotesEveryCell: fc.boolean(),
  titleRows: fc.subarray([['Sales report'], ['Exported', '2025-01-31'], []]),
  headerCase: fc.constantFrom('toString', 'toUpperCase', 'toLowerCase'),
  columnOrder: fc.shuffledSubarray([...HEADER.keys()], { minLength: HEADER.length }),
  hasOrderIds: fc.boolean(),
  blankRowIndex: fc.nat(20),
  totalLabel: fc.constantFrom(null, 'Total', 'GRAND TOTAL:', ''),
  dateFormat: fc.constantFrom(...DATE_FORMATS),
  locale: fc.constantFrom('en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'nl-NL', 'pt-BR', 'sv-SE'),
  numberOptions: fc.record({
    style: fc.constantFrom('decimal', 'currency'),
    currency: fc.constant('USD'),
    currencySign: fc.constantFrom('standard', 'accounting'),
    useGrouping: fc.boolean(),
    minimumFractionDigits: fc.constantFrom(0, 2),
  }),
});

function buildTable(sales, dialect, { formatDate, formatAmount }) {
  const { hasOrderIds, totalLabel } = dialect;
  const sumField = (field) => formatAmount(sales.reduce((sum, sale) => sum + sale[field], 0) / 100);
  const rows = sales.map(({ date, orderNumber, region, salesCents, costCents, note }) => [
    formatDate(date),
    String(orderNumber),
    region,
    formatAmount(salesCents / 100),
    formatAmount(costCents / 100),
    note,
  ]);
  const header = (hasOrderIds ? HEADER : HEADER.with(1, 'Orders')).map((name) => name[dialect.headerCase]());
  const footer = totalLabel === null ? [] : [[totalLabel, '', '', sumField('salesCents'), sumField('costCents'), '']];
  const table = [header, ...rows, ...footer].map((cells) => dialect.columnOrder.map((index) => cells[index]));
  return [...dialect.titleRows, ...table.toSpliced(dialect.blankRowIndex, 0, [])];
}

function writeText(sales, dialect) {
  const { delimiter, padding, dateFormat } = dialect;
  const table = buildTable(sales, dialect, {
    // This instant is late on `date` in TIME_ZONE.
    formatDate: (date) => format(`${addDays(date, 1)}T01:30:00Z`, dateFormat, { in: tz(TIME_ZONE) }),
    formatAmount: new Intl.NumberFormat(dialect.locale, dialect.numberOptions).format,
  });
  const needsQuotes = (text) => dialect.quotesEveryCell || text.includes(delimiter) || /["\n]/.test(text);
  const formatCell = (text) =>
    needsQuotes(text) ? `"${padding}${text.replaceAll('"', '""')}"` : padding + text + padding;
  return dialect.prefix + table.map((cells) => cells.map(formatCell).join(delimiter)).join(dialect.lineEnding);
}

const listExpectedLines = (sales) =>
  sales.map(({ date, salesCents, costCents, orderNumber }) =>
    [date, salesCents / 100, costCents / 100, orderNumber].join(' '),
  );

function assertForAllFiles(numRuns, predicate) {
  const property = fc.asyncProperty(fc.array(saleArbitrary, { minLength: 1 }), dialectArbitrary, fc.gen(), predicate);
  return fc.assert(property, { seed: 7, numRuns });
}

test('random sales in a random dialect read back exactly, without options', () =>
  assertForAllFiles(200, async (randomSales, dialect) => {
    const sales = [...randomSales, DECISIVE_SALE];
    expect(await readLines(writeText(sales, dialect), { timeZone: TIME_ZONE })).toEqual(listExpectedLines(sales));
  }));

test('a file that can be ambiguous reads back exactly, or names the options that make it do so', () =>
  assertForAllFiles(150, async (randomSales, dialect) => {
    const sales = randomSales.slice(0, 3);
    const content = writeText(sales, { ...dialect, totalLabel: 'Total' });
    const lines = await readLines(content, { timeZone: TIME_ZONE }).catch(({ message }) => {
      expect(message).toMatch(/is ambiguous.* Pass --(date-format|decimal-separator)/);
      const decimalSeparator = (0.5).toLocaleString(dialect.locale)[1];
      return readLines(content, { timeZone: TIME_ZONE, dateFormat: dialect.dateFormat, decimalSeparator });
    });
    expect(lines).toEqual(listExpectedLines(sales));
  }));

test('random sales in a workbook read back exactly', () =>
  assertForAllFiles(25, async (randomSales, dialect) => {
    const sales = [...randomSales, DECISIVE_SALE];
    const table = buildTable(sales, dialect, { formatDate: (date) => new Date(date), formatAmount: Number });
    expect(await readLines(await buildWorkbook({ Sales: table }))).toEqual(listExpectedLines(sales));
  }));

test('a file with random damage is read or refused, and never crashes the reader', () =>
  assertForAllFiles(150, async (sales, dialect, generate) => {
    const characters = [...writeText(sales, dialect)];
    const insertion = generate(fc.string, { unit: fc.constantFrom(...'",;\r\n\0-(.:/9e$') });
    characters.splice(generate(fc.nat, characters.length), generate(fc.nat, 30), insertion);
    const outcome = await readSales(characters.join('')).then(
      () => 'read',
      (error) => error.code ?? error.stack,
    );
    expect(outcome).toMatch(/^(read|invalid_import)$/);
  }));
