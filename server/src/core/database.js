import pg from 'pg';

// A `date` stays a YYYY-MM-DD string, so that no time zone can shift it. `numeric` and `bigint` are strings by default.
pg.types.setTypeParser(pg.types.builtins.DATE, (text) => text);

export function createPool({ databaseUrl, logger }) {
  const pool = new pg.Pool({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  // Without these listeners, a terminated connection would raise an uncaught exception.
  const logConnectionError = (error) => logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', (client) => client.on('error', logConnectionError));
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
