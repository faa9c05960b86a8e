import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, GUTTER, MIN_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

interface ChipProps {
  role?: 'checkbox' | 'radio';
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

export function Chip({ role = 'checkbox', label, isSelected, onPress }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.target}>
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
  /** A further filter, whose control follows the first chip. */
  extraFilter?: { control: ReactNode; isOn: boolean; onClear: () => void };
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
  extraFilter,
}: ChipRowProps<Value>): ReactNode {
  const styles = useStyles();

  function clearSelection(): void {
    onChange([]);
    extraFilter?.onClear();
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      <Chip label={anyLabel} isSelected={selection.length === 0 && !extraFilter?.isOn} onPress={clearSelection} />
      {extraFilter?.control}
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

interface ChipGroupProps<Value> {
  /** Checkboxes select any number of values, and radio buttons one. */
  role?: ChipProps['role'];
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selection: readonly Value[];
  onPress: (value: Value) => void;
}

/** A form field. */
export function ChipGroup<Value>({
  role = 'radio',
  label,
  values,
  getLabel,
  selection,
  onPress,
}: ChipGroupProps<Value>): ReactNode {
  return (
    <View>
      <Text aria-hidden variant="label" color="mutedText">
        {label}
      </Text>
      <View role={role === 'radio' ? 'radiogroup' : 'group'} aria-label={label} style={useStyles().group}>
        {values.map((value) => (
          <Chip
            key={String(value)}
            role={role}
            label={getLabel(value)}
            isSelected={selection.includes(value)}
            onPress={() => onPress(value)}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: GUTTER, gap: 8 },
  group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { minHeight: MIN_TARGET_SIZE, paddingVertical: 4, justifyContent: 'center' },
  chip: {
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    paddingHorizontal: 13,
    paddingVertical: 7,
    borderRadius: 999,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selectedChip: { borderColor: colors.text, backgroundColor: colors.text },
}));
