import { applyMigrations } from '../repositories/migrations.js';
import { listPendingMigrations } from './schemaCheck.js';

/** Returns the names of the migrations that this call applied. */
export async function migrateSchema(context) {
  await listPendingMigrations(context.pool);
  return applyMigrations(context.pool);
}
