import { randomUUID } from 'node:crypto';
import { ApiError } from '@workout/core/api/errors';
import { and, eq, lt } from 'drizzle-orm';
import { createSigner, createVerifier } from 'fast-jwt';
import { signIns, users } from '../../db/account-tables';
import type { Database } from '../../db/database';
import type { Caller } from '../../http/routes';
import { createCallerLookup } from './caller-lookup';

const TOKEN_LIFETIME_MS = 180 * 24 * 3_600_000;
const CACHED_SIGNATURE_COUNT = 10_000;

export interface Tokens {
  /** Fails if `verifiedHash` is no longer the password hash, because a reset has overtaken the sign-in. */
  issueToken: (userId: string, verifiedHash?: string) => Promise<string>;
  revokeToken: (signInId: string) => Promise<void>;
  authenticate: (authorizationHeader: string | undefined) => Promise<Caller>;
}

export function createTokens(database: Database, tokenSecret: string): Tokens {
  const signToken = createSigner({ key: tokenSecret, algorithm: 'HS256', expiresIn: TOKEN_LIFETIME_MS });
  // The cache saves only the check of the signature. Expiry and the sign-in row are checked for every request.
  const verifyToken = createVerifier({ key: tokenSecret, algorithms: ['HS256'], cache: CACHED_SIGNATURE_COUNT });
  const findCaller = createCallerLookup(database);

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
        const isExpired = lt(signIns.createdAt, new Date(Date.now() - TOKEN_LIFETIME_MS));
        await transaction.delete(signIns).where(and(eq(signIns.userId, userId), isExpired));
        await transaction.insert(signIns).values({ id, userId });
      });
      return signToken({ sub: userId, jti: id });
    },

    async revokeToken(signInId) {
      await database.delete(signIns).where(eq(signIns.id, signInId));
    },

    async authenticate(authorizationHeader) {
      const signInId = readSignInId(authorizationHeader);
      const caller = signInId ? await findCaller(signInId) : undefined;
      if (caller) return caller;
      const message = 'The bearer token is missing, invalid, expired or revoked';
      throw new ApiError('unauthenticated', message, { Authorization: message });
    },
  };
}
