const SWEEP_INTERVAL_MS = 50;
const DRAIN_TIMEOUT_MS = 10_000;

/** Lets `api.close()` finish once the requests in progress have, or after DRAIN_TIMEOUT_MS at the latest. */
export function registerConnectionDraining(api) {
  let sweepTimer;
  let deadlineTimer;
  api.addHook('preClose', async () => {
    // Node closes only the connections that are idle at this moment; a busy one would stay open for keep-alive.
    sweepTimer = setInterval(() => api.server.closeIdleConnections(), SWEEP_INTERVAL_MS);
    deadlineTimer = setTimeout(() => api.server.closeAllConnections(), DRAIN_TIMEOUT_MS);
  });
  api.addHook('onClose', async () => {
    clearInterval(sweepTimer);
    clearTimeout(deadlineTimer);
  });
}
