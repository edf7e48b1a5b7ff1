import {defineConfig} from '@playwright/test';
import {launchOptions, PHONE} from './test/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  timeout: 120_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {...PHONE, launchOptions, actionTimeout: 30_000, screenshot: 'only-on-failure'},
});
