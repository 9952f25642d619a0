import { fireEvent, screen } from '@testing-library/react-native';
import { createErrorResponse } from '../../dev/fakeApi.js';
import { CREDENTIAL, WORKSPACES } from '../../dev/fakeApiData.js';
import { renderApp, submitSignIn } from './renderApp.js';

test.each([
  [{ email: '', password: 'secret' }, 'Enter your email address'],
  [{ email: 'casey@example', password: 'secret' }, 'Enter a valid email address'],
  [{ email: CREDENTIAL.email, password: '' }, 'Enter your password'],
])('%j is rejected without a request', async (credential, expectedMessage) => {
  const { api } = await renderApp();
  await submitSignIn(credential);

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(api.requests).toEqual([]);
});

test.each([
  ['Email or password incorrect', () => createErrorResponse(401, 'bad_credentials')],
  ['No connection. Try again', () => Promise.reject(new Error('Network request failed'))],
  [
    'Too many attempts. Try again in a minute.',
    () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '20' }),
  ],
  [
    'Too many attempts. Try again in 15 minutes.',
    () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '841' }),
  ],
  ['The server couldn’t answer. Please try again in a moment.', () => createErrorResponse(503, 'unavailable')],
])('a failed login shows "%s" and keeps the typed text', async (expectedMessage, getResponse) => {
  const { api } = await renderApp();
  api.overrides['POST /auth/login'] = getResponse;
  await submitSignIn();

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue(CREDENTIAL.email);
  expect(screen.getByLabelText('Password')).toHaveDisplayValue(CREDENTIAL.password);
});

test('the email address is normalized and the password is sent as typed', async () => {
  const { api } = await renderApp();
  api.state.password = ' Spaced Password ';
  await submitSignIn({ email: ' Casey@Example.com ', password: api.state.password });

  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});

test('a user with several workspaces chooses one before the tabs show', async () => {
  const { api } = await renderApp();
  api.state.workspaces = WORKSPACES;
  await submitSignIn();

  const row = await screen.findByRole('radio', { name: /South/ });
  expect(screen.queryByRole('tab')).toBeNull();
  fireEvent.press(row);
  expect(await screen.findByRole('tab', { name: 'Dashboard' })).toBeSelected();
});
