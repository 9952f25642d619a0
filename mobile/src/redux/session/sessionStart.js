import { jwtDecode } from 'jwt-decode';

import { getSnapshotScope } from '../snapshots/snapshotKeys.js';
import { sessionStarted, tokensReceived, workspacesReceived } from './actions.js';
import { signOut } from './teardown.js';

export const NO_WORKSPACE_NOTICE = { reason: 'noWorkspace' };

/** Returns the expiry of a token received just now, on the device's clock, which can differ from the server's. */
function getLocalExpiry(accessToken) {
  const { exp, iat } = jwtDecode(accessToken);
  return Date.now() + (exp - iat) * 1000;
}

/** Records the server's list of workspaces. A user who has none left is signed out. */
export const applyWorkspaces = (workspaces) => (dispatch) =>
  dispatch(workspaces.length > 0 ? workspacesReceived(workspaces) : signOut(NO_WORKSPACE_NOTICE));

/** Writes the refresh token to the keychain, unless the session is memory-only. */
export const storeRefreshToken =
  () =>
  async (dispatch, getState, { keychain }) => {
    const { refreshToken, isMemoryOnly } = getState().session;
    // If the write fails, the session continues in memory and the next launch asks for the password.
    if (refreshToken && !isMemoryOnly) await Promise.allSettled([keychain.setToken('refreshToken', refreshToken)]);
  };

/** Applies the reply of `/auth/login` or `/auth/refresh`. */
export const applySessionReply =
  ({ accessToken, refreshToken, user, workspaces }, { isLogin }) =>
  async (dispatch) => {
    const accessTokenExpiresAt = getLocalExpiry(accessToken);
    dispatch(tokensReceived({ accessToken, accessTokenExpiresAt, refreshToken, user, isLogin }));
    await dispatch(applyWorkspaces(workspaces));
    await dispatch(storeRefreshToken());
  };

/**
 * Shows the signed-in screens, in the remembered or the only workspace, with its snapshots already loaded. `onStart`
 * runs synchronously before the status changes.
 */
export const startSession =
  ({ onStart } = {}) =>
  async (dispatch, getState, { snapshotStorage }) => {
    const { account, preferences } = getState();
    const userId = account.user.id;
    const workspaceIds = account.workspaces.map(({ id }) => id);
    const preferredId = workspaceIds.length === 1 ? workspaceIds[0] : preferences.workspaceIdsByUserId[userId];
    const workspaceId = workspaceIds.includes(preferredId) ? preferredId : null;
    const snapshots = (await snapshotStorage.loadSnapshots(getSnapshotScope(userId, workspaceId))) ?? [];
    onStart?.();
    dispatch(sessionStarted({ userId, workspaceId, snapshots }));
  };
