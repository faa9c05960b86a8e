import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useLocale } from '../../ui/locale';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';

const PLATE_HEIGHT = { min: 30, max: 120 };
const MAX_DRAWN_PLATE_COUNT = 16;

/** Draws one end of a bar. */
export function LoadedBar({ plates, maxPlate }: { plates: readonly number[]; maxPlate: number }): ReactNode {
  const styles = useStyles();
  const { formatNumber } = useLocale();
  const getHeight = (plate: number): number =>
    PLATE_HEIGHT.min + (PLATE_HEIGHT.max - PLATE_HEIGHT.min) * Math.sqrt(plate / maxPlate);
  return (
    <View aria-hidden style={styles.frame}>
      <View style={styles.bar} />
      <View style={styles.collar} />
      {plates.slice(0, MAX_DRAWN_PLATE_COUNT).map((plate, index) => (
        <View key={index} style={[styles.plate, { height: getHeight(plate) }]}>
          <Text variant="tag" color="onStrong" numberOfLines={1} maxFontSizeMultiplier={1}>
            {formatNumber(plate)}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { height: PLATE_HEIGHT.max, flexDirection: 'row', alignItems: 'center', gap: 3, paddingLeft: 44 },
  bar: { position: 'absolute', left: 0, right: 0, height: 14, borderRadius: 4, backgroundColor: colors.strongFill },
  collar: { width: 10, height: 34, borderRadius: 3, backgroundColor: colors.mutedText },
  plate: {
    width: 32,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 7,
    backgroundColor: colors.accent,
  },
}));
