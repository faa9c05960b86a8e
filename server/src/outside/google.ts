import { ApiError } from '@workout/core/api/errors';
import { EmailSchema } from '@workout/core/model/user';
import { createRemoteJWKSet, errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import * as v from 'valibot';

export const GOOGLE_JWKS_URL = 'https://www.googleapis.com/oauth2/v3/certs';
const ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];

const ClaimsSchema = v.object({
  sub: v.string(),
  email: EmailSchema,
  email_verified: v.optional(v.boolean(), false),
  hd: v.optional(v.string()),
});

interface GoogleIdentity {
  subject: string;
  email: string;
  /** True only where Google hosts the mailbox. Any other address may have changed hands since Google verified it. */
  isEmailProved: boolean;
}

export interface GoogleVerifier {
  /** Null if Google sign-in is not configured. */
  webClientId: string | null;
  verifyIdToken: (idToken: string) => Promise<GoogleIdentity>;
}

/** @param clientIds The accepted audiences, the web client id first. */
export function createGoogleVerifier(jwksUrl: string, clientIds: string[]): GoogleVerifier {
  const keySet = createRemoteJWKSet(new URL(jwksUrl));
  const getKey: JWTVerifyGetKey = (header, token) =>
    keySet(header, token).catch((error: unknown) => {
      if (error instanceof errors.JWKSNoMatchingKey || error instanceof errors.JWKSMultipleMatchingKeys) throw error;
      throw new ApiError('unavailable', "Google's signing keys cannot be fetched");
    });

  return {
    webClientId: clientIds[0] ?? null,
    async verifyIdToken(idToken) {
      try {
        const { payload } = await jwtVerify(idToken, getKey, {
          algorithms: ['RS256'],
          issuer: ISSUERS,
          audience: clientIds,
          requiredClaims: ['exp'],
        });
        const { sub, email, email_verified, hd } = v.parse(ClaimsSchema, payload);
        return {
          subject: sub,
          email,
          isEmailProved: email_verified && (email.endsWith('@gmail.com') || hd !== undefined),
        };
      } catch (error) {
        if (error instanceof ApiError) throw error;
        throw new ApiError('wrong_credentials', 'The Google ID token is invalid', { idToken: 'Invalid or expired' });
      }
    },
  };
}
