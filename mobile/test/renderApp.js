import { configure, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { CREDENTIAL } from '../../dev/fakeApiData.js';
import { App } from '../src/root/App.js';
import { createTestDevice } from './support/testDevice.js';

const SAFE_AREA_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

// Fake timers keep animations and cache expiry from outliving a test. Testing Library advances them while it waits.
jest.useFakeTimers();
configure({ asyncUtilTimeout: 5000 });

export async function submitSignIn({ email, password } = CREDENTIAL) {
  fireEvent.changeText(await screen.findByLabelText('Email'), email);
  fireEvent.changeText(screen.getByLabelText('Password'), password);
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
}

/** Renders the whole app on `device` (see support/testDevice.js), signs in if `isSignedIn`, and returns the device. */
export async function renderApp({ isSignedIn = false, device = createTestDevice() } = {}) {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App services={device.services} />
    </SafeAreaProvider>,
  );
  if (isSignedIn) {
    await submitSignIn();
    await screen.findByRole('tab', { name: 'Dashboard' });
  }
  return device;
}
