import type { Page } from '@workout/core/api/route';
import { TOP_RANKING, type Photo } from '@workout/core/model/photo';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { createCursorError, limitToPage, PAGE_SIZE } from '../../db/paging';
import { defineParameter } from '../../db/prepared-statements';
import {
  canSeeMemberWithId,
  canSeePublishedPhoto,
  IS_PUBLISHED,
  VIEWER_PARAMETER,
  type Viewer,
} from '../members/visibility';
import { NEWEST_FIRST, preparePhotoQuery, toPhoto } from './photo-query';

// At this depth the cursor is 6 kB, which still fits the request line of common proxies.
const MAX_DEPTH = 300;

/** Likes change between pages, so neither an offset nor a score avoids repeats and gaps; the shown ids do. */
interface TopCursor {
  rankedAt: number;
  shownIds: string[];
}

function encodeTopCursor({ rankedAt, shownIds }: TopCursor): string {
  return `${rankedAt}.${Buffer.from(shownIds.join('').replaceAll('-', ''), 'hex').toString('base64url')}`;
}

function decodeTopCursor(cursor: string): TopCursor {
  const [, rankedAt, encodedIds] = /^(\d{1,13})\.([\w-]+)$/.exec(cursor) ?? [];
  if (!encodedIds) throw createCursorError();
  return {
    rankedAt: Number(rankedAt),
    shownIds: Buffer.from(encodedIds, 'base64url').toString('hex').match(/.{32}/g) ?? [],
  };
}

const { ageOffsetHours, gravity, maxAgeHours } = TOP_RANKING;
const RANKING_TIME = defineParameter('rankingTime', 'timestamptz');
const IS_AUTHOR_VISIBLE = canSeeMemberWithId(VIEWER_PARAMETER, sql`author_id`);
const LIKED_TIERS = sql`generate_series(1, (select max(like_tier) from photos where ${IS_PUBLISHED})) as tier`;
const BEST_FIRST = sql`score desc, ${NEWEST_FIRST}`;

function selectFromTier(tier: SQL, ageLimitHours: SQL | number): SQL {
  return sql`
    select *,
      like_count / power(date_part('epoch', ${RANKING_TIME} - created_at) / 3600 + ${ageOffsetHours}, ${gravity}) as score
    from photos
    where ${IS_PUBLISHED} and like_tier = ${tier}
      and created_at between ${RANKING_TIME} - ${ageLimitHours} * interval '1 hour' and ${RANKING_TIME}
      and id not in (table shown_ids)`;
}

const REACHABLE_AGE_HOURS = sql`
  least(${maxAgeHours}, power((power(2, tier) - 0.5) / (table bound), ${1 / gravity}) - ${ageOffsetHours})`;

/**
 * Selects the best photos without scoring all of the last 30 days. The newest photos of each like tier give a lower
 * bound for the last score on the page. A photo of tier t has fewer than 2^t - 0.5 likes, so it can reach that bound
 * only up to `REACHABLE_AGE_HOURS`: for t = 4 and a bound of 2, just under two hours. Without a bound, liked photos
 * may not fill the page, and the newest photos of tier 0 follow them.
 */
const selectTopPhotos = preparePhotoQuery<{ rankingTime: string; shownIds: string[] }>('select_top_photos', {
  source: sql`
    with shown_ids as (select unnest(${defineParameter('shownIds', 'uuid[]')})),
    bound as (
      select score from (
        select score, author_id
        from ${LIKED_TIERS}, lateral (${selectFromTier(sql`tier`, maxAgeHours)} order by ${NEWEST_FIRST} ${limitToPage()}) as photos
        order by score desc
      ) as newest
      where ${IS_AUTHOR_VISIBLE}
      order by score desc offset ${PAGE_SIZE} limit 1
    )
    select * from (
      select liked.* from ${LIKED_TIERS}, lateral (${selectFromTier(sql`tier`, REACHABLE_AGE_HOURS)} order by ${NEWEST_FIRST}) as liked
      where score >= coalesce((table bound), 0)
      union all (
        ${selectFromTier(sql`0`, maxAgeHours)} and (table bound) is null and ${IS_AUTHOR_VISIBLE}
        order by ${NEWEST_FIRST} ${limitToPage()}
      )
    ) as photos
    order by ${BEST_FIRST}`,
  order: BEST_FIRST,
  canSee: canSeePublishedPhoto,
});

export async function listTopPhotos(
  database: Database,
  viewer: Viewer,
  encodedCursor: string | undefined,
): Promise<Page<Photo>> {
  const cursor = encodedCursor ? decodeTopCursor(encodedCursor) : { rankedAt: Date.now(), shownIds: [] };
  const rankingTime = new Date(cursor.rankedAt).toISOString();
  const rows = await selectTopPhotos(database, viewer, { rankingTime, shownIds: cursor.shownIds });
  const items = rows.slice(0, PAGE_SIZE).map((row) => toPhoto(row, cursor.rankedAt));

  const shownIds = [...cursor.shownIds, ...items.map((photo) => photo.id)];
  const hasMore = rows.length > PAGE_SIZE && shownIds.length < MAX_DEPTH;
  return { items, next: hasMore ? encodeTopCursor({ ...cursor, shownIds }) : null };
}
