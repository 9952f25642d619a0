import { createTestUser } from '@daymark/server/test/support/fixtures';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, signIn } from './support/appActions.js';
import { setAirplaneMode } from './support/deviceActions.js';
import { test as baseTest, expect } from './support/fixtures.js';
import { createRegionalWorkspace, generateWeeklyReport } from './support/reportFixtures.js';
import { expectReportRead } from './support/serverActions.js';

const test = baseTest.extend({
  /** A workspace with a high, a normal and a low report, newest first. */
  async history({ server }, use) {
    const workspace = await createRegionalWorkspace(server, { salesByWeek: [2040, 1200] });
    const reports = await Promise.all([0, 1, 2].map((index) => generateWeeklyReport(server, workspace, index)));
    await use({ workspace, reports });
  },

  user: async ({ server, history }, use) => use(await createTestUser(server, history.workspace)),
});

const getItems = (page) => page.getByRole('button', { name: /7-day report/ });
const getUnreadDots = (page) => getItems(page).getByRole('img', { name: 'Unread' });
const getReportsTab = (page) => page.getByRole('tab', { name: 'Reports' });
const selectFilter = (page, name) => page.getByRole('radio', { name }).click();

const countStoredReports = (page) =>
  page.evaluate(() => Object.keys(localStorage).filter((key) => key.includes('getReport')).length);

async function openReports(page, user) {
  await signIn(page, user);
  await openTab(page, 'Reports');
}

async function readReport(page, headline) {
  await getItems(page).filter({ hasText: headline }).click();
  await expect(getHeading(page, headline)).toBeVisible();
  await getButton(page, 'Back').click();
}

test('reports are listed newest first, with their badges, dates and unread dots', async ({ page, user }) => {
  await openReports(page, user);

  await expect(getItems(page)).toHaveText(
    [
      'High Unusual Mon, Jul 29, 2024 Sales rose 20% 7-day report, Jul 22 – 28, 2024',
      'Normal Unusual Mon, Jul 22, 2024 Sales rose 5% 7-day report, Jul 15 – 21, 2024',
      'Low Mon, Jul 15, 2024 A steady week 7-day report, Jul 8 – 14, 2024',
    ],
    { useInnerText: true },
  );
  await expect(getUnreadDots(page)).toHaveCount(3);
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports, 3 unread');
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('the filters show all, unread and high-importance reports', async ({ page, user }) => {
  await openReports(page, user);

  await selectFilter(page, 'High importance');
  await expect(getItems(page)).toHaveText([/Sales rose 20%/]);
  await readReport(page, 'Sales rose 20%');

  await selectFilter(page, 'Unread · 2');
  await expect(getItems(page)).toHaveText([/Sales rose 5%/, /A steady week/]);
  await readReport(page, 'Sales rose 5%');
  await readReport(page, 'A steady week');
  await expect(getHeading(page, 'You’re all caught up')).toBeVisible();
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports');

  await getButton(page, 'Show all reports').click();
  await expect(getItems(page)).toHaveCount(3);
  await expect(getUnreadDots(page)).toHaveCount(0);
});

test('a read shows before the server confirms it, and then on a second device', async ({
  page,
  browser,
  baseURL,
  user,
}) => {
  const readRoutes = [];
  await page.route('**/read?*', (route) => readRoutes.push(route));
  await openReports(page, user);

  await readReport(page, 'Sales rose 5%');
  await expect(getUnreadDots(page)).toHaveCount(2);
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports, 2 unread');

  await expect.poll(() => readRoutes.length).toBe(1);
  await Promise.all([page.waitForResponse('**/read?*'), readRoutes[0].continue()]);
  const secondDevice = await browser.newPage({ baseURL, viewport: page.viewportSize() });
  await openReports(secondDevice, user);
  await selectFilter(secondDevice, 'Unread · 2');
  await expect(getItems(secondDevice)).toHaveText([/Sales rose 20%/, /A steady week/]);
  await secondDevice.close();
});

test('an unread report opens offline, and the read survives a relaunch and is sent later', async ({ page, user }) => {
  await openReports(page, user);
  await expect.poll(() => countStoredReports(page)).toBe(3);
  await setAirplaneMode(page, true);
  await expect(page.getByRole('status').filter({ hasText: 'Offline — showing data from' })).toBeVisible();
  await readReport(page, 'Sales rose 20%');

  await page.reload();
  await openTab(page, 'Reports');
  await selectFilter(page, 'Unread · 2');
  await expect(getItems(page)).toHaveText([/Sales rose 5%/, /A steady week/]);

  const [response] = await Promise.all([page.waitForResponse('**/read?*'), setAirplaneMode(page, false)]);
  expect(response.status()).toBe(204);
  await expect(page.getByRole('status')).toBeHidden();
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports, 2 unread');
});

test('the Dashboard links to the latest report', async ({ page, server, history, user }) => {
  await signIn(page, user);

  await page.getByRole('button', { name: 'Sales rose 20% Latest report · Jul 22 – 28' }).click();
  await expectReportRead(page, server, { report: history.reports[0], user });

  await getButton(page, 'Back').click();
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports, 2 unread');
});

test('scrolling loads older reports until the last one', async ({ page, server }) => {
  const workspace = await createRegionalWorkspace(server, { salesByWeek: [] });
  for (let weekIndex = 0; weekIndex < 23; weekIndex += 1) await generateWeeklyReport(server, workspace, weekIndex);
  await openReports(page, await createTestUser(server, workspace));
  await expect(getReportsTab(page)).toHaveAccessibleName('Reports, 23 unread');

  await getItems(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 4000);
    await expect(getItems(page).filter({ hasText: 'Feb 19 – 25, 2024' })).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });

  await expect(getItems(page)).toHaveCount(23);
  await expect(getButton(page, 'Load older reports')).toBeHidden();
});

test('a failed list offers a retry, and an empty one says when reports arrive', async ({ page, server }) => {
  const workspace = await createRegionalWorkspace(server, { salesByWeek: [] });
  await page.route('**/reports?*', (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } }));
  await openReports(page, await createTestUser(server, workspace));
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();

  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, 'No reports yet')).toBeVisible();
});
