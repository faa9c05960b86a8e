import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactNode } from 'react';
import { useDevice } from '../../data/app-data';
import { useAppQueryClient } from '../../data/query-client';
import { useSelectedLanguage } from '../../data/settings';
import { DialogHost } from '../../ui/dialog';
import { createLocale, LocaleContext } from '../../ui/locale';
import { ToastHost } from '../../ui/toast';
import { Reminders } from '../calendar/reminders';
import { SessionTimers } from '../player/session-timers';
import { StackNavigator } from './navigators';

/** Puts the tabs below a screen that a link opened, so that Back leads into the app. */
export const ROUTER_SETTINGS = { anchor: '(tabs)' };

export function RootLayout(): ReactNode {
  const device = useDevice();
  const queryClient = useAppQueryClient();
  const language = useSelectedLanguage();
  useEffect(() => device.declareLanguage?.(language), [device, language]);

  return (
    <LocaleContext value={createLocale(language, device.locale)}>
      <QueryClientProvider client={queryClient}>
        <StatusBar style="auto" />
        <StackNavigator />
        <SessionTimers />
        <Reminders />
        <DialogHost />
        <ToastHost />
      </QueryClientProvider>
    </LocaleContext>
  );
}
