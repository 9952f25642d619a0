import {
  enqueueAllWorkspaceChecks,
  enqueueInterruptedWorkspaceChecks,
  enqueueWorkspaceCheck,
} from '../repositories/reportJobs.js';
import { invalidateReports, invalidateReportsByCurrency } from '../repositories/reportSchedule.js';

export { WORKSPACE_CHECK_TASK } from '../repositories/reportJobs.js';

/** Runs in the import's transaction, so the revision of affected reports is queued if and only if the data commits. */
export async function scheduleReportsAfterImport(client, { workspaceId, changedDates }) {
  await invalidateReports(client, { workspaceId, changedDates });
  await enqueueWorkspaceCheck(client, workspaceId);
}

/** Runs in the transaction that sets the workspace's `currency`, and queues the revision of summaries in another one. */
export async function scheduleReportsAfterCurrencyChange(client, { workspaceId, currency }) {
  await invalidateReportsByCurrency(client, { workspaceId, currency });
  await enqueueWorkspaceCheck(client, workspaceId);
}

export const scheduleAllWorkspaces = ({ pool }) => enqueueAllWorkspaceChecks(pool);

/** Queues the work of dead processes again; the queue itself would keep their jobs locked for four hours. */
export const scheduleInterruptedReports = ({ pool }) => enqueueInterruptedWorkspaceChecks(pool);
