import {
  endSession,
  hasTimedOut,
  startSession,
  type ActiveSession,
  type SessionOutcome,
  type SessionTemplate,
} from '@workout/core/model/active-session';
import { applyDeadlines, stopTimedSet } from '@workout/core/model/session-timer';
import { create } from 'zustand';
import { useAccountRecords, type Account } from './app-data';
import { writeDocument } from './documents';

/** True while a new session is being stored, so that the player can open without waiting for that. */
export const useIsSessionStarting = create(() => false);

export function useActiveSession(): ActiveSession | undefined {
  return useAccountRecords((records) => records.local.activeSession);
}

export function getActiveSession(account: Account): ActiveSession | undefined {
  return account.store.state.getState().local.activeSession;
}

/** Starts a session, unless one is already in progress. */
export function startActiveSession(account: Account, workout: SessionTemplate): Promise<void> {
  useIsSessionStarting.setState(true);
  return account.store
    .runTransaction(async (transaction) => {
      if (await transaction.get('local', 'activeSession')) return;
      await transaction.put('local', 'activeSession', startSession(account.createUuid(), workout, Date.now()));
    })
    .finally(() => useIsSessionStarting.setState(false));
}

export type SessionUpdate = (session: ActiveSession, now: number) => ActiveSession;

/** Applies `update` to the stored session, not to the copy on screen, so that two tabs keep each other's sets. */
export function updateActiveSession(account: Account, sessionId: string, update: SessionUpdate): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const session = await transaction.get('local', 'activeSession');
    if (session?.id !== sessionId) return;
    const now = Date.now();
    const updatedSession = update(applyDeadlines(session, now), now);
    if (updatedSession !== session) await transaction.put('local', 'activeSession', updatedSession);
  });
}

/** Replaces the session in progress with its record and outbox entry, in one transaction. */
export function endActiveSession(account: Account, sessionId: string, outcome: SessionOutcome): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const session = await transaction.get('local', 'activeSession');
    if (session?.id !== sessionId) return;
    const now = Date.now();
    const body = endSession(stopTimedSet(applyDeadlines(session, now), now), outcome, now);
    await writeDocument(account, transaction, { kind: 'session', id: session.id, body });
    await transaction.delete('local', 'activeSession');
  });
}

export async function abandonTimedOutSession(account: Account): Promise<void> {
  const session = getActiveSession(account);
  if (!session || !hasTimedOut(session, Date.now())) return;
  // If the storage is full, the session stays in progress until a later start or resume.
  await endActiveSession(account, session.id, 'timed_out').catch(() => undefined);
}
