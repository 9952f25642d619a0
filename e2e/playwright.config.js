import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './support/chromium.js';

export default defineConfig({
  testMatch: '**/*.spec.js',
  globalSetup: './support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  use: {
    launchOptions: getLaunchOptions(),
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    screenshot: 'only-on-failure',
  },
});
