import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useEffectEvent, useState } from 'react';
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

/** Guards a form while `isDirty`. `finishForm` lifts the guard and then calls `leaveScreen`. */
export function useFormExit(
  isDirty: boolean,
  leaveScreen: () => void,
): { isFinished: boolean; finishForm: () => void } {
  const [isFinished, setIsFinished] = useState(false);
  useLeaveGuard(isDirty && !isFinished);
  // Navigates in an effect, because the guard is lifted only by the render that precedes it.
  const handleFinish = useEffectEvent(leaveScreen);
  useEffect(() => {
    if (isFinished) handleFinish();
  }, [isFinished]);
  return { isFinished, finishForm: () => setIsFinished(true) };
}
