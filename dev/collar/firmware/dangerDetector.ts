import { MINUTE_MS } from '@roamwell/domain/time';

const MIN_SPRINT_SPEED_MPS = 6.5;
const MIN_STRESS_HEART_RATE_BPM = 200;
/** One sample can be a sensor error. */
const CONFIRMATION_SAMPLE_COUNT = 2;
/** A sprint that resumes sooner than this is the same event. */
const REARM_DELAY_MS = 30_000;
/** A sprint that continues is reported again, so that Danger cannot expire during it. */
const RENEWAL_INTERVAL_MS = 5 * MINUTE_MS;

export type StressReading = { heartRateBpm: number; motionStress: boolean };

/** `suspected` is a stressed sprint that is not confirmed yet, or already reported. */
type DangerVerdict = 'none' | 'suspected' | 'detected';
type DangerDetector = {
  evaluateSample: (speedMps: number, stress: StressReading, nowMs: number) => DangerVerdict;
  /** False while another stressed sprint would continue the previous one. */
  isRearmed: (nowMs: number) => boolean;
};

/** Expects one sample a second. */
export function createDangerDetector(): DangerDetector {
  let matchCount = 0;
  let lastMatchMs = -Infinity;
  let lastEventMs = -Infinity;
  const isRearmed = (nowMs: number): boolean => nowMs - lastMatchMs >= REARM_DELAY_MS;
  return {
    isRearmed,
    evaluateSample(speedMps, { heartRateBpm, motionStress }, nowMs) {
      const isStressed = motionStress || heartRateBpm >= MIN_STRESS_HEART_RATE_BPM;
      matchCount = speedMps >= MIN_SPRINT_SPEED_MPS && isStressed ? matchCount + 1 : 0;
      if (matchCount === 0) return 'none';
      if (isRearmed(nowMs)) lastEventMs = -Infinity;
      lastMatchMs = nowMs;
      if (matchCount < CONFIRMATION_SAMPLE_COUNT || nowMs - lastEventMs < RENEWAL_INTERVAL_MS)
        return 'suspected';
      lastEventMs = nowMs;
      return 'detected';
    },
  };
}
