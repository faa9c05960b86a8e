import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { createThemedStyles, layout, MIN_TARGET_SIZE, RADIUS } from './theme';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value> {
  label: string;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  selectedValue: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  values,
  getLabel,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {values.map((value) => (
        <Touchable
          key={value}
          role="radio"
          aria-checked={value === selectedValue}
          onPress={() => onChange(value)}
          style={[styles.segment, value === selectedValue && styles.selectedSegment]}
        >
          <Text
            variant="label"
            maxFontSizeMultiplier={1.2}
            style={layout.centeredText}
            color={value === selectedValue ? 'text' : 'mutedText'}
          >
            {getLabel(value)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: { flexDirection: 'row', borderRadius: RADIUS.control, backgroundColor: colors.strongFill },
  // The border insets the selected segment without shrinking its touch target.
  segment: {
    flexGrow: 1,
    flexBasis: 56,
    minWidth: 56,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 3,
    borderColor: colors.strongFill,
  },
  selectedSegment: { backgroundColor: colors.raised },
}));
