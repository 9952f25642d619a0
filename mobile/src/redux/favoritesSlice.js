import { createSlice } from '@reduxjs/toolkit';
import { listScenarios, updateFavorite } from './endpoints/scenarios.js';
import { serverApi } from './serverApi.js';
import { signedOut } from './session/actions.js';
import { selectCurrentWorkspaceId } from './session/selectors.js';

/** The last tapped state of each star that the server has not confirmed, by scenario id. */
export const favoritesSlice = createSlice({
  name: 'favorites',
  initialState: {},
  reducers: {
    favoriteRequested(state, { payload: { scenarioId, isFavorite } }) {
      state[scenarioId] = isFavorite;
    },
    favoriteSettled(state, { payload: scenarioId }) {
      delete state[scenarioId];
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => ({})),
  selectors: { selectPendingFavorites: (state) => state },
});

const { favoriteRequested, favoriteSettled } = favoritesSlice.actions;
export const { selectPendingFavorites } = favoritesSlice.selectors;

export function selectIsFavorite(state, scenarioId) {
  const { data } = listScenarios.select({ workspaceId: selectCurrentWorkspaceId(state) })(state);
  return selectPendingFavorites(state)[scenarioId] ?? data?.find(({ id }) => id === scenarioId)?.isFavorite ?? false;
}

const sendFavorite = (favorite) => async (dispatch) => {
  const { error } = await dispatch(updateFavorite.initiate(favorite, { track: false }));
  if (error) return error;
  const listArgs = { workspaceId: favorite.workspaceId };
  // A list request that is in flight may have read the old state, and would overwrite the update.
  await dispatch(serverApi.util.getRunningQueryThunk(listScenarios.name, listArgs));
  dispatch(
    serverApi.util.updateQueryData(listScenarios.name, listArgs, (scenarios) => {
      const scenario = scenarios.find(({ id }) => id === favorite.scenarioId);
      if (scenario) scenario.isFavorite = favorite.isFavorite;
    }),
  );
  return null;
};

/**
 * Shows a star's new state at once. A scenario's requests run one at a time until the server has the last tapped
 * state. The call that started them resolves to the last request's error, if it failed; any other call to null.
 */
export const setFavorite = (scenarioId, isFavorite) => async (dispatch, getState) => {
  const getPendingValue = () => selectPendingFavorites(getState())[scenarioId];
  const isAlreadySending = getPendingValue() !== undefined;
  dispatch(favoriteRequested({ scenarioId, isFavorite }));
  if (isAlreadySending) return null;

  const workspaceId = selectCurrentWorkspaceId(getState());
  let sentValue;
  let error;
  do {
    sentValue = getPendingValue();
    error = await dispatch(sendFavorite({ workspaceId, scenarioId, isFavorite: sentValue }));
  } while (getPendingValue() === !sentValue);
  dispatch(favoriteSettled(scenarioId));
  // A workspace switch or a sign-out drops the reply, which is not a failure of the request.
  return workspaceId === selectCurrentWorkspaceId(getState()) ? error : null;
};
