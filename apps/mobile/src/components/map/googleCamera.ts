import type { Position } from '@roamwell/domain/geometry';
import type { Camera, LatLng, Region } from 'react-native-maps';

import {
  centerCamera,
  computeZoom,
  getBoundsCenter,
  getPaddedCenter,
  type MapCamera,
  type MapPadding,
} from './camera';

export function convertToLatLng({ lat, lng }: Position): LatLng {
  return { latitude: lat, longitude: lng };
}

/** Google's camera points at the center of the padded area. */
export function convertToGoogleCamera(camera: MapCamera, padding: MapPadding): Camera {
  const center = convertToLatLng(getPaddedCenter(camera, padding));
  return { center, zoom: camera.zoom, heading: 0, pitch: 0 };
}

/**
 * A region covers the padded area. Its latitude is the mean of its edges, not the Mercator center,
 * and on Android its `longitudeDelta` is negative across the antimeridian.
 */
export function convertRegionToCamera(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  viewWidth: number,
  padding: MapPadding,
): MapCamera {
  const center = getBoundsCenter({
    south: latitude - latitudeDelta / 2,
    north: latitude + latitudeDelta / 2,
    west: longitude,
    east: longitude,
  });
  const spanDeg = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
  const zoom = computeZoom(spanDeg, viewWidth - padding.left - padding.right);
  return centerCamera(center, zoom, padding);
}
