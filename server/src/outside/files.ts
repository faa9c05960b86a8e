import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export interface FileStore {
  writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  readFile: (name: string) => Promise<Uint8Array>;
  /** Succeeds if the file does not exist. */
  deleteFile: (name: string) => Promise<void>;
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  // Names start with random hex digits, which spreads them over 256 directories.
  const getPath = (name: string): string => join(rootDirectory, name.slice(0, 2), name);
  return {
    async writeFile(name, bytes) {
      await mkdir(dirname(getPath(name)), { recursive: true, mode: 0o700 });
      await writeFile(getPath(name), bytes, { flush: true });
    },
    readFile: (name) => readFile(getPath(name)),
    deleteFile: (name) => rm(getPath(name), { force: true }),
  };
}
