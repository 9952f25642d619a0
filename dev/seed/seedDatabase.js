import { addDays, getLatestSunday, getMonthStart } from '@daymark/common/calendar';
import { getDateInZone } from '@daymark/server/core/workspaceDate';
import { addMember } from '@daymark/server/services/members';
import { applyScenarios, grantScenarios } from '@daymark/server/services/scenarios';
import { createUser, listUsers } from '@daymark/server/services/users';
import { createWorkspace, listWorkspaces, resolveWorkspace } from '@daymark/server/services/workspaces';
import { importContent } from '@daymark/server/test/support/importRows';
import { COMPANIES } from './companies.js';
import { LOGINS } from './logins.js';
import { generateSalesCsv } from './salesGenerator.js';
import { SCENARIO_DEFINITION } from './scenarios.js';
import { claimDatabase } from './seedMarker.js';
import { seedReports } from './seedReports.js';

const HISTORY_MONTH_COUNT = 26;

const getYesterday = ({ clock }, company) => addDays(getDateInZone(clock.now(), company.workspace.timeZone), -1);

async function seedUsers(context) {
  const existingEmails = (await listUsers(context)).map(({ email }) => email);
  await Promise.all(
    LOGINS.filter(({ email }) => !existingEmails.includes(email)).map((login) => createUser(context, login)),
  );
}

async function seedAccess(context, workspace) {
  await applyScenarios(context, { workspace, definition: SCENARIO_DEFINITION });
  for (const { email, scenarioGroups } of LOGINS.filter((login) => login.workspaceNames.includes(workspace.name))) {
    await addMember(context, { workspaceId: workspace.id, email });
    for (const selection of scenarioGroups?.map((group) => ({ group })) ?? [{ all: true }]) {
      await grantScenarios(context, { workspace, email, ...selection });
    }
  }
}

// Every step is idempotent, so a run that was interrupted is completed by the next one.
async function seedCompany(context, company, anchorDate) {
  const workspace =
    (await listWorkspaces(context)).find(({ name }) => name === company.workspace.name) ??
    (await createWorkspace(context, company.workspace));
  const endDate = getYesterday(context, company);
  const startDate = workspace.dataEndDate
    ? addDays(workspace.dataEndDate, 1)
    : getMonthStart(endDate, -HISTORY_MONTH_COUNT);
  const csv = startDate <= endDate && generateSalesCsv(company, { startDate, endDate, anchorDate });
  if (csv) await importContent(context, workspace, csv, { endDate });
  await seedAccess(context, workspace);
  await seedReports(context, await resolveWorkspace(context, workspace.id));
}

/** Seeds an empty database, or tops up one seeded before. Returns false, and changes nothing, for any other. */
export async function seedDatabase(context) {
  const yesterday = getYesterday(context, COMPANIES[0]);
  const anchorDate = await claimDatabase(context.pool, getLatestSunday(yesterday));
  if (!anchorDate) return false;
  await seedUsers(context);
  await Promise.all(COMPANIES.map((company) => seedCompany(context, company, anchorDate)));
  return true;
}
