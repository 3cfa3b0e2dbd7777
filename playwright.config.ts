import {defineConfig} from '@playwright/test';
import {chromiumLaunchOptions} from './test/journeys/support/chromium';
import {resultsFolder} from './test/journeys/support/runFolder';

export default defineConfig({
  testDir: 'test/journeys',
  testMatch: '*.journey.ts',
  globalSetup: './test/journeys/support/prepareRun.ts',
  outputDir: resultsFolder,
  preserveOutput: 'failures-only',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: {timeout: 10_000},
  use: {
    launchOptions: chromiumLaunchOptions(),
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
  },
});
