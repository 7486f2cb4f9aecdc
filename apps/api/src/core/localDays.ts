import { createLocalDay, listDates, type LocalDay } from '@roamwell/domain/health';
import { MINUTE_MS } from '@roamwell/domain/time';
import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

/** Resolving a day's boundaries through Intl costs more than summarizing its samples. */
const localDayCache = new LRUCache<string, LocalDay>({
  max: 20_000,
  memoMethod: (key) => createLocalDay(...(key.split(' ') as [string, string])),
});

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time: Date, timeZone: string): string {
  return DateTime.fromJSDate(time, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

export function getLocalDay(date: string, timeZone: string): LocalDay {
  return localDayCache.memo(`${date} ${timeZone}`);
}

/** Both dates are inclusive. */
export function listLocalDays(startDate: string, endDate: string, timeZone: string): LocalDay[] {
  return listDates(startDate, endDate).map((date) => getLocalDay(date, timeZone));
}

/** `end` is exclusive. A local day can last 23 or 25 hours, and can start at 01:00. */
export function getLocalDayRange(date: string, timeZone: string): { start: Date; end: Date } {
  const { startMinute, endMinute } = getLocalDay(date, timeZone);
  return { start: new Date(startMinute * MINUTE_MS), end: new Date(endMinute * MINUTE_MS) };
}
