import { Option } from 'commander';
import { addMember, listMembers, removeMember } from '../../services/members.js';
import { resolveWorkspace } from '../../services/workspaces.js';
import { defineCommand, EMAIL_OPTION, WORKSPACE_OPTION } from '../defineCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, YES_OPTION } from '../prompts.js';

const MEMBER_COLUMNS = {
  'E-mail': (member) => member.email,
  Name: (member) => member.displayName,
  Role: (member) => (member.isDisabled ? `${member.role} (disabled)` : member.role),
};

const resolveWorkspaceId = async (context, options) => (await resolveWorkspace(context, options.workspace)).id;

async function runRemove(context, options) {
  const workspace = await resolveWorkspace(context, options.workspace);
  // Revoking access must not fail in an offboarding script, so only a terminal is asked.
  if (process.stdin.isTTY) {
    await confirmDeletion(`Remove ${options.email} from ${workspace.name}, with their grants and favorites?`, options);
  }
  return removeMember(context, { workspaceId: workspace.id, email: options.email });
}

export function registerMemberCommands(program) {
  const group = program.command('member').description('manage who can open a workspace');

  defineCommand(
    group
      .command('add')
      .description("give a user access to a workspace, or change a member's role")
      .requiredOption(...WORKSPACE_OPTION)
      .requiredOption(...EMAIL_OPTION)
      .addOption(new Option('--role <role>', 'viewer for a new member').choices(['viewer', 'admin'])),
    {
      async run(context, options) {
        const workspaceId = await resolveWorkspaceId(context, options);
        return addMember(context, { workspaceId, email: options.email, role: options.role });
      },
      format: ({ email, role }, options) => `${email} is a member of "${options.workspace}" with the role ${role}.`,
    },
  );

  defineCommand(
    group
      .command('list')
      .description("list a workspace's members")
      .requiredOption(...WORKSPACE_OPTION),
    {
      run: async (context, options) => listMembers(context, await resolveWorkspaceId(context, options)),
      format: (members) => formatTable(members, MEMBER_COLUMNS, 'No members. Add one with "member add".'),
    },
  );

  defineCommand(
    group
      .command('remove')
      .description("end a user's access to a workspace")
      .requiredOption(...WORKSPACE_OPTION)
      .requiredOption(...EMAIL_OPTION)
      .option(...YES_OPTION),
    { run: runRemove, format: ({ email }, options) => `Removed ${email} from "${options.workspace}".` },
  );
}
