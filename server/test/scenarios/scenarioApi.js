import { afterAll, beforeAll, expect } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { addMember } from '../../src/services/members.js';
import { createSignedInMember, createTestWorkspace } from '../support/fixtures.js';
import { createTestContext } from '../support/testContext.js';

/** Starts an API with one signed-in `user` for the calling test file. `context` and `user` are set before its tests. */
export function setUpScenarioApi() {
  let api;
  const fixture = {
    sendRequest: (method, url, { headers } = fixture.user) => api.inject({ method, url, headers }),
    async getJson(url, user) {
      const response = await fixture.sendRequest('GET', url, user);
      expect(response.statusCode).toBe(200);
      return response.json();
    },
    async createWorkspace() {
      const workspace = await createTestWorkspace(fixture.context);
      await addMember(fixture.context, { workspaceId: workspace.id, email: fixture.user.email });
      return workspace;
    },
  };
  beforeAll(async () => {
    fixture.context = await createTestContext();
    fixture.user = await createSignedInMember(fixture.context);
    api = await buildApi(fixture.context);
  });
  afterAll(async () => {
    await api.close();
    await fixture.context.dispose();
  });
  return fixture;
}
