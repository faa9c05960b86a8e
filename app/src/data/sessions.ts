import { isCompleted, isRecoverable, type Session } from '@workout/core/model/session';
import memoizeOne from 'memoize-one';
import { useDeferredValue } from 'react';
import { useAccountRecords, type Account } from './app-data';
import { resolveDocumentId, writeDocument } from './documents';
import type { AccountRecords, WithId } from './records';
import { createSortedLister } from './sorted-list';

const listSessions = createSortedLister<Session>(({ endedAt }) => endedAt);

const indexSessions = memoizeOne((records: AccountRecords['session']) => {
  const sessions = listSessions(records);
  return { completed: sessions.filter(isCompleted), recoverable: sessions.find(isRecoverable) };
});

/** Newest first. A change is deferred, so that covered screens do not delay the one that opens after it. */
export function useCompletedSessions(): WithId<Session>[] {
  return useDeferredValue(useAccountRecords((records) => indexSessions(records.session).completed));
}

export function useHasTrained(): boolean {
  return useAccountRecords((records) => indexSessions(records.session).completed.length > 0);
}

/** Returns the newest session that timed out and has been neither saved nor discarded. */
export function useRecoverableSession(): WithId<Session> | undefined {
  return useAccountRecords((records) => indexSessions(records.session).recoverable);
}

export function resolveRecoverableSession(account: Account, id: string, choice: 'save' | 'discard'): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const session = await transaction.get('session', id);
    if (!session || !isRecoverable(session)) return;
    const body: Session = choice === 'save' ? { ...session, state: 'completed' } : { ...session, isDiscarded: true };
    await writeDocument(account, transaction, { kind: 'session', id, body });
  });
}

/** Stores a session that the member has entered or edited. */
export function saveSession(account: Account, session: Session, existingId?: string): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    const id = await resolveDocumentId(account, transaction, 'session', existingId);
    await writeDocument(account, transaction, { kind: 'session', id, body: { ...session, isEdited: true } });
  });
}

/** Also revokes the sessions' links, which could not be reached afterwards. */
export function deleteSessions(account: Account, sessionIds: readonly string[]): Promise<void> {
  return account.store.runTransaction(async (transaction) => {
    for (const [id, share] of Object.entries(await transaction.getAll('share'))) {
      if (sessionIds.includes(share.sessionId))
        await writeDocument(account, transaction, { kind: 'share', id, body: null });
    }
    for (const id of sessionIds) {
      const session = await transaction.get('session', id);
      const body: Session | null = session?.importedAt
        ? { ...session, state: 'removed', items: [], notes: undefined }
        : null;
      await writeDocument(account, transaction, { kind: 'session', id, body });
    }
  });
}
