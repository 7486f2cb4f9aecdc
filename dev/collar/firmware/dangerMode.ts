import type { ReportedFix, UplinkOf } from '@roamwell/contracts/collarMessages';
import { DANGER_DURATION_MS } from '@roamwell/domain/danger';
import { classifyPosition, getActiveFences, isUsableFix } from '@roamwell/domain/zones';

import type { StoredConfig } from './config';
import { createDangerDetector, type StressReading } from './dangerDetector';

type DangerMode = {
  isActive: (nowMs: number) => boolean;
  /** True during Danger, and during a stressed sprint before its event or after Resume. */
  isStaticBlocked: (nowMs: number) => boolean;
  /** True from the event until the dog is Inside after Danger, unless there is no fence. */
  isAwaitingReturn: (config: StoredConfig) => boolean;
  resumeFeedback: (resumedEventId: string | null) => void;
  evaluateFix: (
    fix: ReportedFix,
    stress: StressReading,
    config: StoredConfig,
  ) => { event: UplinkOf<'danger'> | null; isToneOnly: boolean };
};

/** The section "Danger mode" of docs/collar-protocol.md. */
export function createDangerMode(createEventId: () => string): DangerMode {
  const detector = createDangerDetector();
  /** Kept after `endsAtMs`, until a usable fix is Inside. */
  let danger: { eventId: string; endsAtMs: number } | null = null;
  let isFleeing = false;

  function isActive(nowMs: number): boolean {
    return danger !== null && nowMs < danger.endsAtMs;
  }

  function isAwaitingReturn({ fences }: StoredConfig): boolean {
    return danger !== null && getActiveFences(fences).length > 0;
  }

  return {
    isActive,
    isAwaitingReturn,
    isStaticBlocked: (nowMs) => isFleeing || isActive(nowMs),
    resumeFeedback(resumedEventId) {
      if (danger?.eventId === resumedEventId) danger.endsAtMs = -Infinity;
    },
    evaluateFix(fix, stress, config) {
      const { fences, dangerModeEnabled } = config;
      const { ts, lat, lng, speedMps } = fix;
      const nowMs = Date.parse(ts);
      const isUsable = isUsableFix(fix);
      const verdict = detector.evaluateSample(speedMps, stress, nowMs);
      isFleeing = dangerModeEnabled && verdict !== 'none';
      // Until the detector rearms, a second sprint raises no event that would lower feedback again.
      const canReturn =
        danger !== null && !isActive(nowMs) && detector.isRearmed(nowMs) && isUsable;
      if (canReturn && classifyPosition(fences, fix).zoneState === 'inside') danger = null;

      // A dog that starts near a boundary can cross it before the event is confirmed.
      const isToneOnly = isActive(nowMs) || isAwaitingReturn(config) || isFleeing;
      if (verdict !== 'detected') return { event: null, isToneOnly };

      const eventId = createEventId();
      if (dangerModeEnabled) danger = { eventId, endsAtMs: nowMs + DANGER_DURATION_MS };
      const readings = { ts, speedMps, ...stress, ...(isUsable && { lat, lng }) };
      return {
        event: { type: 'danger', eventId, ...readings, feedbackLowered: dangerModeEnabled },
        isToneOnly,
      };
    },
  };
}
