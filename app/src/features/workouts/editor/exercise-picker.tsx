import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import { useState, type ReactNode } from 'react';
import { Modal } from 'react-native';
import { Button } from '../../../ui/button';
import { toggleValue } from '../../../ui/chip-row';
import { useLocale } from '../../../ui/locale';
import { StackScreen } from '../../../ui/screen';
import { FieldError } from '../../../ui/text-field';
import { ExerciseBrowser } from '../../exercises/exercise-browser';

interface ExercisePickerProps {
  maxCount: number;
  onPick: (exerciseIds: string[]) => void;
  onClose: () => void;
}

export function ExercisePicker({ maxCount, onPick, onClose }: ExercisePickerProps): ReactNode {
  const { formatMessage } = useLocale();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isOverLimit = selectedIds.length > maxCount;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent animationType="slide" onRequestClose={onClose}>
      <StackScreen
        title={formatMessage('editor.addExercises')}
        onClose={onClose}
        footer={
          selectedIds.length > 0 && (
            <>
              {isOverLimit && <FieldError message={formatMessage('editor.itemRange', WORKOUT_LIMITS.items)} />}
              <Button
                label={formatMessage('editor.addSelected', { count: selectedIds.length })}
                isDisabled={isOverLimit}
                onPress={() => onPick(selectedIds)}
              />
            </>
          )
        }
      >
        <ExerciseBrowser
          picker={{ selectedIds, onToggle: (exerciseId) => setSelectedIds((ids) => toggleValue(ids, exerciseId)) }}
        />
      </StackScreen>
    </Modal>
  );
}
