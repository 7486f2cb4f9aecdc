import {
  classifyPosition,
  getActiveFences,
  isDrift,
  isMarginalFix,
  type ZoneClassification,
} from '../zones';
import type { Reduction, UsableFix, ZoneAlertCause } from './dogState';
import { isPausedAt } from './pauses';
import { evaluatePendingAlert } from './pendingAlerts';
import { confirmReturn, recordReturn } from './returns';

/** Returns whether the zone changed. Outside with no Safe fence is a zone of its own. */
function enterZone(
  reduction: Reduction,
  { zoneState, hasSafeFence, fence }: ZoneClassification,
  cause: ZoneAlertCause,
  timeMs: number,
): boolean {
  const { state } = reduction;
  const previousZoneState = state.zoneState;
  if (zoneState !== 'outside') state.fenceName = fence?.name;
  if (zoneState === previousZoneState && hasSafeFence === state.hasSafeFence) return false;

  // After a gap in the track, the nearest Safe fence need not be the one that the dog was in.
  if (previousZoneState !== 'inside') state.fenceName = fence?.name;
  state.zoneState = zoneState;
  state.hasSafeFence = hasSafeFence;
  state.pendingAlert = undefined;
  state.returnedAtMs = undefined;
  if (zoneState === 'inside') recordReturn(reduction, timeMs);
  else if (hasSafeFence && previousZoneState !== 'unknown')
    state.pendingAlert = { cause: isPausedAt(reduction, timeMs) ? 'pauseEnded' : cause };
  return true;
}

/** One usable fix changes the zone at once, unless it is drift. The first one raises no alert. */
export function applyUsableFix(reduction: Reduction, fix: UsableFix): void {
  const { state, fences } = reduction;
  const classification = classifyPosition(fences, fix);
  if (
    classification.zoneState !== state.zoneState &&
    isDrift(fix, state.usableFix, classification)
  ) {
    state.usableFix = { ...fix, isDrift: true };
    return;
  }
  state.usableFix = fix;
  enterZone(reduction, classification, 'movement', fix.timeMs);
  confirmReturn(state, fix, classification.boundaryDistanceM);
  evaluatePendingAlert(reduction, fix.timeMs, isMarginalFix(fix, classification));
}

/** Re-evaluates the last usable fix against the current fences. */
export function applyFenceChange(reduction: Reduction): void {
  const { state, fences, nowMs } = reduction;
  const fix = state.usableFix;
  if (!fix) {
    state.hasSafeFence = getActiveFences(fences).some(({ type }) => type === 'safe');
    return;
  }
  const classification = classifyPosition(fences, fix);
  const isMarginal = isMarginalFix(fix, classification);
  // An unrelated edit must not turn ignored drift into an alert.
  if (fix.isDrift && isMarginal) return;
  if (fix.isDrift) state.usableFix = { ...fix, isDrift: undefined };
  if (enterZone(reduction, classification, 'fenceChanged', nowMs))
    evaluatePendingAlert(reduction, nowMs, isMarginal);
}
