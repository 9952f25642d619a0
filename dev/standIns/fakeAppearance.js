import { createObservableState } from './persistentState.js';

/** Stands in for services/appearance.js. The phone frame draws its status bar from `state`. */
export function createFakeAppearance() {
  const state = createObservableState({ scheme: null, isSplashScreenVisible: true });
  return {
    state,
    applyTheme: ({ scheme }) => state.set({ scheme }),
    hideSplashScreen: () => state.set({ isSplashScreenVisible: false }),
  };
}
