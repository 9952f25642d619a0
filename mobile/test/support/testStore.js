import AsyncStorage from '@react-native-async-storage/async-storage';
import { CREDENTIAL, WORKSPACES } from '../../../dev/fakeApiData.js';
import { getKpis } from '../../src/redux/endpoints/kpis.js';
import { launchApp } from '../../src/redux/session/launch.js';
import { signIn } from '../../src/redux/session/login.js';
import { switchWorkspace } from '../../src/redux/session/workspaceThunks.js';
import { createStore } from '../../src/redux/store.js';
import { answerPrompts, createTestDevice } from './testDevice.js';

jest.useFakeTimers();

/** Lets pending requests and storage writes complete. */
export const flushTasks = () => jest.advanceTimersByTimeAsync(100);

/**
 * Launches the store without the screens, on a new device or, given an earlier result, as a relaunch of that device.
 * Every biometric prompt gets `promptOutcome`.
 */
export async function launchStore(previousApp, { promptOutcome = 'success' } = {}) {
  await flushTasks();
  const device = createTestDevice(previousApp);
  const stopAnswering = answerPrompts(device, promptOutcome);
  const { dispatch, getState } = createStore(device.services).store;
  await flushTasks();
  await dispatch(launchApp());
  await flushTasks();
  return {
    ...device,
    dispatch,
    getState,
    stopAnswering,
    getSession: () => getState().session,
    getPromptCount: () => device.controls.biometrics.prompt.get().count,
    listKeychainKeys: () =>
      device.controls.keychain
        .listEntries()
        .map(({ key }) => key)
        .sort(),
    fetchKpis: (period = '7d') => dispatch(getKpis.initiate({ period, workspaceId: getState().session.workspaceId })),
  };
}

/** Returns a store that is signed in to the first of the two workspaces. */
export async function launchSignedInStore(device) {
  const app = await launchStore(device);
  app.api.state.workspaces = WORKSPACES;
  await app.dispatch(signIn(CREDENTIAL));
  app.dispatch(switchWorkspace(WORKSPACES[0].id));
  return app;
}

/** Makes the server handle each request of `route` at once, and hold its reply until the returned function is called. */
export function holdReplies(api, route) {
  let releaseReplies;
  const release = new Promise((resolve) => {
    releaseReplies = resolve;
  });
  api.overrides[route] = (request, getResponse) => {
    const response = getResponse();
    return release.then(() => response);
  };
  return () => {
    releaseReplies();
    return flushTasks();
  };
}

export async function listSnapshotKeys() {
  await flushTasks();
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith('snapshot/'));
}
