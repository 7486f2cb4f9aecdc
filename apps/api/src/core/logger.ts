import type { FastifyRequest } from 'fastify';
import { type Logger, pino } from 'pino';

/** Logs hold no tokens or coordinates: no URLs, headers, bodies or PostgreSQL row details. */
export function createLogger(level: string): Logger {
  return pino({
    level,
    serializers: {
      req: ({ method, routeOptions }: FastifyRequest) => ({ method, route: routeOptions.url }),
      err: ({ name, message, code, stack }: NodeJS.ErrnoException) => ({
        name,
        message,
        code,
        stack,
      }),
    },
  });
}
