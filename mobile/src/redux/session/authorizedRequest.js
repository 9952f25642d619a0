import { sendRequest } from '../../services/http.js';
import { renewSession } from './renewal.js';
import { selectIsSignedIn } from './selectors.js';
import { createSessionEndCheck } from './sessionEnd.js';

const RENEWAL_MARGIN_MS = 60_000;
const SESSION_ENDED_RESULT = { error: { kind: 'unauthorized' } };

/**
 * Sends `request` (see `sendRequest`) with the access token, which it renews shortly before expiry or after a 401.
 * If the session ends first, the reply is dropped and the result is an `unauthorized` error.
 */
export const sendAuthorizedRequest = (request) => async (dispatch, getState, services) => {
  if (!selectIsSignedIn(getState())) return SESSION_ENDED_RESULT;
  const hasSessionEnded = createSessionEndCheck(getState);
  const getAccessToken = () => getState().session.accessToken;
  const getRemainingMs = () => getState().session.accessTokenExpiresAt - Date.now();

  async function sendWithAccessToken() {
    if (hasSessionEnded()) return SESSION_ENDED_RESULT;
    const result = await sendRequest(services, { ...request, token: getAccessToken() });
    return hasSessionEnded() ? SESSION_ENDED_RESULT : result;
  }

  if (getRemainingMs() < RENEWAL_MARGIN_MS) {
    const { error } = await dispatch(renewSession());
    // After a timeout, a second request would double the wait for the offline banner.
    if (error && (error.kind === 'offline' || getRemainingMs() <= 0)) return { error };
  }

  const sentAccessToken = getAccessToken();
  const firstResult = await sendWithAccessToken();
  if (firstResult.error?.kind !== 'unauthorized' || hasSessionEnded()) return firstResult;

  // A 401 that arrives after another request renewed the token needs only a retry.
  if (sentAccessToken === getAccessToken()) {
    const { error } = await dispatch(renewSession());
    if (error) return { error };
  }
  return sendWithAccessToken();
};
