import { z } from 'zod';

import { createListSchema, dateSchema, idParamsSchema, idSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';

/**
 * `rest` and `activity` are warnings. `activityTrend` (active minutes), `nightInterruptions`
 * (a count) and `mobility` (run + jump minutes) are `info`.
 */
export const reminderMetricSchema = z.enum([
  'rest',
  'activity',
  'activityTrend',
  'nightInterruptions',
  'mobility',
]);
export type ReminderMetric = z.infer<typeof reminderMetricSchema>;

/** One metric's mean over the `dayCount` valid days from `startDate` to `endDate`. */
const metricBaselineSchema = z.object({
  value: z.number(),
  usualLow: z.number(),
  usualHigh: z.number(),
  wearMinutes: z.number(),
  walkMinutes: z.number(),
  startDate: dateSchema,
  endDate: dateSchema,
  dayCount: z.int(),
});
export type MetricBaseline = z.infer<typeof metricBaselineSchema>;

/** Values are minutes a day, or a count for `nightInterruptions`. */
const reminderEvidenceSchema = z.object({
  /** Frozen when the reminder opened. */
  baseline: metricBaselineSchema,
  threshold: z.number(),
  /** The days that met the rule, oldest first. */
  days: z.array(z.object({ date: dateSchema, value: z.number(), wearMinutes: z.number() })),
});
export type ReminderEvidence = z.infer<typeof reminderEvidenceSchema>;

const healthReminderSchema = z.object({
  id: idSchema,
  dogId: idSchema,
  metric: reminderMetricSchema,
  severity: z.enum(['info', 'warn']),
  /** When the job raised it. */
  ts: timestampSchema,
  /** The last day of the evidence. */
  date: dateSchema,
  /** `title`, `message`, `signs` and `vetAdvice` are text for the app's user. */
  title: z.string(),
  message: z.string(),
  /** Signs to look for. */
  signs: z.array(z.string()),
  /** When to call a vet. */
  vetAdvice: z.string(),
  evidence: reminderEvidenceSchema,
  /** `corrected`: late samples showed that the rule was not met after all. */
  status: z.enum(['open', 'recovered', 'newNormal', 'corrected']),
  /** The last finished day when it closed; null while open. */
  closedDate: dateSchema.nullable(),
  /** It closes after `requiredDayCount` consecutive days on the usual side of the threshold. */
  recovery: z.object({ dayCount: z.int(), requiredDayCount: z.int() }),
});
export type HealthReminder = z.infer<typeof healthReminderSchema>;

export const healthAlertPayloadSchema = healthReminderSchema
  .pick({ metric: true, severity: true, evidence: true })
  .extend({
    reminderId: idSchema,
    /** The push and the e-mail are held until this time. */
    notifyAt: timestampSchema,
  });

export const reminderEndpoints = {
  listReminders: {
    method: 'GET',
    path: '/dogs/:id/reminders',
    summary: "List a dog's latest 100 health reminders: open ones first, then newest first",
    params: idParamsSchema,
    response: createListSchema(healthReminderSchema),
  },
  getReminder: {
    method: 'GET',
    path: '/reminders/:id',
    summary: 'Get a health reminder with its evidence',
    params: idParamsSchema,
    response: healthReminderSchema,
  },
  acceptNewNormal: {
    method: 'POST',
    path: '/reminders/:id/new-normal',
    summary: "Close an open reminder and restart its rule's baseline at the change (owner only)",
    params: idParamsSchema,
    response: healthReminderSchema,
  },
} as const satisfies Record<string, Endpoint>;
