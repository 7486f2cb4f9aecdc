import type { ActivityTotals, DayMeans, DaySummary } from '@roamwell/contracts/healthActivity';

import { computeMean } from '../math';

export function computeMeans<Key extends string>(
  records: Record<NoInfer<Key>, number>[],
  keys: Key[],
): Record<Key, number> {
  const entries = keys.map((key) => [key, computeMean(records.map((record) => record[key]))]);
  return Object.fromEntries(entries);
}

export function computeMeanTotals(totals: ActivityTotals[]): ActivityTotals {
  return computeMeans(totals, [
    'runMinutes',
    'walkMinutes',
    'jumpMinutes',
    'restMinutes',
    'activeMinutes',
    'wearMinutes',
    'steps',
  ]);
}

/** Leaves out invalid days, and returns null when none is valid. */
export function computeDayMeans(days: DaySummary[]): DayMeans | null {
  const validDays = days.filter(({ isValid }) => isValid);
  if (validDays.length === 0) return null;
  const interruptionCounts = validDays.flatMap((day) => day.nightInterruptionCount ?? []);
  return {
    startDate: validDays[0].date,
    endDate: validDays[validDays.length - 1].date,
    dayCount: validDays.length,
    nightInterruptionCount: interruptionCounts.length > 0 ? computeMean(interruptionCounts) : null,
    ...computeMeanTotals(validDays),
    ...computeMeans(validDays, ['nightRestMinutes', 'dayRestMinutes', 'longestRestMinutes']),
  };
}
