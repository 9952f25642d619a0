import { toDayIndex } from '@daymark/common/calendar';
import { sumBy } from '../core/statistics.js';
import { getDateInZone } from '../core/workspaceDate.js';
import { countJobs, countSummaries, listFailedReports } from '../repositories/status.js';
import { listWorkspaces } from './workspaces.js';

/** `lateDayCount` is the number of completed days in the workspace's time zone that are not loaded. */
function getFreshness({ id, name, timeZone, dataEndDate }, now) {
  const yesterdayIndex = toDayIndex(getDateInZone(now, timeZone)) - 1;
  return { id, name, dataEndDate, lateDayCount: dataEndDate && Math.max(0, yesterdayIndex - toDayIndex(dataEndDate)) };
}

const sumCounts = (groups) => sumBy(groups, ({ count }) => count);

function getSummaryStatistics(groups) {
  const fallbackGroups = groups.filter((group) => group.fallbackReason);
  return {
    modelCount: sumCounts(groups.filter((group) => group.source === 'model')),
    templateCount: sumCounts(groups.filter((group) => group.source === 'template')),
    fallbackCount: sumCounts(fallbackGroups),
    fallbacks: fallbackGroups.map(({ fallbackReason, count }) => ({ reason: fallbackReason, count })),
  };
}

export async function getStatus(context) {
  const { pool, clock } = context;
  return {
    workspaces: (await listWorkspaces(context)).map((workspace) => getFreshness(workspace, clock.now())),
    queue: await countJobs(pool),
    failedReports: await listFailedReports(pool),
    summaries: getSummaryStatistics(await countSummaries(pool)),
  };
}
