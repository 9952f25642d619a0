import { defineSessionRead, queryForSession } from './sessionScope.js';

const PAGE_SIZE = 20;

// The ready reports that the user of `active_sessions` may read, with that user's read state.
const VISIBLE_REPORTS = `
  SELECT reports.*, memberships.user_id, report_reads.user_id IS NOT NULL AS is_read
  FROM memberships
  JOIN reports ON reports.workspace_id = memberships.workspace_id AND reports.status = 'ready'
  LEFT JOIN report_reads ON report_reads.workspace_id = reports.workspace_id AND report_reads.report_id = reports.id
    AND report_reads.user_id = memberships.user_id
  WHERE memberships.user_id = active_sessions.user_id`;

const REQUESTED_REPORT = `${VISIBLE_REPORTS} AND reports.id = $2 AND ($3::uuid IS NULL OR reports.workspace_id = $3)`;

// Adds `isRead` to a stored JSON object as text, so that neither PostgreSQL nor Node parses the document.
const prependReadState = (column) => `'{"isRead":' || is_read || ',' || right(${column}::text, -1)`;

const readReportPage = defineSessionRead({
  name: 'readReportPage',
  parameterTypes: ['uuid', 'uuid', 'text', 'timestamptz', 'uuid'],
  text: `
    SELECT page.*, (SELECT count(*)::int FROM (${VISIBLE_REPORTS}) AS report WHERE workspace_id = $2 AND NOT is_read) AS unread_count
    FROM active_sessions, LATERAL (
      SELECT array_to_string((array_agg(${prependReadState('preview')}))[1:${PAGE_SIZE}], ',') AS items,
        count(*) > ${PAGE_SIZE} AS has_next_page,
        (array_agg(created_at))[${PAGE_SIZE}] AS last_created_at, (array_agg(id))[${PAGE_SIZE}] AS last_id
      FROM (
        SELECT id, created_at, preview, is_read FROM (${VISIBLE_REPORTS}) AS report
        WHERE workspace_id = $2
          AND CASE $3::text WHEN 'unread' THEN NOT is_read WHEN 'high' THEN importance = 'high' ELSE true END
          AND ($4::timestamptz IS NULL OR (created_at, id) < ($4, $5::uuid))
        ORDER BY created_at DESC, id DESC
        LIMIT ${PAGE_SIZE + 1}
      ) AS report
    ) AS page
    WHERE active_sessions.id = $1`,
});

/**
 * Returns `{ itemsJson, unreadCount, lastItem }`. `lastItem` is `{ createdAt, id }` when another page follows, and is
 * passed as `after` to read that page.
 */
export async function findReportPage(pool, { sessionId, workspaceId, filter, after }) {
  const row = await readReportPage(pool, [sessionId, workspaceId, filter, after?.createdAt, after?.id]);
  return {
    itemsJson: `[${row.items ?? ''}]`,
    unreadCount: row.unread_count,
    lastItem: row.has_next_page ? { createdAt: row.last_created_at, id: row.last_id } : null,
  };
}

const readReport = defineSessionRead({
  name: 'readReport',
  parameterTypes: ['uuid', 'uuid', 'uuid'],
  text: `SELECT (SELECT ${prependReadState('content')} FROM (${REQUESTED_REPORT}) AS report) AS report_json
         FROM active_sessions WHERE active_sessions.id = $1`,
});

/** Returns the report as JSON text, or null when it is unknown, not ready or outside the user's workspaces. */
export async function findReportJson(pool, { sessionId, reportId, workspaceId }) {
  const row = await readReport(pool, [sessionId, reportId, workspaceId]);
  return row.report_json;
}

/** Marks the report read for the session's user. Returns whether that user may read it. */
export async function insertReportRead(database, { sessionId, reportId, workspaceId }) {
  const [row] = await queryForSession(database, {
    name: 'insertReportRead',
    text: `
      WITH requested AS (
        SELECT report.workspace_id, report.id, report.user_id
        FROM active_sessions LEFT JOIN LATERAL (${REQUESTED_REPORT} FOR KEY SHARE OF reports) AS report ON true
        WHERE active_sessions.id = $1
      ), inserted AS (
        INSERT INTO report_reads (workspace_id, report_id, user_id)
        SELECT workspace_id, id, user_id FROM requested WHERE id IS NOT NULL
        ON CONFLICT DO NOTHING
      )
      SELECT id IS NOT NULL AS is_visible FROM requested`,
    values: [sessionId, reportId, workspaceId],
  });
  return row.is_visible;
}
