// Writes snapshots/VERSION.sql and snapshots/VERSION.jsonl for the server's version. Run it once for each release:
//   node server/test/releases/writeSnapshot.js
// The first line of the second file has the time, the users and a loaded file; each other line is an expected reply.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';
import { PERIODS } from '@daymark/common/periods';
import { startServer } from '../../src/startServer.js';
import { createTestContext } from '../support/testContext.js';
import { populateDatabase } from './populateDatabase.js';
import { openUserClient } from './userClient.js';

// Comment blocks, psql meta-commands, and a setting that PostgreSQL 15 lacks.
const UNPORTABLE_LINES = /^(--\n-- .*\n--|-- Dumped .*|\\(un)?restrict .*|SET transaction_timeout .*)\n/gm;

/** Returns every reply to one user. Figures, which are the same for all, are read only if not yet in `recordedPaths`. */
async function recordReplies({ getReply }, recordedPaths) {
  const replies = [];
  async function recordReply(path) {
    const { status, body } = await getReply(path);
    assert.equal(status, 200, `GET ${path} replied with status ${status}`);
    replies.push({ path, body });
    recordedPaths.add(path);
    return body;
  }
  await recordReply('/push/messages?timeoutSeconds=0');
  for (const { id: workspaceId } of await recordReply('/workspaces')) {
    const scenarios = await recordReply(`/scenarios?ws=${workspaceId}`);
    const { items: reports } = await recordReply(`/reports?ws=${workspaceId}`);
    const figurePaths = [
      ...['/kpis', ...scenarios.map(({ id }) => `/scenarios/${id}`)].flatMap((route) =>
        PERIODS.map((period) => `${route}?ws=${workspaceId}&period=${period}`),
      ),
      `/kpis?ws=${workspaceId}&period=12m&granularity=day`,
      ...reports.map(({ id }) => `/reports/${id}`),
    ];
    for (const path of figurePaths) if (!recordedPaths.has(path)) await recordReply(path);
  }
  return replies;
}

async function assertNoTableIsEmpty(pool) {
  const { rows } = await pool.query("SELECT tablename FROM pg_tables WHERE schemaname = 'public'");
  for (const { tablename } of rows) {
    const { rowCount } = await pool.query(`SELECT FROM ${tablename} LIMIT 1`);
    assert.ok(rowCount, `Table ${tablename} is empty: add rows in populateDatabase.js`);
  }
}

/** Every user in the dump is disabled and every session expired, so the credentials open no copy of it. */
async function dumpDatabase({ config, pool }) {
  await pool.query(`
    UPDATE users SET is_disabled = true;
    UPDATE sessions SET last_active_at = 'epoch';
    UPDATE push_messages SET expires_at = 'epoch'`);
  const options = ['--no-owner', '--no-privileges', '--no-comments', '--encoding=UTF8', '--rows-per-insert=1000'];
  const dump = execFileSync('pg_dump', [...options, config.databaseUrl], { encoding: 'utf8' });
  return `${dump
    .replace(UNPORTABLE_LINES, '')
    .replace(/\n{3,}/g, '\n\n')
    .trim()}\n`;
}

async function buildSnapshot(context, api) {
  const { credentials, loadedFile } = await populateDatabase(context, api);
  await assertNoTableIsEmpty(context.pool);
  const users = [];
  const replies = [];
  const recordedPaths = new Set();
  for (const userCredentials of credentials) {
    const client = await openUserClient(api, userCredentials);
    users.push({ ...userCredentials, sessionReplies: client.sessionReplies });
    const { email } = userCredentials.login;
    replies.push(...(await recordReplies(client, recordedPaths)).map((reply) => ({ email, ...reply })));
  }
  const lines = [{ time: context.clock.now(), users, loadedFile }, ...replies].map(
    (entry) => `${JSON.stringify(entry)}\n`,
  );
  return { sql: await dumpDatabase(context), jsonl: lines.join('') };
}

const { version } = JSON.parse(await readFile(new URL('../../package.json', import.meta.url)));
const context = await createTestContext({ clock: { now: () => new Date('2024-04-01T10:00:00Z') } });
const api = await startServer(context, { role: 'api' });
try {
  for (const [extension, content] of Object.entries(await buildSnapshot(context, api))) {
    await writeFile(new URL(`snapshots/${version}.${extension}`, import.meta.url), content);
    console.log(`Wrote snapshots/${version}.${extension}`);
  }
} finally {
  await api.stop();
  await context.dispose();
}
