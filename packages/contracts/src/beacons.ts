import { z } from 'zod';

import { syncStateSchema } from './collars';
import {
  createLineSchema,
  createListSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  normalizeIdentifier,
} from './common';
import type { Endpoint } from './endpoint';

export const MIN_BEACON_RADIUS_M = 1;
export const MAX_BEACON_RADIUS_M = 30;
const RADIUS_MESSAGE = `Choose a radius from ${MIN_BEACON_RADIUS_M} to ${MAX_BEACON_RADIUS_M} m, in whole meters`;
const MISSING_SERIAL_MESSAGE = 'Enter the serial number printed on the beacon';
/** Whitespace, joiners, dashes, and other punctuation that groups digits. */
const SERIAL_SEPARATORS = /[\s\u200C-\u2015\u2212_.:-]/g;

export const beaconSerialSchema = z
  .string(MISSING_SERIAL_MESSAGE)
  .overwrite((text) => normalizeIdentifier(text).replace(SERIAL_SEPARATORS, '').toUpperCase())
  .min(1, MISSING_SERIAL_MESSAGE)
  .regex(/^[0-9A-Z]{4,32}$/, 'A beacon serial number has 4 to 32 letters and digits');

export const beaconModeSchema = z.enum(['keepAway', 'keepClose'], 'Choose Keep away or Keep close');
export type BeaconMode = z.infer<typeof beaconModeSchema>;

/** One entry of a config's `beacons`. */
export const beaconSettingsSchema = z.object({
  serial: z.string(),
  /** Rises when `mode` or `radiusM` changes, and never repeats for a serial in one household. */
  version: z.int(),
  mode: beaconModeSchema,
  radiusM: z.int(),
});
export type BeaconSettings = z.infer<typeof beaconSettingsSchema>;

const beaconSchema = beaconSettingsSchema.extend({
  id: idSchema,
  householdId: idSchema,
  name: z.string(),
  /** Null until a collar has reached the beacon. */
  batteryPct: z.int().nullable(),
  /** `synced` once a collar has sent `beaconAck` for `version`, while the household has a collar. */
  syncState: syncStateSchema.exclude(['failed']),
  /** The dogs whose collars have not answered a config with the latest change. */
  pendingDogIds: z.array(idSchema),
});
export type Beacon = z.infer<typeof beaconSchema>;

const beaconListSchema = createListSchema(beaconSchema).extend({
  /** Deleted beacons that the collars of `pendingDogIds` may still enforce. */
  pendingDeletions: z.array(beaconSchema.pick({ id: true, name: true, pendingDogIds: true })),
});
export type BeaconList = z.infer<typeof beaconListSchema>;

const beaconContentSchema = z.object({
  name: createLineSchema(60, 'Give the beacon a name'),
  mode: beaconModeSchema,
  radiusM: z
    .int(RADIUS_MESSAGE)
    .min(MIN_BEACON_RADIUS_M, RADIUS_MESSAGE)
    .max(MAX_BEACON_RADIUS_M, RADIUS_MESSAGE),
});
export type BeaconContent = z.infer<typeof beaconContentSchema>;

export const beaconCreationSchema = z.object({
  serial: beaconSerialSchema,
  ...beaconContentSchema.shape,
  ...householdScopeSchema.shape,
});
export type BeaconCreation = z.infer<typeof beaconCreationSchema>;

export const beaconEndpoints = {
  listBeacons: {
    method: 'GET',
    path: '/beacons',
    summary: "List a household's beacons, and the deletions that a collar has not confirmed",
    query: householdScopeSchema,
    response: beaconListSchema,
  },
  createBeacon: {
    method: 'POST',
    path: '/beacons',
    summary: 'Add a beacon; 409 when the household already has its serial',
    body: beaconCreationSchema,
    response: beaconSchema,
    status: 201,
  },
  updateBeacon: {
    method: 'PUT',
    path: '/beacons/:id',
    summary: "Replace a beacon's name, mode and radius",
    params: idParamsSchema,
    body: beaconContentSchema,
    response: beaconSchema,
  },
  deleteBeacon: {
    method: 'DELETE',
    path: '/beacons/:id',
    summary: 'Delete a beacon',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
