import type { Page } from '@workout/core/api/route';
import type { Photo } from '@workout/core/model/photo';
import { sql } from 'drizzle-orm';
import { createBatchLoader } from '../../db/batching';
import type { Database } from '../../db/database';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';
import { canSeeMember, type Viewer } from '../members/visibility';

const PHOTO_IDS = sql`${defineParameter('photoIds', 'uuid[]')}::uuid[]`;
const AUTHOR_IDS = sql`${defineParameter('authorIds', 'uuid[]')}::uuid[]`;

/** Has a row for each viewer who may see all the authors, and has no photo with a `takenOn` on the page. */
const selectViewerLikes = prepareStatement<
  Record<'viewerIds' | 'photoIds' | 'authorIds', readonly string[]>,
  { viewerId: string; likedIds: string[] }
>(
  'select_viewer_likes',
  sql`
    with authors as materialized (select * from users where id = any(${AUTHOR_IDS}))
    select viewer_id as "viewerId", array(
      select photo_id from likes
      where user_id = viewer_id and photo_id = any(${PHOTO_IDS})
    ) as "likedIds"
    from unnest(${defineParameter('viewerIds', 'uuid[]')}) as viewer_id
    where (select bool_and(${canSeeMember({ userId: sql`viewer_id`, isAgent: false })}) from authors as users)
      and (viewer_id <> all(${AUTHOR_IDS})
        or viewer_id not in (select author_id from photos where id = any(${PHOTO_IDS}) and taken_on is not null))`,
);

/** The like can be newer than the page. */
function markLiked(photo: Photo): Photo {
  return { ...photo, isLiked: true, likeCount: Math.max(1, photo.likeCount) };
}

/**
 * For a page that differs between members only by their likes, blocks, suspension and `takenOn`. Simultaneous
 * requests share a guest's page and add their own likes. A member to whom that page does not apply reads their own.
 */
export function sharePageReads(
  database: Database,
  readPage: (viewer: Viewer) => Promise<Page<Photo>>,
): (caller: Caller | undefined) => Promise<Page<Photo>> {
  const joinBatch = createBatchLoader(async (callers: readonly (Caller | undefined)[], closeBatch) => {
    closeBatch();
    if (callers.length === 1) return undefined;
    const page = await readPage(undefined);
    const viewerIds = callers.flatMap((caller) => caller?.userId ?? []);
    const photoIds = page.items.map(({ id }) => id);
    const authorIds = page.items.map(({ authorId }) => authorId);
    return { page, viewers: await selectViewerLikes(database, { viewerIds, photoIds, authorIds }) };
  });

  return async function readSharedPage(caller) {
    const batch = caller?.isSuspended ? undefined : await joinBatch(caller);
    const likedIds = caller ? batch?.viewers.find(({ viewerId }) => viewerId === caller.userId)?.likedIds : [];
    if (!batch || !likedIds) return readPage(caller);
    const items = batch.page.items.map((photo) => (likedIds.includes(photo.id) ? markLiked(photo) : photo));
    return { ...batch.page, items };
  };
}
