import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './dev/browser/browser';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/journeys',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  // Under load the Firestore emulator can stall for a minute. A journey that needed a retry is listed as flaky.
  retries: 2,
  forbidOnly: true,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    ...contextOptions(),
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
