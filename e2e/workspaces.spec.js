import { removeMember } from '@daymark/server/services/members';
import { createTestUser } from '@daymark/server/test/support/fixtures';
import { createGrantedScenarios } from '@daymark/server/test/support/scenarios';
import { expectAccessible } from './support/accessibility.js';
import { getButton, getHeading, openTab, runAndAwaitReply, signIn } from './support/appActions.js';
import { readDeviceStorage } from './support/deviceActions.js';
import { expect } from './support/fixtures.js';
import { createChangedWorkspace } from './support/serverActions.js';
import { getSalesCard, test as baseTest } from './support/sessionFixtures.js';

const test = baseTest.extend({
  secondWorkspace: async ({ server }, use) => use(await createChangedWorkspace(server, -50, { currency: 'EUR' })),
  user: async ({ server, workspace, secondWorkspace }, use) =>
    use(await createTestUser(server, workspace, secondWorkspace)),
});

const getWorkspaceRow = (page, { name }) => page.getByRole('radio', { name });

test("acceptance check 3: after a change of workspace, only the second workspace's data shows", async ({
  page,
  server,
  user,
  workspace,
  secondWorkspace,
}) => {
  await createGrantedScenarios(server, { workspace, user }, { Overview: ['First scenario'] });
  await createGrantedScenarios(server, { workspace: secondWorkspace, user }, { Overview: ['Second scenario'] });
  await signIn(page, user);
  await getWorkspaceRow(page, workspace).click();
  await expect(getSalesCard(page)).toBeVisible();
  await openTab(page, 'Scenarios');
  await page.getByText('First scenario').click();

  await openTab(page, 'Account');
  await getButton(page, 'Change').click();
  await expect(getWorkspaceRow(page, workspace)).toBeChecked();
  await expectAccessible(page);
  await getWorkspaceRow(page, secondWorkspace).click();

  await expect(getSalesCard(page, '€10.5K')).toBeVisible();
  await openTab(page, 'Scenarios');
  await expect(page.getByText('Second scenario')).toBeVisible();
  await expect(page.getByText(/First scenario|\$/)).toHaveCount(0);
  expect(await readDeviceStorage(page)).not.toContain('First scenario');

  await openTab(page, 'Account');
  await getButton(page, 'Change').click();
  await getWorkspaceRow(page, secondWorkspace).click();
  await expect(getSalesCard(page, '€10.5K')).toBeVisible();
  await openTab(page, 'Account');
  await expect(getHeading(page, 'Account')).toBeVisible();
});

test('a member who loses the current workspace gets the picker, and then the no-access message', async ({
  page,
  server,
  user,
  workspace,
  secondWorkspace,
}) => {
  await signIn(page, user);
  await runAndAwaitReply(page, '/reports', () => getWorkspaceRow(page, workspace).click());
  await expect(getSalesCard(page)).toBeVisible();

  await removeMember(server, { workspaceId: workspace.id, email: user.email });
  await openTab(page, 'Account');
  await getButton(page, 'Change').click();
  await expect(page.getByText('You no longer have access')).toBeVisible();
  await expect(page.getByRole('radio')).toHaveCount(1);
  expect(await readDeviceStorage(page)).not.toContain('marginPct');
  await expectAccessible(page);

  await removeMember(server, { workspaceId: secondWorkspace.id, email: user.email });
  await getWorkspaceRow(page, secondWorkspace).click();
  await expect(page.getByRole('alert')).toHaveText('Your account has no workspace access. Contact your administrator.');
});
