import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui/text';
import { createThemedStyles } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const BAR_HEIGHT = { min: 3, max: 96 };

interface BarChartProps {
  label: string;
  bars: readonly { label: string; value: number; valueText: string }[];
  selectedIndex: number;
  onSelect: (index: number) => void;
}

export function BarChart({ label, bars, selectedIndex, onSelect }: BarChartProps): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <View role="radiogroup" aria-label={label} style={styles.bars}>
      {bars.map((bar, index) => (
        <Touchable
          key={index}
          role="radio"
          aria-checked={index === selectedIndex}
          aria-label={`${bar.label}: ${bar.valueText}`}
          onPress={() => onSelect(index)}
          style={styles.column}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                index === selectedIndex && styles.selectedBar,
                { height: (bar.value / maxValue) * BAR_HEIGHT.max },
              ]}
            />
          </View>
          <Text variant="tag" color={index === selectedIndex ? 'text' : 'mutedText'} maxFontSizeMultiplier={1}>
            {bar.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', marginHorizontal: -6 },
  column: { flex: 1, alignItems: 'center', gap: 4 },
  track: { height: BAR_HEIGHT.max, justifyContent: 'flex-end' },
  bar: { width: 30, minHeight: BAR_HEIGHT.min, borderRadius: 6, backgroundColor: colors.mutedText },
  selectedBar: { backgroundColor: colors.accent },
}));
