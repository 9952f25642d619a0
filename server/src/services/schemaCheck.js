import { OperationError } from '../core/errors.js';
import { listAppliedMigrations, MIGRATION_NAMES, selectDatabaseSettings } from '../repositories/migrations.js';

// SQL_ASCII stores UTF-8 bytes unchanged.
const SUPPORTED_ENCODINGS = ['UTF8', 'SQL_ASCII'];

const createNotReadyError = (code, message) => new OperationError(code, message, { statusCode: 503 });

async function assertSettingsAreSupported(pool) {
  const { quotedName, encoding, dateStyle } = await selectDatabaseSettings(pool);
  if (!SUPPORTED_ENCODINGS.includes(encoding)) {
    throw createNotReadyError(
      'unsupported_database',
      `The database has the encoding ${encoding}. Create one with "createdb --encoding UTF8 --template template0".`,
    );
  }
  if (!dateStyle.startsWith('ISO')) {
    throw createNotReadyError(
      'unsupported_database',
      `The database has the DateStyle "${dateStyle}". Run: ALTER DATABASE ${quotedName} SET DateStyle = ISO`,
    );
  }
}

/** Returns the names of the pending migrations. Throws if this release cannot use the database even after them. */
export async function listPendingMigrations(pool) {
  await assertSettingsAreSupported(pool);
  const appliedNames = await listAppliedMigrations(pool);
  const unknownNames = appliedNames.filter((name) => !MIGRATION_NAMES.includes(name));
  if (unknownNames.length > 0) {
    throw createNotReadyError(
      'schema_ahead',
      `The database schema is ahead of this release (unknown migrations: ${unknownNames.join(', ')}). ` +
        'Run the newer release, or restore a backup made by this one.',
    );
  }
  return MIGRATION_NAMES.filter((name) => !appliedNames.includes(name));
}

export async function assertSchemaIsCurrent({ pool }) {
  const pendingNames = await listPendingMigrations(pool);
  if (pendingNames.length > 0) {
    throw createNotReadyError(
      'schema_behind',
      `The database schema is behind this release (pending migrations: ${pendingNames.length}). ` +
        'Run "npm run -s admin -- migrate".',
    );
  }
}
