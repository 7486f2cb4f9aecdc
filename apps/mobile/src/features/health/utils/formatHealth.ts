import type { DateRange } from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';
import { DateTime } from 'luxon';

import { i18n } from '@/src/i18n';
import { formatDuration } from '@/src/utils/formatTime';

const DATE_FORMATS = {
  weekday: { weekday: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  monthYear: { month: 'short', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
} as const;

/** "135 min": active time, which is compared with a goal in minutes. */
export function formatMinuteCount(minutes: number): string {
  return i18n.t('time.minutes', { count: Math.round(minutes) });
}

/** "16 h 48 min". */
export function formatHoursMinutes(minutes: number): string {
  return minutes < 1 ? formatMinuteCount(minutes) : formatDuration(Math.round(minutes) * MINUTE_MS);
}

/** Keeps both quantities of a duration such as "15 h 2 min" on one line. */
export function preventWrapping(text: string): string {
  return text.replace(/ /g, '\u00A0');
}

/** Formats a `YYYY-MM-DD` date. */
export function formatShortDate(date: string, format: keyof typeof DATE_FORMATS): string {
  return DateTime.fromISO(date, { zone: 'utc' }).toLocaleString(DATE_FORMATS[format]);
}

/** "12 h – 14 h", or one value when `start` and `end` read the same. */
export function formatSpan(start: string, end: string): string {
  return start === end ? start : i18n.t('health:span', { start, end });
}

export function formatDateRange({ startDate, endDate }: DateRange): string {
  if (startDate === endDate) return formatShortDate(startDate, 'weekdayMonthDay');
  return formatSpan(formatShortDate(startDate, 'monthDay'), formatShortDate(endDate, 'monthDay'));
}

/** A difference that `formatValue` rounds to zero is no change. */
export function describeDifference(
  difference: number,
  formatValue: (value: number) => string,
): { direction: 'more' | 'less' | 'same'; value: string } {
  const value = formatValue(Math.abs(difference));
  if (value === formatValue(0)) return { direction: 'same', value };
  return { direction: difference > 0 ? 'more' : 'less', value };
}
