import { getErrorKind } from '../../services/http.js';
import { reportEndpoints } from '../endpoints/reports.js';
import { serverApi } from '../serverApi.js';
import { selectCurrentWorkspaceId, selectIsSignedIn, selectUser, selectWorkspaces } from '../session/selectors.js';
import { createSessionEndCheck } from '../session/sessionEnd.js';
import { switchWorkspace, syncWorkspaces } from '../session/workspaceThunks.js';
import { linkFailed, linkResolved, selectLinkDestination, selectPendingLink } from './pendingLinkSlice.js';

/** Resolves to the `{ report }` of a link, once its workspace is in the user's list, or to `{ error }`. */
const fetchLinkedReport =
  ({ reportId, workspaceId }) =>
  async (dispatch, getState) => {
    const options = { subscribe: false, forceRefetch: true };
    const { data: report, error } = await dispatch(
      reportEndpoints.getReport.initiate({ reportId, workspaceId }, options),
    );
    // A cache reset during the request leaves neither a report nor an error.
    if (error || !report) return { error: error ?? { kind: 'server' } };
    const isWorkspaceListed = () => selectWorkspaces(getState()).some(({ id }) => id === report.workspaceId);
    const synchronization = isWorkspaceListed() ? {} : await dispatch(syncWorkspaces());
    return isWorkspaceListed() ? { report } : { error: synchronization.error ?? { kind: 'server' } };
  };

/** Switches to the workspace of `report`, and caches the report there, so that Report detail shows it at once. */
const enterReportWorkspace = (report) => (dispatch) => {
  const ids = { reportId: report.id, workspaceId: report.workspaceId };
  dispatch(switchWorkspace(report.workspaceId));
  dispatch(serverApi.util.upsertQueryEntries([{ endpointName: 'getReport', arg: ids, value: report }]));
  dispatch(linkResolved({ type: 'report', ...ids }));
};

/** Looks up the report of the pending link. The current workspace changes only after the server has returned it. */
export const resolveReportLink = () => async (dispatch, getState) => {
  const link = selectPendingLink(getState());
  const hasSessionEnded = createSessionEndCheck(getState);
  const destination = selectLinkDestination(getState());
  if (destination.type === 'invalidReport') {
    dispatch(linkFailed('notFound'));
    return;
  }

  const { report, error } = await dispatch(fetchLinkedReport(destination));
  if (link !== selectPendingLink(getState()) || hasSessionEnded()) return;
  const workspaceId = selectCurrentWorkspaceId(getState());
  if (report) {
    dispatch(enterReportWorkspace(report));
  } else if (error.kind !== 'notFound' && !destination.workspaceId && workspaceId) {
    // Without `ws`, the current workspace may still have the report in its cache.
    dispatch(linkResolved({ ...destination, workspaceId }));
  } else {
    dispatch(linkFailed(getErrorKind(error)));
  }
};

/**
 * A link within the current workspace opens before any reply, so that it works offline. This makes `destination` pending
 * again if the session then turns out to have expired, or the membership of the report's workspace to have ended.
 */
export const verifyOpenedLink = (destination) => async (dispatch, getState) => {
  await dispatch(syncWorkspaces());
  const state = getState();
  const isInterrupted = destination.type === 'report' ? !selectCurrentWorkspaceId(state) : !selectIsSignedIn(state);
  // An expired session keeps its user, and a sign-out does not.
  if (isInterrupted && selectUser(state) && !selectPendingLink(state)) dispatch(linkResolved(destination));
};
