import type { Polygon, Vertex } from '@roamwell/contracts/fences';
import { computeBounds, computeDistanceM, type Position } from '@roamwell/domain/geometry';

import {
  fitCamera,
  isPointVisible,
  type MapCamera,
  type MapPadding,
  type MapSize,
  projectPosition,
} from '@/src/components/map/camera';

/** The room that a pin takes around its position, and at the right that of the camera buttons. */
const PIN_MARGIN: MapPadding = { top: 60, right: 80, bottom: 8, left: 24 };
/** Wider than `PIN_MARGIN`, so that a dog at the edge can move before the camera has to. */
const FRAME_MARGIN: MapPadding = { top: 84, right: 90, bottom: 32, left: 48 };
/** Framing a fence that reaches farther from the dog would hide the dog's movement. */
const MAX_FRAMED_FENCE_DISTANCE_M = 500;

export type Viewport = { size: MapSize; padding: MapPadding };

function addMargin(padding: MapPadding, margin: MapPadding): MapPadding {
  return {
    top: padding.top + margin.top,
    right: padding.right + margin.right,
    bottom: padding.bottom + margin.bottom,
    left: padding.left + margin.left,
  };
}

export function isPinVisible(
  position: Position,
  camera: MapCamera,
  { size, padding }: Viewport,
): boolean {
  return isPointVisible(
    projectPosition(position, camera, size),
    size,
    addMargin(padding, PIN_MARGIN),
  );
}

function frameVertices(vertices: Vertex[], { size, padding }: Viewport): MapCamera {
  return fitCamera(computeBounds(vertices), size, addMargin(padding, FRAME_MARGIN));
}

function isFenceNear(fence: Polygon, positions: Position[]): boolean {
  const { south, west, north, east } = computeBounds(fence);
  const corners = [
    { lat: south, lng: west },
    { lat: north, lng: east },
  ];
  return positions.some((position) =>
    corners.every((corner) => computeDistanceM(position, corner) <= MAX_FRAMED_FENCE_DISTANCE_M),
  );
}

/** Frames `positions` with the fences near them, or every fence when there is no position. */
export function framePositions(
  positions: Position[],
  fences: Polygon[],
  viewport: Viewport,
): MapCamera | undefined {
  if (positions.length === 0)
    return fences.length > 0 ? frameVertices(fences.flat(), viewport) : undefined;
  const vertices = positions.map(({ lat, lng }): Vertex => [lat, lng]);
  const nearbyFences = fences.filter((fence) => isFenceNear(fence, positions));
  return frameVertices([vertices, ...nearbyFences].flat(), viewport);
}
