import { addDays } from '@daymark/common/calendar';
import { PERIODS } from '@daymark/common/periods';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { scenarioDetailSchema } from '../../src/scenarios/replySchemas.js';
import { importRows } from '../support/importRows.js';
import { createGrantedScenarios } from '../support/scenarios.js';
import { createOracle, listAllWidgets } from './rawLineOracle.js';
import { setUpScenarioApi } from './scenarioApi.js';

const END_DATE = '2024-03-10';
const fixture = setUpScenarioApi();

/** Appends each of `batches` to a new workspace. Returns `getScenario(period)` for a scenario with `widgets`. */
async function createScenario(batches, widgets) {
  const { context, user } = fixture;
  const workspace = await fixture.createWorkspace();
  const importBatches = async (selectedBatches) => {
    for (const rows of selectedBatches) await importRows(context, workspace, rows, { append: true });
  };
  await importBatches(batches.slice(0, 1));
  const [{ id }] = await createGrantedScenarios(
    context,
    { workspace, user },
    { Group: [{ name: 'Scenario', widgets }] },
  );
  await importBatches(batches.slice(1));
  return async (period = '7d') =>
    scenarioDetailSchema.strict().parse(await fixture.getJson(`/scenarios/${id}?period=${period}`));
}

async function getWidgetData(batches, ...widgets) {
  const getScenario = await createScenario(batches, widgets);
  return (await getScenario()).widgets.map(({ data }) => data);
}

const createStoreWidget = (type, metric) => ({ type, metric, dimension: 'Store' });
const createStoreLines = (count, getFields) =>
  Array.from({ length: count }, (_, index) => ({ date: END_DATE, Store: `S${index}`, cost: 0, ...getFields(index) }));

const lineArbitrary = fc.record({
  date: fc.oneof(fc.nat(13), fc.nat(70), fc.nat(800)).map((dayCount) => addDays(END_DATE, -dayCount)),
  orderId: fc.nat(2),
  sales: fc.integer({ min: -5000, max: 90_000 }).map((cents) => cents / 100),
  cost: fc.nat(60_000).map((cents) => cents / 100),
  Store: fc.nat(14).map((index) => `S${index}`),
});
const sampleLines = (seed, getOrderId) =>
  fc
    .sample(fc.noBias(lineArbitrary), { seed, numRuns: 200 })
    .map((line, index) => ({ ...line, orderId: `${seed}-${getOrderId(line, index)}` }));
const sampleSharedOrders = (seed) => sampleLines(seed, (line) => line.orderId);

test.each([
  ['one line per order', [sampleLines(1, (_, index) => index)]],
  ['orders that span stores', [sampleSharedOrders(2), sampleSharedOrders(3)]],
  [
    'lines appended without the dimension',
    [sampleSharedOrders(4), sampleSharedOrders(5).map(({ Store, ...line }) => line)],
  ],
])('every widget agrees with plain SQL over %s', async (_, batches) => {
  const getScenario = await createScenario(batches, listAllWidgets(['Store']));
  const assertWidget = await createOracle(fixture.context.pool, batches.flat());
  for (const period of PERIODS) {
    const scenario = await getScenario(period);
    expect(scenario.widgets).toHaveLength(32);
    for (const widget of scenario.widgets) await assertWidget(widget, scenario);
  }
});

test('a chart shows the largest values and "Other", and a table shows every value', async () => {
  const lines = createStoreLines(10, (index) => ({ sales: index === 0 ? -1000 : index * 10 }));
  const [bar, table] = await getWidgetData(
    [lines],
    createStoreWidget('bar', 'sales'),
    createStoreWidget('table', 'sales'),
  );
  expect(bar.rows.map(({ label }) => label)).toEqual(['S9', 'S8', 'S7', 'S6', 'S5', 'S4', 'S0', 'Other']);
  expect(bar).toMatchObject({ omittedCount: 3, total: { value: -550 } });
  expect(table.rows).toHaveLength(10);
});

test('a ratio chart selects by sales, and its "Other" is a ratio of sums', async () => {
  const smallStores = [
    { sales: 100, cost: 10 },
    { sales: 900, cost: 810 },
  ];
  const lines = createStoreLines(9, (index) => smallStores[index] ?? { sales: 5000, cost: 4000 });
  const [{ rows }] = await getWidgetData([lines], createStoreWidget('bar', 'marginPct'));
  expect(rows.at(-1)).toMatchObject({ kind: 'other', value: 18 });
});

test('an order in several rows counts in each, and the chart has no "Other"', async () => {
  const lines = createStoreLines(10, () => ({ orderId: 'A', sales: 10 }));
  const [orders, sales] = await getWidgetData(
    [lines],
    createStoreWidget('bar', 'orders'),
    createStoreWidget('bar', 'sales'),
  );
  expect(orders).toMatchObject({ total: { value: 1 }, hasSharedOrders: true, omittedCount: 3 });
  expect(orders.rows.map(({ kind, value }) => [kind, value])).toEqual(Array(7).fill(['value', 1]));
  expect(sales.rows.at(-1)).toMatchObject({ kind: 'other', value: 30 });
});

test('a table lists a value that only the prior period has', async () => {
  const lines = createStoreLines(2, (index) => ({ date: addDays(END_DATE, -7 * index), sales: 10 }));
  const [{ rows }] = await getWidgetData([lines], createStoreWidget('table', 'sales'));
  expect(rows).toEqual([
    { kind: 'value', label: 'S0', value: 10, priorValue: 0, deltaPct: null },
    { kind: 'value', label: 'S1', value: 0, priorValue: 10, deltaPct: -100 },
  ]);
});

test('rows have no change when the dimension is missing from part of the prior period', async () => {
  const batches = [createStoreLines(1, () => ({ sales: 10 })), [{ date: addDays(END_DATE, -7), sales: 8, cost: 0 }]];
  const [table] = await getWidgetData(batches, createStoreWidget('table', 'sales'));
  expect(table).toMatchObject({ isDimensionPartial: true, total: { value: 10, deltaPct: 25 } });
  expect(table.rows).toEqual([{ kind: 'value', label: 'S0', value: 10, priorValue: null, deltaPct: null }]);
});

test('a widget whose dimension is gone has no data, and the other widgets do', async () => {
  const batches = [
    createStoreLines(1, () => ({ date: '2024-01-01', sales: 1 })),
    [{ date: END_DATE, sales: 8, cost: 0 }],
  ];
  const widgetData = await getWidgetData(batches, createStoreWidget('bar', 'sales'), { type: 'kpi', metric: 'sales' });
  expect(widgetData).toMatchObject([null, { value: 8 }]);
});

test('a scenario opens before the first import', async () => {
  const getScenario = await createScenario([], [{ type: 'line', metric: 'sales' }]);
  expect(await getScenario()).toMatchObject({ hasData: false, widgets: [{ type: 'line', data: null }] });
});
