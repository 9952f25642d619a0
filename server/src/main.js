import { Command, Option } from 'commander';
import { loadConfig } from './core/config.js';
import { createContext } from './core/context.js';
import { printFailure } from './core/printFailure.js';
import { startServer } from './startServer.js';

const SHUTDOWN_TIMEOUT_MS = 20_000;

// The listeners stay installed: on Ctrl-C the process gets the signal from both the terminal and npm.
const waitForStopSignal = () => new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));

async function runServer({ role }) {
  const context = createContext({ config: loadConfig(process.env) });
  try {
    const stopSignal = waitForStopSignal();
    const server = await startServer(context, { role });
    context.logger.info({ role, url: server.url }, 'Server started');
    context.logger.info({ signal: await stopSignal }, 'Server stopping');
    setTimeout(() => {
      context.logger.error({ timeoutMs: SHUTDOWN_TIMEOUT_MS }, 'Shutdown timed out');
      process.exit(1);
    }, SHUTDOWN_TIMEOUT_MS).unref();
    await server.stop();
  } finally {
    await context.pool.end();
  }
}

await new Command('npm start --')
  .description('Runs the Daymark API and worker')
  .addOption(new Option('--role <role>', 'the part to run').choices(['api', 'worker', 'all']).default('all'))
  .action(runServer)
  .parseAsync()
  .catch(printFailure);
