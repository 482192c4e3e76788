import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './dev/browser/browser';

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: '.cache/journeys',
  fullyParallel: true,
  workers: Math.min(4, availableParallelism()),
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...contextOptions(),
    launchOptions: launchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
