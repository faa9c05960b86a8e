import type { ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { create } from 'zustand';
import { Button } from './button';
import { useLocale } from './locale';
import { Sheet } from './sheet';
import { Text } from './text';
import { layout } from './theme';

interface Dialog {
  title: string;
  message?: string;
  /** In a menu all actions are equal; otherwise the first is the primary one. */
  isMenu?: boolean;
  hasCancel?: boolean;
  /** Each closes the dialog. */
  actions: { label: string; isDestructive?: boolean; onPress?: () => void }[];
}

const useOpenDialog = create<Dialog | null>(() => null);

/** Replaces `Alert.alert`, which does nothing in a browser. */
export function showDialog(dialog: Dialog): void {
  Keyboard.dismiss();
  useOpenDialog.setState(dialog, true);
}

/** Offers `action` and Cancel. */
export function showConfirmation({
  action,
  ...texts
}: Pick<Dialog, 'title' | 'message'> & { action: Dialog['actions'][number] }): void {
  showDialog({ ...texts, actions: [action], hasCancel: true });
}

function closeDialog(): void {
  useOpenDialog.setState(null, true);
}

export function DialogHost(): ReactNode {
  const { formatMessage } = useLocale();
  const dialog = useOpenDialog();
  if (!dialog) return null;
  const actions = dialog.hasCancel ? [...dialog.actions, { label: formatMessage('common.cancel') }] : dialog.actions;
  return (
    <Sheet title={dialog.title} onClose={closeDialog}>
      <View style={layout.page}>
        {dialog.message !== undefined && <Text color="mutedText">{dialog.message}</Text>}
        {actions.map(({ label, isDestructive, onPress }, index) => (
          <Button
            key={label}
            label={label}
            variant={index === 0 && !dialog.isMenu ? 'primary' : 'secondary'}
            icon={isDestructive ? 'delete' : undefined}
            onPress={() => {
              closeDialog();
              onPress?.();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
