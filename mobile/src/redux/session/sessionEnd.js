import { selectSessionEpoch } from './selectors.js';

/** Returns `hasSessionEnded()`, which tells whether a sign-out or an expiry has occurred since this call. */
export function createSessionEndCheck(getState) {
  const epoch = selectSessionEpoch(getState());
  return () => epoch !== selectSessionEpoch(getState());
}
