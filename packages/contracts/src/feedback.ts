import { z } from 'zod';

import {
  createListSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';

export const MIN_INTENSITY = 1;
export const MAX_INTENSITY = 10;
const INTENSITY_MESSAGE = `Choose an intensity from ${MIN_INTENSITY} to ${MAX_INTENSITY}`;

export const intensitySchema = z
  .int(INTENSITY_MESSAGE)
  .min(MIN_INTENSITY, INTENSITY_MESSAGE)
  .max(MAX_INTENSITY, INTENSITY_MESSAGE);

export const feedbackKindSchema = z.enum(['tone', 'vibrate', 'static']);
export type FeedbackKind = z.infer<typeof feedbackKindSchema>;

export function requiresIntensity(kind: string): boolean {
  return kind === 'vibrate' || kind === 'static';
}

export const intensityCheck = z.refine<{ kind: string; intensity?: number | null }>(
  ({ kind, intensity }) => !requiresIntensity(kind) || typeof intensity === 'number',
  { error: INTENSITY_MESSAGE, path: ['intensity'] },
);

/** What follows the warning tone at a boundary. */
export const fenceFeedbackSchema = z
  .object({ kind: feedbackKindSchema, intensity: intensitySchema.optional() })
  .check(intensityCheck);
export type FenceFeedback = z.infer<typeof fenceFeedbackSchema>;

export const DEFAULT_FENCE_FEEDBACK: FenceFeedback = { kind: 'vibrate', intensity: 3 };

export const feedbackEventSchema = z.object({
  eventId: idSchema,
  ts: timestampSchema,
  source: z.enum(['fence', 'beacon']),
  kind: feedbackKindSchema,
  intensity: intensitySchema.nullish(),
});
export type FeedbackEvent = z.infer<typeof feedbackEventSchema>;

export const feedbackEndpoints = {
  listFeedback: {
    method: 'GET',
    path: '/dogs/:id/feedback',
    summary: 'List the feedback that the collar reported, newest first',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: createListSchema(feedbackEventSchema),
  },
} as const satisfies Record<string, Endpoint>;
