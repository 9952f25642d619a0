import { createPushService } from '@daymark/mobile/src/services/push/createPushService.js';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeNotifications } from './standIns/fakeNotifications.js';
import { createObservableState, createPersistentState } from './standIns/persistentState.js';

function createFakeAppState() {
  const state = createObservableState({ value: 'active' });
  return {
    get currentState() {
      return state.get().value;
    },
    addEventListener: (eventName, listener) => ({ remove: state.subscribe(({ value }) => listener(value)) }),
    setAppState: (value) => state.set({ value }),
  };
}

/** Stands in for expo-task-manager and expo-background-task. A registered task runs only on request. */
function createFakeScheduler(storage) {
  const state = createPersistentState(storage, 'scheduler', { task: null });
  const executors = new Map();
  return {
    state,
    taskManager: { defineTask: (name, executor) => executors.set(name, executor) },
    backgroundTask: {
      BackgroundTaskResult: { Success: 1, Failed: 2 },
      async registerTaskAsync(name, options) {
        if (!executors.has(name)) throw new Error(`Task "${name}" was registered before defineTask`);
        state.set({ task: { name, ...options } });
      },
      unregisterTaskAsync: async () => state.set({ task: null }),
    },
    runBackgroundTask: async () => executors.get(state.get().task?.name)?.(),
  };
}

/**
 * Returns the real PushService on a simulated operating system, as `service`, and the `controls` of that system. Messages
 * travel from the server at `apiUrl` exactly as they do to a phone.
 */
export function createFakePush(storage, { apiUrl, keychain, network }) {
  const appState = createFakeAppState();
  const { module: notifications, ...notificationControls } = createFakeNotifications(storage, appState);
  const { taskManager, backgroundTask, state: schedulerState, runBackgroundTask } = createFakeScheduler(storage);
  let isRegistrationFailing = false;

  const service = createPushService({
    apiUrl,
    appState,
    backgroundTask,
    keychain,
    network,
    notifications,
    platform: 'android',
    storage: AsyncStorage,
    taskManager,
  });
  service.defineBackgroundTask();

  const failRequest = async () => ({ error: { kind: 'server' } });
  const register = (deviceId, sendAuthorized) =>
    service.register(deviceId, isRegistrationFailing ? failRequest : sendAuthorized);

  const controls = {
    ...notificationControls,
    schedulerState,
    runBackgroundTask,
    setAppState: appState.setAppState,
    /** Sets the answer to the prompt or, after it, changes the system settings and returns to the app. */
    setPermissionDenied(isDenied) {
      appState.setAppState('background');
      notificationControls.state.set({ isDenied });
      appState.setAppState('active');
    },
    setRegistrationFailing(isFailing) {
      isRegistrationFailing = isFailing;
    },
  };
  return { service: { ...service, register }, controls };
}
