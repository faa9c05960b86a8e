import { findNextSet, SESSION_TIMEOUT_MS, type ActiveSession } from '@workout/core/model/active-session';
import { applyDeadlines, listTimerEvents, type TimerEvent } from '@workout/core/model/session-timer';
import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { abandonTimedOutSession, useActiveSession } from '../../data/active-session';
import { useAccount, useDevice } from '../../data/app-data';
import { usePreference } from '../../data/settings';
import type { ScheduledAlert } from '../../device/device';
import { useLocale } from '../../ui/locale';
import { useExerciseNames } from '../exercises/exercise-row';
import { useSessionUpdate } from './use-session-update';

// An event that is later than this passed while the app was suspended, and its notification has announced it.
const MAX_CUE_DELAY_MS = 2000;
const TIMEOUT_MARGIN_MS = 1000;

/** The player keeps the screen awake, so the app can pass the timeout without ever being resumed. */
function useSessionTimeout({ startedAt }: ActiveSession): void {
  const account = useAccount();
  useEffect(() => {
    const delayMs = startedAt + SESSION_TIMEOUT_MS + TIMEOUT_MARGIN_MS - Date.now();
    const timeout = setTimeout(() => void (account && abandonTimedOutSession(account)), delayMs);
    return () => clearTimeout(timeout);
  }, [account, startedAt]);
}

function RunningTimers({ session }: { session: ActiveSession }): null {
  const device = useDevice();
  const { language, formatMessage } = useLocale();
  const getExerciseName = useExerciseNames();
  const updateSession = useSessionUpdate();
  const isVoiceOn = usePreference('isVoiceOn');
  useSessionTimeout(session);

  function describeNextSet(current: ActiveSession): string {
    const nextSet = findNextSet(current);
    const item = nextSet && current.items[nextSet.itemIndex];
    if (!item) return current.workoutTitle;
    return formatMessage('alerts.nextSet', {
      name: getExerciseName(item.target.exerciseId),
      number: nextSet.setIndex + 1,
      count: item.sets.length,
    });
  }

  function announceText(text: string): void {
    if (isVoiceOn) void device.speech?.speakText(text, language);
  }

  const createAlert = useEffectEvent((event: TimerEvent): ScheduledAlert => ({
    at: event.at,
    title: formatMessage(`alerts.${event.kind}`),
    body: describeNextSet(event.session),
  }));
  const handleEvent = useEffectEvent((event: TimerEvent) => {
    updateSession((current, now) => applyDeadlines(current, Math.max(now, event.at)));
    if (Date.now() - event.at > MAX_CUE_DELAY_MS) return;
    device.playTimerCue();
    announceText(formatMessage(`alerts.${event.kind}`));
  });

  useEffect(() => {
    const events = listTimerEvents(session);
    const futureEvents = events.filter((event) => event.at > Date.now());
    void device.alerts?.scheduleAlerts(
      'timer',
      futureEvents.filter((event) => event.kind !== 'work_start').map((event) => createAlert(event)),
    );
    // The events that end a timer are also handled when overdue, because they change the session.
    const timeouts = events
      .filter((event) => futureEvents.includes(event) || event.session !== session)
      .map((event) => setTimeout(() => handleEvent(event), event.at - Date.now()));
    return () => timeouts.forEach((timeout) => clearTimeout(timeout));
  }, [device, session]);
  useEffect(() => () => void device.alerts?.scheduleAlerts('timer', []), [device]);

  const exerciseId = session.items[session.currentItemIndex]?.target.exerciseId;
  const announcedExerciseId = useRef(exerciseId);
  const announceExercise = useEffectEvent((id: string) =>
    announceText(formatMessage('alerts.nextExercise', { name: getExerciseName(id) })),
  );
  useEffect(() => {
    if (exerciseId && exerciseId !== announcedExerciseId.current) announceExercise(exerciseId);
    announcedExerciseId.current = exerciseId;
  }, [exerciseId]);

  return null;
}

/** Draws nothing. It is mounted above all screens, so that timers keep running when the player is closed. */
export function SessionTimers(): ReactNode {
  const session = useActiveSession();
  return session && <RunningTimers key={session.id} session={session} />;
}
