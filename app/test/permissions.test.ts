import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { LANGUAGES } from '@workout/core/model/language';
import { beforeAll, expect, test } from 'vitest';

const require = createRequire(import.meta.url);
const { AndroidConfig } = require('expo/config-plugins');

const FEATURES_BY_ANDROID_PERMISSION = {
  'android.permission.ACCESS_COARSE_LOCATION': 'Nearby members',
  'android.permission.ACCESS_NETWORK_STATE': 'Sync when the connection returns',
  'android.permission.CAMERA': 'Taking a photo',
  'android.permission.INTERNET': 'The API and videos',
  'android.permission.MODIFY_AUDIO_SETTINGS': 'The audio mode of the timer sound',
  'android.permission.POST_NOTIFICATIONS': 'Timer alerts and reminders',
  'android.permission.RECEIVE_BOOT_COMPLETED': 'Reminders after a restart of the phone',
  'android.permission.SCHEDULE_EXACT_ALARM': 'A punctual alert at the end of a rest',
  'android.permission.VIBRATE': 'Haptics in the player',
  'android.permission.WRITE_EXTERNAL_STORAGE': 'Taking a photo on Android 9 and earlier',
};

const FEATURES_BY_IOS_PERMISSION = {
  NSCameraUsageDescription: 'Taking a photo',
  NSLocationWhenInUseUsageDescription: 'Nearby members',
  NSMotionUsageDescription: 'Nearby members: never requested, but required of a binary with expo-location',
  NSPhotoLibraryUsageDescription: 'Choosing a photo',
};

async function readCommandJson(binName, commandArguments) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [require.resolve(`expo/bin/${binName}`), ...commandArguments, '--json'],
    { cwd: join(import.meta.dirname, '..'), env: { ...process.env, EXPO_NO_TELEMETRY: '1' } },
  );
  return JSON.parse(stdout);
}

/** Covers the libraries in node_modules. Their Maven dependencies are resolved only by a build. */
async function readLibraryManifests() {
  const [{ modules }, { dependencies }] = await Promise.all([
    readCommandJson('autolinking', ['resolve', '--platform', 'android']),
    readCommandJson('autolinking', ['react-native-config', '--platform', 'android']),
  ]);
  const projects = [
    ...modules.flatMap((module) => module.projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const paths = projects.map(({ sourceDir }) => join(sourceDir, 'src/main/AndroidManifest.xml')).filter(existsSync);
  return Promise.all(paths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
}

/** Applies the rule of Android's manifest merger: `tools:node="remove"` drops a permission from all manifests. */
function mergePermissions(manifests) {
  const entries = manifests.flatMap(({ manifest }) =>
    ['uses-permission', 'uses-permission-sdk-23'].flatMap((tag) => manifest[tag] ?? []),
  );
  const names = new Set(entries.map((entry) => entry.$['android:name']));
  for (const entry of entries) if (entry.$['tools:node'] === 'remove') names.delete(entry.$['android:name']);
  return [...names].sort();
}

function selectPermissionTexts(infoPlist) {
  return Object.fromEntries(Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription')));
}

let locales, ios, android;
beforeAll(async () => {
  const config = await readCommandJson('cli', ['config', '--type', 'introspect']);
  locales = config.locales;
  ({ ios, android } = config._internal.modResults);
}, 60_000);

test('the merged Android manifest has exactly the permissions that a feature uses', { timeout: 60_000 }, async () => {
  const permissions = mergePermissions([android.manifest, ...(await readLibraryManifests())]);
  expect(permissions).toEqual(Object.keys(FEATURES_BY_ANDROID_PERMISSION));
});

test('Info.plist has exactly the permissions that a feature uses', () => {
  expect(Object.keys(selectPermissionTexts(ios.infoPlist)).sort()).toEqual(Object.keys(FEATURES_BY_IOS_PERMISSION));
});

test('the iOS app has no entitlement', () => {
  expect(ios.entitlements).toEqual({});
});

test('the iOS app has no background mode', () => {
  expect(ios.infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('no plugin replaces a permission text with its default', () => {
  expect(selectPermissionTexts(ios.infoPlist)).toEqual(locales.en.ios);
});

test.each(Object.keys(FEATURES_BY_IOS_PERMISSION))('%s has its own text in every language', (key) => {
  const texts = LANGUAGES.map((language) => locales[language].ios[key]).filter(Boolean);
  expect(new Set(texts).size).toBe(LANGUAGES.length);
});
