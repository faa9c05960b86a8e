/* global beforeEach, jest */
require('react-native-gesture-handler/jestSetup');
require('@testing-library/react-native').configure({ asyncUtilTimeout: 20_000 });
beforeEach(() => void jest.clearAllMocks());

// Hermes has none of these.
for (const name of ['PluralRules', 'Locale', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'])
  delete Intl[name];
delete globalThis.crypto;
delete Array.prototype.toSorted;

// The tests use Node's fetch, whose bodies pipe only into Node's streams.
globalThis.WritableStream = require('node:stream/web').WritableStream;

// Without a layout, FlashList would mount every row.
require('react-native').View.prototype.measureLayout = (_relativeView, reportLayout) => reportLayout(0, 0, 390, 400);

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

// jest-expo has no native side for these modules.
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: require('../../../test/harness/sqlite').openSqliteConnection }));
jest.mock('@react-native-community/datetimepicker', () => require('react-native').View);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(),
  createAudioPlayer: () => ({ seekTo: jest.fn(), play: jest.fn() }),
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove: jest.fn() }) }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-notifications', () => require('./notifications-mock.cjs'));
jest.mock('expo-location', () => ({ getForegroundPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(),
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true }],
}));

jest.mock('expo-secure-store', () => {
  const secrets = new Map();
  return {
    getItemAsync: async (key) => secrets.get(key) ?? null,
    setItemAsync: async (key, value) => void secrets.set(key, value),
    deleteItemAsync: async (key) => void secrets.delete(key),
  };
});

jest.mock('expo-video', () => ({
  VideoView: require('react-native').View,
  useVideoPlayer: (uri, configurePlayer) =>
    require('react').useMemo(() => {
      const player = { uri, play: jest.fn(), pause: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
      configurePlayer(player);
      return player;
    }, [uri]),
}));

// Installs expo-router's own mocks before any test imports the router.
require('expo-router/testing-library');
