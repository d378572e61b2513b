const { transformIgnorePatterns } = require('jest-expo/jest-preset');

const ESM_PACKAGES = '@noble|@exodus|ensure-string|immer|react-redux|@reduxjs|@shopify/flash-list';
const TIME_ZONES = ['Europe/Paris', 'America/Los_Angeles', 'Pacific/Auckland'];

const nodeProject = {
  transform: {
    '\\.js$': [
      'babel-jest',
      { configFile: false, plugins: ['@babel/plugin-transform-modules-commonjs'] },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!(${ESM_PACKAGES}))`],
  setupFilesAfterEnv: ['<rootDir>/tests/support/setUpCleanup.js'],
};

function createNativeProject(platformName, directories) {
  const caller = {
    name: 'metro',
    bundler: 'jest',
    platform: platformName,
    supportsReactCompiler: true,
  };
  return {
    displayName: platformName,
    preset: `jest-expo/${platformName}`,
    // The preset's own transform, plus React Compiler, so that tests run the code that ships.
    transform: { '\\.[jt]sx?$': ['babel-jest', { caller }] },
    resolver: 'react-native-worklets/jest/resolver.js',
    testMatch: directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`),
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ESM_PACKAGES}|@gorhom|`),
    ),
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/setUpNative.js',
      '<rootDir>/tests/support/setUpCleanup.js',
    ],
  };
}

module.exports = {
  // With a cold cache, a file's first test also transpiles the routes' dependencies.
  testTimeout: 600_000,
  maxWorkers: '100%',
  projects: [
    {
      ...nodeProject,
      displayName: 'node',
      testMatch: ['<rootDir>/{src,dev,tests}/**/*.test.js'],
      testPathIgnorePatterns: [
        '<rootDir>/(src/platform|tests/acceptance|tests/screens)/',
        '\\.dates\\.test\\.js$',
      ],
    },
    ...TIME_ZONES.map((timeZone) => ({
      ...nodeProject,
      displayName: timeZone,
      testMatch: ['<rootDir>/src/**/*.dates.test.js'],
      testEnvironment: '<rootDir>/tests/support/TimeZoneEnvironment.js',
      testEnvironmentOptions: { timeZone },
    })),
    createNativeProject('ios', ['src/platform', 'tests/acceptance', 'tests/screens']),
    createNativeProject('android', ['src/platform', 'tests/acceptance']),
  ],
};
