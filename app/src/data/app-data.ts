import type { CallApi } from '@workout/core/api/client';
import type { CatalogGuides, CatalogSummary } from '@workout/core/model/catalog';
import type { ExerciseSummary } from '@workout/core/model/exercise';
import { createContext, use, useEffect, useEffectEvent } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Device } from '../device/device';
import type { Storage } from '../device/storage';
import type { RecordStore } from './record-store';
import { EMPTY_ACCOUNT_RECORDS, type AccountRecords, type AccountStore, type DeviceRecords } from './records';
import type { RetryingTask } from './retrying-task';

export interface Account {
  userId: string;
  callApi: CallApi;
  readToken: () => Promise<string | null>;
  store: AccountStore;
  createUuid: () => string;
  sync: RetryingTask;
}

export interface LoadedCatalog extends CatalogSummary {
  exercisesById: ReadonlyMap<string, ExerciseSummary>;
  loadGuides: () => Promise<CatalogGuides>;
}

/** The state that the data modules share. */
export interface BaseData {
  device: Device;
  storage: Storage;
  deviceStore: RecordStore<DeviceRecords>;
  callPublicApi: CallApi;
  catalog: StoreApi<LoadedCatalog>;
  /** Null for a guest. */
  account: StoreApi<Account | null>;
}

export interface Downloads {
  fileNames: StoreApi<ReadonlySet<string>>;
  task: RetryingTask;
}

export interface AppData extends BaseData {
  downloads: Downloads;
  /** Stops all background work. */
  close: () => void;
}

export const AppDataContext = createContext<AppData | null>(null);

export const AreSessionsLoadedContext = createContext(false);

export function useAppData(): AppData {
  const data = use(AppDataContext);
  if (!data) throw new Error('useAppData must be called below an AppDataContext provider');
  return data;
}

export function useDevice(): Device {
  return useAppData().device;
}

/** Calls `listener` when the app returns to the foreground or to a network. */
export function useResumeListener(listener: () => void): void {
  const { subscribeToResume } = useDevice();
  const handleResume = useEffectEvent(listener);
  useEffect(() => subscribeToResume(() => handleResume()), [subscribeToResume]);
}

export function useAccount(): Account | null {
  return useStore(useAppData().account);
}

const guestRecords = createStore(() => EMPTY_ACCOUNT_RECORDS);

/** `selector` must return a stable value for unchanged records. A guest has no records. */
export function useAccountRecords<Selection>(selector: (records: AccountRecords) => Selection): Selection {
  return useStore(useAccount()?.store.state ?? guestRecords, selector);
}
