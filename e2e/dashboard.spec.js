import { listDates } from '@daymark/common/calendar';
import { createTestWorkspace } from '@daymark/server/test/support/fixtures';
import { importRows } from '@daymark/server/test/support/importRows';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getOption, recordRequests, runAndAwaitReply, signIn } from './support/appActions.js';
import { setVisibility } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { test as sessionTest } from './support/sessionFixtures.js';
import { collectRowNames, listRowNames } from './support/tableActions.js';

const test = sessionTest.extend({ workspace: async ({ server }, use) => use(await createTestWorkspace(server)) });

// The last 30 days have sales of 1,000 and cost of 600, and the 30 days before them have sales of 800.
const ROWS = [
  { date: '2024-01-31', sales: 500, cost: 320, orders: 5 },
  { date: '2024-02-29', sales: 300, cost: 192, orders: 5 },
  { date: '2024-03-01', sales: 300, cost: 250, orders: 3 },
  { date: '2024-03-30', sales: 700, cost: 350, orders: 5 },
];

test('acceptance check 2: 30 days shows a margin of 40.0% and a sales change of +25%', async ({
  page,
  server,
  workspace,
  user,
}) => {
  await importRows(server, workspace, ROWS);
  const kpiRequests = recordRequests(page, '/kpis');
  await signIn(page, user);
  await getOption(page, '30 days').click();

  for (const name of ['Sales, $1.0K, +25%', 'Margin, 40.0%, +11.1%', 'Orders, 8, −20%', 'Avg. order, $125, +56.3%']) {
    await expect(getButton(page, name)).toContainText(name.split(', ')[1]);
  }
  await expect(page.getByText('Data through Sat, Mar 30, 2024')).toBeVisible();
  expect(kpiRequests).toHaveLength(1);
  await expectAccessible(page);

  const chart = page.getByRole('img', { name: /^Sales trend/ });
  await chart.hover({ position: { x: (await chart.boundingBox()).width - 5, y: 60 } });
  await expect(page.getByRole('tooltip')).toHaveText(/Mar 30.*\$700.*Feb 29.*\$300/);

  // The note about an incomplete comparison must not move the selector.
  const selectorBox = await page.getByRole('radiogroup').boundingBox();
  await getOption(page, '12 months').click();
  await expect(page.getByText('The comparison period is incomplete')).toBeVisible();
  expect(await page.getByRole('radiogroup').boundingBox()).toEqual(selectorBox);
});

test('the period is remembered, and a return to the app refreshes the figures', async ({
  page,
  server,
  workspace,
  user,
}) => {
  await importRows(server, workspace, ROWS);
  await signIn(page, user);
  await getOption(page, '7 days').click();
  await expect(getButton(page, 'Sales, $700, new')).toBeVisible();

  await runAndAwaitReply(page, '/kpis', () => page.reload());
  await expect(getOption(page, '7 days')).toBeChecked();
  await expect(getButton(page, 'Sales, $700, new')).toBeVisible();

  await setVisibility(page, 'hidden');
  await importRows(server, workspace, [{ date: '2024-03-31', sales: 50, cost: 10, orders: 1 }]);
  await setVisibility(page, 'visible');
  await expect(getButton(page, 'Sales, $750, new')).toBeVisible();
  await expect(page.getByText('Data through Sun, Mar 31, 2024')).toBeVisible();
});

test('margin detail takes one request, and has the change in points and no margin for a day without sales', async ({
  page,
  server,
  workspace,
  user,
}) => {
  await importRows(server, workspace, ROWS);
  await signIn(page, user);
  const marginCard = page.getByRole('button', { name: /^Margin, 40/ });
  await marginCard.waitFor();
  const requests = recordRequests(page);
  await marginCard.click();

  await expect(page.getByText('36.0% in the 30 days before')).toBeVisible();
  await expect(page.getByText('+4 points')).toBeVisible();
  expect((await listRowNames(page)).slice(0, 2)).toEqual(['Sat, Mar 30, 50.0%', 'Fri, Mar 29, —']);
  await expectAccessible(page);
  expect(requests).toEqual(['/api/kpis']);
});

test('KPI detail lists every day of 12 months, and sorts them', async ({ page, server, workspace, user }) => {
  const rows = listDates('2022-03-01', '2024-02-29').map((date) => ({
    date,
    sales: date === '2023-07-04' ? 250 : 100,
    cost: 60,
  }));
  await importRows(server, workspace, rows);
  // Scrolling must render further rows even if the browser is never idle.
  await page.addInitScript(() => (window.requestIdleCallback = () => 1));
  await signIn(page, user);
  await page.getByRole('button', { name: /^Sales, / }).click();
  await getOption(page, '12 months').click();
  await expect(page.getByText('$36,750', { exact: true })).toBeVisible();
  await expect(page.getByText('$36,500 in the 12 months before')).toBeVisible();

  const rowNames = await collectRowNames(page, 366);
  expect([rowNames[0], rowNames.at(-1)]).toEqual(['Thu, Feb 29, 2024, $100, 0%', 'Wed, Mar 1, 2023, $100, 0%']);

  await getButton(page, 'Sort by Sales').click();
  await expect(page.getByRole('group').first()).toHaveAccessibleName('Tue, Jul 4, 2023, $250, +150%');
});

test('a failed load can be retried, and a workspace or a period without rows says so', async ({
  page,
  server,
  workspace,
  user,
}) => {
  await page.route('**/api/kpis?*', (route) => route.fulfill({ status: 500, json: {} }));
  await signIn(page, user);
  await expect(page.getByText('Something went wrong')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(page.getByText('No data for this period')).toBeVisible();

  await importRows(server, workspace, ROWS, { endDate: '2024-04-10' });
  await page.reload();
  await getOption(page, '7 days').click();
  await expect(page.getByText('No data for this period')).toBeVisible();
  await expect(page.getByText('Nothing was recorded for Apr 4 – 10, 2024.')).toBeVisible();
  await expect(getButton(page, 'Sales, —')).toBeVisible();
  await expectAccessible(page);
});
