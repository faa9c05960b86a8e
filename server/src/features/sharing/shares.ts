import { UuidSchema } from '@workout/core/model/fields';
import type { Share } from '@workout/core/model/share';
import { eq, sql } from 'drizzle-orm';
import * as v from 'valibot';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { shares } from '../../db/document-tables';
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
    .where(eq(shares.id, id))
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
