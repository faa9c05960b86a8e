import { router } from 'expo-router';
import { useEffect } from 'react';
import { useDevice } from '../../data/app-data';
import type { AlertChannel } from '../../device/device';

function openAlertScreen(channel: AlertChannel): void {
  if (channel === 'timer') router.navigate('/player');
  // The tab navigator ignores `dismissTo`.
  else if (router.canDismiss()) router.dismissTo('/workouts');
  else router.navigate('/workouts');
}

/** Opens the player when a timer alert is tapped, and today's plan when a reminder is. */
export function useAlertNavigation(): void {
  const { alerts } = useDevice();
  useEffect(() => alerts?.subscribeToTaps?.(openAlertScreen), [alerts]);
}
