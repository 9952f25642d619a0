import { sendRequest } from '../../services/http.js';
import { signInRequired } from './actions.js';
import { enqueueLogout, flushLogoutQueue } from './logoutQueue.js';
import { selectDeviceId, selectIsSignedIn, selectUser } from './selectors.js';
import { createSessionEndCheck } from './sessionEnd.js';
import { applySessionReply, NO_WORKSPACE_NOTICE, startSession } from './sessionStart.js';
import { revokeRefreshToken, signOut } from './teardown.js';

// Everything that handles a password is a plain thunk: RTK Query and createAsyncThunk copy their arguments into actions.

const FAILURE_REASONS = { unauthorized: 'badCredentials', offline: 'offline', rateLimited: 'rateLimited' };

/** Resolves to `{ reply }`, or to `{ notice: { reason, retryAfterSeconds } }` if the login failed. */
export const requestLogin =
  ({ email, password }) =>
  async (dispatch, getState, services) => {
    const body = { email, password, deviceId: selectDeviceId(getState()) };
    const { data, error } = await sendRequest(services, { path: '/auth/login', method: 'POST', body });
    if (!error) return { reply: data };
    // 400 means that a field is outside the server's limits, so it matches no account.
    const reason = error.status === 400 ? 'badCredentials' : (FAILURE_REASONS[error.kind] ?? 'server');
    return { notice: { reason, retryAfterSeconds: error.retryAfterSeconds } };
  };

/** Creates a server session and makes it the device's session. Resolves to the notice of a failure, or else to null. */
export const createSession = (credential) => async (dispatch, getState) => {
  const hasSessionEnded = createSessionEndCheck(getState);
  const { reply, notice } = await dispatch(requestLogin(credential));
  if (notice) return notice;

  const previousUser = selectUser(getState());
  const isSameUser = previousUser?.id === reply.user.id;
  const isObsolete = hasSessionEnded();
  if (isObsolete || reply.workspaces.length === 0) {
    await Promise.allSettled([dispatch(enqueueLogout(reply.refreshToken))]);
    if (isObsolete) return null;
    if (isSameUser) await dispatch(signOut(NO_WORKSPACE_NOTICE));
    return NO_WORKSPACE_NOTICE;
  }

  dispatch(flushLogoutQueue());
  await Promise.allSettled([dispatch(previousUser && !isSameUser ? signOut() : revokeRefreshToken())]);
  await dispatch(applySessionReply(reply, { isLogin: true }));
  if (!selectIsSignedIn(getState())) await dispatch(startSession());
  return null;
};

/** Signs in with `{ email, password }`. A failure becomes the notice on Sign-in. */
export const signIn = (credential) => async (dispatch) => {
  dispatch(signInRequired());
  const notice = await dispatch(createSession(credential));
  if (notice) dispatch(signInRequired(notice));
};
