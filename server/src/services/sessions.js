import { signAccessToken } from '../core/accessTokens.js';
import { OperationError } from '../core/errors.js';
import { generateToken, hashToken } from '../core/opaqueTokens.js';
import { deleteExpiredCounters } from '../repositories/loginCounters.js';
import {
  deleteInactiveSessions,
  deleteSessionByToken,
  insertSession,
  rotateRefreshToken,
  selectSessionUser,
} from '../repositories/sessions.js';
import { listSessionWorkspaces } from './workspaces.js';

async function describeSession(context, { sessionId, refreshToken }) {
  const user = await selectSessionUser(context.pool, sessionId);
  return {
    accessToken: await signAccessToken(context, { userId: user.id, sessionId }),
    refreshToken,
    user,
    workspaces: await listSessionWorkspaces(context, sessionId),
  };
}

/** Returns `{ accessToken, refreshToken, user, workspaces }`, or null if `passwordHash` is no longer the user's. */
export async function startSession(context, { userId, passwordHash, deviceHash }) {
  const refreshToken = generateToken();
  const tokenHash = hashToken(refreshToken);
  const sessionId = await insertSession(context.pool, { userId, passwordHash, tokenHash, deviceHash });
  return sessionId ? describeSession(context, { sessionId, refreshToken }) : null;
}

/**
 * Exchanges `refreshToken` for a successor. It stays valid until one of its successors is used, which covers a lost
 * reply and parallel calls. Using it after that revokes the session, since two parties must hold its tokens.
 */
export async function refreshSession(context, { refreshToken }) {
  const tokenHash = hashToken(refreshToken);
  const successor = generateToken();
  const sessionId = await rotateRefreshToken(context.pool, { tokenHash, successorHash: hashToken(successor) });
  if (sessionId) return describeSession(context, { sessionId, refreshToken: successor });

  const revokedSession = await deleteSessionByToken(context.pool, tokenHash);
  if (revokedSession) context.logger.warn(revokedSession, 'Session revoked: superseded or expired refresh token');
  throw new OperationError('unauthorized', 'The refresh token is unknown, expired or revoked', { statusCode: 401 });
}

/** Idempotent. Foreign keys remove the session's refresh tokens and push registration. */
export async function revokeSession({ pool }, { refreshToken }) {
  await deleteSessionByToken(pool, hashToken(refreshToken));
}

/** Deletes expired sessions and login counters. Returns the number of sessions. */
export async function deleteExpiredSessions({ pool }) {
  await deleteExpiredCounters(pool);
  return deleteInactiveSessions(pool);
}
