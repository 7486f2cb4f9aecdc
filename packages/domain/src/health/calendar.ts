import { DateTime } from 'luxon';

import { DAY_MS, MINUTE_MS } from '../time';

export const MINUTES_PER_DAY = 1440;
const NIGHT_START_HOUR = 22;
const NIGHT_END_HOUR = 6;

/** Minutes since the Unix epoch. `endMinute` is exclusive. */
export type MinuteRange = { startMinute: number; endMinute: number };

export type LocalDay = MinuteRange & {
  date: string;
  /** 22:00 of the day before. */
  previousNightStartMinute: number;
  nightEndMinute: number;
  nightStartMinute: number;
};

export function getEpochMinute(timeMs: number): number {
  return Math.floor(timeMs / MINUTE_MS);
}

export function formatEpochMinute(minute: number): string {
  return new Date(minute * MINUTE_MS).toISOString();
}

/** Calendar arithmetic on YYYY-MM-DD, which needs no time zone. */
export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}

/** Both ends are inclusive. */
export function listDates(startDate: string, endDate: string): string[] {
  const length = (Date.parse(endDate) - Date.parse(startDate)) / DAY_MS + 1;
  return Array.from({ length }, (_, index) => addDays(startDate, index));
}

/**
 * Returns the first epoch minute at which the wall clock reads `clockMinute` minutes past 00:00.
 * A time that DST skips resolves to the same distance past the transition.
 */
export function getWallClockMinute(date: string, clockMinute: number, timeZone: string): number {
  const wallTime = new Date(Date.parse(date) + clockMinute * MINUTE_MS).toISOString().slice(0, 16);
  // For a repeated time, Luxon's own choice depends on the zone's offset at process start.
  const occurrences = DateTime.fromISO(wallTime, { zone: timeZone }).getPossibleOffsets();
  return getEpochMinute(Math.min(...occurrences.map((time) => time.toMillis())));
}

/** A local day can last 23 to 25 hours, and can start at 01:00. */
export function createLocalDay(date: string, timeZone: string): LocalDay {
  const getHourStart = (hour: number): number => getWallClockMinute(date, hour * 60, timeZone);
  return {
    date,
    previousNightStartMinute: getHourStart(NIGHT_START_HOUR - 24),
    startMinute: getHourStart(0),
    nightEndMinute: getHourStart(NIGHT_END_HOUR),
    nightStartMinute: getHourStart(NIGHT_START_HOUR),
    endMinute: getHourStart(24),
  };
}

/** Splits at the full hours of the wall clock. A 30-minute DST shift gives one half hour. */
export function listLocalHours(day: MinuteRange, timeZone: string): MinuteRange[] {
  const starts = [day.startMinute];
  // Every current UTC offset and transition is a multiple of 15 minutes.
  for (let minute = day.startMinute, previousKey = ''; minute < day.endMinute; minute += 15) {
    const { hour, offset } = DateTime.fromMillis(minute * MINUTE_MS, { zone: timeZone });
    const key = `${hour} ${offset}`;
    if (previousKey && key !== previousKey) starts.push(minute);
    previousKey = key;
  }
  return starts.map((startMinute, index) => ({
    startMinute,
    endMinute: starts[index + 1] ?? day.endMinute,
  }));
}
