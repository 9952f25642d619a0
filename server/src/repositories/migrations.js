import { fileURLToPath } from 'node:url';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Applies the pending migrations of the application and of the job queue. Returns the applied names. */
export async function applyMigrations({ pool, config }) {
  const migrations = await runner({
    databaseUrl: config.databaseUrl,
    dir: MIGRATIONS_DIRECTORY,
    direction: 'up',
    migrationsTable: 'schema_migrations',
    log: () => {},
  });
  await runMigrations({ pgPool: pool, logger: new Logger(() => () => {}) });
  return migrations.map((migration) => migration.name);
}
