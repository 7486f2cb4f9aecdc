import type { FenceFeedback } from '@roamwell/contracts/feedback';

/** After a longer gap between readings, the time of a crossing and the direction are unknown. */
export const MAX_READING_GAP_MS = 10_000;
const TONE_INTERVAL_MS = 5000;
/** A dog cannot connect a pulse with an older tone. */
const MAX_WARNING_AGE_MS = 10_000;
const PULSE_INTERVAL_MS = 2000;
const MAX_BURST_PULSE_COUNT = 3;
const MAX_BURST_DURATION_MS = 10_000;
const BURST_RESET_MS = 60_000;

/** A collar's latest pulses, oldest first. Its limiters share one, so that bursts cannot add up. */
export type PulseHistory = { timesMs: number[] };

export type FeedbackLimiter = {
  /** The next approach starts with a tone again. */
  resetWarning: () => void;
  trackSide: (isPermitted: boolean, nowMs: number) => void;
  isToneOnly: (nowMs: number) => boolean;
  /** Call it only while the dog moves the wrong way. It records the feedback that it returns. */
  selectFeedback: (
    setting: FenceFeedback,
    isPastBoundary: boolean,
    nowMs: number,
  ) => FenceFeedback | null;
};

/** The tone before a pulse, the spacing of both, and rule 4 of docs/collar-protocol.md. */
export function createFeedbackLimiter(history: PulseHistory): FeedbackLimiter {
  let permittedSinceMs: number | null = null;
  /** Null until the current approach to a boundary has had its warning. */
  let lastToneMs: number | null = null;
  /** The first pulse at this boundary since the last reset, or Infinity. */
  let burstStartMs = Infinity;

  function isToneOnly(nowMs: number): boolean {
    const recentTimesMs = history.timesMs.filter((timeMs) => nowMs - timeMs < BURST_RESET_MS);
    return (
      recentTimesMs.length >= MAX_BURST_PULSE_COUNT ||
      nowMs - Math.min(burstStartMs, ...recentTimesMs) >= MAX_BURST_DURATION_MS
    );
  }

  return {
    isToneOnly,
    resetWarning() {
      lastToneMs = null;
    },
    trackSide(isPermitted, nowMs) {
      permittedSinceMs = isPermitted ? (permittedSinceMs ?? nowMs) : null;
      if (permittedSinceMs !== null && nowMs - permittedSinceMs >= BURST_RESET_MS)
        burstStartMs = Infinity;
    },
    selectFeedback(setting, isPastBoundary, nowMs) {
      const toneAgeMs = nowMs - (lastToneMs ?? -Infinity);
      if (
        setting.kind !== 'tone' &&
        toneAgeMs <= MAX_WARNING_AGE_MS &&
        isPastBoundary &&
        !isToneOnly(nowMs)
      ) {
        if (nowMs - (history.timesMs.at(-1) ?? -Infinity) < PULSE_INTERVAL_MS) return null;
        history.timesMs = [...history.timesMs, nowMs].slice(-MAX_BURST_PULSE_COUNT);
        burstStartMs = Math.min(burstStartMs, nowMs);
        return setting;
      }
      if (toneAgeMs < TONE_INTERVAL_MS) return null;
      lastToneMs = nowMs;
      return { kind: 'tone' };
    },
  };
}
