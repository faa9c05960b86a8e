import * as v from 'valibot';
import type { Route } from './route';

export const ARCHIVE_ROUTES = {
  getArchive: {
    method: 'GET',
    path: '/me/archive',
    summary: "Streams all of the caller's data, images included, as a ZIP file.",
    access: 'member',
    input: v.object({}),
    output: v.custom<ReadableStream<Uint8Array>>((input) => input instanceof ReadableStream),
    responseType: 'application/zip',
  },
} as const satisfies Record<string, Route>;
