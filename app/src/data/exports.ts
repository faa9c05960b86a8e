import { buildPath, parseResponse } from '@workout/core/api/client';
import type { ExerciseSummary } from '@workout/core/model/exercise';
import type { Language } from '@workout/core/model/language';
import { toLocalDate } from '@workout/core/model/local-date';
import type { Session } from '@workout/core/model/session';
import { writeHistory } from '@workout/core/history/write-history';
import type { Device } from '../device/device';
import type { Account } from './app-data';
import type { WithId } from './records';

function createFileName(extension: string): string {
  return `workout-exercise-${toLocalDate(Date.now())}.${extension}`;
}

export function exportLog(
  device: Device,
  sessions: readonly WithId<Session>[],
  exercisesById: ReadonlyMap<string, ExerciseSummary>,
  language: Language,
): Promise<void> {
  const content = writeHistory(sessions, (id) => {
    const exercise = exercisesById.get(id);
    return { name: exercise?.names[language] ?? id, primaryMuscle: exercise?.primaryMuscle };
  });
  return device.saveFile({ name: createFileName('csv'), mimeType: 'text/csv', content });
}

/** The server builds the archive, so unsent work is sent first. */
export async function exportArchive(device: Device, account: Account): Promise<void> {
  await account.sync.requestRun();
  const syncError = account.sync.status.getState().error;
  if (syncError instanceof Error) throw syncError;

  const headers = { Authorization: `Bearer ${await account.readToken()}` };
  const response = await device.fetch(device.apiUrl + buildPath('getArchive', {}), { headers });
  if (!response.ok || !response.body) return void parseResponse(response.status, await response.text());
  await device.saveFile({ name: createFileName('zip'), mimeType: 'application/zip', content: response.body });
}
