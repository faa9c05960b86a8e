import { valibotResolver } from '@hookform/resolvers/valibot';
import { filterLinkedItems, moveLinkedItem } from '@workout/core/model/superset';
import { createDefaultItem, WORKOUT_LIMITS } from '@workout/core/model/workout';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useExercise } from '../../../data/catalog';
import { saveWorkout, useWorkout, type WorkoutContent } from '../../../data/workouts';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { FormField } from '../../../ui/form-field';
import { useLocale } from '../../../ui/locale';
import { ReorderableList } from '../../../ui/reorderable-list';
import { StackScreen } from '../../../ui/screen';
import { FieldError } from '../../../ui/text-field';
import { useRunAsMember } from '../../sign-in/member-action';
import { DeleteWorkoutButton } from '../delete-workout-button';
import { EditorFormSchema, toItemFormValues } from './editor-form';
import { ExercisePicker } from '../../exercises/exercise-picker';
import { ItemCard } from './item-card';
import { useFormExit } from '../../drafts/use-leave-guard';

export function WorkoutEditorScreen(): ReactNode {
  const params = useLocalSearchParams<{ id?: string; exerciseId?: string }>();
  const { formatMessage } = useLocale();
  const firstExercise = useExercise(params.exerciseId ?? '');
  const runAsMember = useRunAsMember();
  const workout = useWorkout(params.id);
  const [isPicking, setIsPicking] = useState(false);

  const initialItems = workout?.items ?? (firstExercise ? [createDefaultItem(firstExercise)] : []);
  const { control, handleSubmit, getValues, setValue } = useForm({
    defaultValues: { title: workout?.title ?? '', items: initialItems.map(toItemFormValues) },
    resolver: valibotResolver(EditorFormSchema),
  });
  const { fields, append, move, remove } = useFieldArray({ control, name: 'items' });
  const { isDirty, errors } = useFormState({ control });

  const { isFinished, finishForm } = useFormExit(isDirty, () => router.dismissTo('/workouts'));

  function setLinks(items: readonly { isSupersetWithNext?: boolean }[]): void {
    items.forEach((item, index) => setValue(`items.${index}.isSupersetWithNext`, item.isSupersetWithNext ?? false));
  }

  function removeItem(index: number): void {
    const items = filterLinkedItems(getValues('items'), (itemIndex) => itemIndex !== index);
    remove(index);
    setLinks(items);
  }

  function moveItem(fromIndex: number, toIndex: number): void {
    const items = moveLinkedItem(getValues('items'), fromIndex, toIndex);
    move(fromIndex, toIndex);
    setLinks(items);
  }

  function saveContent(content: WorkoutContent): void {
    runAsMember((account) => saveWorkout(account, content, params.id).then(finishForm));
  }

  const remainingItemCount = WORKOUT_LIMITS.items.max - fields.length;
  return (
    <StackScreen
      title={formatMessage(workout ? 'editor.title' : 'workouts.new')}
      headerAction={workout && !workout.readyMade && <DeleteWorkoutButton workout={workout} onDeleted={finishForm} />}
      footer={
        <>
          {errors.items && (
            <FieldError
              message={formatMessage(
                fields.length === 0 ? 'editor.itemRange' : 'editor.fixErrors',
                WORKOUT_LIMITS.items,
              )}
            />
          )}
          <Button
            label={formatMessage('common.save')}
            isDisabled={isFinished}
            onPress={() => void handleSubmit(saveContent)()}
          />
        </>
      }
    >
      <ReorderableList
        items={fields}
        onMove={moveItem}
        header={
          <Card style={styles.nameCard}>
            <FormField
              control={control}
              name="title"
              label={formatMessage('editor.name')}
              placeholder={formatMessage('editor.namePlaceholder')}
              invalidText={formatMessage('common.lengthRange', WORKOUT_LIMITS.title)}
              enterKeyHint="done"
            />
          </Card>
        }
        renderItem={(item, index, onDragStart) => (
          <ItemCard
            control={control}
            exerciseId={item.exerciseId}
            index={index}
            isLast={index === fields.length - 1}
            onDragStart={onDragStart}
            onMove={moveItem}
            onRemove={removeItem}
          />
        )}
        footer={
          <Button
            variant="secondary"
            icon="add"
            label={formatMessage(remainingItemCount > 0 ? 'editor.addExercises' : 'workout.full', {
              count: fields.length,
            })}
            isDisabled={remainingItemCount === 0}
            onPress={() => setIsPicking(true)}
          />
        }
      />
      {isPicking && (
        <ExercisePicker
          maxCount={remainingItemCount}
          onClose={() => setIsPicking(false)}
          onPick={(items) => append(items.map(toItemFormValues), { shouldFocus: false })}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({ nameCard: { padding: 12, marginBottom: 12 } });
