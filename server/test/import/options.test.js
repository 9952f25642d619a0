import { describe, expect, test } from 'vitest';
import { createTestWorkspace } from '../support/fixtures.js';
import { setUpImportTarget } from './importTarget.js';
import { joinLines, LINE_HEADER } from './readSales.js';

const target = setUpImportTarget();

const ROWS = ['2025-06-01,A1,West,100,60', '2025-06-02,A2,West,30,10', '2025-06-02,A3,East,45,20'];
const DAYS = ['2025-06-01 100 60 1', '2025-06-02 75 30 2'];
const OVERLAPPING_ROWS = ['2025-06-02,B1,North,7,3', '2025-06-03,B2,West,9,4'];

async function expectRefusal(rows, options, message) {
  const storedRows = await target.dumpWorkspace();
  await expect(target.importLines(rows, options)).rejects.toThrow(message);
  expect(await target.dumpWorkspace()).toEqual(storedRows);
}

describe('dates that already have data', () => {
  test('are refused without an option', async () => {
    await target.importLines(ROWS);
    await expectRefusal(OVERLAPPING_ROWS, {}, /already has other data for 2025-06-02\. Use --replace .* or --append/);
  });

  test('--replace replaces only the dates in the file and reports what it removed', async () => {
    await target.importLines(ROWS);
    const { removed } = await target.importLines(['2025-05-31,B0,West,1,1', ...OVERLAPPING_ROWS], { replace: true });
    expect(removed).toMatchObject({ dateCount: 1, sales: 75, cost: 30, orderCount: 2 });
    expect(await target.listDays()).toEqual(['2025-05-31 1 1 1', DAYS[0], '2025-06-02 7 3 1', '2025-06-03 9 4 1']);
  });

  test('--replace clears a date whose orders have all been cancelled', async () => {
    await target.importLines(ROWS);
    const content = joinLines(`${LINE_HEADER},Status`, `${ROWS[0]},Cancelled`);
    const result = await target.importContent(content, { replace: true, skipCancelled: true });
    expect(result).toMatchObject({ rowCount: 0, sales: 0, orderCount: 0, removed: { sales: 100 } });
    expect(await target.listDays()).toEqual(['2025-06-01 0 0 0', DAYS[1]]);
  });

  test('--append adds to them, once however often it runs', async () => {
    await target.importLines(ROWS);
    for (const rows of [OVERLAPPING_ROWS, OVERLAPPING_ROWS, ROWS]) await target.importLines(rows, { append: true });
    expect(await target.listDays()).toEqual([DAYS[0], '2025-06-02 82 33 3', '2025-06-03 9 4 1']);
  });

  test.each([
    ['a newer version of a loaded file', [...ROWS, ...OVERLAPPING_ROWS], {}],
    ['a longer version of a loaded day', [...ROWS.slice(1), OVERLAPPING_ROWS[0]], {}],
    ['a loaded file with another mapping', ROWS, { dimensions: [] }],
  ])('--append refuses %s', async (_, rows, options) => {
    await target.importLines(ROWS);
    await expectRefusal(rows, { ...options, append: true }, '--append would count them twice');
  });

  test.each([{}, { append: true }, { replace: true }])(
    'a loaded file changes nothing with %j, even saved anew',
    async (options) => {
      await target.importLines(ROWS);
      const storedRows = await target.dumpWorkspace();
      const content = joinLines(LINE_HEADER, ROWS.toReversed())
        .toUpperCase()
        .replaceAll(',', ';')
        .replace('100', '100,00');
      expect(await target.importContent(content, options)).toMatchObject({
        rowCount: 3,
        changedDateCount: 0,
        removed: null,
      });
      expect(await target.dumpWorkspace()).toEqual(storedRows);
    },
  );

  test('a growing export adds its new dates without an option', async () => {
    await target.importLines(ROWS);
    expect((await target.importLines([...ROWS, OVERLAPPING_ROWS[1]])).changedDateCount).toBe(1);
    expect(await target.listDays()).toEqual([...DAYS, '2025-06-03 9 4 1']);
  });

  test.each([{ replace: true }, { append: true }])(
    '--replace restores a file after another import with %j',
    async (options) => {
      await target.importLines(ROWS);
      await target.importLines(OVERLAPPING_ROWS[0], options);
      await target.importLines(ROWS, { replace: true });
      expect(await target.listDays()).toEqual(DAYS);
    },
  );

  test('a bad last row leaves them as they were', async () => {
    await target.importLines(ROWS);
    const rows = [...Array(5000).fill(OVERLAPPING_ROWS[0]), '2025-06-02,B2,West,?,1'];
    await expectRefusal(rows, { replace: true }, 'Line 5002, column "Sales"');
  });
});

