// Every change of a comment or like locks its photo first, as deleting the photo does, so that they cannot deadlock.
import { inArray, sql, type SQL } from 'drizzle-orm';
import { photos, type comments, type likes } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { defineParameter } from '../../db/prepared-statements';
import { canSeePhotoAsMember, VIEWER_PARAMETER } from '../members/visibility';

/** Selects the photo `photoId` if the viewer may like it or comment on it. The lock delays its deletion. */
export const LOCKED_PHOTO = sql`
  select photos.id, author_id, like_count, are_comments_off from photos join users on users.id = author_id
  where photos.id = ${defineParameter('photoId', 'uuid')} and ${canSeePhotoAsMember(VIEWER_PARAMETER)}
  for no key update of photos`;

export async function lockPhotosOf(
  transaction: Queryable,
  table: typeof comments | typeof likes,
  condition: SQL | undefined,
): Promise<void> {
  const photoIds = transaction.select({ photoId: table.photoId }).from(table).where(condition);
  await transaction
    .select({ id: photos.id })
    .from(photos)
    .where(inArray(photos.id, photoIds))
    .orderBy(photos.id)
    .for('no key update');
}
