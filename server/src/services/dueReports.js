import { getWarningHistoryStart, isEarlyWarningDue, listRegularPeriods } from '../reports/scheduleRules.js';
import { listKpiPoints } from '../repositories/periodInputs.js';
import {
  findLoadedWorkspace,
  listOutdatedReportIds,
  listOverlappingWeekKpis,
  runWithBacklogLock,
} from '../repositories/reportSchedule.js';
import { createPendingReport, refreshReport } from './reportGeneration.js';

/** Refreshes the outdated reports that are urgent, or the others. Returns the errors of those that failed. */
async function refreshOutdatedReports(context, { workspaceId, isUrgent, signal }) {
  const errors = [];
  for (const reportId of await listOutdatedReportIds(context.pool, { workspaceId, isUrgent })) {
    signal?.throwIfAborted();
    await refreshReport(context, { workspaceId, reportId, signal }).catch((error) => errors.push(error));
  }
  return errors;
}

async function generateUrgentReports(context, { workspace, periods, signal }) {
  for (const period of periods) await createPendingReport(context, { workspace, ...period, isScheduled: true });
  return refreshOutdatedReports(context, { workspaceId: workspace.id, isUrgent: true, signal });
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
  await generateUrgentReports(context, { workspace, periods: listRegularPeriods(workspace), signal });
  const periods = await listWarningPeriods(context, workspace);
  const errors = await generateUrgentReports(context, { workspace, periods, signal });
  // With a slow model, a corrected year takes many minutes. The lock keeps later checks from repeating the work.
  await runWithBacklogLock(context.pool, workspaceId, async () => {
    errors.push(...(await refreshOutdatedReports(context, { workspaceId, isUrgent: false, signal })));
  });
  if (errors.length > 0) throw errors[0];
}
