import { useState, type ReactNode } from 'react';
import { useAppData, useDevice, type Account } from '../../data/app-data';
import { saveUser, useUser } from '../../data/user';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { SwitchRow } from '../../ui/switch-row';
import { useRequestAsMember } from '../sign-in/member-action';

/** A page cannot open the browser's settings, so it explains where they are. */
export function useOpenLocationSettings(): (onRetry?: () => void) => void {
  const { openAppSettings } = useDevice();
  const { formatMessage } = useLocale();
  return (onRetry) =>
    openAppSettings
      ? openAppSettings()
      : showDialog({
          title: formatMessage('nearby.needsLocation'),
          message: formatMessage('nearby.browserHelp'),
          actions: [{ label: formatMessage('common.done'), onPress: onRetry }],
        });
}

export function LocationSharingSwitch(): ReactNode {
  const data = useAppData();
  const { formatMessage } = useLocale();
  const requestAsMember = useRequestAsMember();
  const openLocationSettings = useOpenLocationSettings();
  const isShared = useUser()?.shareLocation ?? false;
  const [pendingValue, setPendingValue] = useState<boolean>();

  async function saveChoice(account: Account, isOn: boolean): Promise<void> {
    if (!isOn) return saveUser(data, await account.callApi('stopSharingLocation', {}));
    const geohash = await data.device.readLocationCell(true);
    if (geohash) return saveUser(data, await account.callApi('shareLocation', { geohash }));
    showDialog({
      title: formatMessage('nearby.needsLocation'),
      actions: [{ label: formatMessage('settings.title'), onPress: openLocationSettings }],
    });
  }

  function changeChoice(isOn: boolean): void {
    if (pendingValue !== undefined) return;
    setPendingValue(isOn);
    requestAsMember((account) => saveChoice(account, isOn).finally(() => setPendingValue(undefined)));
  }

  return (
    <SwitchRow
      label={formatMessage('settings.shareLocation')}
      hint={formatMessage('settings.shareLocationHint')}
      isOn={pendingValue ?? isShared}
      onChange={changeChoice}
    />
  );
}
