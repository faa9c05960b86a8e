import { addItems, addSet, removeItem, removeSet, swapItem } from '@workout/core/model/session-changes';
import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { ExercisePicker } from '../exercises/exercise-picker';
import { useSessionUpdate } from './use-session-update';

export function SetButtons({ setCount, hasOpenSet }: { setCount: number; hasOpenSet: boolean }): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  return (
    <View style={styles.row}>
      {setCount < WORKOUT_LIMITS.sets.max && (
        <Button
          variant="link"
          icon="add"
          label={formatMessage('player.addSet')}
          onPress={() => updateSession(addSet)}
        />
      )}
      {setCount > 1 && hasOpenSet && (
        <Button variant="link" label={formatMessage('player.removeSet')} onPress={() => updateSession(removeSet)} />
      )}
    </View>
  );
}

interface ExerciseButtonsProps {
  itemCount: number;
  hasOpenSet: boolean;
  hasLoggedSet: boolean;
}

export function ExerciseButtons({ itemCount, hasOpenSet, hasLoggedSet }: ExerciseButtonsProps): ReactNode {
  const { formatMessage } = useLocale();
  const updateSession = useSessionUpdate();
  const [pickerPurpose, setPickerPurpose] = useState<'add' | 'swap'>();
  const closePicker = (): void => setPickerPurpose(undefined);
  const freeItemCount = WORKOUT_LIMITS.items.max - itemCount;
  return (
    <>
      {hasOpenSet && (
        <Button
          variant="secondary"
          label={formatMessage('player.swapExercise')}
          onPress={() => setPickerPurpose('swap')}
        />
      )}
      <Button
        variant="secondary"
        label={formatMessage('editor.addExercises')}
        onPress={() => setPickerPurpose('add')}
      />
      {itemCount > 1 && !hasLoggedSet && (
        <Button
          variant="link"
          label={formatMessage('player.removeExercise')}
          onPress={() => updateSession(removeItem)}
        />
      )}
      {pickerPurpose === 'add' && (
        <ExercisePicker
          maxCount={freeItemCount}
          onPick={(targets) => updateSession((session) => addItems(session, targets))}
          onClose={closePicker}
        />
      )}
      {pickerPurpose === 'swap' && (
        <ExercisePicker
          purpose="swap"
          maxCount={hasLoggedSet ? freeItemCount : 1}
          onPick={([target]) => target && updateSession((session) => swapItem(session, target))}
          onClose={closePicker}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 16, marginVertical: -10 },
});
