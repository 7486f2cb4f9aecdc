const MAX_CLOCK_LEAD_MS = 30_000;
const MAX_REPORT_AGE_MS = 30 * 24 * 3_600_000;

export function formatTimestamp(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** A report from the future would make every later one look stale. */
export function isPlausibleTimestamp(timeMs: number, nowMs: number): boolean {
  return timeMs <= nowMs + MAX_CLOCK_LEAD_MS && timeMs >= nowMs - MAX_REPORT_AGE_MS;
}

export function clampFutureTimestamp(timestamp: string, nowMs: number): string {
  return Date.parse(timestamp) > nowMs + MAX_CLOCK_LEAD_MS ? formatTimestamp(nowMs) : timestamp;
}

export function isDue(deadlineMs: number | undefined, nowMs: number): boolean {
  return deadlineMs !== undefined && deadlineMs <= nowMs;
}
