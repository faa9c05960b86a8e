import {
  ROUTES,
  type ParsedRouteInput,
  type RouteName,
  type RouteOutput,
  type Routes,
} from '@workout/core/api/contract';
import { ApiError } from '@workout/core/api/errors';
import type { Route } from '@workout/core/api/route';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import * as v from 'valibot';
import type { ConsumeRateLimit, HourlyLimits } from './rate-limit';

const MAX_REPORTED_FIELDS = 50;
const MAX_CAUSE_LENGTH = 200;

// The pages have no script, and load nothing from elsewhere.
const PAGE_POLICY = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'";

/** The routes that the app calls in quick succession. Polls and sync count apart, so polling never delays a session. */
const MEMBER_LIMIT_BY_ROUTE: Partial<Record<RouteName, keyof HourlyLimits>> = {
  listTopPhotos: 'pollsPerMember',
  listFollowingPhotos: 'pollsPerMember',
  getPhoto: 'pollsPerMember',
  listComments: 'pollsPerMember',
  getSupportConversation: 'pollsPerMember',
  getUnread: 'pollsPerMember',
  likePhoto: 'likesPerMember',
  unlikePhoto: 'likesPerMember',
  pushChanges: 'syncRequestsPerMember',
  pullDocuments: 'syncRequestsPerMember',
};

export interface Caller {
  userId: string;
  signInId: string;
  isAgent: boolean;
  isSuspended: boolean;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

interface CallerByAccess {
  public: undefined;
  optional: Caller | undefined;
  member: Caller;
  community: Caller;
  agent: Caller;
}

interface HandlerRequest<Name extends RouteName> {
  input: ParsedRouteInput<Name>;
  caller: CallerByAccess[Routes[Name]['access']];
  request: FastifyRequest;
  reply: FastifyReply;
}

type Authenticate = (authorizationHeader: string | undefined) => Promise<Caller>;

/** A handler whose output has no fields returns nothing. A Buffer is an output that is already encoded. */
type HandlerResult<Name extends RouteName> = keyof RouteOutput<Name> extends never ? void : RouteOutput<Name> | Buffer;

export type Handlers<Names extends RouteName = RouteName> = {
  [Name in Names]: (request: HandlerRequest<Name>) => HandlerResult<Name> | Promise<HandlerResult<Name>>;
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

export function assertNotSuspended(caller: Caller): void {
  if (caller.isSuspended) throw new ApiError('suspended', 'The member is suspended from the community');
}

async function authorizeRequest(
  { access }: Route,
  request: FastifyRequest,
  authenticate: Authenticate,
): Promise<Caller | undefined> {
  const { authorization } = request.headers;
  if (access === 'public' || (access === 'optional' && authorization === undefined)) return undefined;
  const caller = await authenticate(authorization);
  if (access === 'community') assertNotSuspended(caller);
  if (access === 'agent' && !caller.isAgent) throw new ApiError('forbidden', 'This route requires the agent role');
  return caller;
}

/** Binds every route of the contract to its handler, behind its access rule and input schema. */
export function registerRoutes(
  server: FastifyInstance,
  handlers: Handlers,
  authenticate: Authenticate,
  consumeRateLimit: ConsumeRateLimit,
): void {
  server.decorateRequest('caller');
  for (const [name, route] of Object.entries<Route>(ROUTES)) {
    // `Handlers` ties each handler to its route; TypeScript cannot follow that pairing through a loop.
    const handleRequest = handlers[name as RouteName] as (request: object) => Promise<unknown>;
    const limitName = MEMBER_LIMIT_BY_ROUTE[name as RouteName];
    server.route({
      method: route.method,
      url: route.path,
      async handler(request, reply) {
        reply.header('Cache-Control', 'private, no-store');
        request.caller = await authorizeRequest(route, request, authenticate);
        if (limitName && request.caller) await consumeRateLimit(limitName, request.caller.userId);
        const fields = route.method === 'GET' ? request.query : (request.body ?? {});
        const input = parseInput(
          route,
          typeof fields === 'object' ? { ...fields, ...(request.params as object) } : fields,
        );
        const output = await handleRequest({ input, caller: request.caller, request, reply });

        if (route.responseType === 'text/html')
          reply.type('text/html; charset=utf-8').header('Content-Security-Policy', PAGE_POLICY);
        else if (route.responseType) reply.type(route.responseType);
        return output ?? {};
      },
    });
  }
}
