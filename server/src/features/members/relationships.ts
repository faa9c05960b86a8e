import { ApiError, createNotFoundError } from '@workout/core/api/errors';
import type { Page } from '@workout/core/api/route';
import type { Member, MemberProfile } from '@workout/core/model/member';
import { and, desc, eq, inArray, isNull, ne, type Column, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { blocks, comments, follows, likes } from '../../db/community-tables';
import type { Database, Queryable } from '../../db/database';
import { createPage, isPastCursor, PAGE_SIZE } from '../../db/paging';
import type { Caller } from '../../http/routes';
import { updateWithheldComments } from '../photos/comments';
import { lockPhotosOf } from '../photos/photo-locks';
import { MEMBER_COLUMNS, readMemberProfile, toMember } from './members';
import { canSeeMember, dropAgentRole } from './visibility';

/** Locks in id order, so that the counter triggers of two members who follow each other cannot deadlock. */
async function lockMemberPair(transaction: Queryable, callerId: string, memberId: string): Promise<void> {
  if (callerId === memberId)
    throw new ApiError('invalid_input', 'Invalid input: id', { id: 'Expected another member than the caller' });
  const rows = await transaction
    .select({ id: users.id })
    .from(users)
    .where(inArray(users.id, [callerId, memberId]))
    .orderBy(users.id)
    .for('no key update');
  if (rows.length < 2) throw createNotFoundError('id');
}

export function setFollow(
  database: Database,
  caller: Caller,
  followeeId: string,
  isFollowed: boolean,
): Promise<MemberProfile> {
  const followerId = caller.userId;
  return database.transaction(async (transaction) => {
    await lockMemberPair(transaction, followerId, followeeId);
    if (isFollowed) await transaction.insert(follows).values({ followerId, followeeId }).onConflictDoNothing();
    else
      await transaction
        .delete(follows)
        .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
    // Throws, and so rolls the change back, if the caller may not see the member.
    return readMemberProfile(transaction, dropAgentRole(caller), followeeId);
  });
}

function isBetweenPair(pair: string[], actorId: Column, recipientId: Column): SQL | undefined {
  return and(inArray(actorId, pair), inArray(recipientId, pair), ne(actorId, recipientId));
}

export function blockMember(database: Database, blockerId: string, blockedId: string): Promise<void> {
  const pair = [blockerId, blockedId];
  const isPairLike = isBetweenPair(pair, likes.userId, likes.photoAuthorId);
  return database.transaction(async (transaction) => {
    await lockMemberPair(transaction, blockerId, blockedId);
    await transaction.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    await transaction.delete(follows).where(isBetweenPair(pair, follows.followerId, follows.followeeId));
    await lockPhotosOf(transaction, likes, isPairLike);
    await transaction.delete(likes).where(isPairLike);
    await updateWithheldComments(transaction, isBetweenPair(pair, comments.authorId, comments.photoAuthorId));
  });
}

export function unblockMember(database: Database, blockerId: string, blockedId: string): Promise<void> {
  const pair = [blockerId, blockedId];
  const isBlock = and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId));
  return database.transaction(async (transaction) => {
    if ((await transaction.$count(blocks, isBlock)) === 0) return;
    await lockMemberPair(transaction, blockerId, blockedId);
    await transaction.delete(blocks).where(isBlock);
    await updateWithheldComments(transaction, isBetweenPair(pair, comments.authorId, comments.photoAuthorId));
  });
}

const RELATIONS = {
  followers: { table: follows, ownerId: follows.followeeId, listedId: follows.followerId },
  following: { table: follows, ownerId: follows.followerId, listedId: follows.followeeId },
  blocked: { table: blocks, ownerId: blocks.blockerId, listedId: blocks.blockedId },
};

export async function listRelatedMembers(
  database: Database,
  caller: Caller,
  relation: keyof typeof RELATIONS,
  { id, cursor }: { id: string; cursor?: string },
): Promise<Page<Member>> {
  await readMemberProfile(database, caller, id);
  const { table, ownerId, listedId } = RELATIONS[relation];
  const isListed = relation === 'blocked' ? isNull(users.deletedAt) : canSeeMember(caller);
  const rows = await database
    .select({ ...MEMBER_COLUMNS, time: table.createdAt })
    .from(table)
    .innerJoin(users, eq(users.id, listedId))
    .where(and(eq(ownerId, id), isListed, isPastCursor(table.createdAt, listedId, 'desc', cursor)))
    .orderBy(desc(table.createdAt), desc(listedId))
    .limit(PAGE_SIZE + 1);
  return createPage(rows, toMember);
}
