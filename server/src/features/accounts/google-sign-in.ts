import type { ParsedRouteInput } from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import { eq } from 'drizzle-orm';
import { users } from '../../db/account-tables';
import type { Services } from '../../services';
import { redeemCode, requestCode } from './codes';
import { claimAccount } from './credentials';
import { createUser, findUserRow } from './users';

/** Returns the id of the user that a Google identity signs in, joining or creating an account if necessary. */
export async function resolveGoogleUser(
  services: Services,
  input: ParsedRouteInput<'signInWithGoogle'>,
  ipAddress: string,
): Promise<string> {
  const { database } = services;
  const { subject: googleSubject, email, isEmailProved } = await services.google.verifyIdToken(input.idToken);

  const linkedUser = await findUserRow(database, eq(users.googleSubject, googleSubject));
  if (linkedUser) return linkedUser.id;

  const userWithEmail = await findUserRow(database, eq(users.email, email));
  if (!userWithEmail) {
    const { displayName, language } = input;
    if (!displayName)
      throw new ApiError('display_name_required', 'A new account needs displayName', { displayName: 'Required' });
    return createUser(database, {
      email,
      googleSubject,
      displayName,
      deviceLanguage: language,
      emailConfirmedAt: isEmailProved ? new Date() : null,
    });
  }

  if (!isEmailProved) {
    if (!input.code) {
      await requestCode(services, email, 'link_google', ipAddress);
      throw new ApiError('code_required', 'Joining this account needs the code that was mailed to it', {
        code: 'Required',
      });
    }
    await redeemCode(services, email, 'link_google', input.code);
  }
  await claimAccount(database, userWithEmail, { googleSubject });
  return userWithEmail.id;
}
