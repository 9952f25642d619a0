import AsyncStorage from '@react-native-async-storage/async-storage';
import { CREDENTIAL } from '../../../dev/fakeApiData.js';
import { disableBiometrics, enableBiometrics } from '../../src/redux/session/biometricThunks.js';
import { signInWithBiometrics } from '../../src/redux/session/launch.js';
import { signIn } from '../../src/redux/session/login.js';
import { renewSession } from '../../src/redux/session/renewal.js';
import { signOut } from '../../src/redux/session/teardown.js';
import { answerPrompts, createTestDevice } from '../support/testDevice.js';
import { flushTasks, launchSignedInStore, launchStore } from '../support/testStore.js';

async function launchWithBiometrics(device) {
  const app = await launchSignedInStore(device);
  await app.dispatch(enableBiometrics(CREDENTIAL.password));
  await app.fetchKpis();
  await flushTasks();
  return app;
}

function createDeviceOn(platform) {
  const device = createTestDevice();
  device.controls.biometrics.sensor.set({ platform });
  return device;
}

describe.each(['ios', 'android'])('turning the switch on in %s', (platform) => {
  test('prompts once, and leaves one server session', async () => {
    const app = await launchWithBiometrics(createDeviceOn(platform));

    expect(app.getPromptCount()).toBe(1);
    expect(app.listKeychainKeys()).toEqual(['credential', 'refreshToken']);
    expect(app.api.state.sessions).toMatchObject([{ refreshTokens: [app.getSession().refreshToken] }]);
  });

  test.each([
    ['a wrong password', 'wrong', 'success', 'badCredentials'],
    ['a cancelled prompt', CREDENTIAL.password, 'user_cancel', 'biometricsUnconfirmed'],
  ])('stores nothing after %s', async (_, password, promptOutcome, reason) => {
    const app = await launchStore(await launchSignedInStore(createDeviceOn(platform)), { promptOutcome });

    expect(await app.dispatch(enableBiometrics(password))).toMatchObject({ reason });
    await flushTasks();
    expect(app.getState().account.isBiometricEnabled).toBe(false);
    expect(app.listKeychainKeys()).toEqual(['refreshToken']);
  });
});

test.each([
  ['online', () => {}],
  ['offline', ({ controls }) => controls.network.setOffline(true)],
  ['with a revoked session', ({ api }) => api.state.sessions.pop()],
])('a launch %s prompts exactly once and signs in', async (_, prepareLaunch) => {
  const previousApp = await launchWithBiometrics();
  prepareLaunch(previousApp);

  const app = await launchStore(previousApp);
  await app.fetchKpis();

  expect(app.getSession().status).toBe('signedIn');
  expect(Object.keys(app.getState().snapshots)).toHaveLength(1);
  expect(app.getPromptCount()).toBe(1);
});

test.each(['user_cancel', 'lockout'])(
  '%s loads no figure and keeps the credential for another attempt',
  async (promptOutcome) => {
    const app = await launchStore(await launchWithBiometrics(), { promptOutcome });
    expect(app.getSession()).toMatchObject({ status: 'signedOut', refreshToken: null, notice: null });
    expect(app.getState().snapshots).toEqual({});

    app.stopAnswering();
    answerPrompts(app, 'success');
    await app.dispatch(signInWithBiometrics());
    expect(app.getSession().status).toBe('signedIn');
  },
);

test.each([
  ['biometryChanged', ({ controls }) => controls.biometrics.changeEnrolment()],
  ['passwordRejected', ({ api }) => Object.assign(api.state, { password: 'changed', sessions: [] })],
])('%s deletes the keychain entries, and the next launch needs the password too', async (reason, prepareLaunch) => {
  const previousApp = await launchWithBiometrics();
  prepareLaunch(previousApp);

  const app = await launchStore(previousApp);

  expect(app.getSession()).toMatchObject({ status: 'signedOut', notice: { reason } });
  expect(app.getState().account.isBiometricEnabled).toBe(false);
  expect(app.listKeychainKeys()).toEqual([]);
  expect((await launchStore(app)).getSession().status).toBe('signedOut');
});

test.each([
  ['success', 'signedIn', 3],
  ['user_cancel', 'signedOut', 0],
])(
  'requests in a revoked session share one prompt, and %s leaves the user %s',
  async (outcome, status, snapshotCount) => {
    const app = await launchWithBiometrics();
    app.stopAnswering();
    answerPrompts(app, outcome);
    const previousPromptCount = app.getPromptCount();
    app.api.state.sessions = [];

    await Promise.all([app.fetchKpis('30d'), app.fetchKpis('12m')]);

    expect(app.getPromptCount()).toBe(previousPromptCount + 1);
    expect(app.getSession().status).toBe(status);
    expect(Object.keys(app.getState().snapshots)).toHaveLength(snapshotCount);
  },
);

test('after the switch is turned off, the session lives in memory until the switch is on again', async () => {
  const app = await launchWithBiometrics();

  await app.dispatch(disableBiometrics());
  await app.dispatch(renewSession());
  expect((await app.fetchKpis('30d')).status).toBe('fulfilled');
  expect(app.listKeychainKeys()).toEqual([]);

  await app.dispatch(enableBiometrics(CREDENTIAL.password));
  await flushTasks();
  expect(app.listKeychainKeys()).toEqual(['credential', 'refreshToken']);
});

test('the password is only ever in the keychain, and only while the switch is on', async () => {
  const logSpies = ['debug', 'info', 'log', 'warn', 'error'].map((method) => jest.spyOn(console, method));
  const app = await launchStore();

  async function listLocations(text) {
    await flushTasks();
    const contents = {
      redux: app.getState(),
      asyncStorage: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
      log: logSpies.map((spy) => spy.mock.calls),
      keychain: app.controls.keychain.listEntries(),
    };
    return Object.keys(contents).filter((location) => JSON.stringify(contents[location]).includes(text));
  }

  for (const [thunk, expectedLocations] of [
    [signIn(CREDENTIAL), []],
    [enableBiometrics(CREDENTIAL.password), ['keychain']],
    [disableBiometrics(), []],
    [enableBiometrics(CREDENTIAL.password), ['keychain']],
  ]) {
    await app.dispatch(thunk);
    expect(await listLocations(CREDENTIAL.password)).toEqual(expectedLocations);
  }

  await app.fetchKpis();
  const { accessToken, refreshToken } = app.getSession();
  expect(await listLocations(accessToken)).toEqual(['redux']);
  expect(await listLocations(refreshToken)).toEqual(['redux', 'keychain']);
  expect(await listLocations('marginPct')).toEqual(['redux', 'asyncStorage']);

  await app.dispatch(signOut());
  for (const text of [CREDENTIAL.password, CREDENTIAL.email, accessToken, refreshToken, 'marginPct', 'North Trading']) {
    expect(await listLocations(text)).toEqual([]);
  }
});
