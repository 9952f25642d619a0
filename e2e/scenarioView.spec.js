import { createTestWorkspace } from '@daymark/server/test/support/fixtures';
import { importRows } from '@daymark/server/test/support/importRows';
import { createGrantedScenarios } from '@daymark/server/test/support/scenarios';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getOption, openTab, recordRequests, signIn } from './support/appActions.js';
import { expect } from './support/fixtures.js';
import { test as sessionTest } from './support/sessionFixtures.js';
import { collectRowNames, listRowNames } from './support/tableActions.js';

// Store N sells N × 10 at a cost of 5. Each order has lines in two stores.
const LINES = Array.from({ length: 60 }, (_, index) => ({
  date: '2024-03-30',
  orderId: Math.floor(index / 2),
  Store: `Store ${index + 1}`,
  sales: (index + 1) * 10,
  cost: 5,
}));

const test = sessionTest.extend({
  async workspace({ server }, use) {
    const workspace = await createTestWorkspace(server);
    await importRows(server, workspace, [...LINES.map((line) => ({ ...line, date: '2024-01-31' })), ...LINES]);
    await use(workspace);
  },
  /** A function that signs in and opens a new scenario with the given widgets. */
  openScenario: ({ page, server, workspace, user }, use) =>
    use(async (...widgets) => {
      await createGrantedScenarios(server, { workspace, user }, { Sales: [{ name: 'Stores', widgets }] });
      await signIn(page, user);
      await openTab(page, 'Scenarios');
      await getButton(page, 'Stores, Sales').click();
    }),
});

const createStoreWidget = (type, metric) => ({ type, metric, dimension: 'Store' });
const getWidget = (page, name) => page.getByRole('figure', { name, exact: true });

test('one request draws every widget type, with "Other", totals and notes', async ({ page, openScenario }) => {
  const requests = recordRequests(page, '/scenarios/');
  await openScenario(
    { type: 'kpi', metric: 'aov' },
    createStoreWidget('bar', 'sales'),
    createStoreWidget('bar', 'orders'),
    createStoreWidget('line', 'sales'),
    createStoreWidget('table', 'marginPct'),
  );
  await expect(page.getByRole('group', { name: 'Average order value, $610, 0%' })).toBeVisible();
  await expect(page.getByRole('img', { name: 'Sales by store' })).toHaveAccessibleName(
    /^Sales by store\. Store 60: \$600\..* Store 54: \$540\. Other: \$14\.3K$/,
  );
  await expect(getWidget(page, 'Orders by store')).toContainText('add up to more than the total of 30');
  await expect(getWidget(page, 'Orders by store')).not.toContainText('Other');
  await expect(getWidget(page, 'Sales trend by store')).toContainText('“Other” combines the 56 smallest by sales.');
  expect((await listRowNames(getWidget(page, 'Margin by store'))).at(-1)).toBe('Overall, 98.4%, 0%');
  await expectAccessible(page);
  expect(requests).toHaveLength(1);

  await getOption(page, '7 days').click();
  await expect(page.getByRole('group', { name: 'Average order value, $610', exact: true })).toBeVisible();
});

test('a table sorts by column, and scrolling or searching reaches every value', async ({ page, openScenario }) => {
  await openScenario(createStoreWidget('table', 'sales'));
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Store 60, $600, 0%');
  await getButton(page, 'Sort by Store').click();
  await getButton(page, 'Show all 60').click();
  await expect(getButton(page, 'Show all 60')).toBeHidden();
  await expectAccessible(page);
  expect(await collectRowNames(page, 60)).toEqual(LINES.map(({ Store, sales }) => `${Store}, $${sales}, 0%`));

  await page.getByRole('textbox', { name: 'Search this table' }).fill('store 6');
  await expect.poll(() => listRowNames(page)).toEqual(['Store 6, $60, 0%', 'Store 60, $600, 0%']);
  await getButton(page, 'Sort by Sales').click();
  await expect.poll(() => listRowNames(page)).toEqual(['Store 60, $600, 0%', 'Store 6, $60, 0%']);
});

test('widgets that cannot be drawn leave the others in place', async ({ page, openScenario }) => {
  await page.route('**/api/scenarios/*', async (route) => {
    const scenario = await (await route.fetch()).json();
    const [widget] = scenario.widgets;
    const widgets = [{ ...widget, type: 'treemap' }, { ...widget, dimension: 'Channel', data: null }, widget];
    await route.fulfill({ json: { ...scenario, widgets } });
  });
  await openScenario(createStoreWidget('bar', 'sales'));
  await expect(page.getByText('This part can’t be shown')).toHaveCount(2);
  await expect(page.getByText('“Channel” is no longer in your company’s data')).toBeVisible();
  await expect(getWidget(page, 'Sales by store')).toContainText('$600');
});
