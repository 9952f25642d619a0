import { selectSyncCount } from '../reads/readsSlice.js';
import { buildReportRequest, REPORT_LIST_TAG, sendPendingReads } from '../reads/readThunks.js';
import { serverApi } from '../serverApi.js';

/** Adds to the reply the `syncCount` from before the request, which tells which local reads the reply reflects. */
async function queryWithSyncCount(request, { getState }, baseQuery) {
  const syncCount = selectSyncCount(getState());
  const { data, error } = await baseQuery(request);
  return error ? { error } : { data: { ...data, syncCount } };
}

export const { endpoints: reportEndpoints } = serverApi.enhanceEndpoints({ addTagTypes: ['Reports'] }).injectEndpoints({
  endpoints: (build) => ({
    listReports: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: (page) => page.nextCursor },
      async queryFn({ queryArg: { workspaceId, filter }, pageParam }, api, extraOptions, baseQuery) {
        const params = { ws: workspaceId, filter: filter === 'all' ? null : filter, cursor: pageParam || null };
        const result = await queryWithSyncCount({ path: '/reports', params }, api, baseQuery);
        // The tab badge requests the list after every launch, reconnection and return to the app.
        if (result.data) api.dispatch(sendPendingReads());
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
