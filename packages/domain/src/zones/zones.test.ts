import { createPolygon, createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import {
  createShorelineRing,
  createSpiralRing,
  createStarRing,
} from '@roamwell/test/support/rings';
import { createZoneFence, POND, YARD } from '@roamwell/test/support/zoneFences';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { classifyPosition, getActiveFences } from '.';

const classifyPoint = (fences, x, y) => classifyPosition(fences, getPosition(x, y));
const getDistanceM = (fences, x, y) => classifyPoint(fences, x, y).boundaryDistanceM;

describe('zone state', () => {
  test.each([
    [90, 'inside', 'Yard', 10],
    [44, 'inside', 'Yard', 4],
    [37, 'restricted', 'Pond', 3],
    [130, 'outside', 'Yard', 30],
    [280, 'outside', 'Field', 20],
  ])('x = %d is %s, by %s, %d m from the boundary', (x, zoneState, name, distanceM) => {
    const fences = [YARD, POND, createZoneFence('Field', createRectangle(300, 0, 400, 100))];
    expect(classifyPoint(fences, x, 50)).toMatchObject({
      zoneState,
      fence: { name },
      hasSafeFence: true,
      boundaryDistanceM: expect.closeTo(distanceM, 2),
    });
  });

  test('is Outside without an enabled Safe fence', () => {
    const expected = {
      zoneState: 'outside',
      fence: null,
      hasSafeFence: false,
      boundaryDistanceM: Infinity,
    };
    expect(classifyPoint([], 20, 50)).toEqual(expected);
    expect(classifyPoint([{ ...YARD, enabled: false }, POND], 20, 50)).toEqual(expected);
  });

  test('a Restricted fence wins over every Safe fence, unless it or its parent is disabled', () => {
    const farm = createZoneFence('Farm', createRectangle(-100, -100, 200, 200));
    expect(classifyPoint([farm, YARD, POND], 20, 50).zoneState).toBe('restricted');
    expect(classifyPoint([farm, YARD, { ...POND, enabled: false }], 20, 50).zoneState).toBe(
      'inside',
    );
    expect(getActiveFences([farm, { ...YARD, enabled: false }, POND])).toEqual([farm]);
  });
});

describe('boundary distance in a union', () => {
  test.each([
    ['overlapping', createRectangle(80, 0, 200, 100), 50],
    ['abutting', createRectangle(100, 0, 200, 100), 50],
    ['partly abutting', createRectangle(100, 0, 200, 54), 5],
    ['surrounding', createRectangle(-100, -100, 200, 200), 103],
    ['identical', createRectangle(0, 0, 100, 100), 3],
    ['separate', createRectangle(101, 0, 200, 100), 3],
  ])('counts only the outline beside a fence that is %s', (_, polygon, expectedM) => {
    expect(getDistanceM([YARD, createZoneFence('Field', polygon)], 97, 50)).toBeCloseTo(
      expectedM,
      1,
    );
  });

  test('ignores an edge between two Restricted fences', () => {
    const marsh = createZoneFence('Marsh', createRectangle(35, 30, 80, 70), YARD.id);
    expect(getDistanceM([YARD, POND, marsh], 39, 50)).toBeCloseTo(20, 1);
  });

  test('joins fences that meet at the antimeridian', () => {
    const fences = [1, -1].map((sign) =>
      createZoneFence(`Side ${sign}`, [
        [-0.001, sign * 179.99],
        [-0.001, sign * 180],
        [0.001, sign * 180],
        [0.001, sign * 179.99],
      ]),
    );
    expect(classifyPosition(fences, { lat: 0, lng: 179.99999 }).boundaryDistanceM).toBeCloseTo(
      110.6,
      1,
    );
  });

  test('ignores a large ring inside another fence', () => {
    const fences = [
      createZoneFence('Lake', createShorelineRing(10_000)),
      createZoneFence('Ranch', createRectangle(-4000, -4000, 4000, 4000)),
    ];
    expect(getDistanceM(fences, 0, 1500)).toBeCloseTo(2500, 0);
  });

  test('is never overstated for rings with too many crossings to resolve', () => {
    const fences = [
      createZoneFence('Star', createStarRing(10_000)),
      createZoneFence('Spiral', createSpiralRing(10_000)),
    ];
    expect(getDistanceM(fences, 0, 0)).toSatisfy((distanceM) => distanceM > 0 && distanceM < 101);
  });

  test('equals the distance to the nearest uncovered cell of a rotated grid', () => {
    const cellM = 20;
    const corners = fc.integer({ min: 0, max: 5 });
    const sizes = fc.integer({ min: 1, max: 4 });
    const rectangleLists = fc.array(fc.tuple(corners, corners, sizes, sizes), {
      minLength: 2,
      maxLength: 8,
    });
    fc.assert(
      fc.property(rectangleLists, fc.constantFrom(0, 0.3, 2), (rectangles, angleRad) => {
        const rotatePoint = ([x, y]) => [
          cellM * (x * Math.cos(angleRad) - y * Math.sin(angleRad)),
          cellM * (x * Math.sin(angleRad) + y * Math.cos(angleRad)),
        ];
        const fences = rectangles.map(([x, y, width, height], index) =>
          createZoneFence(
            `Fence ${index}`,
            createPolygon(
              [
                [x, y],
                [x + width, y],
                [x + width, y + height],
                [x, y + height],
              ].map(rotatePoint),
            ),
          ),
        );
        const point = [rectangles[0][0] + 0.3, rectangles[0][1] + 0.6];
        let expectedM = Infinity;
        for (let column = -1; column <= 9; column++) {
          for (let row = -1; row <= 9; row++) {
            if (
              rectangles.some(
                ([x, y, width, height]) =>
                  column >= x && column < x + width && row >= y && row < y + height,
              )
            )
              continue;
            const gaps = [column, row].map((start, axis) =>
              Math.max(0, start - point[axis], point[axis] - start - 1),
            );
            expectedM = Math.min(expectedM, cellM * Math.hypot(...gaps));
          }
        }
        expect(Math.abs(getDistanceM(fences, ...rotatePoint(point)) - expectedM)).toBeLessThan(0.1);
      }),
      { seed: 20270107, numRuns: 1000 },
    );
  });
});
