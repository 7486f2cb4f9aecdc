import { DAY_MS, MINUTE_MS } from '../time';

export const MAX_CLOCK_LEAD_MS = 30_000;
const MAX_REPORT_AGE_MS = 30 * DAY_MS;
const SECONDS_SUFFIX = '00.000Z';

let cachedMinute = { startMs: NaN, prefix: '' };

/** Equals `toISOString`, which is several times slower. Consecutive calls mostly share a minute. */
export function formatTimestamp(timeMs: number): string {
  const wholeTimeMs = Math.trunc(timeMs);
  const startMs = Math.floor(wholeTimeMs / MINUTE_MS) * MINUTE_MS;
  if (startMs !== cachedMinute.startMs) {
    const prefix = new Date(startMs).toISOString().slice(0, -SECONDS_SUFFIX.length);
    cachedMinute = { startMs, prefix };
  }
  const digits = String(wholeTimeMs - startMs).padStart(5, '0');
  return `${cachedMinute.prefix}${digits.slice(0, 2)}.${digits.slice(2)}Z`;
}

/** A report from the future would make every later one look stale. */
export function isPlausibleTimestamp(timeMs: number, nowMs: number): boolean {
  return timeMs <= nowMs + MAX_CLOCK_LEAD_MS && timeMs >= nowMs - MAX_REPORT_AGE_MS;
}

export function isDue(deadlineMs: number | undefined, nowMs: number): boolean {
  return deadlineMs !== undefined && deadlineMs <= nowMs;
}
