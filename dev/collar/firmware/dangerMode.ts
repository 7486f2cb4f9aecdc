import type { ReportedFix, UplinkOf } from '@roamwell/contracts/collarMessages';
import { DANGER_DURATION_MS } from '@roamwell/domain/danger';
import { classifyPosition, getActiveFences, isUsableFix } from '@roamwell/domain/zones';

import type { StoredConfig } from './config';
import { createDangerDetector, type StressReading } from './dangerDetector';

type DangerMode = {
  isActive: (nowMs: number) => boolean;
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

  function isActive(nowMs: number): boolean {
    return danger !== null && nowMs < danger.endsAtMs;
  }

  function isAwaitingReturn({ fences }: StoredConfig): boolean {
    return danger !== null && getActiveFences(fences).length > 0;
  }

  return {
    isActive,
    isAwaitingReturn,
    resumeFeedback(resumedEventId) {
      if (danger?.eventId === resumedEventId) danger.endsAtMs = -Infinity;
    },
    evaluateFix(fix, stress, config) {
      const { fences, dangerModeEnabled } = config;
      const { ts, lat, lng, speedMps } = fix;
      const nowMs = Date.parse(ts);
      const isUsable = isUsableFix(fix);
      const canReturn = danger !== null && !isActive(nowMs) && isUsable;
      if (canReturn && classifyPosition(fences, fix).zoneState === 'inside') danger = null;

      const verdict = detector.evaluateSample(speedMps, stress, nowMs);
      // A dog that starts near a boundary can cross it before the event is confirmed.
      const isToneOnly =
        isActive(nowMs) || isAwaitingReturn(config) || (dangerModeEnabled && verdict !== 'none');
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
