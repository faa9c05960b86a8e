import { randomUUID } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { eq, sql } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { signIns, users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import { defineParameter, prepareStatement } from '../../db/prepared-statements';
import type { Caller } from '../../http/routes';

const TOKEN_LIFETIME = '180d';

const selectCaller = prepareStatement<{ signInId: string }, Caller & { isActivityStale: boolean }>(
  'select_caller',
  sql`
    select user_id as "userId", sign_ins.id as "signInId", role = 'agent' as "isAgent",
      suspended_at is not null as "isSuspended", last_active_at < now() - interval '1 hour' as "isActivityStale"
    from sign_ins join users on users.id = user_id
    where sign_ins.id = ${defineParameter('signInId', 'uuid')} and deleted_at is null`,
);

export interface Tokens {
  /** Fails if `verifiedHash` is no longer the password hash, because a reset has overtaken the sign-in. */
  issueToken: (userId: string, verifiedHash?: string) => Promise<string>;
  revokeToken: (signInId: string) => Promise<void>;
  authenticate: (authorizationHeader: string | undefined) => Promise<Caller>;
}

export function createTokens(database: Database, tokenSecret: string): Tokens {
  const signToken = createSigner({ key: tokenSecret, algorithm: 'HS256', expiresIn: TOKEN_LIFETIME });
  const verifyToken = createVerifier({ key: tokenSecret, algorithms: ['HS256'] });

  function readSignInId(authorizationHeader = ''): string | undefined {
    try {
      return (verifyToken(authorizationHeader.replace(/^Bearer /i, '')) as { jti: string }).jti;
    } catch {
      return undefined;
    }
  }

  return {
    async issueToken(userId, verifiedHash) {
      const id = randomUUID();
      await database.transaction(async (transaction) => {
        const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('share');
        if (verifiedHash && user?.passwordHash !== verifiedHash)
          throw new ApiError('wrong_credentials', 'The password has changed');
        await transaction.insert(signIns).values({ id, userId });
      });
      return signToken({ sub: userId, jti: id });
    },

    async revokeToken(signInId) {
      await database.delete(signIns).where(eq(signIns.id, signInId));
    },

    async authenticate(authorizationHeader) {
      const signInId = readSignInId(authorizationHeader);
      const [caller] = signInId ? await selectCaller(database, { signInId }) : [];
      if (caller?.isActivityStale)
        await database.update(users).set({ lastActiveAt: new Date() }).where(eq(users.id, caller.userId));
      if (caller) return caller;
      const message = 'The bearer token is missing, invalid, expired or revoked';
      throw new ApiError('unauthenticated', message, { Authorization: message });
    },
  };
}
