import { listDates } from '@daymark/common/calendar';
import { afterAll, beforeAll } from 'vitest';
import { generateDueReports } from '../../src/services/dueReports.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { startServer } from '../../src/startServer.js';
import { createSignedInMember, createTestWorkspace } from './fixtures.js';
import { importRows } from './importRows.js';
import { registerTestDevice } from './pushDevice.js';
import { createTestContext } from './testContext.js';

/**
 * Starts a database and an API for the calling test file. Returns a function that creates a workspace with sales of
 * 1,000 a day from 2024-01-01 through Sunday 2024-03-17, and a member with a registered device.
 */
export function setUpReportWorkspaces() {
  let context;
  let api;
  beforeAll(async () => {
    context = await createTestContext();
    api = await startServer(context, { role: 'api' });
  });
  afterAll(async () => {
    await api.stop();
    await context.dispose();
  });

  return async function createReportWorkspace() {
    const workspace = await createTestWorkspace(context);
    const member = await createSignedInMember(context, workspace);
    const device = await registerTestDevice(api.url, member);
    const sendRequest = (path, options) => fetch(api.url + path, { headers: member.headers, ...options });
    const getJson = async (path, options) => (await sendRequest(path, options)).json();
    function importDailySales(startDate, endDate, sales, cost = sales * 0.6) {
      const rows = listDates(startDate, endDate).map((date) => ({ date, sales, cost, orders: 10 }));
      return importRows(context, workspace, rows, { replace: true });
    }
    await importDailySales('2024-01-01', '2024-03-17', 1000);
    return {
      context,
      workspace,
      member,
      device,
      sendRequest,
      getJson,
      importDailySales,
      getReportPage: (query = '', options = {}) => getJson(`/reports?ws=${workspace.id}${query}`, options),
      markRead: (report) => sendRequest(`/reports/${report.id}/read`, { method: 'POST' }),
      runGenerator: (options) => generateReport(context, { workspace, ...options }),
      runSchedule: () => generateDueReports(context, { workspaceId: workspace.id }),
    };
  };
}
