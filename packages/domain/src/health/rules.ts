import type { DaySummary, DayValues } from '@roamwell/contracts/healthActivity';
import type {
  HealthReminder,
  MetricBaseline,
  ReminderMetric,
} from '@roamwell/contracts/healthReminders';

const REST_WARNING_FRACTION = 1.3;
const ACTIVITY_WARNING_FRACTION = 0.5;
const ACTIVITY_TREND_FRACTION = 0.7;
const INTERRUPTION_FACTOR = 2;
const MIN_INTERRUPTION_COUNT = 3;
const MOBILITY_FRACTION = 0.3;
const MIN_MOBILITY_BASELINE_MINUTES = 10;
/** Walking "continues" from this share of its baseline. */
const MIN_WALKING_FRACTION = 0.5;
/** Below this share of the usual wear time, missing samples can explain a low total. */
export const MIN_WEAR_FRACTION = 0.8;

type Rule = {
  severity: HealthReminder['severity'];
  /** Consecutive days that must meet the rule. */
  dayCount: number;
  direction: 'increase' | 'decrease';
  /** Whether a value equal to the threshold meets the rule. */
  isInclusive: boolean;
  getValue: (day: DayValues) => number | null;
  getThreshold: (baselineValue: number) => number;
  /** A further condition for opening a reminder. It plays no part in recovery. */
  isApplicable?: (day: DayValues, baseline: MetricBaseline) => boolean;
};

/** Rounds away binary error, so that 70% of 90 compares equal to 63. */
export function scaleValue(value: number, factor: number): number {
  return Math.round(value * factor * 1e6) / 1e6;
}

/** A percentage change from zero is undefined. */
function hasNonzeroBaseline(_day: DayValues, baseline: MetricBaseline): boolean {
  return baseline.value > 0;
}

export const RULES: Record<ReminderMetric, Rule> = {
  rest: {
    severity: 'warn',
    dayCount: 2,
    direction: 'increase',
    isInclusive: false,
    getValue: (day) => day.restMinutes,
    getThreshold: (value) => scaleValue(value, REST_WARNING_FRACTION),
    isApplicable: hasNonzeroBaseline,
  },
  activity: {
    severity: 'warn',
    dayCount: 1,
    direction: 'decrease',
    isInclusive: false,
    getValue: (day) => day.activeMinutes,
    getThreshold: (value) => scaleValue(value, ACTIVITY_WARNING_FRACTION),
  },
  activityTrend: {
    severity: 'info',
    dayCount: 3,
    direction: 'decrease',
    isInclusive: true,
    getValue: (day) => day.activeMinutes,
    getThreshold: (value) => scaleValue(value, ACTIVITY_TREND_FRACTION),
    isApplicable: hasNonzeroBaseline,
  },
  nightInterruptions: {
    severity: 'info',
    dayCount: 3,
    direction: 'increase',
    isInclusive: true,
    getValue: (day) => day.nightInterruptionCount,
    getThreshold: (value) =>
      Math.max(scaleValue(value, INTERRUPTION_FACTOR), MIN_INTERRUPTION_COUNT),
  },
  mobility: {
    severity: 'info',
    dayCount: 2,
    direction: 'decrease',
    isInclusive: true,
    getValue: (day) => day.runMinutes + day.jumpMinutes,
    getThreshold: (value) => scaleValue(value, MOBILITY_FRACTION),
    isApplicable: ({ walkMinutes }, baseline) =>
      baseline.value >= MIN_MOBILITY_BASELINE_MINUTES &&
      walkMinutes > 0 &&
      walkMinutes >= scaleValue(baseline.walkMinutes, MIN_WALKING_FRACTION),
  },
};

/** Minutes a day, or a count for `nightInterruptions`, which is null for an unrecorded night. */
export function getMetricValue(metric: ReminderMetric, day: DayValues): number | null {
  return RULES[metric].getValue(day);
}

/** Missing samples can only lower a value, so a low value needs enough wear time to count. */
export function classifyDay(
  metric: ReminderMetric,
  day: DaySummary,
  baseline: MetricBaseline,
): 'unusual' | 'usual' | 'unknown' {
  const { direction, isInclusive, getValue, getThreshold } = RULES[metric];
  const value = getValue(day);
  if (!day.isValid || value === null) return 'unknown';
  const threshold = getThreshold(baseline.value);
  const excess = direction === 'increase' ? value - threshold : threshold - value;
  const isUnusual = excess > 0 || (excess === 0 && isInclusive);
  const isLow = isUnusual === (direction === 'decrease');
  if (isLow && day.wearMinutes < scaleValue(baseline.wearMinutes, MIN_WEAR_FRACTION)) {
    return 'unknown';
  }
  return isUnusual ? 'unusual' : 'usual';
}
