import { formatRange } from '@workout/core/model/fields';
import { LOG_LIMITS } from '@workout/core/model/session';
import { WEIGHT_RANGE } from '@workout/core/model/weight';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { useLocale } from '../../../ui/locale';
import { Text } from '../../../ui/text';
import { FieldError, Input } from '../../../ui/text-field';
import { SetOptionsButton } from '../../sets/set-options';
import type { COUNT_FIELDS, SessionControl } from './session-form';

export type SetField = 'weight' | (typeof COUNT_FIELDS)[number];

const RANGES = { ...LOG_LIMITS, weight: WEIGHT_RANGE };

interface SetRowProps {
  control: SessionControl;
  itemIndex: number;
  setIndex: number;
  fields: SetField[];
  onRemove: () => void;
}

export function SetRow({ control, itemIndex, setIndex, fields, onRemove }: SetRowProps): ReactNode {
  const { formatMessage } = useLocale();
  const {
    field: { value: set, onChange },
    fieldState: { error },
  } = useController({ control, name: `items.${itemIndex}.sets.${setIndex}` });
  // An error that names no field means that all counts are blank.
  const invalidField = error && (fields.find((field) => field in error) ?? fields.at(-1));
  const number = setIndex + 1;
  return (
    <>
      <View style={styles.row}>
        <SetOptionsButton
          number={number}
          kind={set.stored.kind}
          rpe={set.stored.rpe}
          onChange={(options) => onChange({ ...set, stored: { ...set.stored, ...options } })}
        />
        {fields.map((field) => (
          <View key={field} style={styles.cell}>
            <Input
              label={formatMessage(`player.input.${field}`, { number })}
              value={set[field]}
              inputMode={field === 'reps' || field === 'durationSec' ? 'numeric' : 'decimal'}
              selectTextOnFocus
              isInvalid={field === invalidField}
              onChangeText={(text) => onChange({ ...set, [field]: text })}
              style={styles.input}
            />
            <Text variant="tag" color="mutedText" maxFontSizeMultiplier={1} style={styles.unit}>
              {formatMessage(field === 'weight' ? `unit.${set.unit}` : `set.unit.${field}`)}
            </Text>
          </View>
        ))}
        <IconButton
          icon="close"
          color="mutedText"
          size={18}
          label={formatMessage('set.remove', { number })}
          onPress={onRemove}
        />
      </View>
      {invalidField && (
        <FieldError
          message={`${formatMessage(`player.input.${invalidField}`, { number })}: ${formatRange(RANGES[invalidField])}`}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  cell: { flex: 1, minWidth: 0, justifyContent: 'center' },
  input: { paddingHorizontal: 8, fontWeight: '600', fontVariant: ['tabular-nums'] },
  unit: { position: 'absolute', right: 8, pointerEvents: 'none' },
});
