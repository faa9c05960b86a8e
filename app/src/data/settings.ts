import { resolveLanguage, type Language } from '@workout/core/model/language';
import type { Settings } from '@workout/core/model/settings';
import type { WeightUnit } from '@workout/core/model/weight';
import { useStore } from 'zustand';
import { useAccountRecords, useAppData, useDevice, type Account, type BaseData } from './app-data';
import { saveDocument } from './documents';
import type { Preferences } from './records';

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useAppData().deviceStore.state, (records) => records.preferences[name]);
}

export function savePreference<Name extends keyof Preferences>(
  data: BaseData,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  return data.deviceStore.runTransaction((transaction) => transaction.put('preferences', name, value));
}

export function saveAccountSetting<Name extends keyof Settings>(
  account: Account,
  name: Name,
  value: Settings[Name],
): Promise<void> {
  return saveDocument(account, { kind: 'setting', id: name, body: { [name]: value } });
}

export function useAccountSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  return useAccountRecords((records) => records.setting[name]?.[name]);
}

/** Saves to the account, and also to the device, so that the choice still applies after sign-out. */
export async function saveSetting<Name extends keyof Settings>(
  data: BaseData,
  name: Name,
  value: Preferences[Name],
): Promise<void> {
  const account = data.account.getState();
  if (account) await saveAccountSetting(account, name, value);
  await savePreference(data, name, value);
}

/** Returns the account's choice, else the device's, else undefined. */
export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const accountValue = useAccountSetting(name);
  const deviceValue = usePreference(name);
  return accountValue === undefined ? deviceValue : accountValue;
}

export function useSelectedLanguage(): Language {
  const { languageTags } = useDevice().locale;
  return useSetting('language') ?? resolveLanguage(languageTags);
}

export function useWeightUnit(): WeightUnit {
  const { weightUnit } = useDevice().locale;
  return useSetting('units') ?? weightUnit;
}
