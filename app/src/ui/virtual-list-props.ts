import type { ReactElement, Ref } from 'react';
import type { ViewStyle } from 'react-native';

export interface VirtualListHandle {
  scrollToTop: () => void;
  scrollToEnd: () => void;
}

/** The props of FlashList that the app uses. */
export interface VirtualListProps<Item> {
  ref?: Ref<VirtualListHandle>;
  data: readonly Item[];
  renderItem: (row: { item: Item; index: number }) => ReactElement;
  keyExtractor?: (item: Item) => string;
  numColumns?: number;
  contentContainerStyle: ViewStyle;
  ListHeaderComponent?: ReactElement;
  ListFooterComponent?: ReactElement;
  ListEmptyComponent?: ReactElement;
  onEndReached?: () => void;
  /** A browser has no pull-to-refresh. */
  refreshing?: boolean;
  onRefresh?: () => void;
}
