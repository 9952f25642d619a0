import { workspaceChosen } from './actions.js';
import { sendAuthorizedRequest } from './authorizedRequest.js';
import { selectCurrentWorkspaceId, selectSessionEpoch, selectUser } from './selectors.js';
import { applyWorkspaces } from './sessionStart.js';

/** Makes `workspaceId` current and remembers it for the user. A change clears the cache and remounts the tabs. */
export const switchWorkspace = (workspaceId) => (dispatch, getState) => {
  if (workspaceId === selectCurrentWorkspaceId(getState())) return;
  dispatch(workspaceChosen({ userId: selectUser(getState()).id, workspaceId }));
};

/** Fetches the user's workspaces and leaves the current one if it is no longer listed. Resolves to `{ data }` or `{ error }`. */
export const syncWorkspaces =
  () =>
  (dispatch, getState, { runSingleFlight }) =>
    runSingleFlight(`syncWorkspaces:${selectSessionEpoch(getState())}`, async () => {
      const result = await dispatch(sendAuthorizedRequest({ path: '/workspaces' }));
      if (result.data) await dispatch(applyWorkspaces(result.data));
      return result;
    });
