import { readFile, rm } from 'node:fs/promises';
import path from 'node:path';
import { CREDENTIAL } from '@daymark/dev/fakeApiData.js';
import { LOGINS } from '@daymark/dev/seed/logins.js';
import { runExpo } from '@daymark/dev/server/expoCli.js';
import { afterAll, beforeAll, describe, expect, test, vi } from 'vitest';
import { BUILD_ENVIRONMENT, createTemporaryDirectory, MOBILE_DIRECTORY } from './mobileProject.js';

const MAX_BUNDLE_BYTES = 5_000_000;
// The Hermes compiler has no build for Linux on Arm.
const BYTECODE_FLAGS = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];

const outputDirectory = await createTemporaryDirectory();

const exportBundles = (environment) =>
  runExpo(['export', '--source-maps', '--output-dir', outputDirectory, ...BYTECODE_FLAGS], {
    projectDirectory: MOBILE_DIRECTORY,
    environment: { ...BUILD_ENVIRONMENT, ...environment },
  });

const readOutput = (relativePath) => readFile(path.join(outputDirectory, relativePath));

beforeAll(() => exportBundles());
afterAll(() => rm(outputDirectory, { recursive: true, force: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  let bundle;
  let sourcePaths;

  beforeAll(async () => {
    const bundlePath = JSON.parse(await readOutput('metadata.json')).fileMetadata[platform].bundle;
    bundle = await readOutput(bundlePath);
    sourcePaths = JSON.parse(await readOutput(`${bundlePath}.map`)).sources;
  });

  test('is under 5 MB', async ({ annotate }) => {
    await annotate(`${bundle.length} bytes`);
    expect(bundle.length).toBeLessThan(MAX_BUNDLE_BYTES);
  });

  test('has the real services, and no stand-in, test or server module', () => {
    const projectPaths = sourcePaths.filter((sourcePath) => !sourcePath.includes('node_modules'));

    expect(projectPaths).toContain('/mobile/src/services/index.js');
    expect(
      projectPaths.filter((sourcePath) => /^\/(dev|e2e|server)\/|fake|standIn|[./]test[./]/i.test(sourcePath)),
    ).toEqual([]);
  });

  test('has the API address, and no test login', () => {
    const secrets = [...LOGINS, CREDENTIAL].flatMap(({ email, password }) => [email, password]);

    expect(bundle.includes(BUILD_ENVIRONMENT.EXPO_PUBLIC_API_URL)).toBe(true);
    expect(secrets.filter((secret) => bundle.includes(secret))).toEqual([]);
  });
});

test("Metro's cache is keyed by the API address", async () => {
  vi.stubEnv('EXPO_PUBLIC_API_URL', 'https://other.example.org');
  const { default: metroConfig } = await import('../../mobile/metro.config.cjs');

  expect(metroConfig.cacheVersion).toBe('https://other.example.org');
});

test.each(['http://api.example.org', ''])('a release build refuses EXPO_PUBLIC_API_URL=%j', async (apiUrl) => {
  await expect(exportBundles({ EXPO_PUBLIC_API_URL: apiUrl })).rejects.toThrow(
    'EXPO_PUBLIC_API_URL must be an https URL',
  );
});
