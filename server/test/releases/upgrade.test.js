import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { reportPageSchema, reportSchema } from '../../src/reports/reportSchema.js';
import { generateDueReports } from '../../src/services/dueReports.js';
import { listReports } from '../../src/services/reportAdministration.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { deleteWorkspace } from '../../src/services/workspaces.js';
import { startServer } from '../../src/startServer.js';
import { createTaskList } from '../../src/workers/tasks.js';
import { importRows } from '../support/importRows.js';
import { createTestContext } from '../support/testContext.js';
import { openUserClient } from './userClient.js';

// writeSnapshot.js adds the two files of a release.
const SNAPSHOT_DIRECTORY = new URL('snapshots/', import.meta.url);
const VERSIONS = (await readdir(SNAPSHOT_DIRECTORY))
  .filter((fileName) => fileName.endsWith('.sql'))
  .map((fileName) => path.basename(fileName, '.sql'));

const readSnapshotFile = (fileName) => readFile(new URL(fileName, SNAPSHOT_DIRECTORY), 'utf8');

async function describeSchema({ pool }) {
  const { rows } = await pool.query(`
    SELECT concat_ws(' ', table_name, column_name, udt_name, is_nullable, column_default) AS definition
    FROM information_schema.columns WHERE table_schema = 'public'
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = 'public'
    UNION SELECT definition FROM pg_views WHERE schemaname = 'public'
    UNION SELECT conrelid::regclass || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace = 'public'::regnamespace
    ORDER BY 1`);
  return rows.map((row) => row.definition);
}

describe.each(VERSIONS)('the database of release %s, after migration,', (version) => {
  let context;
  let snapshot;
  let expectedReplies;

  beforeAll(async () => {
    const lines = (await readSnapshotFile(`${version}.jsonl`)).trimEnd().split('\n');
    [snapshot, ...expectedReplies] = lines.map((line) => JSON.parse(line));
    context = await createTestContext({
      clock: { now: () => new Date(snapshot.time) },
      initialSql: await readSnapshotFile(`${version}.sql`),
    });
    await context.pool.query(`
      UPDATE users SET is_disabled = false;
      UPDATE sessions SET last_active_at = now();
      UPDATE push_messages SET expires_at = 'infinity'`);
  });

  afterAll(() => context.dispose());

  test('has the schema of a new database', async () => {
    const newContext = await createTestContext();
    onTestFinished(newContext.dispose);
    expect(await describeSchema(context)).toEqual(await describeSchema(newContext));
  });

  test('accepts its passwords and tokens, and serves every recorded reply', async () => {
    const api = await startServer(context, { role: 'api' });
    onTestFinished(api.stop);
    const clientsByEmail = new Map();
    for (const user of snapshot.users) {
      const client = await openUserClient(api, user);
      expect(client.sessionReplies).toMatchObject(user.sessionReplies);
      clientsByEmail.set(user.login.email, client);
    }

    for (const { email, path: requestPath, body } of expectedReplies) {
      const reply = await clientsByEmail.get(email).getReply(requestPath);
      // A later release may add fields. A stored report must gain each one that the app then requires.
      expect(reply, `GET ${requestPath} as ${email}`).toMatchObject({ status: 200, body });
      if (requestPath.startsWith('/reports')) (body.items ? reportPageSchema : reportSchema).parse(reply.body);
    }
  });

  test('recognizes its loaded rows, queued jobs and deleted report, and computes reports from its rollups', async () => {
    const workspace = { id: snapshot.loadedFile.workspaceId };
    const { rows: jobs } = await context.pool.query('SELECT task_identifier FROM graphile_worker.jobs');
    for (const job of jobs) expect(createTaskList(context)).toHaveProperty(job.task_identifier);
    expect((await importRows(context, workspace, snapshot.loadedFile.rows)).changedDateCount).toBe(0);

    const reports = await listReports(context, workspace);
    await generateDueReports(context, { workspaceId: workspace.id });
    expect(await listReports(context, workspace)).toEqual(reports);

    const report = await generateReport(context, { workspace, force: true });
    const { kpis, drivers } = expectedReplies.find((reply) => reply.path === `/reports/${report.id}`).body;
    expect(report.kpis).toMatchObject(kpis);
    expect(report.drivers[0]).toMatchObject({
      segment: drivers[0].segment,
      contributionAmount: drivers[0].contributionAmount,
    });
  });

  test('keeps no row of a deleted workspace', async () => {
    const { workspaceId } = snapshot.loadedFile;
    await deleteWorkspace(context, workspaceId);
    const { rows: tables } = await context.pool.query(
      "SELECT table_name AS name FROM information_schema.columns WHERE column_name = 'workspace_id'",
    );
    for (const { name } of tables) {
      const { rowCount } = await context.pool.query(`SELECT FROM ${name} WHERE workspace_id = $1`, [workspaceId]);
      expect(rowCount, name).toBe(0);
    }
  });
});
