import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from './button';
import { Card } from './card';
import { FONT_SCALE } from './font-scale';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { LARGE_FONT_SCALE, layout } from './theme';

interface Stat {
  label: string;
  value: string;
  icon?: IconName;
  note?: string;
  editAction?: { label: string; onPress: () => void };
}

/** Shows two cards per row, or one if the text is large. */
export function StatCards({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, icon, note, editAction }, index) => (
        <Card key={index} style={styles.card}>
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <View style={styles.value}>
              {icon && <Icon name={icon} color="accentText" />}
              <Text variant="title" maxFontSizeMultiplier={1.4} style={layout.shrink}>
                {value}
              </Text>
            </View>
            <Text variant="caption" color="mutedText" maxFontSizeMultiplier={1.4}>
              {label}
            </Text>
          </View>
          {note !== undefined && (
            <Text variant="label" maxFontSizeMultiplier={1.4}>
              {note}
            </Text>
          )}
          {editAction && (
            <IconButton icon="edit" color="mutedText" size={15} style={styles.editButton} {...editAction} />
          )}
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexBasis: FONT_SCALE > LARGE_FONT_SCALE ? '100%' : '40%', paddingVertical: 14, gap: 2 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  // Covers the card, with its icon in the corner.
  editButton: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: '100%',
    height: '100%',
    padding: 8,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
  },
});
