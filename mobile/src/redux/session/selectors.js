/** Returns `launching`, `signedOut` or `signedIn`. */
export const selectSessionStatus = (state) => state.session.status;
export const selectIsSignedIn = (state) => state.session.status === 'signedIn';
export const selectSessionEpoch = (state) => state.session.epoch;
export const selectSignInNotice = (state) => state.session.notice;
export const selectHasLostWorkspace = (state) => state.session.hasLostWorkspace;

/** Returns how many server sessions were created since the launch. */
export const selectLoginCount = (state) => state.session.loginCount;

export const selectUser = (state) => state.account.user;
export const selectWorkspaces = (state) => state.account.workspaces;
export const selectIsBiometricEnabled = (state) => state.account.isBiometricEnabled;
export const selectDeviceId = (state) => state.preferences.deviceId;

export const selectCurrentWorkspaceId = (state) => state.session.workspaceId;
export const selectCurrentWorkspace = (state) =>
  state.account.workspaces.find(({ id }) => id === state.session.workspaceId) ?? null;
