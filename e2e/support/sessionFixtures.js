import { createTestUser } from '@daymark/server/test/support/fixtures';
import { test as baseTest } from './fixtures.js';
import { createChangedWorkspace } from './pushActions.js';

export const test = baseTest.extend({
  /** A workspace that sold $15,750 in its last 30 days. */
  workspace: async ({ server }, use) => use(await createChangedWorkspace(server, 25)),
  user: async ({ server, workspace }, use) => use(await createTestUser(server, workspace)),
});

export const getSalesCard = (page, amount = '$15.8K') => page.getByRole('button', { name: `Sales, ${amount}` });

export const listKeychainKeys = (page) =>
  page.evaluate(() =>
    window.standIns.keychain
      .listEntries()
      .map(({ key }) => key)
      .sort(),
  );

/** Returns all of localStorage, which backs both AsyncStorage and the stand-ins, as one string. */
export const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
