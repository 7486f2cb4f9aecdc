import type { Polygon } from '@roamwell/contracts/fences';
import { offsetPosition, type Position } from '@roamwell/domain/geometry';

export const ORIGIN: Position = { lat: 44.5, lng: -93.2 };

export function getPosition(eastM: number, northM: number): Position {
  return offsetPosition(ORIGIN, eastM, northM);
}

/** Each point is `[eastM, northM]` from `ORIGIN`. */
export function createPolygon(points: number[][]): Polygon {
  return points.map(([eastM, northM]) => {
    const { lat, lng } = getPosition(eastM, northM);
    return [lat, lng];
  });
}

export function createRectangle(x1: number, y1: number, x2: number, y2: number): Polygon {
  return createPolygon([
    [x1, y1],
    [x2, y1],
    [x2, y2],
    [x1, y2],
  ]);
}
