import { addItems, addSet, removeItem, removeSet, swapItem, toggleSuperset } from '@workout/core/model/session-changes';
import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { SwitchRow } from '../../ui/switch-row';
import { ExercisePicker } from '../exercises/exercise-picker';
import { PlateCalculator } from './plate-calculator';
import { useSessionUpdate } from './use-session-update';
import type { SetActions, SetRowData } from './use-set-entries';

export function PlatesButton({ row, actions }: { row: SetRowData; actions: SetActions }): ReactNode {
  const { formatMessage } = useLocale();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button variant="link" icon="calculator" label={formatMessage('plates.open')} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <PlateCalculator
          initialText={row.weightText}
          unit={row.unit}
          onUse={(value) => actions.changeRow(row, { weight: { value, unit: row.unit } })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

interface SetButtonsProps {
  setCount: number;
  hasOpenSet: boolean;
  children: ReactNode;
}

export function SetButtons({ setCount, hasOpenSet, children }: SetButtonsProps): ReactNode {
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
      {children}
      {setCount > 1 && hasOpenSet && (
        <Button variant="link" label={formatMessage('player.removeSet')} onPress={() => updateSession(removeSet)} />
      )}
    </View>
  );
}

interface ExerciseButtonsProps {
  exerciseId: string;
  itemCount: number;
  hasOpenSet: boolean;
  hasLoggedSet: boolean;
  isLast: boolean;
  isSupersetWithNext: boolean;
}

export function ExerciseButtons({
  exerciseId,
  itemCount,
  hasOpenSet,
  hasLoggedSet,
  isLast,
  isSupersetWithNext,
}: ExerciseButtonsProps): ReactNode {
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
          icon="swap"
          label={formatMessage('player.swapExercise')}
          onPress={() => setPickerPurpose('swap')}
        />
      )}
      <Button
        variant="secondary"
        icon="add"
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
      {!isLast && (
        <SwitchRow
          label={formatMessage('superset.withNext')}
          isOn={isSupersetWithNext}
          onChange={() => updateSession(toggleSuperset)}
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
          replacedId={exerciseId}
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
