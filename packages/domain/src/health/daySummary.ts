import type { ActivityBucket, DaySummary } from '@roamwell/contracts/healthActivity';

import { formatEpochMinute, getEpochMinute, type LocalDay, type MinuteRange } from './calendar';
import { computeTotals, GAP_CODE, type MinuteSeries, REST_CODE, sliceSeries } from './series';

export const MIN_VALID_DAY_SAMPLES = 600;
const MIN_NIGHT_WEAR_FRACTION = 0.5;
/** How far before midnight a rest stretch is followed back. It covers the start of the night. */
const LOOKBACK_MINUTES = 6 * 60;

/** Returns the minutes that `summarizeDay` reads for the consecutive `days`. */
export function getRequiredRange(days: LocalDay[]): MinuteRange {
  return {
    startMinute: days[0].startMinute - LOOKBACK_MINUTES,
    endMinute: days[days.length - 1].endMinute,
  };
}

function computeLongestRest(series: MinuteSeries, day: LocalDay): number {
  const { states } = sliceSeries(series, getRequiredRange([day]));
  let longestMinutes = 0;
  for (let index = 0, stretchMinutes = 0; index < states.length; index++) {
    stretchMinutes = states[index] === REST_CODE ? stretchMinutes + 1 : 0;
    if (stretchMinutes > longestMinutes && index >= LOOKBACK_MINUTES) {
      longestMinutes = stretchMinutes;
    }
  }
  return longestMinutes;
}

/** An interruption is a run of active minutes with a rest minute directly on each side. */
function countNightInterruptions(series: MinuteSeries, day: LocalDay): number | null {
  const night = { startMinute: day.previousNightStartMinute, endMinute: day.nightEndMinute };
  const { states } = sliceSeries(series, night);
  let interruptionCount = 0;
  let wearMinutes = 0;
  let hasRested = false;
  for (let index = 0; index < states.length; index++) {
    if (states[index] === GAP_CODE) {
      hasRested = false;
      continue;
    }
    wearMinutes++;
    if (states[index] !== REST_CODE) continue;
    if (hasRested && states[index - 1] !== REST_CODE) interruptionCount++;
    hasRested = true;
  }
  return wearMinutes >= states.length * MIN_NIGHT_WEAR_FRACTION ? interruptionCount : null;
}

export function buildBucket(series: MinuteSeries, range: MinuteRange): ActivityBucket {
  return {
    startTs: formatEpochMinute(range.startMinute),
    endTs: formatEpochMinute(range.endMinute),
    ...computeTotals(series, range),
  };
}

export function summarizeDay(series: MinuteSeries, day: LocalDay, nowMs: number): DaySummary {
  const bucket = buildBucket(series, day);
  const nightRestMinutes =
    computeTotals(series, { startMinute: day.startMinute, endMinute: day.nightEndMinute })
      .restMinutes +
    computeTotals(series, { startMinute: day.nightStartMinute, endMinute: day.endMinute })
      .restMinutes;
  return {
    date: day.date,
    isValid: day.endMinute <= getEpochMinute(nowMs) && bucket.wearMinutes >= MIN_VALID_DAY_SAMPLES,
    nightRestMinutes,
    dayRestMinutes: bucket.restMinutes - nightRestMinutes,
    longestRestMinutes: computeLongestRest(series, day),
    nightInterruptionCount: countNightInterruptions(series, day),
    ...bucket,
  };
}
