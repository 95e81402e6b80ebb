import { defineConfig } from '@playwright/test';

import { launchOptions } from '../scripts/chromium.cjs';

export default defineConfig({
  testMatch: '**/*.spec.ts',
  outputDir: '../test-results',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // Generous, so that a busy machine is slow and not red. No test asserts on time.
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    actionTimeout: 30_000,
    // Playwright's own download otherwise runs as a cut-down shell that has no camera.
    channel: 'chromium',
    launchOptions: launchOptions(),
    screenshot: 'only-on-failure',
  },
});
