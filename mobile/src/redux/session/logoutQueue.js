import { sendRequest } from '../../services/http.js';
import { selectDeviceId } from './selectors.js';

// This keychain entry holds the space-separated refresh tokens that the server has not yet revoked.
const ENTRY_NAME = 'pendingLogoutToken';
const MAX_PENDING_COUNT = 10;

const parseTokens = (entry) => entry?.split(' ') ?? [];

const updatePendingTokens = (keychain, getNextTokens) =>
  keychain.updateToken(ENTRY_NAME, (entry) => getNextTokens(parseTokens(entry)).join(' '));

/** Revokes the sessions of all pending tokens. A token stays pending until the server confirms it. Never rejects. */
export const flushLogoutQueue = () => async (dispatch, getState, services) => {
  try {
    for (const refreshToken of parseTokens(await services.keychain.getToken(ENTRY_NAME))) {
      const body = { refreshToken, deviceId: selectDeviceId(getState()) };
      const { error } = await sendRequest(services, { path: '/auth/logout', method: 'POST', body });
      if (error) continue;
      await updatePendingTokens(services.keychain, (tokens) => tokens.filter((token) => token !== refreshToken));
    }
  } catch {
    // The keychain is unavailable. The next launch, foreground or reconnect tries again.
  }
};

/** Stores `refreshToken` for revocation, and starts the request without waiting for it. */
export const enqueueLogout =
  (refreshToken) =>
  async (dispatch, getState, { keychain }) => {
    await updatePendingTokens(keychain, (tokens) => [...tokens, refreshToken].slice(-MAX_PENDING_COUNT));
    dispatch(flushLogoutQueue());
  };
