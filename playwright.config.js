const { defineConfig } = require('@playwright/test');
const { installBrowserTools, launchOptions } = require('./test/support/chromium');

installBrowserTools();

module.exports = defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: process.env.APP_URL,
    launchOptions: launchOptions(),
    actionTimeout: 30_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    permissions: ['camera', 'microphone'],
    screenshot: 'only-on-failure',
  },
});
