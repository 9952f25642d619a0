import { createPool } from './core/database.js';
import { createConfigurationError, OperationError } from './core/errors.js';
import { assertSchemaIsCurrent } from './services/schemaCheck.js';

// Below the app's request timeout of 10 s.
const API_QUERY_TIMEOUT_MS = 8000;

function toListenError(error, { host, port }) {
  if (error.code === 'EADDRINUSE') {
    return new OperationError('port_in_use', `Port ${port} on ${host} is in use. Stop that process or set PORT.`);
  }
  if (!error.syscall) return error;
  return createConfigurationError(`HOST, PORT: cannot listen on ${host}:${port} (${error.code})`);
}

// The API has a pool of its own, so that jobs cannot exhaust it and its query timeout does not apply to them.
async function startApi(context) {
  const { config, logger } = context;
  const { buildApi } = await import('./api/buildApi.js');
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, queryTimeoutMs: API_QUERY_TIMEOUT_MS });
  const api = await buildApi({ ...context, pool });
  async function stop() {
    await api.close();
    await pool.end();
  }
  try {
    return { url: await api.listen({ host: config.host, port: config.port }), stop };
  } catch (error) {
    await stop();
    throw toListenError(error, config);
  }
}

async function loadAndStartWorker(context) {
  const { startWorker } = await import('./workers/startWorker.js');
  return startWorker(context);
}

/**
 * Starts the API, the worker or both, as `role` is `api`, `worker` or `all`. Returns `{ url, stop }`, where `url` is
 * undefined for a worker. The caller ends `context.pool`.
 */
export async function startServer(context, { role = 'all' } = {}) {
  if (role !== 'worker' && !context.config.jwtSecret) {
    throw createConfigurationError('JWT_SECRET: is required by the API; generate one with "openssl rand -hex 32"');
  }
  await assertSchemaIsCurrent(context);
  const api = role === 'worker' ? null : await startApi(context);
  try {
    const worker = role === 'api' ? null : await loadAndStartWorker(context);
    return { url: api?.url, stop: () => Promise.all([api?.stop(), worker?.stop()]) };
  } catch (error) {
    await api?.stop();
    throw error;
  }
}