describe('dataEndDate, on 2025-06-15', () => {
  const YESTERDAY_ROW = '2025-06-14,C1,West,10,5';
  const TODAY_ROW = '2025-06-15,C2,West,2,1';
  const importForEndDate = async (rows, options) => (await target.importLines(rows, options)).dataEndDate;

  test("is a late feed's last date, and older history does not move it back", async () => {
    expect(await importForEndDate(ROWS)).toBe('2025-06-02');
    expect(await importForEndDate('2024-01-05,Z1,West,1,1')).toBe('2025-06-02');
    expect(await target.selectRows('SELECT data_start_date, data_end_date FROM workspaces WHERE id = $1')).toEqual([
      '2024-01-05 2025-06-02',
    ]);
  });

  test("stays before today's rows, which are stored, until --end-date includes them", async () => {
    expect(await target.importLines([YESTERDAY_ROW, TODAY_ROW])).toMatchObject({
      dataEndDate: '2025-06-14',
      notices: [expect.stringContaining("Today's rows (2025-06-15) are stored but not yet shown.")],
    });
    expect(await target.listDays()).toContain('2025-06-15 2 1 1');
    expect(await importForEndDate([YESTERDAY_ROW, TODAY_ROW], { endDate: '2025-06-15' })).toBe('2025-06-15');
  });

  test("is null while there are only today's rows", async () => {
    expect(await importForEndDate(TODAY_ROW)).toBeNull();
  });

  test('reaches a half-loaded day only when the rest of it arrives', async () => {
    await target.importLines([YESTERDAY_ROW, TODAY_ROW]);
    target.now = '2025-06-16T03:00:00Z';
    expect(await importForEndDate([YESTERDAY_ROW, TODAY_ROW], { replace: true })).toBe('2025-06-14');
    expect(await importForEndDate([TODAY_ROW, '2025-06-15,C3,West,8,4'], { replace: true })).toBe('2025-06-15');
  });

  test('--end-date includes last days without sales, or hides unfinished ones', async () => {
    expect(await importForEndDate(ROWS, { endDate: '2025-06-01' })).toBe('2025-06-01');
    expect(await importForEndDate(ROWS, { endDate: '2025-06-08' })).toBe('2025-06-08');
  });

  test('a gap between two files gets a notice', async () => {
    await target.importLines(ROWS);
    expect((await target.importLines(YESTERDAY_ROW)).notices).toEqual([
      'No file has had rows for 11 dates from 2025-06-03 to 2025-06-13: sales there read as 0.',
    ]);
  });

  test("today is the date in the workspace's time zone", async () => {
    const rows = [TODAY_ROW, '2025-06-16,C3,West,1,1'];
    await expectRefusal(rows, {}, '"2025-06-16" is in the future: today is 2025-06-15 in UTC');
    target.workspace = await createTestWorkspace(target.context, { timeZone: 'Pacific/Kiritimati' });
    expect(await importForEndDate(rows)).toBe('2025-06-15');
  });
});

describe('dimensions', () => {
  const CHANNEL_FILE = 'Date,Order ID,Channel,Sales,Cost\n2025-06-03,B1,Online,9,4';
  const listDimensions = () =>
    target.selectRows('SELECT name, is_active FROM dimensions WHERE workspace_id = $1 ORDER BY id');

  test("default to the workspace's, whatever else a later file has", async () => {
    await target.importLines(ROWS);
    const content = 'Date,Order ID,Channel,REGION,Sales,Cost\n2025-06-03,B1,Online,West,9,4';
    expect((await target.importContent(content)).dimensions).toEqual(['Region']);
  });

  test('a file that lacks one needs --dimensions', async () => {
    await target.importLines(ROWS);
    await expect(target.importContent(CHANNEL_FILE)).rejects.toThrow(/has the dimension "Region".*--dimensions/);
    await target.importContent(CHANNEL_FILE, { dimensions: ['channel'] });
    expect(await listDimensions()).toEqual(['Region false', 'Channel true']);
  });

  test('older history with other columns leaves the defaults alone', async () => {
    await target.importContent(CHANNEL_FILE);
    await target.importLines(ROWS, { dimensions: ['Region'] });
    expect(await listDimensions()).toEqual(['Channel true', 'Region false']);
  });
});

test('--dry-run gives the result of the import and stores nothing', async () => {
  await target.importLines(ROWS);
  const storedRows = await target.dumpWorkspace();
  expect((await target.importLines(OVERLAPPING_ROWS, { dryRun: true })).notices[0]).toMatch('would be refused');
  const result = await target.importLines(OVERLAPPING_ROWS, { dryRun: true, replace: true });
  expect(await target.dumpWorkspace()).toEqual(storedRows);
  expect(result).toEqual(await target.importLines(OVERLAPPING_ROWS, { replace: true }));
});

test.each([
  [{ replace: true, append: true }, '--replace and --append cannot be used together.'],
  [{ skipCancelled: true, keepCancelled: true }, '--skip-cancelled and --keep-cancelled cannot'],
  [{ costColumn: 'Cost', profitColumn: 'Cost' }, '--cost-column and --profit-column cannot'],
  [{ orderIdColumn: 'Order ID', orderPerRow: true }, '--order-id-column and --order-per-row cannot'],
  [{ quantityColumn: 'Cost' }, '--quantity-column needs --unit-price-column or --unit-cost-column.'],
  [{ decimalSeparator: 'comma' }, '--decimal-separator must be "." or ","'],
  [{ dateFormat: 'dd/mm/yyyy' }, 'a year, a month (MM) and a day'],
  [{ dateFormat: 'dd/MM/yyyy' }, '"2025-06-01" does not match --date-format dd/MM/yyyy'],
  [{ encoding: 'ansi' }, '--encoding "ansi" is unknown'],
  [{ sheet: '1' }, '--sheet applies only to an XLSX workbook'],
  [{ endDate: '2025-02-30' }, '--end-date "2025-02-30" must be a date'],
  [{ endDate: '2025-06-16' }, '--end-date 2025-06-16 is in the future'],
])('refuses %j', (options, message) => expectRefusal(ROWS, options, message));
