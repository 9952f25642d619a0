import { translate } from '../../i18n/index.js';

const CHANNEL_ID = 'reports';
const FOREGROUND_BEHAVIOR = {
  shouldShowBanner: true,
  shouldShowList: true,
  shouldPlaySound: true,
  shouldSetBadge: false,
};

/**
 * Permission, local display and taps, on the expo-notifications module `notifications`. It never requests a push token,
 * which is the only way in which that module contacts a vendor.
 */
export function createNotificationCenter({ appState, notifications, platform }) {
  let lastTapKey = null;
  // Without a handler, a notification is not shown while the app is open.
  notifications.setNotificationHandler({ handleNotification: async () => FOREGROUND_BEHAVIOR });

  async function hasPermission() {
    if (!(await notifications.getPermissionsAsync()).granted) return false;
    if (platform !== 'android') return true;
    // Android lets the user block one channel while the app keeps its permission.
    const channel = await notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance !== notifications.AndroidImportance.NONE;
  }

  async function requestPermission() {
    if (platform === 'android') {
      await notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: translate('notifications.channelName'),
        importance: notifications.AndroidImportance.HIGH,
      });
    }
    // Android 13 has the status `denied` before the first prompt, so only `canAskAgain` identifies a refusal.
    const { granted, canAskAgain } = await notifications.getPermissionsAsync();
    if (!granted && canAskAgain) {
      await notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    }
    return hasPermission();
  }

  /** Calls `handler()` whenever the app returns to the foreground with the permission granted. */
  function onPermissionGrant(handler) {
    const subscription = appState.addEventListener('change', async (state) => {
      if (state === 'active' && (await hasPermission())) handler();
    });
    return () => subscription.remove();
  }

  // A notification replaces an earlier one with the same identifier, so a report never has two.
  const showMessage = ({ title, body, reportId, workspaceId }) =>
    notifications.scheduleNotificationAsync({
      identifier: reportId,
      content: { title, body, sound: true, data: { reportId, workspaceId } },
      trigger: { channelId: CHANNEL_ID },
    });

  /** Calls `handler({ reportId, workspaceId })` once per tap, including the one that started the app. */
  function onNotificationTap(handler) {
    function handleResponse({ notification: { date, request } }) {
      notifications.clearLastNotificationResponse();
      const tapKey = `${request.identifier}/${date}`;
      if (tapKey === lastTapKey) return;
      lastTapKey = tapKey;
      handler({ reportId: request.content.data?.reportId, workspaceId: request.content.data?.workspaceId });
    }
    const subscription = notifications.addNotificationResponseReceivedListener(handleResponse);
    const launchResponse = notifications.getLastNotificationResponse();
    if (launchResponse) handleResponse(launchResponse);
    return () => subscription.remove();
  }

  return {
    hasPermission,
    requestPermission,
    onPermissionGrant,
    showMessage,
    onNotificationTap,
    dismissReportNotification: (reportId) => notifications.dismissNotificationAsync(reportId).catch(() => {}),
    dismissAll: () => notifications.dismissAllNotificationsAsync(),
  };
}
