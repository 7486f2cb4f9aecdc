import { z } from 'zod';

import { commandSchema } from './commands';
import {
  createBoundedArraySchema,
  createListSchema,
  createTextSchema,
  idParamsSchema,
  idSchema,
  timestampSchema,
} from './common';
import { dogSchema } from './dogs';
import type { Endpoint } from './endpoint';
import { feedbackEventSchema } from './feedback';

const MAX_INCIDENT_NOTE_LENGTH = 500;

export const incidentCauseSchema = z.enum(
  ['animal', 'loudNoise', 'vehicle', 'person', 'chase', 'falseAlarm', 'other'],
  'Choose one of the listed causes',
);
export type IncidentCause = z.infer<typeof incidentCauseSchema>;

export const injurySignSchema = z.enum(
  [
    'breathingTrouble',
    'collapse',
    'heavyBleeding',
    'vehicleImpact',
    'swollenAbdomen',
    'overheating',
    'bite',
    'limping',
    'cuts',
    'pain',
  ],
  'Choose from the listed signs',
);
export type InjurySign = z.infer<typeof injurySignSchema>;

const positionSchema = z.object({ lat: z.number(), lng: z.number() });
/** Null after that user has deleted their account. */
const displayNameSchema = z.string().nullable();
const endReasonSchema = z.enum(['timer', 'resume', 'collarRemoved']);
export type IncidentEndReason = z.infer<typeof endReasonSchema>;

const dangerEventSchema = z.object({
  eventId: idSchema,
  ts: timestampSchema,
  speedMps: z.number().nullable(),
  heartRateBpm: z.number().nullable(),
  /** True when the motion sensor showed stress, with or without a high heart rate. */
  motionStress: z.boolean(),
  position: positionSchema.nullable(),
});
export type DangerEvent = z.infer<typeof dangerEventSchema>;

const incidentSummarySchema = z.object({
  /** From the first event to the end of Danger, or to now. */
  durationS: z.number(),
  /** Along the track. Null without a usable fix. */
  distanceM: z.number().nullable(),
  /** Null when neither an event nor a usable fix has a speed. */
  topSpeedMps: z.number().nullable(),
  /** Null during Danger. Fixes after the end can still change it to `backInside`. */
  outcome: z.enum(['backInside', 'stillOutside', 'unknown']).nullable(),
  /** When false, `backInside` means that the dog was never seen Outside or Restricted. */
  hasLeftSafeArea: z.boolean(),
  /** When the dog came back Inside. Null while it is away, and when it never left. */
  returnedAt: timestampSchema.nullable(),
});
export type IncidentSummary = z.infer<typeof incidentSummarySchema>;

const incidentSchema = incidentSummarySchema.extend({
  id: idSchema,
  householdId: idSchema,
  dogId: idSchema,
  dogName: z.string(),
  startedAt: timestampSchema,
  /** When the first event reached the server, which is later than `startedAt` without signal. */
  reportedAt: timestampSchema,
  /** The latest event, which Resume names. */
  eventId: idSchema,
  /** When the collar's own timer ends. Resume does not change it. */
  endsAt: timestampSchema,
  endedAt: timestampSchema.nullable(),
  endReason: endReasonSchema.nullable(),
  /** The trigger point. */
  position: positionSchema.nullable(),
  /** Oldest first, and never empty. */
  events: z.array(dangerEventSchema),
  /** Those who said "I'm on it" and have not taken it back, earliest first. */
  responders: z.array(z.object({ userId: idSchema, displayName: z.string(), ts: timestampSchema })),
  cause: incidentCauseSchema.nullable(),
  note: z.string(),
  /** Null until someone has checked the dog; empty when they found nothing. */
  injurySigns: z.array(injurySignSchema).nullable(),
});
export type Incident = z.infer<typeof incidentSchema>;

