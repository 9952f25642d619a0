import { randomBytes } from 'node:crypto';
import { userInfo } from 'node:os';
import pg from 'pg';

/** Returns the address of `databaseName` on the server of DATABASE_URL, or on the local server. */
export function getDatabaseUrl(databaseName) {
  const username = encodeURIComponent(process.env.PGUSER ?? userInfo().username);
  const url = new URL(process.env.DATABASE_URL || `postgres://${username}@127.0.0.1:5432`);
  url.pathname = databaseName;
  return url.href;
}

async function queryMaintenanceDatabase(statement) {
  const client = new pg.Client({ connectionString: getDatabaseUrl('postgres'), connectionTimeoutMillis: 5000 });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export const createDatabase = (databaseName) =>
  queryMaintenanceDatabase(`CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`);

/** Creates an empty database with a random name. Returns `{ databaseUrl, drop }`. */
export async function createTemporaryDatabase() {
  const databaseName = `daymark_test_${randomBytes(6).toString('hex')}`;
  await createDatabase(databaseName);
  return {
    databaseUrl: getDatabaseUrl(databaseName),
    drop: () => queryMaintenanceDatabase(`DROP DATABASE ${databaseName} WITH (FORCE)`),
  };
}
