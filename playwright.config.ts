import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium.ts';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: './test/browser/startDev.ts',
  reporter: 'list',
  workers: 1,
  // The first page waits for Metro to bundle the app.
  timeout: 600_000,
  expect: { timeout: 30_000 },
  projects: [
    { name: 'checks' },
    { name: 'screenshots', testMatch: 'screenshots.ts', use: { deviceScaleFactor: 2 } },
  ],
  use: {
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    launchOptions: { executablePath: findChromium() },
  },
});
