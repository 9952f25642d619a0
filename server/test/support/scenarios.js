import { applyScenarios, grantScenarios } from '../../src/services/scenarios.js';

const DEFAULT_WIDGETS = [{ type: 'kpi', metric: 'sales' }];

/** Returns a scenario file. `groups` maps each group name to its scenarios, each a name or `{ name, widgets }`. */
export const buildDefinition = (groups) => ({
  groups: Object.entries(groups).map(([name, scenarios]) => ({
    name,
    scenarios: scenarios.map((item) => (typeof item === 'string' ? { name: item, widgets: DEFAULT_WIDGETS } : item)),
  })),
});

/** Applies `buildDefinition(groups)` and grants every scenario of `workspace` to `user`. Returns `[{ id, name }]`. */
export async function createGrantedScenarios(context, { workspace, user }, groups) {
  const scenarios = await applyScenarios(context, { workspace, definition: buildDefinition(groups) });
  await grantScenarios(context, { workspace, email: user.email, all: true });
  return scenarios;
}
