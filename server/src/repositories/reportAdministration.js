export async function listWorkspaceReports(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT id, period, period_start AS "periodStart", period_end AS "periodEnd", status, importance, headline,
       summary_source AS "summarySource", created_at AS "createdAt", revised_at AS "revisedAt"
     FROM reports WHERE workspace_id = $1 ORDER BY period_end DESC, period DESC`,
    [workspaceId],
  );
  return rows;
}

/** Deletes a report and records its period in deleted_reports. */
export function deleteWorkspaceReport(database, { workspaceId, reportId }) {
  return database.query(
    `WITH deleted AS (DELETE FROM reports WHERE workspace_id = $1 AND id = $2 RETURNING workspace_id, period, period_end)
     INSERT INTO deleted_reports SELECT * FROM deleted ON CONFLICT DO NOTHING`,
    [workspaceId, reportId],
  );
}
