import type { ReactNode } from 'react';
import { AccessibilityInfo, Keyboard, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Card } from './card';
import { useLocale } from './locale';
import { getRequestErrorId } from './request-errors';
import { Text } from './text';
import { GUTTER, MAX_COLUMN_WIDTH } from './theme';

// Clears the main button and the tab bar.
const BOTTOM_OFFSET = 84;

const TOAST_CONFIG: ToastConfig = {
  info: ({ text1, isVisible }) =>
    isVisible && (
      <Card variant="panel" style={styles.toast}>
        <Text role="status" variant="label" color="onStrong">
          {text1}
        </Text>
      </Card>
    ),
};

export function showToast(message: string): void {
  // On Android the keyboard would cover the toast.
  Keyboard.dismiss();
  Toast.show({ text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function ToastHost(): ReactNode {
  return (
    <Toast
      type="info"
      config={TOAST_CONFIG}
      position="bottom"
      bottomOffset={useSafeAreaInsets().bottom + BOTTOM_OFFSET}
    />
  );
}

/** Returns a function that runs a local write, and tells the member if it fails, for example on a full disk. */
export function useRunWrite(): (write: () => Promise<unknown>) => void {
  const { formatMessage } = useLocale();
  return function runWrite(write) {
    write().catch((error: unknown) => {
      console.error(error);
      showToast(formatMessage('common.saveFailed'));
    });
  };
}

/** Returns a function that tells the member why a request to the server failed. */
export function useRequestErrorToast(): (error: unknown) => void {
  const { formatMessage } = useLocale();
  return (error) => showToast(formatMessage(getRequestErrorId(error)));
}

const styles = StyleSheet.create({
  toast: { marginHorizontal: GUTTER, maxWidth: MAX_COLUMN_WIDTH, paddingVertical: 12 },
});
