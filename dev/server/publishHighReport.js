import { addDays, listDates } from '@daymark/common/calendar';
import { assessImportance } from '@daymark/common/importance';
import { buildKpis } from '@daymark/common/kpis';
import { getPeriodRange } from '@daymark/common/periods';
import { listKpiPoints } from '@daymark/server/repositories/periodInputs';
import { listReports } from '@daymark/server/services/reportAdministration';
import { generateReport } from '@daymark/server/services/reportGeneration';
import { resolveWorkspace } from '@daymark/server/services/workspaces';
import { COMPANIES } from '../seed/companies.js';

const SEARCHED_DAY_COUNT = 120;

/** Returns the end dates of the recent 7-day periods with high importance, newest first. */
async function listHighEndDates({ pool }, { id: workspaceId, dataStartDate, dataEndDate }) {
  if (!dataEndDate) return [];
  const points = await listKpiPoints(pool, { workspaceId, startDate: dataStartDate, endDate: dataEndDate });
  const isHigh = (endDate) => {
    const kpis = buildKpis({ points, range: getPeriodRange('7d', endDate), firstDate: dataStartDate });
    return assessImportance(kpis).importance === 'high';
  };
  return listDates(addDays(dataEndDate, -SEARCHED_DAY_COUNT), dataEndDate).filter(isHigh).reverse();
}

/**
 * Runs the real generator on the newest high-importance week that has no report yet, or again on the newest one when all
 * have. Returns the report, or null when no recent week is high. The sales data does not change.
 */
export async function publishHighReport(context, workspaceNameOrId = COMPANIES[0].workspace.name) {
  const workspace = await resolveWorkspace(context, workspaceNameOrId);
  const endDates = await listHighEndDates(context, workspace);
  if (endDates.length === 0) return null;
  const reports = await listReports(context, workspace);
  const isUnreported = (date) => !reports.some(({ period, periodEnd }) => period === '7d' && periodEnd === date);
  return generateReport(context, { workspace, endDate: endDates.find(isUnreported) ?? endDates[0], force: true });
}
