import { existsSync } from 'node:fs';
import { basename, resolve } from 'node:path';

import compress from '@fastify/compress';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyReply } from 'fastify';

import { StartupError } from '../core/startupError';

/** Expo names scripts `name-HASH.js`, and assets `name.HASH.png` or `name.HASH@2x.png`. */
const HASHED_FILE_NAME = /[.-][0-9a-f]{32}[.@]/;

/** A file without a content hash, above all index.html, is revalidated so a release shows at once. */
function setCacheHeader(reply: FastifyReply, filePath: string): void {
  const isHashed = HASHED_FILE_NAME.test(basename(filePath));
  void reply.header('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/**
 * Serves the exported browser app from `webRoot`. Its routes share paths with the API (`/fences`),
 * so a page load is told from an API call by its Accept header.
 */
export async function registerWebApp(app: FastifyInstance, webRoot: string): Promise<void> {
  const indexPath = resolve(webRoot, 'index.html');
  if (!existsSync(indexPath)) {
    throw new StartupError(
      `${indexPath} does not exist: run npm run build:web, or correct WEB_ROOT.`,
    );
  }
  const staticOptions = { root: resolve(webRoot), setHeaders: setCacheHeader };
  await app.register(fastifyStatic, { ...staticOptions, serve: false });
  // The scope keeps compression away from API responses. It applies where the build has no Brotli
  // copy of a file, or the browser accepts none.
  await app.register(async (scope) => {
    await scope.register(compress);
    await scope.register(fastifyStatic, {
      ...staticOptions,
      decorateReply: false,
      preCompressed: true,
    });
  });
  app.addHook('onRequest', async (request, reply) => {
    const { accept, authorization } = request.headers;
    const isPageLoad =
      request.method === 'GET' && accept?.startsWith('text/html') && !authorization;
    if (isPageLoad && !request.routeOptions.config.isPublic) {
      return reply.header('vary', 'accept').sendFile('index.html');
    }
  });
}
