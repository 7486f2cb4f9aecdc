import type { Incident, TimelineEntry } from '@roamwell/contracts/incidents';

import { FOLLOW_UP_DURATION_MS } from './status';
import type { IncidentFix } from './summary';

type TimelineIncident = Pick<
  Incident,
  'events' | 'endedAt' | 'endReason' | 'hasLeftSafeArea' | 'returnedAt'
>;

/** Feedback and commands belong to an incident until Danger is over and the dog is back. */
function getCutoffMs({ endedAt, hasLeftSafeArea, returnedAt }: TimelineIncident): number {
  if (!endedAt) return Infinity;
  const endMs = Date.parse(endedAt);
  if (returnedAt) return Math.max(endMs, Date.parse(returnedAt));
  return hasLeftSafeArea ? endMs + FOLLOW_UP_DURATION_MS : endMs;
}

function listCrossings(track: IncidentFix[]): TimelineEntry[] {
  return track.flatMap(({ ts, lat, lng, zoneState, crossedFenceName: fenceName }) =>
    zoneState && fenceName !== null
      ? { type: 'crossing', ts, zoneState, fenceName, position: { lat, lng } }
      : [],
  );
}

/** `records` are the feedback, commands and user actions around the incident, in any order. */
export function buildTimeline(
  incident: TimelineIncident,
  track: IncidentFix[],
  records: TimelineEntry[],
): TimelineEntry[] {
  const { events, endedAt, endReason } = incident;
  const cutoffMs = getCutoffMs(incident);
  // The sort is stable, so this is also the order of entries with the same time.
  const entries: TimelineEntry[] = [
    ...events.map((event) => ({ type: 'event' as const, ...event })),
    ...listCrossings(track),
    ...records.filter(
      ({ type, ts }) => (type !== 'feedback' && type !== 'command') || Date.parse(ts) <= cutoffMs,
    ),
  ];
  if (endedAt && endReason) entries.push({ type: 'ended', ts: endedAt, reason: endReason });
  return entries.sort((a, b) => Date.parse(a.ts) - Date.parse(b.ts));
}
