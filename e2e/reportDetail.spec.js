import { startFakeModelServer } from '@daymark/dev/fakeModelServer.js';
import { loadConfig } from '@daymark/server/core/config';
import { createModelClient } from '@daymark/server/core/modelClient';
import { deleteReport } from '@daymark/server/services/reportAdministration';
import { createTestUser } from '@daymark/server/test/support/fixtures';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, runAndAwaitReply, signIn } from './support/appActions.js';
import { expect, test } from './support/fixtures.js';
import { createRegionalWorkspace, generateWeeklyReport, importRegionalSales } from './support/reportFixtures.js';

const getChart = (page, label) => page.getByRole('img', { name: `${label}, Jul 22` });
const getLatestReportCard = (page) => page.getByRole('button', { name: 'Latest report' });

/** Signs in to a workspace whose one report has a region that rose from 1,000 to 1,800 a day. */
async function signInWithReport(page, server, options) {
  const workspace = await createRegionalWorkspace(server, { salesByWeek: [1800], ...options });
  const report = await generateWeeklyReport(server, workspace);
  await signIn(page, await createTestUser(server, workspace));
  await expect(getLatestReportCard(page)).toBeVisible();
  return { workspace, report };
}

async function openReport(page, server, options) {
  const { workspace, report } = await signInWithReport(page, server, options);
  await getLatestReportCard(page).click();
  await expect(getHeading(page, report.headline)).toBeVisible();
  return { workspace, report };
}

async function expectSummary(page, report, sourceLabel) {
  for (const text of [...report.summary.split('\n\n'), sourceLabel]) {
    await expect(page.getByText(text, { exact: true })).toBeVisible();
  }
}

test('a report says what moved, why, and whether it is unusual', async ({ page, server }) => {
  const { report } = await openReport(page, server);

  await expect(getHeading(page, 'Sales rose 20%')).toBeInViewport();
  for (const text of ['Jul 22 – 28, 2024 vs Jul 15 – 21', 'Led by West', 'Larger than usual']) {
    await expect(page.getByText(text, { exact: true }).first()).toBeInViewport();
  }
  await expectSummary(page, report, 'Automatic summary');
  await expect(getHeading(page, 'Why it changed')).toBeVisible();
  await expect(page.getByRole('button', { name: 'West' })).toHaveAccessibleName(
    'West Sales · Region +$5.6K 100% of the rise $7.0K to $12.6K (+80%) By day',
  );
  await expect(getHeading(page, 'More orders or larger orders?')).toBeVisible();
  await expect(page.getByText('1,400 to 1,680')).toBeVisible();
  await expect(page.getByText(/^In the 8 weeks before, sales/)).toBeVisible();
  await expect(page.getByRole('img', { name: /^Size of each move.*0%, \+20%$/ })).toBeVisible();
  await expect(page.getByText('Updated')).toHaveCount(0);
});

test('tiles switch the chart, and a driver opens its own daily line', async ({ page, server }) => {
  await openReport(page, server);
  await expect(page.getByRole('radio', { checked: true })).toHaveAccessibleName('Sales, $33.6K, +20%');

  for (const [tileName, chartLabel, value] of [
    ['Margin, 40.0%, 0 pts', 'Margin by day', '40.0%'],
    ['Orders, 1,680, +20%', 'Orders by day', '240'],
    ['Avg. order, $20, 0%', 'Average order value by day', '$20'],
    ['Sales, $33.6K, +20%', 'Sales by day', '$4,800'],
  ]) {
    await page.getByRole('radio', { name: tileName }).check();
    expect(await getChart(page, chartLabel).getAttribute('aria-label')).toContain(`2024. ${value} throughout.`);
  }

  const driverChart = getChart(page, 'Sales by day for West');
  await page.getByRole('button', { name: 'West', expanded: false }).click();
  await expect(driverChart).toHaveAccessibleName(/\$1,800 throughout. Prior period.*\$1,000 throughout/);
  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
  await page.getByRole('button', { name: 'West', expanded: true }).click();
  await expect(driverChart).toBeHidden();
});

