import { createSlice, isAnyOf } from '@reduxjs/toolkit';

import {
  refreshTokenRestored,
  sessionExpired,
  sessionStarted,
  signedOut,
  signInRequired,
  tokensReceived,
  workspaceChosen,
  workspacesReceived,
} from './actions.js';
import { biometricsSwitched } from './accountSlice.js';

const initialState = {
  status: 'launching',
  // Increases whenever a session ends, so that a request can detect that its reply is obsolete.
  epoch: 0,
  loginCount: 0,
  accessToken: null,
  accessTokenExpiresAt: 0,
  refreshToken: null,
  isMemoryOnly: false,
  workspaceId: null,
  hasLostWorkspace: false,
  // `{ reason, retryAfterSeconds }`: why Sign-in is showing, or why the last attempt failed.
  notice: null,
};

/** The session in memory. This slice is never persisted. */
export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(tokensReceived, (state, { payload: { accessToken, accessTokenExpiresAt, refreshToken, isLogin } }) => {
        Object.assign(state, { accessToken, accessTokenExpiresAt, refreshToken });
        if (isLogin) state.loginCount += 1;
      })
      .addCase(refreshTokenRestored, (state, { payload }) => {
        state.refreshToken = payload;
      })
      .addCase(sessionStarted, (state, { payload }) => {
        Object.assign(state, { status: 'signedIn', workspaceId: payload.workspaceId, notice: null });
      })
      .addCase(signInRequired, (state, { payload = null }) => {
        Object.assign(state, { status: 'signedOut', notice: payload });
      })
      .addCase(biometricsSwitched, (state, { payload: isEnabled }) => {
        state.isMemoryOnly = !isEnabled;
      })
      .addCase(workspaceChosen, (state, { payload }) => {
        Object.assign(state, { workspaceId: payload.workspaceId, hasLostWorkspace: false });
      })
      .addCase(workspacesReceived, (state, { payload: workspaces }) => {
        if (state.workspaceId === null || workspaces.some(({ id }) => id === state.workspaceId)) return;
        Object.assign(state, { workspaceId: null, hasLostWorkspace: true });
      })
      .addMatcher(isAnyOf(sessionExpired, signedOut), ({ epoch, loginCount }, { payload = null }) => ({
        ...initialState,
        status: 'signedOut',
        epoch: epoch + 1,
        loginCount,
        notice: payload,
      })),
});
