import { serverApi } from '../serverApi.js';
import { selectCurrentWorkspaceId } from '../session/selectors.js';
import { selectEndpointSnapshots } from '../snapshots/snapshotsSlice.js';
import { deleteSnapshot } from '../snapshots/snapshotThunks.js';

const LIST_TAGS = ['ScenarioList'];

const getScenarioTags = (id) => [{ type: 'Scenario', id }];

/** Deletes the cached figures, for every period, of each scenario that is not in `grantedScenarios`. */
const deleteRevokedScenarios = (workspaceId, grantedScenarios) => (dispatch, getState) => {
  if (workspaceId !== selectCurrentWorkspaceId(getState())) return;
  const grantedIds = new Set(grantedScenarios.map(({ id }) => id));
  for (const { key, data } of selectEndpointSnapshots(getState(), 'getScenario')) {
    if (grantedIds.has(data.id)) continue;
    dispatch(deleteSnapshot(key));
    dispatch(serverApi.util.invalidateTags(getScenarioTags(data.id)));
  }
};

export const { listScenarios, getScenario, updateFavorite } = serverApi
  .enhanceEndpoints({ addTagTypes: [...LIST_TAGS, 'Scenario'] })
  .injectEndpoints({
    endpoints: (build) => ({
      listScenarios: build.query({
        query: ({ workspaceId }) => ({ path: '/scenarios', params: { ws: workspaceId } }),
        providesTags: LIST_TAGS,
        async onQueryStarted({ workspaceId }, { dispatch, queryFulfilled }) {
          const reply = await queryFulfilled.catch(() => null);
          if (reply) dispatch(deleteRevokedScenarios(workspaceId, reply.data));
        },
      }),
      getScenario: build.query({
        query: ({ workspaceId, scenarioId, period }) => ({
          path: `/scenarios/${encodeURIComponent(scenarioId)}`,
          params: { ws: workspaceId, period },
        }),
        providesTags: (data, error, { scenarioId }) => getScenarioTags(scenarioId),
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
