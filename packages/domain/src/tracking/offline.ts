import type { DogState, Reduction } from './dogState';
import { restartFixTimeout } from './lostPosition';
import { getSilenceDeadlineMs, OFFLINE_TIMEOUT_MS, raiseOfflineAlert } from './silence';
import { formatTimestamp, isDue } from './timestamps';

export function recordContact(reduction: Reduction): void {
  const { state, nowMs } = reduction;
  const { lastSeenAtMs } = state;
  if (lastSeenAtMs === undefined) state.awaitingFixSinceMs = nowMs;
  else if (nowMs - lastSeenAtMs >= OFFLINE_TIMEOUT_MS) restartFixTimeout(reduction);
  state.lastSeenAtMs = Math.max(nowMs, lastSeenAtMs ?? nowMs);
  state.outage = undefined;
}

export function getOfflineDeadlineMs(state: DogState): number | undefined {
  const { lastSeenAtMs, outage } = state;
  if (lastSeenAtMs === undefined || outage === 'alerted') return undefined;
  return outage === 'silent'
    ? getSilenceDeadlineMs(state, lastSeenAtMs)
    : lastSeenAtMs + OFFLINE_TIMEOUT_MS;
}

/** The dog shows as Offline whatever caused the silence. Only the alert waits after a restart. */
export function checkOffline(reduction: Reduction): void {
  const { state, nowMs } = reduction;
  if (state.lastSeenAtMs === undefined || !isDue(getOfflineDeadlineMs(state), nowMs)) return;
  const isAlertDue = isDue(getSilenceDeadlineMs(state, state.lastSeenAtMs), nowMs);
  state.outage = isAlertDue ? 'alerted' : 'silent';
  if (isAlertDue) raiseOfflineAlert(reduction, 'noContact', formatTimestamp(state.lastSeenAtMs));
}
