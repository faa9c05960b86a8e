import { startSession } from '@workout/core/model/active-session';
import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useActiveSession, useIsSessionStarting } from '../../data/active-session';
import { useAccountRecords, useAppData } from '../../data/app-data';
import { useWorkout } from '../../data/workouts';
import { Player } from './player';
import { useAlertPermission } from './use-alert-permission';

// The start of a preview is in the future, so that its clock shows 0:00.
const NOT_STARTED_AT = Date.UTC(9999, 0);

/**
 * Leaves when the session ends, whether here, in another tab or by its timeout.
 * While it is prefetched, it renders the workout `workoutId` off screen, so that Start only has to reveal it.
 */
export function PlayerScreen(): ReactNode {
  const activeSession = useActiveSession();
  const upcomingWorkout = useWorkout(useLocalSearchParams<{ workoutId?: string }>().workoutId);
  const [sessionId, setSessionId] = useState('');
  if (activeSession && activeSession.id !== sessionId) setSessionId(activeSession.id);
  const hasCompleted = useAccountRecords((records) => records.session[sessionId]?.state === 'completed');
  const isActive = useIsSessionStarting() || activeSession !== undefined;
  const { keepScreenAwake } = useAppData().device;
  useFocusEffect(useCallback(() => keepScreenAwake?.(), [keepScreenAwake]));
  useAlertPermission();

  useFocusEffect(
    useCallback(() => {
      if (hasCompleted) router.replace({ pathname: `/session/${sessionId}`, params: { isNew: 'true' } });
      else if (!isActive) router.dismissTo('/workouts');
    }, [hasCompleted, isActive, sessionId]),
  );

  const previewSession =
    upcomingWorkout && sessionId === '' ? startSession('', upcomingWorkout, NOT_STARTED_AT) : undefined;
  const session = activeSession ?? previewSession;
  const item = session?.items[session.currentItemIndex];
  return session && item && <Player session={session} item={item} />;
}
