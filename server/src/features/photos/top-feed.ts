import type { Page } from '@workout/core/api/route';
import { TOP_RANKING, type Photo } from '@workout/core/model/photo';
import { sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { photos } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { createCursorError, PAGE_SIZE } from '../../db/paging';
import { canSeeMember, IS_PUBLISHED, type Viewer } from '../members/visibility';
import { selectPhotos } from './read-photos';

// At this depth the cursor is 6 kB, which still fits the request line of common proxies.
const MAX_DEPTH = 300;
const MAX_LIKE_TIER = 31;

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

/**
 * Selects the best photos without scoring all of the last 30 days. The newest photos of each like tier give a lower
 * bound for the last score on the page. A photo of tier t has fewer than 2^t likes, so it can reach that bound only
 * up to an age of (2^t / bound)^(1 / gravity) - offset hours: for t = 4 and a bound of 2, two hours.
 */
function selectTopIds(viewer: Viewer, { rankedAt, shownIds }: TopCursor): SQL {
  const { ageOffsetHours, gravity, maxAgeHours } = TOP_RANKING;
  const limit = PAGE_SIZE + 1;
  const rankingTime = sql`${new Date(rankedAt).toISOString()}::timestamptz`;

  // The author is checked in a subquery, so that the planner cannot prefer a join to the tier index.
  const selectFromTier = (tier: SQL, ageLimitHours: SQL): SQL => sql`
    select id, created_at,
      like_count / power(date_part('epoch', ${rankingTime} - created_at) / 3600 + ${ageOffsetHours}, ${gravity}) as score
    from ${photos}
    where ${IS_PUBLISHED} and like_tier = ${tier}
      and created_at between ${rankingTime} - least(${ageLimitHours}, ${maxAgeHours}::float8) * interval '1 hour' and ${rankingTime}
      and id <> all(${sql.param(shownIds)}::uuid[])
      and (select ${canSeeMember(viewer)} from ${users} where ${users.id} = author_id)`;
  const selectNewest = (tier: SQL): SQL =>
    sql`${selectFromTier(tier, sql`null`)} order by created_at desc, id desc limit ${limit}`;
  const reachableAgeHours = sql`power(power(2, tier) / (select score from bound), ${1 / gravity}) - ${ageOffsetHours}`;

  return sql`
    with bound as materialized (
      select score from generate_series(1, ${MAX_LIKE_TIER}) as tier, lateral (${selectNewest(sql`tier`)}) as newest
      order by score desc offset ${limit - 1} limit 1
    )
    select id from (
      select liked.* from generate_series(1, ${MAX_LIKE_TIER}) as tier,
        lateral (${selectFromTier(sql`tier`, reachableAgeHours)} order by score desc, created_at desc, id desc limit ${limit}) as liked
      union all
      (${selectNewest(sql`0`)})
    ) as candidate
    order by score desc, created_at desc, id desc
    limit ${limit}`;
}

export async function listTopPhotos(
  queryable: Queryable,
  viewer: Viewer,
  encodedCursor: string | undefined,
): Promise<Page<Photo>> {
  const cursor = encodedCursor ? decodeTopCursor(encodedCursor) : { rankedAt: Date.now(), shownIds: [] };
  const candidates = await selectPhotos(
    queryable,
    viewer,
    sql`${photos.id} = any(array(${selectTopIds(viewer, cursor)}))`,
    cursor.rankedAt,
  );
  // The sort is stable, so equal scores stay newest first.
  const items = candidates.sort((left, right) => right.score - left.score).slice(0, PAGE_SIZE);

  const shownIds = [...cursor.shownIds, ...items.map((photo) => photo.id)];
  const hasMore = candidates.length > PAGE_SIZE && shownIds.length < MAX_DEPTH;
  return { items, next: hasMore ? encodeTopCursor({ ...cursor, shownIds }) : null };
}
