import fastifyCompress from '@fastify/compress';
import fastifyCors from '@fastify/cors';
import fastifyFormBody from '@fastify/formbody';
import fastifyMultipart from '@fastify/multipart';
import { MAX_BODY_BYTES } from '@workout/core/api/contract';
import { sql } from 'drizzle-orm';
import fastify, { type FastifyInstance, type LogLevel } from 'fastify';
import { connectDatabase, JOB_POOL_CONFIG, REQUEST_POOL_CONFIG } from './db/database';
import { removeQueryParameters } from './db/database-errors';
import { sendCode } from './features/accounts/codes';
import { purgeAccount } from './features/accounts/deletion';
import { createAccountHandlers } from './features/accounts/routes';
import { createTokens, type Tokens } from './features/accounts/tokens';
import { createArchiveHandlers } from './features/archive/routes';
import { createCatalogHandlers } from './features/catalog/routes';
import { createMemberHandlers } from './features/members/routes';
import { createModerationHandlers } from './features/moderation/routes';
import { createPageHandlers } from './features/pages/routes';
import { createPhotoHandlers } from './features/photos/routes';
import { createSharingHandlers } from './features/sharing/routes';
import { sendReplyMail } from './features/support/replies';
import { createSupportHandlers } from './features/support/routes';
import { createTrainingHandlers } from './features/training/routes';
import { createUploadHandlers } from './features/uploads/routes';
import { sweepUploads } from './features/uploads/uploads';
import { createErrorHandler, sendNotFound } from './http/errors';
import { drainConnectionsOnClose } from './http/draining';
import { createLoggingOptions } from './http/logging';
import { createOpenApiDocument } from './http/openapi';
import { createRateLimiter, type HourlyLimits } from './http/rate-limit';
import { registerRoutes, type Handlers } from './http/routes';
import { addSecurityHeaders, CONSOLE_HEADERS, DEFAULT_HEADERS, WEB_APP_HEADERS } from './http/security-headers';
import { serveMedia, serveSinglePageApp } from './http/static-files';
import { startJobRunner, type JobHandlers } from './jobs/queue';
import type { ReportError } from './outside/monitoring';
import type { Services } from './services';

export interface ServerDependencies extends Omit<Services, 'database' | 'consumeRateLimit'> {
  databaseUrl: string;
  /** Null if monitoring is not configured. */
  reportError: ReportError | null;
  hourlyLimits: HourlyLimits;
  /** Addresses or CIDR ranges of the reverse proxies whose X-Forwarded-For header is believed. */
  trustedProxies: string[];
  directories: { media: string; webApp: string; console: string };
  logLevel: LogLevel;
}

function createHandlers(services: Services, tokens: Tokens): Handlers {
  return {
    ...createAccountHandlers(services, tokens),
    ...createArchiveHandlers(services),
    ...createCatalogHandlers(services.database),
    ...createTrainingHandlers(services.database),
    ...createUploadHandlers(services),
    ...createPhotoHandlers(services),
    ...createMemberHandlers(services),
    ...createSharingHandlers(services),
    ...createSupportHandlers(services),
    ...createModerationHandlers(services),
    ...createPageHandlers(services),
    async getHealth() {
      await services.database.execute(sql`select 1`);
      return { status: 'ok' };
    },
    getLiveness: () => ({ status: 'ok' }),
  };
}

function createJobHandlers(services: Services): JobHandlers {
  return {
    sendCode: (payload) => sendCode(services, payload),
    sendReplyMail: (payload) => sendReplyMail(services, payload),
    purgeAccount: ({ userId }) => purgeAccount(services, userId),
    sweepUploads: () => sweepUploads(services),
  };
}

/** The server runs jobs from now until it is closed. */
export async function createServer({
  databaseUrl,
  reportError,
  hourlyLimits,
  trustedProxies,
  directories,
  logLevel,
  ...dependencies
}: ServerDependencies): Promise<FastifyInstance> {
  const { tokenSecret, webAppUrl } = dependencies;
  const database = connectDatabase(databaseUrl, REQUEST_POOL_CONFIG);
  const jobDatabase = connectDatabase(databaseUrl, JOB_POOL_CONFIG);
  const consumeRateLimit = createRateLimiter(database, hourlyLimits, tokenSecret);
  const services = { ...dependencies, database, consumeRateLimit };
  const tokens = createTokens(database, tokenSecret);
  const logAndReportError: ReportError = (error, context) => {
    const safeError = removeQueryParameters(error);
    server.log.error({ err: safeError, ...context }, 'operation failed');
    reportError?.(safeError, context);
  };
  const handleError = createErrorHandler(logAndReportError);

  const server: FastifyInstance = fastify({
    ...createLoggingOptions(logLevel),
    trustProxy: trustedProxies,
    bodyLimit: MAX_BODY_BYTES,
    // A malformed URL is refused before any hook runs.
    frameworkErrors: (error, request, reply) => handleError(error, request, reply.headers(DEFAULT_HEADERS)),
    // A request that arrives on an open connection during a shutdown is still served.
    return503OnClosing: false,
  });
  database.$client.on('error', (error) => server.log.warn({ err: error }, 'idle database connection failed'));
  drainConnectionsOnClose(server);
  addSecurityHeaders(server);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(sendNotFound);
  // Any origin is safe: requests are authorized by a bearer token, never by a cookie.
  await server.register(fastifyCors, { origin: '*', methods: '*', maxAge: 86_400 });
  await server.register(fastifyCompress, { encodings: ['gzip'], threshold: 16_384, globalDecompression: false });
  await server.register(fastifyFormBody);
  await server.register(fastifyMultipart);

  registerRoutes(server, createHandlers(services, tokens), tokens.authenticate, consumeRateLimit);
  const openApiDocument = createOpenApiDocument();
  server.get('/openapi.json', () => openApiDocument);
  server.get('/', (_request, reply) => reply.redirect(`${webAppUrl}/`));
  server.get<{ Params: { id: string } }>('/m/:id', ({ params }, reply) =>
    reply.redirect(`${webAppUrl}/member/${encodeURIComponent(params.id)}`),
  );
  await serveMedia(server, directories.media);
  await serveSinglePageApp(server, '/app', directories.webApp, WEB_APP_HEADERS);
  await serveSinglePageApp(server, '/console', directories.console, CONSOLE_HEADERS);

  const jobHandlers = createJobHandlers({ ...services, database: jobDatabase });
  const jobRunner = await startJobRunner(jobDatabase, jobHandlers, logAndReportError);
  server.addHook('onClose', async () => {
    await jobRunner.stop();
    await Promise.all([database.$client.end(), jobDatabase.$client.end()]);
  });
  return server;
}
