import { createTestUser } from '@daymark/server/test/support/fixtures';
import { test as baseTest } from './fixtures.js';
import { createChangedWorkspace } from './serverActions.js';

export const test = baseTest.extend({
  /** A workspace that sold $15,750 in its last 30 days. */
  workspace: async ({ server }, use) => use(await createChangedWorkspace(server, 25)),
  user: async ({ server, workspace }, use) => use(await createTestUser(server, workspace)),
});

export const getSalesCard = (page, amount = '$15.8K') => page.getByRole('button', { name: `Sales, ${amount}` });
