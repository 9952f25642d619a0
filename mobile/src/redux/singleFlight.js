/** Returns `runSingleFlight(key, task)`: callers that pass the same `key` while its task runs share one promise. */
export function createSingleFlight() {
  const promisesByKey = new Map();
  return (key, task) => {
    if (!promisesByKey.has(key)) {
      const promise = task().finally(() => promisesByKey.delete(key));
      promisesByKey.set(key, promise);
    }
    return promisesByKey.get(key);
  };
}
