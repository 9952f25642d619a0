import { sessionExpired, signedOut } from './actions.js';
import { enqueueLogout } from './logoutQueue.js';

/** Moves the current refresh token, from memory or else from the keychain, to the logout queue. */
export const revokeRefreshToken =
  () =>
  async (dispatch, getState, { keychain }) => {
    const refreshToken = getState().session.refreshToken ?? (await keychain.getToken('refreshToken'));
    if (refreshToken === null) return;
    await Promise.all([dispatch(enqueueLogout(refreshToken)), keychain.deleteToken('refreshToken')]);
  };

/** Ends a session that can no longer be used, and keeps the user's settings for the next sign-in. */
export const expireSession = (notice) => async (dispatch) => {
  const revocation = dispatch(revokeRefreshToken());
  dispatch(sessionExpired(notice));
  await Promise.allSettled([revocation]);
};

/**
 * Removes the user from the device: tokens, credential, cache, switches and notifications. It does not wait for the
 * network, and a step that fails does not prevent the others.
 */
export const signOut =
  (notice) =>
  async (dispatch, getState, { keychain, push }) => {
    const revocation = dispatch(revokeRefreshToken());
    dispatch(signedOut(notice));
    await Promise.allSettled([revocation, keychain.deleteCredential(), push.unregister()]);
  };
