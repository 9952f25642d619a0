import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../session/actions.js';

const MAX_SYNCED_READ_COUNT = 200;

/**
 * The reports opened on this device, as `{ id, workspaceId, createdAt, revisedAt, syncIndex }` by report id.
 * `syncCount` counts the reads that the server has confirmed. A read's `syncIndex` is its position in that sequence,
 * or null while it is pending.
 */
export const readsSlice = createSlice({
  name: 'reads',
  initialState: { readsById: {}, syncCount: 0 },
  reducers: {
    reportOpened(state, { payload: { id, workspaceId, createdAt, revisedAt } }) {
      state.readsById[id] = { id, workspaceId, createdAt, revisedAt, syncIndex: null };
    },
    readSynced(state, { payload: reportId }) {
      if (!state.readsById[reportId]) return;
      state.readsById[reportId].syncIndex = state.syncCount;
      state.syncCount += 1;
      for (const { id, syncIndex } of Object.values(state.readsById)) {
        if (syncIndex !== null && syncIndex < state.syncCount - MAX_SYNCED_READ_COUNT) delete state.readsById[id];
      }
    },
    readDiscarded(state, { payload: reportId }) {
      delete state.readsById[reportId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => readsSlice.getInitialState()),
  selectors: {
    selectReadsById: (state) => state.readsById,
    selectSyncCount: (state) => state.syncCount,
  },
});

export const { reportOpened, readSynced, readDiscarded } = readsSlice.actions;
export const { selectReadsById, selectSyncCount } = readsSlice.selectors;
