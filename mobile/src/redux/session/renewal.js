import { sendRequest } from '../../services/http.js';
import { promptForCredential, signInWithStoredCredential } from './biometricThunks.js';
import { selectIsBiometricEnabled } from './selectors.js';
import { createSessionEndCheck } from './sessionEnd.js';
import { applySessionReply } from './sessionStart.js';
import { expireSession } from './teardown.js';

/** Replaces a session that the server revoked: through biometrics if they are enabled, and otherwise through Sign-in. */
const recoverSession = (unlockedCredential) => async (dispatch, getState) => {
  const hasSessionEnded = createSessionEndCheck(getState);
  const needsPrompt = !unlockedCredential && selectIsBiometricEnabled(getState());
  const credential = needsPrompt ? (await dispatch(promptForCredential())).credential : unlockedCredential;
  if (hasSessionEnded()) return;
  await dispatch(credential ? signInWithStoredCredential(credential) : expireSession({ reason: 'sessionExpired' }));
};

/**
 * Obtains a new access token; concurrent callers share one attempt. Resolves to `{ error }` after a timeout or a server
 * error, which leave the session intact. A caller that has just shown the biometric prompt passes `unlockedCredential`,
 * so that a revoked session does not prompt again.
 */
export const renewSession = (unlockedCredential) => (dispatch, getState, services) => {
  const { epoch, refreshToken } = getState().session;
  const hasSessionEnded = createSessionEndCheck(getState);
  return services.runSingleFlight(`renewSession:${epoch}`, async () => {
    const request = { path: '/auth/refresh', method: 'POST', body: { refreshToken } };
    const { data, error } = await sendRequest(services, request);
    if (hasSessionEnded()) return {};
    if (error && error.kind !== 'unauthorized') return { error };
    await dispatch(error ? recoverSession(unlockedCredential) : applySessionReply(data, { isLogin: false }));
    return {};
  });
};
