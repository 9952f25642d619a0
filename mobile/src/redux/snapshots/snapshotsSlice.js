import { createSlice } from '@reduxjs/toolkit';

import { sessionStarted } from '../session/actions.js';

/** The last known `{ key, data, fetchedAt }` of each query in the current workspace, by key. */
export const snapshotsSlice = createSlice({
  name: 'snapshots',
  initialState: {},
  reducers: {
    snapshotSaved(state, { payload: snapshot }) {
      state[snapshot.key] = snapshot;
    },
    snapshotDeleted(state, { payload: key }) {
      delete state[key];
    },
    snapshotsCleared: () => ({}),
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state, { payload }) =>
      Object.fromEntries(payload.snapshots.map((snapshot) => [snapshot.key, snapshot])),
    ),
  selectors: {
    selectSnapshot: (state, key) => state[key],
    selectEndpointSnapshots: (state, endpointName) =>
      Object.values(state).filter(({ key }) => key.startsWith(`${endpointName}(`)),
  },
});

export const { snapshotSaved, snapshotDeleted, snapshotsCleared } = snapshotsSlice.actions;
export const { selectSnapshot, selectEndpointSnapshots } = snapshotsSlice.selectors;
