import { defineConfig } from '@playwright/test';

import { createLaunchOptions, PHONE_VIEWPORT } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.E2E_SERVER_URL,
    viewport: PHONE_VIEWPORT,
    permissions: ['camera'],
    launchOptions: createLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
