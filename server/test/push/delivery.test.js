import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { messageSchema } from '../../src/api/routes/push.js';
import { enqueueReportMessages } from '../../src/repositories/pushMessages.js';
import { removeMember } from '../../src/services/members.js';
import { deleteExpiredMessages } from '../../src/services/push.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { revokeSession } from '../../src/services/sessions.js';
import { startServer } from '../../src/startServer.js';
import { createSignedInMember, createTestSession, createTestWorkspace } from '../support/fixtures.js';
import { registerTestDevice } from '../support/pushDevice.js';
import { importSalesChange } from '../support/salesChange.js';
import { createTestContext } from '../support/testContext.js';

let context;
let server;

beforeAll(async () => {
  context = await createTestContext();
  server = await startServer(context, { role: 'api' });
});

afterAll(async () => {
  await server.stop();
  await context.dispose();
});

async function createSubscriber({ deltaPct = 10 } = {}) {
  const workspace = await createTestWorkspace(context);
  await importSalesChange(context, workspace, deltaPct);
  const member = await createSignedInMember(context, workspace);
  const device = await registerTestDevice(server.url, member);
  return { workspace, member, device, publishReport: (options) => generateReport(context, { workspace, ...options }) };
}

async function countMessages({ deviceId }) {
  return (await context.pool.query('SELECT FROM push_messages WHERE device_id = $1', [deviceId])).rowCount;
}

describe('the outbox', () => {
  test('sends a high report to each enabled device of each member, with no amounts', async () => {
    const { workspace, member, device, publishReport } = await createSubscriber();
    const secondDevice = await registerTestDevice(server.url, member);
    const disabledDevice = await registerTestDevice(server.url, member, { enabled: false });
    const foreignDevice = await registerTestDevice(server.url, await createSignedInMember(context));
    const report = await publishReport();

    const expected = { title: workspace.name, body: 'Sales rose 10%', reportId: report.id, workspaceId: workspace.id };
    for (const { pollMessages } of [device, secondDevice]) {
      expect(
        messageSchema
          .strict()
          .array()
          .parse(await pollMessages()),
      ).toMatchObject([expected]);
    }
    expect([await countMessages(disabledDevice), await countMessages(foreignDevice)]).toEqual([0, 0]);
  });

  test.each([
    [9, 'normal'],
    [1, 'low'],
  ])('sends nothing for a change of %d percent, which is %s', async (deltaPct, importance) => {
    const { device, publishReport } = await createSubscriber({ deltaPct });
    expect(await publishReport()).toMatchObject({ importance });
    expect(await countMessages(device)).toBe(0);
  });

  test.each(['pending', 'failed'])('sends nothing for a %s report', async (status) => {
    const { workspace, device, publishReport } = await createSubscriber();
    const { id: reportId } = await publishReport({ notify: false });
    await context.pool.query('UPDATE reports SET status = $2 WHERE id = $1', [reportId, status]);
    await enqueueReportMessages(context.pool, { workspaceId: workspace.id, reportId });
    expect(await countMessages(device)).toBe(0);
  });

  test('repeats a message until its own device acknowledges it', async () => {
    const { member, device, publishReport } = await createSubscriber();
    const otherDevice = await registerTestDevice(server.url, member);
    await publishReport();
    const [message] = await device.pollMessages();

    expect(await otherDevice.acknowledgeMessage(message.id)).toBe(204);
    expect(await device.pollMessages()).toEqual([message]);
    expect([await device.acknowledgeMessage(message.id), await device.acknowledgeMessage(message.id)]).toEqual([
      204, 204,
    ]);
    expect(await device.pollMessages()).toEqual([]);
    expect(await otherDevice.pollMessages()).toHaveLength(1);
  });

  test('updates, replaces or withdraws an undelivered message when its report changes', async () => {
    const { workspace, device, publishReport } = await createSubscriber();
    await publishReport();
    const [message] = await device.pollMessages();

    await importSalesChange(context, workspace, 25);
    await publishReport();
    expect(await device.pollMessages()).toEqual([{ ...message, body: 'Sales rose 25%' }]);

    await publishReport({ force: true });
    expect(await device.pollMessages()).toMatchObject([{ id: expect.not.stringMatching(message.id) }]);

    await importSalesChange(context, workspace, 1);
    await publishReport();
    expect(await countMessages(device)).toBe(0);
  });

  test('neither delivers nor keeps an expired message', async () => {
    const { member, device, publishReport } = await createSubscriber();
    const otherDevice = await registerTestDevice(server.url, member);
    await publishReport();
    await context.pool.query('UPDATE push_messages SET expires_at = now() WHERE device_id = $1', [device.deviceId]);

    expect(await device.pollMessages()).toEqual([]);
    await deleteExpiredMessages(context);
    expect([await countMessages(device), await countMessages(otherDevice)]).toEqual([0, 1]);
  });
});

