import type { BaselineStatus, DaySummary } from '@roamwell/contracts/healthActivity';
import type { MetricBaseline, ReminderMetric } from '@roamwell/contracts/healthReminders';

import { computeMean } from '../math';
import { addDays } from './calendar';
import { computeDayMeans, computeMeans } from './means';
import { getMetricValue } from './rules';

const BASELINE_DAY_COUNT = 14;
/** The last finished days are left out, so that a change cannot dilute its own reference. */
export const EXCLUDED_DAY_COUNT = 2;
export const WINDOW_DAY_COUNT = BASELINE_DAY_COUNT + EXCLUDED_DAY_COUNT;
const REQUIRED_VALID_DAY_COUNT = 7;
/** Half the width of the usual range. About seven in eight normally distributed days are inside. */
const USUAL_RANGE_DEVIATIONS = 1.5;

export type DateRange = { startDate: string; endDate: string };

/** Returns those of `days` that are among the `dayCount` dates ending on `endDate`. */
export function selectDays(days: DaySummary[], endDate: string, dayCount: number): DaySummary[] {
  const startDate = addDays(endDate, 1 - dayCount);
  return days.filter(({ date }) => date >= startDate && date <= endDate);
}

function selectValidWindowDays(days: DaySummary[], lastDate: string): DaySummary[] {
  return selectDays(days, lastDate, WINDOW_DAY_COUNT).filter(({ isValid }) => isValid);
}

/**
 * `lastDate` is the last finished day. The result is empty while collecting. The days of
 * `newNormal` count at once, and the days before it no longer do.
 */
export function selectBaselineDays(
  days: DaySummary[],
  lastDate: string,
  newNormal?: DateRange,
): DaySummary[] {
  const validDays = selectValidWindowDays(days, lastDate);
  if (validDays.length < REQUIRED_VALID_DAY_COUNT) return [];
  const endDate = addDays(lastDate, -EXCLUDED_DAY_COUNT);
  return validDays.filter(({ date }) =>
    newNormal && date <= newNormal.endDate ? date >= newNormal.startDate : date <= endDate,
  );
}

export function computeBaseline(days: DaySummary[], lastDate: string): BaselineStatus {
  return {
    validDayCount: selectValidWindowDays(days, lastDate).length,
    requiredDayCount: REQUIRED_VALID_DAY_COUNT,
    baseline: computeDayMeans(selectBaselineDays(days, lastDate)),
  };
}

/** Returns null when none of `baselineDays` has a value for `metric`. */
export function computeMetricBaseline(
  metric: ReminderMetric,
  baselineDays: DaySummary[],
): MetricBaseline | null {
  const days = baselineDays.filter((day) => getMetricValue(metric, day) !== null);
  if (days.length === 0) return null;
  const values = days.map((day) => getMetricValue(metric, day)!);
  const mean = computeMean(values);
  const standardDeviation = Math.sqrt(computeMean(values.map((value) => (value - mean) ** 2)));
  return {
    value: mean,
    usualLow: Math.max(0, mean - USUAL_RANGE_DEVIATIONS * standardDeviation),
    usualHigh: mean + USUAL_RANGE_DEVIATIONS * standardDeviation,
    startDate: days[0].date,
    endDate: days[days.length - 1].date,
    dayCount: days.length,
    ...computeMeans(days, ['wearMinutes', 'walkMinutes']),
  };
}
