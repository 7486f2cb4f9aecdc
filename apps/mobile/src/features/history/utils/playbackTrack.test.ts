import type { TrackPoint } from '@roamwell/domain/history';

import { extendTrack } from './extendTrack';
import { buildTrackLines, findIndexAtTime, isPointCurrent } from './playbackTrack';

function createTrack(timesS: number[], stepDeg = 0.0001): TrackPoint[] {
  return timesS.map((timeS, index) => ({ timeMs: timeS * 1000, vertex: [10, index * stepDeg] }));
}

const DAY_TIMES_S = Array.from({ length: 86_400 }, (_, index) => index);

test('finds the last point at or before a time in a whole day of fixes', () => {
  const track = createTrack(DAY_TIMES_S);
  const indexes = [-1, 0, 999, 43_200_000, Infinity].map((timeMs) =>
    findIndexAtTime(track, timeMs),
  );
  expect(indexes).toEqual([-1, 0, 0, 43_200, 86_399]);
});

test('joins adjacent chunks, and ends at the last point', () => {
  const track = createTrack(DAY_TIMES_S.slice(0, 507));
  const [firstLine, secondLine] = buildTrackLines(track);
  expect(secondLine[0]).toBe(firstLine.at(-1));
  expect(secondLine.at(-1)).toBe(track[506].vertex);
});

test('reduces a resting dog to the endpoints of its line', () => {
  expect(buildTrackLines(createTrack(DAY_TIMES_S, 0))[0]).toHaveLength(2);
});

test('has no line and no current point across a gap', () => {
  const track = createTrack([0, 1, 300, 301]);
  expect(buildTrackLines(track)).toHaveLength(2);
  const results = [0, 30_000, 200_000].map((timeMs) => isPointCurrent(track[1], timeMs));
  expect(results).toEqual([false, true, false]);
});

test('extends a track only with later points of its own day', () => {
  const day = { startMinute: 1, endMinute: 2 };
  const getExtendedTimesS = (trackTimesS, pointTimesS) =>
    extendTrack(createTrack(trackTimesS), createTrack(pointTimesS), day)?.map(
      ({ timeMs }) => timeMs / 1000,
    );

  expect(getExtendedTimesS([], [59, 60, 119, 120])).toEqual([60, 119]);
  expect(getExtendedTimesS([70], [65, 70, 75, 75])).toEqual([70, 75]);
  expect(getExtendedTimesS([70], [70])).toBeUndefined();
});
