import type { Authentication } from '@workout/core/api/accounts';
import { createApiClient, type CallApi } from '@workout/core/api/client';
import type { DocumentKind } from '@workout/core/model/document';
import type { User } from '@workout/core/model/user';
import type { Device } from '../device/device';
import type { Account, BaseData } from './app-data';
import { openRecordStore } from './record-store';
import {
  ACCOUNT_COLLECTION_NAMES,
  EMPTY_ACCOUNT_RECORDS,
  type AccountRecords,
  type AccountStore,
  type AccountTransaction,
} from './records';
import { abandonTimedOutSession } from './active-session';
import { copyTraining, isServerHistoryIntact } from './sync/restore-recovery';
import { createSyncTask } from './sync/sync-task';

interface Credentials {
  userId: string;
  token: string;
}

/** Returns the token only to its own account, because another tab can sign in as someone else at any time. */
async function readToken(device: Device, userId: string): Promise<string | null> {
  const credentials = JSON.parse((await device.secretStore.read()) ?? 'null') as Credentials | null;
  return credentials?.userId === userId ? credentials.token : null;
}

export function connectApi(device: Device, readApiToken: () => Promise<string | null>): CallApi {
  return createApiClient({ apiUrl: device.apiUrl, fetch: device.fetch, readToken: readApiToken });
}

async function openAccount(
  { device, storage }: BaseData,
  user: User,
  deferredNames: (keyof AccountRecords)[],
): Promise<Account> {
  const store: AccountStore = await openRecordStore(storage, user.id, EMPTY_ACCOUNT_RECORDS, deferredNames);
  const readAccountToken = (): Promise<string | null> => readToken(device, user.id);
  const callApi = connectApi(device, readAccountToken);
  const account = {
    userId: user.id,
    callApi,
    readToken: readAccountToken,
    store,
    createUuid: device.createUuid,
    sync: createSyncTask(store, callApi),
  };
  await abandonTimedOutSession(account);
  return account;
}

export function closeAccount(account: Account | null): void {
  account?.sync.stop();
  account?.store.close();
}

function getStoredUser(data: BaseData): User | undefined {
  return data.deviceStore.state.getState().account.user;
}

/** Makes `data.account` match the stored user, which this tab or another one has changed. */
export async function openStoredAccount(data: BaseData, deferredNames: (keyof AccountRecords)[] = []): Promise<void> {
  const user = getStoredUser(data);
  const isOpen = (): boolean => data.account.getState()?.userId === user?.id;
  if (isOpen()) return;

  const account = user ? await openAccount(data, user, deferredNames) : null;
  // A concurrent call has finished first, or the stored user has changed again.
  if (isOpen() || getStoredUser(data)?.id !== user?.id) return closeAccount(account);
  closeAccount(data.account.getState());
  data.account.setState(account, true);
  void account?.sync.requestRun();
}

/** Stores the result of a sign-in. Work that the account left on this device resumes syncing. */
export async function completeSignIn(data: BaseData, { token, user }: Authentication): Promise<Account> {
  await data.device.secretStore.write(JSON.stringify({ userId: user.id, token } satisfies Credentials));
  await data.deviceStore.runTransaction((transaction) => transaction.put('account', 'user', user));
  await openStoredAccount(data);
  const account = data.account.getState();
  if (!account) throw new Error(`User ${user.id} was signed out during sign-in`);
  return account;
}

/**
 * Stores the result of a sign-up. If the member who is signed in could register their address again, the server no
 * longer has their account, so their training moves to the new one.
 */
export async function completeSignUp(data: BaseData, authentication: Authentication): Promise<Account> {
  const { user } = authentication;
  const lostAccount = getStoredUser(data)?.email === user.email ? data.account.getState() : null;
  if (!lostAccount || lostAccount.userId === user.id) return completeSignIn(data, authentication);

  await copyTraining(data, lostAccount.store.state.getState(), user.id);
  const account = await completeSignIn(data, authentication);
  await lostAccount.store.runTransaction(eraseRecords);
  return account;
}

export function hasUnsentWork({
  outbox,
  local,
  draft,
  draftImage,
  withdrawnPost,
}: Omit<AccountRecords, DocumentKind>): boolean {
  const hasEntries = [outbox, draftImage, withdrawnPost].some((records) => Object.keys(records).length > 0);
  return hasEntries || Object.values(draft).some(({ text }) => text !== '') || local.activeSession !== undefined;
}

async function eraseRecords(transaction: AccountTransaction): Promise<void> {
  for (const name of ACCOUNT_COLLECTION_NAMES) {
    const keys = Object.keys(await transaction.getAll(name));
    await Promise.all(keys.map((key) => transaction.delete(name, key)));
  }
}

async function eraseRecordsIfSynced(transaction: AccountTransaction): Promise<void> {
  const [outbox, local, draft, draftImage, withdrawnPost] = await Promise.all([
    transaction.getAll('outbox'),
    transaction.getAll('local'),
    transaction.getAll('draft'),
    transaction.getAll('draftImage'),
    transaction.getAll('withdrawnPost'),
  ]);
  if (!hasUnsentWork({ outbox, local, draft, draftImage, withdrawnPost })) await eraseRecords(transaction);
}

async function forgetSignIn(data: BaseData): Promise<void> {
  await data.deviceStore.runTransaction((transaction) => transaction.delete('account', 'user'));
  await openStoredAccount(data);
  await data.device.secretStore.clear();
}

/** Signs out, also offline. The account's records are erased only if the server confirms that it has them all. */
export async function signOut(data: BaseData, account: Account): Promise<void> {
  const token = await account.readToken();
  const callApi = connectApi(data.device, () => Promise.resolve(token));
  await forgetSignIn(data);
  const isIntact = await isServerHistoryIntact(account.store, callApi);

  // If the server is unreachable, the token stays valid until it expires, but no copy of it remains.
  callApi('signOut', {}).catch(() => undefined);

  const hasSignedInAgain = getStoredUser(data)?.id === account.userId;
  if (isIntact && !hasSignedInAgain) await account.store.runTransaction(eraseRecordsIfSynced);
}

export async function deleteAccount(data: BaseData, account: Account): Promise<void> {
  await account.callApi('deleteAccount', {});
  await forgetSignIn(data);
  await account.store.runTransaction(eraseRecords);
}
