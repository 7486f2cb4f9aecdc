import { z } from 'zod';

import { idSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';

export const syncStateSchema = z.enum(['pending', 'synced', 'failed']);
export type SyncState = z.infer<typeof syncStateSchema>;

const pendingChangeSchema = z.enum([
  'fences',
  'beacons',
  'fenceFeedback',
  'pause',
  'dangerMode',
  'dangerResume',
]);
export type PendingChange = z.infer<typeof pendingChangeSchema>;

/** The difference between the desired config and the one that a collar has acknowledged. */
export const collarSyncSchema = z.object({
  state: syncStateSchema,
  /** Text for the app's user; set when `state` is `failed`. */
  failureReason: z.string().nullable(),
  pendingChanges: z.array(pendingChangeSchema),
  /** Deleted fences that the collar may still enforce. */
  pendingDeletions: z.array(z.object({ id: idSchema, name: z.string() })),
});
export type CollarSync = z.infer<typeof collarSyncSchema>;

export const collarSchema = z.object({
  id: idSchema,
  serial: z.string(),
  dogId: idSchema.nullable(),
  firmware: z.string().nullable(),
  batteryPct: z.int().nullable(),
  lastSeenAt: timestampSchema.nullable(),
  online: z.boolean(),
});
export type Collar = z.infer<typeof collarSchema>;

const claimSchema = z
  .object({
    dogId: idSchema,
    serial: z.string().max(200, 'That serial number is too long').optional(),
    qrPayload: z.string().max(2000, 'That is not a Roamwell collar code').optional(),
  })
  .refine(({ serial, qrPayload }) => Boolean(serial?.trim() || qrPayload?.trim()), {
    error: 'Enter the serial number printed on the collar',
    path: ['serial'],
  });
export type ClaimRequest = z.infer<typeof claimSchema>;

export const collarEndpoints = {
  claimCollar: {
    method: 'POST',
    path: '/collars/claim',
    summary: 'Pair a provisioned collar with a dog',
    body: claimSchema,
    response: collarSchema,
  },
} as const satisfies Record<string, Endpoint>;
