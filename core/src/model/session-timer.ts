import { logSet, type ActiveSession, type SetTimer } from './active-session';

const GET_READY_MS = 5000;

export interface TimerPhase {
  kind: 'get_ready' | 'work' | 'switch_sides' | 'rest';
  endsAt: number;
}

/** Returns the length of one side of a timed set, its get-ready count included. */
function getSideMs(timer: SetTimer): number {
  return GET_READY_MS + timer.values.durationSec * 1000;
}

function getSetDeadline(timer: SetTimer): number {
  return timer.startedAt + timer.sideCount * getSideMs(timer);
}

export function getTimerPhases(timer: ActiveSession['timer']): TimerPhase[] {
  if (!timer) return [];
  if (timer.kind === 'rest') return [timer];
  return Array.from({ length: timer.sideCount }, (_, sideIndex): TimerPhase[] => {
    const sideStart = timer.startedAt + sideIndex * getSideMs(timer);
    return [
      { kind: sideIndex === 0 ? 'get_ready' : 'switch_sides', endsAt: sideStart + GET_READY_MS },
      { kind: 'work', endsAt: sideStart + getSideMs(timer) },
    ];
  }).flat();
}

export function startTimedSet(session: ActiveSession, timer: Omit<SetTimer, 'kind'>): ActiveSession {
  return { ...session, timer: { kind: 'set', ...timer } };
}

/** Applies every deadline up to `now`: an elapsed timed set is logged, and an elapsed rest ends. */
export function applyDeadlines(session: ActiveSession, now: number): ActiveSession {
  const { timer } = session;
  if (timer?.kind === 'rest' && timer.endsAt <= now) return clearTimer(session);
  if (timer?.kind === 'set' && getSetDeadline(timer) <= now) {
    return applyDeadlines(logSet(clearTimer(session), timer.position, timer.values, getSetDeadline(timer)), now);
  }
  return session;
}

/** Stops a timed set early and logs the seconds of its first side. During the get-ready count, it logs nothing. */
export function stopTimedSet(session: ActiveSession, now: number): ActiveSession {
  const { timer } = session;
  if (timer?.kind !== 'set') return session;
  const elapsedSec = Math.floor((now - timer.startedAt - GET_READY_MS) / 1000);
  if (elapsedSec < 1) return clearTimer(session);
  const durationSec = Math.min(elapsedSec, timer.values.durationSec);
  return logSet(clearTimer(session), timer.position, { ...timer.values, durationSec }, now);
}

export function adjustRest(session: ActiveSession, deltaSec: number, now: number): ActiveSession {
  if (session.timer?.kind !== 'rest') return session;
  return applyDeadlines({ ...session, timer: { kind: 'rest', endsAt: session.timer.endsAt + deltaSec * 1000 } }, now);
}

export function clearTimer(session: ActiveSession): ActiveSession {
  return { ...session, timer: null };
}

export interface TimerEvent {
  kind: 'work_start' | 'side_end' | 'set_end' | 'rest_end';
  at: number;
  /** The session just after the event. */
  session: ActiveSession;
}

/** Returns the events that occur without further input, including the rest that follows a timed set. */
export function listTimerEvents(session: ActiveSession): TimerEvent[] {
  const events = getTimerPhases(session.timer).map((phase, phaseIndex, phases): TimerEvent => {
    const kindByPhase = {
      get_ready: 'work_start',
      switch_sides: 'work_start',
      work: phaseIndex === phases.length - 1 ? 'set_end' : 'side_end',
      rest: 'rest_end',
    } as const;
    return { kind: kindByPhase[phase.kind], at: phase.endsAt, session: applyDeadlines(session, phase.endsAt) };
  });
  const lastEvent = events.at(-1);
  return lastEvent ? [...events, ...listTimerEvents(lastEvent.session)] : [];
}
