import { useSyncExternalStore } from 'react';

/** Returns the current value of a stand-in's state (standIns/persistentState.js). */
export const useObservable = (state) => useSyncExternalStore(state.subscribe, state.get);
