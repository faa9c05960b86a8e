import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles } from './theme';

/** Overlaps the top right corner of its parent. Without `count`, it is a dot. */
export function Badge({ label, count }: { label: string; count?: number }): ReactNode {
  const styles = useStyles();
  return (
    <View role="img" aria-label={label} style={[styles.badge, count === undefined ? styles.dot : styles.counter]}>
      {count !== undefined && (
        <Text variant="tag" color="onStrong" maxFontSizeMultiplier={1}>
          {count > 99 ? '99+' : count}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 9,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
  dot: { top: -1, right: -3, width: 10, height: 10 },
  counter: { top: 3, right: 2, minWidth: 18, height: 18, paddingHorizontal: 4 },
}));
