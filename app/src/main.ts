// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';
import { createDevice } from './device/create-device';
import { GoogleButton, startMonitor } from './device/outside-services';
import { startApp } from './start-app';

const sentryDsn = process.env.EXPO_PUBLIC_SENTRY_DSN;

startApp({
  ...createDevice(process.env.EXPO_PUBLIC_API_URL),
  GoogleButton,
  monitor: sentryDsn ? startMonitor(sentryDsn) : undefined,
});
