import { TZDate } from '@date-fns/tz';
import { addDays, listDates } from '@daymark/common/calendar';
import { listRegularPeriods } from '@daymark/server/reports/scheduleRules';
import { listReports } from '@daymark/server/services/reportAdministration';
import { generateReport } from '@daymark/server/services/reportGeneration';

const HISTORY_DAY_COUNT = 140;
const GENERATION_HOUR = 6;
const UNREAD_REPORT_COUNT = 2;

/** Returns a clock stopped on the morning after `periodEnd`, or at the present if that is earlier. */
function createGenerationClock(clock, periodEnd, timeZone) {
  const [year, month, day] = periodEnd.split('-').map(Number);
  const morning = new TZDate(year, month - 1, day + 1, GENERATION_HOUR, timeZone);
  return { now: () => new Date(Math.min(morning.getTime(), clock.now().getTime())) };
}

/** Generates the recent reports that the schedule would have created, and marks the older ones read. */
export async function seedReports(context, workspace) {
  const latestEndDate = (await listReports(context, workspace))[0]?.periodEnd ?? '';
  const { dataStartDate, dataEndDate, timeZone } = workspace;
  const periods = listDates(addDays(dataEndDate, -HISTORY_DAY_COUNT), dataEndDate)
    .filter((date) => date > latestEndDate)
    .flatMap((date) =>
      listRegularPeriods({ dataStartDate, dataEndDate: date }).filter(({ periodEnd }) => periodEnd === date),
    );

  const reportIds = [];
  for (const { period, periodEnd } of periods) {
    // A configured model would make seeding take minutes, so the history uses the template.
    const pastContext = {
      ...context,
      modelClient: null,
      clock: createGenerationClock(context.clock, periodEnd, timeZone),
    };
    const report = await generateReport(pastContext, { workspace, period, endDate: periodEnd, notify: false });
    reportIds.push(report.id);
  }
  await context.pool.query(
    `INSERT INTO report_reads (workspace_id, report_id, user_id)
     SELECT workspace_id, unnest($2::uuid[]), user_id FROM memberships WHERE workspace_id = $1
     ON CONFLICT DO NOTHING`,
    [workspace.id, reportIds.slice(0, -UNREAD_REPORT_COUNT)],
  );
}
