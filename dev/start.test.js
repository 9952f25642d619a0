import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { fileURLToPath } from 'node:url';
import getPort from 'get-port';
import { expect, onTestFinished, test } from 'vitest';

function runDevCommand(environment) {
  const options = {
    env: { ...process.env, PORT: '0', DEV_APP_PORT: '0', ...environment },
    encoding: 'utf8',
    timeout: 50_000,
  };
  return spawnSync(process.execPath, [fileURLToPath(new URL('start.js', import.meta.url))], options);
}

test('a stopped PostgreSQL is reported in one line', async () => {
  const { status, stderr } = runDevCommand({ DATABASE_URL: `postgres://127.0.0.1:${await getPort()}/daymark_dev` });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Cannot use PostgreSQL at 127.0.0.1:\d+ .* Start it, or set DATABASE_URL.*\n$/);
});

test('a port in use is reported in one line', async () => {
  const server = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => server.close());
  await once(server, 'listening');
  const { status, stderr } = runDevCommand({ DEV_APP_PORT: String(server.address().port) });
  expect(status).toBe(1);
  expect(stderr).toMatch(/^Port \d+ is in use.* DEV_APP_PORT .*\n$/);
});
