import { once } from 'node:events';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { createPool } from '../../src/core/database.js';
import { createSignedInMember } from '../support/fixtures.js';
import { createTestContext } from '../support/testContext.js';

let context;
let api;
let baseUrl;

beforeAll(async () => {
  context = await createTestContext();
  api = await buildApi(context);
  api.post('/failure', { config: { authentication: 'none' } }, () => context.pool.query('SELECT secret_column'));
  baseUrl = await api.listen({ host: '127.0.0.1', port: 0 });
});

afterAll(async () => {
  await api.close();
  await context.dispose();
});

const createPost = (body, contentType = 'application/json') => ({
  method: 'POST',
  body,
  headers: { 'content-type': contentType },
});

test.each([
  ['an unknown path', '/unknown', {}, 404, 'not_found'],
  ['an unknown method', '/health', { method: 'DELETE' }, 404, 'not_found'],
  ['a missing token', '/workspaces', {}, 401, 'unauthorized'],
  ['another authorization scheme', '/workspaces', { headers: { authorization: 'Basic YTpi' } }, 401, 'unauthorized'],
  ['a malformed URL', '/push/messages/%E0%A4%A', { method: 'DELETE' }, 400, 'invalid_request'],
  ['malformed JSON', '/auth/login', createPost('{"email":'), 400, 'invalid_request'],
  ['a prototype key', '/auth/refresh', createPost('{"refreshToken":"","__proto__":{}}'), 400, 'invalid_request'],
  ['an empty body', '/auth/login', createPost(''), 400, 'invalid_request'],
  ['a field of the wrong type', '/auth/login', createPost('{"email":1,"password":""}'), 400, 'invalid_request'],
  ['another media type', '/auth/login', createPost('{}', 'text/plain'), 415, 'unsupported_media_type'],
  ['an oversized body', '/auth/login', createPost(`"${'x'.repeat(20_000)}"`), 413, 'request_too_large'],
  ['an oversized id', `/push/messages/${'x'.repeat(500)}`, { method: 'DELETE' }, 414, 'request_too_large'],
  ['an oversized header', '/health', { headers: { cookie: 'x'.repeat(20_000) } }, 431, 'request_too_large'],
])('%s gets an uncacheable { code, message } reply', async (_, path, requestOptions, statusCode, code) => {
  const response = await fetch(baseUrl + path, requestOptions);
  expect(response.status).toBe(statusCode);
  expect(response.headers.get('cache-control')).toBe('no-store');
  expect(await response.json()).toEqual({ code, message: expect.any(String) });
});

test('an unexpected error reveals no details', async () => {
  const response = await fetch(`${baseUrl}/failure`, createPost(''));
  expect([response.status, await response.json()]).toEqual([
    500,
    { code: 'internal_error', message: 'Internal server error' },
  ]);
});

test('the OpenAPI document has the security, body and replies of a route', async () => {
  const { paths } = await (await fetch(`${baseUrl}/openapi.json`)).json();
  const { security, requestBody, responses } = paths['/auth/login'].post;
  expect(security).toEqual([]);
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
  expect(Object.keys(responses)).toEqual(['200', 'default']);
  expect(paths['/workspaces'].get.security).toEqual([{ accessToken: [] }]);
  expect(paths['/push/messages'].get.security).toEqual([{ deviceToken: [] }]);
});

test('a query that exceeds the timeout gives 503, and the next request succeeds', async () => {
  const { headers } = await createSignedInMember(context);
  const pool = createPool({ databaseUrl: context.config.databaseUrl, logger: context.logger, queryTimeoutMs: 200 });
  const timedApi = await buildApi({ ...context, pool });
  const getStatus = async () => (await timedApi.inject({ url: '/workspaces', headers })).statusCode;
  const lockClient = await context.pool.connect();
  await lockClient.query('BEGIN; LOCK TABLE workspaces');

  const blockedStatus = await getStatus();
  lockClient.release(true);

  expect(blockedStatus).toBe(503);
  await expect.poll(getStatus, { timeout: 30_000 }).toBe(200);
  await timedApi.close();
  await pool.end();
});

test('closing completes a request in progress and does not wait for its keep-alive connection', async () => {
  const { email, password } = await createSignedInMember(context);
  const closingApi = await buildApi(context);
  const url = await closingApi.listen({ host: '127.0.0.1', port: 0 });
  const pendingResponse = fetch(`${url}/auth/login`, createPost(JSON.stringify({ email, password })));
  await once(closingApi.server, 'request');

  await closingApi.close();

  expect((await pendingResponse).status).toBe(200);
});
