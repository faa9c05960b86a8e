// Together, these queries select the best photos without scoring all of the last 30 days.
import { TOP_RANKING } from '@workout/core/model/photo';
import { sql, type SQL } from 'drizzle-orm';
import { PAGE_SIZE } from '../../db/paging';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import {
  canSeeMemberWithId,
  canSeePublishedPhoto,
  IS_PUBLISHED,
  VIEWER_PARAMETER,
  type ViewerValues,
} from '../members/visibility';
import { NEWEST_FIRST, NEWEST_PAGE, preparePhotoQuery } from './photo-query';

export interface RankingValues {
  rankingTime: string;
  shownIds: string[];
}

const { ageOffsetHours, gravity, maxAgeHours } = TOP_RANKING;
const RANKING_TIME = defineParameter('rankingTime', 'timestamptz');
const MIN_SCORE = defineParameter('minScore', 'float8');
const IS_AUTHOR_VISIBLE = canSeeMemberWithId(VIEWER_PARAMETER, sql`author_id`);
const BEST_FIRST = sql`score desc, ${NEWEST_FIRST}`;

// The planner would take a bare series for 1,000 rows, and allocate memory for them in each execution.
const MAX_TIER = sql`(select max(like_tier) from photos where ${IS_PUBLISHED})`;
const LIKED_TIERS = sql`unnest(array(select generate_series(1, ${MAX_TIER}))) as tier`;

// A photo of tier t has fewer than 2^t - 0.5 likes. For t = 4, it can have a score of 2 for just under two hours.
const MAX_HOURS_AT_MIN_SCORE = sql`
  least(${maxAgeHours}, power((power(2, tier) - 0.5) / nullif(${MIN_SCORE}, 0), ${1 / gravity}) - ${ageOffsetHours})`;

function selectFromTier(tier: SQL, ageLimitHours: SQL | number): SQL {
  return sql`
    select *,
      like_count / power(date_part('epoch', ${RANKING_TIME} - created_at) / 3600 + ${ageOffsetHours}, ${gravity}) as score
    from photos
    where ${IS_PUBLISHED} and like_tier = ${tier}
      and created_at between ${RANKING_TIME} - ${ageLimitHours} * interval '1 hour' and ${RANKING_TIME}
      and id not in (select unnest(${defineParameter('shownIds', 'uuid[]')}))`;
}

/** Selects a score that a page plus one of visible photos reach, if the newest photos of each tier prove one. */
export const selectScoreBound = prepareStatement<ViewerValues & RankingValues, { score: number }>(
  'select_top_score_bound',
  sql`
    select score from (
      select score, author_id
      from ${LIKED_TIERS}, lateral (${selectFromTier(sql`tier`, maxAgeHours)} ${NEWEST_PAGE}) as photos
      order by score desc
    ) as newest
    where ${IS_AUTHOR_VISIBLE}
    order by score desc offset ${PAGE_SIZE} limit 1`,
);

export const selectLikedPhotos = preparePhotoQuery<RankingValues & { minScore: number }>('select_top_liked_photos', {
  source: sql`
    select photos.* from ${LIKED_TIERS}, lateral (${selectFromTier(sql`tier`, MAX_HOURS_AT_MIN_SCORE)} offset 0) as photos
    where score >= ${MIN_SCORE}
    order by ${BEST_FIRST}`,
  order: BEST_FIRST,
  canSee: canSeePublishedPhoto,
});

export const selectUnlikedPhotos = preparePhotoQuery<RankingValues>('select_top_unliked_photos', {
  source: sql`${selectFromTier(sql`0`, maxAgeHours)} and ${IS_AUTHOR_VISIBLE} ${NEWEST_PAGE}`,
  canSee: canSeePublishedPhoto,
});
