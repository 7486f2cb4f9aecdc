import { getPosition } from '@roamwell/test/support/coordinates';
import fc from 'fast-check';
import { expect, test } from 'vitest';

import { containsPosition, preparePolygon } from '../geometry';
import { computeHeatCells, splitTrack } from '.';

/** Each sample is `[timeS, eastM, northM]`. */
function createTrack(samples) {
  return samples.map(([timeS, eastM, northM = 0]) => {
    const { lat, lng } = getPosition(eastM, northM);
    return { timeMs: timeS * 1000, vertex: [lat, lng] };
  });
}

function getDurationS(cells, position) {
  const cell = cells.find(({ polygon }) => containsPosition(preparePolygon(polygon), position));
  return (cell?.durationMs ?? 0) / 1000;
}

test('breaks the track at a gap of more than 60 s, and omits a single point', () => {
  const track = createTrack([0, 60, 121, 300, 305, 310].map((timeS) => [timeS, timeS]));
  expect(splitTrack(track).map((line) => line.length)).toEqual([2, 3]);
});

test('weighs a cell by time spent, not by fix count', () => {
  const denseSamples = Array.from({ length: 100 }, (_, index) => [index, 0]);
  const sparseSamples = Array.from({ length: 11 }, (_, index) => [100 + index * 60, 50]);
  const cells = computeHeatCells(createTrack([...denseSamples, ...sparseSamples]));
  expect(cells.map(({ durationMs }) => durationMs)).toEqual([600_000, 100_000]);
  expect(getDurationS(cells, getPosition(50, 0))).toBe(600);
});

test.each([
  ['5 min without movement', 300, 3, 310],
  ['5 min that ends elsewhere', 300, 80, 10],
  ['6 h', 21_600, 0, 10],
])('counts a gap of %s only if the position is known', (_name, gapS, eastM, expectedS) => {
  const track = createTrack([
    [0, 0],
    [10, 0],
    [10 + gapS, eastM],
  ]);
  expect(getDurationS(computeHeatCells(track), getPosition(0, 0))).toBe(expectedS);
});

test('has no cells for fewer than two points', () => {
  expect([computeHeatCells([]), computeHeatCells(createTrack([[0, 0]]))]).toEqual([[], []]);
});

test('keeps cells small across the antimeridian', () => {
  const track = [
    [0, 179.9995],
    [20, -179.9995],
    [50, -179.9995],
  ].map(([timeS, lng]) => ({ timeMs: timeS * 1000, vertex: [-16.8, lng] }));
  const cells = computeHeatCells(track);
  const durationsS = [179.9995, 180, -179.9995].map((lng) =>
    getDurationS(cells, { lat: -16.8, lng }),
  );
  expect(durationsS).toEqual([20, 0, 30]);
});

test('the cells of a track without gaps sum to its duration, at any extent', () => {
  const offsetM = fc.integer({ min: -20_000, max: 20_000 });
  const step = fc.tuple(fc.integer({ min: 1, max: 60 }), offsetM, offsetM);
  fc.assert(
    fc.property(fc.array(step, { minLength: 2, maxLength: 100 }), (steps) => {
      let timeS = 0;
      const track = createTrack(
        steps.map(([intervalS, ...point]) => [(timeS += intervalS), ...point]),
      );
      const totalMs = computeHeatCells(track).reduce((sum, cell) => sum + cell.durationMs, 0);
      expect(totalMs).toBe(track.at(-1).timeMs - track[0].timeMs);
    }),
    { seed: 1 },
  );
});
