import { defineSessionRead } from './sessionScope.js';

export async function deletePeriodRollups(client, { workspaceId }) {
  await client.query('DELETE FROM period_rollups WHERE workspace_id = $1', [workspaceId]);
  await client.query('DELETE FROM widget_rollups WHERE workspace_id = $1', [workspaceId]);
}

export async function insertPeriodRollup(client, { workspaceId, range, kpiReply, dailyKpiReply }) {
  await client.query(
    `INSERT INTO period_rollups (workspace_id, period, range_json, kpis_json, daily_kpis_json)
     VALUES ($1, $2, $3, $4, $5)`,
    [workspaceId, range.period, range, kpiReply, dailyKpiReply],
  );
}

export async function insertWidgetRollup(client, { workspaceId, period, widget, data }) {
  await client.query('INSERT INTO widget_rollups (workspace_id, period, widget, widget_json) VALUES ($1, $2, $3, $4)', [
    workspaceId,
    period,
    widget,
    { ...widget, data },
  ]);
}

/** Returns the distinct widget definitions of the workspace's scenarios that have no rollup. */
export async function listWidgetsWithoutRollup(database, { workspaceId }) {
  const { rows } = await database.query(
    `SELECT jsonb_array_elements(widgets) AS widget FROM scenarios WHERE workspace_id = $1
     EXCEPT
     SELECT widget FROM widget_rollups WHERE workspace_id = $1`,
    [workspaceId],
  );
  return rows.map((row) => row.widget);
}

const readKpiReply = defineSessionRead({
  name: 'readKpiReply',
  parameterTypes: ['uuid', 'uuid', 'text', 'boolean'],
  text: `
    SELECT memberships.user_id IS NOT NULL AS "isMember", (
      SELECT coalesce(CASE WHEN $4 THEN daily_kpis_json END, kpis_json)
      FROM period_rollups
      WHERE workspace_id = memberships.workspace_id AND period = $3
    ) AS json
    FROM active_sessions
    LEFT JOIN memberships ON memberships.workspace_id = $2 AND memberships.user_id = active_sessions.user_id
    WHERE active_sessions.id = $1`,
});

/** Returns `{ isMember, json }`, where `json` is null when the workspace has no data. */
export function findKpiReply(pool, { sessionId, workspaceId, period, isDaily }) {
  return readKpiReply(pool, [sessionId, workspaceId, period, isDaily]);
}
