import type { ChartGuide, DaySummary } from '@roamwell/contracts/healthActivity';
import {
  type HealthReminder,
  type MetricBaseline,
  type ReminderEvidence,
  type ReminderMetric,
  reminderMetricSchema,
} from '@roamwell/contracts/healthReminders';

import { computeMetricBaseline, selectBaselineDays, selectDays } from './baseline';
import { classifyDay, RULES } from './rules';

/** One ordinary day in a bad week must not close a reminder. */
export const RECOVERY_DAY_COUNT = 2;

export type ReminderState = Pick<
  HealthReminder,
  'id' | 'metric' | 'date' | 'evidence' | 'status' | 'closedDate'
> & { recoveryDayCount: number };

/** Both lists are oldest first, and `days` are consecutive. */
export type HealthHistory = { days: DaySummary[]; reminders: ReminderState[] };

function findLastReminder(
  { reminders }: HealthHistory,
  metric: ReminderMetric,
  ...statuses: ReminderState['status'][]
): ReminderState | undefined {
  return reminders.filter((item) => item.metric === metric && statuses.includes(item.status)).pop();
}

function computeRollingBaseline(
  history: HealthHistory,
  metric: ReminderMetric,
  lastDate: string,
): MetricBaseline | null {
  const accepted = findLastReminder(history, metric, 'newNormal');
  const newNormal = accepted && {
    startDate: accepted.evidence.days[0].date,
    endDate: accepted.closedDate!,
  };
  return computeMetricBaseline(metric, selectBaselineDays(history.days, lastDate, newNormal));
}

/** Returns null unless the days that end on `lastDate` meet the rule. */
function findEvidence(
  metric: ReminderMetric,
  days: DaySummary[],
  lastDate: string,
  baseline: MetricBaseline,
): ReminderEvidence | null {
  const { dayCount, isApplicable, getValue, getThreshold } = RULES[metric];
  const unusualDays = selectDays(days, lastDate, dayCount).filter(
    (day) =>
      classifyDay(metric, day, baseline) === 'unusual' && (isApplicable?.(day, baseline) ?? true),
  );
  if (unusualDays.length < dayCount) return null;
  return {
    baseline,
    threshold: getThreshold(baseline.value),
    days: unusualDays.map((day) => ({
      date: day.date,
      value: getValue(day)!,
      wearMinutes: day.wearMinutes,
    })),
  };
}

/** The days that a closed reminder covered cannot open another. */
function findNewEvidence(
  history: HealthHistory,
  metric: ReminderMetric,
  date: string,
): ReminderEvidence | null {
  const baseline = computeRollingBaseline(history, metric, date);
  const evidence = baseline && findEvidence(metric, history.days, date, baseline);
  const closedDate = findLastReminder(history, metric, 'recovered', 'newNormal')?.closedDate;
  return evidence && closedDate && evidence.days[0].date <= closedDate ? null : evidence;
}

function updateOpenReminder(
  reminder: ReminderState,
  days: DaySummary[],
  date: string,
): ReminderState {
  const { metric } = reminder;
  const { baseline } = reminder.evidence;
  if (date < reminder.date) return reminder;
  if (date === reminder.date) {
    const evidence = findEvidence(metric, days, date, baseline);
    return evidence
      ? { ...reminder, evidence }
      : { ...reminder, status: 'corrected', closedDate: date };
  }
  const recoveryDayCount = selectDays(days, date, RECOVERY_DAY_COUNT).reduce(
    (dayCount, day) => (classifyDay(metric, day, baseline) === 'usual' ? dayCount + 1 : 0),
    0,
  );
  return recoveryDayCount === RECOVERY_DAY_COUNT
    ? { ...reminder, recoveryDayCount, status: 'recovered', closedDate: date }
    : { ...reminder, recoveryDayCount };
}

/**
 * Applies every rule as of each of `dates`, which are finished days in order, and returns the
 * stored reminders followed by the new ones. Evaluating a date again changes nothing unless its
 * samples changed.
 */
export function evaluateReminders(
  { days, reminders: storedReminders }: HealthHistory,
  dates: string[],
  createId: () => string,
): ReminderState[] {
  const reminders = [...storedReminders];
  const history = { days, reminders };
  for (const date of dates) {
    for (const metric of reminderMetricSchema.options) {
      const openReminder = findLastReminder(history, metric, 'open');
      if (openReminder) {
        reminders[reminders.indexOf(openReminder)] = updateOpenReminder(openReminder, days, date);
        continue;
      }
      const evidence = findNewEvidence(history, metric, date);
      if (!evidence) continue;
      reminders.push({
        id: createId(),
        metric,
        date,
        evidence,
        status: 'open',
        closedDate: null,
        recoveryDayCount: 0,
      });
    }
  }
  return reminders;
}

/** Returns the baseline and threshold that the job applies to `lastDate`. */
export function buildChartGuide(
  history: HealthHistory,
  metric: ReminderMetric,
  lastDate: string,
): ChartGuide | null {
  const frozenBaseline = findLastReminder(history, metric, 'open')?.evidence.baseline;
  const baseline = frozenBaseline ?? computeRollingBaseline(history, metric, lastDate);
  return (
    baseline && {
      baseline: baseline.value,
      usualLow: baseline.usualLow,
      usualHigh: baseline.usualHigh,
      warningThreshold: RULES[metric].getThreshold(baseline.value),
      isFrozen: frozenBaseline !== undefined,
      startDate: baseline.startDate,
      endDate: baseline.endDate,
    }
  );
}
