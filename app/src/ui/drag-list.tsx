import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import DraggableFlatList from 'react-native-draggable-flatlist';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { GUTTER, layout } from './theme';

// In a browser, the list's own scroll gesture handler would capture the pointer and freeze the drag.
// On a phone, without an activation distance, the drag gesture would capture scrolling and the back swipe.
const PLATFORM_PROPS = Platform.select<object>({ web: { enabled: false }, default: { activationDistance: 20 } });

export interface DragListProps<Item> {
  items: Item[];
  header: ReactElement;
  footer: ReactElement;
  renderItem: (item: Item, index: number, onDragStart: () => void) => ReactNode;
  onMove: (fromIndex: number, toIndex: number) => void;
}

export function DragList<Item extends { id: string }>({
  items,
  header,
  footer,
  renderItem,
  onMove,
}: DragListProps<Item>): ReactNode {
  return (
    <GestureHandlerRootView style={layout.fill}>
      <DraggableFlatList
        {...PLATFORM_PROPS}
        data={items}
        keyExtractor={(item) => item.id}
        // The list's own `getIndex` is stale during the render that follows a move.
        renderItem={({ item, drag }) => renderItem(item, items.indexOf(item), drag)}
        onDragEnd={({ from, to }) => onMove(from, to)}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        keyboardShouldPersistTaps="handled"
        // On Android, a clipped text input loses its focus.
        removeClippedSubviews={false}
        containerStyle={layout.fill}
        contentContainerStyle={styles.content}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: 8 },
});
