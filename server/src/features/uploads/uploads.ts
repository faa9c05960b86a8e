import { randomUUID } from 'node:crypto';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import { IMAGE_SIZE_NAMES, type ImageSize } from '@workout/core/model/image';
import { and, eq, isNull, sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { uploads } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { enqueueJob } from '../../jobs/queue';
import type { FileStore } from '../../outside/files';
import type { Services } from '../../services';
import { reencodeImage } from './images';

type UploadRow = typeof uploads.$inferSelect;

export function getFileUrl(key: string): string {
  return `/files/${key}`;
}

export function getFileName(key: string, size: ImageSize): string {
  return `${key}-${size}.jpg`;
}

async function deleteFiles(files: FileStore, key: string): Promise<void> {
  await Promise.all(IMAGE_SIZE_NAMES.map((size) => files.deleteFile(getFileName(key, size))));
}

/** Returns the key of the upload. */
export async function createUpload({ database, files }: Services, ownerId: string, bytes: Buffer): Promise<string> {
  const { files: encodedFiles, ...image } = await reencodeImage(bytes);
  const key = randomUUID();
  // The row comes first, so that the sweep finds the files of an upload that fails halfway.
  await database.insert(uploads).values({ key, ownerId, ...image });
  await Promise.all(encodedFiles.map((file) => files.writeFile(getFileName(key, file.size), file.bytes)));

  // A purge that ran meanwhile has missed these files.
  if ((await database.$count(users, and(eq(users.id, ownerId), isNull(users.deletedAt)))) === 0) {
    await deleteFiles(files, key);
    throw new ApiError('unauthenticated', `User ${ownerId} was deleted during the upload`);
  }
  return key;
}

/** An upload can be attached once, by its owner. `field` names the input field in the error. */
export async function attachUpload(
  transaction: Queryable,
  { key, ownerId, usage }: Pick<UploadRow, 'key' | 'ownerId' | 'usage'>,
  field: string,
): Promise<UploadRow> {
  const [upload] = await transaction
    .update(uploads)
    .set({ usage })
    .where(and(eq(uploads.key, key), eq(uploads.ownerId, ownerId), eq(uploads.usage, 'unattached')))
    .returning();
  if (!upload) throw createNotFoundError(field);
  return upload;
}

export async function discardUpload(transaction: Queryable, key: string): Promise<void> {
  await transaction.update(uploads).set({ usage: 'discarded' }).where(eq(uploads.key, key));
  await enqueueJob(transaction, 'sweepUploads', {});
}

export async function deleteUploads({ database, files }: Services, condition: SQL): Promise<void> {
  for (const { key } of await database.select({ key: uploads.key }).from(uploads).where(condition)) {
    await deleteFiles(files, key);
    await database.delete(uploads).where(eq(uploads.key, key));
  }
}

export async function sweepUploads(services: Services): Promise<void> {
  // Marked first, so that an upload cannot be attached while its files are being deleted.
  await services.database
    .update(uploads)
    .set({ usage: 'discarded' })
    .where(sql`${uploads.usage} = 'unattached' and ${uploads.createdAt} < now() - interval '1 day'`);
  await deleteUploads(services, eq(uploads.usage, 'discarded'));
}
