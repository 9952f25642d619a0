import { isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';
import { serverApi } from '../serverApi.js';
import { selectCurrentWorkspaceId } from '../session/selectors.js';
import { syncWorkspaces } from '../session/workspaceThunks.js';
import { getSnapshotKey } from './snapshotKeys.js';
import { selectSnapshot } from './snapshotsSlice.js';
import { deleteSnapshot, saveSnapshot } from './snapshotThunks.js';

const selectCacheEntries = (state) => state[serverApi.reducerPath].queries;

/** Seeds an empty cache entry from its snapshot, so that paging and optimistic updates work before the server replies. */
const seedCacheEntry =
  ({ endpointName, originalArgs, queryCacheKey }) =>
  (dispatch, getState) => {
    const snapshot = selectSnapshot(getState(), getSnapshotKey(endpointName, originalArgs));
    if (!snapshot || selectCacheEntries(getState())[queryCacheKey]?.data) return;
    dispatch(serverApi.util.upsertQueryEntries([{ endpointName, arg: originalArgs, value: snapshot.data }]));
  };

/** Updates the snapshot of a cache entry that `action` changed. */
const updateSnapshot =
  ({ endpointName, originalArgs, data, error }, previousData, action) =>
  (dispatch, getState) => {
    const workspaceId = selectCurrentWorkspaceId(getState());
    if (!workspaceId || originalArgs?.workspaceId !== workspaceId) return;
    const key = getSnapshotKey(endpointName, originalArgs);
    const previousSnapshot = selectSnapshot(getState(), key);
    const isPatched = data !== previousData && data !== previousSnapshot?.data;

    if (error?.kind === 'notFound') {
      if (!isRejectedWithValue(action)) return;
      dispatch(deleteSnapshot(key));
      // A 404 is also how the server reports that the user was removed from the workspace.
      dispatch(syncWorkspaces());
    } else if (data && (isFulfilled(action) || isPatched)) {
      const fetchedAt = previousSnapshot && !isFulfilled(action) ? previousSnapshot.fetchedAt : Date.now();
      dispatch(saveSnapshot({ key, data, fetchedAt }));
    }
  };

/** Mirrors the current workspace's RTK Query entries, replies and local patches alike, into snapshots. */
export const snapshotMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    if (isPending(action) && action.meta.arg?.queryCacheKey) dispatch(seedCacheEntry(action.meta.arg));
    const previousEntries = selectCacheEntries(getState());
    const result = next(action);
    for (const [queryCacheKey, entry] of Object.entries(selectCacheEntries(getState()))) {
      const previousEntry = previousEntries[queryCacheKey];
      if (entry !== previousEntry) dispatch(updateSnapshot(entry, previousEntry?.data, action));
    }
    return result;
  };
