/** Returns `{ id, currency, dataStartDate, dataEndDate }`, or undefined when the workspace is deleted or has no data. */
export async function findLoadedWorkspace(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT id, currency, data_start_date AS "dataStartDate", data_end_date AS "dataEndDate"
     FROM workspaces WHERE id = $1 AND data_end_date >= data_start_date`,
    [workspaceId],
  );
  return rows[0];
}

/** Increments `data_version` of each report that `changedDates` affect. Runs in the import's transaction. */
export async function invalidateReports(client, { workspaceId, changedDates }) {
  // insertPendingReport waits for this lock, so a report is either invalidated here or computed after the commit.
  await client.query('SELECT FROM workspaces WHERE id = $1 FOR NO KEY UPDATE', [workspaceId]);
  await client.query(
    `UPDATE reports SET data_version = data_version + 1
     WHERE workspace_id = $1 AND EXISTS (
       SELECT FROM unnest($2::date[]) AS changed (date)
       WHERE date <= period_end AND (date >= prior_start OR is_prior_partial)
     )`,
    [workspaceId, changedDates],
  );
}

/** Returns the ids of the reports that are pending, failed or older than their data, oldest period first. */
export async function listOutdatedReportIds(database, workspaceId) {
  const { rows } = await database.query(
    'SELECT id FROM reports WHERE workspace_id = $1 AND generated_version < data_version ORDER BY period_end, period',
    [workspaceId],
  );
  return rows.map((row) => row.id);
}

/** Returns the KPIs of the ready 7-day reports that overlap the week ending on `periodEnd`. */
export async function listOverlappingWeekKpis(database, { workspaceId, periodEnd }) {
  const { rows } = await database.query(
    `SELECT content -> 'kpis' AS kpis FROM reports
     WHERE workspace_id = $1 AND period = '7d' AND status = 'ready' AND period_end > $2::date - 7`,
    [workspaceId, periodEnd],
  );
  return rows.map((row) => row.kpis);
}
