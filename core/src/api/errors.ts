import * as v from 'valibot';

export const STATUS_BY_ERROR_CODE = {
  invalid_input: 400,
  common_password: 400,
  objectionable_text: 400,
  wrong_code: 400,
  wrong_password: 400,
  display_name_required: 400,
  invalid_image: 400,
  unauthenticated: 401,
  wrong_credentials: 401,
  forbidden: 403,
  suspended: 403,
  comments_off: 403,
  not_found: 404,
  email_taken: 409,
  code_required: 409,
  already_answered: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  range_not_satisfiable: 416,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;
export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const ErrorBodySchema = v.object({
  code: v.picklist(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: v.string(),
  /** Maps the dotted path of each invalid field to its cause. */
  fields: v.optional(v.record(v.string(), v.string())),
});

/** Thrown by a handler on the server, and thrown again by the client. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }
}

/** Also used for what exists but is not visible to the caller, so that the two cannot be told apart. */
export function createNotFoundError(field: string): ApiError {
  return new ApiError('not_found', `Nothing was found for this ${field}`, { [field]: 'Not found' });
}

export function hasErrorCode(error: unknown, code: ErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}
