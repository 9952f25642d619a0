import { isFulfilled, isPending, isRejectedWithValue } from '@reduxjs/toolkit';

import { serverApi } from '../serverApi.js';
import { selectCurrentWorkspaceId, selectUser } from '../session/selectors.js';
import { syncWorkspaces } from '../session/workspaceThunks.js';
import { getSnapshotKey, getSnapshotScope } from './snapshotKeys.js';
import { selectSnapshot, snapshotDeleted, snapshotSaved } from './snapshotsSlice.js';

// A refetch requests every cached page in sequence, so a launch restores only the first pages of a paged list.
const MAX_STORED_PAGE_COUNT = 3;

const selectCacheEntries = (state) => state[serverApi.reducerPath].queries;
const selectScope = (state) => getSnapshotScope(selectUser(state).id, selectCurrentWorkspaceId(state));

function limitPages(data) {
  if (!data.pageParams) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_STORED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT) };
}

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
  (dispatch, getState, { snapshotStorage }) => {
    const workspaceId = selectCurrentWorkspaceId(getState());
    if (!workspaceId || originalArgs?.workspaceId !== workspaceId) return;
    const key = getSnapshotKey(endpointName, originalArgs);
    const previousSnapshot = selectSnapshot(getState(), key);
    const isPatched = data !== previousData && data !== previousSnapshot?.data;

    if (error?.kind === 'notFound') {
      if (!isRejectedWithValue(action)) return;
      dispatch(snapshotDeleted(key));
      snapshotStorage.deleteSnapshot(selectScope(getState()), key);
      // A 404 is also how the server reports that the user was removed from the workspace.
      dispatch(syncWorkspaces());
    } else if (data && (isFulfilled(action) || isPatched)) {
      const fetchedAt = previousSnapshot && !isFulfilled(action) ? previousSnapshot.fetchedAt : Date.now();
      dispatch(snapshotSaved({ key, data, fetchedAt }));
      snapshotStorage.saveSnapshot(selectScope(getState()), { key, data: limitPages(data), fetchedAt });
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
