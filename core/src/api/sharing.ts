import * as v from 'valibot';
import { BytesSchema, type Route } from './route';

/** Any id is accepted: an unknown link gets a general page, so that Facebook caches no error. */
const ShareLinkSchema = v.object({ id: v.string() });

export const SHARING_ROUTES = {
  getSharePage: {
    method: 'GET',
    path: '/s/:id',
    summary: 'Returns the public page of a shared session.',
    access: 'public',
    input: ShareLinkSchema,
    output: v.string(),
    responseType: 'text/html',
  },
  cheerShare: {
    method: 'POST',
    path: '/s/:id',
    summary: 'Adds a cheer and returns the page.',
    access: 'public',
    input: ShareLinkSchema,
    output: v.string(),
    requestType: 'application/x-www-form-urlencoded',
    responseType: 'text/html',
  },
  getShareCard: {
    method: 'GET',
    path: '/s/:id/card.png',
    summary: 'Returns the 1200×630 preview image of the page.',
    access: 'public',
    input: ShareLinkSchema,
    output: BytesSchema,
    responseType: 'image/png',
  },
} as const satisfies Record<string, Route>;
