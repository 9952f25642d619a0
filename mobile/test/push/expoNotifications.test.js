import * as notifications from 'expo-notifications';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications.js';
import { createNotificationCenter } from '../../src/services/push/notificationCenter.js';
import { createMemoryStorage } from '../support/testDevice.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The installed JavaScript of expo-notifications runs here; only its native modules are replaced.
jest.mock('expo-modules-core', () => {
  const actual = jest.requireActual('expo-modules-core');
  global.fetch = jest.fn();
  global.nativeMethods = {
    getRegistrationInfoAsync: jest.fn(async () => null),
    setRegistrationInfoAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    getPermissionsAsync: jest.fn(async () => ({ granted: true })),
    requestPermissionsAsync: jest.fn(),
    scheduleNotificationAsync: jest.fn(),
    dismissNotificationAsync: jest.fn(),
    dismissAllNotificationsAsync: jest.fn(),
    getLastNotificationResponse: jest.fn(),
    clearLastNotificationResponse: jest.fn(),
    addListener: () => ({ remove() {} }),
    removeListeners() {},
  };
  return { ...actual, requireNativeModule: () => global.nativeMethods };
});

test('the adapter works on the installed module without a push token or a network request', async () => {
  const { nativeMethods } = global;
  const center = createNotificationCenter({ notifications, platform: 'ios' });
  const data = { reportId: 'report', workspaceId: 'workspace' };

  nativeMethods.getPermissionsAsync.mockResolvedValueOnce({ granted: false, canAskAgain: true });
  expect(await center.requestPermission()).toBe(true);
  expect(nativeMethods.requestPermissionsAsync).toHaveBeenCalledWith({ allowAlert: true, allowSound: true });

  await center.showMessage({ id: 'message', title: 'US Retail', body: 'Sales rose 10%', ...data });
  const content = { title: 'US Retail', body: 'Sales rose 10%', sound: true, data };
  expect(nativeMethods.scheduleNotificationAsync).toHaveBeenCalledWith('report', content, null);

  const handler = jest.fn();
  nativeMethods.getLastNotificationResponse.mockReturnValue({
    notification: { request: { identifier: 'message', content } },
  });
  center.onNotificationTap(handler)();
  expect(handler.mock.calls).toEqual([[data]]);
  expect(nativeMethods.clearLastNotificationResponse).toHaveBeenCalled();

  await center.dismissReportNotification('report');
  expect(nativeMethods.dismissNotificationAsync).toHaveBeenCalledWith('report');
  await center.dismissAll();
  expect(nativeMethods.dismissAllNotificationsAsync).toHaveBeenCalled();

  // On import, the module reads this local flag, and contacts Expo only if a push token was requested earlier.
  expect(nativeMethods.getRegistrationInfoAsync).toHaveBeenCalled();
  expect(nativeMethods.setRegistrationInfoAsync).not.toHaveBeenCalled();
  expect(nativeMethods.getDevicePushTokenAsync).not.toHaveBeenCalled();
  expect(fetch).not.toHaveBeenCalled();
});

test('the stand-in has only members that the installed module exports', () => {
  const { module } = createFakeNotifications(createMemoryStorage());
  expect(Object.keys(notifications)).toEqual(expect.arrayContaining(Object.keys(module)));
  expect(notifications.AndroidImportance).toMatchObject(module.AndroidImportance);
});
