import {
  createUser,
  deleteUser,
  disableUser,
  enableUser,
  findPasswordError,
  listUsers,
  resolveUser,
  setPassword,
  validateNewUser,
} from '../../services/users.js';
import { defineCommand, EMAIL_OPTION } from '../defineCommand.js';
import { formatTable } from '../formatTable.js';
import { confirmDeletion, readNewPassword, YES_OPTION } from '../prompts.js';

const PASSWORD_STDIN_OPTION = ['--password-stdin', 'read the password from stdin instead of asking for it'];

const USER_COLUMNS = {
  'E-mail': (user) => user.email,
  Name: (user) => user.displayName,
  Status: (user) => (user.isDisabled ? 'disabled' : 'enabled'),
  Workspaces: (user) => user.workspaceNames.join(', ') || null,
};

/** Defines a command on the user named by `--email`. `run(context, user, options)` may return changed fields. */
function defineUserCommand(command, { run, format }) {
  defineCommand(command.requiredOption(...EMAIL_OPTION), {
    async run(context, options) {
      const user = await resolveUser(context, options.email);
      return { ...user, ...(await run(context, user, options)) };
    },
    format,
  });
}

export function registerUserCommands(program) {
  const group = program.command('user').description('manage user accounts');

  defineCommand(
    group
      .command('create')
      .description('create a user')
      .requiredOption(...EMAIL_OPTION)
      .requiredOption('--name <name>', 'the name shown in the app')
      .option(...PASSWORD_STDIN_OPTION),
    {
      async run(context, options) {
        const fields = await validateNewUser(context, { email: options.email, displayName: options.name });
        return createUser(context, { ...fields, password: await readNewPassword(options, findPasswordError) });
      },
      format: ({ email }) => `Created user ${email}. Give access to a workspace with "member add".`,
    },
  );

  defineCommand(group.command('list').description('list the users'), {
    run: listUsers,
    format: (users) => formatTable(users, USER_COLUMNS, 'No users. Add one with "user create".'),
  });

  defineUserCommand(
    group
      .command('set-password')
      .description("replace a user's password and sign the user out everywhere")
      .option(...PASSWORD_STDIN_OPTION),
    {
      run: async (context, user, options) =>
        setPassword(context, { user, password: await readNewPassword(options, findPasswordError) }),
      format: ({ email }) => `Changed the password of ${email} and signed out all their devices.`,
    },
  );

  defineUserCommand(group.command('disable').description('block sign-in and sign the user out everywhere'), {
    run: (context, user) => disableUser(context, user.id),
    format: ({ email }) => `Disabled ${email} and signed out all their devices.`,
  });

  defineUserCommand(group.command('enable').description('allow a disabled user to sign in again'), {
    run: (context, user) => enableUser(context, user.id),
    format: ({ email }) => `Enabled ${email}.`,
  });

  defineUserCommand(
    group
      .command('delete')
      .description('delete a user')
      .option(...YES_OPTION),
    {
      async run(context, user, options) {
        await confirmDeletion(`Delete ${user.email} with their memberships, grants and favorites?`, options);
        await deleteUser(context, user.id);
      },
      format: ({ email }) => `Deleted user ${email}.`,
    },
  );
}
