import fc from 'fast-check';
import { decodeJwt, UnsecuredJWT } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { signAccessToken } from '../../src/core/accessTokens.js';
import { findCredentials } from '../../src/repositories/users.js';
import { deleteExpiredSessions, startSession } from '../../src/services/sessions.js';
import { deleteUser, disableUser, enableUser, setPassword } from '../../src/services/users.js';
import { createBearerHeaders, createSignedInMember, createTestSession } from '../support/fixtures.js';
import { createTestContext } from '../support/testContext.js';

let context;
let api;
let session;
let clockOffsetMs;

beforeAll(async () => {
  context = await createTestContext({ clock: { now: () => new Date(Date.now() + clockOffsetMs) } });
  api = await buildApi(context);
});

beforeEach(async () => {
  clockOffsetMs = 0;
  session = await createSignedInMember(context);
});

afterAll(async () => {
  await api.close();
  await context.dispose();
});

const postToken = (url, { refreshToken }) => api.inject({ method: 'POST', url, body: { refreshToken } });

const getRefreshStatus = async (tokens) => (await postToken('/auth/refresh', tokens)).statusCode;

const getAccessStatus = async ({ accessToken }) =>
  (await api.inject({ url: '/workspaces', headers: createBearerHeaders(accessToken) })).statusCode;

async function refreshTokens(tokens) {
  const response = await postToken('/auth/refresh', tokens);
  expect(response.statusCode).toBe(200);
  return response.json();
}

/** Moves the timestamps of the session and its refresh tokens `dayCount` days into the past. */
async function ageSession({ accessToken }, dayCount) {
  const values = [decodeJwt(accessToken).sid, `${dayCount} days`];
  await context.pool.query('UPDATE sessions SET last_active_at = last_active_at - $2::interval WHERE id = $1', values);
  await context.pool.query(
    'UPDATE refresh_tokens SET created_at = created_at - $2::interval WHERE session_id = $1',
    values,
  );
}

describe('access tokens', () => {
  test('a token expires after 15 minutes, even when its verification is cached', async () => {
    clockOffsetMs = 13 * 60_000;
    expect(await getAccessStatus(session)).toBe(200);
    clockOffsetMs = 15 * 60_000;
    expect(await getAccessStatus(session)).toBe(401);
    expect(await getAccessStatus(await refreshTokens(session))).toBe(200);
  });

  test('an unsigned token, a token with another key and a refresh token are refused', async () => {
    const claims = decodeJwt(session.accessToken);
    const otherContext = { ...context, config: { jwtSecret: 'x'.repeat(32) } };
    const invalidTokens = [
      new UnsecuredJWT(claims).encode(),
      await signAccessToken(otherContext, { userId: claims.sub, sessionId: claims.sid }),
      session.refreshToken,
    ];
    for (const accessToken of invalidTokens) expect(await getAccessStatus({ accessToken })).toBe(401);
  });
});

describe('refresh', () => {
  test('returns new tokens for the same user', async () => {
    const refreshed = await refreshTokens(session);
    expect(refreshed).toMatchObject({ user: session.user, workspaces: [] });
    expect(refreshed.refreshToken).not.toBe(session.refreshToken);
    expect(refreshed.accessToken).not.toBe(session.accessToken);
  });

  test('after a lost reply the old token works until its successor is used; reuse then revokes the session', async () => {
    const otherSession = await createTestSession(context, session);
    await refreshTokens(session);
    const latest = await refreshTokens(await refreshTokens(session));

    expect(await getRefreshStatus(session)).toBe(401);

    expect([await getAccessStatus(latest), await getRefreshStatus(latest)]).toEqual([401, 401]);
    expect(await getAccessStatus(otherSession)).toBe(200);
  });

  test.each([0, 4])('parallel refreshes all succeed, and the session continues from reply %i', async (index) => {
    const replies = await Promise.all(Array.from({ length: 5 }, () => refreshTokens(session)));
    expect(await getAccessStatus(await refreshTokens(await refreshTokens(replies[index])))).toBe(200);
  });

  test('two successors of one token cannot both continue the session, even in parallel', async () => {
    const successors = [await refreshTokens(session), await refreshTokens(session)];
    expect(await Promise.all(successors.map(getRefreshStatus))).toContain(401);
    expect(await getAccessStatus(session)).toBe(401);
  });

  test('in any order of use, only the latest used token and its successors are valid', async () => {
    const credentials = await findCredentials(context.pool, { email: session.email });
    const property = fc.asyncProperty(fc.array(fc.nat(2), { minLength: 3, maxLength: 8 }), async (offsets) => {
      const issuedTokens = [await startSession(context, credentials)];
      let currentToken = issuedTokens[0];
      let isRevoked = false;
      for (const offset of offsets) {
        const token = issuedTokens.at(-1 - offset) ?? issuedTokens[0];
        isRevoked ||= token !== currentToken && token.parent !== currentToken;
        const response = await postToken('/auth/refresh', token);
        expect(response.statusCode).toBe(isRevoked ? 401 : 200);
        if (!isRevoked) issuedTokens.push({ ...response.json(), parent: token });
        currentToken = token;
      }
    });
    await fc.assert(property, { seed: 1, numRuns: 25 });
  });
});

