export const MESSAGE_CHANNEL = 'push_messages';

/**
 * Inserts one message per enabled registration of each member if the report is ready and high, and replaces an
 * undelivered message of that report. Waiting devices wake when the transaction of `client` commits.
 */
export async function enqueueReportMessages(client, { workspaceId, reportId }) {
  // The row lock keeps a concurrent sign-out from failing the transaction with a foreign key violation.
  const { rowCount } = await client.query(
    `INSERT INTO push_messages (workspace_id, report_id, device_id, user_id)
     SELECT reports.workspace_id, reports.id, registrations.device_id, registrations.user_id
     FROM reports
     JOIN memberships USING (workspace_id)
     JOIN push_registrations AS registrations USING (user_id)
     WHERE reports.workspace_id = $1 AND reports.id = $2
       AND reports.status = 'ready' AND reports.importance = 'high' AND registrations.enabled
     FOR KEY SHARE OF registrations
     ON CONFLICT (workspace_id, report_id, device_id)
     DO UPDATE SET id = excluded.id, user_id = excluded.user_id, expires_at = excluded.expires_at`,
    [workspaceId, reportId],
  );
  if (rowCount > 0) await client.query(`NOTIFY ${MESSAGE_CHANNEL}`);
}

export async function withdrawReportMessages(client, { workspaceId, reportId }) {
  await client.query('DELETE FROM push_messages WHERE workspace_id = $1 AND report_id = $2', [workspaceId, reportId]);
}

/**
 * Returns `{ index, messages }` for each element of `tokenHashes` whose session is active, where `index` is its index in
 * that array. `messages` has those that the user may see now and has not read, oldest first. Also records the activity
 * of those sessions, at most once an hour.
 */
export async function pollDeviceMessages(database, { tokenHashes }) {
  const { rows } = await database.query({
    // A plan cached while the outbox was empty scans all of it for each device, so a batch is planned on every call.
    name: tokenHashes.length === 1 ? 'pollDeviceMessages' : undefined,
    text: `
      WITH devices AS (
        SELECT tokens.ordinality::integer - 1 AS index, device_id, registrations.user_id, session_id, enabled
        FROM unnest($1::bytea[]) WITH ORDINALITY AS tokens (token_hash)
        JOIN push_registrations AS registrations USING (token_hash)
        JOIN active_sessions ON active_sessions.id = registrations.session_id
      ), activity AS (
        UPDATE sessions SET last_active_at = now()
        WHERE id IN (
          SELECT id FROM sessions
          WHERE id IN (SELECT session_id FROM devices) AND last_active_at < now() - interval '1 hour'
          FOR NO KEY UPDATE SKIP LOCKED
        )
      )
      SELECT index, (
        SELECT coalesce(json_agg(json_build_object(
          'id', messages.id, 'title', workspaces.name, 'body', reports.headline,
          'reportId', messages.report_id, 'workspaceId', messages.workspace_id
        ) ORDER BY messages.expires_at, messages.id), '[]')
        FROM push_messages AS messages
        JOIN memberships USING (workspace_id, user_id)
        JOIN workspaces ON workspaces.id = messages.workspace_id
        JOIN reports ON (reports.workspace_id, reports.id) = (messages.workspace_id, messages.report_id)
        WHERE (messages.device_id, messages.user_id) = (devices.device_id, devices.user_id)
          AND devices.enabled AND messages.expires_at > now()
          AND reports.status = 'ready' AND reports.importance = 'high'
          AND NOT EXISTS (
            SELECT FROM report_reads AS reads
            WHERE (reads.workspace_id, reads.user_id, reads.report_id)
              = (messages.workspace_id, messages.user_id, messages.report_id)
          )
      ) AS messages
      FROM devices`,
    values: [tokenHashes],
  });
  return rows;
}

/** Deletes the message if it is addressed to the device of `tokenHash`. Returns whether that token is valid. */
export async function deleteMessage(database, { tokenHash, messageId }) {
  const { rowCount } = await database.query({
    name: 'deleteMessage',
    text: `
      WITH device AS (
        SELECT device_id FROM push_registrations
        JOIN active_sessions ON active_sessions.id = push_registrations.session_id
        WHERE token_hash = $1
      ), deletion AS (
        DELETE FROM push_messages USING device WHERE push_messages.device_id = device.device_id AND id = $2
      )
      SELECT FROM device`,
    values: [tokenHash, messageId],
  });
  return rowCount > 0;
}

export async function deleteMessagesPastExpiry(database) {
  await database.query('DELETE FROM push_messages WHERE expires_at <= now()');
}
