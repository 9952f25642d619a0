import { getStatus } from '../../services/status.js';
import { defineCommand } from '../defineCommand.js';
import { formatTable } from '../formatTable.js';

const FRESHNESS_COLUMNS = {
  Workspace: (workspace) => workspace.name,
  'Data through': (workspace) => workspace.dataEndDate,
  'Days late': (workspace) => workspace.lateDayCount,
};

const FAILURE_COLUMNS = {
  'Failed report': (report) => `${report.period} ending on ${report.periodEnd}`,
  Workspace: (report) => report.workspaceName,
  Error: (report) => report.message,
};

function formatQueue({ waitingCount, runningCount, retryingCount, overdueCount, oldestWaitingAt }) {
  const waitingSince = oldestWaitingAt ? ` since ${oldestWaitingAt.toISOString()}` : '';
  const advice =
    overdueCount > 0 && runningCount === 0 ? '\nNo worker is taking them. Start one with "npm start".' : '';
  return `Jobs: ${waitingCount} waiting${waitingSince}, ${runningCount} running, ${retryingCount} to be retried.${advice}`;
}

function formatSummaries({ modelCount, templateCount, fallbackCount, fallbacks }) {
  return [
    `Summaries: ${modelCount} by the model, ${templateCount} by the template, ${fallbackCount} of them as a fallback.`,
    ...fallbacks.map(({ reason, count }) => `  ${reason}: ${count}`),
  ].join('\n');
}

export function registerStatusCommands(program) {
  defineCommand(
    program.command('status').description('show data freshness, jobs, failed reports and summary fallbacks'),
    {
      run: (context) => getStatus(context),
      format: ({ workspaces, queue, failedReports, summaries }) =>
        [
          formatTable(workspaces, FRESHNESS_COLUMNS, 'No workspaces.'),
          formatQueue(queue),
          formatTable(failedReports, FAILURE_COLUMNS, 'No failed reports.'),
          formatSummaries(summaries),
        ].join('\n\n'),
    },
  );
}
