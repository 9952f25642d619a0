import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { errorSchema } from '../../src/api/errorReplies.js';
import { removeMember } from '../../src/services/members.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { revokeSession } from '../../src/services/sessions.js';
import { createBearerHeaders } from '../support/fixtures.js';
import { createGrantedMember, createPopulatedWorkspace } from '../support/populatedWorkspace.js';
import { createTestContext } from '../support/testContext.js';

// `token` is the caller's token that the route takes; a route without one is public. `id` names the resource in the
// path. `status` is what a member gets. `outsider` is what a non-member gets: 404, or the body of a successful reply.
const ACCESS_TABLE = {
  'GET /health': { status: 200 },
  'GET /ready': { status: 200 },
  'GET /openapi.json': { status: 200 },
  'GET /report/*': { id: 'reportId', status: 200 },
  'GET /.well-known/apple-app-site-association': { status: 404 },
  'GET /.well-known/assetlinks.json': { status: 404 },
  'POST /auth/login': { getBody: ({ email, password }) => ({ email, password }), status: 200 },
  'POST /auth/refresh': { getBody: ({ refreshToken }) => ({ refreshToken }), status: 200 },
  'POST /auth/logout': { getBody: () => ({ refreshToken: 'unknown' }), status: 204 },
  'GET /workspaces': { token: 'accessToken', status: 200, outsider: expect.any(Array) },
  'GET /kpis': { token: 'accessToken', status: 200, outsider: 404 },
  'GET /scenarios': { token: 'accessToken', status: 200, outsider: [] },
  'GET /scenarios/:id': { token: 'accessToken', id: 'scenarioId', status: 200, outsider: 404 },
  'PUT /favorites/:scenarioId': { token: 'accessToken', id: 'scenarioId', status: 204, outsider: 404 },
  'DELETE /favorites/:scenarioId': { token: 'accessToken', id: 'scenarioId', status: 204, outsider: 404 },
  'GET /reports': { token: 'accessToken', status: 200, outsider: { items: [], unreadCount: 0, nextCursor: null } },
  'GET /reports/:id': { token: 'accessToken', id: 'reportId', status: 200, outsider: 404 },
  'POST /reports/:id/read': { token: 'accessToken', id: 'reportId', status: 204, outsider: 404 },
  'PUT /push/registration': {
    token: 'accessToken',
    getBody: () => ({ deviceId: randomUUID(), enabled: true }),
    status: 200,
    outsider: { deviceToken: expect.any(String) },
  },
  'GET /push/messages': { token: 'deviceToken', status: 200, outsider: [] },
  'DELETE /push/messages/:id': { token: 'deviceToken', id: 'messageId', status: 204, outsider: null },
};

const routesByName = new Map();
let context;
let api;
let ids;
let member;
let callers;

/** Returns `{ status, body }`, after checking that the body has exactly the fields of the route's response schema. */
async function callRoute(routeName, caller, { ws = ids.workspaceId, pathId, token } = {}) {
  const entry = ACCESS_TABLE[routeName];
  const { method, url, schema } = routesByName.get(routeName);
  const bearerToken = token ?? caller[entry.token];
  const response = await api.inject({
    method,
    url: url.replace(/:\w+|\*/, pathId ?? ids[entry.id]),
    query: { timeoutSeconds: '0', ...(ws && { ws }) },
    headers: bearerToken && createBearerHeaders(bearerToken),
    body: entry.getBody?.(caller),
  });
  const status = response.statusCode;
  expect(response.headers['cache-control']).toBe('no-store');
  if (schema.hide) return { status, body: response.body };
  const body = response.body ? response.json() : null;
  expect((status >= 400 ? errorSchema : schema.response[status]).parse(body)).toEqual(body);
  return { status, body };
}

async function countWorkspaceRecords() {
  const { rows } = await context.pool.query(
    'SELECT (SELECT count(*) FROM favorites) AS favorites, (SELECT count(*) FROM report_reads) AS reads, count(*) FROM push_messages',
  );
  return rows;
}

