import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/harness/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results/runs',
  timeout: 240_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 30_000, screenshot: 'only-on-failure' },
});
