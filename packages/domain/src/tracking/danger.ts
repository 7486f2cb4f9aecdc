import type { UplinkOf } from '@roamwell/contracts/collarMessages';
import type { IncidentEndReason } from '@roamwell/contracts/incidents';

import { DANGER_DURATION_MS, DANGER_SILENCE_TIMEOUT_MS, FOLLOW_UP_DURATION_MS } from '../danger';
import { clampValue } from '../math';
import { DAY_MS } from '../time';
import type { DangerReport, DogState, IncidentState, Reduction } from './dogState';
import { formatTimestamp, isDue, MAX_CLOCK_LEAD_MS } from './timestamps';
import { raiseZoneAlert } from './zoneAlerts';

/** Bounds the state. The stored events catch the redelivery of any other. */
const MAX_RECENT_EVENT_COUNT = 4;
/** No backlog is this old. A clock that was reset, or missed a GPS week rollover, is older. */
const UNSET_CLOCK_AGE_MS = 5 * 365 * DAY_MS;

/**
 * Dates an event with an unusable `ts` by its arrival, since a wrong clock must not lose an
 * emergency. Its position is dropped, because it could be from the collar's previous owner.
 */
export function resolveDangerTime(message: UplinkOf<'danger'>, nowMs: number): DangerReport {
  const { ts } = message;
  const ageMs = nowMs - Date.parse(ts ?? '');
  return ts && ageMs >= -MAX_CLOCK_LEAD_MS && ageMs < UNSET_CLOCK_AGE_MS
    ? { ...message, ts }
    : { ...message, ts: formatTimestamp(nowMs), lat: null, lng: null };
}

export function getActiveIncident({ incident }: DogState): IncidentState | undefined {
  return incident?.end ? undefined : incident;
}

export function getDangerDeadlineMs(state: DogState): number | undefined {
  return getActiveIncident(state)?.endsAtMs;
}

/** Raises "Still outside" without deduplication, and also during a pause. */
export function endDanger(reduction: Reduction, reason: IncidentEndReason): void {
  const { state, effects, nowMs } = reduction;
  const incident = getActiveIncident(state);
  if (!incident) return;
  // The collar's clock can lead the server's.
  const timeMs = clampValue(nowMs, incident.startedAtMs, incident.endsAtMs);
  state.incident = { ...incident, end: { timeMs, reason } };
  effects.push({ type: 'incident', incident: state.incident });
  if (reason !== 'collarRemoved') raiseZoneAlert(reduction, 'dangerEnded', timeMs);
}

export function expireDanger(reduction: Reduction): void {
  if (isDue(getDangerDeadlineMs(reduction.state), reduction.nowMs)) endDanger(reduction, 'timer');
}

export function resumeDanger(reduction: Reduction, eventId: string): void {
  expireDanger(reduction);
  if (getActiveIncident(reduction.state)?.eventId === eventId) endDanger(reduction, 'resume');
}

/** True when the 10 min of an event at `timeMs` overlap the incident. */
function isPartOfIncident({ startedAtMs, end }: IncidentState, timeMs: number): boolean {
  return timeMs + DANGER_DURATION_MS > startedAtMs && (!end || timeMs < end.timeMs);
}

/** The latest event decides the timer, and reopens an incident that ended before it arrived. */
function mergeIncidents(stored: IncidentState, reported: IncidentState): IncidentState {
  return {
    ...(reported.endsAtMs >= stored.endsAtMs ? reported : stored),
    id: stored.id,
    startedAtMs: Math.min(stored.startedAtMs, reported.startedAtMs),
  };
}

/** `newIncidentId` is used unless the event is part of the dog's latest incident. */
export function applyDangerReport(
  reduction: Reduction,
  report: DangerReport,
  newIncidentId: string,
): void {
  const { state, effects, nowMs } = reduction;
  const { eventId } = report;
  const { recentDangerEventIds = [] } = state;
  if (recentDangerEventIds.includes(eventId)) return;
  state.recentDangerEventIds = [...recentDangerEventIds, eventId].slice(-MAX_RECENT_EVENT_COUNT);
  if (!report.feedbackLowered) {
    effects.push({ type: 'dangerEvent', report, incidentId: null });
    return;
  }

  expireDanger(reduction);
  const stored = state.incident;
  const startedAtMs = Date.parse(report.ts);
  const endsAtMs = startedAtMs + DANGER_DURATION_MS;
  const isMerged = stored !== undefined && isPartOfIncident(stored, startedAtMs);
  const isSuperseded = !isMerged && startedAtMs < (stored?.startedAtMs ?? -Infinity);
  const reported: IncidentState = { id: newIncidentId, eventId, startedAtMs, endsAtMs };
  if (isSuperseded || endsAtMs <= nowMs) reported.end = { timeMs: endsAtMs, reason: 'timer' };
  const incident = isMerged ? mergeIncidents(stored, reported) : reported;
  if (!isSuperseded) state.incident = incident;

  const payload = {
    incidentId: incident.id,
    eventId,
    endsAt: formatTimestamp(incident.endsAtMs),
    isPast: Boolean(reported.end ?? incident.end),
    isFirstEvent: !isMerged,
  };
  effects.push(
    { type: 'incident', incident },
    { type: 'dangerEvent', report, incidentId: incident.id },
    { type: 'alert', content: { kind: 'danger', ts: formatTimestamp(startedAtMs), payload } },
  );
}

/** True when the fixes between two states add a crossing, an outcome or a backlog to an incident. */
export function hasIncidentProgress(previous: DogState, state: DogState): boolean {
  const { incident, usableFix } = state;
  if (!incident || !usableFix || usableFix.timeMs < incident.startedAtMs) return false;
  const previousTimeMs = previous.usableFix?.timeMs ?? -Infinity;
  const endMs = incident.end?.timeMs ?? Infinity;
  if (previousTimeMs >= endMs + FOLLOW_UP_DURATION_MS) return false;
  return (
    state.zoneState !== previous.zoneState ||
    (previousTimeMs <= endMs && usableFix.timeMs > endMs) ||
    usableFix.timeMs - previousTimeMs >= DANGER_SILENCE_TIMEOUT_MS
  );
}
