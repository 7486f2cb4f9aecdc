import type { DogState, Reduction, UsableFix } from './dogState';
import { formatTimestamp } from './timestamps';

const MAX_CONFIRMATION_DEPTH_M = 10;
const CONFIRMATION_DURATION_MS = 60_000;

/** Applies a transition to Inside. */
export function recordReturn({ state, effects }: Reduction, timeMs: number): void {
  if (Object.values(state.zoneAlerts ?? {}).some(({ isReturnConfirmed }) => !isReturnConfirmed))
    state.returnedAtMs = timeMs;
  if (state.openAlertAtMs === undefined) return;
  // A buffered fix can precede an alert that was stamped with the server's time.
  effects.push({
    type: 'returned',
    returnedAt: formatTimestamp(Math.max(timeMs, state.openAlertAtMs)),
  });
  state.openAlertAtMs = undefined;
}

/** Once the dog is clearly back, by depth or by duration, a marginal transition alerts again. */
export function confirmReturn(state: DogState, fix: UsableFix, boundaryDistanceM: number): void {
  if (state.returnedAtMs === undefined) return;
  const isConfirmed =
    boundaryDistanceM > Math.min(fix.accuracyM, MAX_CONFIRMATION_DEPTH_M) ||
    fix.timeMs - state.returnedAtMs >= CONFIRMATION_DURATION_MS;
  if (!isConfirmed) return;
  state.returnedAtMs = undefined;
  state.zoneAlerts = Object.fromEntries(
    Object.entries(state.zoneAlerts ?? {}).map(([kind, { timeMs }]) => [
      kind,
      { timeMs, isReturnConfirmed: true },
    ]),
  );
}
