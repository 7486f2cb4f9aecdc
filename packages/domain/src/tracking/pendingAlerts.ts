import { MINUTE_MS } from '../time';
import type { DogState, Reduction } from './dogState';
import { isPausedAt } from './pauses';
import { isDue } from './timestamps';
import { getZoneAlertKind, raiseZoneAlert } from './zoneAlerts';

const DEDUPLICATION_WINDOW_MS = 2 * MINUTE_MS;

/** Raises the pending transition unless a marginal position, deduplication or a pause suppresses it. */
export function evaluatePendingAlert(
  reduction: Reduction,
  timeMs: number,
  isMarginal: boolean,
): void {
  const { state, nowMs } = reduction;
  const kind = getZoneAlertKind(state);
  if (!kind || !state.pendingAlert) return;
  const { cause } = state.pendingAlert;
  const lastAlert = state.zoneAlerts?.[kind];

  if (isMarginal && lastAlert && !lastAlert.isReturnConfirmed) {
    state.pendingAlert = { cause };
    return;
  }
  // A buffered fix can be much older than an alert that a fence change or a pause end raised.
  const isDuplicate = lastAlert && Math.abs(timeMs - lastAlert.timeMs) < DEDUPLICATION_WINDOW_MS;
  if (isDuplicate || isPausedAt(reduction, timeMs))
    state.pendingAlert = { cause, dueAtMs: nowMs + DEDUPLICATION_WINDOW_MS };
  else raiseZoneAlert(reduction, cause, timeMs);
}

/** During a pause there is no deadline, since the end of the pause raises the alert. */
export function getPendingAlertDeadlineMs(state: DogState): number | undefined {
  return state.pause ? undefined : state.pendingAlert?.dueAtMs;
}

/** A dog that escapes again and runs out of coverage sends no fix that could release the alert. */
export function releasePendingAlert(reduction: Reduction): void {
  const { state, nowMs } = reduction;
  const { pendingAlert, usableFix } = state;
  if (!pendingAlert || !usableFix || !isDue(getPendingAlertDeadlineMs(state), nowMs)) return;
  const { cause } = pendingAlert;
  raiseZoneAlert(reduction, cause, cause === 'movement' ? usableFix.timeMs : nowMs);
}
