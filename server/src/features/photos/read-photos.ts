import { createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import { computeTopScore, type Photo } from '@workout/core/model/photo';
import { and, desc, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { follows, likes, photos } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { createPage, isPastCursor, PAGE_SIZE } from '../../db/paging';
import { MEMBER_COLUMNS, toMember } from '../members/members';
import { canSeeMember, canSeePhoto, canSeePhotoAsMember, IS_PUBLISHED, type Viewer } from '../members/visibility';
import { getFileUrl } from '../uploads/uploads';

const { likeTier, ...PHOTO_COLUMNS } = getTableColumns(photos);

/** Returns at most one page plus one of the photos that match `condition` and that `viewer` may see, newest first. */
export async function selectPhotos(
  queryable: Queryable,
  viewer: Viewer,
  condition: SQL | undefined,
  scoredAt = Date.now(),
): Promise<Photo[]> {
  const isLiked = sql<boolean>`exists (
    select from ${likes} where photo_id = ${photos.id} and user_id = ${viewer?.userId ?? null}
  )`;
  const rows = await queryable
    .select({ ...PHOTO_COLUMNS, author: MEMBER_COLUMNS, isLiked })
    .from(photos)
    .innerJoin(users, eq(users.id, photos.authorId))
    .where(and(condition, canSeePhoto(viewer)))
    .orderBy(desc(photos.createdAt), desc(photos.id))
    .limit(PAGE_SIZE + 1);
  return rows.map(({ state, author, createdAt, ...photo }) => ({
    ...photo,
    author: toMember(author),
    url: getFileUrl(photo.mediaKey),
    score: computeTopScore(photo.likeCount, scoredAt - createdAt.getTime()),
    hidden: state === 'hidden',
    createdAt: createdAt.toISOString(),
  }));
}

export async function readPhoto(queryable: Queryable, viewer: Viewer, photoId: string): Promise<Photo> {
  const [photo] = await selectPhotos(queryable, viewer, eq(photos.id, photoId));
  if (!photo) throw createNotFoundError('id');
  return photo;
}

function createPhotoPage(selectedPhotos: Photo[]): Page<Photo> {
  return createPage(
    selectedPhotos.map((photo) => ({ photo, id: photo.id, time: new Date(photo.createdAt) })),
    (row) => row.photo,
  );
}

export async function listMemberPhotos(
  queryable: Queryable,
  viewer: Viewer,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<Photo>> {
  const condition = and(
    eq(photos.authorId, authorId),
    canSeePhotoAsMember(viewer),
    isPastCursor(photos.createdAt, photos.id, 'desc', cursor),
  );
  return createPhotoPage(await selectPhotos(queryable, viewer, condition));
}

/** A page can only contain authors whose newest photo is among the newest, so only those are read further. */
export async function listFollowingPhotos(
  queryable: Queryable,
  viewer: NonNullable<Viewer>,
  cursor: string | undefined,
): Promise<Page<Photo>> {
  const limit = PAGE_SIZE + 1;
  const newestOfFollowee = sql`
    select id, created_at from ${photos}
    where author_id = followee_id and ${IS_PUBLISHED} and ${isPastCursor(photos.createdAt, photos.id, 'desc', cursor)}
    order by created_at desc, id desc`;
  const photoIds = sql`
    select photo.id
    from (
      select followee_id
      from ${follows}
      join ${users} on ${users.id} = followee_id
      cross join lateral (${newestOfFollowee} limit 1) as newest
      where follower_id = ${viewer.userId} and ${canSeeMember(viewer)}
      order by newest.created_at desc, newest.id desc
      limit ${limit}
    ) as author
    cross join lateral (${newestOfFollowee} limit ${limit}) as photo
    order by photo.created_at desc, photo.id desc
    limit ${limit}`;
  return createPhotoPage(await selectPhotos(queryable, viewer, sql`${photos.id} = any(array(${photoIds}))`));
}
