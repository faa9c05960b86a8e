import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

/** Returns to the previous screen, or to the first tab if the app was opened on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

// Lets the transition to the current screen finish first.
const PREFETCH_DELAY_MS = 350;

/** Renders the likely next screen off screen, so that opening it only has to reveal it. */
export function usePrefetch(path: string): void {
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => router.prefetch(path), PREFETCH_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [path]),
  );
}
