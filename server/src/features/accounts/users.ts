import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import { mergeSettings, type Settings } from '@workout/core/model/settings';
import type { User } from '@workout/core/model/user';
import { and, eq, isNull, type SQL } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Queryable } from '../../db/database';
import { settings } from '../../db/document-tables';
import { toSearchWords } from '../../db/text-search';
import { assertAcceptableText } from '../moderation/text-filter';
import { attachUpload, discardUpload, getFileUrl } from '../uploads/uploads';

export type UserRow = typeof users.$inferSelect;
type NewUser = Omit<typeof users.$inferInsert, 'nameWords' | 'termsAcceptedAt'>;

/** Returns the id of the new user. */
export async function createUser(queryable: Queryable, values: NewUser): Promise<string> {
  assertAcceptableText({ displayName: values.displayName });
  const [user] = await queryable
    .insert(users)
    .values({ ...values, nameWords: toSearchWords(values.displayName), termsAcceptedAt: new Date() })
    .onConflictDoNothing()
    .returning({ id: users.id });
  if (!user) throw new ApiError('email_taken', 'An account with this email exists', { email: 'Already in use' });
  return user.id;
}

export async function findUserRow(queryable: Queryable, condition: SQL): Promise<UserRow | undefined> {
  const [user] = await queryable
    .select()
    .from(users)
    .where(and(condition, isNull(users.deletedAt)));
  return user;
}

export async function findUser(queryable: Queryable, userId: string): Promise<User | undefined> {
  const user = await findUserRow(queryable, eq(users.id, userId));
  if (!user) return undefined;
  const settingRows = await queryable.select().from(settings).where(eq(settings.userId, userId));
  const { language, units, autoShareFacebook } = mergeSettings(
    Object.fromEntries(settingRows.map((row) => [row.id, row.body as Settings])),
  );
  return {
    id: user.id,
    email: user.email,
    isEmailConfirmed: user.emailConfirmedAt !== null,
    hasPassword: user.passwordHash !== null,
    displayName: user.displayName,
    bio: user.bio,
    avatarUrl: user.avatarKey && getFileUrl(user.avatarKey),
    role: user.role,
    isSuspended: user.suspendedAt !== null,
    language: language ?? user.deviceLanguage,
    units: units ?? 'kg',
    autoShareFacebook: autoShareFacebook ?? false,
    shareLocation: user.geohash5 !== null,
    followerCount: user.followerCount,
    followingCount: user.followingCount,
    createdAt: user.createdAt.toISOString(),
  };
}

export async function readUser(queryable: Queryable, userId: string): Promise<User> {
  const user = await findUser(queryable, userId);
  if (!user) throw new ApiError('unauthenticated', `User ${userId} does not exist`);
  return user;
}

export async function updateProfile(
  transaction: Queryable,
  userId: string,
  changes: ParsedRouteInput<'updateProfile'>,
): Promise<void> {
  assertAcceptableText({ displayName: changes.displayName, bio: changes.bio });
  const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('no key update');
  if (!user) return;

  const { displayName = user.displayName, bio, avatarKey = user.avatarKey } = changes;
  if (avatarKey !== user.avatarKey) {
    if (avatarKey) await attachUpload(transaction, { key: avatarKey, ownerId: userId, usage: 'avatar' }, 'avatarKey');
    if (user.avatarKey) await discardUpload(transaction, user.avatarKey);
  }
  await transaction
    .update(users)
    .set({ displayName, nameWords: toSearchWords(displayName), bio, avatarKey })
    .where(eq(users.id, userId));
}

export async function updateUser(queryable: Queryable, userId: string, changes: Partial<UserRow>): Promise<User> {
  await queryable.update(users).set(changes).where(eq(users.id, userId));
  return readUser(queryable, userId);
}
