import type { Page } from '@workout/core/api/route';
import { computeTopScore, type Photo } from '@workout/core/model/photo';
import { sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/database';
import { createPage, limitToPage } from '../../db/paging';
import { prepareStatement } from '../../db/prepared-statements';
import { toMember, type MemberRow } from '../members/members';
import {
  bindViewer,
  canSeePhoto,
  isViewer,
  VIEWER_PARAMETER,
  type Viewer,
  type ViewerValues,
} from '../members/visibility';
import { getFileUrl } from '../uploads/uploads';

export type PhotoRow = Omit<Photo, 'author' | 'url' | 'score' | 'createdAt'> &
  Omit<MemberRow, 'id'> & { createdAtMs: number };

interface PhotoQuery {
  /** Selects whole rows of `photos`, sorted by `order`. Only as many are read as fill the page. */
  source: SQL;
  order?: SQL;
  /** A condition from visibility.ts. */
  canSee?: typeof canSeePhoto;
}

export const NEWEST_FIRST = sql`photos.created_at desc, photos.id desc`;
export const NEWEST_PAGE = sql`order by ${NEWEST_FIRST} ${limitToPage()}`;

/** The returned function selects at most one page plus one of the photos in `source` that `viewer` may see. */
export function preparePhotoQuery<Values extends object>(
  name: string,
  { source, order = NEWEST_FIRST, canSee = canSeePhoto }: PhotoQuery,
): (database: Database, viewer: Viewer, values: Values) => Promise<PhotoRow[]> {
  // `offset 0` keeps each subquery a lookup per photo. The planner could otherwise read all users, or all the viewer's likes.
  const selectRows = prepareStatement<Values & ViewerValues, PhotoRow>(
    name,
    sql`
      select photos.id, author_id as "authorId", media_key as "mediaKey", width, height,
        placeholder_color as "placeholderColor", caption, audience, like_count as "likeCount",
        comment_count as "commentCount", state = 'hidden' as hidden, display_name as "displayName",
        avatar_key as "avatarKey", round(date_part('epoch', photos.created_at) * 1000) as "createdAtMs",
        case when ${isViewer(VIEWER_PARAMETER)} then taken_on end as "takenOn", are_comments_off as "areCommentsOff",
        exists (select from likes where photo_id = photos.id and user_id = ${VIEWER_PARAMETER.userId} offset 0) as "isLiked"
      from (${source}) as photos
      cross join lateral (select * from users where id = author_id offset 0) as users
      where ${canSee(VIEWER_PARAMETER)}
      order by ${order}
      ${limitToPage()}`,
  );
  return (database, viewer, values) => selectRows(database, { ...values, ...bindViewer(viewer) });
}

export function toPhoto(row: PhotoRow, scoredAt = Date.now()): Photo {
  return {
    id: row.id,
    authorId: row.authorId,
    author: toMember({ id: row.authorId, displayName: row.displayName, avatarKey: row.avatarKey }),
    mediaKey: row.mediaKey,
    url: getFileUrl(row.mediaKey),
    width: row.width,
    height: row.height,
    placeholderColor: row.placeholderColor,
    caption: row.caption,
    audience: row.audience,
    takenOn: row.takenOn,
    areCommentsOff: row.areCommentsOff,
    likeCount: row.likeCount,
    commentCount: row.commentCount,
    score: computeTopScore(row.likeCount, scoredAt - row.createdAtMs),
    isLiked: row.isLiked,
    hidden: row.hidden,
    createdAt: new Date(row.createdAtMs).toISOString(),
  };
}

/** @param rows Sorted by `NEWEST_FIRST`. */
export function createPhotoPage(rows: PhotoRow[]): Page<Photo> {
  return createPage(
    rows.map((row) => ({ row, id: row.id, time: new Date(row.createdAtMs) })),
    ({ row }) => toPhoto(row),
  );
}
