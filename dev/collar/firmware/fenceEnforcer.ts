import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import type { FenceFeedback } from '@roamwell/contracts/feedback';
import { containsPosition } from '@roamwell/domain/geometry';
import { getActiveFences, isUsableFix, type ZoneFence } from '@roamwell/domain/zones';

import { computeClearanceM } from '../clearance';
import { createFeedbackLimiter, MAX_READING_GAP_MS, type PulseHistory } from './feedbackLimiter';

const WARNING_DISTANCE_M = 3;

export type FenceEnforcer = {
  setFences: (fences: ZoneFence[]) => void;
  disarmFences: () => void;
  isToneOnly: (nowMs: number) => boolean;
  /** Returns the feedback to give for `fix`. A null `setting` means that feedback is suppressed. */
  evaluateFix: (fix: ReportedFix, setting: FenceFeedback | null) => FenceFeedback | null;
};

/** Rules 1 to 5 of docs/collar-protocol.md. */
export function createFenceEnforcer(pulseHistory: PulseHistory): FenceEnforcer {
  const limiter = createFeedbackLimiter(pulseHistory);
  let safeFences: ZoneFence[] = [];
  let restrictedFences: ZoneFence[] = [];
  // Safe fences form a union, so they arm together.
  let isSafeAreaArmed = false;
  let armedRestrictedFences = new Set<ZoneFence>();
  let previousFix: ReportedFix | null = null;

  function disarmFences(): void {
    isSafeAreaArmed = false;
    armedRestrictedFences.clear();
    limiter.resetWarning();
  }

  function armFences(fix: ReportedFix): void {
    isSafeAreaArmed ||= safeFences.some(({ prepared }) => containsPosition(prepared, fix));
    for (const fence of restrictedFences) {
      if (!containsPosition(fence.prepared, fix)) armedRestrictedFences.add(fence);
    }
  }

  function trackInsideTime(fix: ReportedFix, nowMs: number): void {
    const containsFix = ({ prepared }: ZoneFence): boolean => containsPosition(prepared, fix);
    const isInside = safeFences.some(containsFix) && !restrictedFences.some(containsFix);
    limiter.trackSide(isInside, nowMs);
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
      limiter.resetWarning();
      return null;
    }
    if (clearanceM < 0 && nowMs - Date.parse(previousFix.ts) > MAX_READING_GAP_MS) {
      disarmFences();
      return null;
    }
    // A resting dog's position changes only through GPS drift.
    if (fix.activityState === 'rest') return null;
    if (clearanceM >= computeClearanceM(armedFences, previousFix)) return null;

    return limiter.selectFeedback(setting, -clearanceM > fix.accuracyM, nowMs);
  }

  return {
    disarmFences,
    isToneOnly: limiter.isToneOnly,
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
