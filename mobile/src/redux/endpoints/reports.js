import { isSameVersion } from '../reads/localReads.js';
import { selectSyncCount } from '../reads/readsSlice.js';
import { buildReportRequest, REPORT_LIST_TAG, sendPendingReads } from '../reads/readThunks.js';
import { serverApi } from '../serverApi.js';
import { getSnapshotKey } from '../snapshots/snapshotKeys.js';
import { selectSnapshot } from '../snapshots/snapshotsSlice.js';

const MAX_PREFETCH_COUNT = 3;

/** Adds to the reply the `syncCount` from before the request, which tells which local reads the reply reflects. */
async function queryWithSyncCount(request, { getState }, baseQuery) {
  const syncCount = selectSyncCount(getState());
  const { data, error } = await baseQuery(request);
  return error ? { error } : { data: { ...data, syncCount } };
}

/** Stores the newest unread reports of a list's `items` on the device, so that they open at once, and offline too. */
const prefetchUnreadReports = (items) => (dispatch, getState) => {
  for (const item of items.filter(({ isRead }) => !isRead).slice(0, MAX_PREFETCH_COUNT)) {
    const args = { reportId: item.id, workspaceId: item.workspaceId };
    const snapshot = selectSnapshot(getState(), getSnapshotKey('getReport', args));
    if (snapshot && isSameVersion(snapshot.data, item)) continue;
    dispatch(serverApi.util.prefetch('getReport', args, { force: true }));
  }
};

export const { endpoints: reportEndpoints } = serverApi.enhanceEndpoints({ addTagTypes: ['Reports'] }).injectEndpoints({
  endpoints: (build) => ({
    listReports: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg: { workspaceId, filter }, pageParam }, api, extraOptions, baseQuery) {
        const params = { ws: workspaceId, filter: filter === 'all' ? null : filter, cursor: pageParam || null };
        const result = await queryWithSyncCount({ path: '/reports', params }, api, baseQuery);
        // The tab badge requests the list after every launch, reconnection and return to the app.
        if (result.data) api.dispatch(sendPendingReads());
        if (result.data && filter === 'all' && !pageParam) api.dispatch(prefetchUnreadReports(result.data.items));
        return result;
      },
      providesTags: [REPORT_LIST_TAG],
    }),
    getReport: build.query({
      queryFn: (args, api, extraOptions, baseQuery) => queryWithSyncCount(buildReportRequest(args), api, baseQuery),
      providesTags: ['Reports'],
    }),
  }),
});
