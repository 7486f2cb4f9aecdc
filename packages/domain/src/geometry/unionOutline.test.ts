import { createRectangle, getPosition } from '@roamwell/test/support/coordinates';
import { createRadialRing } from '@roamwell/test/support/rings';
import { expect, test } from 'vitest';

import { preparePolygon } from './preparedPolygon';
import { findNearestOutline } from './unionOutline';

// A circle of ten sections with a radius of 100 m, and a 60 m wide corridor that leaves it eastward.
const polygons = [createRadialRing(5000, () => 100), createRectangle(0, -30, 300, 30)].map(
  preparePolygon,
);

test.each([
  { eastM: 99, northM: 0, expectedM: 30 },
  { eastM: 0, northM: 0, expectedM: 100 },
  { eastM: 0, northM: 90, expectedM: 10 },
  { eastM: -30, northM: -40, expectedM: 50 },
])('finds the outline $expectedM m from ($eastM, $northM)', ({ eastM, northM, expectedM }) => {
  const { distanceM } = findNearestOutline(polygons, getPosition(eastM, northM), true);
  expect(distanceM).toBeCloseTo(expectedM, 0);
});
