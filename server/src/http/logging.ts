import { redactAddressesInText } from '@workout/core/model/error-report';
import {
  LogController,
  type FastifyError,
  type FastifyReply,
  type FastifyRequest,
  type FastifyServerOptions,
  type LogLevel,
} from 'fastify';

/** Logs one line per request. It has the route's pattern, because a URL can hold a share id or a search text. */
class RequestLogController extends LogController {
  override incomingRequest(): void {}

  override requestCompleted(error: Error | null | undefined, request: FastifyRequest, reply: FastifyReply): void {
    const entry = {
      method: request.method,
      route: request.routeOptions.url,
      status: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
      ip: request.ip,
      err: error ?? undefined,
    };
    request.log.info(entry, 'request');
  }
}

/** Omits all other properties: pg attaches row values and the connection's password, and nodemailer the recipients. */
function serializeError(error: FastifyError): Record<'type' | 'code' | 'message' | 'stack', string> {
  const { name, code, message = '', stack = '' } = error;
  const frames = stack.split('\n').filter((line) => line.startsWith('    at '));
  return { type: name, code, message: redactAddressesInText(message), stack: frames.join('\n') };
}

export function createLoggingOptions(
  level: LogLevel,
): Pick<FastifyServerOptions, 'logger' | 'logController' | 'childLoggerFactory'> {
  return {
    logger: { level, serializers: { err: serializeError, req: ({ method }) => ({ method }) } },
    logController: new RequestLogController(),
    // A child logger per request would only add a request id to its single line.
    childLoggerFactory: (logger) => logger,
  };
}
