import type { ACCOUNT_ROUTES, Authentication } from '@workout/core/api/accounts';
import type { Handlers } from '../../http/routes';
import type { Services } from '../../services';
import { redeemCode, requestCode } from './codes';
import { changePassword, resetPassword, signUp, verifyCredentials } from './credentials';
import { deleteAccount } from './deletion';
import { resolveGoogleUser } from './google-sign-in';
import type { Tokens } from './tokens';
import { readUser, updateProfile, updateUser } from './users';

export function createAccountHandlers(services: Services, tokens: Tokens): Handlers<keyof typeof ACCOUNT_ROUTES> {
  const { database, consumeRateLimit } = services;

  async function signInUser(userId: string, verifiedHash?: string): Promise<Authentication> {
    return { token: await tokens.issueToken(userId, verifiedHash), user: await readUser(database, userId) };
  }

  return {
    async signUp({ input, request }) {
      await consumeRateLimit('signUpsPerIp', request.ip);
      return signInUser(await signUp(database, input));
    },
    async signIn({ input, request }) {
      await consumeRateLimit('signInsPerIp', request.ip);
      await consumeRateLimit('signInsPerEmail', input.email);
      const { id, passwordHash } = await verifyCredentials(database, input);
      return signInUser(id, passwordHash);
    },
    getSignInOptions: () => Promise.resolve({ googleClientId: services.google.webClientId }),
    async signInWithGoogle({ input, request }) {
      await consumeRateLimit('signInsPerIp', request.ip);
      return signInUser(await resolveGoogleUser(services, input, request.ip));
    },
    async signOut({ caller }) {
      await tokens.revokeToken(caller.signInId);
    },
    async requestEmailConfirmation({ caller, request }) {
      const { email } = await readUser(database, caller.userId);
      await requestCode(services, email, 'confirm_email', request.ip);
    },
    async confirmEmail({ caller, input }) {
      const { email } = await readUser(database, caller.userId);
      await redeemCode(services, email, 'confirm_email', input.code);
      return updateUser(database, caller.userId, { emailConfirmedAt: new Date() });
    },
    async requestPasswordReset({ input, request }) {
      await requestCode(services, input.email, 'reset_password', request.ip);
    },
    async resetPassword({ input, request }) {
      await consumeRateLimit('signInsPerIp', request.ip);
      return signInUser(await resetPassword(services, input));
    },
    async changePassword({ caller, input }) {
      await consumeRateLimit('signInsPerEmail', caller.userId);
      await changePassword(database, caller, input);
    },
    getCurrentUser: ({ caller }) => readUser(database, caller.userId),
    async updateProfile({ caller, input }) {
      await database.transaction((transaction) => updateProfile(transaction, caller.userId, input));
      return readUser(database, caller.userId);
    },
    async deleteAccount({ caller }) {
      await deleteAccount(database, caller.userId);
    },
  };
}
