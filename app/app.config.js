const LANGUAGES = ['en', 'fr', 'de', 'it', 'ru', 'zh-Hans', 'es'];
const googleUrlScheme = process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID?.split('.').reverse().join('.');

function createPermissionTexts(language) {
  const messages = require(`../core/src/messages/${language}.json`);
  return {
    NSCameraUsageDescription: messages['permission.camera'],
    NSPhotoLibraryUsageDescription: messages['permission.photos'],
    NSLocationWhenInUseUsageDescription: messages['permission.location'],
  };
}

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Workout Exercise',
  slug: 'workout-exercise',
  scheme: 'workout-exercise',
  icon: require.resolve('./assets/icon.png'),
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  android: {
    // Without this permission, Android delays the alert at the end of a rest.
    permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
    blockedPermissions: ['android.permission.ACCESS_FINE_LOCATION'],
  },
  ios: { infoPlist: { ...createPermissionTexts('en'), NSLocationDefaultAccuracyReduced: true } },
  locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: createPermissionTexts(language) }])),
  web: { output: 'single', favicon: require.resolve('./assets/icon.png') },
  plugins: [
    ['expo-router', { root: 'src/routes', sitemap: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: LANGUAGES }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-image-picker', { microphonePermission: false }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false, motionUsagePermission: false },
    ],
    ...(googleUrlScheme ? [['@react-native-google-signin/google-signin', { iosUrlScheme: googleUrlScheme }]] : []),
    'expo-notifications',
    'expo-sqlite',
    'expo-video',
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
};
