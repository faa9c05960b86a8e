import { ApiError, STATUS_BY_ERROR_CODE, type ErrorCode } from '@workout/core/api/errors';
import { DrizzleQueryError } from 'drizzle-orm';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

/** The part of the request that Fastify or a plugin refuses with each status. */
const REQUEST_ERRORS: Record<number, { code: ErrorCode; field: string }> = {
  400: { code: 'invalid_input', field: 'body' },
  403: { code: 'not_found', field: 'path' },
  404: { code: 'not_found', field: 'path' },
  412: { code: 'invalid_input', field: 'headers' },
  413: { code: 'payload_too_large', field: 'body' },
  414: { code: 'invalid_input', field: 'path' },
  415: { code: 'unsupported_media_type', field: 'Content-Type' },
  416: { code: 'range_not_satisfiable', field: 'Range' },
};

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;

  const requestError = REQUEST_ERRORS[error.statusCode ?? 500];
  if (requestError) {
    const field = requestError.field === 'body' && request.method === 'GET' ? 'path' : requestError.field;
    return new ApiError(requestError.code, error.message, { [field]: error.message });
  }

  // The message of a DrizzleQueryError contains the bind parameters, which are members' data.
  request.log.error(error instanceof DrizzleQueryError ? error.cause : error);
  return new ApiError('internal_error', 'Internal server error');
}

export function sendError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, fields } = toApiError(error, request);
  reply.status(STATUS_BY_ERROR_CODE[code]).send({ code, message, fields });
}

export function sendNotFound(request: FastifyRequest, reply: FastifyReply): void {
  sendError(
    new ApiError('not_found', `No resource for ${request.method} at this path`, { path: 'Not found' }),
    request,
    reply,
  );
}
