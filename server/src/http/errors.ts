import { ApiError, createNotFoundError, STATUS_BY_ERROR_CODE, type ErrorCode } from '@workout/core/api/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isTransientDatabaseError } from '../db/database-errors';
import type { ReportError } from '../outside/monitoring';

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

/** Returns undefined for an error that the request did not cause. */
function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError | undefined {
  if (error instanceof ApiError) return error;
  const requestError = REQUEST_ERRORS[error.statusCode ?? 500];
  if (!requestError) return undefined;
  const field = requestError.field === 'body' && request.method === 'GET' ? 'path' : requestError.field;
  return new ApiError(requestError.code, error.message, { [field]: error.message });
}

function sendApiError(reply: FastifyReply, { code, message, fields }: ApiError): void {
  reply.status(STATUS_BY_ERROR_CODE[code]).send({ code, message, fields });
}

function toServerError(error: unknown): ApiError {
  return isTransientDatabaseError(error)
    ? new ApiError('unavailable', 'The database is unavailable')
    : new ApiError('internal_error', 'Internal server error');
}

export function createErrorHandler(
  reportError: ReportError,
): (error: FastifyError, request: FastifyRequest, reply: FastifyReply) => void {
  return function handleError(error, request, reply) {
    const apiError = toApiError(error, request) ?? toServerError(error);
    if (STATUS_BY_ERROR_CODE[apiError.code] >= 500) {
      reportError(apiError.cause ?? error, {
        source: `${request.method} ${request.routeOptions.url}`,
        userId: request.caller?.userId,
      });
    } else if ('headers' in error) {
      // A 416 from the file server carries its Content-Range here.
      reply.headers(error.headers as Record<string, string>);
    }
    sendApiError(reply, apiError);
  };
}

export function sendNotFound(_request: FastifyRequest, reply: FastifyReply): void {
  sendApiError(reply, createNotFoundError('path'));
}
