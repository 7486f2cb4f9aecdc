import type { Place } from '@roamwell/contracts/places';
import type { Position } from '@roamwell/domain/geometry';

const TOWN_ZOOM = 13;
const COORDINATE_ZOOM = 17;

export type SearchResult = { name: string; position: Position; zoom: number };

export function createPlaceResult({ name, lat, lng }: Place): SearchResult {
  return { name, position: { lat, lng }, zoom: TOWN_ZOOM };
}

export function createCoordinateResult(position: Position): SearchResult {
  const name = `${position.lat.toFixed(5)}, ${position.lng.toFixed(5)}`;
  return { name, position, zoom: COORDINATE_ZOOM };
}
