import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createThemedStyles } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactNode {
  const styles = useStyles();
  const percent = Math.floor(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.border },
  bar: { height: 6, backgroundColor: colors.accent },
}));
