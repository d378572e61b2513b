const appConfig = require('../app.config');

// Native projects are generated from the root, so their settings and relative paths stay there.
const { icon, locales, plugins, android, ...sharedConfig } = appConfig;

module.exports = {
  ...sharedConfig,
  platforms: [...appConfig.platforms, 'web'],
  android: { package: android.package },
  web: { bundler: 'metro', output: 'single', favicon: `../${icon}` },
};
