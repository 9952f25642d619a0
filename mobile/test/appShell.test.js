import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState, StatusBar } from 'react-native';
import { createErrorResponse } from '../../dev/fakeApi.js';
import { buildKpiReply } from '../../dev/fakeApiData.js';
import { renderApp } from './renderApp.js';
import { createTestDevice } from './support/testDevice.js';
import { holdReplies, listSnapshotKeys } from './support/testStore.js';

const OFFLINE_BANNER = /^Offline — showing data from/;

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));
const findSalesCard = () => screen.findByLabelText(/^Sales, /);

async function openTab(name) {
  fireEvent.press(screen.getByRole('tab', { name }));
  await advanceTime(100);
}

const setAppState = (appState) =>
  act(async () => {
    AppState.currentState = appState;
    for (const [, listener] of AppState.addEventListener.mock.calls) listener(appState);
  });

/** Loads the Dashboard, closes the app, and returns the device for its next launch. */
async function createDeviceWithSnapshot() {
  const device = await renderApp({ isSignedIn: true });
  await findSalesCard();
  await advanceTime(100);
  screen.unmount();
  AppState.addEventListener.mockClear();
  return createTestDevice(device);
}

test('a launch draws the snapshot before any reply, reports offline after 10 s, and recovers by itself', async () => {
  const device = await createDeviceWithSnapshot();
  device.api.overrides['POST /auth/refresh'] = () => new Promise(() => {});
  await renderApp({ device });

  expect(await findSalesCard()).toBeOnTheScreen();
  expect(screen.queryByText(OFFLINE_BANNER)).toBeNull();

  await advanceTime(10_000);
  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();

  delete device.api.overrides['POST /auth/refresh'];
  await advanceTime(15_000);
  await waitFor(() => expect(screen.queryByText(OFFLINE_BANNER)).toBeNull());
});

test('a start in the background shows nothing and sends nothing until the app becomes active', async () => {
  const device = await createDeviceWithSnapshot();
  const previousRequestCount = device.api.requests.length;
  await setAppState('background');
  await renderApp({ device });

  await advanceTime(1000);
  expect(device.api.requests).toHaveLength(previousRequestCount);
  expect(device.controls.appearance.state.get().isSplashScreenVisible).toBe(true);

  await setAppState('active');
  expect(await findSalesCard()).toBeOnTheScreen();
  expect(device.controls.appearance.state.get().isSplashScreenVisible).toBe(false);
});

test('the Dark theme reaches the status bar, the keyboard and the system views', async () => {
  const { controls } = await renderApp({ isSignedIn: true });
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('dark-content');

  fireEvent.press(await screen.findByText('Dark'));
  fireEvent.press(screen.getByLabelText('Biometric sign-in'));

  expect(await screen.findByLabelText('Password')).toHaveProp('keyboardAppearance', 'dark');
  expect(screen.UNSAFE_getByType(StatusBar).props.barStyle).toBe('light-content');
  expect(controls.appearance.state.get().scheme).toBe('dark');
});

test('a return to the foreground refreshes, and a 5xx keeps the content and offers a retry', async () => {
  const { api } = await renderApp({ isSignedIn: true });
  await findSalesCard();
  api.overrides['GET /kpis'] = () => createErrorResponse(500, 'internal');

  await setAppState('background');
  await setAppState('active');
  const retryButton = await screen.findByText('Try again');
  expect(await findSalesCard()).toBeOnTheScreen();

  delete api.overrides['GET /kpis'];
  fireEvent.press(retryButton);
  await waitFor(() => expect(screen.queryByText('Try again')).toBeNull());
});

test('a return to a tab fetches its figures again, which also clears its error', async () => {
  const { api } = await renderApp({ isSignedIn: true });
  async function returnToDashboard() {
    await openTab('Account');
    await openTab('Dashboard');
  }
  await findSalesCard();
  expect(api.countRequests('GET /kpis')).toBe(1);

  api.overrides['GET /kpis'] = () => createErrorResponse(500, 'internal');
  await returnToDashboard();
  expect(await screen.findByText('Try again')).toBeOnTheScreen();

  const reply = buildKpiReply('30d');
  reply.kpis.sales.value = 31_000;
  api.overrides['GET /kpis'] = () => new Response(JSON.stringify(reply));
  await returnToDashboard();
  expect(await screen.findByText('$31.0K')).toBeOnTheScreen();
  expect(screen.queryByText('Try again')).toBeNull();
});

test('neither the Undo toast nor the failure of a pending star shows after a sign-out', async () => {
  const device = createTestDevice();
  device.api.state.scenarios[0].isFavorite = true;
  await renderApp({ isSignedIn: true, device });
  await openTab('Scenarios');
  const releaseReplies = holdReplies(device.api, 'DELETE /favorites/:id');
  fireEvent.press(await screen.findByLabelText('Unstar Total sales'));
  await openTab('Account');
  expect(screen.getByText('Undo')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Sign out'));
  await act(releaseReplies);

  expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  expect(screen.queryByText(/favorites/)).toBeNull();
});

test('a reply that cannot be rendered shows a retry and does not stay in the cache', async () => {
  const errorSpy = jest.spyOn(console, 'error').mockImplementation(() => {});
  const device = await createDeviceWithSnapshot();
  device.api.overrides['GET /reports'] = () => new Response('{"items":[null]}');
  device.api.overrides['GET /kpis'] = () => new Response('{"hasData":true}');
  await renderApp({ device });

  expect(await screen.findByText('Daymark couldn’t show this screen.')).toBeOnTheScreen();
  expect(await listSnapshotKeys()).toEqual([]);

  delete device.api.overrides['GET /reports'];
  delete device.api.overrides['GET /kpis'];
  fireEvent.press(screen.getByText('Try again'));
  expect(await findSalesCard()).toBeOnTheScreen();
  errorSpy.mockRestore();
});

test('a sensor that cannot protect a key gets an explanation in place of the biometric switch', async () => {
  const { controls } = await renderApp({ isSignedIn: true });
  controls.biometrics.sensor.set({ enrolment: 'weak' });

  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));

  expect(await screen.findByText(/^Set up a face or fingerprint/)).toBeOnTheScreen();
  expect(screen.queryByRole('switch', { name: 'Biometric sign-in' })).toBeNull();
});
