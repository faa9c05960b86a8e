import * as v from 'valibot';
import { ACCOUNT_ROUTES } from './accounts';
import { CATALOG_ROUTES } from './catalog';
import type { Route } from './route';
import { SYNC_ROUTES } from './sync';

/** The source of the client's types, the server's validation and the OpenAPI document. */
export const ROUTES = {
  ...ACCOUNT_ROUTES,
  ...CATALOG_ROUTES,
  ...SYNC_ROUTES,
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Succeeds if the server can query its database.',
    access: 'public',
    input: v.object({}),
    output: v.object({ status: v.literal('ok') }),
  },
} as const satisfies Record<string, Route>;

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = v.InferInput<Routes[Name]['input']>;
export type ParsedRouteInput<Name extends RouteName> = v.InferOutput<Routes[Name]['input']>;
export type RouteOutput<Name extends RouteName> = v.InferOutput<Routes[Name]['output']>;
