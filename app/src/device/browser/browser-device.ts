import type { Day } from 'date-fns';
import { v4 as createUuid } from 'uuid';
import type { DeviceLocale, PlatformDevice, SecretStore } from '../device';
import { createSpeech } from '../voices';
import { createBrowserAlerts } from './alerts';
import { createBrowserFileCache } from './file-cache';
import { openIndexedDbStorage } from './indexed-db-storage';
import { readLocationCell } from './location';
import { browserPhotos } from './photos';
import { pickFile } from './pick-file';
import { subscribeToRelease } from './releases';
import { saveFile } from './save-file';
import { browserSpeechEngine } from './speech';
import { BrowserTimeField } from './time-field';
import { createBrowserTimerCue } from './timer-cue';
import { BrowserVideoSurface } from './video-surface';
import { keepScreenAwake } from './wake-lock';

const SECRET_KEY = 'credentials';

const secretStore: SecretStore = {
  read: () => Promise.resolve(localStorage.getItem(SECRET_KEY)),
  write(secret) {
    // From sign-in on, the storage can hold unsent work, which the browser must not evict.
    void navigator.storage?.persist();
    return Promise.resolve(localStorage.setItem(SECRET_KEY, secret));
  },
  clear: () => Promise.resolve(localStorage.removeItem(SECRET_KEY)),
};

function readLocale(): DeviceLocale {
  const locale = new Intl.Locale(navigator.language);
  // Intl numbers Sunday as 7. Firefox has no week information.
  const firstDay = locale.getWeekInfo?.().firstDay ?? 1;
  return {
    languageTags: navigator.languages,
    firstWeekday: (firstDay % 7) as Day,
    weightUnit: locale.region === 'US' ? 'lb' : 'kg',
  };
}

function subscribeToResume(listener: () => void): () => void {
  const controller = new AbortController();
  window.addEventListener('online', listener, { signal: controller.signal });
  document.addEventListener('visibilitychange', () => !document.hidden && listener(), { signal: controller.signal });
  return () => controller.abort();
}

function confirmBeforeClose(): () => void {
  const controller = new AbortController();
  window.addEventListener('beforeunload', (event) => event.preventDefault(), { signal: controller.signal });
  return () => controller.abort();
}

async function openShareSheet(text: string): Promise<boolean> {
  if (!('share' in navigator)) return false;
  // Web Share also rejects when no tap has just happened.
  return navigator.share({ text }).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}

/** `apiUrl` defaults to the origin that serves the web app. Several capabilities exist only on HTTPS and localhost. */
export function createBrowserDevice(apiUrl: string | undefined): PlatformDevice {
  const locale = readLocale();
  return {
    apiUrl: new URL(apiUrl ?? location.href).origin,
    fetch: (url, init) => fetch(url, init),
    createUuid: () => createUuid(),
    openStorage: () => openIndexedDbStorage('workout-exercise'),
    secretStore,
    locale,
    subscribeToResume,
    confirmBeforeClose,
    subscribeToRelease: 'serviceWorker' in navigator ? subscribeToRelease : undefined,
    declareLanguage: (language) => document.documentElement.setAttribute('lang', language),
    photos: browserPhotos,
    pickFile,
    saveFile,
    readLocationCell,
    openShareSheet,
    copyText: navigator.clipboard?.writeText.bind(navigator.clipboard),
    playTimerCue: createBrowserTimerCue(),
    keepScreenAwake: 'wakeLock' in navigator ? keepScreenAwake : undefined,
    alerts: 'Notification' in window && 'serviceWorker' in navigator ? createBrowserAlerts() : undefined,
    speech: 'speechSynthesis' in window ? createSpeech(browserSpeechEngine, locale.languageTags) : undefined,
    fileCache: 'caches' in window ? createBrowserFileCache() : undefined,
    VideoSurface: BrowserVideoSurface,
    TimeField: BrowserTimeField,
  };
}
