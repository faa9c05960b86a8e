import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';

/** A failure of the store rejects with `unavailable`. */
export interface FileStore {
  writeFile: (name: string, bytes: Uint8Array) => Promise<void>;
  /** Rejects with `not_found` if the file does not exist. */
  readFile: (name: string) => Promise<Uint8Array>;
  /** Succeeds if the file does not exist. */
  deleteFile: (name: string) => Promise<void>;
}

/**
 * Names start with random hex digits, which spreads them over 256 directories.
 * All stores share this layout, so that a plain copy moves the files from one to another.
 */
export function getRelativePath(name: string): string {
  return `${name.slice(0, 2)}/${name}`;
}

/** `cause` is logged, and not sent to the client. */
export function throwStoreError(cause: unknown): never {
  throw Object.assign(new ApiError('unavailable', 'The file store is unavailable'), { cause });
}

/** Rejects unless `store` can write, read and delete a file. */
export async function checkFileStore(store: FileStore): Promise<void> {
  const name = `${randomUUID()}-probe`;
  await store.writeFile(name, new Uint8Array(1));
  await store.readFile(name);
  await store.deleteFile(name);
}

export function createDiskFileStore(rootDirectory: string): FileStore {
  const getPath = (name: string): string => join(rootDirectory, getRelativePath(name));
  return {
    async writeFile(name, bytes) {
      await mkdir(dirname(getPath(name)), { recursive: true, mode: 0o700 }).catch(throwStoreError);
      await writeFile(getPath(name), bytes, { flush: true }).catch(throwStoreError);
    },
    readFile: (name) =>
      readFile(getPath(name)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') throw createNotFoundError('key');
        throwStoreError(error);
      }),
    deleteFile: (name) => rm(getPath(name), { force: true }).catch(throwStoreError),
  };
}
