import type { MemberDocument } from '@workout/core/model/document';
import { isCompleted } from '@workout/core/model/session';
import type { Account } from '../app-data';
import { writeDocument } from '../documents';
import type { ImportRecords } from './import-ids';
import type { ImportPlan } from './import-plan';
import { listWithIds } from '../records';
import { deleteSessions, useCompletedSessions } from '../sessions';

// Keeps the storage available to other writes, such as a logged set, during a long import.
const DOCUMENTS_PER_TRANSACTION = 100;

export function readImportRecords({ store }: Account): Promise<ImportRecords> {
  return store.runTransaction(async (transaction) => ({
    ...store.state.getState(),
    version: await transaction.getAll('version'),
  }));
}

/** Someone who starts with an import trains in the unit of its latest weight. */
function listUnitSettings({ store }: Account, { sessions }: ImportPlan): MemberDocument[] {
  const sets = [...sessions.values()].flatMap(({ items }) => items.flatMap((item) => item.sets));
  const units = sets.findLast(({ weight }) => weight)?.weight?.unit;
  const hasTrained = Object.values(store.state.getState().session).some(isCompleted);
  return units && !hasTrained ? [{ kind: 'setting', id: 'units', body: { units } }] : [];
}

/** An interrupted import can be repeated: it then adds only what is missing. */
export async function runImport(
  account: Account,
  plan: ImportPlan,
  onProgress: (fraction: number) => void,
): Promise<void> {
  const importedAt = new Date().toISOString();
  const documents = [
    ...listUnitSettings(account, plan),
    ...Array.from(plan.customExercises, ([id, body]): MemberDocument => ({
      kind: 'customExercise',
      id,
      body: { importedAt, ...body },
    })),
    ...Array.from(plan.sessions, ([id, body]): MemberDocument => ({
      kind: 'session',
      id,
      body: { importedAt, ...body },
    })),
  ];
  for (let index = 0; index < documents.length; index += DOCUMENTS_PER_TRANSACTION) {
    onProgress(index / documents.length);
    const batch = documents.slice(index, index + DOCUMENTS_PER_TRANSACTION);
    await account.store.runTransaction((transaction) =>
      Promise.all(batch.map((document) => writeDocument(account, transaction, document))),
    );
  }
}

export interface PastImport {
  importedAt: string;
  sessionIds: string[];
}

export function useLatestImport(): PastImport | undefined {
  const sessions = useCompletedSessions();
  const importedAt = sessions
    .flatMap((session) => session.importedAt ?? [])
    .sort()
    .at(-1);
  if (!importedAt) return undefined;
  return {
    importedAt,
    sessionIds: sessions.filter((session) => session.importedAt === importedAt).map(({ id }) => id),
  };
}

export async function undoImport(account: Account, { importedAt, sessionIds }: PastImport): Promise<void> {
  await deleteSessions(account, sessionIds);
  await account.store.runTransaction(async (transaction) => {
    for (const { id, ...exercise } of listWithIds(await transaction.getAll('customExercise'))) {
      if (exercise.importedAt !== importedAt) continue;
      await writeDocument(account, transaction, { kind: 'customExercise', id, body: { ...exercise, isRetired: true } });
    }
  });
}
