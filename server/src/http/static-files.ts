import { extname, relative } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sendNotFound } from './errors';

/** Expo and Vite put a content hash in the name of every file in these directories. */
const HASHED_ASSET_PATTERN = /^(_expo|assets)[/\\]/;

/** Media URLs carry a content hash, so they can be cached for ever. */
export async function serveMedia(server: FastifyInstance, mediaDirectory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: mediaDirectory,
    prefix: '/media/',
    maxAge: '1y',
    immutable: true,
    decorateReply: false,
  });
}

/** Serves a built single-page app under `prefix`. A path without a file extension is one of its routes. */
export async function serveSinglePageApp(
  server: FastifyInstance,
  prefix: string,
  directory: string,
  headers: Record<string, string>,
): Promise<void> {
  server.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
  await server.register(
    async (scope) => {
      scope.addHook('onRequest', async (_request, reply) => void reply.headers(headers));
      await scope.register(fastifyStatic, {
        root: directory,
        preCompressed: true,
        cacheControl: false,
        setHeaders(response, path) {
          const isHashed = HASHED_ASSET_PATTERN.test(relative(directory, path));
          response.setHeader('Cache-Control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
          response.setHeader('Vary', 'Accept-Encoding');
        },
      });
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (request.method === 'GET' && extname(path) === '') reply.sendFile('index.html');
        else sendNotFound(request, reply);
      });
    },
    { prefix },
  );
}
