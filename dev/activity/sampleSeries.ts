import type { ActivitySample } from '@roamwell/contracts/healthActivity';
import {
  createSeries,
  getEpochMinute,
  getRequiredRange,
  getStateCode,
  type LocalDay,
  type MinuteSeries,
} from '@roamwell/domain/health';

/** Samples outside `days` are left out, since a typed array ignores an index that is out of range. */
export function createSampleSeries(days: LocalDay[], samples: ActivitySample[]): MinuteSeries {
  const series = createSeries(getRequiredRange(days));
  for (const { minuteTs, state, steps } of samples) {
    const index = getEpochMinute(Date.parse(minuteTs)) - series.startMinute;
    series.states[index] = getStateCode(state);
    series.steps[index] = steps;
  }
  return series;
}
