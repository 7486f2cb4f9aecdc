import type { Vertex } from '@roamwell/contracts/fences';

import {
  alignLongitude,
  ECCENTRICITY_SQUARED,
  EQUATORIAL_RADIUS_M,
  RADIANS_PER_DEGREE,
} from './geodesy';

const SQUARE_METERS_PER_ACRE = 4046.8564224;

/** The area from the equator to a latitude, per radian of longitude and squared polar radius. */
function computeBandArea(latitudeSine: number): number {
  const term = ECCENTRICITY_SQUARED * latitudeSine * latitudeSine;
  return latitudeSine * (1 + term * (2 / 3 + term * (3 / 5 + term * (4 / 7 + (term * 5) / 9))));
}

const POLAR_BAND_AREA = computeBandArea(1);
const ACRES_PER_STERADIAN =
  (EQUATORIAL_RADIUS_M ** 2 * (1 - ECCENTRICITY_SQUARED) * POLAR_BAND_AREA) /
  SQUARE_METERS_PER_ACRE;

/** The tangent of half the authalic latitude. */
function computeHalfTangent(lat: number): number {
  const sine = computeBandArea(Math.sin(lat * RADIANS_PER_DEGREE)) / POLAR_BAND_AREA;
  return sine / (1 + Math.sqrt(1 - sine * sine));
}

/**
 * The geodesic area of a simple polygon on WGS 84, as its spherical excess on the authalic
 * (equal-area) sphere. At fence sizes this matches GeographicLib's polygon area without solving an
 * inverse geodesic problem per edge, which is too slow to repeat while a vertex is dragged.
 */
export function computeAreaAcres(polygon: readonly Vertex[]): number {
  if (polygon.length < 3) return 0;
  const referenceLng = polygon[polygon.length - 1][1];
  let previousLng = referenceLng;
  let previousTangent = computeHalfTangent(polygon[polygon.length - 1][0]);
  let halfExcess = 0;
  for (const vertex of polygon) {
    const tangent = computeHalfTangent(vertex[0]);
    const lng = alignLongitude(vertex[1], referenceLng);
    const spanTangent = Math.tan(((lng - previousLng) * RADIANS_PER_DEGREE) / 2);
    halfExcess += Math.atan(
      (spanTangent * (tangent + previousTangent)) / (1 + tangent * previousTangent),
    );
    previousLng = lng;
    previousTangent = tangent;
  }
  return Math.abs(2 * halfExcess) * ACRES_PER_STERADIAN;
}
