// Bounds the request rate if the server or a proxy answers without waiting.
const MIN_POLL_INTERVAL_MS = 500;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 30_000;

/** Exponential backoff with jitter, so that devices do not all return together after a server restart. */
const getRetryDelayMs = (failureCount) =>
  Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), MAX_RETRY_DELAY_MS) * (0.5 + Math.random() / 2);

/**
 * Repeats `poll(signal)`, which resolves to whether it succeeded, while the app is not in the background. A return to
 * the foreground or a new connection starts a poll at once. Returns a function that stops the loop.
 */
export function startPollingLoop({ appState, network, poll }) {
  let controller = null;
  let timer;

  async function runPoll(signal, previousFailureCount) {
    const startedAt = Date.now();
    const isSuccess = await poll(signal).catch(() => false);
    if (signal.aborted) return;
    const failureCount = isSuccess ? 0 : previousFailureCount + 1;
    const elapsedMs = Math.abs(Date.now() - startedAt);
    const delayMs = isSuccess ? Math.max(0, MIN_POLL_INTERVAL_MS - elapsedMs) : getRetryDelayMs(failureCount);
    timer = setTimeout(() => runPoll(signal, failureCount), delayMs);
  }

  function pauseLoop() {
    clearTimeout(timer);
    controller?.abort();
    controller = null;
  }

  function restartLoop() {
    pauseLoop();
    controller = new AbortController();
    runPoll(controller.signal, 0);
  }

  function handleAppState(state) {
    if (state === 'background') pauseLoop();
    else if (!controller) restartLoop();
  }

  const appStateSubscription = appState.addEventListener('change', handleAppState);
  const unsubscribeFromNetwork = network.subscribe((isConnected) => {
    if (isConnected && controller) restartLoop();
  });
  handleAppState(appState.currentState);

  return () => {
    appStateSubscription.remove();
    unsubscribeFromNetwork();
    pauseLoop();
  };
}
