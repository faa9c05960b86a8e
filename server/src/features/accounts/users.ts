import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import { mergeSettings, type Settings } from '@workout/core/model/settings';
import type { User } from '@workout/core/model/user';
import { eq } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { settings } from '../../db/document-tables';
import { hashPassword, isCommonPassword, verifyPassword } from './passwords';

/** Returns the id of the new user. */
export async function createUser(database: Database, input: ParsedRouteInput<'signUp'>): Promise<string> {
  if (isCommonPassword(input.password)) {
    throw new ApiError('common_password', 'The password is too common', { password: 'Too common' });
  }
  const [user] = await database
    .insert(users)
    .values({
      email: input.email,
      passwordHash: await hashPassword(input.password),
      displayName: input.displayName,
      deviceLanguage: input.language,
      termsAcceptedAt: new Date(),
    })
    .onConflictDoNothing({ target: users.email })
    .returning({ id: users.id });
  if (!user) throw new ApiError('email_taken', 'An account with this email exists', { email: 'Already in use' });
  return user.id;
}

/** Returns the id of the user with these credentials. */
export async function verifyCredentials(database: Database, input: ParsedRouteInput<'signIn'>): Promise<string> {
  const [user] = await database.select().from(users).where(eq(users.email, input.email));
  const isCorrect = await verifyPassword(input.password, user?.passwordHash);
  if (!user || !isCorrect) throw new ApiError('wrong_credentials', 'The email or password is wrong');
  return user.id;
}

export async function readUser(database: Database, userId: string): Promise<User> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  if (!user) throw new ApiError('unauthenticated', `User ${userId} does not exist`);
  const settingRows = await database.select().from(settings).where(eq(settings.userId, userId));
  const { language, units } = mergeSettings(
    Object.fromEntries(settingRows.map((row) => [row.id, row.body as Settings])),
  );
  return {
    id: user.id,
    email: user.email,
    displayName: user.displayName,
    language: language ?? user.deviceLanguage,
    units: units ?? 'kg',
    createdAt: user.createdAt.toISOString(),
  };
}
