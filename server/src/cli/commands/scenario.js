import { readFile, stat } from 'node:fs/promises';
import { OperationError } from '../../core/errors.js';
import {
  applyScenarios,
  createStarterDefinition,
  deleteScenarios,
  grantScenarios,
  listScenarios,
  resolveScenarios,
  revokeScenarios,
} from '../../services/scenarios.js';
import { EMAIL_OPTION, resolveCallerPath } from '../defineCommand.js';
import { defineWorkspaceCommand } from '../defineWorkspaceCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, YES_OPTION } from '../prompts.js';

const MAX_FILE_MEGABYTES = 10;
const SCENARIO_COLUMNS = {
  Group: (scenario) => scenario.group,
  Scenario: (scenario) => scenario.name,
  Widgets: (scenario) => scenario.widgets.length,
  Grants: (scenario) => scenario.grantedTo.length,
  Id: (scenario) => scenario.id,
};

const describeScenarios = (scenarios) =>
  scenarios.length === 1 ? `scenario "${scenarios[0].name}"` : `${scenarios.length} scenarios`;

async function readDefinition(filePath) {
  try {
    if ((await stat(filePath)).size > MAX_FILE_MEGABYTES * 1e6) throw new Error(`it exceeds ${MAX_FILE_MEGABYTES} MB`);
    // TextDecoder removes a byte-order mark.
    return JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(await readFile(filePath)));
  } catch (error) {
    throw new OperationError('invalid_scenario_file', `Cannot read ${filePath} as JSON: ${error.message}`);
  }
}

const addSelectionOptions = (command) =>
  command
    .option('--scenario <name>', 'one scenario')
    .option('--group <name>', 'every scenario that is now in this group')
    .option('--all', 'every scenario that is now in the workspace');

async function runDelete(context, options) {
  const scenarios = await resolveScenarios(context, options);
  await confirmDeletion(`Delete ${describeScenarios(scenarios)}, with all grants and favorites?`, options);
  await deleteScenarios(context, { workspace: options.workspace, scenarios });
  return scenarios;
}

export function registerScenarioCommands(program) {
  const group = program.command('scenario').description('manage scenarios and who can open them');
  const createGrantCommand = (name, description) =>
    addSelectionOptions(group.command(name).description(description)).requiredOption(...EMAIL_OPTION);

  defineWorkspaceCommand(group.command('init').description("print a starter file for the workspace's dimensions"), {
    run: createStarterDefinition,
    format: (definition) => JSON.stringify(definition, null, 2),
  });

  defineWorkspaceCommand(group.command('apply <file>').description("create or update a file's scenarios by name"), {
    run: async (context, { workspace }, filePath) =>
      applyScenarios(context, { workspace, definition: await readDefinition(resolveCallerPath(filePath)) }),
    format: (scenarios) => `Applied ${describeScenarios(scenarios)}. Users see a new one after "scenario grant".`,
  });

  defineWorkspaceCommand(group.command('list').description("list a workspace's scenarios"), {
    run: listScenarios,
    format: (scenarios) => formatTable(scenarios, SCENARIO_COLUMNS, 'No scenarios. Start with "scenario init".'),
  });

  defineWorkspaceCommand(
    addSelectionOptions(group.command('delete').description('delete scenarios')).option(...YES_OPTION),
    { run: runDelete, format: (scenarios) => `Deleted ${describeScenarios(scenarios)}.` },
  );

  defineWorkspaceCommand(createGrantCommand('grant', 'let a member open scenarios'), {
    run: grantScenarios,
    format: (scenarios, { email }) => `Granted ${describeScenarios(scenarios)} to ${email}.`,
  });

  defineWorkspaceCommand(createGrantCommand('revoke', "end a member's access to scenarios"), {
    run: revokeScenarios,
    format: (scenarios, { email }) => `Revoked ${describeScenarios(scenarios)} from ${email}.`,
  });
}
