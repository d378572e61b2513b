const { defineConfig } = require('@playwright/test');
const { getChromiumLaunchOptions } = require('./tests/support/chromium');

const port = Number(process.env.PREVIEW_PORT ?? 8790);
const baseURL = `http://127.0.0.1:${port}`;

module.exports = defineConfig({
  testDir: 'tests/e2e',
  timeout: 420_000,
  // The first assertion or action of a test also waits for the launch and its seeding.
  expect: { timeout: 60_000 },
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL,
    locale: 'en-GB',
    viewport: { width: 390, height: 844 },
    actionTimeout: 60_000,
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: `serve dev/dist --single --no-clipboard --listen tcp://127.0.0.1:${port}`,
    env: { NO_UPDATE_CHECK: '1' },
    url: baseURL,
  },
});
