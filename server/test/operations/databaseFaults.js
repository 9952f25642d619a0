import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { getDatabaseUrl } from '@daymark/dev/server/localDatabase.js';
import pg from 'pg';
import { expect } from 'vitest';

export const POLL_OPTIONS = { timeout: 40_000, interval: 100 };

/** Terminates every connection to the database of `context` and refuses new ones until `operation()` settles. */
export async function runDuringOutage(context, operation) {
  const databaseName = new URL(context.config.databaseUrl).pathname.slice(1);
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS false`);
    // Connections that wait for a lock go first, so that none proceeds when the lock's holder is terminated.
    for (const condition of ["wait_event_type = 'Lock'", 'true']) {
      await client.query(`SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE datname = $1 AND ${condition}`, [
        databaseName,
      ]);
    }
    await operation();
  } finally {
    await client.query(`ALTER DATABASE ${databaseName} ALLOW_CONNECTIONS true`);
    await client.end();
  }
}

/**
 * Starts a proxy to the database of `context`. Returns `{ databaseUrl, silenceConnections, stop }`. After
 * `silenceConnections()`, the existing connections stay open and carry nothing, as after a failover.
 */
export async function startDatabaseProxy(context) {
  const { host, port } = new pg.Client(context.config.databaseUrl);
  const sockets = [];
  const server = createServer((client) => {
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [source, target] of [
      [client, upstream],
      [upstream, client],
    ]) {
      sockets.push(source);
      source
        .on('error', () => {})
        .on('close', () => target.destroy())
        .pipe(target);
    }
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const url = new URL(context.config.databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);
  return {
    databaseUrl: url.href,
    silenceConnections: () => sockets.forEach((socket) => socket.unpipe().resume()),
    stop: () => server.close(),
  };
}

/** Suspends every transaction that publishes a high report, between saving the report and inserting its messages. */
export async function blockReportPublication({ pool }) {
  const client = await pool.connect();
  await client.query('BEGIN; LOCK TABLE push_messages IN SHARE MODE');
  const countBlockedConnections = async () =>
    (await pool.query("SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event = 'relation'"))
      .rowCount;
  return {
    waitUntilBlocked: () => expect.poll(countBlockedConnections, POLL_OPTIONS).toBeGreaterThan(0),
    release: () => client.release(true),
  };
}
