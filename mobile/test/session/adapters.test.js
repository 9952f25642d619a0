import { sendRequest } from '../../src/services/http.js';
import { createKeychain } from '../../src/services/keychain.js';
import { createNetwork } from '../../src/services/network.js';
import { answerPrompts, createTestDevice } from '../support/testDevice.js';

const CREDENTIAL = { email: 'casey@example.com', password: 'pa"ss wörd' };

jest.useFakeTimers();

describe('the keychain adapter', () => {
  test('keeps the credential behind biometrics in its own service, and tokens without a prompt', async () => {
    const { services, controls } = createTestDevice();
    const { secureStore } = controls.keychain;

    await services.keychain.writeCredential({ ...CREDENTIAL, password: 'old' }, 'Save');
    await services.keychain.writeCredential(CREDENTIAL, 'Save');
    await services.keychain.setToken('refreshToken', 'token');

    expect(await services.keychain.getToken('refreshToken')).toBe('token');
    expect(controls.biometrics.prompt.get().count).toBe(0);
    const [credentialEntry, tokenEntry] = controls.keychain.listEntries();
    expect(credentialEntry).toMatchObject({
      requireAuthentication: true,
      keychainAccessible: secureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
    });
    expect(tokenEntry).toMatchObject({
      requireAuthentication: false,
      keychainAccessible: secureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    expect(credentialEntry.keychainService).not.toBe(tokenEntry.keychainService);
  });

  test.each([
    ['success', { status: 'granted', credential: CREDENTIAL }],
    ['user_cancel', { status: 'denied' }],
    ['lockout', { status: 'denied' }],
  ])('reads the credential with one prompt, and keeps it after %s', async (outcome, expectedResult) => {
    const device = createTestDevice();
    answerPrompts(device, outcome);
    await device.services.keychain.writeCredential(CREDENTIAL, 'Save');

    expect(await device.services.keychain.readCredential('Sign in')).toEqual(expectedResult);
    expect(device.controls.biometrics.prompt.get().count).toBe(1);
    expect(device.controls.keychain.listEntries()).toHaveLength(1);
  });

  test('reports a missing entry and a changed biometry set as invalidated', async () => {
    const { services, controls } = createTestDevice();
    expect(await services.keychain.readCredential('Sign in')).toEqual({ status: 'invalidated' });

    await services.keychain.writeCredential(CREDENTIAL, 'Save');
    controls.biometrics.changeEnrolment();
    expect(await services.keychain.readCredential('Sign in')).toEqual({ status: 'invalidated' });
  });

  test('applies a deletion after a slower, earlier write', async () => {
    const { secureStore, listEntries } = createTestDevice().controls.keychain;
    const setItemAsync = (...args) =>
      new Promise((resolve) => setTimeout(() => resolve(secureStore.setItemAsync(...args)), 50));
    const keychain = createKeychain({ ...secureStore, setItemAsync });

    keychain.setToken('refreshToken', 'token');
    keychain.deleteToken('refreshToken');
    await jest.advanceTimersByTimeAsync(100);

    expect(listEntries()).toEqual([]);
  });
});

test.each([
  [{ enrolment: 'strong', types: [1] }, 'fingerprint'],
  [{ enrolment: 'strong', types: [2] }, 'face'],
  [{ enrolment: 'strong', types: [1, 2] }, 'any'],
  [{ enrolment: 'weak', types: [2] }, 'none'],
  [{ enrolment: 'none', types: [1] }, 'none'],
])('the biometrics adapter reports the sensor %j as %s', async (sensor, expectedKind) => {
  const { services, controls } = createTestDevice();
  controls.biometrics.sensor.set(sensor);

  expect(await services.biometrics.getSensorKind()).toBe(expectedKind);
});

test('the network adapter reports only changes of connectivity', () => {
  const { network } = createTestDevice().controls;
  const listener = jest.fn();
  const unsubscribe = createNetwork(network).subscribe(listener);

  for (const isOffline of [true, true, false, false]) network.setOffline(isOffline);
  unsubscribe();
  network.setOffline(true);

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

describe('sendRequest', () => {
  const sendWith = (fetch, request) =>
    sendRequest({ apiUrl: 'https://api.test/v1/', network: { fetch } }, { path: '/kpis', ...request });

  test('encodes parameters and omits empty ones', async () => {
    const fetch = jest.fn(async () => new Response('{}'));

    await sendWith(fetch, { params: { ws: 'a&b=c', cursor: null, period: undefined, timeoutSeconds: 0 } });

    expect(fetch.mock.calls[0][0]).toBe('https://api.test/v1/kpis?ws=a%26b%3Dc&timeoutSeconds=0');
  });

  test.each([200, 401, 404, 502])('treats an HTML page with status %d as a server error', async (status) => {
    const { error } = await sendWith(async () => new Response('<html></html>', { status }));

    expect(error).toMatchObject({ kind: 'server', status });
  });

  test('is offline after 10 seconds if the body never completes and ignores the abort', async () => {
    const onResult = jest.fn();
    sendWith(async () => ({ text: () => new Promise(() => {}) })).then(onResult);

    await jest.advanceTimersByTimeAsync(9_999);
    expect(onResult).not.toHaveBeenCalled();
    await jest.advanceTimersByTimeAsync(1);
    expect(onResult).toHaveBeenCalledWith({ error: { kind: 'offline' } });
  });
});
