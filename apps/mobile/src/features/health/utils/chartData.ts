import type {
  Activity,
  ActivityBucket,
  ActivityTotals,
  ChartGuide,
  DaySummary,
  HealthMarker,
} from '@roamwell/contracts/healthActivity';
import type { ReminderMetric } from '@roamwell/contracts/healthReminders';
import { MINUTES_PER_DAY, RULES } from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';

import type { Bar, Guide } from '@/src/components/charts/BarMarks';
import type { Marker, Readout } from '@/src/components/charts/types';
import { i18n } from '@/src/i18n';
import type { Colors } from '@/src/theme';

import { describeDifference, formatSpan } from './formatHealth';
import { getBucketInterval, getDateInterval } from './timeAxes';

type ValueFormatter = (value: number) => string;

export const MARKER_APPEARANCES = {
  reminder: { shape: 'triangle', tone: 'warning', icon: 'pulse-outline' },
  danger: { shape: 'diamond', tone: 'error', icon: 'warning-outline' },
  note: { shape: 'square', tone: 'neutral', icon: 'document-text-outline' },
} as const;

function buildMarkers(markers: HealthMarker[], date: string, colors: Colors): Marker[] {
  const kinds = markers.filter((marker) => marker.date === date).map(({ kind }) => kind);
  return [...new Set(kinds)].map((kind) => {
    const { shape, tone } = MARKER_APPEARANCES[kind];
    return { shape, color: colors.tones[tone].foreground, label: i18n.t(`health:markers.${kind}`) };
  });
}

export function buildDayBars(
  { days, markers }: Pick<Activity, 'days' | 'markers'>,
  getValues: (day: DaySummary) => number[] | null,
  colors: Colors,
): Bar[] {
  return days.map((day) => ({
    ...getDateInterval(day.date),
    values: day.wearMinutes > 0 ? getValues(day) : null,
    isIncomplete: !day.isValid,
    markers: buildMarkers(markers, day.date, colors),
  }));
}

export function buildHourBars(
  buckets: ActivityBucket[],
  getValues: (totals: ActivityTotals) => number[],
): Bar[] {
  return buckets.map((bucket) => {
    const interval = getBucketInterval(bucket);
    return {
      ...interval,
      values: bucket.wearMinutes > 0 ? getValues(bucket) : null,
      isIncomplete: bucket.wearMinutes * MINUTE_MS < interval.endMs - interval.startMs,
    };
  });
}

/** Leaves out the hours that have not begun, whose data is not missing. */
export function selectElapsedHours({ buckets, timeline }: Activity): ActivityBucket[] {
  const lastSegment = timeline.at(-1);
  if (!lastSegment) return [];
  const endMs = Date.parse(lastSegment.startTs) + lastSegment.durationMinutes * MINUTE_MS;
  return buckets.filter(({ startTs }) => Date.parse(startTs) < endMs);
}

export function buildGuides(
  metric: ReminderMetric,
  { baseline, usualLow, usualHigh, warningThreshold }: Omit<ChartGuide, 'isFrozen'>,
  formatValue: ValueFormatter,
  colors: Colors,
): Guide[] {
  const { severity, direction } = RULES[metric];
  const guides: Guide[] = [
    {
      shape: 'line',
      value: baseline,
      color: colors.text,
      label: i18n.t('health:guides.baseline'),
      valueText: formatValue(baseline),
    },
    {
      shape: 'band',
      minValue: usualLow,
      value: usualHigh,
      color: colors.primary,
      label: i18n.t('health:guides.usualRange'),
      valueText: formatSpan(formatValue(usualLow), formatValue(usualHigh)),
    },
    {
      shape: 'dashedLine',
      value: warningThreshold,
      color: colors.tones.warning.foreground,
      label: i18n.t(`health:guides.${severity}.${direction}`),
      valueText: formatValue(warningThreshold),
    },
  ];
  // The threshold of a dog that rests over 18.5 h is longer than a day.
  return guides.filter(({ value }) => value <= MINUTES_PER_DAY);
}

/** A day's own values even when it is incomplete, or else the means of the period's valid days. */
export function getPeriodValues({ range, days, means }: Activity): DaySummary | Activity['means'] {
  if (range !== 'day') return means;
  return days[0].wearMinutes > 0 ? days[0] : null;
}

function describeChange(
  { range, means, previousMeans }: Activity,
  field: keyof ActivityTotals,
  formatValue: ValueFormatter,
): string | undefined {
  if (!means) return undefined;
  if (!previousMeans) return i18n.t('health:summary.change.unknown');
  // Rounding first makes the change equal the difference of the two figures on screen.
  const difference = Math.round(means[field]) - Math.round(previousMeans[field]);
  const { direction, value } = describeDifference(difference, formatValue);
  const period = i18n.t(`health:summary.previousPeriod.${range}`);
  return i18n.t(`health:summary.change.${direction}`, { value, period });
}

export function summarizePeriod(
  activity: Activity,
  field: keyof ActivityTotals,
  formatValue: ValueFormatter,
): Readout {
  const { range, means } = activity;
  const values = getPeriodValues(activity);
  const value = values && formatValue(values[field]);
  const detail = describeChange(activity, field, formatValue);
  if (range === 'day') {
    const caption = i18n.t(
      values && !means ? 'health:summary.incompleteTotal' : 'health:summary.total',
    );
    return { caption, value: value ?? i18n.t('charts:noData'), detail };
  }
  return {
    caption: means
      ? i18n.t('health:summary.mean', { count: means.dayCount })
      : i18n.t('health:summary.noMean'),
    value: value ?? i18n.t('health:summary.noFullDay'),
    detail,
  };
}
