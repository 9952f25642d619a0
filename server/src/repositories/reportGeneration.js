import { IS_NEWEST, IS_OUTDATED } from './reportConditions.js';

/**
 * Inserts a pending report unless the period already has one. With `isScheduled`, a period whose report was deleted is
 * skipped too; without it, `shouldNotify` also applies to an existing report that is not yet published.
 */
export function insertPendingReport(database, { workspaceId, period, range, createdAt, shouldNotify, isScheduled }) {
  return database.query(
    `INSERT INTO reports (workspace_id, period, prior_start, period_start, period_end, created_at, should_notify, is_prior_partial)
     SELECT id, $2, $3, $4, $5, $6, $7, $3 < data_start_date FROM workspaces
     WHERE id = $1 AND NOT ($8 AND EXISTS (
       SELECT FROM deleted_reports WHERE workspace_id = $1 AND period = $2 AND period_end = $5
     ))
     FOR SHARE
     ON CONFLICT (workspace_id, period, period_end)
     DO UPDATE SET should_notify = $7 WHERE NOT $8 AND reports.status <> 'ready'`,
    [workspaceId, period, range.priorStart, range.periodStart, range.periodEnd, createdAt, shouldNotify, isScheduled],
  );
}

export async function findReportId(database, { workspaceId, period, periodEnd }) {
  const { rows } = await database.query(
    'SELECT id FROM reports WHERE workspace_id = $1 AND period = $2 AND period_end = $3',
    [workspaceId, period, periodEnd],
  );
  return rows[0]?.id;
}

/** Returns the generation state of a report, or undefined when it was deleted. `shouldLock` locks its row. */
export async function findReportState(database, { workspaceId, reportId }, { shouldLock = false } = {}) {
  const { rows } = await database.query(
    `SELECT period, period_end AS "periodEnd", content, should_notify AS "shouldNotify",
       summary_currency AS "summaryCurrency", (SELECT currency FROM workspaces WHERE id = $1),
       data_version AS "dataVersion", ${IS_OUTDATED} AS "isOutdated", ${IS_NEWEST} AS "isNewest"
     FROM reports WHERE workspace_id = $1 AND id = $2 ${shouldLock ? 'FOR NO KEY UPDATE' : ''}`,
    [workspaceId, reportId],
  );
  return rows[0];
}

export function saveReadyReport(client, { content, preview, fallbackReason, currency }) {
  return client.query(
    `UPDATE reports
     SET status = 'ready', generated_version = data_version, failure_message = NULL, headline = $3, importance = $4,
       is_prior_partial = $5, created_at = $6, revised_at = $7, content = $8, preview = $9, fallback_reason = $10,
       summary_source = $11, summary_currency = $12
     WHERE workspace_id = $1 AND id = $2`,
    [
      content.workspaceId,
      content.id,
      content.headline,
      content.importance,
      content.isPriorPartial,
      content.createdAt,
      content.revisedAt,
      content,
      preview,
      fallbackReason,
      content.summarySource,
      currency,
    ],
  );
}

/** Records that the stored content is still correct for `dataVersion`. */
export function confirmReportVersion(database, { workspaceId, reportId, dataVersion }) {
  return database.query(
    `UPDATE reports SET generated_version = data_version, failure_message = NULL
     WHERE workspace_id = $1 AND id = $2 AND data_version = $3`,
    [workspaceId, reportId, dataVersion],
  );
}

/** Records a failed generation. A report that was ready stays listed with its previous content. */
export function saveReportFailure(database, { workspaceId, reportId, failureMessage }) {
  return database.query(
    `UPDATE reports SET failure_message = $3, status = CASE status WHEN 'ready' THEN status ELSE 'failed' END
     WHERE workspace_id = $1 AND id = $2 AND generated_version < data_version`,
    [workspaceId, reportId, failureMessage],
  );
}

export const deleteReportReads = (client, { workspaceId, reportId }) =>
  client.query('DELETE FROM report_reads WHERE workspace_id = $1 AND report_id = $2', [workspaceId, reportId]);
