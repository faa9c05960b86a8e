import type { RouteOutput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { sql } from 'drizzle-orm';
import type { Queryable } from '../../db/database';
import type { Caller } from '../../http/routes';
import { canSeePhotoAsMember } from '../members/visibility';

/** One statement, so that the row lock of a popular photo is never held across a network round trip. */
export async function setLike(
  queryable: Queryable,
  caller: Caller,
  photoId: string,
  isLiked: boolean,
): Promise<RouteOutput<'likePhoto'>> {
  const changeLike = isLiked
    ? sql`insert into likes (photo_id, photo_author_id, user_id) select id, author_id, ${caller.userId} from photo
        on conflict do nothing returning 1 as delta`
    : sql`delete from likes where photo_id = (select id from photo) and user_id = ${caller.userId} returning -1 as delta`;

  const { rows } = await queryable.execute<{ likeCount: number }>(sql`
    with photo as (
      select photos.id, author_id, like_count from photos join users on users.id = author_id
      where photos.id = ${photoId} and ${canSeePhotoAsMember(caller)}
      for no key update of photos
    ), change as (${changeLike})
    select like_count + coalesce((select delta from change), 0) as "likeCount" from photo`);
  if (!rows[0]) throw createNotFoundError('id');
  return { isLiked, likeCount: rows[0].likeCount };
}
