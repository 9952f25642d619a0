import { translate } from '../../i18n/index.js';
import { biometricsSwitched } from './accountSlice.js';
import { createSession, requestLogin } from './login.js';
import { enqueueLogout } from './logoutQueue.js';
import { selectUser } from './selectors.js';
import { createSessionEndCheck } from './sessionEnd.js';
import { storeRefreshToken } from './sessionStart.js';
import { expireSession } from './teardown.js';

/** Deletes a credential that is no longer usable, and returns to Sign-in with `reason` as the notice. */
const discardCredential =
  (reason) =>
  async (dispatch, getState, { keychain }) => {
    dispatch(biometricsSwitched(false));
    await Promise.allSettled([dispatch(expireSession({ reason })), keychain.deleteCredential()]);
  };

/** Shows the biometric prompt, and resolves to the keychain's `{ status, credential }`. */
export const promptForCredential =
  () =>
  async (dispatch, getState, { keychain }) => {
    const result = await keychain.readCredential(translate('signIn.biometricPrompt'));
    if (result.status === 'invalidated') await dispatch(discardCredential('biometryChanged'));
    return result;
  };

/** Creates a session from the keychain's credential. A failure leads to Sign-in, with its notice. */
export const signInWithStoredCredential = (credential) => async (dispatch, getState) => {
  const hasSessionEnded = createSessionEndCheck(getState);
  const notice = await dispatch(createSession(credential));
  if (!notice || hasSessionEnded()) return;
  await dispatch(notice.reason === 'badCredentials' ? discardCredential('passwordRejected') : expireSession(notice));
};

/** Verifies `password` with the server and stores the credential. Resolves to the notice of a failure, or else to null. */
export const enableBiometrics =
  (password) =>
  async (dispatch, getState, { biometrics, keychain }) => {
    const hasSessionEnded = createSessionEndCheck(getState);
    const credential = { email: selectUser(getState()).email, password };
    const { reply, notice } = await dispatch(requestLogin(credential));
    if (notice) return notice;

    const unconfirmedNotice = { reason: 'biometricsUnconfirmed' };
    const prompt = translate('account.biometrics.prompt');
    try {
      // That login only verified the password. The current session, which owns the push registration, continues.
      await dispatch(enqueueLogout(reply.refreshToken));
      if (hasSessionEnded() || !(await biometrics.confirmEnrolment(prompt))) return unconfirmedNotice;
      await keychain.writeCredential(credential, prompt);
      if (hasSessionEnded()) {
        await keychain.deleteCredential();
        return unconfirmedNotice;
      }
    } catch {
      return unconfirmedNotice;
    }
    dispatch(biometricsSwitched(true));
    await dispatch(storeRefreshToken());
    return null;
  };

/** Deletes the credential and the refresh token. The session continues in memory, so the next launch shows Sign-in. */
export const disableBiometrics =
  () =>
  async (dispatch, getState, { keychain }) => {
    dispatch(biometricsSwitched(false));
    try {
      await Promise.all([keychain.deleteToken('refreshToken'), keychain.deleteCredential()]);
    } catch (error) {
      dispatch(biometricsSwitched(true));
      throw error;
    }
  };
