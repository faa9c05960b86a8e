import './intl-polyfills';
import type { Day } from 'date-fns';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { impactAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { addNetworkStateListener } from 'expo-network';
import * as SecureStore from 'expo-secure-store';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppState, Linking, Share } from 'react-native';
import type { DeviceLocale, PlatformDevice, SecretStore } from '../device';
import { createSpeech } from '../voices';
import { createPhoneAlerts } from './alerts';
import { createPhoneFileCache } from './file-cache';
import { readLocationCell } from './location';
import { phonePhotos } from './photos';
import { saveFile } from './save-file';
import { phoneSpeechEngine } from './speech';
import { openSqlStorage } from './sql-storage';
import { PhoneTimeField } from './time-field';
import { createPhoneTimerCue } from './timer-cue';
import { PhoneVideoSurface } from './video-surface';

const SECRET_KEY = 'credentials';
const KEEP_AWAKE_TAG = 'player';

const secretStore: SecretStore = {
  read: () => SecureStore.getItemAsync(SECRET_KEY),
  write: (secret) =>
    SecureStore.setItemAsync(SECRET_KEY, secret, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  clear: () => SecureStore.deleteItemAsync(SECRET_KEY),
};

function readLocale(): DeviceLocale {
  const locales = getLocales();
  const [calendar] = getCalendars();
  return {
    // Android appends regional preferences, as in en-US-u-fw-mon.
    languageTags: locales.map((locale) => locale.languageTag.replace(/-u-.*/, '')),
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((calendar.firstWeekday ?? 2) - 1) as Day,
    weightUnit: locales[0].measurementSystem === 'us' ? 'lb' : 'kg',
    uses24HourClock: calendar.uses24hourClock ?? undefined,
  };
}

function subscribeToResume(listener: () => void): () => void {
  const subscriptions = [
    AppState.addEventListener('change', (appState) => appState === 'active' && listener()),
    addNetworkStateListener(({ isConnected }) => isConnected && listener()),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

function keepScreenAwake(): () => void {
  void activateKeepAwakeAsync(KEEP_AWAKE_TAG);
  return () => void deactivateKeepAwake(KEEP_AWAKE_TAG);
}

export function createPhoneDevice(apiUrl: string | undefined): PlatformDevice {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when a phone app is built');
  const locale = readLocale();
  return {
    apiUrl: new URL(apiUrl).origin,
    fetch: (url, init) => fetch(url, init),
    createUuid: randomUUID,
    openStorage: async () => openSqlStorage(await openDatabaseAsync('workout-exercise.db')),
    secretStore,
    locale,
    subscribeToResume,
    playTimerCue: createPhoneTimerCue(),
    playTapFeedback: () => void impactAsync(),
    keepScreenAwake,
    photos: phonePhotos,
    // Without a MIME type filter, because providers label CSV files inconsistently.
    pickFile: async () => (await File.pickFileAsync({ multipleFiles: false })).result ?? undefined,
    saveFile,
    readLocationCell,
    openAppSettings: () => void Linking.openSettings(),
    // Android discards a separate `url`, so the link is part of the message.
    openShareSheet: (message) => Share.share({ message }).then(() => true),
    alerts: createPhoneAlerts(),
    speech: createSpeech(phoneSpeechEngine, locale.languageTags),
    fileCache: createPhoneFileCache(),
    VideoSurface: PhoneVideoSurface,
    TimeField: PhoneTimeField,
  };
}
