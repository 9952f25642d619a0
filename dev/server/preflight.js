import { once } from 'node:events';
import { createServer } from 'node:net';
import { OperationError } from '@daymark/server/core/errors';
import { createDatabase } from './localDatabase.js';

const MISSING_DATABASE_CODE = '3D000';

/** Throws a one-line error unless `port` can be listened on. `variableName` is the setting that changes the port. */
export async function assertPortIsFree(port, variableName) {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    const problem =
      error.code === 'EADDRINUSE' ? 'is in use. Stop the program that uses it, or set' : 'cannot be used. Set';
    throw new OperationError('port_unavailable', `Port ${port} ${problem} ${variableName} to another port.`);
  }
  await once(server.close(), 'close');
}

/** Creates the context's database if it is missing. Throws a one-line error when PostgreSQL cannot be used. */
export async function ensureDatabase({ pool, config }) {
  const { host, pathname } = new URL(config.databaseUrl);
  try {
    await pool.query('SELECT').catch((error) => {
      if (error.code !== MISSING_DATABASE_CODE) throw error;
      return createDatabase(decodeURIComponent(pathname.slice(1)));
    });
  } catch (error) {
    throw new OperationError(
      'database_unavailable',
      `Cannot use PostgreSQL at ${host} (${error.message || error.code}). Start it, or set DATABASE_URL to a server and a role that may create databases.`,
    );
  }
}
