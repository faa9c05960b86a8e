import type { ARCHIVE_ROUTES } from '@workout/core/api/archive';
import { hasErrorCode } from '@workout/core/api/errors';
import { makeZip } from 'client-zip';
import type { Handlers } from '../../http/routes';
import type { FileStore } from '../../outside/files';
import type { Services } from '../../services';
import { getFileName } from '../uploads/uploads';
import { readImagePaths, type ImagePaths } from './image-paths';
import { readAccountData, readCommunityData } from './member-data';
import { formatTrainingLog, readTrainingData } from './training-data';

/** Reads one image at a time, as the client consumes the archive. */
async function* generateEntries(
  files: FileStore,
  textsByName: Record<string, string>,
  imagePaths: ImagePaths,
): AsyncGenerator<{ name: string; input: string | Uint8Array }> {
  for (const [name, input] of Object.entries(textsByName)) yield { name, input };
  for (const [key, name] of imagePaths) {
    try {
      yield { name, input: await files.readFile(getFileName(key, 'full')) };
    } catch (error) {
      // A file can be missing after a restore, which must not keep the member from the rest.
      if (!hasErrorCode(error, 'not_found')) throw error;
    }
  }
}

function formatJson(value: object): string {
  return JSON.stringify(value, undefined, '\t');
}

export function createArchiveHandlers({
  database,
  files,
  consumeRateLimit,
}: Services): Handlers<keyof typeof ARCHIVE_ROUTES> {
  return {
    async getArchive({ caller: { userId }, reply }) {
      await consumeRateLimit('archivesPerMember', userId);
      const imagePaths = await readImagePaths(database, userId);
      const account = await readAccountData(database, userId, imagePaths);
      const training = await readTrainingData(database, userId);
      const textsByName = {
        'account.json': formatJson(account),
        'community.json': formatJson(await readCommunityData(database, userId, imagePaths)),
        'training.json': formatJson(training),
        'training-log.csv': await formatTrainingLog(database, training, account.language),
      };
      reply.header('Content-Disposition', 'attachment; filename="workout-exercise.zip"');
      return makeZip(generateEntries(files, textsByName, imagePaths));
    },
  };
}
