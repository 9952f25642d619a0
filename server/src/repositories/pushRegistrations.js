import { queryForSession } from './sessionScope.js';

/**
 * Assigns `deviceId` to the user of `sessionId` and replaces its token. Waiting messages survive only if the
 * registration stays enabled for the same user.
 */
export async function upsertRegistration(database, { sessionId, deviceId, enabled, tokenHash }) {
  await queryForSession(database, {
    text: `
      WITH registration AS (
        INSERT INTO push_registrations (device_id, user_id, session_id, enabled, token_hash)
        SELECT $2, user_id, id, $3, $4 FROM active_sessions WHERE id = $1 FOR KEY SHARE
        ON CONFLICT (device_id) DO UPDATE SET
          user_id = excluded.user_id, session_id = excluded.session_id, enabled = excluded.enabled,
          token_hash = excluded.token_hash, updated_at = now()
        RETURNING device_id, user_id, enabled
      ), deletion AS (
        DELETE FROM push_messages USING registration
        WHERE push_messages.device_id = registration.device_id
          AND (NOT registration.enabled OR push_messages.user_id <> registration.user_id)
      )
      SELECT FROM registration`,
    values: [sessionId, deviceId, enabled, tokenHash],
  });
}
