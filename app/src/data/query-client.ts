import { focusManager, QueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useAppData } from './app-data';

function createQueryClient(): QueryClient {
  // The platform's network status is only a hint, so requests are always tried. Retry is the member's choice.
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false, gcTime: 0 },
      mutations: { networkMode: 'always' },
    },
  });
}

export function useAppQueryClient(): QueryClient {
  const { device, deviceStore } = useAppData();
  const [queryClient] = useState(createQueryClient);

  useEffect(() => {
    const retryFailedQueries = (): void =>
      void queryClient.refetchQueries({ type: 'active', predicate: ({ state }) => state.status === 'error' });
    // Polling pauses while the app is in the background.
    const appStateSubscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    const unsubscribeFromResume = device.subscribeToResume(retryFailedQueries);
    // A sign-in writes to this store, also when it only renews the token.
    const unsubscribeFromDeviceStore = deviceStore.state.subscribe(retryFailedQueries);
    return () => {
      appStateSubscription.remove();
      unsubscribeFromResume();
      unsubscribeFromDeviceStore();
    };
  }, [device, deviceStore, queryClient]);
  return queryClient;
}
