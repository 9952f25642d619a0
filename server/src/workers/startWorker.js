import { Logger, run } from 'graphile-worker';
import { scheduleAllWorkspaces } from '../services/reportSchedule.js';
import { createTaskList, CRONTAB } from './tasks.js';

const CONCURRENCY = 4;
const LOG_LEVELS = { error: 'error', warning: 'warn', info: 'debug', debug: 'debug' };

/** Starts the job runner, and queues whatever became due or was interrupted while none ran. Returns `{ stop }`. */
export async function startWorker(context) {
  await scheduleAllWorkspaces(context);
  const runner = await run({
    connectionString: context.config.databaseUrl,
    concurrency: CONCURRENCY,
    maxPoolSize: CONCURRENCY,
    noHandleSignals: true,
    logger: new Logger(() => (level, message) => context.logger[LOG_LEVELS[level]](message)),
    taskList: createTaskList(context),
    crontab: CRONTAB,
  });
  return { stop: () => runner.stop() };
}
