import { createDefaultItem, WORKOUT_LIMITS, type WorkoutItem } from '@workout/core/model/workout';
import { useState, type ReactNode } from 'react';
import { useCatalog } from '../../data/catalog';
import { Button } from '../../ui/button';
import { toggleValue } from '../../ui/chip-row';
import { useLocale } from '../../ui/locale';
import { ModalScreen } from '../../ui/screen';
import { FieldError } from '../../ui/text-field';
import { CustomExerciseButton } from './custom-exercise-editor';
import { ExerciseBrowser } from './exercise-browser';

interface ExercisePickerProps {
  /** A swap selects one exercise at a time. */
  purpose?: 'add' | 'swap';
  /** Lists the exercises that resemble this one first. */
  replacedId?: string;
  maxCount: number;
  onPick: (defaultItems: WorkoutItem[]) => void;
  /** Also called before `onPick`. */
  onClose: () => void;
}

export function ExercisePicker({
  purpose = 'add',
  replacedId = '',
  maxCount,
  onPick,
  onClose,
}: ExercisePickerProps): ReactNode {
  const { formatMessage } = useLocale();
  const { exercisesById } = useCatalog();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isOverLimit = selectedIds.length > maxCount;
  const isSwap = purpose === 'swap';
  const title = formatMessage(isSwap ? 'player.swapExercise' : 'editor.addExercises');

  function toggleExercise(exerciseId: string): void {
    setSelectedIds((ids) => (isSwap ? [exerciseId] : toggleValue(ids, exerciseId)));
  }

  function confirmSelection(): void {
    onClose();
    onPick(selectedIds.flatMap((id) => exercisesById.get(id) ?? []).map(createDefaultItem));
  }

  return (
    <ModalScreen
      title={title}
      headerAction={<CustomExerciseButton onSaved={toggleExercise} />}
      onClose={onClose}
      footer={
        selectedIds.length > 0 && (
          <>
            {isOverLimit && <FieldError message={formatMessage('editor.itemRange', WORKOUT_LIMITS.items)} />}
            <Button
              label={isSwap ? title : formatMessage('editor.addSelected', { count: selectedIds.length })}
              isDisabled={isOverLimit}
              onPress={confirmSelection}
            />
          </>
        )
      }
    >
      <ExerciseBrowser
        picker={{ selectedIds, onToggle: toggleExercise, replacedExercise: exercisesById.get(replacedId) }}
      />
    </ModalScreen>
  );
}
