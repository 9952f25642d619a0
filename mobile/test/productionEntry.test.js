import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import * as LocalAuthentication from 'expo-local-authentication';
import * as Network from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { Appearance } from 'react-native';
import '../index.js';
import { createTestDevice } from './support/testDevice.js';

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));
// jest-expo makes every native function async, but these three are synchronous.
jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: () => ({ remove() {} }),
}));
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-secure-store', () => ({
  ...jest.requireActual('expo-secure-store'),
  canUseBiometricAuthentication: () => false,
}));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.useFakeTimers();

test("the production entry point launches to Sign-in on the Expo modules' own JavaScript", async () => {
  const setColorSchemeSpy = jest.spyOn(Appearance, 'setColorScheme');
  const [[Root]] = registerRootComponent.mock.calls;

  render(<Root />);

  expect(await screen.findByLabelText('Email')).toBeOnTheScreen();
  expect(setColorSchemeSpy).toHaveBeenCalledWith('unspecified');
});

test.each([
  ['expo-secure-store', SecureStore, ({ keychain }) => keychain.secureStore],
  ['expo-local-authentication', LocalAuthentication, ({ biometrics }) => biometrics.localAuthentication],
  ['expo-network', Network, ({ network }) => network.networkModule],
])('%s exports every member of its stand-in', (_, realModule, getStandIn) => {
  const memberNames = Object.keys(getStandIn(createTestDevice().controls));

  expect(Object.keys(realModule)).toEqual(expect.arrayContaining(memberNames));
});
