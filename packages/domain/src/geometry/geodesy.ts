import geographiclib from 'geographiclib-geodesic';

import { clampValue } from '../math';

export type Position = { lat: number; lng: number };

const { WGS84, AZIMUTH, DISTANCE } = geographiclib.Geodesic;

export const RADIANS_PER_DEGREE = Math.PI / 180;
export const EQUATORIAL_RADIUS_M = WGS84.a;
export const ECCENTRICITY_SQUARED = WGS84.f * (2 - WGS84.f);

export function computeDistanceM(from: Position, to: Position): number {
  return WGS84.Inverse(from.lat, from.lng, to.lat, to.lng, DISTANCE).s12!;
}

/** The initial bearing, clockwise from north, in [0, 360). */
export function computeBearingDeg(from: Position, to: Position): number {
  return (WGS84.Inverse(from.lat, from.lng, to.lat, to.lng, AZIMUTH).azi1! + 360) % 360;
}

/** The length of one degree of longitude (`eastM`) and of latitude (`northM`). */
export function computeDegreeLengths(lat: number): { eastM: number; northM: number } {
  const cosine = Math.cos(lat * RADIANS_PER_DEGREE);
  const curvatureTerm = 1 - ECCENTRICITY_SQUARED * (1 - cosine * cosine);
  const normalDegreeM = (EQUATORIAL_RADIUS_M * RADIANS_PER_DEGREE) / Math.sqrt(curvatureTerm);
  return {
    eastM: normalDegreeM * cosine,
    northM: (normalDegreeM * (1 - ECCENTRICITY_SQUARED)) / curvatureTerm,
  };
}

/** The equivalent of `lng` within 180° of `referenceLng`. */
export function alignLongitude(lng: number, referenceLng: number): number {
  const difference = referenceLng - lng;
  return difference > 180 || difference < -180 ? lng + 360 * Math.round(difference / 360) : lng;
}

/** Uses the scale at `origin`, so equal offsets share a parallel or a meridian exactly. */
export function offsetPosition(origin: Position, eastM: number, northM: number): Position {
  const degreeLengths = computeDegreeLengths(origin.lat);
  return {
    lat: clampValue(origin.lat + northM / degreeLengths.northM, -90, 90),
    lng: alignLongitude(origin.lng + eastM / degreeLengths.eastM, 0),
  };
}
