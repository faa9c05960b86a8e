import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useAppData } from '../../data/app-data';
import { savePreference, usePreference } from '../../data/settings';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';

/** Asks for the permissions that timer alerts need, once per device. */
export function useAlertPermission(): void {
  const data = useAppData();
  const { formatMessage } = useLocale();
  const isFocused = useIsFocused();
  const hasRequested = usePreference('hasRequestedAlerts');

  const requestPermissions = useEffectEvent(async () => {
    const { alerts } = data.device;
    if (!alerts || hasRequested) return;
    const isGranted = await alerts.requestPermission('timer', formatMessage('alerts.channel'));
    await savePreference(data, 'hasRequestedAlerts', true);
    if (!isGranted || !alerts.openExactAlarmSettings) return;
    showDialog({
      title: formatMessage('alerts.exactTitle'),
      message: formatMessage('alerts.exactMessage'),
      actions: [
        { label: formatMessage('alerts.openSettings'), onPress: () => void alerts.openExactAlarmSettings?.() },
        { label: formatMessage('common.notNow') },
      ],
    });
  });
  useEffect(() => {
    if (isFocused) requestPermissions().catch(console.error);
  }, [isFocused]);
}
