import { createControlRouter } from '@daymark/dev/server/controlRouter.js';
import { startPageServer } from '@daymark/dev/server/pageServer.js';
import { createTestUser } from '@daymark/server/test/support/fixtures';
import { startServerProcess } from '@daymark/server/test/support/processes';
import { expectAccessible } from './support/accessibility.js';
import { getButton, openTab, signIn, submitSignIn } from './support/appActions.js';
import { listOpenedUrls, setAirplaneMode } from './support/deviceActions.js';
import { expect, test as baseTest } from './support/fixtures.js';
import { createChangedWorkspace, expectReportRead, publishReport, revokeSessions } from './support/serverActions.js';

const PERMISSION_MESSAGE = 'Allow notifications in system settings';
const DROP_LISTENERS_STATEMENT = `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
  WHERE datname = current_database() AND application_name = 'daymark-push-listener'`;

const test = baseTest.extend({
  async apiProcess({ server }, use) {
    let api = await startServerProcess(server, { role: 'api' });
    const environment = { PORT: new URL(api.url).port };
    const pageServer = await startPageServer({
      apiUrl: api.url,
      controlRouter: createControlRouter(server, { logins: [] }),
      bundlerUrl: server.pageUrl,
    });
    await use({
      pageUrl: pageServer.url,
      killServer: () => api.stop('SIGKILL'),
      restartServer: async () => (api = await startServerProcess(server, { role: 'api', environment })),
    });
    pageServer.stop();
    await api.stop();
  },

  /** A signed-in user whose workspace's sales rose by exactly 10%. */
  async member({ page, server }, use) {
    const workspace = await createChangedWorkspace(server, 10);
    const user = await createTestUser(server, workspace);
    await signIn(page, user);
    const countRows = async (source) =>
      (await server.pool.query(`SELECT FROM ${source} user_id = $1`, [user.id])).rowCount;
    await use({
      user,
      workspace,
      publishReport: () => publishReport(server, workspace),
      countRegistrations: () => countRows('push_registrations WHERE enabled AND'),
      countMessages: () => countRows('push_messages WHERE'),
    });
  },
});

const callPushControl = (page, name, value) =>
  page.evaluate((call) => window.standIns.push[call.name](call.value), { name, value });
const getShownCount = (page) => page.evaluate(() => window.standIns.push.state.get().shownCount);
const getNotificationsSwitch = (page) => page.getByRole('switch', { name: 'Notifications', exact: true });
const getNotification = (page) => page.getByRole('region', { name: 'System notification' });
const signOut = (page) => getButton(page, 'Sign out').click();

/** Turns the switch on, and waits for the first long poll. */
async function enableNotifications(page) {
  await openTab(page, 'Account');
  await Promise.all([page.waitForRequest(/\/push\/messages\?timeoutSeconds=25/), getNotificationsSwitch(page).click()]);
}

test('acceptance check 7: a high report notifies, and the tap opens it marked read', async ({
  page,
  server,
  member,
}) => {
  await openTab(page, 'Account');
  await expect(getNotificationsSwitch(page)).not.toBeChecked();
  await enableNotifications(page);

  const report = await member.publishReport();
  expect(report.kpis.sales.deltaPct).toBe(10);
  await expect(getNotification(page)).toContainText(member.workspace.name);
  await expect(page.getByRole('tab', { name: 'Reports, 1 unread' })).toBeVisible();
  await getNotification(page).getByText('Sales rose 10%').click();

  await expectReportRead(page, server, { report, user: member.user });
  await expect(page.getByRole('tab', { name: 'Reports', exact: true })).toBeVisible();
  await expect.poll(member.countMessages).toBe(0);
});

test('acceptance check 8: no notification arrives after sign-out', async ({ page, member }) => {
  await enableNotifications(page);
  await member.publishReport();
  await expect(getNotification(page)).toBeVisible();

  await signOut(page);
  await expect(getNotification(page)).toBeHidden();
  await expect.poll(member.countRegistrations).toBe(0);
  await member.publishReport();
  await callPushControl(page, 'runBackgroundTask');
  expect([await member.countMessages(), await getShownCount(page)]).toEqual([0, 1]);

  await submitSignIn(page, member.user);
  await openTab(page, 'Account');
  await expect(getNotificationsSwitch(page)).not.toBeChecked();
});

