import type { RouteOutput } from '@workout/core/api/contract';
import { createNotFoundError } from '@workout/core/api/errors';
import { and, desc, eq, isNull, ne } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { notices } from '../../db/agent-tables';
import { comments, photos } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { PAGE_SIZE } from '../../db/paging';
import { IS_OPEN_TO_AGENTS } from '../members/visibility';
import { MODERATED_MEMBER_COLUMNS, toModeratedMember } from './agent-lists';

export async function readMemberRecord(
  database: Database,
  memberId: string,
): Promise<RouteOutput<'getModeratedMember'>> {
  const [member] = await database
    .select({ ...MODERATED_MEMBER_COLUMNS, createdAt: users.createdAt })
    .from(users)
    .where(and(eq(users.id, memberId), isNull(users.deletedAt)));
  if (!member) throw createNotFoundError('id');

  const { id, kind, removedText, reason, createdAt } = notices;
  const removals = await database
    .select({ id, kind, text: removedText, reason, createdAt })
    .from(notices)
    .where(and(eq(notices.recipientId, memberId), ne(removedText, '')))
    .orderBy(desc(createdAt))
    .limit(PAGE_SIZE);
  const latestComments = await database
    .select({ id: comments.id, text: comments.text, createdAt: comments.createdAt })
    .from(comments)
    .innerJoin(photos, eq(photos.id, comments.photoId))
    .innerJoin(users, eq(users.id, photos.authorId))
    .where(and(eq(comments.authorId, memberId), eq(comments.state, 'visible'), IS_OPEN_TO_AGENTS))
    .orderBy(desc(comments.createdAt))
    .limit(PAGE_SIZE);
  return {
    ...toModeratedMember(member),
    joinedAt: member.createdAt.toISOString(),
    removals: removals.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
    comments: latestComments.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
  };
}
