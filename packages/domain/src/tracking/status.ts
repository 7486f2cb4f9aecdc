import type { DisplayState, DogStatus } from '@roamwell/contracts/tracking';

import { isDangerActive } from '../danger';
import { getActiveIncident } from './danger';
import type { DogState } from './dogState';
import { OFFLINE_TIMEOUT_MS, WEAK_SIGNAL_TIMEOUT_MS } from './silence';
import { formatTimestamp } from './timestamps';

export function buildDogStatus(state: DogState): DogStatus {
  const { zoneState, usableFix, lastSeenAtMs, outage, collarStatus, pause } = state;
  const incident = getActiveIncident(state);
  const coveredState = outage ? 'offline' : zoneState;
  return {
    revision: state.revision,
    displayState: incident ? 'danger' : coveredState,
    zoneState,
    hasSafeFence: state.hasSafeFence,
    lastFix: state.lastFix ?? null,
    lastUsableFixAt: usableFix ? formatTimestamp(usableFix.timeMs) : null,
    lastSeenAt: lastSeenAtMs === undefined ? null : formatTimestamp(lastSeenAtMs),
    online: lastSeenAtMs !== undefined && !outage,
    batteryPct: collarStatus?.batteryPct ?? null,
    charging: collarStatus?.charging ?? false,
    activityState: state.activityState ?? null,
    feedbackMode: collarStatus?.feedbackMode ?? null,
    feedbackModeAt: collarStatus?.feedbackModeAtMs
      ? formatTimestamp(collarStatus.feedbackModeAtMs)
      : null,
    pause: pause ? { until: formatTimestamp(pause.untilMs), userId: pause.userId } : null,
    danger: incident
      ? {
          incidentId: incident.id,
          eventId: incident.eventId,
          endsAt: formatTimestamp(incident.endsAtMs),
        }
      : null,
  };
}

function hasTimedOut(timestamp: string | null, timeoutMs: number, nowMs: number): boolean {
  return timestamp !== null && nowMs - Date.parse(timestamp) >= timeoutMs;
}

/** The chip at `nowMs`. A cached status ages into Offline without word from the server. */
export function getDisplayState(status: DogStatus, nowMs: number): DisplayState {
  if (isDangerActive(status, nowMs)) return 'danger';
  const isOffline =
    status.displayState === 'offline' || hasTimedOut(status.lastSeenAt, OFFLINE_TIMEOUT_MS, nowMs);
  return isOffline ? 'offline' : status.zoneState;
}

/** Why the last usable fix is stale: the collar still reports (`weakGps`), or it does not. */
export function getSignalProblem(status: DogStatus, nowMs: number): 'weakGps' | 'noSignal' | null {
  const { lastUsableFixAt, lastSeenAt, lastFix } = status;
  if (!lastSeenAt || !hasTimedOut(lastUsableFixAt, WEAK_SIGNAL_TIMEOUT_MS, nowMs)) return null;
  if (hasTimedOut(lastSeenAt, WEAK_SIGNAL_TIMEOUT_MS, nowMs)) return 'noSignal';
  // A message that came with the last usable fix is no evidence that the link outlasted the fixes.
  const hasReportedSince =
    lastFix?.ts !== lastUsableFixAt ||
    hasTimedOut(lastUsableFixAt, WEAK_SIGNAL_TIMEOUT_MS / 2, Date.parse(lastSeenAt));
  return hasReportedSince ? 'weakGps' : 'noSignal';
}
