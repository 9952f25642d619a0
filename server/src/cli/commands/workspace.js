import { OperationError } from '../../core/errors.js';
import { createWorkspace, deleteWorkspace, listWorkspaces, updateWorkspace } from '../../services/workspaces.js';
import { defineCommand } from '../defineCommand.js';
import { defineWorkspaceCommand } from '../defineWorkspaceCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, YES_OPTION } from '../prompts.js';

const NAME_OPTION = ['--name <name>', 'the name that users see; unique, ignoring case'];
const COMPANY_OPTION = ['--company <name>', "the company's name"];
const CURRENCY_OPTION = ['--currency <code>', 'ISO 4217 code; USD for a new workspace'];
const TIME_ZONE_OPTION = ['--time-zone <name>', 'IANA time zone; UTC for a new workspace'];
const PLATFORM_URL_OPTION = ['--platform-url <url>', 'address of the BI platform, for report links; "" for none'];

const WORKSPACE_COLUMNS = {
  Name: (workspace) => workspace.name,
  Company: (workspace) => workspace.companyName,
  Currency: (workspace) => workspace.currency,
  'Time zone': (workspace) => workspace.timeZone,
  'Data through': (workspace) => workspace.dataEndDate,
  'Platform URL': (workspace) => workspace.platformUrl,
  Id: (workspace) => workspace.id,
};

function readFields({ name, company, currency, timeZone, platformUrl }) {
  return { name, companyName: company, currency, timeZone, platformUrl };
}

const describeWorkspace = ({ name, currency, timeZone, id }) => `"${name}" (${currency}, ${timeZone}, id ${id})`;

async function runUpdate(context, options) {
  const changes = readFields(options);
  if (Object.values(changes).every((value) => value === undefined)) {
    throw new OperationError(
      'invalid_request',
      'Nothing to update. Pass --name, --company, --currency, --time-zone or --platform-url.',
    );
  }
  return updateWorkspace(context, { workspaceId: options.workspace.id, ...changes });
}

async function runDelete(context, options) {
  const { workspace } = options;
  await confirmDeletion(`Delete workspace ${workspace.name} with its figures, scenarios and reports?`, options);
  await deleteWorkspace(context, workspace.id);
  return workspace;
}

export function registerWorkspaceCommands(program) {
  const group = program.command('workspace').description('manage workspaces');

  defineCommand(
    group
      .command('create')
      .description('create a workspace')
      .requiredOption(...NAME_OPTION)
      .requiredOption(...COMPANY_OPTION)
      .option(...CURRENCY_OPTION)
      .option(...TIME_ZONE_OPTION)
      .option(...PLATFORM_URL_OPTION),
    {
      run: (context, options) => createWorkspace(context, readFields(options)),
      format: (workspace) => `Created workspace ${describeWorkspace(workspace)}.`,
    },
  );

  defineCommand(group.command('list').description('list the workspaces'), {
    run: listWorkspaces,
    format: (workspaces) =>
      formatTable(workspaces, WORKSPACE_COLUMNS, 'No workspaces. Add one with "workspace create".'),
  });

  defineWorkspaceCommand(
    group
      .command('update')
      .description("change a workspace's settings")
      .option(...NAME_OPTION)
      .option(...COMPANY_OPTION)
      .option(...CURRENCY_OPTION)
      .option(...TIME_ZONE_OPTION)
      .option(...PLATFORM_URL_OPTION),
    { run: runUpdate, format: (workspace) => `Updated workspace ${describeWorkspace(workspace)}.` },
  );

  defineWorkspaceCommand(
    group
      .command('delete')
      .description('delete a workspace and all its data')
      .option(...YES_OPTION),
    { run: runDelete, format: ({ name }) => `Deleted workspace "${name}".` },
  );
}
