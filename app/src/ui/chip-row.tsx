import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

function Chip({ label, isSelected, onPress }: { label: string; isSelected: boolean; onPress: () => void }): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role="checkbox" aria-checked={isSelected} onPress={onPress} style={styles.target}>
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <Text variant="label" color={isSelected ? 'card' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChipRowProps<Value> {
  /** The first chip, which stands for an empty selection. */
  anyLabel: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selection: readonly Value[];
  onChange: (selection: Value[]) => void;
}

export function toggleValue<Value>(selection: readonly Value[], value: Value): Value[] {
  return selection.includes(value) ? selection.filter((other) => other !== value) : [...selection, value];
}

export function ChipRow<Value extends string>({
  anyLabel,
  values,
  getLabel,
  selection,
  onChange,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <Chip label={anyLabel} isSelected={selection.length === 0} onPress={() => onChange([])} />
      {values.map((value) => (
        <Chip
          key={value}
          label={getLabel(value)}
          isSelected={selection.includes(value)}
          onPress={() => onChange(toggleValue(selection, value))}
        />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: GUTTER, gap: 8 },
  target: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  chip: { paddingHorizontal: 14, paddingVertical: 8, borderRadius: 999, backgroundColor: colors.card },
  selectedChip: { backgroundColor: colors.text },
}));
