import { router } from 'expo-router';

/** Returns to the previous screen, or to the first tab if the app was opened on this one. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
