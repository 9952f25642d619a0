import { runInTransaction } from '../core/database.js';
import { createNotFoundError, OperationError } from '../core/errors.js';
import { toMatchKey } from '../core/matchKey.js';
import { listDimensions, lockDataRange } from '../repositories/periodInputs.js';
import {
  deleteEmptyGroups,
  deleteGrants,
  deleteScenarioRows,
  insertGrants,
  listScenarioGroups,
  listWorkspaceScenarios,
  upsertScenarioGroups,
  upsertScenarios,
} from '../repositories/scenarioAdministration.js';
import { parseDefinition } from '../scenarios/definition.js';
import { addSortOrders } from '../scenarios/sortOrders.js';
import { buildStarterDefinition } from '../scenarios/starterDefinition.js';
import { listMembers } from './members.js';
import { addWidgetRollups } from './periodRollups.js';
import { resolveUser } from './users.js';

export async function createStarterDefinition({ pool }, { workspace }) {
  const dimensions = await listDimensions(pool, { workspaceId: workspace.id });
  return buildStarterDefinition(dimensions.filter((dimension) => dimension.isActive).map(({ name }) => name));
}

/** Creates or updates the scenarios of `definition` by name, and leaves all others. Returns `[{ id, name }]`. */
export function applyScenarios({ pool, clock }, { workspace, definition }) {
  const scope = { workspaceId: workspace.id };
  return runInTransaction(pool, async (client) => {
    await lockDataRange(client, scope);
    const dimensionNames = (await listDimensions(client, scope)).map(({ name }) => name);
    const parsedGroups = parseDefinition(definition, dimensionNames).groups;
    const groups = addSortOrders(parsedGroups, await listScenarioGroups(client, scope));
    const scenarios = addSortOrders(
      groups.flatMap((group) => group.scenarios.map((scenario) => ({ ...scenario, groupKey: group.matchKey }))),
      await listWorkspaceScenarios(client, scope),
    );
    await upsertScenarioGroups(client, { ...scope, groups });
    const appliedScenarios = await upsertScenarios(client, { ...scope, scenarios, updatedAt: clock.now() });
    await deleteEmptyGroups(client, scope);
    await addWidgetRollups(client, workspace.id);
    return appliedScenarios;
  });
}

export async function listScenarios({ pool }, { workspace }) {
  const scenarios = await listWorkspaceScenarios(pool, { workspaceId: workspace.id });
  return scenarios.map(({ matchKey, sortOrder, ...scenario }) => scenario);
}

/** Returns `[{ id, name }]` for the scenario named `scenario`, those in the group named `group`, or `all`. */
export async function resolveScenarios(context, { workspace, scenario, group, all }) {
  if ([scenario, group, all].filter(Boolean).length !== 1) {
    throw new OperationError('invalid_request', 'Pass exactly one of --scenario, --group and --all.');
  }
  const [field, name] = scenario ? ['name', scenario] : ['group', group];
  const scenarios = await listScenarios(context, { workspace });
  const matches = scenarios.filter((candidate) => all || toMatchKey(candidate[field]) === toMatchKey(name));
  if (matches.length === 0) {
    const subject = all ? 'scenarios' : `${scenario ? 'scenario' : 'group'} named "${name}"`;
    throw createNotFoundError(`Workspace "${workspace.name}" has no ${subject}. See "scenario list".`);
  }
  return matches.map((match) => ({ id: match.id, name: match.name }));
}

/** Deletes `scenarios` with their grants and favorites, and the groups that become empty. */
export function deleteScenarios({ pool }, { workspace, scenarios }) {
  const scope = { workspaceId: workspace.id };
  return runInTransaction(pool, async (client) => {
    await lockDataRange(client, scope);
    await deleteScenarioRows(client, { ...scope, scenarioIds: scenarios.map(({ id }) => id) });
    await deleteEmptyGroups(client, scope);
  });
}

async function changeGrants(context, { email, ...selection }, writeGrants) {
  const { workspace } = selection;
  const user = await resolveUser(context, email);
  const members = await listMembers(context, workspace.id);
  if (!members.some((member) => member.userId === user.id)) {
    throw createNotFoundError(`${user.email} is not a member of workspace "${workspace.name}". See "member add".`);
  }
  const scenarios = await resolveScenarios(context, selection);
  const scenarioIds = scenarios.map(({ id }) => id);
  await writeGrants(context.pool, { workspaceId: workspace.id, userId: user.id, scenarioIds });
  return scenarios;
}

/** Grants a member the scenarios that `resolveScenarios` selects for `options`, and returns them. */
export const grantScenarios = (context, options) => changeGrants(context, options, insertGrants);

export const revokeScenarios = (context, options) => changeGrants(context, options, deleteGrants);
