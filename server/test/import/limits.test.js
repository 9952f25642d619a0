import { truncate } from 'node:fs/promises';
import { constants, deflateRawSync } from 'node:zlib';
import { zipSync } from 'fflate';
import { expect, test } from 'vitest';
import { MAX_DIMENSION_VALUES, MAX_FILE_BYTES, MAX_LINE_BYTES, MAX_UNPACKED_BYTES } from '../../src/import/limits.js';
import { importSales } from '../../src/services/salesImport.js';
import { runWithFile } from '../support/importRows.js';
import { setUpImportTarget } from './importTarget.js';
import { DAILY_HEADER, joinLines, LINE_HEADER } from './readSales.js';
import { buildWorkbook, replaceSheetXml } from './workbooks.js';

const target = setUpImportTarget();

const ROW = '2024-03-13,A1,West,10,5';

test('file size', async () => {
  await runWithFile(LINE_HEADER, async (filePath) => {
    // The file is sparse.
    await truncate(filePath, MAX_FILE_BYTES + 1);
    await expect(importSales(target.context, { workspace: target.workspace, filePath })).rejects.toThrow(
      'over the file size limit of 10,240 MB',
    );
  });
});

test("a workbook's unpacked size, whatever the archive declares", async () => {
  const blockBytes = 2 ** 20;
  const block = deflateRawSync(Buffer.alloc(blockBytes), { finishFlush: constants.Z_FULL_FLUSH });
  const data = Buffer.concat([...Array(MAX_UNPACKED_BYTES / blockBytes).fill(block), deflateRawSync('end')]);
  // A local file header has the packed size at byte 18 and the unpacked size at byte 22, and ends with the name at 30.
  const header = Buffer.from(zipSync({ a: new Uint8Array(100) })).subarray(0, 31);
  header.writeUInt32LE(data.length, 18);
  for (const declaredBytes of [MAX_UNPACKED_BYTES + 1, 100]) {
    header.writeUInt32LE(declaredBytes, 22);
    await expect(target.importContent(Buffer.concat([header, data]))).rejects.toThrow('over the unpacked size limit');
  }
});

test.each([
  ['cells', '<row r="400000"><c r="XFD400000"><v>1</v></c></row>', 'cells in its used ranges'],
  ['rows', '<row r="500001"><c r="A500001"><v>1</v></c></row>', 'limit of 500,000 rows per sheet'],
  ['empty rows', '<row r="900000000"/>', 'limit of 500,000 rows per sheet'],
])("a workbook's %s", async (_, rowXml, message) => {
  const bytes = await buildWorkbook({ Sales: [LINE_HEADER.split(',')] });
  await expect(target.importContent(replaceSheetXml(bytes, '</sheetData>', `${rowXml}$&`))).rejects.toThrow(message);
});

test('values per dimension', async () => {
  const rows = Array.from({ length: MAX_DIMENSION_VALUES + 1 }, (_, index) => ROW.replace('West', index));
  await expect(target.importLines(rows, { dimensions: ['Region'] })).rejects.toThrow(
    'Column "Region" is over the limit of 50,000 values per dimension.',
  );
});

test.each([
  ['line length, in text', [ROW, ROW + 'x'.repeat(2 * MAX_LINE_BYTES)], 'line length limit of 1 MB'],
  ['line length, in delimiters', [ROW, ROW + ','.repeat(2 * MAX_LINE_BYTES)], 'line length limit of 1 MB'],
  [
    'line length, in an open quotation',
    [ROW, `"${'text\n'.repeat(MAX_LINE_BYTES / 4)}`],
    /line 3 .* line length limit/,
  ],
  ['value length', ROW.replace('West', 'x'.repeat(301)), 'value length limit of 300 characters'],
  ['amount', ROW.replace('10', '1'.repeat(16)), 'amount limit of 15 digits'],
  ['amount, with an exponent', ROW.replace('10', '1e999'), 'amount limit of 15 digits'],
  ['date range', ROW.replace('2024', '1979'), 'date range limit of 1980-01-01'],
])('%s', async (_, rows, message) => {
  await expect(target.importLines(rows)).rejects.toThrow(message);
});

test('dimensions', async () => {
  await expect(target.importLines(ROW, { dimensions: [...'abcdefg'] })).rejects.toThrow('limit of 6 dimensions');
});

test('orders a day, in one file or appended', async () => {
  const importOrders = (orders) =>
    target.importContent(joinLines(DAILY_HEADER, `2024-03-13,1,1,${orders}`), { append: true });
  await expect(importOrders(1_000_000_001)).rejects.toThrow('limit of 1,000,000,000 orders a day');
  await importOrders(1_000_000_000);
  await expect(importOrders(1)).rejects.toThrow('limit of 1,000,000,000 orders a day');
});

test('values at the limits are stored exactly', async () => {
  const label = Array.from({ length: 300 }, (_, index) => String.fromCodePoint(0x4e00 + index * 37)).join('');
  await target.importLines(`1980-01-01,A1,${label},999999999999999.99,0.000001`);
  expect(
    await target.selectRows(
      `SELECT date, label, sales, cost FROM dimension_points JOIN dimension_values USING (workspace_id)
       WHERE workspace_id = $1`,
    ),
  ).toEqual([`1980-01-01 ${label} 999999999999999.99 0.000001`]);
});
