import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { exportWebBuild } from '@daymark/dev/server/expoCli.js';

/** Builds the app once for all workers, unless E2E_BUNDLER_URL names a running Metro server to load it from. */
export default async function setUpWebBuild() {
  if (process.env.E2E_BUNDLER_URL) return undefined;
  const exportDirectory = await mkdtemp(path.join(tmpdir(), 'daymark-web-'));
  await exportWebBuild(exportDirectory);
  process.env.E2E_EXPORT_DIRECTORY = exportDirectory;
  return () => rm(exportDirectory, { recursive: true });
}
