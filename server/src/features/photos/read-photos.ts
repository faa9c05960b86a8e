import { createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { Photo } from '@workout/core/model/photo';
import { sql } from 'drizzle-orm';
import { photos } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { decodeCursor, isPastCursorParameter, type CursorValues } from '../../db/paging';
import { defineParameter } from '../../db/prepared-statements';
import { canSeeListedPhoto, VIEWER_PARAMETER, type Viewer } from '../members/visibility';
import { createPhotoPage, NEWEST_PAGE, preparePhotoQuery, toPhoto } from './photo-query';

const selectPhotosById = preparePhotoQuery<{ photoIds: string[] }>('select_photos_by_id', {
  source: sql`select * from photos where id = any(${defineParameter('photoIds', 'uuid[]')}::uuid[])`,
});

const selectMemberPhotos = preparePhotoQuery<CursorValues & { authorId: string }>('select_member_photos', {
  source: sql`
    select photos.* from photos join users on users.id = author_id
    where author_id = ${defineParameter('authorId', 'uuid')} and ${canSeeListedPhoto(VIEWER_PARAMETER)}
      and ${isPastCursorParameter(photos.createdAt, photos.id, 'desc')}
    ${NEWEST_PAGE}`,
});

/** Returns those of `photoIds` that `viewer` may see, and at most one page plus one. */
export async function readPhotos(database: Database, viewer: Viewer, photoIds: string[]): Promise<Photo[]> {
  return (await selectPhotosById(database, viewer, { photoIds })).map((row) => toPhoto(row));
}

export async function readPhoto(database: Database, viewer: Viewer, photoId: string): Promise<Photo> {
  const [photo] = await readPhotos(database, viewer, [photoId]);
  if (!photo) throw createNotFoundError('id');
  return photo;
}

export async function listMemberPhotos(
  database: Database,
  viewer: Viewer,
  authorId: string,
  cursor: string | undefined,
): Promise<Page<Photo>> {
  return createPhotoPage(await selectMemberPhotos(database, viewer, { authorId, ...decodeCursor(cursor, 'desc') }));
}
