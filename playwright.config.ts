import { defineConfig } from '@playwright/test';
import { findChromium } from './test/browser/findChromium.ts';

/** Chromium loads its toolbar as web pages, anew for each test. */
const TOOLBAR_PAGES = 'InitialWebUI,WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIReloadButton';
/** Our list takes the place of Playwright's, which turns these off too. */
const BACKGROUND_SERVICES = [
  'AimEnabled',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
].join(',');

/** Together these save about a sixth of the browser tests' processor time. */
const NO_NEEDLESS_WORK = [
  '--disable-gpu-compositing',
  `--disable-features=SpareRendererForSitePerProcess,${TOOLBAR_PAGES},${BACKGROUND_SERVICES}`,
];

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
    launchOptions: { executablePath: findChromium(), args: NO_NEEDLESS_WORK },
  },
});
