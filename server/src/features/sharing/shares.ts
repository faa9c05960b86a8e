import { UuidSchema } from '@workout/core/model/fields';
import type { Share } from '@workout/core/model/share';
import { and, eq, notExists, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { users } from '../../db/account-tables';
import type { Database, Queryable } from '../../db/database';
import { retiredLinks, shares } from '../../db/document-tables';
import { formatMessage } from '../../localization';
import { canSeeMember } from '../members/visibility';
import { containsSlur } from '../moderation/text-filter';

export interface PublicShare {
  id: string;
  userId: string;
  name: string;
  sentence: string;
  workoutTitle: string;
}

/** Returns undefined for a link that is unknown, revoked or not synced yet. */
export async function findPublicShare(database: Database, id: string): Promise<PublicShare | undefined> {
  if (!v.is(UuidSchema, id)) return undefined;
  const [row] = await database
    .select({
      userId: users.id,
      name: users.displayName,
      share: sql<Share | null>`${shares.body}`,
      isVisible: sql<boolean>`${canSeeMember(undefined)}`,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.userId))
    .where(and(eq(shares.id, id), notExists(database.select().from(retiredLinks).where(eq(retiredLinks.id, id)))))
    .orderBy(shares.createdAt)
    .limit(1);
  // Workout titles are private and unfiltered until they are shared.
  if (!row?.share || !row.isVisible || containsSlur(row.share.workoutTitle)) return undefined;

  const { userId, name, share } = row;
  return {
    id,
    userId,
    name,
    sentence: formatMessage(share.language, 'share.sentence', share),
    workoutTitle: share.workoutTitle,
  };
}

/** Skips the ids that another member synced first, since those links are not this member's. */
export async function retireLinks(transaction: Queryable, userId: string): Promise<void> {
  await transaction.execute(sql`
    insert into retired_links
    select id from shares as own
    where user_id = ${userId} and not exists (select from shares where id = own.id and created_at < own.created_at)
    on conflict do nothing`);
}
