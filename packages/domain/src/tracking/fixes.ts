import type { ReportedFix } from '@roamwell/contracts/collarMessages';

import type { FixZone } from '../danger';
import { isUsableFix } from '../zones';
import type { DogState, Reduction, TrackedFix } from './dogState';
import { expirePause, pruneEndedPauses } from './pauses';
import { formatTimestamp, isPlausibleTimestamp } from './timestamps';
import { applyUsableFix } from './zoneTransitions';

/** Receivers report (0, 0) when they have no position. */
export function isStorableFix(
  fix: Pick<ReportedFix, 'ts' | 'lat' | 'lng'>,
  nowMs: number,
): boolean {
  return (fix.lat !== 0 || fix.lng !== 0) && isPlausibleTimestamp(Date.parse(fix.ts), nowMs);
}

/** Only a fix newer than the latest one moves the pin or changes state. */
export function applyFix(reduction: Reduction, fix: TrackedFix): void {
  const { state, nowMs } = reduction;
  if (!isStorableFix(fix, nowMs)) return;
  const timeMs = Date.parse(fix.ts);
  if (state.lastFix && timeMs <= Date.parse(state.lastFix.ts)) return;

  const { id, collarId, lat, lng, accuracyM, speedMps } = fix;
  const activityState = fix.activityState ?? undefined;
  state.lastFix = { id, collarId, ts: formatTimestamp(timeMs), lat, lng, accuracyM, speedMps };
  state.activityState = activityState ?? state.activityState;
  state.awaitingFixSinceMs = nowMs;

  // A fix can arrive between the end of a pause and the next tick.
  expirePause(reduction, Math.min(timeMs, nowMs));
  pruneEndedPauses(state, timeMs);
  if (isUsableFix(fix)) applyUsableFix(reduction, { timeMs, lat, lng, accuracyM, activityState });
}

/** Returns what the fix at `timeMs` did to the zone, given the states before and after it. */
export function getFixZone(previous: DogState, state: DogState, timeMs: number): Partial<FixZone> {
  const { zoneState, hasSafeFence, usableFix } = state;
  if (usableFix?.timeMs !== timeMs || !hasSafeFence || zoneState === 'unknown') return {};
  const isCrossing = previous.zoneState !== zoneState && previous.zoneState !== 'unknown';
  return { zoneState, crossedFenceName: isCrossing ? state.fenceName : undefined };
}
