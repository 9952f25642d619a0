import { getWarningHistoryStart, isEarlyWarningDue, listRegularPeriods } from '../reports/scheduleRules.js';
import { listKpiPoints } from '../repositories/periodInputs.js';
import { findLoadedWorkspace, listOutdatedReportIds, listOverlappingWeekKpis } from '../repositories/reportSchedule.js';
import { createPendingReport, refreshReport } from './reportGeneration.js';

/** Creates the reports of `periods` and refreshes every outdated report. Returns the errors of those that failed. */
async function generatePeriods(context, { workspace, periods, signal }) {
  for (const period of periods) await createPendingReport(context, { workspace, ...period, isScheduled: true });
  const errors = [];
  for (const reportId of await listOutdatedReportIds(context.pool, workspace.id)) {
    signal?.throwIfAborted();
    await refreshReport(context, { workspace, reportId, signal }).catch((error) => errors.push(error));
  }
  return errors;
}

async function listWarningPeriods({ pool }, { id: workspaceId, dataStartDate, dataEndDate }) {
  const startDate = getWarningHistoryStart(dataEndDate);
  const points = await listKpiPoints(pool, { workspaceId, startDate, endDate: dataEndDate });
  const reportedKpis = await listOverlappingWeekKpis(pool, { workspaceId, periodEnd: dataEndDate });
  const isDue = isEarlyWarningDue({ points, dataStartDate, dataEndDate, reportedKpis });
  return isDue ? [{ period: '7d', periodEnd: dataEndDate }] : [];
}

/** Generates the workspace's scheduled, pending, failed and outdated reports. One failure does not stop the others. */
export async function generateDueReports(context, { workspaceId, signal }) {
  const workspace = await findLoadedWorkspace(context.pool, workspaceId);
  if (!workspace) return;
  // The early warning depends on the weekly report. The second call also retries the failures of the first.
  await generatePeriods(context, { workspace, periods: listRegularPeriods(workspace), signal });
  const periods = await listWarningPeriods(context, workspace);
  const [error] = await generatePeriods(context, { workspace, periods, signal });
  if (error) throw error;
}
