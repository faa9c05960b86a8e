import { formatRange } from '@workout/core/model/fields';
import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormField } from '../../../ui/form-field';
import { Icon } from '../../../ui/icon';
import { useLocale } from '../../../ui/locale';
import { DragHandle } from '../../../ui/drag-handle';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Text } from '../../../ui/text';
import { layout, MIN_TARGET_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { useExerciseNames } from '../../exercises/exercise-row';
import { Thumbnail } from '../../exercises/thumbnail';
import type { EditorControl } from './editor-form';

const MEASURES = ['reps', 'durationSec'] as const;

interface ItemCardProps {
  control: EditorControl;
  exerciseId: string;
  index: number;
  isLast: boolean;
  onDragStart: () => void;
  onMove: (fromIndex: number, toIndex: number) => void;
  onRemove: (index: number) => void;
}

export function ItemCard({
  control,
  exerciseId,
  index,
  isLast,
  onDragStart,
  onMove,
  onRemove,
}: ItemCardProps): ReactNode {
  const { formatMessage } = useLocale();
  const name = useExerciseNames()(exerciseId);
  const { field: measure } = useController({ control, name: `items.${index}.measure` });
  const { field: link } = useController({ control, name: `items.${index}.isSupersetWithNext` });
  const linkColor = link.value ? 'accentText' : 'mutedText';

  return (
    <View role="group" aria-label={name}>
      <Card style={[styles.card, isLast && styles.lastCard]}>
        <View style={layout.row}>
          <Thumbnail exerciseId={exerciseId} size={48} />
          <Text variant="strong" style={layout.fill}>
            {name}
          </Text>
          <DragHandle onDragStart={onDragStart} />
        </View>
        <View style={styles.fields}>
          {(['sets', measure.value, 'restSec'] as const).map((fieldName) => (
            <View key={fieldName} style={layout.fill}>
              <FormField
                control={control}
                name={`items.${index}.${fieldName}`}
                label={formatMessage(`editor.${fieldName}`)}
                invalidText={formatRange(WORKOUT_LIMITS[fieldName])}
                inputMode="numeric"
                selectTextOnFocus
                style={styles.input}
              />
            </View>
          ))}
        </View>
        <View style={styles.actions}>
          <View style={layout.fill}>
            <SegmentedControl
              label={formatMessage('editor.measure')}
              values={MEASURES}
              getLabel={(value) => formatMessage(`editor.measure.${value}`)}
              selectedValue={measure.value}
              onChange={measure.onChange}
            />
          </View>
          <IconButton
            icon="up"
            label={formatMessage('editor.moveUp')}
            isDisabled={index === 0}
            onPress={() => onMove(index, index - 1)}
          />
          <IconButton
            icon="down"
            label={formatMessage('editor.moveDown')}
            isDisabled={isLast}
            onPress={() => onMove(index, index + 1)}
          />
          <IconButton
            icon="delete"
            color="mutedText"
            label={formatMessage('editor.remove')}
            onPress={() => onRemove(index)}
          />
        </View>
      </Card>
      {!isLast && (
        <Touchable
          role="checkbox"
          aria-checked={link.value}
          onPress={() => link.onChange(!link.value)}
          style={styles.link}
        >
          <Icon name={link.value ? 'superset' : 'add'} color={linkColor} size={18} />
          <Text variant="label" color={linkColor} style={layout.shrink}>
            {formatMessage('superset.withNext')}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: 12, paddingTop: 8, gap: 6 },
  lastCard: { marginBottom: 12 },
  link: { flexDirection: 'row', alignItems: 'center', alignSelf: 'center', gap: 6, minHeight: MIN_TARGET_SIZE },
  fields: { flexDirection: 'row', gap: 8 },
  input: { textAlign: 'center', fontWeight: '600' },
  actions: { flexDirection: 'row', marginTop: 2 },
});
