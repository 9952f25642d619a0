import { describe, expect, test } from 'vitest';
import { joinLines, LINE_HEADER, readLines, readSales } from './readSales.js';

/** Reads one row under `header`, whose first column is the date. */
function readHeader(header, options) {
  const cells = header.split(',').map((_, index) => (index === 0 ? '2024-03-13' : 100 - index * 10));
  return readSales(joinLines(header, cells.join()), options);
}

describe('columns', () => {
  test.each([
    [
      'Order Date,Ship Date,Sales,Gross Sales,Profit,Order ID',
      { date: 'Order Date', sales: 'Sales', profit: 'Profit', orderId: 'Order ID' },
    ],
    ['day,amount,cost,profit,transactions', { date: 'day', sales: 'amount', cost: 'cost', orders: 'transactions' }],
    ['Datum,Umsatz,Kosten,Bestellnummer', { date: 'Datum', sales: 'Umsatz', cost: 'Kosten', orderId: 'Bestellnummer' }],
  ])('%s maps itself', async (header, expectedMapping) => {
    expect((await readHeader(header)).mapping).toEqual(expectedMapping);
  });

  test.each([
    ['When,In,Out,Ref', { dateColumn: 'when', salesColumn: ' IN', costColumn: '#3', orderIdColumn: 'Ref' }, '90 80 70'],
    ['Date,Sales,Cost,Gain,Order ID,Visits', { profitColumn: 'Gain', ordersColumn: 'Visits' }, '90 20 50'],
    ['Date,Sales,Cost,Order ID', { zeroCost: true, orderPerRow: true }, '90 0 1'],
    ['Date,Sales,Sales,Cost,Orders', { salesColumn: '#3' }, '80 70 60'],
    ['Date,Price,Cost,Qty,Orders', { unitPriceColumn: 'Price', unitCostColumn: 'Cost' }, '6300 5600 60'],
    ['Date,Price,Profit,Litres,Orders', { unitPriceColumn: 'Price', quantityColumn: 'Litres' }, '6300 6220 60'],
  ])('%s with %j', async (header, options, expectedFigures) => {
    expect((await readHeader(header, options)).lines).toEqual([`2024-03-13 ${expectedFigures}`]);
  });

  test('one error names every missing or ambiguous column, its option and the headers', async () => {
    await expect(readHeader('When,Sales,Net sales')).rejects.toThrow(
      joinLines(
        'No date column was found. Name it with --date-column.',
        'Several columns match --sales-column: "Sales" (#2), "Net sales" (#3). Choose one by name or position with --sales-column.',
        'No cost or profit column was found. Name one with --cost-column, --profit-column or --unit-cost-column, or pass --zero-cost to accept a margin of 100%.',
        'No order id or order count column was found. Name one with --order-id-column or --orders-column, or pass --order-per-row.',
        'The headers are "When", "Sales", "Net sales".',
      ),
    );
  });

  test.each([
    [{ salesColumn: 'Net' }, '--sales-column: there is no column "Net". The headers are "Date", "Order ID"'],
    [{ salesColumn: 'Cost', costColumn: 'Cost' }, 'another option already names column "Cost"'],
    [{ unitCostColumn: 'Cost' }, 'No quantity column was found. Name it with --quantity-column.'],
    [{ dimensions: ['Town'] }, '--dimensions: there is no column "Town"'],
    [{ dimensions: ['Region', 'region'] }, 'is listed twice'],
    [{ dimensions: ['Order ID'] }, 'already holds the date, an amount or the orders'],
  ])('refuses %j', async (options, message) => {
    await expect(readHeader(LINE_HEADER, options)).rejects.toThrow(message);
  });
});

describe('a column that means something else than its name is refused', () => {
  const buildFile = (header, rows) =>
    joinLines(
      `Date,${header}`,
      rows.map((row) => `2024-03-13,${row}`),
    );
  const quantities = [1, 2, 1, 5, 10, 3];

  test("the cost of one unit, but not a line's cost", async () => {
    const buildCostFile = (getCost) =>
      buildFile(
        'Order ID,Quantity,Sales,Cost',
        quantities.map((quantity, index) => [index, quantity, quantity * 20, getCost(quantity)]),
      );
    await expect(readSales(buildCostFile(() => 12))).rejects.toThrow('looks like the cost of one unit');
    expect(
      await readLines(
        buildCostFile(() => 12),
        { unitCostColumn: 'Cost' },
      ),
    ).toEqual(await readLines(buildCostFile((quantity) => quantity * 12)));
    expect(
      await readLines(
        buildCostFile(() => 12),
        { costColumn: 'Cost' },
      ),
    ).toContain('2024-03-13 200 12 4');
  });

  test("an order's total on each of its lines, but not equal lines in some orders", async () => {
    const rows = ['A1,50,20', 'A1,50,10', 'A2,30,5', 'A2,30,5'];
    const content = buildFile('Order ID,Total,Cost', rows);
    await expect(readSales(content)).rejects.toThrow('has the same amount on every line of an order');
    expect(await readLines(content, { keepRepeatedTotals: true })).toHaveLength(4);
    expect(await readLines(buildFile('Order ID,Total,Cost', [...rows, 'A2,8,5']))).toHaveLength(5);
  });

  test('costs as negative amounts', async () => {
    const content = buildFile('Sales,Cost,Orders', ['100,-60,1']);
    await expect(readSales(content)).rejects.toThrow('adds up to a negative cost');
    expect(await readLines(content, { costColumn: 'Cost' })).toEqual(['2024-03-13 100 -60 1']);
  });

  test('a receipt number that most rows lack', async () => {
    const content = buildFile('Receipt,Sales,Cost', ['R1,10,5', ',21,5', 'N/A,32,5']);
    await expect(readSales(content)).rejects.toThrow('"Receipt" is blank in 2 rows (the first on line 3)');
    expect((await readSales(content, { orderIdColumn: 'Receipt' })).notices).toEqual([
      'Counted 2 rows without an order id (the first on line 3) as one order each.',
    ]);
  });
});

describe("a first import's dimensions", () => {
  const getNames = ({ dimensions }) => dimensions.map(({ name }) => name);

  test("have usual names, and are never people's names", async () => {
    const header = 'Date,Sales,Cost,Orders,Customer Name,Sales Rep,Email,CHANNEL,Store,Store Name,Region';
    expect(getNames(await readHeader(header))).toEqual(['Region', 'CHANNEL', 'Store Name']);
  });

  test('are at most six, without constant or very detailed columns', async () => {
    const header = 'Date,Sales,Cost,Order ID,Country,City,Region,Channel,Category,Segment,Store,Vendor,Brand';
    const rows = Array.from(
      { length: 201 },
      (_, index) => `2024-03-13,1,0,${index},US,${index}${`,${index % 2}`.repeat(7)}`,
    );
    const result = await readSales(joinLines(header, rows));
    expect(getNames(result)).toEqual(['Region', 'Channel', 'Category', 'Segment', 'Store', 'Vendor']);
    expect(result.notices).toEqual([
      'Not used as dimensions: "Country" (a single value), "Brand" (beyond the first 6), "City" (over 200 values). See --dimensions.',
    ]);
  });
});
