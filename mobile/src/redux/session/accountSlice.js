import { createSlice, original } from '@reduxjs/toolkit';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';

import { signedOut, tokensReceived, workspacesReceived } from './actions.js';

const initialState = { user: null, workspaces: [], isBiometricEnabled: false };

/** The user whom the device belongs to until sign-out. It is persisted, so that a launch works offline. */
export const accountSlice = createSlice({
  name: 'account',
  initialState,
  reducers: {
    biometricsSwitched(state, { payload: isEnabled }) {
      state.isBiometricEnabled = isEnabled;
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(tokensReceived, (state, { payload }) => {
        state.user = copyWithStructuralSharing(original(state).user, payload.user);
      })
      .addCase(workspacesReceived, (state, { payload }) => {
        state.workspaces = copyWithStructuralSharing(original(state).workspaces, payload);
      })
      .addCase(signedOut, () => initialState),
});

export const { biometricsSwitched } = accountSlice.actions;
