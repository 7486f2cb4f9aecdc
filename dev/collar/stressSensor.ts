import type { DogMotion } from './dog/dog';
import type { StressReading } from './firmware/dangerDetector';

const RESTING_HEART_RATE_BPM = 80;
const EXERTION_BPM_PER_MPS = 9;
const FEAR_BPM = 60;
/** The share of the remaining difference by which the heart rate changes in one second. */
const RESPONSE_FACTOR = 0.7;

type StressSensor = { measureStress: (motion: DogMotion) => StressReading };

export function createStressSensor(): StressSensor {
  let heartRateBpm = RESTING_HEART_RATE_BPM;
  return {
    measureStress({ speedMps, behavior }) {
      const isFleeing = behavior === 'fleeing';
      const targetBpm =
        RESTING_HEART_RATE_BPM + speedMps * EXERTION_BPM_PER_MPS + (isFleeing ? FEAR_BPM : 0);
      heartRateBpm += (targetBpm - heartRateBpm) * RESPONSE_FACTOR;
      return { heartRateBpm: Math.round(heartRateBpm), motionStress: isFleeing };
    },
  };
}
