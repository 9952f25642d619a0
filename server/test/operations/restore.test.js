import { execFileSync } from 'node:child_process';
import { createTemporaryDatabase } from '@daymark/dev/server/localDatabase.js';
import { expect, onTestFinished, test } from 'vitest';
import { generateReport } from '../../src/services/reportGeneration.js';
import { startServer } from '../../src/startServer.js';
import { sendJson } from '../support/http.js';
import { createGrantedMember, createPopulatedWorkspace } from '../support/populatedWorkspace.js';
import { startServerProcess } from '../support/processes.js';
import { createTestContext } from '../support/testContext.js';

test('a dump restored into a new database serves the same figures, scenarios, reports and read state', async () => {
  const context = await createTestContext();
  onTestFinished(context.dispose);
  const workspace = await createPopulatedWorkspace(context);
  const member = await createGrantedMember(context, workspace);
  const report = await generateReport(context, { workspace });
  await generateReport(context, { workspace, period: '30d' });
  const original = await startServer(context, { role: 'api' });
  onTestFinished(original.stop);
  await sendJson(original, `POST /reports/${report.id}/read`, member);
  await sendJson(original, `PUT /favorites/${workspace.scenarioId}`, member);
  async function readEverything(server) {
    const paths = [
      '/workspaces',
      '/kpis',
      '/scenarios',
      `/scenarios/${workspace.scenarioId}`,
      '/reports',
      `/reports/${report.id}`,
    ];
    const bodies = {};
    for (const path of paths) {
      const { status, body } = await sendJson(server, `GET ${path}?ws=${workspace.id}`, member);
      expect(status).toBe(200);
      bodies[path] = body;
    }
    return bodies;
  }
  const expectedBodies = await readEverything(original);
  expect(expectedBodies).toMatchObject({
    '/kpis': { kpis: { sales: { value: 35_000 } } },
    '/reports': { unreadCount: 1 },
  });

  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const dump = execFileSync('pg_dump', ['--format=custom', context.config.databaseUrl]);
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', '--dbname', databaseUrl], { input: dump });

  const restored = await startServerProcess(context, { environment: { DATABASE_URL: databaseUrl } });
  onTestFinished(() => restored.stop());
  expect(await readEverything(restored)).toEqual(expectedBodies);
  expect((await sendJson(restored, 'POST /auth/login', { body: member })).status).toBe(200);
});
