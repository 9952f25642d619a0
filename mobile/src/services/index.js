import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Platform } from 'react-native';

import { appearance } from './appearance.js';
import { createBiometrics } from './biometrics.js';
import { createKeychain } from './keychain.js';
import { createNetwork } from './network.js';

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
  network,
};
