import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createTestWorkspace } from '../support/fixtures.js';
import { importRows } from '../support/importRows.js';
import { setUpImportTarget } from './importTarget.js';

const target = setUpImportTarget();

const SEGMENT_LABELS = `(
  SELECT coalesce(string_agg(label, '+' ORDER BY dimension_id), 'mixed') FROM dimension_values
  WHERE workspace_id = $1 AND dimension_values.id = ANY(value_ids))`;

const selectSorted = async (text) => (await target.selectRows(text)).sort();

const listValuePoints = () =>
  selectSorted(`
    SELECT date, label, sales::float8, cost::float8, orders
    FROM dimension_points JOIN dimension_values USING (workspace_id) WHERE workspace_id = $1 AND id = value_id`);

const listCombinationPoints = () =>
  selectSorted(`
    SELECT date, ${SEGMENT_LABELS}, sales::float8, cost::float8, round(orders::numeric, 6)::float8
    FROM combination_points JOIN combinations USING (workspace_id) WHERE workspace_id = $1 AND id = combination_id`);

test('an order with lines in two segments is one order in the total and one in each segment', async () => {
  await target.importLines(['2025-06-01,A1,West,10,5', '2025-06-01,A1,East,20,5', '2025-06-02,A1,East,1,1']);
  expect(await target.listDays()).toEqual(['2025-06-01 30 10 1', '2025-06-02 1 1 1']);
  expect(await listValuePoints()).toEqual([
    '2025-06-01 East 20 5 1',
    '2025-06-01 West 10 5 1',
    '2025-06-02 East 1 1 1',
  ]);
  expect(await listCombinationPoints()).toContain('2025-06-01 East 20 5 0.5');
});

test('refund lines reduce sales, in exact decimal arithmetic', async () => {
  const rows = ['2025-06-01,A1,West,0.1,0', '2025-06-01,A2,West,0.2,0', '2025-06-01,A3,West,(0.25),0'];
  expect(await target.importLines(rows)).toMatchObject({ sales: 0.05, orderCount: 3 });
});

test('blank values are "(not set)", and spellings that differ in case or spacing are one value', async () => {
  const buildRows = (date, values) => values.map((value, index) => `${date},${index},"${value}",1,0`);
  await target.importLines(
    buildRows('2025-06-01', ['POLK', 'POLK', 'Polk ', '', 'NULL', 'Des  Moines', 'des\u00a0moines']),
  );
  await target.importLines(buildRows('2025-06-02', ['polk', 'Caf\u00e9', 'Cafe\u0301']));
  expect(await listValuePoints()).toEqual([
    '2025-06-01 (not set) 2 0 2',
    '2025-06-01 Des Moines 2 0 2',
    '2025-06-01 POLK 3 0 3',
    '2025-06-02 Café 2 0 2',
    '2025-06-02 POLK 1 0 1',
  ]);
});

test('SQL and COPY syntax stays text, and order ids and other columns are not stored', async () => {
  const text = "'); DROP TABLE kpi_points; -- \\N $1";
  const rows = ['\\.', '"secret\t1"', '"secret\n2"', 'secret\\t1'].map((id) => `2025-06-01,${id},${text},1,0,secret`);
  await target.importContent([`Date,Order ID,${text},Sales,Cost,Customer`, ...rows].join('\n'), { dimensions: [text] });
  expect(await listValuePoints()).toEqual([`2025-06-01 ${text} 4 0 4`]);
  expect((await target.dumpWorkspace()).join()).not.toContain('secret');
});

test("keeps each day's largest sale, profit and loss, also across --append", async () => {
  const buildRows = (rows) => rows.map((row) => `2025-06-01,${row}`);
  await target.importLines(buildRows(['A1,West,60,55', 'A1,East,50,45', 'A2,West,100,20', 'A3,East,10,12']));
  await target.importLines(buildRows(['B1,North,5,30', 'B2,North,70,10']), { append: true });
  expect(
    await selectSorted(`SELECT kind, sales, cost, ${SEGMENT_LABELS} FROM extreme_orders WHERE workspace_id = $1`),
  ).toEqual(['loss 5 30 North', 'profit 100 20 West', 'sale 110 100 mixed']);
});

test("deleting a workspace deletes its rollups, and no other workspace's", async () => {
  const otherWorkspace = target.workspace;
  await target.importLines('2025-06-01,A1,West,10,5');
  const otherRows = await target.dumpWorkspace();
  target.workspace = await createTestWorkspace(target.context);
  await target.importLines('2025-06-01,A1,East,20,5', { replace: true });
  await target.selectRows('DELETE FROM workspaces WHERE id = $1');
  expect(await target.dumpWorkspace()).toEqual([]);
  target.workspace = otherWorkspace;
  expect(await target.dumpWorkspace()).toEqual(otherRows);
});

/** Sums `lines` by the key that `getKey` returns, in the format of `selectRows`. */
function sumLines(lines, getKey, countOrders = (group) => new Set(group.map(({ orderId }) => orderId)).size) {
  return [...new Set(lines.map(getKey))].map((key) => {
    const group = lines.filter((line) => getKey(line) === key);
    const sumField = (field) => group.reduce((sum, line) => sum + line[field], 0);
    return `${key} ${sumField('sales')} ${sumField('cost')} ${countOrders(group)}`;
  });
}

test('after any sequence of --replace and --append, every rollup equals the sum of the remaining lines', async () => {
  const lineArbitrary = fc.record({
    date: fc.constantFrom('2025-06-01', '2025-06-02', '2025-06-03'),
    orderId: fc.nat(2),
    region: fc.constantFrom('East', 'West'),
    channel: fc.constantFrom('Online', 'Retail'),
    sales: fc.integer({ min: -100, max: 900 }),
    cost: fc.integer({ min: -50, max: 500 }),
  });
  const importArbitrary = fc.record({ replace: fc.boolean(), rows: fc.array(lineArbitrary, { minLength: 1 }) });

  async function checkSequence(imports) {
    target.workspace = await createTestWorkspace(target.context);
    let lines = [];
    for (const [index, { replace, rows }] of imports.entries()) {
      const newLines = rows.map((row) => ({ ...row, orderId: `${index}-${row.orderId}` }));
      await importRows(target.context, target.workspace, newLines, { replace, append: !replace });
      const isReplaced = (line) => replace && newLines.some(({ date }) => date === line.date);
      lines = [...lines.filter((line) => !isReplaced(line)), ...newLines];
    }
    const countLines = (line) =>
      lines.filter(({ date, orderId }) => date === line.date && orderId === line.orderId).length;
    const sumShares = (group) => Number(group.reduce((sum, line) => sum + 1 / countLines(line), 0).toFixed(6));

    expect(await target.listDays()).toEqual(sumLines(lines, ({ date }) => date).sort());
    expect(await listValuePoints()).toEqual(
      ['region', 'channel'].flatMap((name) => sumLines(lines, (line) => `${line.date} ${line[name]}`)).sort(),
    );
    expect(await listCombinationPoints()).toEqual(
      sumLines(lines, ({ date, region, channel }) => `${date} ${region}+${channel}`, sumShares).sort(),
    );
  }
  const sequenceArbitrary = fc.array(importArbitrary, { minLength: 2, maxLength: 4 });
  await fc.assert(fc.asyncProperty(sequenceArbitrary, checkSequence), { seed: 7, numRuns: 10 });
});
