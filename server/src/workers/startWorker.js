import { Logger, run } from 'graphile-worker';
import { createPool, isConnectionError } from '../core/database.js';
import { scheduleAllWorkspaces } from '../services/reportSchedule.js';
import { createTaskList, CRONTAB } from './tasks.js';

const CONCURRENCY = 4;
const QUEUE_QUERY_TIMEOUT_MS = 5000;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

// graphile-worker's own pool has no timeouts, so a connection that goes silent would block it for good. It also releases
// a connection whose query timed out as if it were usable; that one is closed here.
function createQueuePool({ config, logger }) {
  const pool = createPool({ databaseUrl: config.databaseUrl, logger, queryTimeoutMs: QUEUE_QUERY_TIMEOUT_MS });
  const acquisitionTimes = new WeakMap();
  pool.on('acquire', (client) => acquisitionTimes.set(client, performance.now()));
  pool.on('release', (error, client) => {
    if (performance.now() - acquisitionTimes.get(client) > QUEUE_QUERY_TIMEOUT_MS / 2) client.end();
  });
  return pool;
}

/** Starts the job runner, and queues whatever became due or was interrupted while none ran. Returns `{ stop }`. */
export async function startWorker(context) {
  const { logger } = context;
  await scheduleAllWorkspaces(context);
  const queuePool = createQueuePool(context);
  const runner = await run({
    pgPool: queuePool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => logger[LOG_LEVELS[level]](message)),
    taskList: createTaskList(context),
    crontab: CRONTAB,
  }).catch(async (error) => {
    await queuePool.end();
    throw error;
  });

  // graphile-worker does not await the query that marks a job as completed or failed, so during an outage its rejection
  // would end the process. Losing that mark is harmless: the periodic checks queue unfinished work again.
  function handleRejection(error) {
    if (!isConnectionError(error)) throw error;
    logger.warn({ reason: error.message || error.code }, 'Job result not recorded: database unreachable');
  }
  process.on('unhandledRejection', handleRejection);

  async function stop() {
    await runner.stop();
    await queuePool.end();
    process.off('unhandledRejection', handleRejection);
  }
  return { stop };
}
