import { createObservableState } from './persistentState.js';

/** Simulates React Native's `Share` module. `sheet` holds the `content` of the open share sheet, or null. */
export function createFakeShare() {
  const sheet = createObservableState({ content: null, dismiss: null });
  const share = (content) =>
    new Promise((resolve) => {
      function dismiss() {
        sheet.set({ content: null, dismiss: null });
        resolve({ action: 'dismissedAction' });
      }
      sheet.set({ content, dismiss });
    });
  return { sheet, shareModule: { share } };
}
