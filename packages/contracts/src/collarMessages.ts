import { z } from 'zod';

import { beaconSerialSchema, beaconSettingsSchema } from './beacons';
import { commandKindSchema } from './commands';
import {
  createBoundedArraySchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  normalizeLine,
  timestampSchema,
} from './common';
import { feedbackEventSchema, fenceFeedbackSchema, intensitySchema } from './feedback';
import { fenceTypeSchema, polygonSchema } from './fences';
import { activitySampleSchema, MAX_SAMPLE_BATCH_SIZE } from './healthActivity';
import { activityStateSchema, feedbackModeSchema } from './tracking';

export const MAX_UPLINK_BYTES = 256 * 1024;
export const MAX_FIX_BATCH_SIZE = 1000;
const MAX_COLLAR_TEXT_LENGTH = 200;

/** Truncated, not refused: dropping an acknowledgement for its text would lose the result. */
const collarTextSchema = z
  .string()
  .overwrite((text) => normalizeLine(text.slice(0, MAX_COLLAR_TEXT_LENGTH)));
const batteryPctSchema = z.number().min(0).max(100).overwrite(Math.round);
const configVersionSchema = z.int().min(0);

const reportedFixSchema = z.object({
  ts: timestampSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0),
  speedMps: z.number().min(0),
  activityState: activityStateSchema.nullish(),
});
export type ReportedFix = z.infer<typeof reportedFixSchema>;

export const uplinkMessageSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('sessionStart'),
    firmware: collarTextSchema,
    configVersion: configVersionSchema,
  }),
  reportedFixSchema.extend({ type: z.literal('fix') }),
  z.object({
    type: z.literal('fixBatch'),
    fixes: createBoundedArraySchema(reportedFixSchema, MAX_FIX_BATCH_SIZE),
  }),
  z.object({
    type: z.literal('collarStatus'),
    ts: timestampSchema,
    batteryPct: batteryPctSchema,
    charging: z.boolean(),
    feedbackMode: feedbackModeSchema.nullish(),
  }),
  z.object({
    type: z.literal('danger'),
    eventId: idSchema,
    /** False when Danger mode was off on the collar. */
    feedbackLowered: z.boolean(),
    // An invalid reading becomes null, since dropping the message would lose the alert.
    ts: timestampSchema.nullable().catch(null).optional(),
    speedMps: z.number().min(0).nullable().catch(null).optional(),
    heartRateBpm: z.number().min(0).nullable().catch(null).optional(),
    motionStress: z.boolean().nullable().catch(null).optional(),
    lat: latitudeSchema.nullable().catch(null).optional(),
    lng: longitudeSchema.nullable().catch(null).optional(),
  }),
  z.object({
    type: z.literal('activitySamples'),
    samples: createBoundedArraySchema(activitySampleSchema, MAX_SAMPLE_BATCH_SIZE),
  }),
  feedbackEventSchema.extend({ type: z.literal('feedback') }),
  z.object({
    type: z.literal('configAck'),
    configVersion: configVersionSchema,
    accepted: z.boolean(),
    reason: collarTextSchema.nullish(),
  }),
  z.object({
    type: z.literal('commandAck'),
    commandId: idSchema,
    status: z.enum(['delivered', 'executed', 'failed']),
    reason: collarTextSchema.nullish(),
  }),
  z.object({
    type: z.literal('beaconAck'),
    serial: beaconSerialSchema,
    version: z.int().min(1),
    batteryPct: batteryPctSchema,
  }),
]);
export type UplinkMessage = z.infer<typeof uplinkMessageSchema>;
export type UplinkOf<Type extends UplinkMessage['type']> = Extract<UplinkMessage, { type: Type }>;

const configMessageSchema = z.object({
  type: z.literal('config'),
  configVersion: configVersionSchema,
  /** False for an unclaimed or released collar, which must clear its buffer. */
  claimed: z.boolean(),
  fences: z.array(
    z.object({
      id: idSchema,
      version: z.int(),
      type: fenceTypeSchema,
      parentId: idSchema.nullable(),
      enabled: z.boolean(),
      /** Omitted for a fence version that this collar has acknowledged. */
      polygon: polygonSchema.optional(),
    }),
  ),
  beacons: z.array(beaconSettingsSchema),
  fenceFeedback: fenceFeedbackSchema,
  pausedUntil: timestampSchema.nullable(),
  dangerModeEnabled: z.boolean(),
  resumedDangerEventId: idSchema.nullable(),
});
export type ConfigMessage = z.infer<typeof configMessageSchema>;

const commandMessageSchema = z.object({
  type: z.literal('command'),
  commandId: idSchema,
  kind: commandKindSchema,
  intensity: intensitySchema.optional(),
  expiresAt: timestampSchema,
});
export type CommandMessage = z.infer<typeof commandMessageSchema>;

export const downlinkMessageSchema = z.discriminatedUnion('type', [
  configMessageSchema,
  commandMessageSchema,
]);
export type DownlinkMessage = z.infer<typeof downlinkMessageSchema>;
