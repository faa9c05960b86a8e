import { createStore } from 'zustand/vanilla';
import type { Device } from '../device/device';
import { closeAccount, connectApi, openStoredAccount } from './accounts';
import { abandonTimedOutSession } from './active-session';
import type { Account, AppData, BaseData } from './app-data';
import { loadLocalCatalog, refreshCatalog } from './catalog';
import { openDownloads } from './downloads';
import { recoverPickedPhoto } from './drafts';
import { openRecordStore } from './record-store';
import { EMPTY_DEVICE_RECORDS, type AccountRecords } from './records';
import { createRetryingTask } from './retrying-task';

const CATALOG_POLL_INTERVAL_MS = 15 * 60_000;
// Lets the screen that follows a change paint first.
const DOWNLOAD_DELAY_MS = 300;

function joinActiveExerciseIds({ local }: AccountRecords): string | undefined {
  return local.activeSession?.items.map(({ target }) => target.exerciseId).join();
}

function affectsDownloads(records: AccountRecords, previous: AccountRecords): boolean {
  return (
    records.workout !== previous.workout ||
    records.plan !== previous.plan ||
    records.session !== previous.session ||
    joinActiveExerciseIds(records) !== joinActiveExerciseIds(previous)
  );
}

async function openWithoutSessions(device: Device): Promise<AppData> {
  const storage = await device.openStorage();
  const localCatalog = await loadLocalCatalog(storage);
  const data: BaseData = {
    device,
    storage,
    deviceStore: await openRecordStore(storage, 'device', EMPTY_DEVICE_RECORDS),
    callPublicApi: connectApi(device, () => Promise.resolve(null)),
    catalog: createStore(() => localCatalog),
    account: createStore<Account | null>(() => null),
  };
  await openStoredAccount(data, ['session']);
  // The iOS keychain outlives an uninstall. A failure is harmless: a token is read only for a stored user.
  if (!data.account.getState()) await device.secretStore.clear().catch(() => undefined);

  const catalogTask = createRetryingTask({ run: () => refreshCatalog(data), pollIntervalMs: CATALOG_POLL_INTERVAL_MS });
  const downloads = await openDownloads(data);
  const updateDownloads = (): void => void downloads.task.requestRun();

  function watchAccount(account: Account | null): void {
    device.monitor?.setUserId(account?.userId);
    account?.store.state.subscribe(
      (records, previous) => affectsDownloads(records, previous) && setTimeout(updateDownloads, DOWNLOAD_DELAY_MS),
    );
    updateDownloads();
  }

  function resumeTasks(): void {
    const account = data.account.getState();
    if (account) void abandonTimedOutSession(account).then(account.sync.requestRun);
    void catalogTask.requestRun();
    updateDownloads();
  }

  data.account.subscribe(watchAccount);
  data.catalog.subscribe(updateDownloads);
  data.deviceStore.state.subscribe((records, previous) => {
    // A renewed token rewrites the same user, and must restart a paused sync.
    if (records.account !== previous.account) void openStoredAccount(data).then(resumeTasks);
    else updateDownloads();
  });
  const unsubscribeFromResume = device.subscribeToResume(resumeTasks);
  watchAccount(data.account.getState());
  void catalogTask.requestRun();
  recoverPickedPhoto(data).catch(console.error);

  return {
    ...data,
    downloads,
    close() {
      unsubscribeFromResume();
      catalogTask.stop();
      downloads.task.stop();
      data.deviceStore.close();
      closeAccount(data.account.getState());
    },
  };
}

/**
 * Loads the local data and starts the background tasks. It waits for no network request.
 * Years of sessions are slow to load, so `onFirstScreenReady` is called before they are there.
 */
export async function openAppData(device: Device, onFirstScreenReady?: (data: AppData) => void): Promise<AppData> {
  const data = await openWithoutSessions(device);
  onFirstScreenReady?.(data);
  await data.account.getState()?.store.deferredLoad.catch((error: unknown) => {
    data.close();
    throw error;
  });
  return data;
}
