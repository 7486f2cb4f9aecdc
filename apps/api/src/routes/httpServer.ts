import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import swagger from '@fastify/swagger';
import { SERVER_TIME_HEADER } from '@roamwell/contracts/service';
import fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';

import type { ServiceContext } from '../core/context';
import { NotFoundError } from '../core/errors';
import { handleError } from './errorHandler';
import { registerGuards } from './guards';
import { registerRoutes } from './index';
import { registerWebApp } from './webApp';

const DEFAULT_BODY_LIMIT_BYTES = 256 * 1024;
const PREFLIGHT_MAX_AGE_S = 7200;
/** Enough for a 16 MB fence at 0.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export async function createHttpServer(context: ServiceContext): Promise<FastifyInstance> {
  const app = fastify({
    loggerInstance: context.logger as FastifyBaseLogger,
    bodyLimit: DEFAULT_BODY_LIMIT_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: handleError,
    trustProxy: context.settings.trustedProxies,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(handleError);
  app.setNotFoundHandler(() => {
    throw new NotFoundError('address');
  });
  // Node caches the address on first use. After a disconnect, the rate limiter could not read it.
  app.server.on('connection', (socket) => socket.remoteAddress);
  // A client that never finishes its request would otherwise block the shutdown.
  app.addHook('preClose', async () => {
    setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
  });
  // Many clients send a JSON content type on every call, and Fastify refuses one with no body.
  app.addHook('onRequest', async ({ headers }) => {
    if (!Number(headers['content-length']) && !headers['transfer-encoding'])
      delete headers['content-type'];
  });
  // An empty query parameter counts as omitted. Coercion would read `lat=` as 0.
  app.addHook<{ Querystring: Record<string, unknown> }>('preValidation', async ({ query }) => {
    for (const name in query) {
      if (query[name] === '') delete query[name];
    }
  });

  await app.register(helmet, {
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Tile servers identify their callers by origin.
    referrerPolicy: { policy: 'strict-origin' },
    contentSecurityPolicy: {
      directives: {
        imgSrc: ['*', 'data:', 'blob:'],
        connectSrc: ["'self'", 'data:', 'blob:'],
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        // mqtt.js runs its keepalive timer in a worker, which background tabs do not throttle.
        workerSrc: ["'self'", 'blob:'],
        upgradeInsecureRequests: null,
      },
    },
  });
  // Any origin may call: credentials are bearer tokens, which a browser never attaches by itself.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
    maxAge: PREFLIGHT_MAX_AGE_S,
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Roamwell API', version: '1' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
  });
  if (context.settings.webRoot) await registerWebApp(app, context.settings.webRoot);

  await app.register(async (api) => {
    api.addHook('onSend', async (_request, reply) => {
      void reply.header(SERVER_TIME_HEADER, context.clock.getNow().getTime());
      if (!reply.hasHeader('cache-control')) void reply.header('cache-control', 'no-store');
    });
    await registerGuards(api, context);
    registerRoutes(api, context);
  });
  return app;
}
