import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium.js';

const PORT = 8090;

export default defineConfig({
  outputDir: 'build/playwright',
  // The first page load waits for Metro to bundle the app.
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 360, height: 800 },
    hasTouch: true,
    permissions: ['camera'],
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium(), args: ['--use-fake-device-for-media-stream'] },
  },
  projects: [
    { name: 'journeys', testDir: 'test/e2e/journeys', workers: 1 },
    {
      name: 'screenshots',
      testDir: 'test/e2e/screenshots',
      fullyParallel: true,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npm run dev -- --port ${PORT}`,
    port: PORT,
    reuseExistingServer: !process.env.CI,
  },
});
