import type { Polygon } from '@roamwell/contracts/fences';

import { createPolygon } from './coordinates';

function getPolarPoint(radiusM: number, angleRad: number): number[] {
  return [radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)];
}

/** A simple ring around `ORIGIN`, with vertices at equal angles. */
export function createRadialRing(
  vertexCount: number,
  getRadiusM: (index: number, angleRad: number) => number,
): Polygon {
  return createPolygon(
    Array.from({ length: vertexCount }, (_, index) => {
      const angleRad = (2 * Math.PI * index) / vertexCount;
      return getPolarPoint(getRadiusM(index, angleRad), angleRad);
    }),
  );
}

/** Irregular at every scale down to its vertex spacing, like a surveyed shoreline. */
export function createShorelineRing(vertexCount: number, radiusM = 2000): Polygon {
  return createRadialRing(vertexCount, (_, angleRad) => {
    let scale = 1;
    for (let frequency = 3; frequency < vertexCount; frequency = frequency * 2 + 1)
      scale += (0.6 / frequency) * Math.sin(frequency * (angleRad + 1));
    return radiusM * scale;
  });
}

/** Long spikes, whose bounding boxes overlap. `vertexCount` must be even. */
export function createStarRing(vertexCount: number, radiusM = 2000): Polygon {
  return createRadialRing(vertexCount, (index) => (index % 2 === 0 ? radiusM : radiusM / 20));
}

/** A corridor of diagonal edges wound around `ORIGIN`. `vertexCount` must be even. */
export function createSpiralRing(vertexCount: number, radiusM = 2000): Polygon {
  const sideVertexCount = vertexCount / 2;
  const stepM = radiusM / (sideVertexCount + 6);
  const [outerSide, innerSide] = [6, 4].map((startStep) =>
    Array.from({ length: sideVertexCount }, (_, index) =>
      getPolarPoint((startStep + index) * stepM, ((index % 4) * Math.PI) / 2),
    ),
  );
  return createPolygon([...outerSide, ...innerSide.reverse()]);
}
