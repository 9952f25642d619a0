import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createInterface } from 'node:readline';
import { createTemporaryDatabase } from '@daymark/dev/server/localDatabase.js';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { MIGRATION_NAMES } from '../../src/repositories/migrations.js';
import { migrateSchema } from '../../src/services/schema.js';
import { startServer } from '../../src/startServer.js';
import { createBearerHeaders, createTestUser } from '../support/fixtures.js';
import { sendJson } from '../support/http.js';
import { runAdmin, runAdminJson, spawnServer, startServerProcess } from '../support/processes.js';
import { createTestContext } from '../support/testContext.js';

let context;

beforeAll(async () => {
  context = await createTestContext();
});

afterAll(() => context.dispose());

async function expectOneLineFailure(pendingResult, expectedPattern) {
  const { exitCode, stderr } = await pendingResult;
  expect(stderr.trimEnd().split('\n')).toEqual([expect.stringMatching(expectedPattern)]);
  expect(exitCode).toBe(1);
  return stderr;
}

/** Returns the port of a server that closes every connection at once. */
async function occupyPort() {
  const server = createServer((socket) => socket.destroy()).listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  return server.address().port;
}

test('JWT_SECRET is required by the API and not by the worker', async () => {
  const environment = { JWT_SECRET: '' };
  await expectOneLineFailure(spawnServer(context, { environment }).result, /JWT_SECRET: is required/);
  const worker = await startServerProcess(context, { role: 'worker', environment });
  expect([worker.url, (await worker.stop('SIGINT')).exitCode]).toEqual([undefined, 0]);
});

test('a port in use is reported in one line', async () => {
  const environment = { PORT: String(await occupyPort()) };
  await expectOneLineFailure(spawnServer(context, { environment }).result, /is in use.*set PORT/);
});

test('an unreachable database is reported in one line, without its password', async () => {
  const environment = { DATABASE_URL: `postgres://daymark:hunter2@127.0.0.1:${await occupyPort()}/daymark` };
  const message = await expectOneLineFailure(spawnServer(context, { environment }).result, /Check DATABASE_URL/);
  expect(message).not.toContain('hunter2');
});

test('a DateStyle in which dates are not YYYY-MM-DD is refused', async () => {
  const environment = { PGOPTIONS: '-c DateStyle=German' };
  await expectOneLineFailure(runAdmin(context, ['migrate'], { environment }), /ALTER DATABASE \w+ SET DateStyle = ISO/);
});

test('a schema that is behind is refused until one of several concurrent migrate commands applies it', async () => {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  onTestFinished(drop);
  const environment = { DATABASE_URL: databaseUrl };
  const expectedPattern = /schema is behind.*admin -- migrate/;
  await expectOneLineFailure(spawnServer(context, { role: 'api', environment }).result, expectedPattern);
  await expectOneLineFailure(spawnServer(context, { role: 'worker', environment }).result, expectedPattern);
  await expectOneLineFailure(runAdmin(context, ['workspace', 'list'], { environment }), expectedPattern);

  const results = await Promise.all([1, 2, 3].map(() => runAdminJson(context, ['migrate'], { environment })));

  expect(results.flatMap((result) => result.applied)).toEqual(MIGRATION_NAMES);
  expect(await runAdminJson(context, ['workspace', 'list'], { environment })).toEqual([]);
});

test('a schema that is ahead is refused by the server, /ready, migrate and other commands', async () => {
  await context.pool.query("INSERT INTO schema_migrations (name, run_on) VALUES ('9999_future', now())");
  onTestFinished(() => context.pool.query("DELETE FROM schema_migrations WHERE name = '9999_future'"));
  const expectedPattern = /schema is ahead.*9999_future/;

  await expect(startServer(context)).rejects.toThrow(expectedPattern);
  await expect(migrateSchema(context)).rejects.toThrow(expectedPattern);
  await expectOneLineFailure(runAdmin(context, ['workspace', 'list']), expectedPattern);
  const api = await buildApi(context);
  const response = await api.inject('/ready');
  await api.close();
  expect([response.statusCode, response.json().code]).toEqual([503, 'schema_ahead']);
});

test('SIGTERM to "npm start" reaches the server', async () => {
  const npm = spawn('npm', ['start', '--', '--role', 'worker'], {
    cwd: new URL('../../..', import.meta.url),
    env: { ...process.env, ...context.environment, LOG_LEVEL: 'info' },
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const messages = [];
  for await (const line of createInterface(npm.stderr)) {
    messages.push(/"msg":"(.*)"/.exec(line)?.[1]);
    if (messages.at(-1) === 'Server started') npm.kill('SIGTERM');
  }
  expect(messages).toContain('Server stopping');
});

test('SIGTERM answers a long poll and exits cleanly, leaving a JSON log without secrets', async () => {
  const { email, password } = await createTestUser(context);
  const server = await startServerProcess(context, { environment: { LOG_LEVEL: 'debug' } });
  onTestFinished(() => server.stop('SIGKILL'));
  await sendJson(server, 'POST /auth/login', { body: { email: password, password } });
  const { body: session } = await sendJson(server, 'POST /auth/login', { body: { email, password } });
  const { body: registration } = await sendJson(server, 'PUT /push/registration', {
    headers: createBearerHeaders(session.accessToken),
    body: { deviceId: 'test-device', enabled: true },
  });
  await sendJson(server, `GET /unknown?token=${session.refreshToken}`);
  // A poll updates last_active_at, which shows that the server has received it.
  await context.pool.query("UPDATE sessions SET last_active_at = now() - interval '30 days'");
  const pendingPoll = sendJson(server, 'GET /push/messages?timeoutSeconds=25', {
    headers: createBearerHeaders(registration.deviceToken),
  });
  const countActiveSessions = async () =>
    (await context.pool.query("SELECT FROM sessions WHERE last_active_at > now() - interval '1 day'")).rowCount;
  await expect.poll(countActiveSessions, { timeout: 20_000 }).toBe(1);

  const { exitCode, stdout, stderr } = await server.stop('SIGTERM');

  expect(await pendingPoll).toEqual({ status: 200, body: [] });
  expect({ exitCode, stdout }).toEqual({ exitCode: 0, stdout: '' });
  const logEntries = stderr
    .trimEnd()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(logEntries).toContainEqual(expect.objectContaining({ route: '/auth/login', statusCode: 401 }));
  const secrets = [
    email,
    password,
    session.accessToken,
    session.refreshToken,
    registration.deviceToken,
    context.config.jwtSecret,
  ];
  for (const secret of secrets) expect(stderr).not.toContain(secret);
});
