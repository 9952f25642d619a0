import { OperationError } from '../core/errors.js';
import { listAppliedMigrations, listMigrationFiles } from '../repositories/migrations.js';

/** Returns the names of the pending migrations. Throws if the database has one that this release lacks. */
export async function listPendingMigrations(pool) {
  const [knownNames, appliedNames] = await Promise.all([listMigrationFiles(), listAppliedMigrations(pool)]);
  const unknownNames = appliedNames.filter((name) => !knownNames.includes(name));
  if (unknownNames.length > 0) {
    throw new OperationError(
      'schema_ahead',
      `The database schema is ahead of this release (unknown migrations: ${unknownNames.join(', ')}). ` +
        'Run the newer release, or restore a backup made by this one.',
      { statusCode: 503 },
    );
  }
  return knownNames.filter((name) => !appliedNames.includes(name));
}

export async function assertSchemaIsCurrent({ pool }) {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw new OperationError(
      'schema_behind',
      `The database schema is behind this release (pending migrations: ${pendingNames.length}). ` +
        'Run "npm run -s admin -- migrate".',
      { statusCode: 503 },
    );
  }
}