describe('with a message waiting', () => {
  const updateUserRows =
    (statement) =>
    ({ member }) =>
      context.pool.query(statement, [member.user.id]);

  test.each([
    [
      'the member is removed',
      [],
      ({ workspace, member }) => removeMember(context, { workspaceId: workspace.id, email: member.email }),
    ],
    [
      'the report is read',
      [],
      ({ member: { headers }, report }) =>
        fetch(`${server.url}/reports/${report.id}/read`, { method: 'POST', headers }),
    ],
    ['the user signs out', 401, ({ member }) => revokeSession(context, member)],
    ['the user is disabled', 401, updateUserRows('UPDATE users SET is_disabled = true WHERE id = $1')],
    [
      'the session expires',
      401,
      updateUserRows("UPDATE sessions SET last_active_at = now() - interval '91 days' WHERE user_id = $1"),
    ],
  ])('nothing is delivered after %s', async (_, expected, endAccess) => {
    const subscriber = await createSubscriber();
    const report = await subscriber.publishReport();
    expect(await countMessages(subscriber.device)).toBe(1);
    await endAccess({ ...subscriber, report });
    expect(await subscriber.device.pollMessages()).toEqual(expected);
  });

  test('registering again replaces the token, keeps the message and outlives the first session', async () => {
    const { member, device, publishReport } = await createSubscriber();
    await publishReport();
    const renewedDevice = await registerTestDevice(server.url, await createTestSession(context, member), device);
    await revokeSession(context, member);

    const [message] = await renewedDevice.pollMessages();
    expect([await device.pollMessages(), await device.acknowledgeMessage(message.id)]).toEqual([401, 401]);
  });

  test('turning notifications off and on discards the message', async () => {
    const { member, device, publishReport } = await createSubscriber();
    await publishReport();
    await registerTestDevice(server.url, member, { ...device, enabled: false });
    expect(await (await registerTestDevice(server.url, member, device)).pollMessages()).toEqual([]);
  });

  test("a second user takes over the device without the first user's message", async () => {
    const { workspace, member, device, publishReport } = await createSubscriber();
    await publishReport();
    const reassignedDevice = await registerTestDevice(
      server.url,
      await createSignedInMember(context, workspace),
      device,
    );
    expect([await device.pollMessages(), await reassignedDevice.pollMessages()]).toEqual([401, []]);

    await revokeSession(context, { ...member, deviceId: device.deviceId });
    await publishReport({ force: true });
    expect(await reassignedDevice.pollMessages()).toHaveLength(1);
  });
});

describe('the device token', () => {
  test('is stored only as a hash, and is not interchangeable with the access token', async () => {
    const { member, device } = await createSubscriber();
    const statement = 'SELECT FROM push_registrations WHERE token_hash = sha256($1)';
    expect((await context.pool.query(statement, [Buffer.from(device.deviceToken)])).rowCount).toBe(1);
    expect((await fetch(`${server.url}/workspaces`, { headers: device.headers })).status).toBe(401);
    expect((await fetch(`${server.url}/push/messages`, { headers: member.headers })).status).toBe(401);
  });

  test('keeps its session active by polling', async () => {
    const { member, device } = await createSubscriber();
    const values = [member.user.id];
    await context.pool.query(
      "UPDATE sessions SET last_active_at = now() - interval '89 days' WHERE user_id = $1",
      values,
    );
    await device.pollMessages();
    const statement = "SELECT FROM sessions WHERE user_id = $1 AND last_active_at > now() - interval '1 hour'";
    expect((await context.pool.query(statement, values)).rowCount).toBe(1);
  });
});

test('invalid input gets status 400', async () => {
  const { member, device } = await createSubscriber();
  for (const timeoutSeconds of [-1, 26, 'soon']) expect(await device.pollMessages(timeoutSeconds)).toBe(400);
  for (const body of [{ deviceId: '' }, { deviceId: 'a\0' }, { deviceId: 'a'.repeat(201) }, { enabled: 'yes' }]) {
    await expect(registerTestDevice(server.url, member, body)).rejects.toThrow('status 400');
  }
});
