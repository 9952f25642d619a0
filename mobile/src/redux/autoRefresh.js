import { setupListeners } from '@reduxjs/toolkit/query';
import { AppState } from 'react-native';

import { flushLogoutQueue } from './session/logoutQueue.js';
import { syncWorkspaces } from './session/workspaceThunks.js';

/**
 * Synchronizes with the server when the app returns to the foreground and when connectivity changes. After a loss of
 * connectivity the requests fail, which shows the offline banner. Returns the function that stops listening.
 */
export const startAutoRefresh =
  () =>
  (dispatch, getState, { network }) =>
    setupListeners(dispatch, (_dispatch, { onFocus }) => {
      function refreshAll() {
        dispatch(onFocus());
        dispatch(syncWorkspaces());
        dispatch(flushLogoutQueue());
      }

      // iOS is `inactive` during a system prompt, which is not a return from the background.
      let isInBackground = AppState.currentState === 'background';
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active' && isInBackground) refreshAll();
        if (appState !== 'inactive') isInBackground = appState === 'background';
      });
      const unsubscribeFromNetwork = network.subscribe(refreshAll);

      return () => {
        appStateSubscription.remove();
        unsubscribeFromNetwork();
      };
    });
