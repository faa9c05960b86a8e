import {
  ROUTES,
  type ParsedRouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import type { Route } from '@workout/core/api/route';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';

const MAX_REPORTED_FIELDS = 50;
const MAX_CAUSE_LENGTH = 200;

export interface Caller {
  userId: string;
  signInId: string;
}

interface HandlerRequest<Name extends RouteName> {
  input: ParsedRouteInput<Name>;
  caller: Routes[Name]['access'] extends 'public' ? undefined : Caller;
  ipAddress: string;
}

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (request: HandlerRequest<Name>) => Promise<RouteOutput<Name>>;
};

function parseInput(route: Route, input: unknown): unknown {
  const result = v.safeParse(route.input, input, { abortPipeEarly: true });
  if (result.success) return result.output;

  const fields: Record<string, string> = {};
  for (const issue of result.issues.slice(0, MAX_REPORTED_FIELDS)) {
    fields[v.getDotPath(issue) ?? 'body'] =
      issue.input === undefined ? 'Required' : issue.message.slice(0, MAX_CAUSE_LENGTH);
  }
  throw new ApiError('invalid_input', `Invalid input: ${Object.keys(fields).join(', ')}`, fields);
}

/** Binds every route of the contract to its handler, behind its access rule and input schema. */
export function registerRoutes(
  server: FastifyInstance,
  handlers: Handlers,
  authenticate: (authorizationHeader: string | undefined) => Promise<Caller>,
): void {
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    // `Handlers` ties each handler to its route; TypeScript cannot follow that pairing through a loop.
    const handleRequest = handlers[name as RouteName] as (request: object) => Promise<unknown>;
    server.route({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        reply.header('Cache-Control', 'no-store');
        const caller = route.access === 'public' ? undefined : await authenticate(request.headers.authorization);
        const input = parseInput(route, route.method === 'GET' ? request.query : (request.body ?? {}));
        return handleRequest({ input, caller, ipAddress: request.ip });
      },
    });
  }
}
