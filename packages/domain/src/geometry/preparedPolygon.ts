import type { Vertex } from '@roamwell/contracts/fences';

import { computeBounds, getCenterLongitude } from './bounds';
import { alignLongitude, type Position } from './geodesy';
import { computeSide, createRing, getNextIndex } from './ring';
import { createSegmentIndex, findSegments, type SegmentIndex } from './segmentIndex';

/** The indexed edges of one closed ring, for repeated point queries. */
export type PreparedPolygon = SegmentIndex & { vertexCount: number };

export function preparePolygon(polygon: readonly Vertex[]): PreparedPolygon {
  const bounds = computeBounds(polygon);
  const ring = createRing(polygon, getCenterLongitude(bounds));
  const { vertexCount, xs, ys } = ring;
  const coordinates = new Float64Array(vertexCount * 4);
  for (let index = 0; index < vertexCount; index++) {
    const nextIndex = getNextIndex(ring, index);
    coordinates[index * 4] = xs[index];
    coordinates[index * 4 + 1] = ys[index];
    coordinates[index * 4 + 2] = xs[nextIndex];
    coordinates[index * 4 + 3] = ys[nextIndex];
  }
  // After a leading spread, V8 would give every polygon its own hidden class.
  return { vertexCount, ...createSegmentIndex(coordinates, bounds) };
}

/** The boundary counts as inside. `work` accumulates the number of edges that were tested. */
export function containsPosition(
  prepared: PreparedPolygon,
  position: Position,
  work?: { edgeTestCount: number },
): boolean {
  const { bounds, coordinates } = prepared;
  const y = position.lat;
  if (y < bounds.south || y > bounds.north) return false;
  const centerLng = getCenterLongitude(bounds);
  const x = alignLongitude(position.lng, centerLng);
  if (x < bounds.west || x > bounds.east) return false;

  // The ray toward the nearer side meets fewer edges.
  const isEastward = x >= centerLng;
  const edgeIndexes = findSegments(
    prepared,
    isEastward ? x : -Infinity,
    y,
    isEastward ? Infinity : x,
    y,
  );
  if (work) work.edgeTestCount += edgeIndexes.length;
  let isInside = false;
  for (const index of edgeIndexes) {
    const x1 = coordinates[index * 4];
    const y1 = coordinates[index * 4 + 1];
    const x2 = coordinates[index * 4 + 2];
    const y2 = coordinates[index * 4 + 3];
    if ((y1 < y && y2 < y) || (y1 > y && y2 > y)) continue;
    const side = computeSide(x1, y1, x2, y2, x, y);
    if (side === 0 && x >= Math.min(x1, x2) && x <= Math.max(x1, x2)) return true;
    const isEdgeEast = y2 > y1 ? side > 0 : side < 0;
    if ((y1 > y || y2 > y) && isEdgeEast === isEastward) isInside = !isInside;
  }
  return isInside;
}
