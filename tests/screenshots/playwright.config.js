const path = require('node:path');
const { defineConfig } = require('@playwright/test');
const baseConfig = require('../../playwright.config');

const rootDirectory = path.resolve(__dirname, '../..');
const PHONE = { width: 390, height: 844 };

const OPTIONS_BY_CONFIGURATION = {
  phone: { viewport: PHONE, isAudited: true },
  'phone-dark-french': { viewport: PHONE, locale: 'fr-FR', colorScheme: 'dark' },
  'phone-small-french': { viewport: { width: 320, height: 568 }, locale: 'fr-FR' },
  'phone-landscape': { viewport: { width: 844, height: 390 } },
  'phone-large-text': { viewport: PHONE, fontScale: 2 },
  'tablet-portrait': { viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { viewport: { width: 1180, height: 820 } },
};

module.exports = defineConfig({
  ...baseConfig,
  testDir: __dirname,
  timeout: 600_000,
  webServer: { ...baseConfig.webServer, cwd: rootDirectory },
  projects: [
    ...Object.entries(OPTIONS_BY_CONFIGURATION).map(([name, use]) => ({
      name,
      use,
      testMatch: 'screens.spec.js',
    })),
    { name: 'readme', use: { viewport: PHONE, deviceScaleFactor: 2 }, testMatch: 'readme.spec.js' },
  ],
});
