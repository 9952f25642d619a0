import { useState, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(listener) {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** Returns `active`, `inactive` (iOS only) or `background`. */
export const useAppState = () => useSyncExternalStore(subscribeToAppState, () => AppState.currentState);

/** Returns false until the app first reaches the foreground, and true from then on. */
export function useHasBeenActive() {
  const isActive = useAppState() === 'active';
  const [hasBeenActive, setHasBeenActive] = useState(isActive);
  if (isActive && !hasBeenActive) setHasBeenActive(true);
  return hasBeenActive;
}
