import AsyncStorage from '@react-native-async-storage/async-storage';
import * as backgroundTask from 'expo-background-task';
import * as taskManager from 'expo-task-manager';
import { createFakeNotifications } from '../../../dev/standIns/fakeNotifications.js';
import { createPushService } from '../../src/services/push/createPushService.js';
import { createTestPhone } from './testPhone.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));

// The installed JavaScript of both modules runs here; only their native modules are replaced.
jest.mock('expo-modules-core', () => {
  const tasks = new Map();
  global.fetch = jest.fn();
  global.nativeScheduler = {
    tasks,
    EVENT_NAME: 'TaskManager.executeTask',
    getStatusAsync: async () => 2,
    registerTaskAsync: async (name, options) => tasks.set(name, options),
    unregisterTaskAsync: async (name) => tasks.delete(name),
    isTaskRegisteredAsync: async (name) => tasks.has(name),
    notifyTaskFinishedAsync: jest.fn(),
  };
  class LegacyEventEmitter {
    addListener(eventName, listener) {
      if (eventName === global.nativeScheduler.EVENT_NAME) global.nativeScheduler.executeTask = listener;
    }
  }
  const actual = jest.requireActual('expo-modules-core');
  const requireNativeModule = (name) =>
    ['ExpoBackgroundTask', 'ExpoTaskManager'].includes(name)
      ? global.nativeScheduler
      : actual.requireNativeModule(name);
  return { ...actual, LegacyEventEmitter, requireNativeModule };
});

test('the installed modules schedule the task, run it without the app, and cancel it', async () => {
  const { tasks, executeTask, notifyTaskFinishedAsync } = global.nativeScheduler;
  const { Failed, Success } = backgroundTask.BackgroundTaskResult;
  const { api, services, storage } = createTestPhone();
  const { module: notifications, state } = createFakeNotifications(storage, { currentState: 'background' });
  const modules = { backgroundTask, notifications, taskManager };
  const push = createPushService({ ...services, ...modules, platform: 'android', storage: AsyncStorage });

  async function runTask() {
    await executeTask({ executionInfo: { eventId: 'event', taskName: [...tasks.keys()][0] } });
    return notifyTaskFinishedAsync.mock.lastCall[1].result;
  }

  push.defineBackgroundTask();
  await push.requestPermission();
  expect(await push.register('device', api.sendAuthorized)).toBe(true);
  expect([...tasks.values()]).toEqual([{ minimumInterval: 15 }]);

  api.publishMessage();
  api.failures.GET = 503;
  expect(await runTask()).toBe(Failed);
  api.failures = {};
  expect(await runTask()).toBe(Success);
  expect([state.get().shownCount, api.messages]).toEqual([1, []]);

  await push.unregister();
  expect(tasks.size).toBe(0);
});
