import { startFakeModelServer } from '@daymark/dev/fakeModelServer.js';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { scheduleAllWorkspaces } from '../../src/services/reportSchedule.js';
import { createBearerHeaders, createTestWorkspace } from '../support/fixtures.js';
import { sendJson } from '../support/http.js';
import { createNotifiedMember, importHighWeek } from '../support/populatedWorkspace.js';
import { startServerProcess } from '../support/processes.js';
import { createTestContext } from '../support/testContext.js';
import { blockReportPublication, POLL_OPTIONS, runDuringOutage, startDatabaseProxy } from './databaseFaults.js';

let context;
let workspace;
let member;

beforeEach(async () => {
  context = await createTestContext();
  onTestFinished(context.dispose);
  workspace = await createTestWorkspace(context);
  member = await createNotifiedMember(context, workspace);
  await importHighWeek(context, workspace);
});

async function startProcess(role, environment) {
  const server = await startServerProcess(context, { role, environment });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

const pollMessages = (api, timeoutSeconds) =>
  sendJson(api, `GET /push/messages?timeoutSeconds=${timeoutSeconds}`, {
    headers: createBearerHeaders(member.deviceToken),
  });

const listReports = async (api) => (await sendJson(api, `GET /reports?ws=${workspace.id}`, member)).body.items;

const listReportStatuses = async () =>
  (await context.pool.query('SELECT status FROM reports')).rows.map((row) => row.status);

async function expectOneReportAndMessage(api) {
  await expect
    .poll(() => listReports(api), POLL_OPTIONS)
    .toMatchObject([{ headline: 'Sales rose 50%', revisedAt: null }]);
  const [report] = await listReports(api);
  expect((await pollMessages(api, 0)).body).toMatchObject([{ reportId: report.id }]);
  expect(await listReportStatuses()).toEqual(['ready']);
  return report;
}

/** Sends requests on several connections until `stop()`, and collects each outcome as "status code". */
function startLoad(api) {
  const outcomes = [];
  let isRunning = true;
  async function sendRequests(requestLine, body) {
    while (isRunning) {
      const reply = await sendJson(api, requestLine, { headers: member.headers, body });
      outcomes.push(`${reply.status} ${reply.body.code ?? 'ok'}`);
    }
  }
  const loops = [
    ...['kpis', 'scenarios', 'reports', 'workspaces'].map((path) => sendRequests(`GET /${path}?ws=${workspace.id}`)),
    sendRequests('POST /auth/refresh', { refreshToken: member.refreshToken }),
    sendRequests('PUT /push/registration', { deviceId: 'other-device', enabled: false }),
  ].map((loop) => loop.catch((error) => outcomes.push(error.message)));
  function stop() {
    isRunning = false;
    return Promise.all(loops);
  }
  return { outcomes, stop };
}

test('with every database connection cut under load and mid-report, the server replies 503 and recovers', async () => {
  const publication = await blockReportPublication(context);
  const server = await startProcess('all');
  await publication.waitUntilBlocked();
  await pollMessages(server, 0.01);
  const load = startLoad(server);
  const waitForOutcome = (outcome) =>
    expect.poll(() => load.outcomes.slice(-30), POLL_OPTIONS).toEqual(Array(30).fill(outcome));
  await waitForOutcome('200 ok');

  await runDuringOutage(context, async () => {
    publication.release();
    await waitForOutcome('503 unavailable');
    expect((await sendJson(server, 'POST /auth/login', { body: member })).status).toBe(503);
    expect((await sendJson(server, 'GET /ready')).status).toBe(503);
    expect((await sendJson(server, 'GET /health')).status).toBe(200);
  });

  await waitForOutcome('200 ok');
  await load.stop();
  expect(new Set(load.outcomes)).toEqual(new Set(['200 ok', '503 unavailable']));
  const pendingPoll = pollMessages(server, 25);
  // Replaces the wait for the worker's next periodic check.
  await scheduleAllWorkspaces(context);
  expect((await pendingPoll).body).toHaveLength(1);
  await expectOneReportAndMessage(server);
});

test('a report whose worker is killed stays hidden, and the next worker publishes it once', async () => {
  const publication = await blockReportPublication(context);
  const [api, worker] = await Promise.all([startProcess('api'), startProcess('worker')]);
  await publication.waitUntilBlocked();

  await worker.stop('SIGKILL');
  publication.release();

  expect(await listReportStatuses()).toEqual(['pending']);
  expect(await listReports(api)).toEqual([]);
  await startProcess('worker');
  await expectOneReportAndMessage(api);
});

test('a worker whose connections stop responding replaces them and takes the next job', async () => {
  const proxy = await startDatabaseProxy(context);
  onTestFinished(proxy.stop);
  await startProcess('worker', { DATABASE_URL: proxy.databaseUrl });
  await expect.poll(listReportStatuses, POLL_OPTIONS).toEqual(['ready']);

  proxy.silenceConnections();
  await scheduleAllWorkspaces(context);

  const countUntriedJobs = async () =>
    (await context.pool.query('SELECT FROM graphile_worker.jobs WHERE attempts = 0')).rowCount;
  await expect.poll(countUntriedJobs, POLL_OPTIONS).toBe(0);
});

test('a hanging model endpoint leads to one report with the template summary, and its notification', async () => {
  const modelServer = await startFakeModelServer({ modes: ['slow'] });
  onTestFinished(modelServer.stop);
  const server = await startProcess('all', {
    LLM_BASE_URL: modelServer.baseUrl,
    LLM_MODEL: 'fake',
    LLM_TIMEOUT_SECONDS: '2',
  });

  const { id } = await expectOneReportAndMessage(server);

  expect((await sendJson(server, `GET /reports/${id}`, member)).body.summarySource).toBe('template');
  expect(server.output.stderr).toContain('"fallbackReason":"timeout"');
});

test('two APIs and two workers share reports, notifications, sessions and rate limits', async () => {
  const publication = await blockReportPublication(context);
  const [firstApi, secondApi, firstWorker] = await Promise.all(
    ['api', 'api', 'worker'].map((role) => startProcess(role)),
  );
  await publication.waitUntilBlocked();
  // While the first worker is suspended, only the second can take the next job for the same report.
  firstWorker.child.kill('SIGSTOP');
  await startProcess('worker');
  const countJobs = async (condition) =>
    (
      await context.pool.query(
        `SELECT DISTINCT locked_by FROM graphile_worker.jobs WHERE task_identifier = 'checkWorkspace' AND ${condition}`,
      )
    ).rowCount;
  await expect.poll(() => countJobs('locked_by IS NOT NULL'), POLL_OPTIONS).toBe(2);
  firstWorker.child.kill('SIGCONT');
  const pendingPolls = Promise.all([pollMessages(firstApi, 25), pollMessages(secondApi, 25)]);

  publication.release();

  const [firstPoll, secondPoll] = await pendingPolls;
  await expect.poll(() => countJobs('true'), POLL_OPTIONS).toBe(0);
  await expectOneReportAndMessage(firstApi);
  expect([secondPoll, await pollMessages(secondApi, 0)]).toEqual([firstPoll, firstPoll]);

  const body = { email: member.email, password: 'incorrect' };
  const guesses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => sendJson(index % 2 ? firstApi : secondApi, 'POST /auth/login', { body })),
  );
  expect(guesses.filter((reply) => reply.status === 401)).toHaveLength(10);

  await sendJson(secondApi, 'POST /auth/logout', { body: { refreshToken: member.refreshToken } });
  expect((await sendJson(firstApi, 'GET /workspaces', member)).status).toBe(401);
});
