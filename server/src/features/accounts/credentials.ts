import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import { and, eq, ne } from 'drizzle-orm';
import { signIns, users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import type { Caller } from '../../http/routes';
import { enqueueJob } from '../../jobs/queue';
import type { Services } from '../../services';
import { redeemCode } from './codes';
import { hashNewPassword, verifyPassword } from './passwords';
import { createUser, findUserRow, type UserRow } from './users';

/** Returns the id of the new user. */
export async function signUp(
  database: Database,
  { email, password, displayName, language }: ParsedRouteInput<'signUp'>,
): Promise<string> {
  const passwordHash = await hashNewPassword(password);
  return database.transaction(async (transaction) => {
    const userId = await createUser(transaction, { email, passwordHash, displayName, deviceLanguage: language });
    await enqueueJob(transaction, 'sendCode', { userId, purpose: 'confirm_email' });
    return userId;
  });
}

export async function verifyCredentials(
  database: Database,
  input: ParsedRouteInput<'signIn'>,
): Promise<{ id: string; passwordHash: string }> {
  const user = await findUserRow(database, eq(users.email, input.email));
  const isCorrect = await verifyPassword(input.password, user?.passwordHash);
  if (!user?.passwordHash || !isCorrect) throw new ApiError('wrong_credentials', 'The email or password is wrong');
  return { id: user.id, passwordHash: user.passwordHash };
}

/**
 * Sets a credential for someone who has proved the address of `user`. If the address was unconfirmed, a stranger
 * may have registered it, so the other credentials are dropped.
 */
export function claimAccount(
  database: Database,
  user: UserRow,
  credential: { passwordHash: string } | { googleSubject: string },
): Promise<void> {
  const isUnconfirmed = user.emailConfirmedAt === null;
  const takeover = isUnconfirmed ? { passwordHash: null, googleSubject: null, emailConfirmedAt: new Date() } : {};
  return database.transaction(async (transaction) => {
    await transaction
      .update(users)
      .set({ ...takeover, ...credential })
      .where(eq(users.id, user.id));
    if (isUnconfirmed || 'passwordHash' in credential)
      await transaction.delete(signIns).where(eq(signIns.userId, user.id));
  });
}

/** Returns the id of the user. */
export async function resetPassword(
  services: Services,
  { email, code, password }: ParsedRouteInput<'resetPassword'>,
): Promise<string> {
  // Hashed first, so that a refused password does not use up the code.
  const passwordHash = await hashNewPassword(password);
  const user = await redeemCode(services, email, 'reset_password', code);
  await claimAccount(services.database, user, { passwordHash });
  return user.id;
}

export async function changePassword(
  database: Database,
  caller: Caller,
  input: ParsedRouteInput<'changePassword'>,
): Promise<void> {
  const user = await findUserRow(database, eq(users.id, caller.userId));
  const currentHash = user?.passwordHash;
  const error = new ApiError('wrong_password', 'currentPassword is wrong', { currentPassword: 'Wrong' });
  if (!currentHash || !(await verifyPassword(input.currentPassword, currentHash))) throw error;
  const passwordHash = await hashNewPassword(input.password);
  await database.transaction(async (transaction) => {
    // A reset can commit while the passwords are being hashed.
    const { rowCount } = await transaction
      .update(users)
      .set({ passwordHash })
      .where(and(eq(users.id, caller.userId), eq(users.passwordHash, currentHash)));
    if (rowCount === 0) throw error;
    await transaction.delete(signIns).where(and(eq(signIns.userId, caller.userId), ne(signIns.id, caller.signInId)));
  });
}
