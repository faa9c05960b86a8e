import { ApiError, hasErrorCode, type ErrorCode } from '@workout/core/api/errors';
import type { MessageId } from '@workout/core/messages/messages';

/** The codes that a member can act on. Each has the message `apiError.<code>`. */
const EXPLAINED_CODES = [
  'comments_off',
  'common_password',
  'email_taken',
  'invalid_image',
  'not_found',
  'objectionable_text',
  'payload_too_large',
  'rate_limited',
  'suspended',
  'unauthenticated',
  'wrong_code',
  'wrong_credentials',
  'wrong_password',
] as const satisfies ErrorCode[];

export function findErrorExplanation(error: unknown): MessageId | undefined {
  const code = EXPLAINED_CODES.find((candidate) => error instanceof ApiError && error.code === candidate);
  return code && `apiError.${code}`;
}

/** Any failure without an answer from the server counts as being offline. */
export function getRequestErrorId(error: unknown): MessageId {
  if (!(error instanceof ApiError)) return 'sync.offline';
  return (
    findErrorExplanation(error) ?? (hasErrorCode(error, 'unavailable') ? 'apiError.unavailable' : 'apiError.other')
  );
}
