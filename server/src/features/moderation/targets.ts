import type { ReportTarget } from '@workout/core/model/report';
import { and, eq, ne, sql } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { comments, photos } from '../../db/community-tables';
import type { Queryable } from '../../db/database';
import { canSeePhotoAsMember, canSeePublishedPhoto, IS_OPEN_TO_AGENTS, type Viewer } from '../members/visibility';
import { lockPhotosOf } from '../photos/photo-locks';

export interface LockedTarget {
  authorId: string;
  /** The caption, the comment, or the name and bio. */
  text: string;
  /** True if the viewer sees it in the community. */
  isPublic: boolean;
  /** False for a private photo and its comments, which a case would reveal to agents. */
  canBeHidden: boolean;
}

/** Serializes the reports, decisions and deletion of one item. Returns no row if it does not exist. */
export async function lockTarget(
  transaction: Queryable,
  viewer: Viewer,
  { targetType, targetId }: ReportTarget,
): Promise<LockedTarget[]> {
  switch (targetType) {
    case 'photo':
      return transaction
        .select({
          authorId: photos.authorId,
          text: photos.caption,
          isPublic: sql<boolean>`${canSeePublishedPhoto(viewer)}`,
          canBeHidden: sql<boolean>`${IS_OPEN_TO_AGENTS}`,
        })
        .from(photos)
        .innerJoin(users, eq(users.id, photos.authorId))
        .where(eq(photos.id, targetId))
        .for('no key update', { of: photos });
    case 'comment':
      await lockPhotosOf(transaction, comments, eq(comments.id, targetId));
      return transaction
        .select({
          authorId: comments.authorId,
          text: comments.text,
          isPublic: sql<boolean>`${comments.state} = 'visible' and ${canSeePhotoAsMember(viewer)}`,
          canBeHidden: sql<boolean>`${comments.state} = 'visible' and ${IS_OPEN_TO_AGENTS}`,
        })
        .from(comments)
        .innerJoin(photos, eq(photos.id, comments.photoId))
        .innerJoin(users, eq(users.id, photos.authorId))
        .where(eq(comments.id, targetId));
    case 'member':
      // A block does not prevent a report: the two often go together, in either order.
      return transaction
        .select({
          authorId: users.id,
          text: sql<string>`concat_ws(' · ', ${users.displayName}, nullif(${users.bio}, ''))`,
          isPublic: sql<boolean>`${users.deletedAt} is null`,
          canBeHidden: sql<boolean>`false`,
        })
        .from(users)
        .where(eq(users.id, targetId))
        .for('no key update');
  }
}

/** A member is never hidden by reports, only suspended by an agent. */
export async function setTargetState(
  transaction: Queryable,
  { targetType, targetId }: ReportTarget,
  state: 'visible' | 'hidden',
): Promise<void> {
  if (targetType === 'member') return;
  const table = targetType === 'photo' ? photos : comments;
  await transaction
    .update(table)
    .set({ state })
    .where(and(eq(table.id, targetId), ne(table.state, 'deleted')));
}
