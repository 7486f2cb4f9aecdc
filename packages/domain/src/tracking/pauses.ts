import type { DogState, Reduction } from './dogState';
import { isDue } from './timestamps';
import { isPastEvent, raiseZoneAlert } from './zoneAlerts';

/** Bounds the state of a silent collar. Forgetting a pause can add an alert and never loses one. */
const MAX_ENDED_PAUSE_COUNT = 16;

/** A past event is judged by the pause in force at its time; a live one also by the current pause. */
export function isPausedAt({ state, nowMs }: Reduction, timeMs: number): boolean {
  const { pause, endedPauses = [] } = state;
  if (pause && (timeMs >= pause.startMs || !isPastEvent(timeMs, nowMs))) return true;
  return endedPauses.some(([startMs, endMs]) => timeMs >= startMs && timeMs < endMs);
}

export function getPauseDeadlineMs(state: DogState): number | undefined {
  return state.pause?.untilMs;
}

/** A pause that ends with the dog Outside or Restricted raises one alert, without deduplication. */
export function endPause(reduction: Reduction): void {
  const { state, nowMs } = reduction;
  if (!state.pause) return;
  const endMs = Math.min(nowMs, state.pause.untilMs);
  state.endedPauses = [
    ...(state.endedPauses ?? []).slice(1 - MAX_ENDED_PAUSE_COUNT),
    [state.pause.startMs, endMs],
  ];
  state.pause = undefined;
  raiseZoneAlert(reduction, 'pauseEnded', endMs);
}

export function expirePause(reduction: Reduction, timeMs = reduction.nowMs): void {
  if (isDue(getPauseDeadlineMs(reduction.state), timeMs)) endPause(reduction);
}

/** A pause that starts during another one replaces its end. */
export function startPause(reduction: Reduction, untilMs: number, userId: string): void {
  const { state, nowMs } = reduction;
  expirePause(reduction);
  const { pause } = state;
  if (untilMs <= nowMs || (pause?.untilMs === untilMs && pause.userId === userId)) return;
  state.pause = { startMs: pause?.startMs ?? nowMs, untilMs, userId };
}

/** No fix older than the latest one changes state, so a pause that ended before it is obsolete. */
export function pruneEndedPauses(state: DogState, latestFixTimeMs: number): void {
  if (!state.endedPauses) return;
  const endedPauses = state.endedPauses.filter(([, endMs]) => endMs > latestFixTimeMs);
  state.endedPauses = endedPauses.length > 0 ? endedPauses : undefined;
}
