import { createApi } from '@reduxjs/toolkit/query/react';

import { sendAuthorizedRequest } from './session/authorizedRequest.js';

/** The app's one RTK Query API. Each area injects its endpoints from redux/endpoints/. */
export const serverApi = createApi({
  reducerPath: 'serverApi',
  baseQuery: (request, { dispatch, signal }) => dispatch(sendAuthorizedRequest({ ...request, signal })),
  refetchOnMountOrArgChange: true,
  refetchOnFocus: true,
  endpoints: () => ({}),
});
