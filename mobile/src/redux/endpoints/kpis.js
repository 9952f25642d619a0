import { serverApi } from '../serverApi.js';

export const { getKpis } = serverApi.injectEndpoints({
  endpoints: (build) => ({
    getKpis: build.query({
      query: ({ workspaceId, period, granularity }) => ({
        path: '/kpis',
        params: { ws: workspaceId, period, granularity },
      }),
    }),
  }),
}).endpoints;
