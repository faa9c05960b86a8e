import { and, eq, inArray } from 'drizzle-orm';
import { photos, uploads } from '../../db/community-tables';
import type { Database } from '../../db/database';

const KIND_BY_AUDIENCE = { everyone: 'public', only_me: 'private' };

/** Maps the key of an upload to its path in the archive, such as images/2026-12-11-private-1f3a9c07.jpg. */
export type ImagePaths = ReadonlyMap<string, string>;

export async function readImagePaths(database: Database, userId: string): Promise<ImagePaths> {
  const rows = await database
    .select({ upload: uploads, audience: photos.audience, takenOn: photos.takenOn })
    .from(uploads)
    .leftJoin(photos, eq(photos.mediaKey, uploads.key))
    .where(and(eq(uploads.ownerId, userId), inArray(uploads.usage, ['photo', 'avatar', 'support'])));
  return new Map(
    rows.map(({ upload: { key, usage, createdAt }, audience, takenOn }) => {
      const date = takenOn ?? createdAt.toISOString().slice(0, 10);
      return [key, `images/${date}-${audience ? KIND_BY_AUDIENCE[audience] : usage}-${key.slice(0, 8)}.jpg`];
    }),
  );
}
