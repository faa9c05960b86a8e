import type { Settings } from '@workout/core/model/settings';
import { useAppData } from '../../data/app-data';
import type { Preferences } from '../../data/records';
import { savePreference, saveSetting } from '../../data/settings';
import { useRunWrite } from '../../ui/toast';

export function useSavePreference(): <Name extends keyof Preferences>(name: Name, value: Preferences[Name]) => void {
  const data = useAppData();
  const runWrite = useRunWrite();
  return (name, value) => runWrite(() => savePreference(data, name, value));
}

export function useSaveSetting(): <Name extends keyof Settings>(name: Name, value: Preferences[Name]) => void {
  const data = useAppData();
  const runWrite = useRunWrite();
  return (name, value) => runWrite(() => saveSetting(data, name, value));
}
