import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

export const STAND_IN_CLIENT_ID = 'stand-in.apps.googleusercontent.com';

export interface GoogleIssuer {
  jwksUrl: string;
  signIdToken: (claims: JWTPayload & { email: string }) => Promise<string>;
  close: () => void;
}

/** Signs tokens in Google's format, and serves its public key on the loopback interface. */
export async function startGoogleIssuer(): Promise<GoogleIssuer> {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const keySet = JSON.stringify({ keys: [{ ...(await exportJWK(publicKey)), kid: 'stand-in', alg: 'RS256' }] });
  const server = createServer((_request, response) =>
    response.setHeader('Content-Type', 'application/json').end(keySet),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    jwksUrl: `http://127.0.0.1:${(server.address() as AddressInfo).port}/certs`,
    signIdToken(claims) {
      const defaults = {
        iss: 'https://accounts.google.com',
        aud: STAND_IN_CLIENT_ID,
        sub: claims.email,
        email_verified: true,
        exp: Date.now() / 1000 + 3600,
      };
      return new SignJWT({ ...defaults, ...claims })
        .setProtectedHeader({ alg: 'RS256', kid: 'stand-in' })
        .sign(privateKey);
    },
    close: () => void server.close(),
  };
}
