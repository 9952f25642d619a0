import { loadConfig } from '@daymark/server/core/config';
import { createContext } from '@daymark/server/core/context';
import { printFailure } from '@daymark/server/core/printFailure';
import { migrateSchema } from '@daymark/server/services/schema';
import { startServer } from '@daymark/server/startServer';
import { randomBytes } from 'node:crypto';
import { LOGINS } from './seed/logins.js';
import { seedDatabase } from './seed/seedDatabase.js';
import { createControlRouter } from './server/controlRouter.js';
import { startBundler } from './server/expoCli.js';
import { getDatabaseUrl } from './server/localDatabase.js';
import { startPageServer } from './server/pageServer.js';
import { assertPortIsFree, ensureDatabase } from './server/preflight.js';

function formatLogins(logins) {
  if (logins.length === 0) return 'This database has its own data, so it was not seeded. Sign in as one of its users.';
  const lines = logins.map(({ email, password, description }) => `  ${email.padEnd(22)}${password}  ${description}`);
  return ['Test logins:', ...lines].join('\n');
}

async function startDevelopment() {
  const config = loadConfig({
    LOG_LEVEL: 'warn',
    ...process.env,
    DATABASE_URL: process.env.DATABASE_URL || getDatabaseUrl('daymark_dev'),
    JWT_SECRET: process.env.JWT_SECRET || randomBytes(32).toString('hex'),
  });
  const pagePort = Number(process.env.DEV_APP_PORT || 8081);
  const context = createContext({ config });
  await assertPortIsFree(config.port, 'PORT');
  await assertPortIsFree(pagePort, 'DEV_APP_PORT');
  await ensureDatabase(context);

  console.log('Preparing the database and bundling the app…');
  const bundler = await startBundler();
  process.on('exit', bundler.stop);
  const prepareDatabase = () => migrateSchema(context).then(() => seedDatabase(context));
  const [isSeeded] = await Promise.all([prepareDatabase(), bundler.waitForBundle()]);

  const logins = isSeeded ? LOGINS : [];
  const { url: apiUrl } = await startServer(context);
  const controlRouter = createControlRouter(context, { logins });
  const page = await startPageServer({ port: pagePort, apiUrl, controlRouter, bundlerUrl: bundler.url });
  console.log(`\nDaymark: ${page.url}\nAPI:     ${apiUrl}\n\n${formatLogins(logins)}\n\nPress Ctrl-C to stop.`);
}

// Metro is the only child process, and the `exit` listener stops it.
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => process.exit());

try {
  await startDevelopment();
} catch (error) {
  printFailure(error);
  process.exit();
}
