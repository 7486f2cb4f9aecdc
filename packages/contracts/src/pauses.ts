import { z } from 'zod';

import { idParamsSchema } from './common';
import { dogSchema } from './dogs';
import type { Endpoint } from './endpoint';

export const PAUSE_DURATIONS_MINUTES = [30, 120, 480] as const;
export const MAX_MEMBER_PAUSE_MINUTES = 120;

const pauseRequestSchema = z.object({
  durationMinutes: z.literal(PAUSE_DURATIONS_MINUTES, 'Pause for 30 minutes, 2 hours or 8 hours'),
});
export type PauseRequest = z.infer<typeof pauseRequestSchema>;

export const pauseEndpoints = {
  startPause: {
    method: 'POST',
    path: '/dogs/:id/pause',
    summary: "Pause one dog's fence feedback and zone alerts",
    params: idParamsSchema,
    body: pauseRequestSchema,
    response: dogSchema,
  },
  endPause: {
    method: 'DELETE',
    path: '/dogs/:id/pause',
    summary: 'End a pause early',
    params: idParamsSchema,
    response: dogSchema,
  },
} as const satisfies Record<string, Endpoint>;
