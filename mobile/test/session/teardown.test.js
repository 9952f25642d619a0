import AsyncStorage from '@react-native-async-storage/async-storage';
import { createErrorResponse } from '../../../dev/fakeApi.js';
import { CREDENTIAL, WORKSPACES } from '../../../dev/fakeApiData.js';
import { startAutoRefresh } from '../../src/redux/autoRefresh.js';
import { enableBiometrics } from '../../src/redux/session/biometricThunks.js';
import { signIn } from '../../src/redux/session/login.js';
import { renewSession } from '../../src/redux/session/renewal.js';
import { signOut } from '../../src/redux/session/teardown.js';
import { switchWorkspace } from '../../src/redux/session/workspaceThunks.js';
import { flushTasks, holdReplies, launchSignedInStore, launchStore, listSnapshotKeys } from '../support/testStore.js';

const SECOND_USER = { id: '00000000-0000-4000-8000-000000000002', email: 'robin@example.com', displayName: 'Robin' };

test.each([
  ['a workspace switch', [switchWorkspace(WORKSPACES[1].id)]],
  ['a switch to another workspace and back', [switchWorkspace(WORKSPACES[1].id), switchWorkspace(WORKSPACES[0].id)]],
  ['a sign-out', [signOut()]],
  ['a sign-out and a new sign-in', [signOut(), signIn(CREDENTIAL)]],
])('a reply that arrives after %s is neither shown nor cached', async (_, thunks) => {
  const app = await launchSignedInStore();
  await app.fetchKpis('30d');
  const releaseReplies = holdReplies(app.api, 'GET /kpis');
  app.fetchKpis();
  await flushTasks();

  for (const thunk of thunks) await app.dispatch(thunk);
  await releaseReplies();

  expect(app.api.countRequests('GET /kpis')).toBe(2);
  expect(JSON.stringify(app.getState())).not.toContain('marginPct');
  expect(await listSnapshotKeys()).toEqual([]);
});

test('a refresh reply that arrives after a sign-out does not restore the session', async () => {
  const app = await launchSignedInStore();
  const releaseReplies = holdReplies(app.api, 'POST /auth/refresh');
  app.dispatch(renewSession());

  await app.dispatch(signOut());
  await releaseReplies();

  expect(app.getSession()).toMatchObject({ status: 'signedOut', accessToken: null, refreshToken: null });
  expect(app.listKeychainKeys()).toEqual([]);
  expect(app.api.state.sessions).toEqual([]);
});

describe('a sign-out while offline', () => {
  async function signOutOffline() {
    const app = await launchSignedInStore();
    await app.dispatch(enableBiometrics(CREDENTIAL.password));
    await app.services.keychain.setToken('deviceToken', 'token');
    await app.fetchKpis();
    await flushTasks();
    app.controls.network.setOffline(true);
    await app.dispatch(signOut());
    return app;
  }

  test('completes on the phone, and keeps only pendingLogoutToken', async () => {
    const app = await signOutOffline();

    expect(app.getSession().status).toBe('signedOut');
    expect(app.getState().account).toMatchObject({ user: null, workspaces: [], isBiometricEnabled: false });
    expect(await listSnapshotKeys()).toEqual([]);
    expect(app.listKeychainKeys()).toEqual(['pendingLogoutToken']);
    expect(app.api.state.sessions).toHaveLength(1);
  });

  test('reaches the server on reconnection', async () => {
    const app = await signOutOffline();
    app.dispatch(startAutoRefresh());

    app.controls.network.setOffline(false);
    await flushTasks();

    expect(app.api.state.sessions).toEqual([]);
    expect(app.listKeychainKeys()).toEqual([]);
  });

  test('reaches the server on the next launch, which does not resume the session', async () => {
    const offlineApp = await signOutOffline();
    await flushTasks();
    offlineApp.controls.network.setOffline(false);

    const app = await launchStore(offlineApp);

    expect(app.getSession().status).toBe('signedOut');
    expect(app.api.state.sessions).toEqual([]);
    expect(app.api.countRequests('POST /auth/refresh')).toBe(0);
  });
});

test('a second failed logout does not replace the first', async () => {
  const app = await launchSignedInStore();
  app.api.overrides['POST /auth/logout'] = () => createErrorResponse(503, 'unavailable');
  for (const thunk of [signOut(), signIn(CREDENTIAL), signOut()]) await app.dispatch(thunk);
  await flushTasks();
  expect(app.api.state.sessions).toHaveLength(2);
  delete app.api.overrides['POST /auth/logout'];

  await launchStore(app);

  expect(app.api.state.sessions).toEqual([]);
});

test("a second user's sign-in removes the first user's credential, session, cache and device token", async () => {
  const firstApp = await launchSignedInStore();
  await firstApp.dispatch(enableBiometrics(CREDENTIAL.password));
  await firstApp.services.keychain.setToken('deviceToken', 'token');
  await firstApp.fetchKpis();
  const app = await launchStore(firstApp, { promptOutcome: 'user_cancel' });
  app.api.state.user = SECOND_USER;

  await app.dispatch(signIn({ ...CREDENTIAL, email: SECOND_USER.email }));

  expect(app.getState().account).toMatchObject({ user: SECOND_USER, isBiometricEnabled: false });
  expect(app.getSession()).toMatchObject({ status: 'signedIn', workspaceId: null });
  expect(await listSnapshotKeys()).toEqual([]);
  expect(app.listKeychainKeys()).toEqual(['refreshToken']);
  expect(app.api.state.sessions).toMatchObject([{ refreshTokens: [app.getSession().refreshToken] }]);
});

test('a reinstall clears the keychain entries that survived it', async () => {
  const uninstalledApp = await launchSignedInStore();
  await uninstalledApp.dispatch(enableBiometrics(CREDENTIAL.password));
  await flushTasks();
  await AsyncStorage.clear();

  const app = await launchStore(uninstalledApp);

  expect(app.getSession().status).toBe('signedOut');
  expect(app.listKeychainKeys()).toEqual([]);
});
