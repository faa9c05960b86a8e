import type { ParsedRouteInput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { Comment } from '@workout/core/model/photo';
import { and, eq, or } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { comments, photos } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { createPage, isPastCursor } from '../../db/paging';
import { MEMBER_COLUMNS, toMember } from '../members/members';
import { canSeeMember, type Viewer } from '../members/visibility';
import { closeCase } from '../moderation/close-cases';
import { assertAcceptableText } from '../moderation/text-filter';
import { readPhoto } from './read-photos';

const COMMENT_PAGE_SIZE = 50;

export async function listComments(
  queryable: Queryable,
  viewer: Viewer,
  photoId: string,
  cursor: string | undefined,
): Promise<Page<Comment>> {
  const { authorId } = await readPhoto(queryable, viewer, photoId);
  // Nobody sees a comment that a block hides from the photo's author, who could not delete it.
  const isVisible = and(canSeeMember(viewer), canSeeMember({ userId: authorId, isAgent: false }));
  const rows = await queryable
    .select({ id: comments.id, time: comments.createdAt, text: comments.text, author: MEMBER_COLUMNS })
    .from(comments)
    .innerJoin(users, eq(users.id, comments.authorId))
    .where(
      and(
        eq(comments.photoId, photoId),
        eq(comments.state, 'visible'),
        isVisible,
        isPastCursor(comments.createdAt, comments.id, 'asc', cursor),
      ),
    )
    .orderBy(comments.createdAt, comments.id)
    .limit(COMMENT_PAGE_SIZE + 1);
  return createPage(
    rows,
    ({ id, time, text, author }) => ({ id, photoId, text, author: toMember(author), createdAt: time.toISOString() }),
    COMMENT_PAGE_SIZE,
  );
}

export async function putComment(
  queryable: Queryable,
  authorId: string,
  input: ParsedRouteInput<'putComment'>,
): Promise<void> {
  assertAcceptableText({ text: input.text });
  // An agent's wider view is for moderation, not for commenting.
  const photo = await readPhoto(queryable, { userId: authorId, isAgent: false }, input.photoId);
  await queryable
    .insert(comments)
    .values({ ...input, authorId, photoAuthorId: photo.authorId })
    .onConflictDoNothing();
}

/** Every change of a comment locks its photo first, as deleting the photo does, so that they cannot deadlock. */
export async function lockPhotoOfComment(transaction: Queryable, commentId: string): Promise<void> {
  const photoId = transaction.select({ photoId: comments.photoId }).from(comments).where(eq(comments.id, commentId));
  await transaction.select({ id: photos.id }).from(photos).where(eq(photos.id, photoId)).for('no key update');
}

/** `userId` must be the author of the comment or of its photo. */
export async function deleteComment(transaction: Queryable, userId: string, commentId: string): Promise<void> {
  await lockPhotoOfComment(transaction, commentId);
  const [comment] = await transaction
    .update(comments)
    .set({ state: 'deleted', text: '' })
    .where(and(eq(comments.id, commentId), or(eq(comments.authorId, userId), eq(comments.photoAuthorId, userId))))
    .returning();
  if (!comment) throw createNotFoundError('id');
  await closeCase(transaction, { targetType: 'comment', targetId: commentId });
}
