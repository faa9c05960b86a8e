import { getDocumentKey, SYNC_LIMITS } from '@workout/core/api/sync';
import type { DocumentKind, MemberDocument } from '@workout/core/model/document';
import type { Account } from './app-data';
import type { AccountTransaction } from './records';

export function storeDocument(transaction: AccountTransaction, { kind, id, body }: MemberDocument): Promise<void> {
  return body === null ? transaction.delete(kind, id) : transaction.put(kind, id, body);
}

/** Stores a local edit together with its outbox entry. Every write of a synced document goes through here. */
export async function writeDocument(
  account: Pick<Account, 'createUuid'>,
  transaction: AccountTransaction,
  document: MemberDocument,
): Promise<void> {
  const outboxKey = getDocumentKey(document);
  const pendingEntry = await transaction.get('outbox', outboxKey);
  const editIds = [account.createUuid(), ...(pendingEntry?.editIds ?? [])].slice(0, SYNC_LIMITS.maxEditIdCount);
  await storeDocument(transaction, document);
  await transaction.put('outbox', outboxKey, { kind: document.kind, id: document.id, editIds, isRejected: false });
}

export function saveDocument(account: Account, document: MemberDocument): Promise<void> {
  return account.store.runTransaction((transaction) => writeDocument(account, transaction, document));
}

/** Returns a new id if `existingId` is undefined or was deleted during the edit: a deletion is never revived. */
export async function resolveDocumentId(
  account: Account,
  transaction: AccountTransaction,
  kind: DocumentKind,
  existingId: string | undefined,
): Promise<string> {
  return existingId && (await transaction.get(kind, existingId)) ? existingId : account.createUuid();
}
