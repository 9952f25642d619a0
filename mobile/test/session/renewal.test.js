import { createErrorResponse } from '../../../dev/fakeApi.js';
import { sendAuthorizedRequest } from '../../src/redux/session/authorizedRequest.js';
import { flushTasks, holdReplies, launchSignedInStore, launchStore, listSnapshotKeys } from '../support/testStore.js';

const MINUTE_MS = 60_000;
const REFRESH_ROUTE = 'POST /auth/refresh';

const fetchWorkspaces = (app) => app.dispatch(sendAuthorizedRequest({ path: '/workspaces' }));

function expireAccessTokens({ api }) {
  for (const session of api.state.sessions) session.accessTokens = [];
}

test('five requests that get 401 together share one refresh', async () => {
  const app = await launchSignedInStore();
  expireAccessTokens(app);

  const results = await Promise.all(Array.from({ length: 5 }, () => fetchWorkspaces(app)));

  expect(results).toEqual(Array(5).fill({ data: app.api.state.workspaces }));
  expect(app.api.countRequests(REFRESH_ROUTE)).toBe(1);
});

test('a 401 that arrives after the refresh is retried without another refresh', async () => {
  const app = await launchSignedInStore();
  expireAccessTokens(app);
  const releaseReplies = holdReplies(app.api, 'GET /kpis');
  const slowRequest = app.fetchKpis();
  await flushTasks();

  await fetchWorkspaces(app);
  await releaseReplies();

  expect((await slowRequest).status).toBe('fulfilled');
  expect(app.api.countRequests(REFRESH_ROUTE)).toBe(1);
});

test.each([0, -525_600, 525_600])(
  'with a clock that is off by %d minutes, the token is renewed just before expiry',
  async (minutes) => {
    const firstLaunch = await launchStore();
    firstLaunch.api.state.clockOffsetMs = minutes * MINUTE_MS;
    const app = await launchSignedInStore(firstLaunch);

    jest.advanceTimersByTime(13 * MINUTE_MS);
    await fetchWorkspaces(app);
    expect(app.api.countRequests(REFRESH_ROUTE)).toBe(0);

    jest.advanceTimersByTime(1.5 * MINUTE_MS);
    await fetchWorkspaces(app);
    await fetchWorkspaces(app);
    expect(app.api.countRequests(REFRESH_ROUTE)).toBe(1);
  },
);

test.each([
  [
    'loses its reply',
    'offline',
    (request, getResponse) => getResponse() && Promise.reject(new Error('Connection reset')),
  ],
  ['times out', 'offline', () => new Promise(() => {})],
  ['gets a 5xx', 'server', () => createErrorResponse(503, 'unavailable')],
  ["gets a proxy's 401", 'server', () => new Response('<html>Log in to the network</html>', { status: 401 })],
])('after a refresh that %s, the user stays signed in with the old token', async (_, expectedKind, getResponse) => {
  const app = await launchSignedInStore();
  const { refreshToken } = app.getSession();
  expireAccessTokens(app);
  app.api.overrides[REFRESH_ROUTE] = getResponse;

  const failedRequest = fetchWorkspaces(app);
  await jest.advanceTimersByTimeAsync(10_100);

  expect((await failedRequest).error.kind).toBe(expectedKind);
  expect(app.getSession().status).toBe('signedIn');
  expect(await app.services.keychain.getToken('refreshToken')).toBe(refreshToken);
  delete app.api.overrides[REFRESH_ROUTE];
  expect(await fetchWorkspaces(app)).toEqual({ data: app.api.state.workspaces });
});

test('a token that is still valid is used when its early renewal gets a 5xx', async () => {
  const app = await launchSignedInStore();
  app.api.overrides[REFRESH_ROUTE] = () => createErrorResponse(500, 'internal');
  jest.advanceTimersByTime(14.5 * MINUTE_MS);

  expect(await fetchWorkspaces(app)).toEqual({ data: app.api.state.workspaces });
});

test('the session outlasts several relaunches, each of which rotates the refresh token', async () => {
  let app = await launchSignedInStore();
  for (let launchIndex = 0; launchIndex < 3; launchIndex += 1) app = await launchStore(app);

  expect(app.getSession().status).toBe('signedIn');
  expect(app.api.countRequests(REFRESH_ROUTE)).toBe(3);
});

test('a revoked session returns to Sign-in, and leaves no token or figure', async () => {
  const app = await launchSignedInStore();
  await app.fetchKpis();
  app.api.state.sessions = [];

  await fetchWorkspaces(app);

  expect(app.getSession()).toMatchObject({ status: 'signedOut', notice: { reason: 'sessionExpired' } });
  expect(await listSnapshotKeys()).toEqual([]);
  expect(app.listKeychainKeys()).toEqual([]);
});
