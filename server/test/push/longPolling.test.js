import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { createPushDispatcher } from '../../src/services/pushDispatcher.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { revokeSession } from '../../src/services/sessions.js';
import { startServer } from '../../src/startServer.js';
import { createSignedInMember, createTestWorkspace } from '../support/fixtures.js';
import { startServerProcess } from '../support/processes.js';
import { registerTestDevice } from '../support/pushDevice.js';
import { importSalesChange } from '../support/salesChange.js';
import { createTestContext } from '../support/testContext.js';

const BACKENDS = 'FROM pg_stat_activity WHERE datname = current_database()';
const LISTENERS = `${BACKENDS} AND application_name = 'daymark-push-listener' AND query LIKE 'LISTEN%' AND state = 'idle'`;
const WAIT_OPTIONS = { timeout: 20_000, interval: 10 };

let context;
let workspace;
let member;

beforeAll(async () => {
  context = await createTestContext();
  workspace = await createTestWorkspace(context);
  await importSalesChange(context, workspace, 10);
  member = await createSignedInMember(context, workspace);
});

afterAll(() => context.dispose());

const publishReport = () => generateReport(context, { workspace, force: true });
const countRows = async (source) => (await context.pool.query(`SELECT ${source}`)).rowCount;
const waitForRowCount = (source, count) => expect.poll(() => countRows(source), WAIT_OPTIONS).toBe(count);

/** Starts an API with one device. Its listener connects on the first waiting poll, which tests use as a signal. */
async function startApi(start = startServer) {
  await waitForRowCount(LISTENERS, 0);
  const server = await start(context, { role: 'api' });
  onTestFinished(() => server.stop());
  return { server, device: await registerTestDevice(server.url, member) };
}

describe('over HTTP', () => {
  test('a poll without messages ends empty at its timeout', async () => {
    const { device } = await startApi();
    expect(await device.pollMessages(0.05)).toEqual([]);
  });

  test('a report wakes more devices than the pool has connections, through one listener', async () => {
    const { server } = await startApi();
    const devices = await Promise.all(Array.from({ length: 30 }, () => registerTestDevice(server.url, member)));
    const polls = Promise.all(devices.map((device) => device.pollMessages(25)));
    await waitForRowCount(LISTENERS, 1);
    const report = await publishReport();
    expect(await polls).toMatchObject(devices.map(() => [{ reportId: report.id }]));
    expect(await countRows(LISTENERS)).toBe(1);
  });

  test('a dropped listener reconnects, finds the message whose NOTIFY it missed, and listens again', async () => {
    const { device } = await startApi();
    const report = await generateReport(context, { workspace, notify: false });
    const firstPoll = device.pollMessages(25);
    await waitForRowCount(LISTENERS, 1);
    await context.pool.query(
      'INSERT INTO push_messages (workspace_id, report_id, device_id, user_id) VALUES ($1, $2, $3, $4)',
      [workspace.id, report.id, device.deviceId, member.user.id],
    );
    await context.pool.query(`SELECT pg_terminate_backend(pid, 5000) ${LISTENERS}`);
    const [message] = await firstPoll;
    expect(message.reportId).toBe(report.id);

    await device.acknowledgeMessage(message.id);
    const secondPoll = device.pollMessages(25);
    await waitForRowCount(LISTENERS, 1);
    await publishReport();
    expect(await secondPoll).toHaveLength(1);
  });

  test('a message survives an API process killed mid-poll, and a shutdown ends waiting polls', async () => {
    const { server, device } = await startApi(startServerProcess);
    const interruption = expect(device.pollMessages(25)).rejects.toThrow('fetch failed');
    await waitForRowCount(LISTENERS, 1);
    await server.stop('SIGKILL');
    await interruption;
    const report = await publishReport();

    const { server: nextServer, device: idleDevice } = await startApi(startServerProcess);
    expect(await device.pollMessages(0, nextServer)).toMatchObject([{ reportId: report.id }]);

    const idlePoll = idleDevice.pollMessages(25);
    await waitForRowCount(LISTENERS, 1);
    expect(await nextServer.stop()).toMatchObject({ exitCode: 0 });
    expect(await idlePoll).toEqual([]);
  });

  test('a sign-out during publication does not fail the report', async () => {
    const { server, device } = await startApi();
    const otherMember = await createSignedInMember(context, workspace);
    await registerTestDevice(server.url, otherMember);
    const client = await context.pool.connect();
    await client.query('BEGIN');
    await client.query('DELETE FROM sessions WHERE user_id = $1', [otherMember.user.id]);
    const publication = publishReport();
    await waitForRowCount(`${BACKENDS} AND wait_event_type = 'Lock'`, 1);
    await client.query('COMMIT');
    client.release();

    expect(await publication).toMatchObject({ status: 'ready' });
    expect(await device.pollMessages()).toHaveLength(1);
  });

  test('a device that signs out while it waits gets no message', async () => {
    const { server } = await startApi();
    const otherMember = await createSignedInMember(context, workspace);
    const poll = (await registerTestDevice(server.url, otherMember)).pollMessages(25);
    await waitForRowCount(LISTENERS, 1);
    await revokeSession(context, otherMember);
    await publishReport();
    expect(await poll).toBe(401);
  });
});

describe('the dispatcher', () => {
  async function startDispatcher() {
    const { device } = await startApi();
    const query = vi.fn((statement) => context.pool.query(statement));
    const dispatcher = createPushDispatcher({ ...context, pool: { query } });
    onTestFinished(dispatcher.close);
    const waitForMessages = (signal = new AbortController().signal) =>
      dispatcher.waitForMessages({ deviceToken: device.deviceToken, timeoutSeconds: 600, signal });
    return { query, waitForMessages };
  }

  test('does not lose a wake-up that arrives during the first query of a poll', async () => {
    const { query, waitForMessages } = await startDispatcher();
    const controller = new AbortController();
    const abortedPoll = waitForMessages(controller.signal);
    await vi.waitFor(() => expect(query).toHaveResolvedTimes(2), WAIT_OPTIONS);
    controller.abort();
    expect(await abortedPoll).toEqual([]);

    query.mockImplementationOnce(async (statement) => {
      const resultBeforePublication = await context.pool.query(statement);
      await publishReport();
      return resultBeforePublication;
    });
    expect(await waitForMessages()).toHaveLength(1);
  });

  test('answers all woken polls with one query, which omits disconnected clients', async () => {
    const { query, waitForMessages } = await startDispatcher();
    const getLastBatchSize = () => query.mock.lastCall[0].values[0].length;
    const controller = new AbortController();
    const abortedPoll = waitForMessages(controller.signal);
    await vi.waitFor(() => expect(query).toHaveResolvedTimes(2), WAIT_OPTIONS);
    const polls = Array.from({ length: 100 }, () => waitForMessages());
    await vi.waitFor(() => expect(query).toHaveResolvedTimes(4), WAIT_OPTIONS);
    controller.abort();
    await abortedPoll;

    await publishReport();
    expect((await Promise.all(polls)).flat()).toHaveLength(100);
    expect([query.mock.calls.length, getLastBatchSize()]).toEqual([5, 100]);
  });
});
