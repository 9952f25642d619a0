import { randomUUID } from 'expo-crypto';

import { deviceIdAssigned } from '../preferencesSlice.js';
import { refreshTokenRestored, signInRequired } from './actions.js';
import { promptForCredential, signInWithStoredCredential } from './biometricThunks.js';
import { flushLogoutQueue } from './logoutQueue.js';
import { renewSession } from './renewal.js';
import { selectDeviceId, selectIsBiometricEnabled, selectUser } from './selectors.js';
import { startSession } from './sessionStart.js';

/** Resumes the keychain's session without waiting for the network. Resolves to false if there is none. */
const resumeSession =
  (unlockedCredential) =>
  async (dispatch, getState, { keychain }) => {
    const refreshToken = await keychain.getToken('refreshToken').catch(() => null);
    if (!refreshToken || !selectUser(getState())) return false;
    dispatch(refreshTokenRestored(refreshToken));
    // The renewal starts before any screen mounts, so that the screens' requests share it and its credential.
    await dispatch(startSession({ onStart: () => dispatch(renewSession(unlockedCredential)) }));
    return true;
  };

/** Shows the biometric prompt once, then resumes the stored session or creates a new one. */
export const signInWithBiometrics = () => async (dispatch) => {
  const { status, credential } = await dispatch(promptForCredential());
  if (status === 'denied') dispatch(signInRequired());
  if (status !== 'granted') return;
  if (!(await dispatch(resumeSession(credential)))) await dispatch(signInWithStoredCredential(credential));
};

/** Takes the session from `launching` to `signedIn` or `signedOut`. Every start runs it: plain, link or notification. */
export const launchApp =
  () =>
  async (dispatch, getState, { keychain }) => {
    // The iOS keychain survives an uninstall and AsyncStorage does not, so `deviceId` is also the install marker.
    if (selectDeviceId(getState()) === null) {
      await Promise.allSettled([keychain.deleteAllEntries()]);
      dispatch(deviceIdAssigned(randomUUID()));
    }
    dispatch(flushLogoutQueue());
    if (selectIsBiometricEnabled(getState())) return dispatch(signInWithBiometrics());

    // The app may have been killed between a change of the switch and the matching keychain write.
    await Promise.allSettled([keychain.deleteCredential()]);
    if (!(await dispatch(resumeSession()))) dispatch(signInRequired());
  };
