import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { scenarioSchema } from '../../src/scenarios/replySchemas.js';
import { addMember, removeMember } from '../../src/services/members.js';
import { grantScenarios, revokeScenarios } from '../../src/services/scenarios.js';
import { createSignedInMember } from '../support/fixtures.js';
import { createGrantedScenarios } from '../support/scenarios.js';
import { setUpScenarioApi } from './scenarioApi.js';

const QUOTED_NAME = 'Łódź "50%" \\ <b>';
const fixture = setUpScenarioApi();
let workspace;
let scenario;
let selection;

beforeEach(async () => {
  const { context, user } = fixture;
  workspace = await fixture.createWorkspace();
  [scenario] = await createGrantedScenarios(
    context,
    { workspace, user },
    { Board: ['Merger'], [QUOTED_NAME]: [QUOTED_NAME] },
  );
  selection = { workspace, email: user.email, scenario: scenario.name };
});

const listScenarios = (user) => fixture.getJson(`/scenarios?ws=${workspace.id}`, user);
const listFavoriteNames = async (user) =>
  (await listScenarios(user)).filter(({ isFavorite }) => isFavorite).map(({ name }) => name);

/** Returns the status code and body of every route that takes a scenario id. */
async function requestEveryRoute(scenarioId, query = '') {
  const responses = await Promise.all(
    [
      ['GET', 'scenarios'],
      ['PUT', 'favorites'],
      ['DELETE', 'favorites'],
    ].map(([method, resource]) => fixture.sendRequest(method, `/${resource}/${scenarioId}${query}`)),
  );
  return responses.map(({ statusCode, body }) => ({ statusCode, body }));
}

test('lists granted scenarios in the order of their file', async () => {
  expect(
    scenarioSchema
      .strict()
      .array()
      .parse(await listScenarios()),
  ).toMatchObject([
    { name: 'Merger', group: { name: 'Board', sortOrder: 0 }, widgets: [{ type: 'kpi', metric: 'sales' }] },
    { name: QUOTED_NAME, group: { name: QUOTED_NAME, sortOrder: 1 } },
  ]);
});

test('an ungranted scenario is indistinguishable from an unknown one, also for an admin', async () => {
  await addMember(fixture.context, { workspaceId: workspace.id, email: fixture.user.email, role: 'admin' });
  await revokeScenarios(fixture.context, selection);
  const expected = await requestEveryRoute(randomUUID());
  expect(expected.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404]);
  expect(await requestEveryRoute(scenario.id)).toEqual(expected);
  expect(await requestEveryRoute('malformed')).toEqual(expected);
  expect(JSON.stringify(await listScenarios())).not.toMatch(/Merger|Board/);
});

test('a ws that is not the workspace of the scenario gives 404', async () => {
  const otherWorkspace = await fixture.createWorkspace();
  expect(await requestEveryRoute(scenario.id, `?ws=${otherWorkspace.id}`)).toEqual(
    await requestEveryRoute(randomUUID()),
  );
});

test('starring and unstarring are idempotent and affect only that user', async () => {
  const otherUser = await createSignedInMember(fixture.context, workspace);
  await grantScenarios(fixture.context, { ...selection, email: otherUser.email });
  async function sendTwice(method, user) {
    const send = () => fixture.sendRequest(method, `/favorites/${scenario.id}?ws=${workspace.id}`, user);
    expect((await Promise.all([send(), send()])).map(({ statusCode }) => statusCode)).toEqual([204, 204]);
  }

  await sendTwice('PUT');
  expect([await listFavoriteNames(), await listFavoriteNames(otherUser)]).toEqual([['Merger'], []]);
  expect((await fixture.getJson(`/scenarios/${scenario.id}`)).isFavorite).toBe(true);
  await sendTwice('PUT', otherUser);
  await sendTwice('DELETE');
  expect([await listFavoriteNames(), await listFavoriteNames(otherUser)]).toEqual([[], ['Merger']]);
});

test('a favorite is deleted with its grant', async () => {
  await fixture.sendRequest('PUT', `/favorites/${scenario.id}`);
  await revokeScenarios(fixture.context, selection);
  await grantScenarios(fixture.context, selection);
  expect(await listFavoriteNames()).toEqual([]);
});

test('grants are deleted with their membership', async () => {
  const member = { workspaceId: workspace.id, email: fixture.user.email };
  await removeMember(fixture.context, member);
  await expect(grantScenarios(fixture.context, selection)).rejects.toThrow('is not a member');
  await addMember(fixture.context, member);
  expect(await listScenarios()).toEqual([]);
});
