import type { ActivityTotals, TimelineSegment } from '@roamwell/contracts/healthActivity';
import type { ActivityState } from '@roamwell/contracts/tracking';

import { formatEpochMinute, type MinuteRange } from './calendar';

/** The index is the state's code. Codes are stored, so the order must not change. */
const STATES_BY_CODE = [null, 'rest', 'walk', 'run', 'jump'] as const;
export const GAP_CODE = 0;
export const REST_CODE = 1;

/** One state code and step count per minute from `startMinute`. It covers every range queried. */
export type MinuteSeries = { startMinute: number; states: Uint8Array; steps: Uint16Array };

export function getStateCode(state: ActivityState): number {
  return STATES_BY_CODE.indexOf(state);
}

export function createSeries({ startMinute, endMinute }: MinuteRange): MinuteSeries {
  const length = endMinute - startMinute;
  return { startMinute, states: new Uint8Array(length), steps: new Uint16Array(length) };
}

/** Returns a view that shares memory with `series`. */
export function sliceSeries(series: MinuteSeries, range: MinuteRange): MinuteSeries {
  const startIndex = range.startMinute - series.startMinute;
  const endIndex = range.endMinute - series.startMinute;
  if (startIndex < 0 || endIndex > series.states.length) {
    throw new RangeError(`range ${range.startMinute}..${range.endMinute} is outside series`);
  }
  return {
    startMinute: range.startMinute,
    states: series.states.subarray(startIndex, endIndex),
    steps: series.steps.subarray(startIndex, endIndex),
  };
}

export function computeTotals(series: MinuteSeries, range: MinuteRange): ActivityTotals {
  const { states, steps } = sliceSeries(series, range);
  const minuteCounts = STATES_BY_CODE.map(() => 0);
  let restMinutes = 0;
  let stepCount = 0;
  for (let index = 0; index < states.length; index++) {
    // Most minutes are rest, and a local counter is faster than an array element.
    if (states[index] === REST_CODE) restMinutes++;
    else minuteCounts[states[index]]++;
    stepCount += steps[index];
  }
  const [, , walkMinutes, runMinutes, jumpMinutes] = minuteCounts;
  const activeMinutes = walkMinutes + runMinutes + jumpMinutes;
  return {
    runMinutes,
    walkMinutes,
    jumpMinutes,
    restMinutes,
    activeMinutes,
    wearMinutes: activeMinutes + restMinutes,
    steps: stepCount,
  };
}

export function buildTimeline(series: MinuteSeries, range: MinuteRange): TimelineSegment[] {
  if (range.endMinute <= range.startMinute) return [];
  const { states } = sliceSeries(series, range);
  const segments: TimelineSegment[] = [];
  for (let index = 1, startIndex = 0; index <= states.length; index++) {
    if (states[index] === states[startIndex]) continue;
    segments.push({
      startTs: formatEpochMinute(range.startMinute + startIndex),
      durationMinutes: index - startIndex,
      state: STATES_BY_CODE[states[startIndex]],
    });
    startIndex = index;
  }
  return segments;
}
