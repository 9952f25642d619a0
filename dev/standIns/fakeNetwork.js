import { createPersistentState } from './persistentState.js';

/** Simulates airplane mode in front of `fetch`. `networkModule` stands in for expo-network. */
export function createFakeNetwork(storage, fetch) {
  const state = createPersistentState(storage, 'network', { isOffline: false });

  return {
    state,
    setOffline: (isOffline) => state.set({ isOffline }),

    /** Rejects while offline. Going offline also aborts the requests in flight. */
    async fetch(url, options) {
      if (state.get().isOffline) throw new Error('Network request failed');
      const controller = new AbortController();
      const unsubscribe = state.subscribe(({ isOffline }) => isOffline && controller.abort());
      try {
        return await fetch(url, { ...options, signal: AbortSignal.any([options.signal, controller.signal]) });
      } finally {
        unsubscribe();
      }
    },

    networkModule: {
      addNetworkStateListener: (listener) => ({
        remove: state.subscribe(({ isOffline }) =>
          listener({ isConnected: !isOffline, isInternetReachable: !isOffline }),
        ),
      }),
    },
  };
}
