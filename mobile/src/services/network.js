/** Wraps `fetch` and the connectivity events of expo-network (`networkModule`). */
export function createNetwork({ networkModule, fetch }) {
  return {
    fetch: (url, options) => fetch(url, options),

    /** Calls `listener(isConnected)` whenever connectivity changes, and returns the function that unsubscribes it. */
    subscribe(listener) {
      let wasConnected;
      // Android also emits an event for each change of signal strength or bandwidth.
      const subscription = networkModule.addNetworkStateListener(({ isConnected, isInternetReachable }) => {
        const isUsable = Boolean(isInternetReachable ?? isConnected);
        if (isUsable === wasConnected) return;
        wasConnected = isUsable;
        listener(isUsable);
      });
      return () => subscription.remove();
    },
  };
}
