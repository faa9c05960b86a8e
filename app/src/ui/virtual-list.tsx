import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { Platform } from 'react-native';

// react-native-web would also dismiss the keyboard when a search scrolls its list to the top.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={KEYBOARD_DISMISS_MODE}
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
