import type { DogState, Reduction } from './dogState';
import { getSilenceDeadlineMs, raiseOfflineAlert, WEAK_SIGNAL_TIMEOUT_MS } from './silence';
import { formatTimestamp, isDue } from './timestamps';

/** Gives a collar that was offline or charging the whole timeout. Only a fix rearms the alert. */
export function restartFixTimeout({ state, nowMs }: Reduction): void {
  if (state.awaitingFixSinceMs !== undefined) state.awaitingFixSinceMs = nowMs;
}

export function getLostPositionDeadlineMs(state: DogState): number | undefined {
  const { awaitingFixSinceMs, lastSeenAtMs = -Infinity } = state;
  if (awaitingFixSinceMs === undefined || state.outage || state.collarStatus?.charging)
    return undefined;
  // A collar that fell silent soon after its last fix gets the offline alert alone.
  const isConnected = lastSeenAtMs - awaitingFixSinceMs >= WEAK_SIGNAL_TIMEOUT_MS;
  return isConnected ? getSilenceDeadlineMs(state, awaitingFixSinceMs) : undefined;
}

export function checkLostPosition(reduction: Reduction): void {
  const { state, nowMs } = reduction;
  if (state.awaitingFixSinceMs === undefined || !isDue(getLostPositionDeadlineMs(state), nowMs))
    return;
  raiseOfflineAlert(
    reduction,
    'noPosition',
    state.lastFix?.ts ?? formatTimestamp(state.awaitingFixSinceMs),
  );
  state.awaitingFixSinceMs = undefined;
}
