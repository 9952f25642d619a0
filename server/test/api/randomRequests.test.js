import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, onTestFinished, test } from 'vitest';
import { buildApi } from '../../src/api/buildApi.js';
import { errorSchema } from '../../src/api/errorReplies.js';
import { generateReport } from '../../src/services/reportGeneration.js';
import { createSignedInMember } from '../support/fixtures.js';
import { createGrantedMember, createPopulatedWorkspace } from '../support/populatedWorkspace.js';
import { createTestContext } from '../support/testContext.js';
import { createRequestArbitrary } from './requestArbitraries.js';

const REQUESTS_PER_OPERATION = 150;

async function createKnownValues(context) {
  const workspace = await createPopulatedWorkspace(context);
  const member = await createGrantedMember(context, workspace);
  const report = await generateReport(context, { workspace });
  // The auth routes get another user, since they revoke its session.
  const { email, password, refreshToken } = await createSignedInMember(context);
  return {
    accessToken: [member.accessToken],
    deviceToken: [member.deviceToken],
    email: [email],
    password: [password],
    refreshToken: [refreshToken],
    ws: [workspace.id, workspace.id.toUpperCase(), randomUUID()],
    id: [report.id, workspace.scenarioId],
    scenarioId: [workspace.scenarioId, randomUUID()],
    timeoutSeconds: [0, 0.001],
  };
}

test('random and malformed requests to every OpenAPI operation never cause a server error', async () => {
  const context = await createTestContext({ environment: { TRUST_PROXY: 'loopback' } });
  const api = await buildApi(context);
  // Long polls are validated as sent, but do not wait.
  api.addHook('preHandler', async (request) => void (request.query.timeoutSeconds = 0));
  onTestFinished(() => api.close().then(context.dispose));
  const knownValues = await createKnownValues(context);
  const { paths } = (await api.inject('/openapi.json')).json();
  const operations = Object.entries(paths).flatMap(([pathTemplate, pathItem]) =>
    Object.entries(pathItem).map(([method, operation]) => ({ method, pathTemplate, operation })),
  );

  for (const operation of operations) {
    let successCount = 0;
    const property = fc.asyncProperty(createRequestArbitrary(operation, knownValues), async (request) => {
      const response = await api.inject(request);
      expect(response.statusCode).toBeLessThan(500);
      if (response.statusCode >= 400) errorSchema.strict().parse(response.json());
      else successCount += 1;
    });
    await fc.assert(property, { seed: 1, numRuns: REQUESTS_PER_OPERATION });
    expect(successCount, `successful requests to ${operation.method} ${operation.pathTemplate}`).toBeGreaterThan(0);
  }
});