test.describe('on a touch screen', () => {
  test.use({ hasTouch: true });

  test('the chart shows both values under the finger, and a vertical drag scrolls', async ({ page, server }) => {
    await openReport(page, server);
    const chart = getChart(page, 'Sales by day');
    await chart.evaluate((element) => element.scrollIntoView({ block: 'center' }));
    const { x, y, width } = await chart.boundingBox();
    const devTools = await page.context().newCDPSession(page);
    const sendTouch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
    const expectTooltip = (text) => expect(page.getByRole('tooltip')).toHaveText(text, { useInnerText: true });

    await sendTouch('touchStart', { x: x + width - 8, y: y + 20 });
    await expectTooltip('Sun, Jul 28 $4,800 Jul 21: $4,000');
    for (const offset of [width / 2, 60, 0]) await sendTouch('touchMove', { x: x + offset, y: y + 20 });
    await expectTooltip('Mon, Jul 22 $4,800 Jul 15: $4,000');
    await sendTouch('touchEnd');

    await sendTouch('touchStart', { x: x + width / 2, y: y + 20 });
    for (const offset of [60, 100, 140]) await sendTouch('touchMove', { x: x + width / 2, y: y + offset });
    await expect.poll(async () => (await chart.boundingBox()).y).toBeGreaterThan(y + 50);
    await expect(page.getByRole('tooltip')).toBeHidden();
  });
});

test('a summary by the model is labelled as written by AI', async ({ page, server }) => {
  const modelServer = await startFakeModelServer();
  const config = loadConfig({ ...server.environment, LLM_BASE_URL: modelServer.baseUrl, LLM_MODEL: 'fake' });
  const modelClient = createModelClient(config.model);

  const { report } = await openReport(page, { ...server, config, modelClient }).finally(modelServer.stop);

  await expectSummary(page, report, 'Written by AI. Figures checked against your data.');
});

test('a report revised by a corrected import says "Updated"', async ({ page, server }) => {
  const { workspace } = await openReport(page, server);
  await getButton(page, 'Back').click();
  await importRegionalSales(server, workspace, { salesByWeek: [1600] });
  await generateWeeklyReport(server, workspace);

  await getLatestReportCard(page).click();

  await expect(getHeading(page, 'Sales rose 15%')).toBeVisible();
  await expect(page.getByText('Updated', { exact: true })).toBeInViewport();
  await expect(page.getByText(/^Updated .+, after the data changed$/)).toBeVisible();
});

for (const [platformUrl, linkPrefix] of [
  [undefined, 'daymark:/'],
  ['https://bi.example.com', 'https://bi.example.com'],
]) {
  test(`Share offers the link ${linkPrefix}/report/<id>`, async ({ page, server }) => {
    const { workspace, report } = await openReport(page, server, { platformUrl });

    await getButton(page, 'Share').click();

    await expect(page.getByRole('dialog')).toContainText(`${linkPrefix}/report/${report.id}?ws=${workspace.id}`);
  });
}

test('a deleted report is not available, and leaves the list', async ({ page, server }) => {
  const { workspace, report } = await signInWithReport(page, server);
  await runAndAwaitReply(page, '/reports', () => openTab(page, 'Reports'));
  await expect(page.getByRole('button', { name: '7-day report' })).toBeVisible();
  await runAndAwaitReply(page, '/reports', () => openTab(page, 'Dashboard'));
  await deleteReport(server, { workspace, reportId: report.id });

  await getLatestReportCard(page).click();
  await expect(getHeading(page, 'This report is not available to your account')).toBeVisible();
  await expect(getButton(page, 'Share')).toBeHidden();

  await getButton(page, 'Show all reports').click();
  await expect(getHeading(page, 'No reports yet')).toBeVisible();
  await openTab(page, 'Dashboard');
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
});

test('markup in a name stays text, and nothing overflows a small screen with large text', async ({ page, server }) => {
  const name = '<b>Donaudampfschifffahrtsgesellschaft</b> %{name}';
  await page.setViewportSize({ width: 320, height: 640 });
  await page.addInitScript(() => localStorage.setItem('textScale', '2'));
  const { report } = await openReport(page, server, { name, currency: 'CHF', salesByWeek: [1_234_567_800] });

  await page.getByRole('button', { name }).click();

  await expect(getChart(page, `Sales by day for ${name}`)).toBeVisible();
  await expect(page.getByText(`Led by ${name}`)).toBeVisible();
  await expectSummary(page, report, 'Automatic summary');
  await expect(page.locator('b')).toHaveCount(0);
  const overflowingTexts = await page
    .locator('[dir=auto]:visible')
    .evaluateAll((texts) =>
      texts.filter((text) => text.getBoundingClientRect().right > innerWidth).map(({ textContent }) => textContent),
    );
  expect(overflowingTexts).toEqual([]);
});
