import { DateTime } from 'luxon';

import { i18n } from '@/src/i18n';
import { getServerNowMs } from '@/src/services/serverClock';

/** "12 s", "5 min", "2 h 10 min" or "3 days", rounded down. */
export function formatDuration(durationMs: number): string {
  const seconds = Math.max(0, Math.floor(durationMs / 1000));
  const minutes = Math.floor(seconds / 60);
  const hours = Math.floor(minutes / 60);
  if (minutes === 0) return i18n.t('time.seconds', { count: seconds });
  if (hours === 0) return i18n.t('time.minutes', { count: minutes });
  if (hours >= 48) return i18n.t('time.days', { count: Math.floor(hours / 24) });
  return minutes % 60 === 0
    ? i18n.t('time.hours', { count: hours })
    : i18n.t('time.hoursMinutes', { hours, minutes: minutes % 60 });
}

/** Times are shown in the household's `timeZone`, as in the alerts that the server words. */
export function formatTime(timestamp: string, timeZone: string): string {
  return DateTime.fromISO(timestamp, { zone: timeZone }).toLocaleString(DateTime.TIME_SIMPLE);
}

export function formatTimeWithSeconds(timeMs: number, timeZone: string): string {
  return DateTime.fromMillis(timeMs, { zone: timeZone }).toLocaleString(DateTime.TIME_WITH_SECONDS);
}

/** Formats a `YYYY-MM-DD` date. */
export function formatDate(date: string): string {
  return DateTime.fromISO(date, { zone: 'utc' }).toLocaleString(DateTime.DATE_MED);
}

export function formatDateTime(timestamp: string, timeZone: string): string {
  const dateTime = DateTime.fromISO(timestamp, { zone: timeZone });
  const now = DateTime.fromMillis(getServerNowMs(), { zone: timeZone });
  const time = formatTime(timestamp, timeZone);
  if (dateTime.hasSame(now, 'day')) return i18n.t('time.today', { time });
  if (dateTime.hasSame(now.minus({ days: 1 }), 'day')) return i18n.t('time.yesterday', { time });
  return i18n.t('time.dateTime', { date: dateTime.toLocaleString(DateTime.DATE_MED), time });
}
