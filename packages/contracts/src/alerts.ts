import { z } from 'zod';

import {
  createListSchema,
  householdScopeSchema,
  idParamsSchema,
  idSchema,
  pageQuerySchema,
  timestampSchema,
} from './common';
import type { Endpoint } from './endpoint';
import { healthAlertPayloadSchema } from './healthReminders';

/** Every kind but the test alert. A user can mute each of them. */
export const DOG_ALERT_KINDS = [
  'danger',
  'fenceExit',
  'restrictedEntry',
  'offline',
  'lowBattery',
  'health',
] as const;
export type DogAlertKind = (typeof DOG_ALERT_KINDS)[number];

const zonePayloadSchema = z.object({
  cause: z.enum(['movement', 'fenceChanged', 'pauseEnded', 'dangerEnded']),
  /** The Safe fence that was left, or the Restricted fence that was entered. */
  fenceName: z.string().nullable(),
  /** True when the fix was already old on arrival. */
  isPast: z.boolean(),
  returnedAt: timestampSchema.nullable(),
});

const alertBaseSchema = z.object({
  id: idSchema,
  householdId: idSchema,
  dogId: idSchema,
  /** When the event happened, which can be long before the alert was created. */
  ts: timestampSchema,
  /** `title` and `message` are text for the app's user, shared by the list, push and e-mail. */
  title: z.string(),
  message: z.string(),
  readBy: z.array(idSchema),
  /** Set only on the push that repeats an unopened Danger alert. It is no duplicate delivery. */
  isRepeat: z.literal(true).optional(),
});

export const alertSchema = z.discriminatedUnion('kind', [
  alertBaseSchema.extend({ kind: z.literal('fenceExit'), payload: zonePayloadSchema }),
  alertBaseSchema.extend({ kind: z.literal('restrictedEntry'), payload: zonePayloadSchema }),
  alertBaseSchema.extend({
    kind: z.literal('danger'),
    payload: z.object({
      incidentId: idSchema,
      eventId: idSchema,
      /** When tone-only ends by the collar's timer. */
      endsAt: timestampSchema,
      /** True when Danger was already over on arrival. */
      isPast: z.boolean(),
      /** False for a further event within the same incident. */
      isFirstEvent: z.boolean(),
    }),
  }),
  alertBaseSchema.extend({
    kind: z.literal('lowBattery'),
    payload: z.object({ batteryPct: z.int(), thresholdPct: z.int() }),
  }),
  alertBaseSchema.extend({
    kind: z.literal('offline'),
    payload: z.object({ cause: z.enum(['noContact', 'noPosition']), since: timestampSchema }),
  }),
  alertBaseSchema.extend({ kind: z.literal('health'), payload: healthAlertPayloadSchema }),
  alertBaseSchema.extend({ kind: z.literal('test'), dogId: z.null(), payload: z.object({}) }),
]);
export type Alert = z.infer<typeof alertSchema>;
export type AlertKind = Alert['kind'];

type ContentOf<Variant> = Variant extends Alert ? Pick<Variant, 'kind' | 'ts' | 'payload'> : never;
/** The part of an alert that a domain rule decides. */
export type AlertContent = ContentOf<Exclude<Alert, { kind: 'test' }>>;

const alertPageQuerySchema = pageQuerySchema.extend(householdScopeSchema.shape);
export type AlertPageQuery = z.infer<typeof alertPageQuerySchema>;

/** `unreadCount` covers every page. */
const alertPageSchema = createListSchema(alertSchema).extend({ unreadCount: z.int() });
export type AlertPage = z.infer<typeof alertPageSchema>;

/** Null while the dog is away, and for a kind that has no return. */
export function getReturnTime({ payload }: Alert): string | null {
  return 'returnedAt' in payload ? payload.returnedAt : null;
}

/** The app route that an alert opens, from the list, a notification or an e-mail. */
export function getAlertPath(
  alert: Alert,
): `/?dogId=${string}` | `/health/reminders/${string}` | `/incidents/${string}` | '/alerts' {
  if (alert.kind === 'test') return '/alerts';
  if (alert.kind === 'danger') return `/incidents/${alert.payload.incidentId}`;
  if (alert.kind === 'health') return `/health/reminders/${alert.payload.reminderId}`;
  return `/?dogId=${alert.dogId}`;
}

export const alertEndpoints = {
  listAlerts: {
    method: 'GET',
    path: '/alerts',
    summary: "List alerts, newest first, from all of the user's households unless one is named",
    query: alertPageQuerySchema,
    response: alertPageSchema,
  },
  markAlertRead: {
    method: 'POST',
    path: '/alerts/:id/read',
    summary: 'Record that the user opened an alert',
    params: idParamsSchema,
    response: alertSchema,
  },
  markAllAlertsRead: {
    method: 'POST',
    path: '/alerts/read',
    summary: "Mark all of the user's alerts as read",
  },
  sendTestAlert: {
    method: 'POST',
    path: '/alerts/test',
    summary: 'Send the user alone a test alert, by push and by e-mail',
    query: householdScopeSchema,
    response: alertSchema,
    status: 201,
  },
  confirmAlertDelivery: {
    method: 'POST',
    path: '/alerts/:id/received',
    summary: 'Record that a device of the user received the push',
    params: idParamsSchema,
  },
} as const satisfies Record<string, Endpoint>;
