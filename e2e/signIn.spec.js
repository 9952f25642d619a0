import { createTestUser } from '@daymark/server/test/support/fixtures';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, signIn, submitSignIn } from './support/appActions.js';
import { listKeychainKeys, readDeviceStorage, setAirplaneMode } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { publishReport } from './support/serverActions.js';
import { getSalesCard, test } from './support/sessionFixtures.js';

test("acceptance check 1: a sign-in shows the workspace's four KPI cards", async ({ page, user, workspace }) => {
  await signIn(page, user);

  for (const name of ['Sales, $15.8K', 'Margin, 40.0%', 'Orders, 140', 'Avg. order, $112.50']) {
    await expect(page.getByRole('button', { name })).toBeVisible();
  }
  await expect(page.getByText(workspace.name)).toBeVisible();
});

test('Sign-in explains a wrong password, an account without a workspace and a missing connection', async ({
  page,
  server,
  user,
}) => {
  await signIn(page, { ...user, password: 'wrong' });
  await expect(page.getByRole('alert')).toHaveText('Email or password incorrect');
  await expectAccessible(page);

  await submitSignIn(page, await createTestUser(server));
  await expect(page.getByRole('alert')).toHaveText('Your account has no workspace access. Contact your administrator.');

  await setAirplaneMode(page, true);
  await submitSignIn(page, user);
  await expect(page.getByRole('alert')).toHaveText('No connection. Try again');

  await setAirplaneMode(page, false);
  await page.getByLabel('Email', { exact: true }).press('Enter');
  await expect(page.getByLabel('Password', { exact: true })).toBeFocused();
  await page.keyboard.press('Enter');
  await expect(getSalesCard(page)).toBeVisible();
});

test('a sign-out revokes the session and leaves no figure, report or token', async ({
  page,
  server,
  user,
  workspace,
}) => {
  const report = await publishReport(server, workspace);
  await signIn(page, user);
  await expect(page.getByRole('tab', { name: 'Reports, 1 unread' })).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: report.headline }).click();
  await expect(getHeading(page, report.headline)).toBeVisible();
  const storedTexts = ['marginPct', report.headline, report.id, workspace.name, user.email];
  for (const text of storedTexts) await expect.poll(() => readDeviceStorage(page)).toContain(text);

  await openTab(page, 'Account');
  await getButton(page, 'Sign out').click();

  const countSessions = async () =>
    (await server.pool.query('SELECT FROM sessions WHERE user_id = $1', [user.id])).rowCount;
  await expect.poll(countSessions).toBe(0);
  await expect.poll(() => listKeychainKeys(page)).toEqual([]);
  for (const text of storedTexts) await expect.poll(() => readDeviceStorage(page)).not.toContain(text);
  await expect(page.getByLabel('Email', { exact: true })).toBeEmpty();
});
