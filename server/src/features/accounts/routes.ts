import type { ACCOUNT_ROUTES, Authentication } from '@workout/core/api/accounts';
import type { Database } from '../../db/database';
import type { ConsumeRateLimit } from '../../http/rate-limit';
import type { Handlers } from '../../http/routes';
import type { Tokens } from './tokens';
import { createUser, readUser, verifyCredentials } from './users';

export function createAccountHandlers(
  database: Database,
  tokens: Tokens,
  consumeRateLimit: ConsumeRateLimit,
): Handlers<keyof typeof ACCOUNT_ROUTES> {
  async function signInUser(userId: string): Promise<Authentication> {
    return { token: await tokens.issueToken(userId), user: await readUser(database, userId) };
  }

  return {
    async signUp({ input, ipAddress }) {
      await consumeRateLimit('signUpsPerIp', ipAddress);
      return signInUser(await createUser(database, input));
    },
    async signIn({ input, ipAddress }) {
      await consumeRateLimit('signInsPerIp', ipAddress);
      await consumeRateLimit('signInsPerEmail', input.email);
      return signInUser(await verifyCredentials(database, input));
    },
    async signOut({ caller }) {
      await tokens.revokeToken(caller.signInId);
      return {};
    },
    getCurrentUser: ({ caller }) => readUser(database, caller.userId),
  };
}
