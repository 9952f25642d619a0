import AsyncStorage from '@react-native-async-storage/async-storage';
import * as BackgroundTask from 'expo-background-task';
import * as Linking from 'expo-linking';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as Notifications from 'expo-notifications';
import * as SecureStore from 'expo-secure-store';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform, Share } from 'react-native';
import { WebView } from 'react-native-webview';

import { appearance } from './appearance.js';
import { createBiometrics } from './biometrics.js';
import { createKeychain } from './keychain.js';
import { createLinkService } from './linkService.js';
import { createNetwork } from './network.js';
import { createPushService } from './push/createPushService.js';
import { createShareService } from './shareService.js';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
const keychain = createKeychain(SecureStore);
const network = createNetwork({ networkModule: Network, fetch });

/** The device services of the production app. */
export const services = {
  apiUrl,
  appearance,
  biometrics: createBiometrics({
    localAuthentication: LocalAuthentication,
    secureStore: SecureStore,
    platform: Platform.OS,
  }),
  keychain,
  links: createLinkService(Linking),
  network,
  push: createPushService({
    apiUrl,
    appState: AppState,
    backgroundTask: BackgroundTask,
    keychain,
    network,
    notifications: Notifications,
    platform: Platform.OS,
    storage: AsyncStorage,
    taskManager: TaskManager,
  }),
  share: createShareService({ shareModule: Share, platform: Platform.OS }),
  WebView,
};
