import {
  alignLongitude,
  type Bounds,
  type Position,
  RADIANS_PER_DEGREE,
} from '@roamwell/domain/geometry';
import { clampValue } from '@roamwell/domain/math';

/** The position at the center of the whole view, padding included, and a Web Mercator zoom. */
export type MapCamera = Position & { zoom: number };
/** Density-independent pixels from the view's top left corner. */
export type MapPoint = { x: number; y: number };
export type MapSize = { width: number; height: number };
export type MapPadding = { top: number; right: number; bottom: number; left: number };

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 20;
export const WORLD_CAMERA: MapCamera = { lat: 0, lng: -40, zoom: MIN_ZOOM };
export const NO_PADDING: MapPadding = { top: 0, right: 0, bottom: 0, left: 0 };

const DEFAULT_FIT_ZOOM = 18;
const MIN_FIT_SIZE_PX = 48;
const TILE_SIZE_PX = 256;
const MAX_MERCATOR_LATITUDE = 85.0511287798;

/** The Mercator ordinate, scaled so that one unit is as long as one degree of longitude. */
function projectLatitude(lat: number): number {
  const clampedLat = clampValue(lat, -MAX_MERCATOR_LATITUDE, MAX_MERCATOR_LATITUDE);
  return Math.asinh(Math.tan(clampedLat * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function unprojectLatitude(ordinate: number): number {
  return Math.atan(Math.sinh(ordinate * RADIANS_PER_DEGREE)) / RADIANS_PER_DEGREE;
}

function getPixelsPerDegree(zoom: number): number {
  return (TILE_SIZE_PX * 2 ** zoom) / 360;
}

export function projectPosition(position: Position, camera: MapCamera, size: MapSize): MapPoint {
  const scale = getPixelsPerDegree(camera.zoom);
  return {
    x: size.width / 2 + (alignLongitude(position.lng, camera.lng) - camera.lng) * scale,
    y: size.height / 2 - (projectLatitude(position.lat) - projectLatitude(camera.lat)) * scale,
  };
}

/** The returned longitude is within ±180. */
export function unprojectPoint(point: MapPoint, camera: MapCamera, size: MapSize): Position {
  const scale = getPixelsPerDegree(camera.zoom);
  return {
    lat: unprojectLatitude(projectLatitude(camera.lat) - (point.y - size.height / 2) / scale),
    lng: alignLongitude(camera.lng + (point.x - size.width / 2) / scale, 0),
  };
}

export function isPointVisible(
  { x, y }: MapPoint,
  { width, height }: MapSize,
  padding: MapPadding = NO_PADDING,
): boolean {
  const { top, right, bottom, left } = padding;
  return x >= left && x <= width - right && y >= top && y <= height - bottom;
}

/** The position at the center of the area that `padding` leaves uncovered. */
export function getPaddedCenter(camera: MapCamera, padding: MapPadding): Position {
  const { top, right, bottom, left } = padding;
  return unprojectPoint({ x: left, y: top }, camera, { width: left + right, height: top + bottom });
}

/** The camera that puts `position` at the center of the area that `padding` leaves uncovered. */
export function centerCamera(position: Position, zoom: number, padding: MapPadding): MapCamera {
  const { top, right, bottom, left } = padding;
  const mirroredPadding = { top: bottom, right: left, bottom: top, left: right };
  return { ...getPaddedCenter({ ...position, zoom }, mirroredPadding), zoom };
}

export function getBoundsCenter({ south, west, north, east }: Bounds): Position {
  return {
    lat: unprojectLatitude((projectLatitude(south) + projectLatitude(north)) / 2),
    lng: (west + east) / 2,
  };
}

/** The zoom at which `spanDeg` degrees of longitude take `sizePx` pixels. */
export function computeZoom(spanDeg: number, sizePx: number): number {
  return Math.log2(sizePx / spanDeg / getPixelsPerDegree(0));
}

/** The closest camera, up to `maxZoom`, that shows `bounds` inside `padding`. */
export function fitCamera(
  bounds: Bounds,
  size: MapSize,
  padding: MapPadding,
  maxZoom = DEFAULT_FIT_ZOOM,
): MapCamera {
  const width = Math.max(MIN_FIT_SIZE_PX, size.width - padding.left - padding.right);
  const height = Math.max(MIN_FIT_SIZE_PX, size.height - padding.top - padding.bottom);
  const zoom = Math.min(
    maxZoom,
    computeZoom(bounds.east - bounds.west, width),
    computeZoom(projectLatitude(bounds.north) - projectLatitude(bounds.south), height),
  );
  return centerCamera(getBoundsCenter(bounds), Math.max(MIN_ZOOM, zoom), padding);
}
