import { generateReport } from '@daymark/server/services/reportGeneration';
import { createTestWorkspace } from '@daymark/server/test/support/fixtures';
import { importSalesChange } from '@daymark/server/test/support/salesChange';
import { expect } from '@playwright/test';
import { getHeading } from './appActions.js';

/** Creates a workspace whose sales moved by `deltaPct` in its last week. */
export async function createChangedWorkspace(server, deltaPct, overrides) {
  const workspace = await createTestWorkspace(server, overrides);
  await importSalesChange(server, workspace, deltaPct);
  return workspace;
}

export const publishReport = (server, workspace) => generateReport(server, { workspace, force: true });

export const revokeSessions = (server, user) => server.pool.query('DELETE FROM sessions WHERE user_id = $1', [user.id]);

/** Waits until Report detail shows `report` and the server has recorded that `user` read it. */
export async function expectReportRead(page, server, { report, user }) {
  await expect(getHeading(page, report.headline)).toBeVisible();
  const statement = 'SELECT FROM report_reads WHERE report_id = $1 AND user_id = $2';
  await expect.poll(async () => (await server.pool.query(statement, [report.id, user.id])).rowCount).toBe(1);
}
