export async function countJobs(database) {
  const { rows } = await database.query(
    `SELECT count(*) FILTER (WHERE locked_at IS NULL AND attempts = 0)::int AS "waitingCount",
       count(*) FILTER (WHERE locked_at IS NOT NULL)::int AS "runningCount",
       count(*) FILTER (WHERE locked_at IS NULL AND attempts > 0)::int AS "retryingCount",
       min(run_at) FILTER (WHERE locked_at IS NULL AND attempts = 0) AS "oldestWaitingAt",
       count(*) FILTER (WHERE locked_at IS NULL AND run_at < now() - interval '10 seconds')::int AS "overdueCount"
     FROM graphile_worker.jobs WHERE attempts < max_attempts`,
  );
  return rows[0];
}

export async function listFailedReports(database) {
  const { rows } = await database.query(
    `SELECT reports.id, workspaces.name AS "workspaceName", period, period_end AS "periodEnd", failure_message AS message
     FROM reports JOIN workspaces ON workspaces.id = reports.workspace_id
     WHERE failure_message IS NOT NULL ORDER BY workspaces.name, period_end DESC`,
  );
  return rows;
}

/** Returns `[{ source, fallbackReason, count }]` over all ready reports. */
export async function countSummaries(database) {
  const { rows } = await database.query(
    `SELECT summary_source AS source, fallback_reason AS "fallbackReason", count(*)::int AS count
     FROM reports WHERE status = 'ready' GROUP BY 1, 2 ORDER BY 3 DESC, 2`,
  );
  return rows;
}
