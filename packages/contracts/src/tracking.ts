import { z } from 'zod';

import { createListSchema, dateSchema, idParamsSchema, idSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';

export const activityStateSchema = z.enum(['run', 'walk', 'rest', 'jump']);
export type ActivityState = z.infer<typeof activityStateSchema>;

export const feedbackModeSchema = z.enum(['normal', 'toneOnly', 'off']);
export type FeedbackMode = z.infer<typeof feedbackModeSchema>;

const zoneStateSchema = z.enum(['inside', 'outside', 'restricted', 'unknown']);
export type ZoneState = z.infer<typeof zoneStateSchema>;

const displayStateSchema = z.enum([...zoneStateSchema.options, 'danger', 'offline']);
export type DisplayState = z.infer<typeof displayStateSchema>;

const positionFixSchema = z.object({
  /** `ts` in epoch milliseconds, which is unique among the fixes of one dog. */
  id: z.number(),
  collarId: idSchema,
  ts: timestampSchema,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  speedMps: z.number(),
});
export type PositionFix = z.infer<typeof positionFixSchema>;

export const dogStatusSchema = z.object({
  /** Rises with every change. A client ignores a status with a lower revision. */
  revision: z.int(),
  displayState: displayStateSchema,
  zoneState: zoneStateSchema,
  /** When false, `outside` means "No fence yet". */
  hasSafeFence: z.boolean(),
  lastFix: positionFixSchema.nullable(),
  /** The `ts` of the newest fix that was accurate enough to change `zoneState`. */
  lastUsableFixAt: timestampSchema.nullable(),
  lastSeenAt: timestampSchema.nullable(),
  online: z.boolean(),
  batteryPct: z.int().nullable(),
  charging: z.boolean(),
  activityState: activityStateSchema.nullable(),
  /** As last reported by the collar. */
  feedbackMode: feedbackModeSchema.nullable(),
  /** The `ts` of that report, which tells whether it predates a danger event. */
  feedbackModeAt: timestampSchema.nullable(),
  /** As requested. The dog's `collarSync` tells whether the collar has confirmed it. */
  pause: z.object({ until: timestampSchema, userId: idSchema }).nullable(),
  danger: z.object({ incidentId: idSchema, eventId: idSchema, endsAt: timestampSchema }).nullable(),
});
export type DogStatus = z.infer<typeof dogStatusSchema>;

export const trackingEndpoints = {
  listFixes: {
    method: 'GET',
    path: '/dogs/:id/fixes',
    summary: 'List the fixes of one local day (default today), or those after a time, oldest first',
    params: idParamsSchema,
    query: z.object({ date: dateSchema.optional(), since: timestampSchema.optional() }),
    response: createListSchema(positionFixSchema),
  },
} as const satisfies Record<string, Endpoint>;
