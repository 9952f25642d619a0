import { serverApi } from '../serverApi.js';
import { selectCurrentWorkspaceId } from '../session/selectors.js';
import { createSessionEndCheck } from '../session/sessionEnd.js';
import { snapshotsCleared } from './snapshotsSlice.js';

/** Deletes every cached reply from memory and storage. RTK Query then drops the replies that are still in flight. */
export const clearCache =
  () =>
  (dispatch, getState, { snapshotStorage }) => {
    dispatch(snapshotsCleared());
    dispatch(serverApi.util.resetApiState());
    return snapshotStorage.deleteAllSnapshots();
  };

/** Clears the cache on any action that ends the session or leaves the current workspace. */
export const cacheResetMiddleware =
  ({ dispatch, getState }) =>
  (next) =>
  (action) => {
    const hasSessionEnded = createSessionEndCheck(getState);
    const previousWorkspaceId = selectCurrentWorkspaceId(getState());
    const result = next(action);
    const hasLeftWorkspace = previousWorkspaceId && previousWorkspaceId !== selectCurrentWorkspaceId(getState());
    if (hasLeftWorkspace || hasSessionEnded()) dispatch(clearCache());
    return result;
  };
