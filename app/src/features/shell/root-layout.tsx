import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { use, useEffect, type ReactNode } from 'react';
import { AreSessionsLoadedContext, useDevice } from '../../data/app-data';
import { useAppQueryClient } from '../../data/query-client';
import { DialogHost } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { ToastHost } from '../../ui/toast';
import { Reminders } from '../calendar/reminders';
import { SessionTimers } from '../player/session-timers';
import { StackNavigator } from './navigators';
import { useHideSplashScreen } from './splash-screen';
import { useAlertNavigation } from './use-alert-navigation';

/** Puts the tabs below a screen that a link opened, so that Back leads into the app. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

export function RootLayout(): ReactNode {
  const device = useDevice();
  const queryClient = useAppQueryClient();
  const areSessionsLoaded = use(AreSessionsLoadedContext);
  const { language } = useLocale();
  useEffect(() => device.declareLanguage?.(language), [device, language]);
  useHideSplashScreen();
  useAlertNavigation();

  return (
    <QueryClientProvider client={queryClient}>
      <StatusBar style="auto" />
      <StackNavigator />
      <SessionTimers />
      {areSessionsLoaded && <Reminders />}
      <DialogHost />
      <ToastHost />
    </QueryClientProvider>
  );
}
