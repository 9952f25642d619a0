import { sendAuthorizedRequest } from '../session/authorizedRequest.js';
import {
  selectCurrentWorkspaceId,
  selectIsSignedIn,
  selectSessionEpoch,
  selectUser,
  selectWorkspaces,
} from '../session/selectors.js';
import { switchWorkspace, syncWorkspaces } from '../session/workspaceThunks.js';
import { getErrorKind } from '../useWorkspaceQuery.js';
import { linkFailed, linkResolved, selectLinkDestination, selectPendingLink } from './pendingLinkSlice.js';

/** Fetches the report past the cache. Resolves to its `{ workspaceId }`, or to `{ error }`. */
const findReportWorkspace = (destination) => async (dispatch, getState) => {
  const request = { path: `/reports/${destination.reportId}`, params: { ws: destination.workspaceId } };
  const { data: report, error } = await dispatch(sendAuthorizedRequest(request));
  if (error) {
    // Without `ws`, the current workspace may still have the report in its cache.
    const workspaceId = selectCurrentWorkspaceId(getState());
    return error.kind !== 'notFound' && !destination.workspaceId && workspaceId ? { workspaceId } : { error };
  }
  const { workspaceId } = report;
  const isWorkspaceListed = () => selectWorkspaces(getState()).some(({ id }) => id === workspaceId);
  const synchronization = isWorkspaceListed() ? {} : await dispatch(syncWorkspaces());
  return isWorkspaceListed() ? { workspaceId } : { error: synchronization.error ?? { kind: 'server' } };
};

/** Switches to the workspace of the pending link's report, but only after the server has returned that report. */
export const resolveReportLink = () => async (dispatch, getState) => {
  const link = selectPendingLink(getState());
  const epoch = selectSessionEpoch(getState());
  const destination = selectLinkDestination(getState());
  if (destination.type === 'invalidReport') {
    dispatch(linkFailed('notFound'));
    return;
  }

  const { workspaceId, error } = await dispatch(findReportWorkspace(destination));
  if (link !== selectPendingLink(getState()) || epoch !== selectSessionEpoch(getState())) return;
  if (error) {
    dispatch(linkFailed(getErrorKind(error)));
    return;
  }
  dispatch(switchWorkspace(workspaceId));
  dispatch(linkResolved({ ...destination, workspaceId }));
};

/**
 * A link within the current workspace opens before any reply, so that it works offline. This makes `destination` pending
 * again if the session then turns out to have expired.
 */
export const restoreLinkIfExpired = (destination) => async (dispatch, getState) => {
  await dispatch(sendAuthorizedRequest({ path: '/workspaces' }));
  // An expired session keeps its user, and a sign-out does not.
  const hasExpired = !selectIsSignedIn(getState()) && selectUser(getState()) !== null;
  if (hasExpired && !selectPendingLink(getState())) dispatch(linkResolved(destination));
};
