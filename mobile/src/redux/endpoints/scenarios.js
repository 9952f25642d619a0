import { serverApi } from '../serverApi.js';

const LIST_TAGS = ['ScenarioList'];

export const { listScenarios, getScenario, updateFavorite } = serverApi
  .enhanceEndpoints({ addTagTypes: LIST_TAGS })
  .injectEndpoints({
    endpoints: (build) => ({
      listScenarios: build.query({
        query: ({ workspaceId }) => ({ path: '/scenarios', params: { ws: workspaceId } }),
        providesTags: LIST_TAGS,
      }),
      getScenario: build.query({
        query: ({ workspaceId, scenarioId, period }) => ({
          path: `/scenarios/${encodeURIComponent(scenarioId)}`,
          params: { ws: workspaceId, period },
        }),
        // A 404 means that the grant is gone, so the list is out of date.
        onQueryStarted: (_, { dispatch, queryFulfilled }) =>
          queryFulfilled.catch(({ error }) => {
            if (error?.kind === 'notFound') dispatch(serverApi.util.invalidateTags(LIST_TAGS));
          }),
      }),
      updateFavorite: build.mutation({
        query: ({ workspaceId, scenarioId, isFavorite }) => ({
          path: `/favorites/${encodeURIComponent(scenarioId)}`,
          method: isFavorite ? 'PUT' : 'DELETE',
          params: { ws: workspaceId },
        }),
        // After a failure, the grant may be gone, or a request that timed out may have been applied.
        invalidatesTags: (_, error) => (error ? LIST_TAGS : []),
      }),
    }),
  }).endpoints;
