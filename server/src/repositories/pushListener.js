import pg from 'pg';
import { MESSAGE_CHANNEL } from './pushMessages.js';

const MIN_RECONNECT_DELAY_MS = 100;
const MAX_RECONNECT_DELAY_MS = 5000;

/**
 * Holds one connection outside the pool and calls `onWakeUp()` whenever messages may have been inserted: on each NOTIFY,
 * and after each connect, since PostgreSQL keeps no notification for a disconnected listener. Returns `{ stop }`.
 */
export function listenForMessages({ databaseUrl, logger, onWakeUp }) {
  let client;
  let reconnectTimer;
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
  let isStopped = false;

  function scheduleReconnect() {
    if (isStopped) return;
    reconnectTimer = setTimeout(connect, reconnectDelayMs);
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS);
  }

  function connect() {
    const connection = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'daymark-push-listener',
      connectionTimeoutMillis: 5000,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10_000,
    });
    function handleError(error) {
      if (!isStopped) logger.warn({ reason: error.message }, 'Push listener connection failed');
      connection.end();
    }
    connection.on('error', handleError).on('notification', onWakeUp).once('end', scheduleReconnect);
    connection
      .connect()
      .then(() => connection.query(`LISTEN ${MESSAGE_CHANNEL}`))
      .then(() => {
        reconnectDelayMs = MIN_RECONNECT_DELAY_MS;
        onWakeUp();
      }, handleError);
    client = connection;
  }

  connect();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(reconnectTimer);
      await client.end();
    },
  };
}
