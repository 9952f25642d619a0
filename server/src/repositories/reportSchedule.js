import { runInTransaction } from '../core/database.js';
import { IS_NEWEST, IS_OUTDATED } from './reportConditions.js';

/** Returns `{ id, dataStartDate, dataEndDate }`, or undefined when the workspace is deleted or has no data. */
export async function findLoadedWorkspace(database, workspaceId) {
  const { rows } = await database.query(
    `SELECT id, data_start_date AS "dataStartDate", data_end_date AS "dataEndDate"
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

/** Increments `data_version` of each report whose summary is not in the workspace's currency. */
export async function invalidateReportsByCurrency(client, { workspaceId, currency }) {
  await client.query(
    'UPDATE reports SET data_version = data_version + 1 WHERE workspace_id = $1 AND summary_currency IS DISTINCT FROM $2',
    [workspaceId, currency],
  );
}

/**
 * Returns the ids of the reports that are pending, failed or older than their data. An urgent report can send a
 * notification or suppress an early warning. Unpublished reports come first, oldest first so that they are listed in
 * order; revisions follow, newest first.
 */
export async function listOutdatedReportIds(database, { workspaceId, isUrgent }) {
  const { rows } = await database.query(
    `SELECT reports.id FROM reports JOIN workspaces ON workspaces.id = workspace_id
     WHERE workspace_id = $1 AND ${IS_OUTDATED}
       AND (status <> 'ready' OR ${IS_NEWEST} OR period_end > data_end_date - 7) = $2
     ORDER BY CASE WHEN status <> 'ready' THEN period_end END, period_end DESC, period`,
    [workspaceId, isUrgent],
  );
  return rows.map((row) => row.id);
}

/** Runs `operation()` unless another caller holds the workspace's lock, which ends with that caller's connection. */
export function runWithBacklogLock(pool, workspaceId, operation) {
  return runInTransaction(pool, async (client) => {
    const { rows } = await client.query('SELECT pg_try_advisory_xact_lock(hashtextextended($1, 0)) AS is_acquired', [
      `report backlog ${workspaceId}`,
    ]);
    if (rows[0].is_acquired) await operation();
  });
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
