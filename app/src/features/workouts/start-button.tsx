import type { SessionTemplate } from '@workout/core/model/active-session';
import { router, useFocusEffect, type Href } from 'expo-router';
import { useCallback, type ReactNode } from 'react';
import { getActiveSession, startActiveSession } from '../../data/active-session';
import { useAccountRecords } from '../../data/app-data';
import type { ListedWorkout } from '../../data/workouts';
import { Button } from '../../ui/button';
import { showConfirmation } from '../../ui/dialog';
import { useLocale } from '../../ui/locale';
import { useRunAsMember } from '../sign-in/member-action';

// Lets the transition to the current screen finish first.
const PREFETCH_DELAY_MS = 350;

function getPlayerHref(workoutId: string | null): Href {
  return workoutId === null ? '/player' : { pathname: '/player', params: { workoutId } };
}

export function useStartWorkout(): (workout: SessionTemplate) => void {
  const runAsMember = useRunAsMember();
  const { formatMessage } = useLocale();
  return function startWorkout(workout) {
    runAsMember(async (account) => {
      const session = getActiveSession(account);
      if (!session || (workout.id !== null && session.workoutId === workout.id)) {
        const starting = startActiveSession(account, workout);
        router.navigate(getPlayerHref(workout.id));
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
  const workoutId = workout.id;
  useFocusEffect(
    useCallback(() => {
      const timeout = setTimeout(() => router.prefetch(getPlayerHref(workoutId)), PREFETCH_DELAY_MS);
      return () => clearTimeout(timeout);
    }, [workoutId]),
  );
  return (
    <Button
      icon="play"
      label={formatMessage(isInProgress ? 'player.resume' : 'workout.start')}
      onPress={() => startWorkout(workout)}
    />
  );
}
