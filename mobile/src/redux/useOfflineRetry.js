import { useEffect, useEffectEvent } from 'react';

const RETRY_INTERVAL_MS = 15_000;

/** Calls `retryRequest` periodically while `isOffline`: the end of a weak signal or an outage causes no connectivity event. */
export function useOfflineRetry(isOffline, retryRequest) {
  const handleInterval = useEffectEvent(retryRequest);
  useEffect(() => {
    if (!isOffline) return undefined;
    const timer = setInterval(() => handleInterval(), RETRY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isOffline]);
}
