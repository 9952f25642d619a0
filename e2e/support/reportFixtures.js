import { addDays, listDates } from '@daymark/common/calendar';
import { generateReport } from '@daymark/server/services/reportGeneration';
import { createTestWorkspace } from '@daymark/server/test/support/fixtures';
import { importRows } from '@daymark/server/test/support/importRows';

const LAST_SUNDAY = '2024-07-28';
const WEEK_COUNT = 26;

const getWeekEnd = (weekIndex) => addDays(LAST_SUNDAY, -7 * weekIndex);

/**
 * Imports weeks in which four regions each sell 1,000 a day, except that the region `name` sells `salesByWeek[n]` a
 * day in week `n`. Week 0 is the latest, July 22 to 28, 2024.
 */
export function importRegionalSales(server, workspace, { salesByWeek, name = 'West' }) {
  const rows = listDates(addDays(getWeekEnd(WEEK_COUNT), 1), LAST_SUNDAY)
    .reverse()
    .flatMap((date, dayIndex) =>
      ['North', 'South', 'East', name].map((region) => {
        const sales = (region === name && salesByWeek[Math.floor(dayIndex / 7)]) || 1000;
        return { date, Region: region, sales, cost: sales * 0.6, orders: sales / 20 };
      }),
    );
  return importRows(server, workspace, rows, { replace: true });
}

export async function createRegionalWorkspace(server, { salesByWeek, name, ...overrides }) {
  const workspace = await createTestWorkspace(server, overrides);
  await importRegionalSales(server, workspace, { salesByWeek, name });
  return workspace;
}

/** Generates the report of week `weekIndex`, dated noon on the following Monday. */
export function generateWeeklyReport(server, workspace, weekIndex = 0) {
  const endDate = getWeekEnd(weekIndex);
  const clock = { now: () => new Date(`${addDays(endDate, 1)}T12:00:00`) };
  return generateReport({ ...server, clock }, { workspace, endDate });
}
