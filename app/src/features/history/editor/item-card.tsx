import { LOG_LIMITS, type SessionItem } from '@workout/core/model/session';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useExercise } from '../../../data/catalog';
import { Button, IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormField } from '../../../ui/form-field';
import { useLocale } from '../../../ui/locale';
import { Text } from '../../../ui/text';
import { layout } from '../../../ui/theme';
import { useExerciseNames } from '../../exercises/exercise-row';
import { Thumbnail } from '../../exercises/thumbnail';
import { COUNT_FIELDS, toSetFormValues, type NumberStyle, type SessionControl } from './session-form';
import { SetRow, type SetField } from './set-row';

/** Returns the fields that the exercise is measured by, and any other that a stored set has. */
function useSetFields({ exerciseId, sets }: SessionItem): SetField[] {
  const exercise = useExercise(exerciseId);
  const usedFields = COUNT_FIELDS.filter((field) => sets.some((set) => set[field] !== undefined));
  const countFields: SetField[] =
    usedFields.length > 0 ? usedFields : [exercise?.measure === 'duration' ? 'durationSec' : 'reps'];
  const hasWeight = exercise?.weightMode !== 'none' || sets.some((set) => set.weight);
  return hasWeight ? ['weight', ...countFields] : countFields;
}

interface ItemCardProps {
  control: SessionControl;
  item: SessionItem;
  itemIndex: number;
  numberStyle: NumberStyle;
  onRemove: () => void;
}

export function ItemCard({ control, item, itemIndex, numberStyle, onRemove }: ItemCardProps): ReactNode {
  const { formatMessage } = useLocale();
  const name = useExerciseNames()(item.exerciseId);
  const setFields = useSetFields(item);
  const { fields, append, remove } = useFieldArray({ control, name: `items.${itemIndex}.sets` });
  const sets = useWatch({ control, name: `items.${itemIndex}.sets` });

  function repeatLastSet(): void {
    const emptySet = toSetFormValues({ kind: 'normal' }, numberStyle);
    append({ ...emptySet, ...sets.at(-1), stored: emptySet.stored }, { shouldFocus: false });
  }

  return (
    <View role="group" aria-label={name}>
      <Card style={styles.card}>
        <View style={layout.row}>
          <Thumbnail exerciseId={item.exerciseId} size={48} />
          <Text variant="strong" style={layout.fill}>
            {name}
          </Text>
          <IconButton
            icon="delete"
            color="mutedText"
            label={formatMessage('player.removeExercise')}
            onPress={onRemove}
          />
        </View>
        {fields.map(({ id }, setIndex) => (
          <SetRow
            key={id}
            control={control}
            itemIndex={itemIndex}
            setIndex={setIndex}
            fields={setFields}
            onRemove={() => remove(setIndex)}
          />
        ))}
        {fields.length < LOG_LIMITS.sets.max && (
          <Button variant="link" icon="add" label={formatMessage('player.addSet')} onPress={repeatLastSet} />
        )}
        <FormField
          control={control}
          name={`items.${itemIndex}.notes`}
          multiline
          label={formatMessage('notes.label')}
          invalidText={formatMessage('common.lengthRange', LOG_LIMITS.notes)}
        />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({ card: { padding: 12, gap: 6 } });
