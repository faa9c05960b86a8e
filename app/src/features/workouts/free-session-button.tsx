import { WORKOUT_LIMITS } from '@workout/core/model/workout';
import { useState, type ReactNode } from 'react';
import { useAccountRecords } from '../../data/app-data';
import { Button } from '../../ui/button';
import { useLocale } from '../../ui/locale';
import { ExercisePicker } from '../exercises/exercise-picker';
import { useRunAsMember } from '../sign-in/member-action';
import { useStartWorkout } from './start-button';

/** Starts a session that has no workout, with the exercises that the member picks first. */
export function FreeSessionButton(): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const startWorkout = useStartWorkout();
  const [isPicking, setIsPicking] = useState(false);
  const isTraining = useAccountRecords((records) => records.local.activeSession !== undefined);
  if (isTraining) return null;
  return (
    <>
      <Button
        variant="secondary"
        icon="play"
        label={formatMessage('workouts.startFreeSession')}
        onPress={() => runAsMember(() => setIsPicking(true))}
      />
      {isPicking && (
        <ExercisePicker
          maxCount={WORKOUT_LIMITS.items.max}
          onPick={(items) => startWorkout({ id: null, title: formatMessage('workouts.freeSession'), items })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
