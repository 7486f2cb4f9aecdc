import { z } from 'zod';

import type { Endpoint } from './endpoint';

/** Every response carries the server's time in epoch milliseconds, since phone clocks can be wrong. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const MQTT_WEBSOCKET_PATH = '/mqtt';
/** The `code` of a 503 from an API that cannot reach its database, and so can answer no call. */
export const DATABASE_UNAVAILABLE_CODE = 'databaseUnavailable';

const healthSchema = z.object({ status: z.literal('ok') });

export const serviceEndpoints = {
  checkLiveness: {
    method: 'GET',
    path: '/livez',
    summary: 'Answer 200 while the process serves HTTP',
    isPublic: true,
    response: healthSchema,
  },
  checkReadiness: {
    method: 'GET',
    path: '/healthz',
    summary: 'Answer 200 when HTTP, MQTT and the database are ready',
    isPublic: true,
    response: healthSchema,
  },
} as const satisfies Record<string, Endpoint>;
