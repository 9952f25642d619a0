import { selectCurrentWorkspaceId, selectUser } from '../session/selectors.js';
import { getSnapshotScope } from './snapshotKeys.js';
import { snapshotDeleted, snapshotSaved } from './snapshotsSlice.js';

// A refetch requests every cached page in sequence, so a launch restores only the first pages of a paged list.
const MAX_STORED_PAGE_COUNT = 3;

const selectScope = (state) => getSnapshotScope(selectUser(state).id, selectCurrentWorkspaceId(state));

function limitPages(data) {
  if (!data.pageParams) return data;
  const { pages, pageParams } = data;
  return { pages: pages.slice(0, MAX_STORED_PAGE_COUNT), pageParams: pageParams.slice(0, MAX_STORED_PAGE_COUNT) };
}

/** Saves `{ key, data, fetchedAt }` for the current workspace, in memory and in storage. */
export const saveSnapshot =
  (snapshot) =>
  (dispatch, getState, { snapshotStorage }) => {
    dispatch(snapshotSaved(snapshot));
    snapshotStorage.saveSnapshot(selectScope(getState()), { ...snapshot, data: limitPages(snapshot.data) });
  };

export const deleteSnapshot =
  (key) =>
  (dispatch, getState, { snapshotStorage }) => {
    dispatch(snapshotDeleted(key));
    snapshotStorage.deleteSnapshot(selectScope(getState()), key);
  };
