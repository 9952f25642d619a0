import { createObservableState } from './persistentState.js';

/** `linking` stands in for expo-linking. `state` records what the app asked the operating system to open. */
export function createFakeLinking(launchUrl = null) {
  let initialUrl = launchUrl;
  const state = createObservableState({ openedUrls: [] });
  const incomingLink = createObservableState({ url: null });
  const openURL = async (url) => state.set({ openedUrls: [...state.get().openedUrls, url] });
  return {
    state,
    /** Opens `url` in the app. With `isColdStart`, it becomes the link that starts the app instead. */
    openLink(url, { isColdStart = false } = {}) {
      if (isColdStart) initialUrl = url;
      else incomingLink.set({ url });
    },
    linking: {
      getInitialURL: async () => initialUrl,
      addEventListener: (eventName, listener) => ({ remove: incomingLink.subscribe(listener) }),
      openURL,
      openSettings: () => openURL('app-settings:'),
    },
  };
}
