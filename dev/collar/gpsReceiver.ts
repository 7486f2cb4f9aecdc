import type { ReportedFix } from '@roamwell/contracts/collarMessages';
import { offsetPosition } from '@roamwell/domain/geometry';
import { clampValue } from '@roamwell/domain/math';

import type { DogMotion } from './dog/dog';
import type { Random } from './random';

/** Per 1 s sample. Receiver error is autocorrelated: it drifts over about a minute. */
const ERROR_CORRELATION = 0.985;
const ERROR_DEVIATION_M = 1.2;
const MAX_DEVIATION_COUNT = 2.5;
const MEAN_ACCURACY_M = 4;
const ACCURACY_DEVIATION_M = 0.5;
/** Keeps every weak fix above the 25 m limit of a usable one. */
const WEAK_SIGNAL_FACTOR = 11;

type GpsReceiver = { measureFix: (motion: DogMotion, now: Date, isWeak: boolean) => ReportedFix };

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

export function createGpsReceiver(random: Random): GpsReceiver {
  // First-order Gauss-Markov processes of unit variance: east error, north error, accuracy.
  let noise = [0, 0, 0];

  function advanceNoise(value: number): number {
    const nextValue =
      value * ERROR_CORRELATION + random.sampleNormal(Math.sqrt(1 - ERROR_CORRELATION ** 2));
    return clampValue(nextValue, -MAX_DEVIATION_COUNT, MAX_DEVIATION_COUNT);
  }

  return {
    measureFix({ position, speedMps, activityState }, now, isWeak) {
      noise = noise.map(advanceNoise);
      const [eastNoise, northNoise, accuracyNoise] = noise;
      const factor = isWeak ? WEAK_SIGNAL_FACTOR : 1;
      const deviationM = ERROR_DEVIATION_M * factor;
      const measured = offsetPosition(position, eastNoise * deviationM, northNoise * deviationM);
      const accuracyM = (MEAN_ACCURACY_M + accuracyNoise * ACCURACY_DEVIATION_M) * factor;
      return {
        ts: now.toISOString(),
        lat: roundToDecimals(measured.lat, 7),
        lng: roundToDecimals(measured.lng, 7),
        accuracyM: roundToDecimals(accuracyM, 1),
        speedMps: roundToDecimals(Math.abs(speedMps + random.sampleNormal(0.05)), 1),
        activityState,
      };
    },
  };
}
