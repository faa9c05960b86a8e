import type { RouteOutput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';
import { bindViewer, dropAgentRole, VIEWER_PARAMETER, type ViewerValues } from '../members/visibility';
import { LOCKED_PHOTO } from './photo-locks';

type LikeValues = ViewerValues & { photoId: string };

/** One statement, so that the row lock of a popular photo is never held across a network round trip. */
function buildLikeStatement(changeLike: SQL): SQL {
  return sql`
    with photo as (${LOCKED_PHOTO}), change as (${changeLike})
    select like_count + coalesce((select delta from change), 0) as "likeCount" from photo`;
}

const insertLike = prepareStatement<LikeValues, { likeCount: number }>(
  'insert_like',
  buildLikeStatement(sql`
    insert into likes (photo_id, photo_author_id, user_id) select id, author_id, ${VIEWER_PARAMETER.userId} from photo
    on conflict do nothing returning 1 as delta`),
);

const deleteLike = prepareStatement<LikeValues, { likeCount: number }>(
  'delete_like',
  buildLikeStatement(sql`
    delete from likes where photo_id = (select id from photo) and user_id = ${VIEWER_PARAMETER.userId}
    returning -1 as delta`),
);

export async function setLike(
  database: Database,
  caller: Caller,
  photoId: string,
  isLiked: boolean,
): Promise<RouteOutput<'likePhoto'>> {
  const changeLike = isLiked ? insertLike : deleteLike;
  const [row] = await changeLike(database, { photoId, ...bindViewer(dropAgentRole(caller)) });
  if (!row) throw createNotFoundError('id');
  return { isLiked, likeCount: row.likeCount };
}
