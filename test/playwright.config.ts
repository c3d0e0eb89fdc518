import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from '../dev/harness/browser';

export default defineConfig({
  testDir: 'e2e',
  outputDir: '../test-results/runs',
  timeout: 240_000,
  expect: { timeout: 30_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: { launchOptions: getLaunchOptions(), actionTimeout: 45_000, screenshot: 'only-on-failure' },
  projects: [
    // Real-time audio and video can drop out when two journeys share CI's two cores.
    { name: 'journeys', grepInvert: /@acceptance/, retries: process.env.CI ? 2 : 0 },
    { name: 'acceptance', grep: /@acceptance/, retries: 0 },
  ],
});
