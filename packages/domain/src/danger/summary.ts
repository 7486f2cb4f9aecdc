import type { Incident, IncidentSummary, TrackPoint } from '@roamwell/contracts/incidents';
import type { ZoneState } from '@roamwell/contracts/tracking';

import { computeDistanceM } from '../geometry';
import { isUsableFix } from '../zones';
import { DANGER_SILENCE_TIMEOUT_MS, FOLLOW_UP_DURATION_MS } from './status';

/** The replay starts this long before the first event. */
export const TRACK_LEAD_IN_MS = 30_000;

/** Stored with each fix, so that a later fence edit cannot rewrite an incident. */
export type FixZone = {
  /** Null when the fix set no zone: it was inaccurate or out of order, or there was no Safe fence. */
  zoneState: Exclude<ZoneState, 'unknown'> | null;
  /** Set when the fix changed the zone. */
  crossedFenceName: string | null;
};
export type IncidentFix = TrackPoint & FixZone;
type IncidentPeriod = Pick<Incident, 'startedAt' | 'endedAt'>;

function getTimeMs({ ts }: { ts: string }): number {
  return Date.parse(ts);
}

/** The fixes that tell where the dog was from the end of Danger on, starting with a recent one. */
function listOutcomeFixes(fixes: IncidentFix[], startMs: number, endMs: number): IncidentFix[] {
  const minTimeMs = Math.max(startMs, endMs - DANGER_SILENCE_TIMEOUT_MS);
  const zonedFixes = fixes.filter((fix) => fix.zoneState && getTimeMs(fix) >= minTimeMs);
  const earlierCount = zonedFixes.filter((fix) => getTimeMs(fix) <= endMs).length;
  return zonedFixes.slice(Math.max(0, earlierCount - 1));
}

/** Returns the usable `fixes` of an incident, which lasts until the dog is Inside after Danger. */
export function selectIncidentTrack(
  { startedAt, endedAt }: IncidentPeriod,
  fixes: IncidentFix[],
): IncidentFix[] {
  const startMs = Date.parse(startedAt);
  const endMs = endedAt ? Date.parse(endedAt) : Infinity;
  const insideFix = listOutcomeFixes(fixes, startMs, endMs).find(
    ({ zoneState }) => zoneState === 'inside',
  );
  // With no Safe fence there is no return to wait for.
  const followUpMs = fixes.some(({ zoneState }) => zoneState) ? FOLLOW_UP_DURATION_MS : 0;
  const returnMs = insideFix ? Math.max(endMs, getTimeMs(insideFix)) : Infinity;
  const maxTimeMs = Math.min(returnMs, endMs + followUpMs);
  return fixes.filter((fix) => {
    const timeMs = getTimeMs(fix);
    return isUsableFix(fix) && timeMs >= startMs - TRACK_LEAD_IN_MS && timeMs <= maxTimeMs;
  });
}

/** Movement within a fix's accuracy is not counted, or a dog that hides would gain distance. */
function computeTrackDistanceM(track: TrackPoint[]): number | null {
  if (track.length === 0) return null;
  let distanceM = 0;
  let [anchor] = track;
  for (const point of track) {
    const stepM = computeDistanceM(anchor, point);
    if (stepM <= point.accuracyM) continue;
    distanceM += stepM;
    anchor = point;
  }
  return Math.round(distanceM);
}

function getOutcome(outcomeFixes: IncidentFix[]): IncidentSummary['outcome'] {
  const lastFix = outcomeFixes.at(-1);
  if (!lastFix) return 'unknown';
  return lastFix.zoneState === 'inside' ? 'backInside' : 'stillOutside';
}

/** `track` comes from `selectIncidentTrack`. */
export function summarizeIncident(
  { startedAt, endedAt, events }: IncidentPeriod & Pick<Incident, 'events'>,
  track: IncidentFix[],
  nowMs: number,
): IncidentSummary {
  const startMs = Date.parse(startedAt);
  const endMs = endedAt ? Date.parse(endedAt) : nowMs;
  const fixes = track.filter((fix) => getTimeMs(fix) >= startMs);
  const zonedFixes = fixes.filter(({ zoneState }) => zoneState);
  const lastAwayIndex = zonedFixes.map(({ zoneState }) => zoneState !== 'inside').lastIndexOf(true);
  const hasLeftSafeArea = lastAwayIndex >= 0;
  const speedsMps = [...events, ...fixes].flatMap(({ speedMps }) => speedMps ?? []);
  return {
    durationS: Math.max(0, Math.round((endMs - startMs) / 1000)),
    distanceM: computeTrackDistanceM(fixes),
    topSpeedMps:
      speedsMps.length > 0 ? speedsMps.reduce((max, speed) => Math.max(max, speed)) : null,
    outcome: endedAt ? getOutcome(listOutcomeFixes(fixes, startMs, endMs)) : null,
    hasLeftSafeArea,
    returnedAt: hasLeftSafeArea ? (zonedFixes.at(lastAwayIndex + 1)?.ts ?? null) : null,
  };
}

/** True during Danger, and afterward while the dog was last seen Outside or Restricted. */
export function isIncidentOpen(
  incident: Pick<Incident, 'endedAt' | 'endReason' | 'hasLeftSafeArea' | 'returnedAt'>,
  nowMs: number,
): boolean {
  const { endedAt, endReason, hasLeftSafeArea, returnedAt } = incident;
  if (!endedAt) return true;
  const isAway = hasLeftSafeArea && !returnedAt && endReason !== 'collarRemoved';
  return isAway && nowMs < Date.parse(endedAt) + FOLLOW_UP_DURATION_MS;
}
