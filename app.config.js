const { version } = require('./package.json');

const APPLICATION_ID = 'app.rollside';

// A debug build loads its JavaScript from Metro over the network; a release build has no network.
const isDebugBuild = process.env.ROLLSIDE_DEBUG_BUILD === '1';
const DEBUG_ONLY_PERMISSIONS = ['INTERNET', 'SYSTEM_ALERT_WINDOW'];
const UNUSED_PERMISSIONS = ['READ_MEDIA_IMAGES', 'RECORD_AUDIO'];
const blockedPermissions = [...UNUSED_PERMISSIONS, ...(isDebugBuild ? [] : DEBUG_ONLY_PERMISSIONS)];

module.exports = {
  name: 'Rollside',
  slug: 'rollside',
  scheme: 'rollside',
  version,
  platforms: ['ios', 'android'],
  orientation: 'default',
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: APPLICATION_ID, supportsTablet: true },
  android: {
    package: APPLICATION_ID,
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: 'Unlock your register with Face ID.' }],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Take a photo of a member. It stays on this device.',
        photosPermission: 'Choose a photo of a member. It stays on this device.',
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    '@react-native-community/datetimepicker',
  ],
};
