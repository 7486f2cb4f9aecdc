import type { Polygon, Vertex } from '@roamwell/contracts/fences';
import type { Position } from '@roamwell/domain/geometry';

/** Seven decimals of a degree are about 1 cm; more would only enlarge the collar's config. */
const COORDINATE_SCALE = 1e7;

export function convertToVertex({ lat, lng }: Position): Vertex {
  return [
    Math.round(lat * COORDINATE_SCALE) / COORDINATE_SCALE,
    Math.round(lng * COORDINATE_SCALE) / COORDINATE_SCALE,
  ];
}

export function convertToPosition([lat, lng]: Vertex): Position {
  return { lat, lng };
}

/** `index` wraps around the ring, from -1 up. */
export function getRingVertex(polygon: Polygon, index: number): Vertex {
  return polygon[(index + polygon.length) % polygon.length];
}

/** At most `maxCount` vertices, evenly spaced by index. */
export function sampleVertices(polygon: Polygon, maxCount: number): Polygon {
  const stride = Math.ceil(polygon.length / maxCount);
  return polygon.filter((_vertex, index) => index % stride === 0);
}
