// Invented rows in the layouts that shops, ledgers and spreadsheets export.
import { expect, test } from 'vitest';
import { readLines } from './readSales.js';

const EXPORTS = [
  {
    name: "Shopify orders, with the order's amounts on its first line",
    content: `Name,Financial Status,Currency,Subtotal,Total,Created at,Lineitem quantity,Lineitem price,Notes,Receipt Number
#1002,paid,USD,50.00,59.00,2024-03-14 23:09:58 -0400,1,20.00,"Leave at the door,
thanks",
#1002,,,,,2024-03-14 23:09:58 -0400,2,15.00,,
#1001,paid,USD,20.00,26.60,2024-03-13 10:09:58 -0400,1,20.00,,`,
    workspace: { timeZone: 'America/New_York' },
    refusal: '"Subtotal" (#4), "Total" (#5)',
    options: { salesColumn: 'Subtotal', orderIdColumn: 'Name', blankAsZero: true, zeroCost: true },
    expectedLines: ['2024-03-14 50 0 #1002', '2024-03-14 0 0 #1002', '2024-03-13 20 0 #1001'],
  },
  {
    name: "WooCommerce orders, with the order's total on every line",
    content: `Order Number,Order Date,Order Total,Item Name,Quantity,Item Cost,Cost of goods
101,2024-03-13 10:00,50,Mug,1,20,8
101,2024-03-13 10:00,50,Cap,2,15,11`,
    refusal: '"Order Total" has the same amount on every line of an order',
    options: { unitPriceColumn: 'Item Cost' },
    expectedLines: ['2024-03-13 20 8 101', '2024-03-13 30 11 101'],
  },
  {
    name: 'a QuickBooks detail report, with headings and subtotals',
    content: `Example Ltd,,,,,,
Sales by Product/Service Detail,,,,,,
"March 1-31, 2024",,,,,,

,Date,Transaction Type,Num,Qty,Amount,Balance
Design,,,,,,
,03/13/2024,Invoice,1007,10.00,750.00,750.00
,03/14/2024,Sales Receipt,1008,4.50,337.50,"1,087.50"
Total for Design,,,,14.50,"$ 1,087.50",
Pumps,,,,,,
,03/14/2024,Credit Memo,1009,-1.00,-15.00,-15.00
Total for Pumps,,,,-1.00,-$ 15.00,
TOTAL,,,,13.50,"$ 1,072.50",

"Accrual Basis Tuesday, April 2, 2024 10:15 AM GMT-07:00",,,,,,`,
    refusal: '--order-id-column',
    options: { orderIdColumn: 'Num', zeroCost: true },
    expectedLines: ['2024-03-13 750 0 1007', '2024-03-14 337.5 0 1008', '2024-03-14 -15 0 1009'],
  },
  {
    name: 'Xero invoices',
    content: `*InvoiceNumber,*InvoiceDate,*DueDate,Total,Quantity,UnitAmount,LineAmount,Currency
INV-1,13/03/2024,20/03/2024,120.0000,1.0000,60.0000,60.0000,GBP
INV-1,13/03/2024,20/03/2024,120.0000,2.0000,20.0000,40.0000,GBP`,
    workspace: { currency: 'GBP' },
    refusal: '"Total" (#4), "LineAmount" (#7)',
    options: { salesColumn: 'LineAmount', zeroCost: true },
    expectedLines: ['2024-03-13 60 0 INV-1', '2024-03-13 40 0 INV-1'],
  },
  {
    name: 'Square item details',
    content: `Date,Time,Time Zone,Category,Qty,Gross Sales,Discounts,Net Sales,Transaction ID
03/13/24,10:00:01,Pacific Time (US & Canada),Coffee,2.0,$9.00,-$0.50,$8.50,abc
03/14/24,10:00:01,Pacific Time (US & Canada),None,-1.0,($4.50),$0.25,($4.25),abd`,
    refusal: '"Gross Sales" (#6), "Net Sales" (#8)',
    options: { salesColumn: 'Net Sales', zeroCost: true },
    expectedLines: ['2024-03-13 8.5 0 abc', '2024-03-14 -4.25 0 abd'],
  },
  {
    name: 'an SAP list, with borders and starred subtotals',
    content: `14.03.2024          Dynamic List Display          1
------------------------------------------------------------
|  |Billing Date|Billing Document| Net value |    Cost |Curr.|
|----------------------------------------------------------|
|  |13.03.2024  |0090000001      |  1.200,50 |  700,00 |EUR  |
|  |13.03.2024  |0090000002      |    200,00-|  100,00-|EUR  |
|* |13.03.2024  |                |  1.000,50 |  600,00 |EUR  |
|  |14.03.2024  |0090000003      |     30,00 |   12,00 |EUR  |
|  |14.03.2024  |0090000003      |     15,00 |    6,00 |EUR  |
|  |14.03.2024  |0090000004      |      5,00 |    2,00 |EUR  |
|* |14.03.2024  |                |     50,00 |   20,00 |EUR  |
|**|            |                |  1.050,50 |  620,00 |EUR  |
------------------------------------------------------------`,
    workspace: { currency: 'EUR' },
    expectedLines: [
      '2024-03-13 1200.5 700 0090000001',
      '2024-03-13 -200 -100 0090000002',
      '2024-03-14 30 12 0090000003',
      '2024-03-14 15 6 0090000003',
      '2024-03-14 5 2 0090000004',
    ],
  },
  {
    name: 'a compact pivot table, grouped by year and month',
    content: `Region,(All),,

Row Labels,Sum of Sales,Sum of Cost,Sum of Orders
2024,310,145,6
Mar,110,55,3
13/03/2024,100,50,2
14/03/2024,10,5,1
Apr,200,90,3
14/04/2024,200,90,3
Grand Total,310,145,6`,
    refusal: '--date-column',
    options: { dateColumn: 'Row Labels' },
    expectedLines: ['2024-03-13 100 50 2', '2024-03-14 10 5 1', '2024-04-14 200 90 3'],
  },
  {
    name: 'a French spreadsheet',
    content: `Date de commande;N° de commande;Région;Montant HT;Coût
13/03/2024;1;Sud;1\u202f234,50\u00a0€;1\u202f000\u00a0€
Total général;;;1\u202f234,50\u00a0€;1\u202f000\u00a0€`,
    workspace: { currency: 'EUR' },
    expectedLines: ['2024-03-13 1234.5 1000 1'],
  },
  {
    name: 'a German spreadsheet in the accounting format',
    content:
      'Datum;Umsatz;Kosten;Bestellungen\n13. Mrz 24; 1.234,50 € ;-12,00 € ;1.002\n14. Okt 24; 20,00 € ; 15,00 € ;1',
    workspace: { currency: 'EUR' },
    expectedLines: ['2024-03-13 1234.5 -12 1002', '2024-10-14 20 15 1'],
  },
  {
    name: 'the table that psql prints',
    content:
      '    date    | sales | cost | orders\n------------+-------+------+-------\n 2024-03-13 |  10.5 |    5 |      1\n(1 row)',
    expectedLines: ['2024-03-13 10.5 5 1'],
  },
];

test.each(EXPORTS)('reads $name', async ({ content, workspace, options, expectedLines }) => {
  expect(await readLines(content, { ...workspace, ...options })).toEqual(expectedLines);
});

test.each(EXPORTS.filter(({ options }) => options))(
  'does not guess at $name',
  async ({ content, workspace, refusal }) => {
    await expect(readLines(content, workspace)).rejects.toThrow(refusal);
  },
);

test('refuses a pivot table that names each group only once', async () => {
  const content =
    'Region,Date,Sales,Cost,Orders\nEast,2024-03-13,100,50,2\n,2024-03-14,200,90,3\nEast Total,,300,140,5';
  await expect(readLines(content)).rejects.toThrow('Repeat All Item Labels');
  expect(await readLines(content.replace('\n,', '\nEast,'))).toHaveLength(2);
});
