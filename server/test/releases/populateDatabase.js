import { listDates } from '@daymark/common/calendar';
import { generateToken } from '../../src/core/opaqueTokens.js';
import { generateDueReports } from '../../src/services/dueReports.js';
import { addMember } from '../../src/services/members.js';
import { deleteReport } from '../../src/services/reportAdministration.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { applyScenarios, grantScenarios } from '../../src/services/scenarios.js';
import { createUser } from '../../src/services/users.js';
import { createWorkspace } from '../../src/services/workspaces.js';
import { createBearerHeaders } from '../support/fixtures.js';
import { sendJson } from '../support/http.js';
import { importRows } from '../support/importRows.js';
import { registerTestDevice } from '../support/pushDevice.js';
import { buildDefinition } from '../support/scenarios.js';

// A Sunday and a month's last day. The rows of the following day are loaded as unfinished.
const DATA_END_DATE = '2024-03-31';

const SCENARIO_GROUPS = {
  Overview: [{ name: 'Sales by region', widgets: [{ type: 'bar', metric: 'sales', dimension: 'Region' }] }],
  Finance: [
    {
      name: 'Margin and orders',
      widgets: [
        { type: 'kpi', metric: 'aov' },
        { type: 'table', metric: 'marginPct', dimension: 'Region' },
        { type: 'line', metric: 'orders', dimension: 'Channel' },
      ],
    },
  ],
};

/** Returns 24 orders. Those of Łódź triple in size during the last week. */
function buildOrders(date) {
  const dayOfMonth = Number(date.slice(-2));
  return Array.from({ length: 24 }, (_, index) => {
    const Region = ['North', 'South', 'Łódź'][index % 3];
    const factor = Region === 'Łódź' && date >= '2024-03-25' ? 3 : 1;
    const sales = (100.25 + ((dayOfMonth * (index + 7)) % 13)) * factor;
    const cost = (index === 0 ? 120 : 60) * factor;
    return { date, orderId: `${date}-${index}`, sales, cost, Region, Channel: index % 2 ? 'Online' : 'Store' };
  });
}

/** Creates a member with a refreshed session, a registered device and one failed login. */
async function createAccount(context, api, { email, role, workspaces }) {
  const login = { email, password: generateToken(), deviceId: `${role} phone` };
  await createUser(context, { email, displayName: `Test ${role}`, password: login.password });
  for (const workspace of workspaces) await addMember(context, { workspaceId: workspace.id, email, role });
  const { body: firstSession } = await sendJson(api, 'POST /auth/login', { body: login });
  const { body: session } = await sendJson(api, 'POST /auth/refresh', { body: firstSession });
  await sendJson(api, 'POST /auth/login', { body: { ...login, password: 'incorrect' } });
  const headers = createBearerHeaders(session.accessToken);
  const { deviceToken } = await registerTestDevice(api.url, { headers }, login);
  return { headers, credentials: { login, refreshToken: session.refreshToken, deviceToken } };
}

/** Puts rows into every table. Returns the `credentials` of each user, and a `loadedFile` that was imported. */
export async function populateDatabase(context, api) {
  const workspace = await createWorkspace(context, {
    name: 'Retail',
    companyName: 'Example Ltd',
    currency: 'EUR',
    timeZone: 'Europe/Warsaw',
    platformUrl: 'https://bi.example.com',
  });
  const emptyWorkspace = await createWorkspace(context, { name: 'Wholesale', companyName: 'Example Ltd' });
  const admin = await createAccount(context, api, {
    email: 'admin@example.invalid',
    role: 'admin',
    workspaces: [workspace, emptyWorkspace],
  });
  const viewer = await createAccount(context, api, {
    email: 'viewer@example.invalid',
    role: 'viewer',
    workspaces: [workspace],
  });

  const rows = listDates('2024-01-22', '2024-04-01').flatMap(buildOrders);
  await importRows(context, workspace, rows, { endDate: DATA_END_DATE });
  const [scenario] = await applyScenarios(context, { workspace, definition: buildDefinition(SCENARIO_GROUPS) });
  await grantScenarios(context, { workspace, email: admin.credentials.login.email, all: true });
  await grantScenarios(context, { workspace, email: viewer.credentials.login.email, group: 'Overview' });
  await sendJson(api, `PUT /favorites/${scenario.id}`, viewer);

  const revisedReport = await generateReport(context, { workspace, period: '30d', endDate: '2024-03-24' });
  await sendJson(api, `POST /reports/${revisedReport.id}/read`, admin);
  const deletedReport = await generateReport(context, { workspace, period: '30d' });
  await deleteReport(context, { workspace, reportId: deletedReport.id });
  await importRows(context, workspace, buildOrders('2024-03-12').slice(1), { replace: true });
  await generateDueReports(context, { workspaceId: workspace.id });

  return {
    credentials: [admin.credentials, viewer.credentials],
    loadedFile: { workspaceId: workspace.id, rows: buildOrders('2024-03-20') },
  };
}