for (const [action, stopNotifications] of [
  ['signing out', signOut],
  ['turning the switch off', (page) => getNotificationsSwitch(page).uncheck()],
]) {
  test(`${action} while offline stops notifications at once, and tells the server later`, async ({ page, member }) => {
    await enableNotifications(page);
    await setAirplaneMode(page, true);
    await stopNotifications(page);
    await member.publishReport();
    expect(await member.countMessages()).toBe(1);

    await setAirplaneMode(page, false);
    await callPushControl(page, 'runBackgroundTask');
    await expect.poll(member.countRegistrations).toBe(0);
    expect([await member.countMessages(), await getShownCount(page)]).toEqual([0, 0]);
  });
}

test('the switch reverts after a denied permission, a failed registration or a withdrawn permission', async ({
  page,
  member,
}) => {
  await openTab(page, 'Account');
  await callPushControl(page, 'setPermissionDenied', true);
  await getNotificationsSwitch(page).click();
  await expect(page.getByText(PERMISSION_MESSAGE)).toBeVisible();
  await expect(getNotificationsSwitch(page)).not.toBeChecked();
  await expectAccessible(page);
  await getButton(page, 'Open settings').click();
  expect(await listOpenedUrls(page)).toEqual(['app-settings:']);
  await callPushControl(page, 'setPermissionDenied', false);
  await expect(getNotificationsSwitch(page)).toBeChecked();
  await getNotificationsSwitch(page).uncheck();

  await callPushControl(page, 'setRegistrationFailing', true);
  await getNotificationsSwitch(page).click();
  await expect(page.getByText('Couldn’t turn on notifications')).toBeVisible();
  await expect(getNotificationsSwitch(page)).not.toBeChecked();

  await callPushControl(page, 'setRegistrationFailing', false);
  await enableNotifications(page);
  await expect(page.getByText('Couldn’t turn on notifications')).toBeHidden();
  expect(await member.countRegistrations()).toBe(1);

  await callPushControl(page, 'setPermissionDenied', true);
  await expect(page.getByText(PERMISSION_MESSAGE)).toBeVisible();
  await expect(getNotificationsSwitch(page)).not.toBeChecked();
  await expect.poll(member.countRegistrations).toBe(0);
});

test.describe('with the API in its own process', () => {
  test.use({ baseURL: ({ apiProcess }, use) => use(apiProcess.pageUrl) });

  test('a killed API, a lost acknowledgement and a dropped listener lose and repeat no message', async ({
    page,
    server,
    apiProcess,
    member,
  }) => {
    async function expectShownCount(expected) {
      await expect.poll(member.countMessages, { timeout: 60_000 }).toBe(0);
      expect(await getShownCount(page)).toBe(expected);
    }
    await page.route('**/push/messages/*', (route) => route.abort(), { times: 1 });
    await enableNotifications(page);
    await apiProcess.killServer();
    await member.publishReport();
    await apiProcess.restartServer();
    await expectShownCount(1);

    await expect.poll(async () => (await server.pool.query(DROP_LISTENERS_STATEMENT)).rowCount).toBeGreaterThan(0);
    await member.publishReport();
    await expectShownCount(2);
  });
});

test('after an expired session, notifications resume for the same user but not for a second one', async ({
  page,
  server,
  member,
}) => {
  await enableNotifications(page);
  await revokeSessions(server, member.user);
  await page.reload();
  await submitSignIn(page, member.user);
  await expect.poll(member.countRegistrations).toBe(1);
  await member.publishReport();
  await expect(getNotification(page)).toBeVisible();

  await revokeSessions(server, member.user);
  await page.reload();
  await submitSignIn(page, await createTestUser(server, member.workspace));
  await openTab(page, 'Account');
  await expect(getNotificationsSwitch(page)).not.toBeChecked();
  await expect(getNotification(page)).toBeHidden();
});

test('the panel publishes a report to the phone and opens its link, which dismisses the notification', async ({
  page,
  member,
}) => {
  await page.setViewportSize({ width: 1200, height: 900 });
  await enableNotifications(page);
  await page.getByRole('button', { name: 'Publish a high-importance report' }).click();
  await expect(getNotification(page)).toContainText(member.workspace.name);
  await getButton(page, 'Open this link').click();
  await expect(page.getByRole('heading', { name: 'Sales rose 10%' })).toBeVisible();
  await expect(getNotification(page)).toBeHidden();
});
