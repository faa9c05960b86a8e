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

/** Serves the built web app. A path without a file extension is one of its routes. */
export async function serveWebApp(server: FastifyInstance, webAppDirectory: string): Promise<void> {
  server.get('/', (_request, reply) => reply.redirect('/app/'));
  server.get('/app', (_request, reply) => reply.redirect('/app/'));
  await server.register(
    async (scope) => {
      await scope.register(fastifyStatic, { root: webAppDirectory });
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (request.method === 'GET' && extname(path) === '') reply.sendFile('index.html');
        else sendNotFound(request, reply);
      });
    },
    { prefix: '/app' },
  );
}
