import type { Place } from '@roamwell/contracts/places';

import { InvalidInputError } from '../core/errors';
import { loadGazetteer } from '../integrations/gazetteer/loadGazetteer';
import { searchGazetteer } from '../integrations/gazetteer/searchGazetteer';

type PlaceQuery = { query: string; lat?: number; lng?: number };

export async function searchPlaces({ query, lat, lng }: PlaceQuery): Promise<{ items: Place[] }> {
  if ((lat === undefined) !== (lng === undefined))
    throw new InvalidInputError('Send lat and lng together, or neither');
  const origin = lat === undefined || lng === undefined ? undefined : { lat, lng };
  return { items: searchGazetteer(await loadGazetteer(), query, origin) };
}
