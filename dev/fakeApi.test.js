import { sendRequest } from '@daymark/mobile/src/services/http.js';
import { sessionSchema } from '@daymark/server/api/routes/auth';
import { workspaceListSchema } from '@daymark/server/api/routes/workspaces';
import { reportPageSchema, reportSchema } from '@daymark/server/reports/reportSchema';
import { kpiReplySchema, scenarioDetailSchema, scenarioSchema } from '@daymark/server/scenarios/replySchemas';
import { expect, test } from 'vitest';
import { createFakeApi } from './fakeApi.js';
import { CREDENTIAL } from './fakeApiData.js';

const api = createFakeApi();
const { workspaces, scenarios, reports } = api.state;

const callApi = (request) => sendRequest({ apiUrl: 'https://api.test', network: api }, request);
const logIn = async () => (await callApi({ path: '/auth/login', method: 'POST', body: CREDENTIAL })).data;

test('the login and refresh replies pass the schema of the real routes', async () => {
  const session = await logIn();
  const { data } = await callApi({
    path: '/auth/refresh',
    method: 'POST',
    body: { refreshToken: session.refreshToken },
  });

  expect(sessionSchema.safeParse(session).error).toBeUndefined();
  expect(sessionSchema.safeParse(data).error).toBeUndefined();
});

test.each([
  ['/workspaces', {}, workspaceListSchema.nonempty()],
  ['/kpis', {}, kpiReplySchema],
  ['/kpis', { period: '12m' }, kpiReplySchema],
  ['/kpis', { period: '12m', granularity: 'day' }, kpiReplySchema.required()],
  ['/scenarios', {}, scenarioSchema.array().nonempty()],
  [`/scenarios/${scenarios[0].id}`, { period: '7d' }, scenarioDetailSchema],
  ['/reports', {}, reportPageSchema],
  [`/reports/${reports[0].id}`, {}, reportSchema],
])('GET %s %j passes the schema of the real route and requires a token', async (path, params, schema) => {
  const request = { path, params: { ...params, ws: workspaces[0].id } };
  const { data } = await callApi({ ...request, token: (await logIn()).accessToken });

  expect(schema.safeParse(data).error).toBeUndefined();
  expect((await callApi(request)).error.kind).toBe('unauthorized');
});
