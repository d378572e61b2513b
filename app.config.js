const { version } = require('./package.json');
const { ios: permissionTexts } = require('./assets/locales/en.json');

const APPLICATION_ID = 'app.rollside';
const SPLASH_IMAGE = './assets/images/splash.png';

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
  icon: './assets/images/icon.png',
  locales: { en: './assets/locales/en.json', fr: './assets/locales/fr.json' },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    supportsTablet: true,
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: {
      foregroundImage: './assets/images/android-foreground.png',
      monochromeImage: './assets/images/android-monochrome.png',
      backgroundColor: '#2563EB',
    },
    allowBackup: false,
    predictiveBackGestureEnabled: false,
    blockedPermissions: blockedPermissions.map((name) => `android.permission.${name}`),
  },
  experiments: { reactCompiler: true },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-sqlite', { useSQLCipher: true, enableFTS: false }],
    'expo-secure-store',
    ['expo-local-authentication', { faceIDPermission: permissionTexts.NSFaceIDUsageDescription }],
    [
      'expo-image-picker',
      {
        cameraPermission: permissionTexts.NSCameraUsageDescription,
        photosPermission: permissionTexts.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['en', 'fr'] }],
    [
      'expo-splash-screen',
      {
        image: SPLASH_IMAGE,
        imageWidth: 180,
        backgroundColor: '#F8FAFC',
        dark: { image: SPLASH_IMAGE, backgroundColor: '#0B1120' },
      },
    ],
    '@react-native-community/datetimepicker',
  ],
};
