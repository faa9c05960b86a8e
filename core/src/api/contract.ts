import * as v from 'valibot';
import { ACCOUNT_ROUTES } from './accounts';
import { ARCHIVE_ROUTES } from './archive';
import { CATALOG_ROUTES } from './catalog';
import { MEMBER_ROUTES } from './members';
import { MODERATION_ROUTES } from './moderation';
import { PAGE_ROUTES } from './pages';
import { PHOTO_ROUTES } from './photos';
import type { Route } from './route';
import { SHARING_ROUTES } from './sharing';
import { SUPPORT_ROUTES } from './support';
import { SYNC_ROUTES } from './sync';
import { UPLOAD_ROUTES } from './uploads';

const HealthSchema = v.object({ status: v.literal('ok') });

/** The source of the client's types, the server's validation and the OpenAPI document. */
export const ROUTES = {
  ...ACCOUNT_ROUTES,
  ...ARCHIVE_ROUTES,
  ...CATALOG_ROUTES,
  ...SYNC_ROUTES,
  ...UPLOAD_ROUTES,
  ...PHOTO_ROUTES,
  ...MEMBER_ROUTES,
  ...SHARING_ROUTES,
  ...SUPPORT_ROUTES,
  ...MODERATION_ROUTES,
  ...PAGE_ROUTES,
  getHealth: {
    method: 'GET',
    path: '/health',
    summary: 'Readiness: succeeds if the server can query its database.',
    access: 'public',
    input: v.object({}),
    output: HealthSchema,
  },
  getLiveness: {
    method: 'GET',
    path: '/health/live',
    summary: 'Liveness: succeeds while the process serves requests, also without its database.',
    access: 'public',
    input: v.object({}),
    output: HealthSchema,
  },
} as const satisfies Record<string, Route>;

export const MAX_BODY_BYTES = 2 * 1024 * 1024;

export type Routes = typeof ROUTES;
export type RouteName = keyof Routes;
export type RouteInput<Name extends RouteName> = v.InferInput<Routes[Name]['input']>;
export type ParsedRouteInput<Name extends RouteName> = v.InferOutput<Routes[Name]['input']>;
export type RouteOutput<Name extends RouteName> = v.InferOutput<Routes[Name]['output']>;
export type PagedRouteName = {
  [Name in RouteName]: RouteOutput<Name> extends { next: string | null } ? Name : never;
}[RouteName];
