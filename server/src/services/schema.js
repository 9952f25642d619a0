import { applyMigrations } from '../repositories/migrations.js';
import { rebuildPeriodRollups } from './periodRollups.js';
import { listPendingMigrations } from './schemaCheck.js';

/** Upgrades the schema and the stored replies to this release. Returns the names of the applied migrations. */
export async function migrateSchema(context) {
  // Refuses unsupported settings and a schema that is ahead.
  await listPendingMigrations(context.pool);
  const appliedNames = await applyMigrations(context.pool);
  await rebuildPeriodRollups(context);
  return appliedNames;
}
