import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { Comment } from '@workout/core/model/photo';
import { and, eq, or, sql, type SQL } from 'drizzle-orm';
import { comments } from '../../db/community-tables';
import type { Database, Queryable } from '../../db/database';
import {
  createPage,
  decodeCursor,
  isPastCursorParameter,
  limitToPage,
  type CursorValues,
  type Position,
} from '../../db/paging';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';
import { MEMBER_JSON, toMember, type MemberRow } from '../members/members';
import {
  bindViewer,
  canSeeMember,
  canSeeMemberWithId,
  dropAgentRole,
  VIEWER_PARAMETER,
  type Viewer,
  type ViewerValues,
} from '../members/visibility';
import { assertAcceptableText } from '../moderation/text-filter';
import { LOCKED_PHOTO, lockPhotosOf } from './photo-locks';
import { readPhoto } from './read-photos';

const COMMENT_PAGE_SIZE = 50;

// Nobody sees a comment that a block hides from the photo's author, who could not delete it.
const selectComments = prepareStatement<
  ViewerValues & CursorValues & { photoId: string; photoAuthorId: string },
  Position & { text: string; author: MemberRow }
>(
  'select_comments',
  sql`
    select comments.id, comments.created_at as time, text, ${MEMBER_JSON} as author
    from comments join users on users.id = author_id
    where photo_id = ${defineParameter('photoId', 'uuid')} and state = 'visible'
      and ${canSeeMember(VIEWER_PARAMETER)}
      and ${canSeeMember({ userId: defineParameter('photoAuthorId', 'uuid'), isAgent: false })}
      and ${isPastCursorParameter(comments.createdAt, comments.id, 'asc')}
    order by comments.created_at, comments.id
    ${limitToPage(COMMENT_PAGE_SIZE)}`,
);

export async function listComments(
  database: Database,
  viewer: Viewer,
  photoId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const { authorId: photoAuthorId } = await readPhoto(database, viewer, photoId);
  const rows = await selectComments(database, {
    photoId,
    photoAuthorId,
    ...bindViewer(viewer),
    ...decodeCursor(cursor, 'asc'),
  });
  return createPage(
    rows,
    ({ id, time, text, author }) => ({ id, photoId, text, author: toMember(author), createdAt: time.toISOString() }),
    COMMENT_PAGE_SIZE,
  );
}

const COMMENT_ID = defineParameter('id', 'uuid');
const CAN_COMMENT = sql`(not photo.are_comments_off or photo.author_id = ${VIEWER_PARAMETER.userId})`;

const insertComment = prepareStatement<ViewerValues & ParsedRouteInput<'putComment'>, { isStored: boolean }>(
  'insert_comment',
  sql`
    with photo as (${LOCKED_PHOTO}), inserted as (
      insert into comments (id, text, author_id, photo_id, photo_author_id)
      select ${COMMENT_ID}, ${defineParameter('text', 'text')}, ${VIEWER_PARAMETER.userId}, id, author_id
      from photo where ${CAN_COMMENT}
      on conflict do nothing
    )
    select ${CAN_COMMENT}
      or exists (select from comments where id = ${COMMENT_ID} and author_id = ${VIEWER_PARAMETER.userId}) as "isStored"
    from photo`,
);

export async function putComment(
  database: Database,
  caller: Caller,
  input: ParsedRouteInput<'putComment'>,
): Promise<void> {
  assertAcceptableText({ text: input.text });
  const [photo] = await insertComment(database, { ...input, ...bindViewer(dropAgentRole(caller)) });
  if (!photo) throw createNotFoundError('photoId');
  if (!photo.isStored) throw new ApiError('comments_off', 'The author has turned comments off for this photo');
}

/** Call it for the comments that a change of a block or of a suspension affects. */
export async function updateWithheldComments(transaction: Queryable, condition: SQL | undefined): Promise<void> {
  const photoAuthor = { userId: sql`${comments.photoAuthorId}`, isAgent: false };
  await lockPhotosOf(transaction, comments, condition);
  await transaction
    .update(comments)
    .set({ isWithheld: sql`not ${canSeeMemberWithId(photoAuthor, sql`${comments.authorId}`)}` })
    .where(condition);
}

/** `userId` must be the author of the comment or of its photo. */
export async function deleteComment(transaction: Queryable, userId: string, commentId: string): Promise<void> {
  await lockPhotosOf(transaction, comments, eq(comments.id, commentId));
  const [comment] = await transaction
    .update(comments)
    .set({ state: 'deleted', text: '' })
    .where(and(eq(comments.id, commentId), or(eq(comments.authorId, userId), eq(comments.photoAuthorId, userId))))
    .returning();
  if (!comment) throw createNotFoundError('id');
}
