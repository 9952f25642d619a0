import { createTaskQueue } from '../taskQueue.js';
import { createMessageInbox } from './messageInbox.js';
import { createNotificationCenter } from './notificationCenter.js';
import { startPollingLoop } from './pollingLoop.js';

const BACKGROUND_TASK_NAME = 'daymark-report-notifications';
const BACKGROUND_INTERVAL_MINUTES = 15;
const POLL_TIMEOUT_SECONDS = 25;

/**
 * Returns the PushService, which fetches messages from the Daymark server and shows them as local notifications.
 * `notifications`, `backgroundTask` and `taskManager` are the Expo modules. Methods that need the user's session take
 * `sendAuthorized(request)`, which resolves to `{ data }` or `{ error }`.
 */
export function createPushService(dependencies) {
  const { appState, backgroundTask, network, taskManager } = dependencies;
  const notificationCenter = createNotificationCenter(dependencies);
  const inbox = createMessageInbox({ ...dependencies, notificationCenter });
  // The server must receive changes of the registration in the order in which they were made.
  const queueRegistration = createTaskQueue();
  let unregisterCount = 0;
  let isRegistrationCurrent = false;
  let stopLoop = null;

  const putRegistration = (sendAuthorized, body) => sendAuthorized({ path: '/push/registration', method: 'PUT', body });

  /** Resolves to whether the device is registered. `unregister()` cancels a call that is in progress. */
  function register(deviceId, sendAuthorized) {
    const initialUnregisterCount = unregisterCount;
    const isCanceled = () => unregisterCount !== initialUnregisterCount;
    return queueRegistration(async () => {
      if (isCanceled()) return false;
      const { data } = await putRegistration(sendAuthorized, { deviceId, enabled: true });
      if (!data?.deviceToken || isCanceled()) return false;
      await inbox.open(data.deviceToken);
      if (isCanceled()) return false;
      await backgroundTask.registerTaskAsync(BACKGROUND_TASK_NAME, { minimumInterval: BACKGROUND_INTERVAL_MINUTES });
      isRegistrationCurrent = !isCanceled();
      return isRegistrationCurrent;
    }).catch(() => false);
  }

  /** Ends all delivery on this device and dismisses its notifications. Needs no connection and never rejects. */
  async function unregister() {
    unregisterCount += 1;
    stopPolling();
    await Promise.allSettled([inbox.close(), backgroundTask.unregisterTaskAsync(BACKGROUND_TASK_NAME)]);
  }

  /** Tells the server to queue no more messages for `deviceId`. Resolves to whether the server confirmed it. */
  const disableRegistration = (deviceId, sendAuthorized) =>
    queueRegistration(async () => !(await putRegistration(sendAuthorized, { deviceId, enabled: false })).error);

  /**
   * Long-polls while the app is open. It registers the device with a new session, and again when the server rejects the
   * device token. With `isResumedSession` it keeps the stored token: registering replaces the token, so a lost reply
   * would leave the background task without a valid one.
   */
  function startPolling({ deviceId, isResumedSession, sendAuthorized, onMessage, onPermissionLoss }) {
    isRegistrationCurrent ||= isResumedSession;
    async function poll(signal) {
      const hasPermission = await notificationCenter.hasPermission();
      if (signal.aborted) return false;
      if (!hasPermission) {
        onPermissionLoss();
        return false;
      }
      if (!isRegistrationCurrent && !(await register(deviceId, sendAuthorized))) return false;
      const errorKind = await inbox.deliverMessages({ timeoutSeconds: POLL_TIMEOUT_SECONDS, signal, onMessage });
      if (errorKind === 'unauthorized' && !signal.aborted) isRegistrationCurrent = false;
      return errorKind === null;
    }
    stopLoop?.();
    stopLoop = startPollingLoop({ appState, network, poll });
  }

  function stopPolling() {
    stopLoop?.();
    stopLoop = null;
    isRegistrationCurrent = false;
  }

  /** Must be called at module scope of the entry point, since a background launch on Android mounts no component. */
  function defineBackgroundTask() {
    const { Failed, Success } = backgroundTask.BackgroundTaskResult;
    taskManager.defineTask(BACKGROUND_TASK_NAME, async () => {
      if (!(await notificationCenter.hasPermission())) return Success;
      return (await inbox.deliverMessages({ timeoutSeconds: 0 })) === null ? Success : Failed;
    });
  }

  return {
    register,
    unregister,
    onNotificationTap: notificationCenter.onNotificationTap,
    requestPermission: notificationCenter.requestPermission,
    onPermissionGrant: notificationCenter.onPermissionGrant,
    dismissReportNotification: notificationCenter.dismissReportNotification,
    disableRegistration,
    startPolling,
    stopPolling,
    defineBackgroundTask,
  };
}
