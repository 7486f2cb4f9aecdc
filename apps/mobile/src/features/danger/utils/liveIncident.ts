import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import type { DogStatus } from '@roamwell/contracts/tracking';
import {
  DANGER_DURATION_MS,
  DANGER_SILENCE_TIMEOUT_MS,
  isCollarSilent,
  isDangerActive,
  isIncidentOpen,
} from '@roamwell/domain/danger';
import type { Position } from '@roamwell/domain/geometry';
import { isUsableFix } from '@roamwell/domain/zones';

type Danger = NonNullable<DogStatus['danger']>;
type AwayZone = 'outside' | 'restricted';
export type ZoneStatus = Pick<DogStatus, 'danger' | 'zoneState' | 'hasSafeFence'>;

/** An incident that still needs a response: Danger runs, or it has ended with the dog away. */
export type LiveIncident = Danger & { phase: 'danger' | AwayZone };

export type FeedbackState =
  | 'lowered'
  | 'notLowered'
  | 'off'
  | 'lastReportedOff'
  | 'resumePending'
  | 'loweredUntilInside'
  | 'restorePending'
  | 'restored';

export type TrackingProblem = 'phoneOffline' | 'collarSilent' | 'weakGps' | 'noGps';

function getAwayZone({ zoneState, hasSafeFence }: ZoneStatus): AwayZone | null {
  return hasSafeFence && (zoneState === 'outside' || zoneState === 'restricted') ? zoneState : null;
}

/** An injury check shows that someone is with the dog, wherever it is. */
function isAwaitingReturn(incident: Incident, nowMs: number): boolean {
  // A cached incident that predates the end of its timer has no outcome.
  const endedIncident = incident.endedAt
    ? incident
    : { ...incident, endedAt: incident.endsAt, hasLeftSafeArea: true, returnedAt: null };
  return incident.injurySigns === null && isIncidentOpen(endedIncident, nowMs);
}

/** `status` and `incident` arrive separately, so either one is enough to show Danger. */
export function getLiveIncident(
  status: ZoneStatus,
  incident: Incident | undefined,
  nowMs: number,
): LiveIncident | null {
  const isSameIncident = !incident || incident.id === status.danger?.incidentId;
  if (status.danger && isSameIncident && isDangerActive(status, nowMs))
    return { ...status.danger, phase: 'danger' };
  if (!incident) return null;

  const danger = { incidentId: incident.id, eventId: incident.eventId, endsAt: incident.endsAt };
  if (!incident.endedAt && isDangerActive({ danger }, nowMs)) return { ...danger, phase: 'danger' };
  const awayZone = getAwayZone(status);
  return awayZone && isAwaitingReturn(incident, nowMs) ? { ...danger, phase: awayZone } : null;
}

/**
 * What the collar has confirmed for the event whose timer ends at `endsAt`. The event itself reports
 * tone-only, and only a later report replaces that.
 */
export function getFeedbackState(
  { status, collarSync }: Pick<Dog, 'status' | 'collarSync'>,
  { endsAt, phase }: { endsAt: string; phase?: LiveIncident['phase'] },
  nowMs: number,
): FeedbackState {
  const endsAtMs = Date.parse(endsAt);
  const { feedbackMode, feedbackModeAt } = status;
  const hasLaterReport =
    feedbackModeAt && Date.parse(feedbackModeAt) > endsAtMs - DANGER_DURATION_MS;
  const confirmedMode = hasLaterReport ? feedbackMode : 'toneOnly';

  if (confirmedMode === 'normal') return phase === 'danger' ? 'notLowered' : 'restored';
  if (phase !== 'danger' && nowMs < endsAtMs && collarSync?.pendingChanges.includes('dangerResume'))
    return 'resumePending';
  // Recall and Stay turn feedback off for at most 60 s, so that report does not outlast a silence.
  if (confirmedMode === 'off') return isCollarSilent(status, nowMs) ? 'lastReportedOff' : 'off';
  if (phase === 'danger') return 'lowered';
  return getAwayZone(status) ? 'loweredUntilInside' : 'restorePending';
}

/** The first broken link between the dog and this phone. */
export function getTrackingProblem(
  status: DogStatus,
  nowMs: number,
  isPhoneOffline: boolean,
): TrackingProblem | null {
  const { lastFix } = status;
  if (isPhoneOffline) return 'phoneOffline';
  if (isCollarSilent(status, nowMs)) return 'collarSilent';
  if (!lastFix || nowMs - Date.parse(lastFix.ts) >= DANGER_SILENCE_TIMEOUT_MS) return 'noGps';
  return isUsableFix(lastFix) ? null : 'weakGps';
}

/** An event can carry a newer position than the last fix, when the signal was lost right after it. */
export function getLastPosition(
  { lastFix }: Pick<DogStatus, 'lastFix'>,
  incident: Incident | undefined,
): (Position & { ts: string }) | null {
  const eventPosition = incident?.events
    .flatMap(({ position, ts }) => (position ? { ...position, ts } : []))
    .at(-1);
  if (!eventPosition) return lastFix;
  return lastFix && Date.parse(lastFix.ts) >= Date.parse(eventPosition.ts)
    ? lastFix
    : eventPosition;
}
