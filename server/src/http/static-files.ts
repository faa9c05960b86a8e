import { extname } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { sendNotFound } from './errors';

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
export async function serveSinglePageApp(server: FastifyInstance, prefix: string, directory: string): Promise<void> {
  server.get(prefix, (_request, reply) => reply.redirect(`${prefix}/`));
  await server.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: directory });
      scope.addHook('onSend', async (_request, reply) => void reply.header('X-Frame-Options', 'DENY'));
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (request.method === 'GET' && extname(path) === '') reply.sendFile('index.html');
        else sendNotFound(request, reply);
      });
    },
    { prefix },
  );
}
