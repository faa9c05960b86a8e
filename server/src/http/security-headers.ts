import type { FastifyInstance } from 'fastify';

const GOOGLE_SIGN_IN_URL = 'https://accounts.google.com/gsi/';

/** Sent with every response. A browser ignores Strict-Transport-Security over plain HTTP. */
export const DEFAULT_HEADERS = {
  'content-security-policy': "default-src 'none'; media-src 'self'; frame-ancestors 'none'",
  // Google's sign-in button needs the origin.
  'referrer-policy': 'strict-origin',
  'strict-transport-security': 'max-age=31536000',
  'x-content-type-options': 'nosniff',
  'x-frame-options': 'DENY',
};

function createAppHeaders(...directives: string[]): Record<string, string> {
  return {
    'content-security-policy': [
      "default-src 'self'",
      "base-uri 'none'",
      "object-src 'none'",
      "form-action 'self'",
      "frame-ancestors 'none'",
      ...directives,
    ].join('; '),
    // With `same-origin`, Google's sign-in popup could not return its result.
    'cross-origin-opener-policy': 'same-origin-allow-popups',
  };
}

export const WEB_APP_HEADERS = createAppHeaders(
  `script-src 'self' ${GOOGLE_SIGN_IN_URL}client`,
  `frame-src ${GOOGLE_SIGN_IN_URL}`,
  // react-native-web inserts its style sheets at run time.
  `style-src 'self' 'unsafe-inline' ${GOOGLE_SIGN_IN_URL}style`,
  // Sentry, and the videos and thumbnails that a catalog editor sets, can be on any HTTPS host.
  ...['connect-src', 'img-src', 'media-src'].map((name) => `${name} 'self' blob: data: https:`),
);

export const CONSOLE_HEADERS = createAppHeaders("img-src 'self' blob: data:");

export function addSecurityHeaders(server: FastifyInstance): void {
  server.addHook('onRequest', (_request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
}