describe('revocation', () => {
  test('logout needs no access token, takes effect at once, is idempotent and ends one session only', async () => {
    const otherSession = await createTestSession(context, session);
    expect(await getAccessStatus(session)).toBe(200);

    expect((await postToken('/auth/logout', session)).statusCode).toBe(204);

    expect([await getAccessStatus(session), await getRefreshStatus(session)]).toEqual([401, 401]);
    expect((await postToken('/auth/logout', session)).statusCode).toBe(204);
    expect(await getAccessStatus(otherSession)).toBe(200);
  });

  test('logout accepts a superseded refresh token', async () => {
    const latest = await refreshTokens(await refreshTokens(session));
    await postToken('/auth/logout', session);
    expect(await getAccessStatus(latest)).toBe(401);
  });

  test.each([
    ['a new password', (user) => setPassword(context, { user, password: 'new password' })],
    [
      'disabling, even after enabling again',
      (user) => disableUser(context, user.id).then(() => enableUser(context, user.id)),
    ],
    ['deleting the user', (user) => deleteUser(context, user.id)],
  ])('%s revokes the sessions of that user only', async (_, changeUser) => {
    const otherUserSession = await createSignedInMember(context);
    await changeUser(session.user);
    expect([await getAccessStatus(session), await getRefreshStatus(session)]).toEqual([401, 401]);
    expect(await getAccessStatus(otherUserSession)).toBe(200);
  });

  test('a login that verified the old password gets no session after the password changes', async () => {
    const credentials = await findCredentials(context.pool, { email: session.email });
    await setPassword(context, { user: session.user, password: 'new password' });
    expect(await startSession(context, credentials)).toBeNull();
  });
});

describe('expiry', () => {
  test('a session expires after 90 idle days, and a refresh counts as activity', async () => {
    await ageSession(session, 89);
    const refreshed = await refreshTokens(session);
    await ageSession(session, 89);
    expect(await getAccessStatus(refreshed)).toBe(200);
    await ageSession(session, 2);
    expect([await getAccessStatus(refreshed), await getRefreshStatus(refreshed)]).toEqual([401, 401]);
  });

  test('clean-up deletes expired sessions, counters and old superseded tokens, and keeps valid tokens', async () => {
    const countRows = async (source) => (await context.pool.query(`SELECT FROM ${source}`)).rowCount;
    await ageSession(await createTestSession(context, session), 91);
    let latest = session;
    for (let index = 0; index < 4; index += 1) {
      latest = await refreshTokens(latest);
      await ageSession(session, 60);
    }
    await expect(createTestSession(context, { ...session, password: 'incorrect' })).rejects.toThrow();
    await context.pool.query('UPDATE login_counters SET expire = 1');

    expect(await deleteExpiredSessions(context)).toBe(1);

    expect(await countRows('login_counters')).toBe(0);
    expect(await countRows(`refresh_tokens WHERE session_id = '${decodeJwt(session.accessToken).sid}'`)).toBe(3);
    expect(await getRefreshStatus(latest)).toBe(200);
  });
});
