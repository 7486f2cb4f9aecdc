import { z } from 'zod';

import { dateSchema, idParamsSchema, idSchema, timestampSchema } from './common';
import type { Endpoint } from './endpoint';
import { activityStateSchema } from './tracking';

export const MAX_SAMPLE_BATCH_SIZE = 1500;
const MIN_GOAL_MINUTES = 10;
const MAX_GOAL_MINUTES = 720;
const GOAL_MESSAGE = `Enter a whole number of minutes from ${MIN_GOAL_MINUTES} to ${MAX_GOAL_MINUTES}`;

/** The dominant state of the minute that starts at `minuteTs`. */
export const activitySampleSchema = z.object({
  minuteTs: timestampSchema,
  state: activityStateSchema,
  steps: z.int().min(0),
});
export type ActivitySample = z.infer<typeof activitySampleSchema>;

/** A minute without a sample counts toward none of these. */
const activityTotalsSchema = z.object({
  runMinutes: z.number(),
  walkMinutes: z.number(),
  jumpMinutes: z.number(),
  restMinutes: z.number(),
  /** Walk + run + jump. */
  activeMinutes: z.number(),
  /** Active + rest. Zero means that there is no data. */
  wearMinutes: z.number(),
  steps: z.number(),
});
export type ActivityTotals = z.infer<typeof activityTotalsSchema>;

const restDetailSchema = z.object({
  /** Before 06:00 and from 22:00. With `dayRestMinutes` it adds up to `restMinutes`. */
  nightRestMinutes: z.number(),
  dayRestMinutes: z.number(),
  /** A stretch that began the evening before counts from its start. A gap ends a stretch. */
  longestRestMinutes: z.number(),
  /** Of the night that ended that morning; null when under half of that night has samples. */
  nightInterruptionCount: z.number().nullable(),
});

const dayValuesSchema = activityTotalsSchema.extend(restDetailSchema.shape);
export type DayValues = z.infer<typeof dayValuesSchema>;

const activityBucketSchema = activityTotalsSchema.extend({
  startTs: timestampSchema,
  /** Exclusive. */
  endTs: timestampSchema,
});
export type ActivityBucket = z.infer<typeof activityBucketSchema>;

const daySummarySchema = activityBucketSchema.extend({
  ...restDetailSchema.shape,
  date: z.iso.date(),
  /** A finished day with at least 600 samples. Other days are left out of means and rules. */
  isValid: z.boolean(),
});
export type DaySummary = z.infer<typeof daySummarySchema>;

/** Unrounded means over the `dayCount` valid days from `startDate` to `endDate`. */
const dayMeansSchema = dayValuesSchema.extend({
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  dayCount: z.int(),
});
export type DayMeans = z.infer<typeof dayMeansSchema>;

/** The reference lines of one chart, in minutes a day. */
const chartGuideSchema = z.object({
  /** Frozen while that rule's reminder is open, and restarted by "This is the new normal". */
  baseline: z.number(),
  usualLow: z.number(),
  usualHigh: z.number(),
  /** Rest warns above it, and active minutes warn below it. For rest it can exceed 24 h. */
  warningThreshold: z.number(),
  isFrozen: z.boolean(),
  /** The first and last of the valid days that `baseline` averages. */
  startDate: z.iso.date(),
  endDate: z.iso.date(),
});
export type ChartGuide = z.infer<typeof chartGuideSchema>;

/** `state` is null for a gap. Segments are contiguous, from midnight to the day's end or now. */
const timelineSegmentSchema = z.object({
  startTs: timestampSchema,
  durationMinutes: z.int(),
  state: activityStateSchema.nullable(),
});
export type TimelineSegment = z.infer<typeof timelineSegmentSchema>;

const healthMarkerSchema = z.object({
  kind: z.enum(['reminder', 'danger', 'note']),
  /** The id of the reminder, incident or note. */
  id: idSchema,
  date: dateSchema,
  /** Text for the app's user. */
  label: z.string(),
});
export type HealthMarker = z.infer<typeof healthMarkerSchema>;

