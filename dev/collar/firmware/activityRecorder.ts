import type { ActivitySample } from '@roamwell/contracts/healthActivity';
import type { ActivityState } from '@roamwell/contracts/tracking';
import { formatEpochMinute, getEpochMinute } from '@roamwell/domain/health';

export const STEPS_PER_MINUTE: Record<ActivityState, number> = {
  rest: 0,
  walk: 70,
  run: 160,
  jump: 40,
};
/** At one reading a second, a minute counts when the collar was worn for half of it. */
const MIN_READING_COUNT = 30;

type ActivityRecorder = {
  /** `state` is null off the dog. The first reading of a minute returns the one that ended. */
  recordReading: (state: ActivityState | null, nowMs: number) => ActivitySample | null;
};

function buildSample(minute: number, readings: ActivityState[]): ActivitySample | null {
  if (readings.length < MIN_READING_COUNT) return null;
  const countReadings = (state: ActivityState): number =>
    readings.filter((reading) => reading === state).length;
  const [state] = [...new Set(readings)].sort(
    (first, second) => countReadings(second) - countReadings(first),
  );
  const steps = readings.reduce((sum, reading) => sum + STEPS_PER_MINUTE[reading] / 60, 0);
  return { minuteTs: formatEpochMinute(minute), state, steps: Math.round(steps) };
}

export function createActivityRecorder(): ActivityRecorder {
  let currentMinute = 0;
  const readings: ActivityState[] = [];
  return {
    recordReading(state, nowMs) {
      const minute = getEpochMinute(nowMs);
      const sample =
        minute === currentMinute ? null : buildSample(currentMinute, readings.splice(0));
      currentMinute = minute;
      if (state) readings.push(state);
      return sample;
    },
  };
}
