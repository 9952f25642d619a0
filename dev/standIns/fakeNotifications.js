import { createPersistentState } from './persistentState.js';

export const AndroidImportance = { NONE: 2, HIGH: 6 };

/** Simulates the notification center of Android 13. `module` stands in for expo-notifications. */
export function createFakeNotifications(storage, appState) {
  const state = createPersistentState(storage, 'notifications', {
    isDenied: false,
    hasPrompted: false,
    channels: {},
    // The notifications on display, and the number ever shown.
    presented: [],
    shownCount: 0,
    lastResponse: null,
  });
  const responseListeners = new Set();
  let foregroundHandler = null;

  async function getPermissionsAsync() {
    const { hasPrompted, isDenied } = state.get();
    const granted = hasPrompted && !isDenied;
    return { granted, status: granted ? 'granted' : 'denied', canAskAgain: granted || !hasPrompted };
  }

  const module = {
    AndroidImportance,
    getPermissionsAsync,
    requestPermissionsAsync() {
      // The prompt does not appear until a channel exists.
      if (Object.keys(state.get().channels).length > 0) state.set({ hasPrompted: true });
      return getPermissionsAsync();
    },
    getNotificationChannelAsync: async (id) => state.get().channels[id] ?? null,
    // Only the user can change an existing channel.
    setNotificationChannelAsync: async (id, channel) =>
      state.set({ channels: { [id]: channel, ...state.get().channels } }),
    setNotificationHandler(handler) {
      foregroundHandler = handler;
    },
    async scheduleNotificationAsync(request) {
      const isHandled =
        appState.currentState !== 'active' || (await foregroundHandler?.handleNotification())?.shouldShowBanner;
      if (isHandled && (await getPermissionsAsync()).granted) {
        dismissNotification(request.identifier);
        state.set({ presented: [...state.get().presented, request], shownCount: state.get().shownCount + 1 });
      }
      return request.identifier;
    },
    dismissNotificationAsync: async (identifier) => dismissNotification(identifier),
    dismissAllNotificationsAsync: async () => state.set({ presented: [] }),
    getLastNotificationResponse: () => state.get().lastResponse,
    clearLastNotificationResponse: () => state.set({ lastResponse: null }),
    addNotificationResponseReceivedListener(listener) {
      responseListeners.add(listener);
      // The tap that started the app may reach the listener as well.
      const { lastResponse } = state.get();
      if (lastResponse) Promise.resolve(lastResponse).then(listener);
      return { remove: () => responseListeners.delete(listener) };
    },
  };

  function dismissNotification(identifier) {
    state.set({ presented: state.get().presented.filter((request) => request.identifier !== identifier) });
  }

  /** Taps `request`, by default the newest notification. With `isColdStart`, only the next launch receives the tap. */
  function tapNotification({ request = state.get().presented.at(-1), isColdStart = false } = {}) {
    const response = { notification: { request, date: Date.now() } };
    dismissNotification(request.identifier);
    state.set({ lastResponse: response });
    if (!isColdStart) responseListeners.forEach((listener) => listener(response));
  }

  return { module, state, dismissNotification, tapNotification };
}
