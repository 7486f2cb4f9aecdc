import type { Vertex } from '@roamwell/contracts/fences';
import { orient2d } from 'robust-predicates';

import { alignLongitude } from './geodesy';

/**
 * A polygon in the plane of unwrapped longitude (x) and latitude (y), without repeated consecutive
 * vertices. Edge `i` joins vertex `i` to the next vertex.
 */
export type Ring = {
  vertexCount: number;
  xs: Float64Array;
  ys: Float64Array;
  /** The index of each vertex in the source polygon. */
  sourceIndexes: Uint32Array;
};

/** Rings that are compared with each other need the same `referenceLng`. */
export function createRing(polygon: readonly Vertex[], referenceLng = polygon[0]?.[1]): Ring {
  const xs = new Float64Array(polygon.length);
  const ys = new Float64Array(polygon.length);
  const sourceIndexes = new Uint32Array(polygon.length);
  let vertexCount = 0;
  for (let index = 0; index < polygon.length; index++) {
    const x = alignLongitude(polygon[index][1], referenceLng);
    const y = polygon[index][0];
    if (vertexCount > 0 && x === xs[vertexCount - 1] && y === ys[vertexCount - 1]) continue;
    xs[vertexCount] = x;
    ys[vertexCount] = y;
    sourceIndexes[vertexCount++] = index;
  }
  if (vertexCount > 1 && xs[0] === xs[vertexCount - 1] && ys[0] === ys[vertexCount - 1])
    vertexCount--;
  return { vertexCount, xs, ys, sourceIndexes };
}

export function getNextIndex(ring: Ring, index: number): number {
  return index + 1 === ring.vertexCount ? 0 : index + 1;
}

export function getPreviousIndex(ring: Ring, index: number): number {
  return (index === 0 ? ring.vertexCount : index) - 1;
}

/** Maps ring vertices to distinct, ascending indexes of the source polygon. */
export function getSourceIndexes(ring: Ring, vertexIndexes: number[]): number[] {
  return Array.from(new Set(vertexIndexes), (index) => ring.sourceIndexes[index]).sort(
    (first, second) => first - second,
  );
}

export function getEndpointIndexes(ring: Ring, edgeIndexes: number[]): number[] {
  return edgeIndexes.flatMap((index) => [index, getNextIndex(ring, index)]);
}

/** Exact in sign: positive when (x, y) is left of the line from point 1 to point 2, 0 on it. */
export function computeSide(
  x1: number,
  y1: number,
  x2: number,
  y2: number,
  x: number,
  y: number,
): number {
  // orient2d assumes a y axis that points down.
  return -orient2d(x1, y1, x2, y2, x, y);
}
