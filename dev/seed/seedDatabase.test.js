import { listReports } from '@daymark/server/services/reportAdministration';
import { listUsers } from '@daymark/server/services/users';
import { listWorkspaces } from '@daymark/server/services/workspaces';
import { createTestSession, createTestWorkspace } from '@daymark/server/test/support/fixtures';
import { createTestContext } from '@daymark/server/test/support/testContext';
import { expect, onTestFinished, test } from 'vitest';
import { publishHighReport } from '../server/publishHighReport.js';
import { LOGINS } from './logins.js';
import { seedDatabase } from './seedDatabase.js';

test('a database with its own data gets no test login', async () => {
  const context = await createTestContext();
  onTestFinished(context.dispose);
  await createTestWorkspace(context);
  expect(await seedDatabase(context)).toBe(false);
  expect(await listUsers(context)).toEqual([]);
});

test('an empty database is seeded through yesterday, and only topped up on a later day', async () => {
  let now = new Date('2025-03-12T18:00:00Z');
  const context = await createTestContext({ clock: { now: () => now } });
  onTestFinished(context.dispose);
  const sumSeededSales = async () =>
    (await context.pool.query(`SELECT sum(sales) FROM kpi_points WHERE date <= '2025-03-11'`)).rows[0].sum;

  expect(await seedDatabase(context)).toBe(true);
  const sessions = await Promise.all(LOGINS.map((login) => createTestSession(context, login)));
  expect(sessions.map(({ workspaces }) => workspaces.length)).toEqual([1, 2, 1, 0]);
  for (const workspace of await listWorkspaces(context)) {
    expect(workspace).toMatchObject({ dataStartDate: expect.stringMatching(/^2023-01/), dataEndDate: '2025-03-11' });
    expect((await listReports(context, workspace))[0]).toMatchObject({ periodEnd: '2025-03-09', importance: 'high' });
  }
  const publishedReports = [await publishHighReport(context), await publishHighReport(context)];
  expect(publishedReports).toMatchObject([{ importance: 'high' }, { importance: 'high' }]);
  expect(publishedReports[0].id).not.toBe(publishedReports[1].id);

  const seededSales = await sumSeededSales();
  now = new Date('2025-03-24T18:00:00Z');
  expect(await seedDatabase(context)).toBe(true);
  expect(await listWorkspaces(context)).toMatchObject([{ dataEndDate: '2025-03-23' }, { dataEndDate: '2025-03-23' }]);
  expect(await sumSeededSales()).toBe(seededSales);
  expect(await listUsers(context)).toHaveLength(LOGINS.length);
}, 180_000);
