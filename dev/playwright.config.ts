import { defineConfig } from '@playwright/test';

import { findChromium } from './findChromium';

const PORT = 8085;

export default defineConfig({
  outputDir: 'output/test-results',
  fullyParallel: true,
  workers: 2,
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
  ],
  webServer: {
    command: `npm run start -- --port ${PORT}`,
    url: `http://localhost:${PORT}/status`,
    // CI mode turns off file watching, whose reload indicator would appear in screenshots.
    env: { CI: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
