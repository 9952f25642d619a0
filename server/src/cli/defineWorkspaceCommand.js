import { resolveWorkspace } from '../services/workspaces.js';
import { defineCommand } from './defineCommand.js';

const WORKSPACE_OPTION = ['--workspace <name-or-id>', "the workspace's name or id"];

/** Like `defineCommand`, with a required `--workspace` that `run` receives resolved as `options.workspace`. */
export const defineWorkspaceCommand = (command, { run, format }) =>
  defineCommand(command.requiredOption(...WORKSPACE_OPTION), {
    run: async (context, options, ...args) =>
      run(context, { ...options, workspace: await resolveWorkspace(context, options.workspace) }, ...args),
    format,
  });
