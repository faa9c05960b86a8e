import type { LocalDate } from '@workout/core/model/local-date';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { ListRow } from '../../ui/list-row';
import { useLocale } from '../../ui/locale';
import { Thumbnail } from '../exercises/thumbnail';
import { useRunAsMember } from '../sign-in/member-action';
import { WorkoutSheet } from '../workouts/workout-sheet';

/** Asks which workout was done on `date`, and opens the session editor with its exercises. */
export function LogSessionButton({ date }: { date: LocalDate }): ReactNode {
  const { formatMessage } = useLocale();
  const runAsMember = useRunAsMember();
  const [isPicking, setIsPicking] = useState(false);

  function openEditor(workoutId?: string): void {
    setIsPicking(false);
    router.navigate({ pathname: '/session-editor', params: { date, workoutId } });
  }

  return (
    <>
      <Button
        variant="secondary"
        icon="edit"
        label={formatMessage('history.log')}
        onPress={() => runAsMember(() => setIsPicking(true))}
      />
      {isPicking && (
        <WorkoutSheet onPick={openEditor} onClose={() => setIsPicking(false)}>
          <ListRow
            title={formatMessage('workouts.freeSession')}
            leading={<Thumbnail exerciseId={undefined} />}
            selection={{ role: 'radio', isSelected: false }}
            onPress={() => openEditor()}
          />
        </WorkoutSheet>
      )}
    </>
  );
}
