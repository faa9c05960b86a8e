import { Directory, File, Paths } from 'expo-file-system';
import type { FileCache } from '../device';

export function createPhoneFileCache(): FileCache {
  const directory = new Directory(Paths.document, 'media');
  return {
    listFileNames() {
      directory.create({ idempotent: true });
      return Promise.resolve(directory.list().map((entry) => entry.name));
    },
    async downloadFile(url, fileName) {
      // On Android, a failed download leaves a partial file at its destination.
      const temporaryFile = await File.downloadFileAsync(url, new File(Paths.cache, fileName), { idempotent: true });
      await temporaryFile.move(new File(directory, fileName), { overwrite: true });
    },
    getFileUri: (fileName) => Promise.resolve(new File(directory, fileName).uri),
    deleteFile: (fileName) => Promise.resolve(new File(directory, fileName).delete()),
  };
}
