import { defineConfig } from '@playwright/test';

import { launchOptions } from './scripts/browser';

const PORT = Number(process.env.TEST_PORT ?? 4817);

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    actionTimeout: 15_000,
    launchOptions,
  },
  webServer: { command: `node bin/site-rotation.mjs --port ${PORT}`, port: PORT },
});
