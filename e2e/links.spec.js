import { buildReportLink } from '@daymark/common/links';
import { addMember } from '@daymark/server/services/members';
import { createTestUser } from '@daymark/server/test/support/fixtures';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, signIn, submitSignIn } from './support/appActions.js';
import { listOpenedUrls, openLink, setAirplaneMode } from './support/deviceActions.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { createChangedWorkspace, expectReportRead, publishReport, revokeSessions } from './support/serverActions.js';

const NOT_AVAILABLE = 'This report is not available to your account';
const PLATFORM_URL = 'https://bi.example.com/us';

const test = baseTest.extend({
  /** One report in each of three workspaces, with distinct headlines. */
  async targets({ server }, use) {
    async function createTarget(deltaPct) {
      const workspace = await createChangedWorkspace(server, deltaPct, { platformUrl: PLATFORM_URL });
      const report = await publishReport(server, workspace);
      return { workspace, report, ids: { reportId: report.id, workspaceId: workspace.id } };
    }
    await use({ same: await createTarget(10), other: await createTarget(20), forbidden: await createTarget(30) });
  },

  user: async ({ server, targets }, use) =>
    use(await createTestUser(server, targets.same.workspace, targets.other.workspace)),
});

const goBack = (page) => getButton(page, 'Back').click();

async function chooseWorkspace(page, { workspace }) {
  await page.getByRole('radio', { name: workspace.name }).click();
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
}

async function expectReportList(page, { report }) {
  await expect(getHeading(page, 'Reports')).toBeVisible();
  await expect(page.getByRole('button', { name: report.headline })).toBeVisible();
}

async function openTarget(page, { ids }, { entry, start }) {
  const isColdStart = start === 'cold';
  if (entry === 'link') {
    await (isColdStart
      ? page.goto(`/report/${ids.reportId}?ws=${ids.workspaceId}`)
      : openLink(page, buildReportLink(ids)));
    return;
  }
  const request = { identifier: ids.reportId, content: { data: ids } };
  await page.evaluate((options) => window.standIns.push.tapNotification(options), { request, isColdStart });
  if (isColdStart) await page.reload();
}

// mobile/test/push/linkRouting.test.js has the whole table.
const ROUTING_CASES = [
  { entry: 'tap', start: 'cold', session: 'signed in', workspace: 'other' },
  { entry: 'tap', start: 'cold', session: 'expired', workspace: 'same' },
  { entry: 'link', start: 'warm', session: 'expired', workspace: 'forbidden' },
];

for (const { entry, start, session, workspace } of ROUTING_CASES) {
  test(`${entry}, ${start} start, ${session}, ${workspace} workspace`, async ({ page, server, targets, user }) => {
    await signIn(page, user);
    await chooseWorkspace(page, targets.same);
    if (session === 'expired') await revokeSessions(server, user);
    await openTarget(page, targets[workspace], { entry, start });
    if (session === 'expired') await submitSignIn(page, user);

    if (workspace === 'forbidden') await expect(page.getByText(NOT_AVAILABLE)).toBeVisible();
    else await expectReportRead(page, server, { report: targets[workspace].report, user });
    await goBack(page);
    await expectReportList(page, workspace === 'other' ? targets.other : targets.same);
  });
}

test('acceptance check 9: a link signs in, skips the picker and shows the report once', async ({
  page,
  server,
  targets,
  user,
}) => {
  await openTarget(page, targets.other, { entry: 'link', start: 'cold' });
  await submitSignIn(page, user);
  await expectReportRead(page, server, { report: targets.other.report, user });

  await openTab(page, 'Account');
  await expect(page.getByText(targets.other.workspace.name, { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Change' }).click();
  await chooseWorkspace(page, targets.same);
  await page.reload();
  await expect(getHeading(page, 'Dashboard')).toBeVisible();
});

test('a malformed link is not available, and a link without ws or with extra parts opens', async ({
  page,
  server,
  targets,
  user,
}) => {
  await page.goto('/report/42');
  await submitSignIn(page, user);
  await expect(page.getByText(NOT_AVAILABLE)).toBeVisible();
  await expectAccessible(page);
  await goBack(page);
  await chooseWorkspace(page, targets.same);

  await openLink(page, `daymark://report/${targets.same.report.id}`);
  await expect(getHeading(page, targets.same.report.headline)).toBeVisible();

  // The app has not yet learned of this membership.
  const { ids, report } = targets.forbidden;
  await addMember(server, { workspaceId: ids.workspaceId, email: user.email });
  await openLink(page, `${PLATFORM_URL}/report/${ids.reportId.toUpperCase()}/?utm_source=mail&ws=${ids.workspaceId}`);
  await expect(getHeading(page, report.headline)).toBeVisible();
});

test('offline, a link shows the cached report or a retry; failed links leave the cache alone', async ({
  page,
  targets,
  user,
}) => {
  await openTarget(page, targets.same, { entry: 'link', start: 'cold' });
  await submitSignIn(page, user);
  await expect(getHeading(page, targets.same.report.headline)).toBeVisible();
  await openLink(page, buildReportLink(targets.forbidden.ids));
  await expect(page.getByText(NOT_AVAILABLE)).toBeVisible();

  await setAirplaneMode(page, true);
  await openTarget(page, targets.same, { entry: 'link', start: 'cold' });
  await expect(getHeading(page, targets.same.report.headline)).toBeVisible();

  await openLink(page, buildReportLink(targets.other.ids));
  await expect(getHeading(page, 'No connection')).toBeVisible();
  await page.route(`**/reports/${targets.other.report.id}?*`, (route) => route.fulfill({ status: 502 }), { times: 1 });
  await setAirplaneMode(page, false);
  await expect(getHeading(page, 'Something went wrong')).toBeVisible();
  await getButton(page, 'Try again').click();
  await expect(getHeading(page, targets.other.report.headline)).toBeVisible();
});

test('the platform page is held to its origin', async ({ page, targets, user }) => {
  async function navigateInPage(url, buttonName = 'Follow as a link') {
    await page.getByLabel('Address on this page').fill(url);
    await getButton(page, buttonName).click();
  }
  await signIn(page, user);
  await chooseWorkspace(page, targets.same);
  await openLink(page, 'https://example.net/home');
  await expect(page.getByText('This page is not available to your account')).toBeVisible();
  await goBack(page);

  await openLink(page, `${PLATFORM_URL}/home`);
  await navigateInPage('https://bi.example.com/pricing');
  await navigateInPage('https://bi.example.com.example.net/');
  await expect(page.getByText('https://bi.example.com/pricing')).toBeVisible();
  expect(await listOpenedUrls(page)).toEqual(['https://bi.example.com.example.net/']);

  await navigateInPage('https://example.net/login', 'Submit as a form');
  await expect(page.getByText('This page is on another site')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Return to the platform').click();
  await navigateInPage(buildReportLink({ ...targets.same.ids, platformUrl: PLATFORM_URL }));
  await expect(getHeading(page, targets.same.report.headline)).toBeVisible();
});

test.describe("the server's link page", () => {
  test.use({ baseURL: ({ server }, use) => use(server.apiUrl) });

  test('offers the app link and no report data', async ({ page, targets: { same } }) => {
    await openTarget(page, same, { entry: 'link', start: 'cold' });
    await expect(page.getByRole('link', { name: 'Open in Daymark' })).toHaveAttribute(
      'href',
      buildReportLink(same.ids),
    );
    expect(await page.content()).not.toContain(same.report.headline);
    await expectAccessible(page);
  });
});
