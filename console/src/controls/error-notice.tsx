import { ApiError, type ErrorCode } from '@workout/core/api/errors';
import type { ReactNode } from 'react';

const ERROR_TEXTS: Partial<Record<ErrorCode, string>> = {
  not_found: 'This item is gone, or another agent has already dealt with it.',
  already_answered: 'Nothing was changed, because the thread has a new message.',
  wrong_credentials: "That e-mail and password don't match.",
};

export function ErrorNotice({ error }: { error: Error | null }): ReactNode {
  if (!error) return null;
  return (
    <p role="alert">
      {error instanceof ApiError ? (ERROR_TEXTS[error.code] ?? error.message) : "The server can't be reached."}
    </p>
  );
}
