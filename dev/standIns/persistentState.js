/** Returns `{ get, set(patch), subscribe(listener) }` for an object in memory. It fits `useSyncExternalStore`. */
export function createObservableState(initialState) {
  const listeners = new Set();
  let state = initialState;
  return {
    get: () => state,
    set(patch) {
      state = { ...state, ...patch };
      for (const listener of [...listeners]) listener(state);
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

/** Like `createObservableState`, but saved in `storage` (localStorage), so that it survives a relaunch of the app. */
export function createPersistentState(storage, name, initialState) {
  const storageKey = `standIn.${name}`;
  const state = createObservableState({ ...initialState, ...JSON.parse(storage.getItem(storageKey)) });
  state.subscribe((value) => storage.setItem(storageKey, JSON.stringify(value)));
  return state;
}
