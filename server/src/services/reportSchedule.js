import {
  enqueueAllWorkspaceChecks,
  enqueueInterruptedWorkspaceChecks,
  enqueueWorkspaceCheck,
} from '../repositories/reportJobs.js';
import { invalidateReports } from '../repositories/reportSchedule.js';

export { WORKSPACE_CHECK_TASK } from '../repositories/reportJobs.js';

/** Runs in the import's transaction, so the revision of affected reports is queued if and only if the data commits. */
export async function scheduleReportsAfterImport(client, { workspaceId, changedDates }) {
  await invalidateReports(client, { workspaceId, changedDates });
  await enqueueWorkspaceCheck(client, workspaceId);
}

export const scheduleAllWorkspaces = ({ pool }) => enqueueAllWorkspaceChecks(pool);

/** Queues the work of dead processes again; the queue itself would keep their jobs locked for four hours. */
export const scheduleInterruptedReports = ({ pool }) => enqueueInterruptedWorkspaceChecks(pool);
