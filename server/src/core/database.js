import pg from 'pg';

// A `date` stays a YYYY-MM-DD string, so that no time zone can shift it. `numeric` and `bigint` are strings by default.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

// Socket errors, and the SQLSTATEs of a refused, overloaded or terminated connection.
const CONNECTION_ERROR_CODE =
  /^(ECONN[A-Z]+|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN|E(HOST|NET)UNREACH|0800.|28...|3D000|53300|55000|57P..)$/;
// The connection errors of pg itself have no code.
const CONNECTION_ERROR_MESSAGE =
  /^(Connection terminated|timeout exceeded when trying to connect|Query read timeout|SASL: )|is not queryable$/;

/** Returns whether `error` means that the database is unreachable, as opposed to a failure of one statement. */
export const isConnectionError = (error) =>
  error.syscall === 'connect' || CONNECTION_ERROR_CODE.test(error.code) || CONNECTION_ERROR_MESSAGE.test(error.message);

export const isUniqueViolation = (error) => error.code === '23505';

/** A query without a reply after `queryTimeoutMs` fails, and its connection is discarded. */
export function createPool({ databaseUrl, logger, queryTimeoutMs }) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: 5000,
    query_timeout: queryTimeoutMs,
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
