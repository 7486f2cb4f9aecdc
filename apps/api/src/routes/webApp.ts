import { resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/**
 * Serves the exported browser app from `webRoot`. Its routes share paths with the API (`/fences`),
 * so a page load is told from an API call by its Accept header.
 */
export async function registerWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  await app.register(fastifyStatic, { root: resolve(webRoot) });
  app.addHook('onRequest', async (request, reply) => {
    const { accept, authorization } = request.headers;
    const isPageLoad =
      request.method === 'GET' && accept?.startsWith('text/html') && !authorization;
    if (isPageLoad && !request.routeOptions.config.isPublic) {
      return reply.header('vary', 'accept').sendFile('index.html');
    }
  });
}