const activityRangeSchema = z.enum(['day', 'week', 'month'], 'Choose day, week or month');
export type ActivityRange = z.infer<typeof activityRangeSchema>;
export const RANGE_DAY_COUNTS: Record<ActivityRange, number> = { day: 1, week: 7, month: 30 };

/** As of today, whichever period is shown. */
const baselineStatusSchema = z.object({
  /** Valid days among the last 16 finished ones. */
  validDayCount: z.int(),
  requiredDayCount: z.int(),
  /** Null while `validDayCount` is below `requiredDayCount`: "Collecting baseline". */
  baseline: dayMeansSchema.nullable(),
});
export type BaselineStatus = z.infer<typeof baselineStatusSchema>;

/**
 * The means of the days behind the chart guides; null while collecting. Unlike the rolling
 * `baseline`, it follows an open reminder's frozen baseline and "This is the new normal".
 */
const usualDaySchema = dayValuesSchema.nullable();

const activitySchema = baselineStatusSchema.extend({
  usualDay: usualDaySchema,
  range: activityRangeSchema,
  timeZone: z.string(),
  startDate: z.iso.date(),
  endDate: z.iso.date(),
  /** The date of the dog's oldest sample, where paging stops. */
  firstDate: dateSchema.nullable(),
  /** Local hours for `day` (23 to 25 of them), otherwise one per day. Empty ones are included. */
  buckets: z.array(activityBucketSchema),
  /** The period's 1, 7 or 30 days with validity and rest detail, oldest first. */
  days: z.array(daySummarySchema),
  /** Empty unless `range` is `day`. */
  timeline: z.array(timelineSegmentSchema),
  /** Null when the period has no valid day. */
  means: dayMeansSchema.nullable(),
  /** The same for the equally long period before `startDate`. */
  previousMeans: dayMeansSchema.nullable(),
  guides: z.object({ activity: chartGuideSchema.nullable(), rest: chartGuideSchema.nullable() }),
  goalMinutes: z.int(),
  /** Oldest first. */
  markers: z.array(healthMarkerSchema),
});
export type Activity = z.infer<typeof activitySchema>;

const activityQuerySchema = z.object({
  range: activityRangeSchema.default('day'),
  date: dateSchema.optional(),
});
export type ActivityQuery = z.infer<typeof activityQuerySchema>;

const healthOverviewSchema = baselineStatusSchema.extend({
  asOf: timestampSchema,
  timeZone: z.string(),
  today: daySummarySchema,
  usualDay: usualDaySchema,
  /** The part of `usualDay` from midnight to the local time of `asOf`. */
  usualSoFar: activityTotalsSchema.nullable(),
  /** `insufficientData`: today has too few samples so far to be compared. */
  comparison: z.enum(['collecting', 'insufficientData', 'lessActive', 'usual', 'moreActive']),
  goalMinutes: z.int(),
});
export type HealthOverview = z.infer<typeof healthOverviewSchema>;

export const activityGoalSchema = z.object({
  goalMinutes: z
    .int(GOAL_MESSAGE)
    .min(MIN_GOAL_MINUTES, GOAL_MESSAGE)
    .max(MAX_GOAL_MINUTES, GOAL_MESSAGE),
});

export const activityEndpoints = {
  getActivity: {
    method: 'GET',
    path: '/dogs/:id/activity',
    summary: 'Get the day, 7 days or 30 days that end on a local date (default today)',
    params: idParamsSchema,
    query: activityQuerySchema,
    response: activitySchema,
  },
  getHealthOverview: {
    method: 'GET',
    path: '/dogs/:id/health',
    summary: "Compare today with the dog's usual day up to the same time",
    params: idParamsSchema,
    response: healthOverviewSchema,
  },
  setActivityGoal: {
    method: 'PUT',
    path: '/dogs/:id/activity-goal',
    summary: 'Set the daily goal of active minutes (owner only)',
    params: idParamsSchema,
    body: activityGoalSchema,
    response: activityGoalSchema,
  },
} as const satisfies Record<string, Endpoint>;
