import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

// Expo Router does this only in its own entry point, which `startApp` replaces.
void SplashScreen.preventAutoHideAsync();

/** Every component that can be the first content of the app must call this. */
export function useHideSplashScreen(): void {
  useEffect(() => SplashScreen.hide(), []);
}
