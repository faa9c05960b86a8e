import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles, layout } from '../../ui/theme';

const MAX_BAR_HEIGHT = 110;

interface Bar {
  label: string;
  value: number;
  valueText: string;
}

export function BarChart({ title, bars }: { title: string; bars: readonly Bar[] }): ReactNode {
  const styles = useStyles();
  const maxValue = Math.max(1, ...bars.map(({ value }) => value));
  return (
    <Card>
      <Text role="heading" variant="strong">
        {title}
      </Text>
      <View style={styles.bars}>
        {bars.map(({ label, value, valueText }, index) => (
          <View key={index} accessible role="img" aria-label={`${label}: ${valueText}`} style={layout.fill}>
            <Text variant="tag" maxFontSizeMultiplier={1.2} style={styles.text}>
              {valueText}
            </Text>
            <View
              style={[
                styles.bar,
                value === maxValue && styles.highestBar,
                { height: (value / maxValue) * MAX_BAR_HEIGHT },
              ]}
            />
            <Text variant="tag" color="mutedText" numberOfLines={1} maxFontSizeMultiplier={1.2} style={styles.text}>
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bars: { flexDirection: 'row', alignItems: 'flex-end' },
  bar: { width: 26, alignSelf: 'center', marginVertical: 4, borderRadius: 6, backgroundColor: colors.mutedText },
  highestBar: { backgroundColor: colors.accent },
  text: { textAlign: 'center' },
}));
