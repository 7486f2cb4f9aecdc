import type { Incident } from '@roamwell/contracts/incidents';
import type { DogStatus } from '@roamwell/contracts/tracking';

import { HOUR_MS, MINUTE_MS } from '../time';

/** Counted from the event's `ts`, by the collar and the server alike. */
export const DANGER_DURATION_MS = 10 * MINUTE_MS;
/** A collar in Danger reports every second, so an older position says nothing about the present. */
export const DANGER_SILENCE_TIMEOUT_MS = 60_000;
/** How long after the end of Danger an incident waits for the dog to come back. */
export const FOLLOW_UP_DURATION_MS = 2 * HOUR_MS;

export const STATIC_DURING_DANGER_REASON = 'Static is off during Danger mode';

export function isDangerActive({ danger }: Pick<DogStatus, 'danger'>, nowMs: number): boolean {
  return danger !== null && Date.parse(danger.endsAt) > nowMs;
}

export function isCollarSilent(
  { lastSeenAt }: Pick<DogStatus, 'lastSeenAt'>,
  nowMs: number,
): boolean {
  return lastSeenAt === null || nowMs - Date.parse(lastSeenAt) >= DANGER_SILENCE_TIMEOUT_MS;
}

/** True when the collar had no signal at the first event. */
export function isLateIncident(incident: Pick<Incident, 'startedAt' | 'reportedAt'>): boolean {
  const delayMs = Date.parse(incident.reportedAt) - Date.parse(incident.startedAt);
  return delayMs >= DANGER_SILENCE_TIMEOUT_MS;
}
