import { generateDueReports } from '../services/dueReports.js';
import { deleteExpiredMessages } from '../services/push.js';
import { scheduleAllWorkspaces, scheduleInterruptedReports, WORKSPACE_CHECK_TASK } from '../services/reportSchedule.js';
import { deleteExpiredSessions } from '../services/sessions.js';

// The queue runs each entry once per tick across all workers. The next tick replaces a retry, hence `max=1`.
export const CRONTAB = `
0 * * * * scheduleAllWorkspaces ?max=1
* * * * * scheduleInterruptedReports ?max=1
30 * * * * deleteExpiredSessions ?max=1
30 * * * * deleteExpiredMessages ?max=1
`;

export const createTaskList = (context) => ({
  [WORKSPACE_CHECK_TASK]: ({ workspaceId }, { abortSignal }) =>
    generateDueReports(context, { workspaceId, signal: abortSignal }),
  scheduleAllWorkspaces: () => scheduleAllWorkspaces(context),
  scheduleInterruptedReports: () => scheduleInterruptedReports(context),
  deleteExpiredSessions: () => deleteExpiredSessions(context),
  deleteExpiredMessages: () => deleteExpiredMessages(context),
});
