import { Option } from 'commander';
import { addMember, listMembers, removeMember } from '../../services/members.js';
import { EMAIL_OPTION } from '../defineCommand.js';
import { defineWorkspaceCommand } from '../defineWorkspaceCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, YES_OPTION } from '../prompts.js';

const MEMBER_COLUMNS = {
  'E-mail': (member) => member.email,
  Name: (member) => member.displayName,
  Role: (member) => (member.isDisabled ? `${member.role} (disabled)` : member.role),
};

async function runRemove(context, options) {
  const { workspace, email } = options;
  // Revoking access must not fail in an offboarding script, so only a terminal is asked.
  if (process.stdin.isTTY) {
    await confirmDeletion(`Remove ${email} from ${workspace.name}, with their grants and favorites?`, options);
  }
  return removeMember(context, { workspaceId: workspace.id, email });
}

export function registerMemberCommands(program) {
  const group = program.command('member').description('manage who can open a workspace');

  defineWorkspaceCommand(
    group
      .command('add')
      .description("give a user access to a workspace, or change a member's role")
      .requiredOption(...EMAIL_OPTION)
      .addOption(new Option('--role <role>', 'viewer for a new member').choices(['viewer', 'admin'])),
    {
      run: (context, { workspace, email, role }) => addMember(context, { workspaceId: workspace.id, email, role }),
      format: ({ email, role }, options) => `${email} is a member of "${options.workspace}" with the role ${role}.`,
    },
  );

  defineWorkspaceCommand(group.command('list').description("list a workspace's members"), {
    run: (context, { workspace }) => listMembers(context, workspace.id),
    format: (members) => formatTable(members, MEMBER_COLUMNS, 'No members. Add one with "member add".'),
  });

  defineWorkspaceCommand(
    group
      .command('remove')
      .description("end a user's access to a workspace")
      .requiredOption(...EMAIL_OPTION)
      .option(...YES_OPTION),
    { run: runRemove, format: ({ email }, options) => `Removed ${email} from "${options.workspace}".` },
  );
}
