// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';
import { createDevice } from './device/create-device';
import { startApp } from './start-app';

startApp(createDevice(process.env.EXPO_PUBLIC_API_URL));
