import { DEFAULT_PERIOD } from '@daymark/common/periods';
import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import { sessionStarted, workspaceChosen } from './session/actions.js';

/** Settings of this installation. They are persisted and outlast a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: { deviceId: null, theme: 'system', period: DEFAULT_PERIOD, workspaceIdsByUserId: {} },
  reducers: {
    deviceIdAssigned(state, { payload }) {
      state.deviceId = payload;
    },
    themeChosen(state, { payload }) {
      state.theme = payload;
    },
    periodChosen(state, { payload }) {
      state.period = payload;
    },
  },
  extraReducers: (builder) =>
    builder.addMatcher(isAnyOf(sessionStarted, workspaceChosen), (state, { payload: { userId, workspaceId } }) => {
      state.workspaceIdsByUserId[userId] = workspaceId;
    }),
  selectors: {
    selectThemePreference: (state) => state.theme,
    selectPeriod: (state) => state.period,
  },
});

export const { deviceIdAssigned, themeChosen, periodChosen } = preferencesSlice.actions;
export const { selectThemePreference, selectPeriod } = preferencesSlice.selectors;
