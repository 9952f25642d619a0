import { serverApi } from '../serverApi.js';
import { sendAuthorizedRequest } from '../session/authorizedRequest.js';
import { isSameVersion } from './localReads.js';
import { readDiscarded, readSynced, reportOpened, selectReadsById } from './readsSlice.js';

export const REPORT_LIST_TAG = { type: 'Reports', id: 'list' };

export const refreshReportLists = () => serverApi.util.invalidateTags([REPORT_LIST_TAG]);

export const buildReportRequest = ({ reportId, workspaceId }, pathSuffix = '') => ({
  path: `/reports/${encodeURIComponent(reportId)}${pathSuffix}`,
  params: { ws: workspaceId },
});

/** Sends `read` to the server. After any error except `notFound` it stays pending. */
const sendRead =
  ({ id: reportId, workspaceId }) =>
  async (dispatch) => {
    const request = { ...buildReportRequest({ reportId, workspaceId }, '/read'), method: 'POST' };
    const { error } = await dispatch(sendAuthorizedRequest(request));
    if (error?.kind === 'notFound') dispatch(readDiscarded(reportId));
    if (error) return;
    dispatch(readSynced(reportId));
    dispatch(refreshReportLists());
  };

/** Sends `read` unless the report has changed since, because the user has not seen the new version. */
const sendDeferredRead = (read) => async (dispatch) => {
  const request = buildReportRequest({ reportId: read.id, workspaceId: read.workspaceId });
  const { data: report, error } = await dispatch(sendAuthorizedRequest(request));
  if (report && isSameVersion(read, report)) await dispatch(sendRead(read));
  else if (report || error.kind === 'notFound') dispatch(readDiscarded(read.id));
};

const getFlightKey = ({ id }) => `read:${id}`;

/** Marks `report` as read on the device at once, and then on the server. */
export const markReportRead =
  (report) =>
  (dispatch, getState, { push, runSingleFlight }) => {
    dispatch(reportOpened(report));
    push.dismissReportNotification(report.id);
    return runSingleFlight(getFlightKey(report), () => dispatch(sendRead(report)));
  };

/** Sends the reads that have not reached the server, such as those made offline. */
export const sendPendingReads =
  () =>
  (dispatch, getState, { runSingleFlight }) => {
    const pendingReads = Object.values(selectReadsById(getState())).filter(({ syncIndex }) => syncIndex === null);
    return Promise.all(
      pendingReads.map((read) => runSingleFlight(getFlightKey(read), () => dispatch(sendDeferredRead(read)))),
    );
  };
