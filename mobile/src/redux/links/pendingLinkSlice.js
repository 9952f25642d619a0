import { parseLink } from '@daymark/common/links';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../session/actions.js';
import { selectCurrentWorkspaceId, selectWorkspaces } from '../session/selectors.js';

const createState = (link) => ({ link, errorKind: null });

/**
 * The link or notification tap that has not reached its screen yet. It outlives sign-out, since the user may have to sign
 * in first. `link` is `{ url }` as received, or `{ destination }` once that is known. `errorKind` is why the lookup of
 * its report failed.
 */
export const pendingLinkSlice = createSlice({
  name: 'pendingLink',
  initialState: createState(null),
  reducers: {
    linkReceived: (state, { payload: url }) => createState({ url }),
    linkResolved: (state, { payload: destination }) => createState({ destination }),
    // A new `link` object makes the router run again. A lookup that is in progress or was refused needs no retry.
    linkRetried: (state) => ([null, 'notFound'].includes(state.errorKind) ? state : createState({ ...state.link })),
    linkCleared: () => createState(null),
    linkFailed(state, { payload: errorKind }) {
      state.errorKind = errorKind;
    },
  },
  extraReducers: (builder) =>
    builder.addCase(sessionStarted, (state) => {
      state.errorKind = null;
    }),
});

export const { linkCleared, linkFailed, linkReceived, linkResolved, linkRetried } = pendingLinkSlice.actions;

export const selectPendingLink = (state) => state.pendingLink.link;
export const selectLinkErrorKind = (state) => state.pendingLink.errorKind;

export const selectPlatformUrls = createSelector([selectWorkspaces], (workspaces) =>
  workspaces.map(({ platformUrl }) => platformUrl).filter(Boolean),
);

/** Returns a result of `parseLink`, `{ type: 'reportList' }`, or null. */
export const selectLinkDestination = createSelector(
  [selectPendingLink, selectPlatformUrls],
  (link, platformUrls) => link?.destination ?? parseLink(link?.url, platformUrls),
);

/** Returns whether the pending link names a report that cannot be opened in the current workspace. */
export function selectIsLinkUnresolved(state) {
  const destination = selectLinkDestination(state);
  if (destination?.type !== 'report') return destination?.type === 'invalidReport';
  return destination.workspaceId === null || destination.workspaceId !== selectCurrentWorkspaceId(state);
}
