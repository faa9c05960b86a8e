import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

// react-native-web would also dismiss the keyboard when a search scrolls its list to the top.
const KEYBOARD_DISMISS_MODE = Platform.OS === 'web' ? 'none' : 'on-drag';

export function VirtualList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  // In a browser, a covered screen has no layout. FlashList would measure its rows as 0 high and mount them all.
  const isSuspended = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isSuspended ? 'hidden' : 'visible'}>
      <FlashList
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode={KEYBOARD_DISMISS_MODE}
        maintainVisibleContentPosition={{ disabled: true }}
        {...props}
      />
    </Activity>
  );
}
