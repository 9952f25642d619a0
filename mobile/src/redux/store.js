import AsyncStorage from '@react-native-async-storage/async-storage';
import { configureStore } from '@reduxjs/toolkit';
import { PERSIST, persistReducer, persistStore, REHYDRATE } from 'redux-persist';

import { createSnapshotStorage } from '../services/snapshotStorage.js';
import { pendingLinkSlice } from './links/pendingLinkSlice.js';
import { notificationsSlice } from './notifications/notificationsSlice.js';
import { favoritesSlice } from './favoritesSlice.js';
import { preferencesSlice } from './preferencesSlice.js';
import { readsSlice } from './reads/readsSlice.js';
import { serverApi } from './serverApi.js';
import { accountSlice } from './session/accountSlice.js';
import { sessionSlice } from './session/sessionSlice.js';
import { createSingleFlight } from './singleFlight.js';
import { cacheResetMiddleware } from './snapshots/cacheReset.js';
import { snapshotMiddleware } from './snapshots/snapshotMiddleware.js';
import { snapshotsSlice } from './snapshots/snapshotsSlice.js';

// With its default timeout, redux-persist overwrites the stored state with the initial state after a slow read.
const persistSlice = ({ name, reducer }) => persistReducer({ key: name, storage: AsyncStorage, timeout: 0 }, reducer);

// Redux Toolkit's development checks traverse the state on every action, which is too slow for cached replies.
const CACHE_CHECK_OPTIONS = { ignoredPaths: [serverApi.reducerPath, snapshotsSlice.name], warnAfter: 500 };

/** Creates the store. Thunks receive `services`, plus `snapshotStorage` and `runSingleFlight`, as the extra argument. */
export function createStore(services) {
  const extraArgument = {
    ...services,
    snapshotStorage: createSnapshotStorage(AsyncStorage),
    runSingleFlight: createSingleFlight(),
  };
  const store = configureStore({
    reducer: {
      account: persistSlice(accountSlice),
      favorites: favoritesSlice.reducer,
      notifications: persistSlice(notificationsSlice),
      pendingLink: pendingLinkSlice.reducer,
      preferences: persistSlice(preferencesSlice),
      reads: persistSlice(readsSlice),
      serverApi: serverApi.reducer,
      session: sessionSlice.reducer,
      snapshots: snapshotsSlice.reducer,
    },
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({
        thunk: { extraArgument },
        immutableCheck: CACHE_CHECK_OPTIONS,
        serializableCheck: { ...CACHE_CHECK_OPTIONS, ignoredActions: [PERSIST, REHYDRATE] },
      }).concat(serverApi.middleware, cacheResetMiddleware, snapshotMiddleware),
  });
  return { store, persistor: persistStore(store) };
}
