import { decodeJwt } from 'jose';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { disableUser, setPassword } from '../../src/services/users.js';
import { createTestUser, createTestWorkspace } from '../support/fixtures.js';
import { createTestContext } from '../support/testContext.js';

// The real Argon2 runs; the wrapper only counts the calls.
const argon2Usage = vi.hoisted(() => ({ callCount: 0, activeCount: 0, maxActiveCount: 0 }));
vi.mock('@node-rs/argon2', async (importOriginal) => {
  const { hash, verify } = await importOriginal();
  function countCalls(operation) {
    return (...args) => {
      argon2Usage.callCount += 1;
      argon2Usage.activeCount += 1;
      argon2Usage.maxActiveCount = Math.max(argon2Usage.maxActiveCount, argon2Usage.activeCount);
      return operation(...args).finally(() => (argon2Usage.activeCount -= 1));
    };
  }
  return { hash: countCalls(hash), verify: countCalls(verify) };
});

const PROXY_ADDRESS = '192.0.2.200';

let context;
let api;
let user;

beforeAll(async () => {
  context = await createTestContext({ environment: { TRUST_PROXY: PROXY_ADDRESS } });
  api = await buildApi(context);
});

beforeEach(async () => {
  await context.pool.query('DELETE FROM login_counters');
  user = await createTestUser(context);
});

afterAll(async () => {
  await api.close();
  await context.dispose();
});

function postLogin({ remoteAddress = '192.0.2.1', forwardedFor, ...body } = {}) {
  return api.inject({
    method: 'POST',
    url: '/auth/login',
    remoteAddress,
    headers: forwardedFor && { 'x-forwarded-for': forwardedFor },
    body: { email: user.email, password: user.password, ...body },
  });
}

const getLoginStatus = async (options) => (await postLogin(options)).statusCode;

/** Sends wrong passwords in parallel and returns how many were checked, as opposed to rate-limited. */
async function sendGuesses(guessCount, getOptions = () => ({})) {
  const statusCodes = await Promise.all(
    Array.from({ length: guessCount }, (_, index) =>
      getLoginStatus({ password: `guess ${index}`, ...getOptions(index) }),
    ),
  );
  expect(statusCodes.filter((statusCode) => statusCode !== 401 && statusCode !== 429)).toEqual([]);
  return statusCodes.filter((statusCode) => statusCode === 401).length;
}

describe('credentials', () => {
  test('a login returns the user, the workspaces and a 15-minute access token', async () => {
    const { dataStartDate, dataEndDate, ...workspace } = await createTestWorkspace(context, { currency: 'EUR' });
    await createTestWorkspace(context);
    user = await createTestUser(context, workspace);

    const session = (await postLogin({ email: `  ${user.email.toUpperCase()} ` })).json();

    expect(session.user).toEqual({ id: user.id, email: user.email, displayName: user.displayName });
    expect(session.workspaces).toEqual([workspace]);
    const { iat, exp } = decodeJwt(session.accessToken);
    expect(exp - iat).toBe(900);
  });

  test('a user without memberships gets an empty workspace list', async () => {
    expect((await postLogin()).json().workspaces).toEqual([]);
  });

  test('the database holds an Argon2id hash, and neither the password nor the refresh token', async () => {
    const { refreshToken } = (await postLogin()).json();
    const { rows } = await context.pool.query(
      `SELECT password_hash, token_hash = sha256($2) AS is_digest
       FROM users JOIN sessions ON user_id = users.id JOIN refresh_tokens ON session_id = sessions.id
       WHERE users.id = $1`,
      [user.id, Buffer.from(refreshToken)],
    );
    expect(rows).toEqual([
      { password_hash: expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/), is_digest: true },
    ]);
  });

  test('a password matches in any Unicode normalization, but only with its case and spaces', async () => {
    await setPassword(context, { user, password: ' Contraseña ' });
    expect(await getLoginStatus({ password: ' Contrasen\u0303a ' })).toBe(200);
    expect(await getLoginStatus({ password: 'Contraseña' })).toBe(401);
    expect(await getLoginStatus({ password: ' contraseña ' })).toBe(401);
  });

  test('a wrong password, an unknown address and a disabled user get the same reply for the same work', async () => {
    const disabledUser = await createTestUser(context);
    await disableUser(context, disabledUser.id);
    async function traceLogin(credentials) {
      const querySpy = vi.spyOn(context.pool, 'query');
      argon2Usage.callCount = 0;
      const { statusCode, headers, body } = await postLogin(credentials);
      const statements = querySpy.mock.calls.map(([query]) => query.text ?? query);
      querySpy.mockRestore();
      return { statusCode, headerNames: Object.keys(headers), body, statements, hashCount: argon2Usage.callCount };
    }

    const expectedTrace = await traceLogin({ password: 'incorrect' });

    expect(expectedTrace).toMatchObject({ statusCode: 401, hashCount: 1 });
    expect(JSON.parse(expectedTrace.body).code).toBe('bad_credentials');
    expect(await traceLogin({ email: 'unknown@example.com' })).toEqual(expectedTrace);
    expect(await traceLogin({ email: disabledUser.email, password: disabledUser.password })).toEqual(expectedTrace);
  });

  test('a burst of correct logins succeeds and leaves half of the thread pool free', async () => {
    argon2Usage.maxActiveCount = 0;
    const statusCodes = await Promise.all(Array.from({ length: 16 }, () => getLoginStatus()));
    expect(new Set(statusCodes)).toEqual(new Set([200]));
    expect(argon2Usage.maxActiveCount).toBeLessThanOrEqual(2);
  });
});

