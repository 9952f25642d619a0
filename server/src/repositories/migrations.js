import { readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));
const MIGRATIONS_TABLE = 'schema_migrations';
const UNDEFINED_TABLE_CODE = '42P01';

// Read once, since an upgrade can replace the directory while this process still runs the old code.
export const MIGRATION_NAMES = readdirSync(MIGRATIONS_DIRECTORY)
  .filter((name) => name.endsWith('.sql'))
  .map((name) => path.basename(name, '.sql'));

export async function selectDatabaseSettings(database) {
  const { rows } = await database.query(
    `SELECT quote_ident(current_database()) AS "quotedName", current_setting('server_encoding') AS encoding,
       current_setting('DateStyle') AS "dateStyle"`,
  );
  return rows[0];
}

export async function listAppliedMigrations(database) {
  try {
    const { rows } = await database.query(`SELECT name FROM public.${MIGRATIONS_TABLE} ORDER BY name`);
    return rows.map((row) => row.name);
  } catch (error) {
    if (error.code === UNDEFINED_TABLE_CODE) return [];
    throw error;
  }
}

/**
 * Applies the pending migrations of the job queue, then those of the application in one transaction. Returns the
 * names of the latter. Concurrent callers wait for each other.
 */
export async function applyMigrations(pool) {
  // Imported on demand, since every command loads this module for the schema check.
  const { Logger, runMigrations } = await import('graphile-worker');
  const { PG_MIGRATE_LOCK_ID, runner } = await import('node-pg-migrate');
  const client = await pool.connect();
  try {
    await client.query('SELECT pg_advisory_lock($1)', [PG_MIGRATE_LOCK_ID]);
    await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
    const migrations = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: MIGRATIONS_TABLE,
      noLock: true,
      singleTransaction: true,
      log: () => {},
    });
    return migrations.map((migration) => migration.name);
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true);
  }
}
