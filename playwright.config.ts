import { defineConfig } from '@playwright/test';

import { findChromium } from './dev/browser';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/playwright',
  tsconfig: 'tsconfig.json',
  fullyParallel: true,
  workers: 2,
  // A journey that passes only at the second try is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--use-fake-device-for-media-stream', '--disable-gpu'],
    },
  },
});
