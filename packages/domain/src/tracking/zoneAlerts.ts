import { MINUTE_MS } from '../time';
import type { DogState, Reduction, ZoneAlertCause, ZoneAlertKind } from './dogState';
import { formatTimestamp } from './timestamps';

const PAST_EVENT_AGE_MS = 2 * MINUTE_MS;

export function isPastEvent(timeMs: number, nowMs: number): boolean {
  return nowMs - timeMs > PAST_EVENT_AGE_MS;
}

/** The kind of alert for the dog's zone, or null when the dog may be there. */
export function getZoneAlertKind({ zoneState, hasSafeFence }: DogState): ZoneAlertKind | null {
  if (zoneState === 'restricted') return 'restrictedEntry';
  return zoneState === 'outside' && hasSafeFence ? 'fenceExit' : null;
}

/** Alerts if the dog is Outside or Restricted. The caller has applied the suppression rules. */
export function raiseZoneAlert(
  { state, effects, nowMs }: Reduction,
  cause: ZoneAlertCause,
  timeMs: number,
): void {
  const kind = getZoneAlertKind(state);
  if (!kind) return;
  state.zoneAlerts = { ...state.zoneAlerts, [kind]: { timeMs, isReturnConfirmed: false } };
  state.openAlertAtMs = Math.max(timeMs, state.openAlertAtMs ?? timeMs);
  state.pendingAlert = undefined;
  effects.push({
    type: 'alert',
    content: {
      kind,
      ts: formatTimestamp(timeMs),
      payload: {
        cause,
        fenceName: state.fenceName ?? null,
        isPast: isPastEvent(timeMs, nowMs),
        returnedAt: null,
      },
    },
  });
}
