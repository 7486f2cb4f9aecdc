import type { Polygon, Vertex } from '@roamwell/contracts/fences';
import { alignLongitude } from '@roamwell/domain/geometry';
import { clampValue } from '@roamwell/domain/math';

import {
  isPointVisible,
  type MapCamera,
  type MapPoint,
  type MapSize,
  projectPosition,
} from '@/src/components/map/camera';

import type { VertexChange } from '../stores/draftStore';
import { convertToPosition, convertToVertex, getRingVertex } from './vertices';

const MAX_HANDLE_COUNT = 100;
/** The handles of a dense fence are at least this far apart. */
const MIN_HANDLE_SPACING_PX = 32;
/** A shorter edge has no room for a third touch target. */
const MIN_EDGE_HANDLE_LENGTH_PX = 88;

export type Viewport = { camera: MapCamera; size: MapSize };
/** A vertex, or with `isInsertion` the midpoint of the edge that ends at `index`. */
export type Handle = VertexChange;
type Match = { index: number; distancePx: number };

/** True when a handle for every vertex and edge would exceed `MAX_HANDLE_COUNT`. */
export function isDensePolygon(polygon: Polygon): boolean {
  return polygon.length * 2 > MAX_HANDLE_COUNT;
}

export function projectVertex(vertex: Vertex, { camera, size }: Viewport): MapPoint {
  return projectPosition(convertToPosition(vertex), camera, size);
}

export function computeDistancePx(first: MapPoint, second: MapPoint): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** The handle in the middle of the edge that starts at `startIndex`. */
export function createEdgeHandle(polygon: Polygon, startIndex: number): Handle {
  const [startLat, startLng] = polygon[startIndex];
  const [endLat, endLng] = getRingVertex(polygon, startIndex + 1);
  const lng = alignLongitude((startLng + alignLongitude(endLng, startLng)) / 2, 0);
  const vertex = convertToVertex({ lat: (startLat + endLat) / 2, lng });
  return { index: startIndex + 1, isInsertion: true, vertex };
}

/** Keeps `indexes` in order of priority, at the smallest spacing that fits the handle limit. */
function decimateIndexes(indexes: number[], points: MapPoint[], spacingPx: number): number[] {
  // Newest first: a candidate is most often close to the vertex kept just before it.
  const keptIndexes: number[] = [];
  for (const index of indexes) {
    if (keptIndexes.some((kept) => computeDistancePx(points[kept], points[index]) < spacingPx))
      continue;
    if (keptIndexes.unshift(index) > MAX_HANDLE_COUNT)
      return decimateIndexes(indexes, points, spacingPx * 1.5);
  }
  return keptIndexes.reverse();
}

/** At most `MAX_HANDLE_COUNT` handles. Those at `priorityIndexes` displace their neighbors. */
export function selectHandles(
  polygon: Polygon,
  viewport: Viewport,
  priorityIndexes: number[],
): Handle[] {
  const points = polygon.map((vertex) => projectVertex(vertex, viewport));
  const isVisible = (index: number): boolean => isPointVisible(points[index], viewport.size);
  const vertexIndexes = isDensePolygon(polygon)
    ? decimateIndexes(
        [...priorityIndexes, ...polygon.keys()].filter(isVisible),
        points,
        MIN_HANDLE_SPACING_PX,
      )
    : [...polygon.keys()];

  const edgeHandles = (polygon.length < 3 ? [] : [...polygon.keys()])
    .filter(
      (index) =>
        computeDistancePx(points[index], points[(index + 1) % points.length]) >=
        MIN_EDGE_HANDLE_LENGTH_PX,
    )
    .map((index) => createEdgeHandle(polygon, index))
    .filter(({ vertex }) => isPointVisible(projectVertex(vertex, viewport), viewport.size))
    .slice(0, MAX_HANDLE_COUNT - vertexIndexes.length);
  return [
    ...edgeHandles,
    ...vertexIndexes.map((index) => ({ index, isInsertion: false, vertex: polygon[index] })),
  ];
}

function findNearest(distancesPx: number[]): Match {
  return distancesPx.reduce<Match>(
    (nearest, distancePx, index) =>
      distancePx < nearest.distancePx ? { index, distancePx } : nearest,
    { index: -1, distancePx: Infinity },
  );
}

export function findNearestPoint(points: MapPoint[], target: MapPoint): Match {
  return findNearest(points.map((point) => computeDistancePx(point, target)));
}

/** `index` is that of the edge's first point. */
export function findNearestEdge(points: MapPoint[], target: MapPoint): Match {
  return findNearest(
    points.map((start, index) => {
      const end = points[(index + 1) % points.length];
      const lengthPx = computeDistancePx(start, end);
      if (lengthPx === 0) return Infinity;
      const [unitX, unitY] = [(end.x - start.x) / lengthPx, (end.y - start.y) / lengthPx];
      // The inset breaks the tie between two edges that share the nearest vertex.
      const insetPx = Math.min(1, lengthPx / 2);
      const projectionPx = (target.x - start.x) * unitX + (target.y - start.y) * unitY;
      const offsetPx = clampValue(projectionPx, insetPx, lengthPx - insetPx);
      return computeDistancePx(target, {
        x: start.x + unitX * offsetPx,
        y: start.y + unitY * offsetPx,
      });
    }),
  );
}
