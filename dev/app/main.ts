// Must be the first import, for Fast Refresh in the browser.
import '@expo/metro-runtime';
import { createDevice } from '@workout/app/src/device/create-device';
import { startApp } from '@workout/app/src/start-app';
import Constants from 'expo-constants';
import { StandInGoogleButton } from './stand-in-google-button';

// The API runs on the machine that serves this bundle.
const bundleHost = process.env.EXPO_OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
const { hostname } = new URL(`http://${bundleHost}`);

startApp({
  ...createDevice(`http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT}`),
  GoogleButton: StandInGoogleButton,
});
