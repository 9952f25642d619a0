// These functions control and inspect the simulated device, outside the app.

/** Switches the simulated phone's airplane mode, which outlasts a reload. */
export const setAirplaneMode = (page, isOn) =>
  page.evaluate((isOffline) => window.standIns.network.setOffline(isOffline), isOn);

/** Moves the app to the background or back: React Native for Web derives AppState from the page's visibility. */
export const setVisibility = (page, visibilityState) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

export const openLink = (page, url) => page.evaluate((link) => window.standIns.links.openLink(link), url);

export const listOpenedUrls = (page) => page.evaluate(() => window.standIns.links.state.get().openedUrls);

export const listKeychainKeys = (page) =>
  page.evaluate(() =>
    window.standIns.keychain
      .listEntries()
      .map(({ key }) => key)
      .sort(),
  );

/** Returns all of localStorage, which backs both AsyncStorage and the stand-ins, as one string. */
export const readDeviceStorage = (page) => page.evaluate(() => JSON.stringify(localStorage));
