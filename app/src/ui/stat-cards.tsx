import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from './card';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { layout } from './theme';

interface Stat {
  label: string;
  value: string;
  icon?: IconName;
}

/** Shows two cards per row. */
export function StatCards({ stats }: { stats: readonly Stat[] }): ReactNode {
  return (
    <View style={styles.grid}>
      {stats.map(({ label, value, icon }) => (
        <Card key={label} style={styles.card}>
          <View accessible role="group" aria-label={`${label}: ${value}`}>
            <View style={styles.value}>
              {icon && <Icon name={icon} color="accentText" />}
              <Text variant="title" style={layout.shrink}>
                {value}
              </Text>
            </View>
            <Text variant="caption" color="mutedText">
              {label}
            </Text>
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  card: { flexGrow: 1, flexBasis: '40%', paddingVertical: 14 },
  value: { flexDirection: 'row', alignItems: 'center', gap: 4 },
});
