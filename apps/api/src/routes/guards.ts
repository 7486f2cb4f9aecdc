import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

import type { Actor, ServiceContext } from '../core/context';
import { RequestError } from '../core/errors';
import { createUnauthorizedError } from '../core/refusals';
import { authenticateToken } from '../services/accounts/sessions';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on every route that is not public. */
    actor: Actor;
  }
  interface FastifyContextConfig {
    isPublic?: boolean;
  }
}

const RATE_LIMIT_WINDOW_MS = 60_000;

function createRateLimitError(): RequestError {
  return new RequestError(429, 'rateLimited', 'Too many tries. Wait a minute and try again.');
}

/**
 * Requires a bearer token and applies the per-user rate limit on every route without
 * `config.isPublic`, before its body is read. `config.rateLimit` adds the per-address limit.
 */
export async function registerGuards(app: FastifyInstance, context: ServiceContext): Promise<void> {
  await app.register(rateLimit, {
    global: false,
    max: context.settings.addressRateLimit,
    timeWindow: RATE_LIMIT_WINDOW_MS,
    errorResponseBuilder: createRateLimitError,
  });
  const checkUserRateLimit = app.createRateLimit({
    max: context.settings.userRateLimit,
    keyGenerator: (request) => request.actor.userId,
  });

  app.decorateRequest('actor');
  app.addHook('onRequest', async (request: FastifyRequest, reply: FastifyReply) => {
    if (request.routeOptions.config.isPublic) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
    const actor = token && (await authenticateToken(context, token));
    if (!actor) throw createUnauthorizedError();
    request.actor = actor;

    const limit = await checkUserRateLimit(request);
    if (!limit.isAllowed && limit.isExceeded) {
      void reply.header('retry-after', limit.ttlInSeconds);
      throw createRateLimitError();
    }
  });
}
