import { defineConfig } from '@playwright/test';
import { availableParallelism } from 'node:os';

export default defineConfig({
  globalSetup: '../scripts/lib/test-setup.mjs',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(availableParallelism(), 4),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: process.env.CI ? 'list' : 'line',
  outputDir: process.env.E2E_OUTPUT ?? 'results',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    // Far from Japan, so that any use of the phone's own zone shows.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    // The offline-launch tests allow it. Elsewhere it would only download the app a second time.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROME_PATH },
  },
});