const entrySchema = z.object({ ts: timestampSchema });
const timelineEntrySchema = z.discriminatedUnion('type', [
  dangerEventSchema.extend({ type: z.literal('event') }),
  entrySchema.extend({
    type: z.literal('crossing'),
    zoneState: z.enum(['inside', 'outside', 'restricted']),
    /** The fence that was entered or, for `outside`, left, under its name at that time. */
    fenceName: z.string(),
    position: positionSchema,
  }),
  feedbackEventSchema.omit({ eventId: true }).extend({ type: z.literal('feedback') }),
  commandSchema
    .pick({ kind: true, intensity: true, status: true, failureReason: true })
    .extend({ type: z.literal('command'), ts: timestampSchema, displayName: displayNameSchema }),
  entrySchema.extend({
    type: z.enum(['responded', 'withdrew', 'resumed']),
    displayName: displayNameSchema,
  }),
  entrySchema.extend({ type: z.literal('ended'), reason: endReasonSchema }),
]);
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const trackPointSchema = positionSchema.extend({
  ts: timestampSchema,
  accuracyM: z.number(),
  speedMps: z.number(),
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

const incidentReplaySchema = z.object({
  /** Usable fixes, oldest first, from 30 s before the first event until the dog was back. */
  track: z.array(trackPointSchema),
  /** Oldest first. */
  timeline: z.array(timelineEntrySchema),
});
export type IncidentReplay = z.infer<typeof incidentReplaySchema>;

const incidentClusterSchema = z.object({
  center: positionSchema,
  /** The distance from `center` to the furthest trigger point. */
  radiusM: z.number(),
  /** At least two, newest first. */
  incidentIds: z.array(idSchema),
  lastStartedAt: timestampSchema,
  /** The cause recorded for more than half of the incidents. */
  cause: incidentCauseSchema.nullable(),
});
export type IncidentCluster = z.infer<typeof incidentClusterSchema>;

export const incidentReviewSchema = z
  .object({
    cause: incidentCauseSchema.nullable(),
    note: createTextSchema(MAX_INCIDENT_NOTE_LENGTH),
    injurySigns: createBoundedArraySchema(injurySignSchema).overwrite((signs) => [
      ...new Set(signs),
    ]),
  })
  .partial();
export type IncidentReview = z.infer<typeof incidentReviewSchema>;

/** Pages are small because each summary is computed from the incident's track. */
const incidentPageQuerySchema = z.object({
  cursor: idSchema.optional(),
  limit: z.coerce.number<number>().int().min(1).max(50).default(20),
});
export type IncidentPageQuery = z.infer<typeof incidentPageQuerySchema>;

export const incidentEndpoints = {
  listOpenIncidents: {
    method: 'GET',
    path: '/incidents',
    summary: "List incidents in Danger, or whose dog is not back yet, in all the user's households",
    response: createListSchema(incidentSchema),
  },
  listDogIncidents: {
    method: 'GET',
    path: '/dogs/:id/incidents',
    summary: "List a dog's incidents, newest first",
    params: idParamsSchema,
    query: incidentPageQuerySchema,
    response: createListSchema(incidentSchema),
  },
  listIncidentClusters: {
    method: 'GET',
    path: '/dogs/:id/incident-clusters',
    summary: "List the locations where a dog's incidents repeat, most incidents first",
    params: idParamsSchema,
    response: createListSchema(incidentClusterSchema),
  },
  getIncident: {
    method: 'GET',
    path: '/incidents/:id',
    summary: 'Get an incident',
    params: idParamsSchema,
    response: incidentSchema,
  },
  getIncidentReplay: {
    method: 'GET',
    path: '/incidents/:id/replay',
    summary: "Get an incident's track and timeline",
    params: idParamsSchema,
    response: incidentReplaySchema,
  },
  reviewIncident: {
    method: 'PATCH',
    path: '/incidents/:id',
    summary: 'Record the cause, a note or the injury checklist',
    params: idParamsSchema,
    body: incidentReviewSchema,
    response: incidentSchema,
  },
  markIncidentRead: {
    method: 'POST',
    path: '/incidents/:id/read',
    summary: 'Record that the user opened an incident, which marks its Danger alerts as read',
    params: idParamsSchema,
  },
  addResponder: {
    method: 'PUT',
    path: '/incidents/:id/responders/me',
    summary: 'Tell the household that the user is responding',
    params: idParamsSchema,
    response: incidentSchema,
  },
  removeResponder: {
    method: 'DELETE',
    path: '/incidents/:id/responders/me',
    summary: 'Tell the household that the user is no longer responding',
    params: idParamsSchema,
    response: incidentSchema,
  },
  resumeFeedback: {
    method: 'POST',
    path: '/dogs/:id/danger/resume',
    summary: 'End Danger for one event; 409 while another event is active',
    params: idParamsSchema,
    body: z.object({ eventId: idSchema }),
    response: dogSchema,
  },
} as const satisfies Record<string, Endpoint>;
