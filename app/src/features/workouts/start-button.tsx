import type { SessionTemplate } from '@workout/core/model/active-session';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { getActiveSession, startActiveSession } from '../../data/active-session';
import { useAccountRecords } from '../../data/app-data';
import type { ListedWorkout } from '../../data/workouts';
import { Button } from '../../ui/button';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { usePrefetch } from '../../ui/navigation';
import { useRunAsMember } from '../sign-in/member-action';

function getPlayerPath(workoutId: string | null): string {
  return workoutId === null ? '/player' : `/player?workoutId=${workoutId}`;
}

export function useStartWorkout(): (workout: SessionTemplate) => void {
  const runAsMember = useRunAsMember();
  const { formatMessage } = useLocale();
  return function startWorkout(workout) {
    runAsMember(async (account) => {
      const session = getActiveSession(account);
      if (!session || (workout.id !== null && session.workoutId === workout.id)) {
        const starting = startActiveSession(account, workout);
        router.navigate(getPlayerPath(workout.id));
        return starting;
      }
      showConfirmation({
        title: formatMessage('player.alreadyRunning', { title: session.workoutTitle }),
        message: formatMessage('player.alreadyRunningHint'),
        action: { label: formatMessage('player.resume'), onPress: () => router.navigate('/player') },
      });
    });
  };
}

export function StartButton({ workout }: { workout: ListedWorkout }): ReactNode {
  const { formatMessage } = useLocale();
  const startWorkout = useStartWorkout();
  const isInProgress = useAccountRecords((records) => records.local.activeSession?.workoutId === workout.id);
  usePrefetch(getPlayerPath(workout.id));
  return (
    <Button
      icon="play"
      label={formatMessage(isInProgress ? 'player.resume' : 'workout.start')}
      onPress={() => startWorkout(workout)}
    />
  );
}
