import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useDevice } from '../../data/app-data';
import { showDialog } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';

/** Asks before the screen or the app closes while `hasUnsavedChanges` is true. */
export function useLeaveGuard(hasUnsavedChanges: boolean): void {
  const navigation = useNavigation();
  const { confirmBeforeClose } = useDevice();
  const { formatMessage } = useLocale();

  useEffect(() => (hasUnsavedChanges ? confirmBeforeClose?.() : undefined), [hasUnsavedChanges, confirmBeforeClose]);
  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    showDialog({
      title: formatMessage('editor.confirmLeave'),
      actions: [
        { label: formatMessage('common.discard'), onPress: () => navigation.dispatch(data.action) },
        { label: formatMessage('editor.keepEditing') },
      ],
    }),
  );
}
