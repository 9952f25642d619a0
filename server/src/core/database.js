import pg from 'pg';

// A `date` stays a YYYY-MM-DD string, so that no time zone can shift it. `numeric` and `bigint` are strings by default.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

const SOCKET_ERROR_CODE =
  /^(ECONN[A-Z]+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH)$|CERT|^UNABLE_TO_VERIFY/;
// A refused or terminated connection, or a statement timeout.
const UNAVAILABLE_SQLSTATE = /^(0800.|28...|3D000|53300|55000|57...)$/;
// The connection errors of pg itself have no code.
const DRIVER_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying|Query read timeout|SASL: )|(is not queryable|SSL connections)$/;

/** Returns whether `error` means that the database is unreachable or unresponsive, and not that a statement is wrong. */
export const isConnectionError = ({ syscall, code, message }) =>
  syscall === 'connect' ||
  SOCKET_ERROR_CODE.test(code) ||
  UNAVAILABLE_SQLSTATE.test(code) ||
  DRIVER_ERROR_MESSAGE.test(message);

export const isUniqueViolation = (error) => error.code === '23505';

/** A query without a reply after `queryTimeoutMs` fails, and its connection is discarded. */
export function createPool({ databaseUrl, logger, queryTimeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    // The client's timer covers a dead network; the server's frees a backend that waits for a lock.
    query_timeout: queryTimeoutMs,
    statement_timeout: queryTimeoutMs,
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
  });
  // Without these listeners, a terminated connection would raise an uncaught exception.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ reason: error.message }, 'Database connection lost'));
  });
  pool.on('error', () => {});
  return pool;
}

/** Runs `operation(client)` in a transaction and returns its result. `mode` is appended to BEGIN. */
export async function runInTransaction(pool, operation, { mode = '' } = {}) {
  const client = await pool.connect();
  try {
    await client.query(`BEGIN ${mode}`);
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, and also works when it is broken or in the middle of a COPY.
    client.release(true);
    throw error;
  }
}
