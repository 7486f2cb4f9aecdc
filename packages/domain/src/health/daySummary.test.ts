import { createSampleSeries } from '@roamwell/dev/activity/sampleSeries';
import { describe, expect, it } from 'vitest';

import { MINUTE_MS } from '../time';
import { compareWithUsualDay, computeUsualSoFar, createLocalDay, summarizeDay } from './index';

/** `runs` are consecutive `[state, minuteCount]` pairs. A null state is a gap. */
function createSamples(startTs, runs) {
  return runs
    .flatMap(([state, minuteCount]) => Array(minuteCount).fill(state))
    .map((state, index) => ({
      minuteTs: new Date(Date.parse(startTs) + index * MINUTE_MS).toISOString(),
      state,
      steps: 0,
    }))
    .filter(({ state }) => state);
}

/** The runs start at 22:00 before the summarized day. */
function summarizeRuns(runs, nowMs = Infinity) {
  const day = createLocalDay('2026-06-02', 'Asia/Kathmandu');
  const samples = createSamples('2026-06-01T22:00+05:45', runs);
  return summarizeDay(createSampleSeries([day], samples), day, nowMs);
}

describe('summarizeDay', () => {
  it('splits rest at 06:00 and 22:00 local time', () => {
    expect(summarizeRuns([['rest', 1560]])).toMatchObject({
      nightRestMinutes: 480,
      dayRestMinutes: 960,
    });
  });

  it('is not valid until the day has ended', () => {
    const endMs = Date.parse('2026-06-03T00:00+05:45');
    expect(summarizeRuns([['rest', 1000]], endMs - 1).isValid).toBe(false);
    expect(summarizeRuns([['rest', 1000]], endMs).isValid).toBe(true);
  });

  it('follows a rest stretch across midnight and ends it at a gap', () => {
    expect(
      summarizeRuns([
        ['rest', 300],
        [null, 1],
        ['rest', 250],
      ]).longestRestMinutes,
    ).toBe(300);
  });

  it('ignores a rest stretch that ended before midnight', () => {
    expect(
      summarizeRuns([
        ['rest', 120],
        ['walk', 5],
        ['rest', 30],
      ]).longestRestMinutes,
    ).toBe(30);
  });

  it('counts only activity with rest on both sides as a night interruption', () => {
    const states = ['walk', 'rest', 'walk', 'run', 'rest', null, 'walk', 'rest', 'jump', 'rest'];
    const runs = [...states.map((state) => [state, 45]), ['walk', 60], ['rest', 60]];
    expect(summarizeRuns(runs).nightInterruptionCount).toBe(2);
  });

  it('has no interruption count when under half of the night has samples', () => {
    expect(summarizeRuns([['rest', 239]]).nightInterruptionCount).toBeNull();
    expect(summarizeRuns([['rest', 240]]).nightInterruptionCount).toBe(0);
  });
});

describe('the usual day', () => {
  it('is cut at the same wall-clock time on a 25-hour day', () => {
    const days = ['2026-10-24', '2026-10-25'].map((date) => createLocalDay(date, 'Europe/Berlin'));
    const series = createSampleSeries(
      days,
      createSamples('2026-10-24T00:00+02:00', [['walk', 2940]]),
    );
    const nowMs = Date.parse('2026-10-29T10:00+01:00');
    expect(computeUsualSoFar(series, days, 'Europe/Berlin', nowMs).walkMinutes).toBe(
      (600 + 660) / 2,
    );
  });

  it.each([
    [125, 100, 600, 'usual'],
    [126, 100, 600, 'moreActive'],
    [75, 100, 600, 'usual'],
    [74, 100, 600, 'lessActive'],
    [5, 20, 600, 'usual'],
    [4, 20, 600, 'lessActive'],
    [10, 100, 480, 'lessActive'],
    [10, 100, 479, 'insufficientData'],
    [20, 20, 60, 'usual'],
    [20, 20, 59, 'insufficientData'],
  ])(
    'rates %i active minutes against %i, worn %i of 600, as %s',
    (activeMinutes, usualMinutes, wearMinutes, expected) => {
      const usualSoFar = { activeMinutes: usualMinutes, wearMinutes: 600 };
      expect(compareWithUsualDay({ activeMinutes, wearMinutes }, usualSoFar)).toBe(expected);
    },
  );
});
