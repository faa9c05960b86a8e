import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { MIN_TARGET_SIZE } from './theme';

/** Hidden from screen readers and the keyboard, which reorder with buttons. */
export function DragHandle({ onDragStart }: { onDragStart: () => void }): ReactNode {
  return (
    <Pressable aria-hidden tabIndex={-1} testID="drag-handle" onPressIn={onDragStart} style={styles.handle}>
      <Icon name="drag" color="mutedText" />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    touchAction: 'none',
  },
});
