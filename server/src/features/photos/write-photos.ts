import type { ParsedRouteInput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { and, eq, sql } from 'drizzle-orm';
import { comments, likes, photos } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { assertAcceptableText } from '../moderation/text-filter';
import { attachUpload, discardUpload } from '../uploads/uploads';

export async function putPhoto(
  transaction: Queryable,
  authorId: string,
  input: ParsedRouteInput<'putPhoto'>,
): Promise<void> {
  const { id, mediaKey, caption, audience, takenOn, areCommentsOff } = input;
  assertAcceptableText({ caption });
  // Serializes a request with its own retry, which would otherwise find the upload attached and no photo yet.
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`);

  const [photo] = await transaction.select().from(photos).where(eq(photos.id, id)).for('no key update');
  if (photo) {
    if (photo.authorId !== authorId || photo.state === 'deleted') throw createNotFoundError('id');
    await transaction.update(photos).set({ caption, audience, takenOn, areCommentsOff }).where(eq(photos.id, id));
    return;
  }
  const { width, height, placeholderColor } = await attachUpload(
    transaction,
    { key: mediaKey, ownerId: authorId, usage: 'photo' },
    'mediaKey',
  );
  await transaction.insert(photos).values({ ...input, authorId, width, height, placeholderColor });
}

export async function deletePhoto(transaction: Queryable, authorId: string, photoId: string): Promise<void> {
  const [photo] = await transaction
    .update(photos)
    .set({ state: 'deleted', caption: '' })
    .where(and(eq(photos.id, photoId), eq(photos.authorId, authorId)))
    .returning();
  if (!photo) throw createNotFoundError('id');

  // The rows stay, because a moderation case can refer to them.
  await transaction.update(comments).set({ state: 'deleted', text: '' }).where(eq(comments.photoId, photoId));
  await transaction.delete(likes).where(eq(likes.photoId, photoId));
  await discardUpload(transaction, photo.mediaKey);
}