beforeAll(async () => {
  context = await createTestContext();
  subscribe('fastify.initialization', ({ fastify }) =>
    fastify.addHook('onRoute', (route) => {
      // Fastify derives a HEAD route from each GET route.
      if (route.method !== 'HEAD') routesByName.set(`${route.method} ${route.url}`, route);
    }),
  );
  api = await buildApi(context);

  const workspace = await createPopulatedWorkspace(context);
  member = await createGrantedMember(context, workspace);
  callers = {
    foreignUser: await createGrantedMember(context, await createPopulatedWorkspace(context)),
    removedMember: await createGrantedMember(context, workspace),
    revokedSession: await createGrantedMember(context, workspace),
    expiredSession: await createGrantedMember(context, workspace),
  };
  const report = await generateReport(context, { workspace });
  ids = { workspaceId: workspace.id, scenarioId: workspace.scenarioId, reportId: report.id };
  ids.messageId = (await callRoute('GET /push/messages', member)).body[0].id;

  // Access is lost only after the API has cached each token.
  for (const caller of Object.values(callers)) await callRoute('GET /workspaces', caller);
  await removeMember(context, { workspaceId: workspace.id, email: callers.removedMember.email });
  await revokeSession(context, callers.revokedSession);
  await context.pool.query("UPDATE sessions SET last_active_at = now() - interval '91 days' WHERE user_id = $1", [
    callers.expiredSession.user.id,
  ]);
});

afterAll(async () => {
  await api.close();
  await context.dispose();
});

test('ACCESS_TABLE has every route', () => {
  expect(Object.keys(ACCESS_TABLE).sort()).toEqual([...routesByName.keys()].sort());
});

const tableEntries = Object.entries(ACCESS_TABLE);

describe.each(tableEntries.filter(([, entry]) => !entry.token))('%s', (routeName, entry) => {
  test.each(['foreignUser', 'removedMember'])(
    'needs no token and does not name the workspace to a %s',
    async (callerName) => {
      const { status, body } = await callRoute(routeName, callers[callerName]);
      expect(status).toBe(entry.status);
      expect(JSON.stringify(body)).not.toContain(member.workspaces[0].name);
    },
  );
});

describe.each(tableEntries.filter(([, entry]) => entry.token))('%s', (routeName, entry) => {
  test('refuses a missing token, another kind of token, and a revoked or expired session', async () => {
    const otherToken = entry.token === 'accessToken' ? member.deviceToken : member.accessToken;
    const replies = [
      await callRoute(routeName, {}),
      await callRoute(routeName, member, { token: otherToken }),
      await callRoute(routeName, member, { token: member.refreshToken }),
      await callRoute(routeName, callers.revokedSession),
      await callRoute(routeName, callers.expiredSession),
    ];
    expect(replies.map((reply) => reply.status)).toEqual([401, 401, 401, 401, 401]);
  });

  test.each(['foreignUser', 'removedMember'])('reveals and changes nothing for a %s', async (callerName) => {
    const recordCounts = await countWorkspaceRecords();
    const reply = await callRoute(routeName, callers[callerName]);

    expect(reply.status === 404 ? 404 : reply.body).toEqual(entry.outsider);
    expect(JSON.stringify(reply.body)).not.toContain(ids.workspaceId);
    if (entry.id) {
      const equivalentRequests = [{ pathId: randomUUID() }, { ws: null }, { ws: callers.foreignUser.workspaces[0].id }];
      for (const options of equivalentRequests)
        expect(await callRoute(routeName, callers[callerName], options)).toEqual(reply);
    }
    expect(await countWorkspaceRecords()).toEqual(recordCounts);
  });

  test('serves a member', async () => {
    // A read report would suppress the member's push message.
    onTestFinished(() => context.pool.query('DELETE FROM report_reads'));
    const { status, body } = await callRoute(routeName, member);
    expect(status).toBe(entry.status);
    expect(body?.items ?? body).not.toEqual([]);
  });
});
