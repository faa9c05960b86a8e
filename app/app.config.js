/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Workout Exercise',
  slug: 'workout-exercise',
  scheme: 'workout-exercise',
  icon: require.resolve('./assets/icon.png'),
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  // Without this permission, Android delays the alert at the end of a rest.
  android: { permissions: ['android.permission.SCHEDULE_EXACT_ALARM'] },
  web: { output: 'single', favicon: require.resolve('./assets/icon.png') },
  plugins: [
    ['expo-router', { root: 'src/routes', sitemap: false }],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    ['expo-localization', { supportedLocales: ['en', 'fr', 'de', 'it', 'ru', 'zh-Hans', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-notifications',
    'expo-sqlite',
    'expo-video',
  ],
  experiments: { reactCompiler: true, baseUrl: '/app' },
};
