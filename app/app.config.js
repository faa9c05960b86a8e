const { withEntitlementsPlist } = require('expo/config-plugins');
const blockedPermissions = require('./blocked-permissions.cjs');

// The iOS bundle identifier and the Android package. Google Play refuses `com.example`; see docs/releasing.md.
const APPLICATION_ID = 'com.example.workoutexercise';
const LANGUAGES = ['en', 'fr', 'de', 'it', 'ru', 'zh-Hans', 'es'];
const ACCENT_COLOR = '#D92D20';
const adaptiveIcon = require.resolve('./assets/adaptive-icon.png');
const splashImage = require.resolve('./assets/splash.png');
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

function createPermissionTexts(language) {
  const messages = require(`../core/src/messages/${language}.json`);
  return {
    NSCameraUsageDescription: messages['permission.camera'],
    NSPhotoLibraryUsageDescription: messages['permission.photos'],
    NSLocationWhenInUseUsageDescription: messages['permission.location'],
    // Never shown. expo-location links Core Motion, and App Store Connect rejects such a binary without this text.
    NSMotionUsageDescription: messages['permission.motion'],
  };
}

/** expo-notifications always adds the push entitlement, but all of the app's notifications are local. */
function removePushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Workout Exercise',
  slug: 'workout-exercise',
  scheme: 'workout-exercise',
  version: '1.0.0',
  icon: require.resolve('./assets/icon.png'),
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: {
    package: APPLICATION_ID,
    adaptiveIcon: { foregroundImage: adaptiveIcon, monochromeImage: adaptiveIcon, backgroundColor: ACCENT_COLOR },
    // modules/backup-exclusion does the same on iOS.
    allowBackup: false,
    // Without this permission, Android delays the alert at the end of a rest.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions,
  },
  ios: {
    bundleIdentifier: APPLICATION_ID,
    // The App Store does not let a later version drop iPad support.
    supportsTablet: false,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...createPermissionTexts('en'), NSLocationDefaultAccuracyReduced: true },
    privacyManifests: require('./privacy-manifest.cjs'),
  },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: createPermissionTexts(language) }])),
  web: { output: 'single', favicon: require.resolve('./assets/favicon.png') },
  plugins: [
    // The change of the first plugin is applied last.
    removePushEntitlement,
    ['expo-router', { root: 'src/routes', sitemap: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-location', { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false }],
    ...(googleUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }]] : []),
    ['expo-notifications', { icon: require.resolve('./assets/notification-icon.png'), color: ACCENT_COLOR }],
    [
      'expo-splash-screen',
      {
        image: splashImage,
        imageWidth: 128,
        backgroundColor: '#F4F5F7',
        dark: { image: splashImage, backgroundColor: '#0C0D0F' },
      },
    ],
    'expo-sqlite',
    'expo-video',
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
};
