import { AndroidImportance } from '../../../dev/standIns/fakeNotifications.js';
import { createTestPhone } from './testPhone.js';

jest.useFakeTimers();

describe('requestPermission', () => {
  test('creates the channel and prompts, although Android 13 reports denied before the first prompt', async () => {
    const { push, getSystemState } = createTestPhone();
    expect(await push.requestPermission()).toBe(true);
    expect(getSystemState().channels.reports.name).toBe('Important reports');
  });

  test('fails after a refusal, until the user allows notifications in the settings', async () => {
    const { push, system } = createTestPhone();
    system.setPermissionDenied(true);
    expect([await push.requestPermission(), await push.requestPermission()]).toEqual([false, false]);
    system.setPermissionDenied(false);
    expect(await push.requestPermission()).toBe(true);
  });

  test('fails when the user has blocked the channel', async () => {
    const { push, system } = createTestPhone();
    system.state.set({ channels: { reports: { importance: AndroidImportance.NONE } } });
    expect(await push.requestPermission()).toBe(false);
  });
});

test('a withdrawn permission is reported on the return to the app, and consumes no message', async () => {
  const { api, system, enableNotifications, startPolling, onPermissionLoss } = createTestPhone();
  await enableNotifications();
  await startPolling();
  system.setPermissionDenied(true);
  await jest.advanceTimersByTimeAsync(0);
  api.publishMessage();
  await system.runBackgroundTask();
  expect(onPermissionLoss).toHaveBeenCalledTimes(1);
  expect(api.messages).toHaveLength(1);
});

test.each([true, false])(
  'a tap with isColdStart=%s is delivered once, and not to the next launch',
  async (isColdStart) => {
    const data = { reportId: 'report', workspaceId: 'workspace' };
    const handler = jest.fn();
    const phone = createTestPhone();
    phone.push.onNotificationTap(handler);
    phone.system.tapNotification({ request: { identifier: 'message', content: { data } }, isColdStart });
    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      createTestPhone(phone).push.onNotificationTap(handler);
      await jest.advanceTimersByTimeAsync(0);
    }
    expect(handler.mock.calls).toEqual([[data]]);
  },
);

test('a later notification of the same report can be tapped too', () => {
  const { push, system } = createTestPhone();
  const handler = jest.fn();
  const request = { identifier: 'report', content: { data: {} } };
  push.onNotificationTap(handler);
  system.tapNotification({ request });
  jest.advanceTimersByTime(1000);
  system.tapNotification({ request });
  expect(handler).toHaveBeenCalledTimes(2);
});
