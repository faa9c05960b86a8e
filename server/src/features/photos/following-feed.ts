import type { Page } from '@workout/core/api/route';
import type { Photo } from '@workout/core/model/photo';
import { sql } from 'drizzle-orm';
import { photos } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { decodeCursor, isPastCursorParameter, limitToPage, type CursorValues } from '../../db/paging';
import {
  canSeeMemberWithId,
  canSeePublishedPhoto,
  IS_PUBLISHED,
  VIEWER_PARAMETER,
  type Viewer,
} from '../members/visibility';
import { createPhotoPage, NEWEST_FIRST, NEWEST_PAGE, preparePhotoQuery } from './photo-query';

// In this order, successive lookups of photos share the upper pages of their index.
const FOLLOWEES = sql`select followee_id from follows where follower_id = ${VIEWER_PARAMETER.userId} order by followee_id`;

const NEWEST_OF_FOLLOWEE = sql`
  select id, created_at from photos
  where author_id = followee_id and ${IS_PUBLISHED} and ${isPastCursorParameter(photos.createdAt, photos.id, 'desc')}
  order by ${NEWEST_FIRST}`;

// A page can only contain authors whose newest photo is among the newest, so only those are read further.
const AUTHORS_ON_PAGE = sql`
  select followee_id from (
    select followee_id, photos.* from (${FOLLOWEES}) as followees, lateral (${NEWEST_OF_FOLLOWEE} limit 1) as photos
    order by ${NEWEST_FIRST}
  ) as photos
  where ${canSeeMemberWithId(VIEWER_PARAMETER, sql`followee_id`)}
  ${NEWEST_PAGE}`;

const IDS_ON_PAGE = sql`
  select id from (${AUTHORS_ON_PAGE}) as authors cross join lateral (${NEWEST_OF_FOLLOWEE} ${limitToPage()}) as photos
  ${NEWEST_PAGE}`;

const selectFollowingPhotos = preparePhotoQuery<CursorValues>('select_following_photos', {
  source: sql`select * from photos where id = any(array(${IDS_ON_PAGE}))`,
  canSee: canSeePublishedPhoto,
});

export async function listFollowingPhotos(
  database: Database,
  viewer: NonNullable<Viewer>,
  cursor: string | undefined,
): Promise<Page<Photo>> {
  return createPhotoPage(await selectFollowingPhotos(database, viewer, decodeCursor(cursor, 'desc')));
}
