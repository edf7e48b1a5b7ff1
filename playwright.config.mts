import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A journey that passes only at its second try is still listed, as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  use: {...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure'},
});
