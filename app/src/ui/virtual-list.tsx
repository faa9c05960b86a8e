import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import type { VirtualListProps } from './virtual-list-props';

export function VirtualList<Item>({ ref, ...props }: VirtualListProps<Item>): ReactNode {
  return (
    <FlashList
      ref={ref as Ref<FlashListRef<Item>>}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReachedThreshold={1}
      {...props}
    />
  );
}