describe('rate limits', () => {
  test('ten of any number of parallel guesses are checked, then even the correct password is rate-limited', async () => {
    expect(await sendGuesses(40, (index) => ({ email: ' '.repeat(index) + user.email }))).toBe(10);

    const response = await postLogin();
    expect([response.statusCode, response.json().code]).toEqual([429, 'rate_limited']);
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(800);

    await context.pool.query('UPDATE login_counters SET expire = expire - 900000');
    expect(await getLoginStatus()).toBe(200);
  });

  test('an unknown address has the same limit', async () => {
    expect(await sendGuesses(12, () => ({ email: 'unknown@example.com' }))).toBe(10);
  });

  test('failures from one address block neither another address, nor a known device, nor another user', async () => {
    const { email, password } = await createTestUser(context);
    await postLogin({ deviceId: 'phone' });

    expect(await sendGuesses(15, (index) => ({ deviceId: `invented ${index}` }))).toBe(10);

    expect(await getLoginStatus({ remoteAddress: '192.0.2.2' })).toBe(200);
    expect(await getLoginStatus({ deviceId: 'phone' })).toBe(200);
    expect(await getLoginStatus({ email, password, deviceId: 'other phone' })).toBe(200);
    expect(await getLoginStatus({ deviceId: 'other phone' })).toBe(429);
  });

  test('a known device has one limit across addresses', async () => {
    await postLogin({ deviceId: 'phone' });
    expect(await sendGuesses(12, (index) => ({ deviceId: 'phone', remoteAddress: `192.0.2.${index}` }))).toBe(10);
  });

  test('X-Forwarded-For counts only as written by a trusted proxy', async () => {
    expect(await sendGuesses(12, (index) => ({ forwardedFor: `198.51.100.${index}` }))).toBe(10);
    expect(await getLoginStatus({ remoteAddress: PROXY_ADDRESS, forwardedFor: '198.51.100.1, 192.0.2.1' })).toBe(429);
    expect(await getLoginStatus({ remoteAddress: '::ffff:192.0.2.1' })).toBe(429);
    expect(await getLoginStatus({ remoteAddress: PROXY_ADDRESS, forwardedFor: '198.51.100.1' })).toBe(200);
  });

  test('the addresses of one IPv6 /64 share a limit', async () => {
    expect(await sendGuesses(12, (index) => ({ remoteAddress: `2001:db8:0:1::${index}` }))).toBe(10);
    expect(await getLoginStatus({ remoteAddress: '2001:db8:0:2::1' })).toBe(200);
  });

  test.each([
    ['from many addresses', (index) => ({ remoteAddress: `198.51.100.${index}` })],
    ['at many accounts', (index) => ({ email: `user-${index}@example.com` })],
  ])('50 guesses %s reduce the limit to three and lock nobody out', async (_, getOptions) => {
    await sendGuesses(50, getOptions);
    expect(await getLoginStatus()).toBe(200);
    expect(await sendGuesses(10)).toBe(3);
  });

  test('a new password lifts the block', async () => {
    await sendGuesses(11);
    await setPassword(context, { user, password: 'new password' });
    expect(await getLoginStatus({ password: 'new password' })).toBe(200);
  });
});
