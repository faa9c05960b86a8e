import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import { MAX_BODY_BYTES } from '@workout/core/api/contract';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import type { Database } from './db/database';
import { createAccountHandlers } from './features/accounts/routes';
import { createTokens } from './features/accounts/tokens';
import { createCatalogHandlers } from './features/catalog/routes';
import { createTrainingHandlers } from './features/training/routes';
import { sendError, sendNotFound } from './http/errors';
import { createOpenApiDocument } from './http/openapi';
import { createRateLimiter, type HourlyLimits } from './http/rate-limit';
import { registerRoutes, type Handlers } from './http/routes';
import { serveMedia, serveWebApp } from './http/static-files';

export interface ServerDependencies {
  database: Database;
  tokenSecret: string;
  hourlyLimits: HourlyLimits;
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  mediaDirectory: string;
  webAppDirectory: string;
  logLevel: LogLevel;
}

export async function createServer(dependencies: ServerDependencies): Promise<FastifyInstance> {
  const { database } = dependencies;
  const tokens = createTokens(database, dependencies.tokenSecret);
  const handlers: Handlers = {
    ...createAccountHandlers(database, tokens, createRateLimiter(database, dependencies.hourlyLimits)),
    ...createCatalogHandlers(database),
    ...createTrainingHandlers(database),
    async getHealth() {
      await database.execute(sql`select 1`);
      return { status: 'ok' };
    },
  };

  const server = fastify({
    logger: { level: dependencies.logLevel },
    trustProxy: dependencies.trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    frameworkErrors: sendError,
  });
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(sendNotFound);
  // Any origin is safe: requests are authorized by a bearer token, never by a cookie.
  await server.register(fastifyCors, { origin: '*', maxAge: 86_400 });
  await server.register(fastifyCompress, { encodings: ['gzip'], threshold: 8192, globalDecompression: false });

  registerRoutes(server, handlers, tokens.authenticate);
  const openApiDocument = createOpenApiDocument();
  server.get('/openapi.json', () => openApiDocument);
  await serveMedia(server, dependencies.mediaDirectory);
  await serveWebApp(server, dependencies.webAppDirectory);
  return server;
}
