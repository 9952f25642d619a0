import { createControlRouter } from '@daymark/dev/server/controlRouter.js';
import { startPageServer } from '@daymark/dev/server/pageServer.js';
import { startServer } from '@daymark/server/startServer';
import { createTestContext } from '@daymark/server/test/support/testContext';
import { test as baseTest, expect } from '@playwright/test';

// Chromium itself logs every failed request; the app is expected to handle those of its API.
const isApiFailureLog = (message) =>
  message.text().startsWith('Failed to load resource') && new URL(message.location().url).pathname.startsWith('/api/');

export const test = baseTest.extend({
  /** The service context of the worker's own database. Tests share it, and each creates its own users and workspaces. */
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, use) => {
      const context = await createTestContext();
      const api = await startServer(context, { role: 'api' });
      const pageServer = await startPageServer({
        apiUrl: api.url,
        controlRouter: createControlRouter(context, { logins: [] }),
        bundlerUrl: process.env.E2E_BUNDLER_URL,
        exportDirectory: process.env.E2E_EXPORT_DIRECTORY,
      });
      await use({ ...context, apiUrl: api.url, pageUrl: pageServer.url });
      pageServer.stop();
      await api.stop();
      await context.dispose();
    },
    { scope: 'worker' },
  ],

  baseURL: ({ server }, use) => use(server.pageUrl),

  /** Fails every test whose page logs an error, throws, or sends a request to another origin. */
  async context({ context, baseURL }, use) {
    const violations = [];
    context.on('weberror', (webError) => violations.push(`Uncaught exception: ${webError.error().stack}`));
    context.on('console', (message) => {
      if (message.type() === 'error' && !isApiFailureLog(message)) violations.push(`Console error: ${message.text()}`);
    });
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) violations.push(`Cross-origin request: ${request.url()}`);
    });
    // Metro's hot reloading would restart the app in the middle of a test.
    if (process.env.E2E_BUNDLER_URL) await context.routeWebSocket('**', () => {});
    await use(context);
    expect(violations).toEqual([]);
  },
});

export { expect };
