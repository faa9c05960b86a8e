import { eq } from 'drizzle-orm';
import { signIns, users } from '../../db/account-tables';
import { moderationCases, supportThreads } from '../../db/agent-tables';
import { uploads } from '../../db/community-tables';
import type { Database } from '../../db/database';
import { enqueueJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { detachCommentCases } from '../moderation/cases';
import { retireLinks } from '../sharing/shares';
import { deleteUploads } from '../uploads/uploads';

/** Hides the account and signs it out everywhere. Its address can sign up again at once. */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ deletedAt: new Date(), email: userId, passwordHash: null, googleSubject: null, geohash5: null })
      .where(eq(users.id, userId));
    await transaction.delete(signIns).where(eq(signIns.userId, userId));
    await transaction.delete(supportThreads).where(eq(supportThreads.id, userId));
    await transaction.delete(moderationCases).where(eq(moderationCases.authorId, userId));
    await enqueueJob(transaction, 'purgeAccount', { userId });
  });
}

/** Files go first, because their names are in the rows. Foreign keys then cascade, and triggers repair the counters. */
export async function purgeAccount(services: Services, userId: string): Promise<void> {
  await deleteUploads(services, eq(uploads.ownerId, userId));
  await services.database.transaction(async (transaction) => {
    await detachCommentCases(transaction, userId);
    await retireLinks(transaction, userId);
    await transaction.delete(users).where(eq(users.id, userId));
  });
}
