import { createSlice } from '@reduxjs/toolkit';
import { signedOut } from '../session/actions.js';

const initialState = {
  isEnabled: false,
  // The switch is off, and the server has not confirmed it yet.
  isDisablePending: false,
  // Why the app turned the switch off: null, `permissionDenied` or `registrationFailed`.
  failureReason: null,
};

/** The notifications switch. It is persisted, and survives an expired session but not a sign-out. */
export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    notificationsEnabled: () => ({ ...initialState, isEnabled: true }),
    notificationsDisabled: (state, { payload: failureReason = null }) => ({
      isEnabled: false,
      isDisablePending: true,
      failureReason,
    }),
    disablingConfirmed(state) {
      state.isDisablePending = false;
    },
    failureReasonChanged(state, { payload: failureReason }) {
      state.failureReason = failureReason;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { disablingConfirmed, failureReasonChanged, notificationsDisabled, notificationsEnabled } =
  notificationsSlice.actions;

export const selectNotifications = (state) => state.notifications;
