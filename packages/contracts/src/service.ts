import { z } from 'zod';

import type { Endpoint } from './endpoint';

/** Every response carries the server's time in epoch milliseconds, since phone clocks can be wrong. */
export const SERVER_TIME_HEADER = 'x-server-time';
export const MQTT_WEBSOCKET_PATH = '/mqtt';

export const serviceEndpoints = {
  checkReadiness: {
    method: 'GET',
    path: '/healthz',
    summary: 'Answer 200 when HTTP, MQTT and the database are ready',
    isPublic: true,
    response: z.object({ status: z.literal('ok') }),
  },
} as const satisfies Record<string, Endpoint>;
