import { addDays } from '@daymark/common/calendar';
import { registerDevice } from '../../src/services/push.js';
import { applyScenarios, createStarterDefinition, grantScenarios } from '../../src/services/scenarios.js';
import { verifyAccessToken } from '../../src/core/accessTokens.js';
import { createSignedInMember, createTestWorkspace } from './fixtures.js';
import { importRows } from './importRows.js';

/** Imports two weeks that end on a Sunday, with a rise of 50%: exactly one report, a high one, is then due. */
export function importHighWeek(context, workspace) {
  const rows = Array.from({ length: 14 }, (_, dayIndex) =>
    ['East', 'West'].map((Region) => {
      const sales = Region === 'West' && dayIndex >= 7 ? 2000 : 1000;
      return { date: addDays('2024-03-04', dayIndex), sales, cost: sales * 0.6, orders: sales / 50, Region };
    }),
  );
  return importRows(context, workspace, rows.flat());
}

/** Returns a workspace that has `importHighWeek` data and the starter scenarios, with `scenarioId` set to one of them. */
export async function createPopulatedWorkspace(context) {
  const workspace = await createTestWorkspace(context);
  await importHighWeek(context, workspace);
  const definition = await createStarterDefinition(context, { workspace });
  const scenarios = await applyScenarios(context, { workspace, definition });
  return { ...workspace, scenarioId: scenarios.at(-1).id };
}

/** Returns a signed-in member with notifications on, and the `deviceToken`. */
export async function createNotifiedMember(context, workspace) {
  const member = await createSignedInMember(context, workspace);
  const { sessionId } = await verifyAccessToken(context, member.accessToken);
  return { ...member, ...(await registerDevice(context, { sessionId, deviceId: sessionId, enabled: true })) };
}

/** Returns a `createNotifiedMember` result who is also granted every scenario. */
export async function createGrantedMember(context, workspace) {
  const member = await createNotifiedMember(context, workspace);
  await grantScenarios(context, { workspace, email: member.email, all: true });
  return member;
}
