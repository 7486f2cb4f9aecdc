import { DateTime } from 'luxon';

/** Returns the calendar date of `time` in `timeZone`, as YYYY-MM-DD. */
export function getLocalDate(time: Date, timeZone: string): string {
  return DateTime.fromJSDate(time, { zone: timeZone }).toFormat('yyyy-MM-dd');
}

/** `end` is exclusive. A local day can last 23 or 25 hours, and can start at 01:00. */
export function getLocalDayRange(date: string, timeZone: string): { start: Date; end: Date } {
  const start = DateTime.fromISO(date, { zone: timeZone });
  return { start: start.toJSDate(), end: start.plus({ days: 1 }).startOf('day').toJSDate() };
}
