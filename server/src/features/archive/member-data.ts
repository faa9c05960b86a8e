import type { User } from '@workout/core/model/user';
import { and, eq, inArray, ne } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import { notices, reports, supportMessages } from '../../db/agent-tables';
import { blocks, cheers, comments, follows, likes, photos, uploads } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { findUserRow, readUser } from '../accounts/users';

export async function readAccountData(
  database: Database,
  userId: string,
): Promise<User & { geohash5?: string | null; termsAcceptedAt?: Date; lastActiveAt?: Date }> {
  const { geohash5, termsAcceptedAt, lastActiveAt } = (await findUserRow(database, eq(users.id, userId))) ?? {};
  return { ...(await readUser(database, userId)), geohash5, termsAcceptedAt, lastActiveAt };
}

/** Who has reported or blocked the member is those members' data, and is left out. */
export async function readCommunityData(database: Database, userId: string): Promise<Record<string, object[]>> {
  return {
    photos: await database
      .select()
      .from(photos)
      .where(and(eq(photos.authorId, userId), ne(photos.state, 'deleted'))),
    comments: await database
      .select()
      .from(comments)
      .where(and(eq(comments.authorId, userId), ne(comments.state, 'deleted'))),
    likes: await database.select().from(likes).where(eq(likes.userId, userId)),
    following: await database.select().from(follows).where(eq(follows.followerId, userId)),
    followers: await database.select().from(follows).where(eq(follows.followeeId, userId)),
    blocks: await database.select().from(blocks).where(eq(blocks.blockerId, userId)),
    cheers: await database.select().from(cheers).where(eq(cheers.recipientId, userId)),
    reports: await database.select().from(reports).where(eq(reports.reporterId, userId)),
    notices: await database.select().from(notices).where(eq(notices.recipientId, userId)),
    supportMessages: await database.select().from(supportMessages).where(eq(supportMessages.threadId, userId)),
  };
}

export async function readImageKeys(database: Database, userId: string): Promise<string[]> {
  const rows = await database
    .select({ key: uploads.key })
    .from(uploads)
    .where(and(eq(uploads.ownerId, userId), inArray(uploads.usage, ['photo', 'avatar', 'support'])));
  return rows.map(({ key }) => key);
}
