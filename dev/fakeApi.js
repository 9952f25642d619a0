import { createHmac, randomUUID } from 'node:crypto';
import { DEFAULT_PERIOD } from '@daymark/common/periods';
import { buildKpiReply, buildReport, buildScenario, CREDENTIAL, USER, WORKSPACES } from './fakeApiData.js';

const ACCESS_TOKEN_SECONDS = 900;
const ID_PATTERN = /[\da-f-]{36}/;

/** Returns the reply that the real API sends for a failure. */
export const createErrorResponse = (status, code, headers) =>
  new Response(JSON.stringify({ code, message: code }), { status, headers });

function signAccessToken(nowMs) {
  const iat = Math.floor(nowMs / 1000);
  const content = [{ alg: 'HS256' }, { jti: randomUUID(), iat, exp: iat + ACCESS_TOKEN_SECONDS }]
    .map((part) => Buffer.from(JSON.stringify(part)).toString('base64url'))
    .join('.');
  return `${content}.${createHmac('sha256', 'fake-api-secret').update(content).digest('base64url')}`;
}

// A handler returns the JSON reply, null for 204, undefined for 404, or a Response.
function createAuthHandlers(state) {
  const findSession = (refreshToken) =>
    state.sessions.find(({ refreshTokens }) => refreshTokens.includes(refreshToken));

  function issueTokens(session, usedTokens) {
    const accessToken = signAccessToken(Date.now() + state.clockOffsetMs);
    const refreshToken = randomUUID();
    session.accessTokens.push(accessToken);
    session.refreshTokens = [...usedTokens, refreshToken];
    return { accessToken, refreshToken, user: state.user, workspaces: state.workspaces };
  }

  return {
    'POST /auth/login': ({ body: { email, password } }) => {
      if (email !== state.user.email || password !== state.password) return createErrorResponse(401, 'bad_credentials');
      state.sessions.push({ accessTokens: [] });
      return issueTokens(state.sessions.at(-1), []);
    },
    'POST /auth/refresh': ({ body: { refreshToken } }) => {
      const session = findSession(refreshToken);
      return session ? issueTokens(session, [refreshToken]) : createErrorResponse(401, 'unauthorized');
    },
    'POST /auth/logout': ({ body: { refreshToken } }) => {
      state.sessions = state.sessions.filter((session) => session !== findSession(refreshToken));
      return null;
    },
  };
}

function createDataHandlers(state) {
  const isMember = (workspaceId) => state.workspaces.some(({ id }) => id === workspaceId);
  const findScenario = ({ id }) => state.scenarios.find((scenario) => scenario.id === id);
  const listReports = ({ ws }) =>
    state.reports.filter(({ workspaceId }) => isMember(workspaceId) && (!ws || ws === workspaceId));
  const findReport = ({ id, params }) => listReports(params).find((report) => report.id === id);
  const updateRecord = (record, changes) => record && Object.assign(record, changes) && null;

  return {
    'GET /workspaces': () => state.workspaces,
    'GET /kpis': ({ params: { ws, period = DEFAULT_PERIOD, granularity } }) =>
      isMember(ws) ? buildKpiReply(period, granularity) : undefined,
    'GET /scenarios': ({ params }) => (isMember(params.ws) ? state.scenarios : []),
    'GET /scenarios/:id': (request) => {
      const scenario = findScenario(request);
      const { kpis, ...range } = buildKpiReply(request.params.period ?? DEFAULT_PERIOD);
      const addData = (widget) => ({ ...widget, data: kpis[widget.metric] });
      return scenario && { ...scenario, ...range, widgets: scenario.widgets.map(addData) };
    },
    'PUT /favorites/:id': (request) => updateRecord(findScenario(request), { isFavorite: true }),
    'DELETE /favorites/:id': (request) => updateRecord(findScenario(request), { isFavorite: false }),
    'GET /reports': ({ params }) => {
      const reports = listReports(params);
      const unreadReports = reports.filter(({ isRead }) => !isRead);
      const itemsByFilter = { unread: unreadReports, high: reports.filter(({ importance }) => importance === 'high') };
      return { items: itemsByFilter[params.filter] ?? reports, unreadCount: unreadReports.length, nextCursor: null };
    },
    'GET /reports/:id': findReport,
    'POST /reports/:id/read': (request) => updateRecord(findReport(request), { isRead: true }),
  };
}

/**
 * Returns an in-process backend with one known user, for component tests. Tests can change `state`, read `requests`,
 * and set `overrides[route] = (request, getResponse) => response` to delay or fail a route such as `GET /kpis`.
 */
export function createFakeApi() {
  const state = {
    user: USER,
    password: CREDENTIAL.password,
    workspaces: WORKSPACES.slice(0, 1),
    scenarios: [buildScenario()],
    reports: WORKSPACES.map(buildReport),
    sessions: [],
    clockOffsetMs: 0,
  };
  const requests = [];
  const overrides = {};
  const authHandlers = createAuthHandlers(state);
  const dataHandlers = createDataHandlers(state);

  function handleRequest(request) {
    const isAuthorized = state.sessions.some(({ accessTokens }) => accessTokens.includes(request.token));
    if (!authHandlers[request.route] && !isAuthorized) return createErrorResponse(401, 'unauthorized');
    const reply = (authHandlers[request.route] ?? dataHandlers[request.route])?.(request);
    if (reply === undefined) return createErrorResponse(404, 'not_found');
    if (reply === null) return new Response(null, { status: 204 });
    return reply instanceof Response ? reply : new Response(JSON.stringify(reply));
  }

  function fetch(url, { method, headers, body, signal }) {
    const { pathname, searchParams } = new URL(url);
    const request = {
      route: `${method} ${pathname.replace(ID_PATTERN, ':id')}`,
      id: ID_PATTERN.exec(pathname)?.[0],
      params: Object.fromEntries(searchParams),
      body: body && JSON.parse(body),
      token: headers.Authorization?.replace('Bearer ', ''),
    };
    requests.push(request);
    const getResponse = () => handleRequest(request);
    return new Promise((resolve, reject) => {
      signal.addEventListener('abort', () => reject(new Error('The request was aborted')));
      Promise.resolve(overrides[request.route]?.(request, getResponse) ?? getResponse()).then(resolve, reject);
    });
  }

  const countRequests = (route) => requests.filter((request) => request.route === route).length;
  return { fetch, state, requests, overrides, countRequests };
}
