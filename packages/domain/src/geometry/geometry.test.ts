import {
  createPolygon,
  createRectangle,
  getPosition,
  ORIGIN,
} from '@roamwell/test/support/coordinates';
import {
  createRadialRing,
  createShorelineRing,
  createSpiralRing,
  createStarRing,
} from '@roamwell/test/support/rings';
import fc from 'fast-check';
import geographiclib from 'geographiclib-geodesic';
import { describe, expect, test } from 'vitest';

import {
  computeAreaAcres,
  computeBearingDeg,
  computeBoundaryDistanceM,
  computeBounds,
  computeDistanceM,
  containsPosition,
  offsetPosition,
  preparePolygon,
  unwrapLongitudes,
} from '.';

const SEED = 20270107;

describe('distance and bearing', () => {
  test.each([
    [0, 100, 0],
    [100, 0, 90],
    [0, -100, 180],
    [-100, 0, 270],
  ])('an offset of (%d, %d) m has bearing %d°', (eastM, northM, expectedDeg) => {
    expect(computeDistanceM(ORIGIN, getPosition(eastM, northM))).toBeCloseTo(100, 2);
    expect(computeBearingDeg(ORIGIN, getPosition(eastM, northM))).toBeCloseTo(expectedDeg, 2);
  });

  test('an offset across the antimeridian is a valid longitude', () => {
    const origin = { lat: -16.8, lng: 179.9999 };
    const position = offsetPosition(origin, 100, 0);
    expect(position.lng).toBeCloseTo(-179.999, 3);
    expect(computeDistanceM(origin, position)).toBeCloseTo(100, 2);
  });
});

describe('computeAreaAcres', () => {
  test('is 0 for fewer than three vertices', () => {
    expect(computeAreaAcres([])).toBe(0);
    expect(computeAreaAcres(createRectangle(0, 0, 100, 100).slice(2))).toBe(0);
  });

  test('matches GeographicLib at any latitude, longitude, size and orientation', () => {
    const origins = fc.record({
      lat: fc.integer({ min: -85, max: 85 }),
      lng: fc.integer({ min: -180, max: 180 }),
    });
    const scales = fc.array(fc.integer({ min: 30, max: 100 }), { minLength: 3, maxLength: 40 });
    fc.assert(
      fc.property(
        origins,
        scales,
        fc.integer({ min: 1, max: 150 }),
        fc.constantFrom(1, -1),
        (origin, radii, unitM, direction) => {
          const reference = geographiclib.Geodesic.WGS84.Polygon(false);
          const polygon = radii.map((radius, index) => {
            const angleRad = (direction * 2 * Math.PI * index) / radii.length;
            const { lat, lng } = offsetPosition(
              origin,
              radius * unitM * Math.cos(angleRad),
              radius * unitM * Math.sin(angleRad),
            );
            reference.AddPoint(lat, lng);
            return [lat, lng];
          });
          const expectedAcres = Math.abs(reference.Compute(false, true).area) / 4046.8564224;
          expect(Math.abs(computeAreaAcres(polygon) / expectedAcres - 1)).toBeLessThan(1e-5);
        },
      ),
      { seed: SEED, numRuns: 500 },
    );
  });
});

describe.each([0, 1, 2, 3])(
  'a fence across the antimeridian that starts at vertex %d',
  (startIndex) => {
    const vertices = [
      [-16.801, 179.999],
      [-16.801, -179.999],
      [-16.799, -179.999],
      [-16.799, 179.999],
    ];
    const polygon = [...vertices.slice(startIndex), ...vertices.slice(0, startIndex)];

    test('has its true area', () => {
      expect(computeAreaAcres(polygon)).toBeCloseTo(11.66, 2);
    });

    test('contains only the positions within it', () => {
      const prepared = preparePolygon(polygon);
      const longitudes = [180, -180, 179.9995, -179.9995, 0, 179.998, -179.998];
      expect(longitudes.filter((lng) => containsPosition(prepared, { lat: -16.8, lng }))).toEqual(
        longitudes.slice(0, 4),
      );
      expect(computeBoundaryDistanceM(prepared, { lat: -16.8, lng: -179.998 })).toBeCloseTo(
        106.6,
        1,
      );
    });

    test('has narrow bounds and continuous longitudes', () => {
      expect(computeBounds(polygon)).toEqual({
        south: -16.801,
        west: expect.closeTo(179.999, 9),
        north: -16.799,
        east: expect.closeTo(180.001, 9),
      });
      for (const [, lng] of unwrapLongitudes(polygon)) expect(lng).toBeCloseTo(180, 2);
    });
  },
);

describe('point queries', () => {
  test('count a vertex and an edge as inside', () => {
    const prepared = preparePolygon(createRectangle(0, 0, 100, 100));
    for (const x of [0, 50, 100])
      for (const y of [0, 50, 100])
        expect(containsPosition(prepared, getPosition(x, y))).toBe(true);
  });

  test('handle a ray through a vertex or along an edge', () => {
    const prepared = preparePolygon(
      createPolygon([
        [0, 0],
        [100, 0],
        [100, 50],
        [80, 50],
        [70, 100],
        [60, 50],
        [50, 100],
        [40, 50],
        [20, 20],
        [10, 50],
      ]),
    );
    const xs = [5, 30, 45, 55, 65, 90];
    expect(xs.filter((x) => containsPosition(prepared, getPosition(x, 50)))).toEqual([
      45, 55, 65, 90,
    ]);
  });

  test('agree with a scan of every edge', () => {
    const polygons = fc.oneof(
      fc.constantFrom(createShorelineRing(300), createStarRing(200), createSpiralRing(120)),
      fc
        .array(fc.integer({ min: 50, max: 2000 }), { minLength: 3, maxLength: 200, size: 'max' })
        .map((radiiM) => createRadialRing(radiiM.length, (index) => radiiM[index])),
    );
    const offsets = fc.integer({ min: -2500, max: 2500 }).map((offsetM) => offsetM + 0.37);
    fc.assert(
      fc.property(polygons, offsets, offsets, (polygon, eastM, northM) => {
        const position = getPosition(eastM, northM + 0.11);
        const edges = polygon.map((vertex, index) => [polygon.at(index - 1), vertex]);
        const crossedEdges = edges.filter(
          ([[y1, x1], [y2, x2]]) =>
            y1 > position.lat !== y2 > position.lat &&
            position.lng < x1 + ((position.lat - y1) * (x2 - x1)) / (y2 - y1),
        );
        const expectedM = Math.min(
          ...edges.map((edge) => computeBoundaryDistanceM(preparePolygon(edge), position)),
        );
        const prepared = preparePolygon(polygon);
        expect(containsPosition(prepared, position)).toBe(crossedEdges.length % 2 === 1);
        expect(computeBoundaryDistanceM(prepared, position) / expectedM).toBeCloseTo(1, 3);
      }),
      { seed: SEED, numRuns: 400 },
    );
  });
});
