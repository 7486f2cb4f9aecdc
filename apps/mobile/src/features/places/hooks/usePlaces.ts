import { type Place, placeEndpoints, placeQuerySchema } from '@roamwell/contracts/places';
import type { Position } from '@roamwell/domain/geometry';
import { parseCoordinates } from '@roamwell/domain/places';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';

import {
  createCoordinateResult,
  createPlaceResult,
  type SearchResult,
} from '../utils/searchResult';

const DEBOUNCE_MS = 150;

/** About 10 km: enough for ranking, and the phone's exact position stays on the phone. */
function roundCoordinate(degrees: number): number {
  return Math.round(degrees * 10) / 10;
}

async function fetchPlaces(query: string, origin: Position | null): Promise<Place[]> {
  const bias = origin && { lat: roundCoordinate(origin.lat), lng: roundCoordinate(origin.lng) };
  return (await callApi(placeEndpoints.searchPlaces, { query: { query, ...bias } })).items;
}

export function usePlaces(query: string, origin: Position | null): UseQueryResult<Place[]> {
  return useQuery({
    // `origin` is not in the key, so that a moving phone does not reorder the list.
    queryKey: ['places', query],
    async queryFn({ signal }) {
      // The next keystroke changes the key, which aborts this query and discards its result.
      await new Promise((resolve) => setTimeout(resolve, DEBOUNCE_MS));
      return signal.aborted ? [] : fetchPlaces(query, origin);
    },
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}

/** Resolves to undefined without a match or on failure, both of which the result list explains. */
export async function findBestResult(
  text: string,
  origin: Position | null,
): Promise<SearchResult | undefined> {
  const coordinates = parseCoordinates(text);
  if (coordinates) return coordinates.position && createCoordinateResult(coordinates.position);
  const query = placeQuerySchema.safeParse(text).data;
  const places = query ? await fetchPlaces(query, origin).catch(() => []) : [];
  return places.map(createPlaceResult).at(0);
}
