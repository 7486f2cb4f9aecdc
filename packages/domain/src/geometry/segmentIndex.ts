import Flatbush from 'flatbush';

import { type Bounds, getCenterLongitude } from './bounds';
import { alignLongitude, computeDegreeLengths, computeDistanceM, type Position } from './geodesy';

/** Up to this count, a scan is faster than a tree. */
const MAX_SCANNED_SEGMENT_COUNT = 64;
/** `[0, 1, ..., count - 1]` for each count, shared by every index without a tree. */
const INDEX_RANGES = Array.from({ length: MAX_SCANNED_SEGMENT_COUNT + 1 }, (_, count) =>
  Array.from({ length: count }, (_value, index) => index),
);
/** Up to this distance, the local plane is within 0.01% of the geodesic below latitude 80°. */
const MAX_PLANAR_DISTANCE_M = 300;
const ROUNDING_MARGIN_DEG = 1e-11;

export type SegmentIndex = {
  /** x1, y1, x2, y2 of each segment, as unwrapped longitude and latitude. */
  coordinates: Float64Array;
  /** Covers every segment. */
  bounds: Bounds;
  /** Multiplies x in the tree, so that tree distances are proportional to ground distances. */
  xScale: number;
  tree: Flatbush | null;
  /** Every segment, when there is no tree. */
  scannedIndexes: readonly number[];
};

export function createSegmentIndex(coordinates: Float64Array, bounds: Bounds): SegmentIndex {
  const segmentCount = coordinates.length / 4;
  const { eastM, northM } = computeDegreeLengths((bounds.south + bounds.north) / 2);
  const xScale = eastM / northM;
  if (segmentCount <= MAX_SCANNED_SEGMENT_COUNT)
    return { coordinates, bounds, xScale, tree: null, scannedIndexes: INDEX_RANGES[segmentCount] };

  const tree = new Flatbush(segmentCount);
  for (let offset = 0; offset < coordinates.length; offset += 4) {
    const x1 = coordinates[offset] * xScale;
    const y1 = coordinates[offset + 1];
    const x2 = coordinates[offset + 2] * xScale;
    const y2 = coordinates[offset + 3];
    tree.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  tree.finish();
  return { coordinates, bounds, xScale, tree, scannedIndexes: [] };
}

/** A superset of the segments that meet the box. */
export function findSegments(
  { bounds, tree, xScale, scannedIndexes }: SegmentIndex,
  west: number,
  south: number,
  east: number,
  north: number,
): readonly number[] {
  if (west > bounds.east || east < bounds.west || south > bounds.north || north < bounds.south)
    return [];
  return tree ? tree.search(west * xScale, south, east * xScale, north) : scannedIndexes;
}

/** The offset from (x, y) to the nearest point of the segments; `distance` is in latitude degrees. */
function findNearestOffset(
  coordinates: Float64Array,
  segmentIndexes: readonly number[],
  x: number,
  y: number,
  xScale: number,
): { offsetX: number; offsetY: number; distance: number } {
  let minSquaredDistance = Infinity;
  let offsetX = 0;
  let offsetY = 0;
  for (const index of segmentIndexes) {
    const startX = (coordinates[index * 4] - x) * xScale;
    const startY = coordinates[index * 4 + 1] - y;
    const spanX = (coordinates[index * 4 + 2] - x) * xScale - startX;
    const spanY = coordinates[index * 4 + 3] - y - startY;
    const projection = -(startX * spanX + startY * spanY) / (spanX * spanX + spanY * spanY);
    // A zero-length segment has a NaN projection, which selects its start.
    const fraction = projection > 0 ? Math.min(1, projection) : 0;
    const pointX = startX + fraction * spanX;
    const pointY = startY + fraction * spanY;
    const squaredDistance = pointX * pointX + pointY * pointY;
    if (squaredDistance >= minSquaredDistance) continue;
    minSquaredDistance = squaredDistance;
    offsetX = pointX;
    offsetY = pointY;
  }
  return { offsetX: offsetX / xScale, offsetY, distance: Math.sqrt(minSquaredDistance) };
}

/** The unsigned distance to the nearest segment, or Infinity when there is none. */
export function computeBoundaryDistanceM(segments: SegmentIndex, position: Position): number {
  const { coordinates, bounds, xScale, tree } = segments;
  if (coordinates.length === 0) return Infinity;
  const x = alignLongitude(position.lng, getCenterLongitude(bounds));
  const y = position.lat;
  const { eastM, northM } = computeDegreeLengths(Math.max(bounds.south, Math.min(bounds.north, y)));
  const localXScale = eastM / northM;

  let candidates = segments.scannedIndexes;
  if (tree) {
    // The segment with the nearest box limits how far the box of the nearest segment can be.
    const limit = findNearestOffset(
      coordinates,
      tree.neighbors(x * xScale, y, 1),
      x,
      y,
      localXScale,
    );
    const radius = limit.distance * Math.max(1, xScale / localXScale) + ROUNDING_MARGIN_DEG;
    candidates = tree.neighbors(x * xScale, y, Infinity, radius);
  }
  const { offsetX, offsetY, distance } = findNearestOffset(
    coordinates,
    candidates,
    x,
    y,
    localXScale,
  );
  const planarDistanceM = distance * northM;
  return planarDistanceM <= MAX_PLANAR_DISTANCE_M
    ? planarDistanceM
    : computeDistanceM(position, { lat: y + offsetY, lng: x + offsetX });
}
