import { createAction } from '@reduxjs/toolkit';

/** A login or refresh succeeded: `{ accessToken, accessTokenExpiresAt, refreshToken, user, isLogin }`. */
export const tokensReceived = createAction('session/tokensReceived');

/** A launch found the refresh token, the payload, in the keychain. */
export const refreshTokenRestored = createAction('session/refreshTokenRestored');

/** The signed-in screens can show: `{ userId, workspaceId, snapshots }`. A null `workspaceId` opens the picker. */
export const sessionStarted = createAction('session/started');

/** Sign-in must show, and no session was discarded. The optional payload is the notice for that screen. */
export const signInRequired = createAction('session/signInRequired');

/** The session is no longer valid, but the device still belongs to its user. The payload is the notice for Sign-in. */
export const sessionExpired = createAction('session/expired');

/** Everything of the user must leave the device. The optional payload is the notice for Sign-in. */
export const signedOut = createAction('session/signedOut');

/** The server listed the user's workspaces, the payload. */
export const workspacesReceived = createAction('session/workspacesReceived');

/** The current workspace changed: `{ userId, workspaceId }`. */
export const workspaceChosen = createAction('session/workspaceChosen');
