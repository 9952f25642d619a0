import { createObservableState } from './persistentState.js';

/** `linking` stands in for expo-linking. `state` records what the app asked the operating system to open. */
export function createFakeLinking(launchUrl = null) {
  const state = createObservableState({ openedUrls: [] });
  const incomingLink = createObservableState({ url: null });
  const openURL = async (url) => state.set({ openedUrls: [...state.get().openedUrls, url] });
  return {
    state,
    openLink: (url) => incomingLink.set({ url }),
    linking: {
      getInitialURL: async () => launchUrl,
      addEventListener: (eventName, listener) => ({ remove: incomingLink.subscribe(listener) }),
      openURL,
      openSettings: () => openURL('app-settings:'),
    },
  };
}
