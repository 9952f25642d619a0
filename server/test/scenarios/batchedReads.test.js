import { expect, test, vi } from 'vitest';
import { generateReport } from '../../src/services/reportGeneration.js';
import { revokeSession } from '../../src/services/sessions.js';
import { createGrantedMember, createPopulatedWorkspace } from '../support/populatedWorkspace.js';
import { setUpScenarioApi } from './scenarioApi.js';

const fixture = setUpScenarioApi();

async function createTenant(context) {
  const workspace = await createPopulatedWorkspace(context);
  const report = await generateReport(context, { workspace });
  const query = `ws=${workspace.id}`;
  const urls = [
    ...['7d', '30d'].map((period) => `/kpis?${query}&period=${period}`),
    `/scenarios?${query}`,
    `/scenarios/${workspace.scenarioId}`,
    `/reports?${query}`,
    `/reports?${query}&cursor=9999999999999_${report.id}`,
    `/reports/${report.id}?${query}`,
  ];
  return { workspace, urls, member: await createGrantedMember(context, workspace) };
}

test('concurrent reads share queries, and each gets the reply that it gets alone', async () => {
  const { context } = fixture;
  const tenants = [await createTenant(context), await createTenant(context)];
  const revokedMember = await createGrantedMember(context, tenants[0].workspace);
  await revokeSession(context, revokedMember);
  const members = [tenants[0].member, revokedMember, tenants[1].member];
  const urls = [...tenants.flatMap((tenant) => tenant.urls), '/kpis?ws=%22,NULL', '/scenarios/%7B', '/reports/%00'];
  const requests = urls.flatMap((url) => members.map((member) => ({ url, member })));
  async function getReply({ url, member }) {
    const { statusCode, body } = await fixture.sendRequest('GET', url, member);
    return { statusCode, body };
  }

  const expectedReplies = [];
  for (const request of requests) expectedReplies.push(await getReply(request));
  expect(new Set(expectedReplies.map(({ statusCode }) => statusCode))).toEqual(new Set([200, 401, 404]));

  const querySpy = vi.spyOn(context.pool, 'query');
  expect(await Promise.all(requests.map(getReply))).toEqual(expectedReplies);
  expect(querySpy.mock.calls.length).toBeLessThan(requests.length / 2);
});
