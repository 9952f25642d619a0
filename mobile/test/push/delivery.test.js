import AsyncStorage from '@react-native-async-storage/async-storage';
import fc from 'fast-check';
import { createTestPhone } from './testPhone.js';

jest.useFakeTimers();
afterEach(() => jest.clearAllTimers());

const advanceSeconds = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);

async function createPollingPhone() {
  const phone = createTestPhone();
  await phone.enableNotifications();
  await phone.startPolling();
  return phone;
}

test('the open app shows a message, acknowledges it and keeps polling', async () => {
  const { api, getSystemState, onMessage } = await createPollingPhone();
  api.publishMessage();
  await advanceSeconds(60);

  const content = {
    title: 'US Retail',
    body: 'Sales rose 10%',
    data: { reportId: 'report', workspaceId: 'workspace' },
  };
  expect(getSystemState().presented).toMatchObject([{ content, trigger: { channelId: 'reports' } }]);
  expect(onMessage).toHaveBeenCalledTimes(1);
  expect(api.messages).toEqual([]);
  expect(api.polls.map((poll) => poll.timeoutSeconds)).toEqual([25, 25, 25, 25]);
  expect(api.sendAuthorized).toHaveBeenCalledTimes(1);
});

test('failures back off to 30 seconds, and a new connection polls at once', async () => {
  const { api, controls, getSystemState } = await createPollingPhone();
  api.failures.GET = 503;
  await advanceSeconds(200);
  const delaysMs = api.polls.slice(2).map((poll, index) => poll.sentAt - api.polls[index + 1].sentAt);
  [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000].forEach((maxDelayMs, index) => {
    expect(delaysMs[index]).toBeGreaterThanOrEqual(maxDelayMs / 2);
    expect(delaysMs[index]).toBeLessThanOrEqual(maxDelayMs);
  });

  api.failures = {};
  controls.network.setOffline(true);
  api.publishMessage();
  controls.network.setOffline(false);
  await advanceSeconds(0);
  expect(getSystemState().shownCount).toBe(1);
});

test('polling pauses in the background and resumes in the foreground', async () => {
  const { api, system, getSystemState } = await createPollingPhone();
  system.setAppState('background');
  await advanceSeconds(120);
  api.publishMessage();
  expect(api.polls.map((poll) => poll.signal.aborted)).toEqual([true]);

  system.setAppState('active');
  await advanceSeconds(0);
  expect(getSystemState().shownCount).toBe(1);
});

test('the background task of a closed app polls once, with only the device token', async () => {
  const phone = createTestPhone();
  await phone.enableNotifications();
  const { api, system, getSystemState } = createTestPhone(phone);
  api.publishMessage();

  expect(system.schedulerState.get().task.minimumInterval).toBe(15);
  await system.runBackgroundTask();
  expect(getSystemState().shownCount).toBe(1);
  expect(api.polls).toMatchObject([{ timeoutSeconds: 0 }]);

  api.deviceToken = null;
  await system.runBackgroundTask();
  expect(api.sendAuthorized).toHaveBeenCalledTimes(1);
});

test('the open app registers again when the server rejects its device token', async () => {
  const { api, getSystemState } = await createPollingPhone();
  api.deviceToken = null;
  await advanceSeconds(30);
  api.publishMessage();
  await advanceSeconds(0);
  expect([api.sendAuthorized.mock.calls.length, getSystemState().shownCount]).toEqual([2, 1]);
});

test.each([
  [true, 1],
  [false, 2],
])('a relaunch with isResumedSession=%s makes %d registrations in all', async (isResumedSession, expected) => {
  const phone = createTestPhone();
  await phone.enableNotifications();
  const { api, startPolling, getSystemState } = createTestPhone(phone);
  api.publishMessage();
  await startPolling({ isResumedSession });
  expect([api.sendAuthorized.mock.calls.length, getSystemState().shownCount]).toEqual([expected, 1]);
});

test("a report's second message replaces its first notification", async () => {
  const { api, getSystemState } = await createPollingPhone();
  api.publishMessage();
  api.publishMessage({ reportId: 'otherReport', body: 'Margin fell 5 points' });
  api.publishMessage({ body: 'Sales fell 12%' });
  await advanceSeconds(1);
  const bodies = getSystemState().presented.map(({ content }) => content.body);
  expect(bodies).toEqual(['Margin fell 5 points', 'Sales fell 12%']);
});

test('every message shows once, despite overlapping polls, lost acknowledgements and relaunches', async () => {
  const stepArbitrary = fc.constantFrom(
    'publish',
    'runTask',
    'failPolls',
    'failAcknowledgements',
    'recover',
    'wait',
    'relaunch',
  );
  const property = fc.asyncProperty(fc.array(stepArbitrary, { minLength: 4, maxLength: 14 }), async (steps) => {
    await AsyncStorage.clear();
    let phone = await createPollingPhone();
    const { api } = phone;
    for (const step of [...steps, 'recover', 'relaunch']) {
      if (step === 'publish') api.publishMessage();
      if (step === 'runTask') phone.system.runBackgroundTask();
      if (step === 'failPolls') api.failures.GET = 502;
      if (step === 'failAcknowledgements') api.failures.DELETE = 502;
      if (step === 'recover') api.failures = {};
      if (step === 'wait' || step === 'relaunch') await advanceSeconds(2);
      if (step === 'relaunch') {
        phone.push.stopPolling();
        phone = createTestPhone(phone);
        await phone.startPolling({ isResumedSession: true });
      }
    }
    phone.push.stopPolling();
    expect(phone.getSystemState().shownCount).toBe(steps.filter((step) => step === 'publish').length);
    expect(api.messages).toEqual([]);
  });
  const examples = [[['publish', 'runTask', 'runTask']], [['failAcknowledgements', 'publish', 'wait', 'relaunch']]];
  await fc.assert(property, { seed: 4, numRuns: 60, examples });
});

test('full storage does not repeat a message', async () => {
  const { api, getSystemState } = await createPollingPhone();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'));
  api.publishMessage();
  await advanceSeconds(60);
  expect(getSystemState().shownCount).toBe(1);
});

describe('unregister', () => {
  test('works offline, and leaves no poll, task, token or notification', async () => {
    const { api, controls, push, system, getSystemState } = await createPollingPhone();
    api.publishMessage();
    await advanceSeconds(1);
    controls.network.setOffline(true);
    await push.unregister();
    const pollCount = api.polls.length;
    controls.network.setOffline(false);
    api.publishMessage();
    await advanceSeconds(120);

    expect(api.polls).toHaveLength(pollCount);
    expect(getSystemState()).toMatchObject({ presented: [], shownCount: 1 });
    expect(system.schedulerState.get().task).toBeNull();
    expect([controls.keychain.listEntries(), await AsyncStorage.getAllKeys()]).toEqual([[], []]);
  });

  test('drops a message that is already in flight', async () => {
    const { api, push, system, getSystemState } = await createPollingPhone();
    api.publishMessage();
    await Promise.all([system.runBackgroundTask(), push.unregister(), advanceSeconds(1)]);
    expect(getSystemState().shownCount).toBe(0);
  });

  test('cancels a registration that is in flight', async () => {
    const { api, controls, push, enableNotifications } = createTestPhone();
    api.sendAuthorized.mockImplementationOnce(async () => {
      await push.unregister();
      return { data: { deviceToken: 'late' } };
    });
    expect(await enableNotifications()).toBe(false);
    expect(controls.keychain.listEntries()).toEqual([]);
  });
});
