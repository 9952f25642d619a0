import { migrateSchema } from '../../services/schema.js';
import { defineCommand } from '../defineCommand.js';

export function registerMigrateCommands(program) {
  defineCommand(program.command('migrate').description('create or upgrade the database schema'), {
    requiresCurrentSchema: false,
    run: async (context) => ({ applied: await migrateSchema(context) }),
    format: ({ applied }) => [...applied.map((name) => `Applied ${name}.`), 'The schema is up to date.'].join('\n'),
  });
}
