import type { Polygon, Vertex } from '@roamwell/contracts/fences';

import { alignLongitude } from './geodesy';

/** `east` exceeds 180 when the bounds cross the antimeridian. */
export type Bounds = { south: number; west: number; north: number; east: number };

export function computeBounds(vertices: readonly Vertex[]): Bounds {
  if (vertices.length === 0) throw new RangeError('vertices must not be empty');
  const referenceLng = vertices[0][1];
  let south = Infinity;
  let west = Infinity;
  let north = -Infinity;
  let east = -Infinity;
  for (const vertex of vertices) {
    const lat = vertex[0];
    const lng = alignLongitude(vertex[1], referenceLng);
    if (lat < south) south = lat;
    if (lat > north) north = lat;
    if (lng < west) west = lng;
    if (lng > east) east = lng;
  }
  const shiftDeg = west < -180 ? 360 : 0;
  return { south, west: west + shiftDeg, north, east: east + shiftDeg };
}

export function getCenterLongitude({ west, east }: Bounds): number {
  return (west + east) / 2;
}

/** Makes longitudes continuous across the antimeridian, in the range of `computeBounds`. */
export function unwrapLongitudes(polygon: readonly Vertex[]): Polygon {
  if (polygon.length === 0) return [];
  const centerLng = getCenterLongitude(computeBounds(polygon));
  return polygon.map((vertex) => [vertex[0], alignLongitude(vertex[1], centerLng)]);
}
