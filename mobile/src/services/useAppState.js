import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns `active`, `inactive` (iOS only) or `background`. */
export const useAppState = () => useSyncExternalStore(subscribeToAppState, () => AppState.currentState);
