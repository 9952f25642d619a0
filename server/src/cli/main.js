import { Command } from 'commander';
import { printFailure } from '../core/printFailure.js';
import { escapeControlCharacters } from '../core/terminalText.js';

// Modules load on demand, so that a command does not pay for the libraries of the others.
const COMMAND_LOADERS = {
  migrate: async () => (await import('./commands/migrate.js')).registerMigrateCommands,
  workspace: async () => (await import('./commands/workspace.js')).registerWorkspaceCommands,
  user: async () => (await import('./commands/user.js')).registerUserCommands,
  member: async () => (await import('./commands/member.js')).registerMemberCommands,
  import: async () => (await import('./commands/import.js')).registerImportCommands,
  scenario: async () => (await import('./commands/scenario.js')).registerScenarioCommands,
  report: async () => (await import('./commands/report.js')).registerReportCommands,
  status: async () => (await import('./commands/status.js')).registerStatusCommands,
};

const program = new Command('npm run -s admin --')
  .description('Administers Daymark in the database at DATABASE_URL')
  .option('--json', 'print the result as one JSON value')
  .showHelpAfterError('Add --help for the options. Put quotes around a value that has spaces.')
  .configureHelp({ showGlobalOptions: true })
  .configureOutput({ outputError: (message, write) => write(escapeControlCharacters(message)) });

const requestedName = process.argv.slice(2).find((argument) => !argument.startsWith('-'));
const commandNames = Object.hasOwn(COMMAND_LOADERS, requestedName) ? [requestedName] : Object.keys(COMMAND_LOADERS);
for (const commandName of commandNames) {
  const registerCommands = await COMMAND_LOADERS[commandName]();
  registerCommands(program);
}
await program.parseAsync().catch(printFailure);
