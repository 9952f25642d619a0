import { randomBytes } from 'node:crypto';
import { createTemporaryDatabase } from '@daymark/dev/server/localDatabase.js';
import { loadConfig } from '../../src/core/config.js';
import { createContext } from '../../src/core/context.js';
import { migrateSchema } from '../../src/services/schema.js';

/**
 * Returns a service context on a new, migrated database. It also has `environment`, the variables with which a child
 * process reaches that database, and `dispose()`, which drops it. `initialSql` runs before the migrations.
 * `overrides` are passed to `createContext`.
 */
export async function createTestContext({ environment: extraEnvironment, initialSql, ...overrides } = {}) {
  const { databaseUrl, drop } = await createTemporaryDatabase();
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: randomBytes(32).toString('hex'),
    PORT: '0',
    LOG_LEVEL: 'silent',
    ...extraEnvironment,
  };
  const context = createContext({ config: loadConfig(environment), ...overrides });
  if (initialSql) {
    // A dump changes the settings of its connection, which is therefore closed.
    const client = await context.pool.connect();
    await client.query(initialSql).finally(() => client.release(true));
  }
  await migrateSchema(context);
  async function dispose() {
    await context.pool.end();
    await drop();
  }
  return { ...context, environment, dispose };
}
