import type { FastifyRequest } from 'fastify';
import { type DestinationStream, type Logger, pino } from 'pino';

/** A decimal number that is not part of an IP address or version, or a 256-bit base64url secret. */
const SENSITIVE_VALUE_PATTERN = /(?<![\w.])\d{1,3}\.\d+(?!\.?\d)|[\w-]{43,}/g;

/** PostgreSQL, JSON.parse and remote servers quote their input in error messages. */
function redactText(text: unknown): string | undefined {
  return typeof text === 'string' ? text.replace(SENSITIVE_VALUE_PATTERN, '[redacted]') : undefined;
}

/** Logs hold no tokens or coordinates: no URLs, headers, bodies or PostgreSQL row details. */
export function createLogger(level: string, destination?: DestinationStream): Logger {
  const serializers = {
    req: ({ method, routeOptions }: FastifyRequest): object => ({
      method,
      route: routeOptions.url,
    }),
    err: ({ name, message, code, stack }: NodeJS.ErrnoException): object => ({
      name,
      message: redactText(message),
      code,
      stack: redactText(stack),
    }),
  };
  return pino({ level, serializers }, destination);
}
