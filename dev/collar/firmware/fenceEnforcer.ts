import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import type { FenceFeedback } from '@roamwell/contracts/feedback';
import { containsPosition } from '@roamwell/domain/geometry';
import { getActiveFences, isUsableFix, type ZoneFence } from '@roamwell/domain/zones';

import { computeClearanceM } from '../clearance';

const WARNING_DISTANCE_M = 3;
const TONE_INTERVAL_MS = 5000;
/** A dog cannot connect a pulse with an older tone. */
const MAX_WARNING_AGE_MS = 10_000;
/** After a longer gap between usable fixes, the time of a crossing and the direction are unknown. */
const MAX_FIX_GAP_MS = 10_000;
const PULSE_INTERVAL_MS = 2000;
const MAX_BURST_PULSE_COUNT = 3;
const MAX_BURST_DURATION_MS = 10_000;
const BURST_RESET_INSIDE_MS = 60_000;

export type FenceEnforcer = {
  setFences: (fences: ZoneFence[]) => void;
  disarmFences: () => void;
  isToneOnly: (nowMs: number) => boolean;
  /** Returns the feedback to give for `fix`. A null `setting` means that feedback is suppressed. */
  evaluateFix: (fix: ReportedFix, setting: FenceFeedback | null) => FenceFeedback | null;
};

/** Rules 1 to 5 of docs/collar-protocol.md. */
export function createFenceEnforcer(): FenceEnforcer {
  let safeFences: ZoneFence[] = [];
  let restrictedFences: ZoneFence[] = [];
  // Safe fences form a union, so they arm together.
  let isSafeAreaArmed = false;
  let armedRestrictedFences = new Set<ZoneFence>();
  let previousFix: ReportedFix | null = null;
  let insideSinceMs: number | null = null;
  /** Null until the current approach to a boundary has had its warning. */
  let lastToneMs: number | null = null;
  let pulseTimesMs: number[] = [];

  function disarmFences(): void {
    isSafeAreaArmed = false;
    armedRestrictedFences.clear();
    lastToneMs = null;
  }

  function armFences(fix: ReportedFix): void {
    isSafeAreaArmed ||= safeFences.some(({ prepared }) => containsPosition(prepared, fix));
    for (const fence of restrictedFences) {
      if (!containsPosition(fence.prepared, fix)) armedRestrictedFences.add(fence);
    }
  }

  function isToneOnly(nowMs: number): boolean {
    return (
      pulseTimesMs.length >= MAX_BURST_PULSE_COUNT ||
      (pulseTimesMs.length > 0 && nowMs - pulseTimesMs[0] >= MAX_BURST_DURATION_MS)
    );
  }

  function trackInsideTime(fix: ReportedFix, nowMs: number): void {
    const containsFix = ({ prepared }: ZoneFence): boolean => containsPosition(prepared, fix);
    const isInside = safeFences.some(containsFix) && !restrictedFences.some(containsFix);
    insideSinceMs = isInside ? (insideSinceMs ?? nowMs) : null;
    if (insideSinceMs !== null && nowMs - insideSinceMs >= BURST_RESET_INSIDE_MS) pulseTimesMs = [];
  }

  function selectFeedback(
    fix: ReportedFix,
    setting: FenceFeedback,
    nowMs: number,
  ): FenceFeedback | null {
    if (!isSafeAreaArmed || !previousFix) return null;
    const armedFences = [...safeFences, ...armedRestrictedFences];
    const clearanceM = computeClearanceM(armedFences, fix);
    if (clearanceM > WARNING_DISTANCE_M) {
      lastToneMs = null;
      return null;
    }
    if (clearanceM < 0 && nowMs - Date.parse(previousFix.ts) > MAX_FIX_GAP_MS) {
      disarmFences();
      return null;
    }
    // A resting dog's position changes only through GPS drift.
    if (fix.activityState === 'rest') return null;
    if (clearanceM >= computeClearanceM(armedFences, previousFix)) return null;

    const toneAgeMs = nowMs - (lastToneMs ?? -Infinity);
    const isPulseAllowed =
      setting.kind !== 'tone' &&
      toneAgeMs <= MAX_WARNING_AGE_MS &&
      -clearanceM > fix.accuracyM &&
      !isToneOnly(nowMs);
    if (isPulseAllowed) {
      if (nowMs - (pulseTimesMs.at(-1) ?? -Infinity) < PULSE_INTERVAL_MS) return null;
      pulseTimesMs.push(nowMs);
      return setting;
    }
    if (toneAgeMs < TONE_INTERVAL_MS) return null;
    lastToneMs = nowMs;
    return { kind: 'tone' };
  }

  return {
    disarmFences,
    isToneOnly,
    setFences(fences) {
      const activeFences = getActiveFences(fences);
      const previousSafeFences = new Set(safeFences);
      safeFences = activeFences.filter(({ type }) => type === 'safe');
      restrictedFences = activeFences.filter(({ type }) => type === 'restricted');
      armedRestrictedFences = new Set(
        restrictedFences.filter((fence) => armedRestrictedFences.has(fence)),
      );
      const isSameSafeArea =
        safeFences.length === previousSafeFences.size &&
        safeFences.every((fence) => previousSafeFences.has(fence));
      if (!isSameSafeArea) disarmFences();
    },
    evaluateFix(fix, setting) {
      if (!isUsableFix(fix)) return null;
      const nowMs = Date.parse(fix.ts);
      trackInsideTime(fix, nowMs);
      if (!setting) return null;
      const feedback = selectFeedback(fix, setting, nowMs);
      armFences(fix);
      previousFix = fix;
      return feedback;
    },
  };
}
