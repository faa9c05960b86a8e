import type { User } from '@workout/core/model/user';
import { and, eq, getTableColumns, isNull, ne, type Column, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { notices, reports, supportMessages } from '../../db/agent-tables';
import { blocks, cheers, comments, follows, likes, photos } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { findUserRow, readUser } from '../accounts/users';
import type { ImagePaths } from './image-paths';

export async function readAccountData(
  database: Database,
  userId: string,
  imagePaths: ImagePaths,
): Promise<User & { image?: string | null; geohash5?: string | null; termsAcceptedAt?: Date; lastActiveAt?: Date }> {
  const { avatarKey, geohash5, termsAcceptedAt, lastActiveAt } =
    (await findUserRow(database, eq(users.id, userId))) ?? {};
  const image = avatarKey && imagePaths.get(avatarKey);
  return { ...(await readUser(database, userId)), image, geohash5, termsAcceptedAt, lastActiveAt };
}

function readRelations(
  database: Database,
  table: typeof follows | typeof blocks,
  otherId: Column,
  condition: SQL,
): Promise<object[]> {
  return database
    .select({ ...getTableColumns(table), displayName: users.displayName })
    .from(table)
    .innerJoin(users, and(eq(users.id, otherId), isNull(users.deletedAt)))
    .where(condition);
}

/** Who has reported or blocked the member is those members' data, and is left out. */
export async function readCommunityData(
  database: Database,
  userId: string,
  imagePaths: ImagePaths,
): Promise<Record<string, object[]>> {
  const ownPhotos = await database
    .select()
    .from(photos)
    .where(and(eq(photos.authorId, userId), ne(photos.state, 'deleted')));
  const messages = await database.select().from(supportMessages).where(eq(supportMessages.threadId, userId));
  return {
    photos: ownPhotos.map((photo) => ({ ...photo, image: imagePaths.get(photo.mediaKey) })),
    comments: await database
      .select()
      .from(comments)
      .where(and(eq(comments.authorId, userId), ne(comments.state, 'deleted'))),
    likes: await database.select().from(likes).where(eq(likes.userId, userId)),
    following: await readRelations(database, follows, follows.followeeId, eq(follows.followerId, userId)),
    followers: await readRelations(database, follows, follows.followerId, eq(follows.followeeId, userId)),
    blocks: await readRelations(database, blocks, blocks.blockedId, eq(blocks.blockerId, userId)),
    cheers: await database.select().from(cheers).where(eq(cheers.recipientId, userId)),
    reports: await database.select().from(reports).where(eq(reports.reporterId, userId)),
    notices: await database.select().from(notices).where(eq(notices.recipientId, userId)),
    supportMessages: messages.map((message) => ({
      ...message,
      image: message.attachmentKey && imagePaths.get(message.attachmentKey),
    })),
  };
}
