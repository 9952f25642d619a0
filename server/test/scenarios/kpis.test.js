import { expect, test } from 'vitest';
import { kpiReplySchema } from '../../src/scenarios/replySchemas.js';
import { migrateSchema } from '../../src/services/schema.js';
import { importRows } from '../support/importRows.js';
import { setUpScenarioApi } from './scenarioApi.js';

const fixture = setUpScenarioApi();

async function createLoadedWorkspace(rows) {
  const workspace = await fixture.createWorkspace();
  await importRows(fixture.context, workspace, rows);
  return workspace;
}

const getKpis = async (workspace, query = '') =>
  kpiReplySchema.strict().parse(await fixture.getJson(`/kpis?ws=${workspace.id}${query}`));

const getValues = (series) => series.map(({ value }) => value);

test('compares the last 30 days with the 30 before by default', async () => {
  const workspace = await createLoadedWorkspace([
    { date: '2024-02-01', sales: 800, cost: 400, orders: 8 },
    { date: '2024-03-31', sales: 1000, cost: 600, orders: 4 },
  ]);
  expect(await getKpis(workspace)).toMatchObject({
    period: '30d',
    periodStart: '2024-03-02',
    periodEnd: '2024-03-31',
    priorStart: '2024-02-01',
    priorEnd: '2024-03-01',
    dataEndDate: '2024-03-31',
    isPriorPartial: false,
    hasData: true,
    kpis: {
      sales: { value: 1000, priorValue: 800, deltaPct: 25 },
      marginPct: { value: 40, priorValue: 50, deltaPct: -20 },
      orders: { value: 4, priorValue: 8, deltaPct: -50 },
      aov: { value: 250, priorValue: 100, deltaPct: 150 },
    },
  });
});

test('a day without rows is 0 for sales and a gap for margin, and a day before the first is a gap', async () => {
  const workspace = await createLoadedWorkspace([
    { date: '2024-03-08', sales: 100, cost: 10 },
    { date: '2024-03-10', sales: 900, cost: 810 },
  ]);
  const { kpis, isPriorPartial } = await getKpis(workspace, '&period=7d');
  expect(getValues(kpis.sales.series)).toEqual([null, null, null, null, 100, 0, 900]);
  expect(getValues(kpis.marginPct.series)).toEqual([null, null, null, null, 90, null, 10]);
  expect(kpis.marginPct.value).toBe(18);
  expect(isPriorPartial).toBe(true);
});

test('12m has twelve complete months, or each of their days', async () => {
  const workspace = await createLoadedWorkspace([
    { date: '2024-02-29', sales: 29, cost: 0 },
    { date: '2024-03-05', sales: 5, cost: 0 },
  ]);
  const monthlyReply = await getKpis(workspace, '&period=12m');
  const dailyReply = await getKpis(workspace, '&period=12m&granularity=day');
  expect(monthlyReply.kpis.sales.series).toHaveLength(12);
  expect(monthlyReply.kpis.sales.series.at(-1)).toEqual({ date: '2024-02-01', value: 29 });
  expect(dailyReply.kpis.sales.series).toHaveLength(366);
  expect(dailyReply.kpis.sales.series.at(-1)).toEqual({ date: '2024-02-29', value: 29 });
  expect(dailyReply.monthlyKpis).toEqual(monthlyReply.kpis);
  expect(await getKpis(workspace, '&period=7d&granularity=day')).toEqual(await getKpis(workspace, '&period=7d'));
});

test('a workspace or a period without rows has hasData false', async () => {
  expect(await getKpis(await fixture.createWorkspace())).toMatchObject({ dataEndDate: null, hasData: false });
  const workspace = await createLoadedWorkspace([{ date: '2024-03-05', sales: 5, cost: 0 }]);
  expect(await getKpis(workspace, '&period=12m')).toMatchObject({ dataEndDate: '2024-03-05', hasData: false });
});

test('each import updates the figures', async () => {
  const workspace = await createLoadedWorkspace([{ date: '2024-03-05', sales: 5, cost: 0 }]);
  await importRows(fixture.context, workspace, [{ date: '2024-03-06', sales: 6, cost: 0 }]);
  expect(await getKpis(workspace)).toMatchObject({ periodEnd: '2024-03-06', kpis: { sales: { value: 11 } } });
  await importRows(fixture.context, workspace, [{ date: '2024-03-05', sales: 50, cost: 0 }], { replace: true });
  expect((await getKpis(workspace)).kpis.sales.value).toBe(56);
});

test('migrate rebuilds the rollups of an earlier release', async () => {
  const workspace = await createLoadedWorkspace([{ date: '2024-03-05', sales: 5, cost: 0 }]);
  const expected = await getKpis(workspace);
  await fixture.context.pool.query(`UPDATE period_rollups SET kpis_json = '{}'`);
  await migrateSchema(fixture.context);
  expect(await getKpis(workspace)).toEqual(expected);
});

test.each(['period=90d', 'granularity=week', 'period=7d&period=30d'])('rejects %s', async (query) => {
  const workspace = await fixture.createWorkspace();
  const response = await fixture.sendRequest('GET', `/kpis?ws=${workspace.id}&${query}`);
  expect([response.statusCode, response.json().code]).toEqual([400, 'invalid_request']);
});
