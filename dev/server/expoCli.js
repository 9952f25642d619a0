import { execFile, spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { setTimeout as delay } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import getPort from 'get-port';

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');
const DEV_PROJECT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
const POLL_INTERVAL_MS = 200;

const getEnvironment = (environment) => ({ ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment });

/** Runs the Expo CLI with `args` in `projectDirectory`. Rejects with its output when it fails. */
export function runExpo(args, { projectDirectory = DEV_PROJECT_DIRECTORY, environment } = {}) {
  const options = { cwd: projectDirectory, env: getEnvironment(environment) };
  return promisify(execFile)(process.execPath, [EXPO_CLI_PATH, ...args], options);
}

/** Writes a production web build of the dev entry point to `outputDirectory`. */
export const exportWebBuild = (outputDirectory) =>
  runExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]);

/** Starts Metro on the dev entry point. Returns `{ url, waitForBundle, stop }`. */
export async function startBundler() {
  const port = await getPort();
  const url = `http://localhost:${port}`;
  const child = spawn(process.execPath, [EXPO_CLI_PATH, 'start', '--localhost', '--port', port], {
    cwd: DEV_PROJECT_DIRECTORY,
    env: getEnvironment(),
    stdio: ['ignore', 'ignore', 'inherit'],
  });

  async function fetchPage() {
    while (child.exitCode === null && child.signalCode === null) {
      const response = await fetch(url).catch(() => delay(POLL_INTERVAL_MS));
      if (response) return response.text();
    }
    throw new Error(`Metro exited with ${child.exitCode ?? child.signalCode}`);
  }

  // Metro builds on the first request; making that request here means the printed address opens at once.
  async function waitForBundle() {
    const [, bundlePath] = /<script src="([^"]+)"/.exec(await fetchPage());
    await (await fetch(new URL(bundlePath, url))).arrayBuffer();
  }

  return { url, waitForBundle, stop: () => child.kill() };
}
