import { queryForSession } from './sessionScope.js';

/**
 * Creates a session with its first refresh token and returns its id. Returns undefined if the user was disabled or
 * `passwordHash` was replaced after the caller verified it.
 */
export async function insertSession(database, { userId, passwordHash, tokenHash, deviceHash }) {
  const { rows } = await database.query(
    `WITH verified_user AS (
       SELECT id FROM users WHERE id = $1 AND password_hash = $2 AND NOT is_disabled FOR SHARE
     ), new_session AS (
       INSERT INTO sessions (user_id, current_token_hash) SELECT id, $3 FROM verified_user RETURNING id
     ), known_device AS (
       INSERT INTO known_devices (user_id, device_hash) SELECT id, $4 FROM verified_user WHERE $4::bytea IS NOT NULL
       ON CONFLICT (user_id, device_hash) DO UPDATE SET last_login_at = now()
     )
     INSERT INTO refresh_tokens (token_hash, session_id) SELECT $3, id FROM new_session RETURNING session_id`,
    [userId, passwordHash, tokenHash, deviceHash],
  );
  return rows[0]?.session_id;
}

/**
 * Stores `successorHash` as a successor of `tokenHash` and returns the session id. Returns undefined unless
 * `tokenHash` is the current token of an active session or a direct successor of it. The UPDATE's row lock
 * serializes parallel calls.
 */
export async function rotateRefreshToken(database, { tokenHash, successorHash }) {
  const { rows } = await database.query(
    `WITH rotated_session AS (
       UPDATE sessions SET current_token_hash = token_hash, last_active_at = now()
       FROM refresh_tokens
       WHERE token_hash = $1 AND sessions.id = session_id AND current_token_hash IN (token_hash, parent_hash)
         AND EXISTS (SELECT FROM active_sessions WHERE active_sessions.id = session_id)
       RETURNING sessions.id
     )
     INSERT INTO refresh_tokens (token_hash, session_id, parent_hash) SELECT $2, id, $1 FROM rotated_session
     RETURNING session_id`,
    [tokenHash, successorHash],
  );
  return rows[0]?.session_id;
}

export async function selectSessionUser(database, sessionId) {
  const rows = await queryForSession(database, {
    text: `
      SELECT users.id, email, display_name AS "displayName"
      FROM active_sessions
      JOIN users ON users.id = user_id
      WHERE active_sessions.id = $1`,
    values: [sessionId],
  });
  return rows[0];
}

/** Deletes the session that any of its refresh tokens identifies. Returns `{ sessionId, userId }` if there was one. */
export async function deleteSessionByToken(database, tokenHash) {
  const { rows } = await database.query(
    `DELETE FROM sessions USING refresh_tokens WHERE token_hash = $1 AND sessions.id = session_id
     RETURNING sessions.id AS "sessionId", user_id AS "userId"`,
    [tokenHash],
  );
  return rows[0];
}

/** Deletes the sessions and known devices of a user. */
export async function deleteUserSessions(database, userId) {
  await database.query('DELETE FROM sessions WHERE user_id = $1', [userId]);
  await database.query('DELETE FROM known_devices WHERE user_id = $1', [userId]);
}

/** Deletes expired sessions, long-superseded refresh tokens and unused known devices. Returns the session count. */
export async function deleteInactiveSessions(database) {
  const { rowCount } = await database.query(
    'DELETE FROM sessions WHERE NOT EXISTS (SELECT FROM active_sessions WHERE active_sessions.id = sessions.id)',
  );
  await database.query(
    `DELETE FROM refresh_tokens AS superseded
     USING sessions JOIN refresh_tokens AS current_token ON current_token.token_hash = sessions.current_token_hash
     WHERE superseded.session_id = sessions.id
       AND superseded.created_at < current_token.created_at - interval '90 days'
       AND superseded.token_hash <> current_token.parent_hash`,
  );
  await database.query("DELETE FROM known_devices WHERE last_login_at < now() - interval '1 year'");
  return rowCount;
}
