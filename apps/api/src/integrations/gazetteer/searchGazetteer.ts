import type { Place } from '@roamwell/contracts/places';
import { alignLongitude, type Position } from '@roamwell/domain/geometry';

import type { Gazetteer } from './loadGazetteer';
import type { PlaceIndex } from './placeIndex';
import { matchRegion } from './regions';
import { listSearchKeys, tokenizeText } from './searchKeys';

const MAX_RESULT_COUNT = 8;
/** Bounds the number of index scans for one query. */
const MAX_TOKEN_COUNT = 10;
/** Added to each population, since GeoNames gives 0 for an unknown one. */
const BASE_POPULATION = 500;
/** About 10 km, added to each distance: within it, population matters more than nearness. */
const BASE_DISTANCE_DEG = 0.09;

/** Factors of a score, which is otherwise population over distance. */
const WEIGHTS = {
  primaryName: { exact: 10, prefix: 1 },
  alternateName: { exact: 1, prefix: 0.005 },
  /** "paris il" is in Illinois, although "il" also starts Île-de-France. */
  qualifier: { exact: 100, prefix: 0.05 },
};

type Candidate = { placeId: number; score: number };

/** The distance is equirectangular: one letter matches too many places for geodesic distances. */
function createScorer(index: PlaceIndex, origin?: Position): (placeId: number) => number {
  const longitudeScale = Math.cos(((origin?.lat ?? 0) * Math.PI) / 180);
  return (placeId) => {
    const population = index.getPopulation(placeId) + BASE_POPULATION;
    if (!origin) return population;
    const { lat, lng } = index.getPosition(placeId);
    const eastDeg = (alignLongitude(lng, origin.lng) - origin.lng) * longitudeScale;
    const northDeg = lat - origin.lat;
    return population / (Math.sqrt(eastDeg * eastDeg + northDeg * northDeg) + BASE_DISTANCE_DEG);
  };
}

/** Keeps `candidates` unique by place, best first, and no longer than `MAX_RESULT_COUNT`. */
function insertCandidate(candidates: Candidate[], placeId: number, score: number): void {
  if (candidates.length === MAX_RESULT_COUNT && score <= candidates[MAX_RESULT_COUNT - 1].score)
    return;
  const existing = candidates.find((candidate) => candidate.placeId === placeId);
  if (existing) existing.score = Math.max(existing.score, score);
  else candidates.push({ placeId, score });
  candidates.sort((first, second) => second.score - first.score).splice(MAX_RESULT_COUNT);
}

/** Tries each split of `query` into the prefix of a name and a region or country after it. */
export function searchGazetteer(
  { index, regions }: Gazetteer,
  query: string,
  origin?: Position,
): Place[] {
  // The gazetteer has no postal codes.
  const tokens = tokenizeText(query.replace(/\b\d{4,}\b/g, '')).slice(0, MAX_TOKEN_COUNT);
  const scorePlace = createScorer(index, origin);
  const candidates: Candidate[] = [];

  for (let nameTokenCount = tokens.length; nameTokenCount > 0; nameTokenCount--) {
    const qualifier = tokens.slice(nameTokenCount).join('');
    const regionMatches = new Array<ReturnType<typeof matchRegion> | undefined>(regions.length);
    for (const prefix of listSearchKeys(tokens.slice(0, nameTokenCount))) {
      index.forEachMatch(prefix, (placeId, isExact, isAlternate) => {
        const nameWeights = isAlternate ? WEIGHTS.alternateName : WEIGHTS.primaryName;
        let weight = isExact ? nameWeights.exact : nameWeights.prefix;
        if (qualifier) {
          const regionIndex = index.getRegionIndex(placeId);
          const match = (regionMatches[regionIndex] ??= matchRegion(
            regions[regionIndex],
            qualifier,
          ));
          if (match === 'none') return;
          weight *= WEIGHTS.qualifier[isExact ? match : 'prefix'];
        }
        insertCandidate(candidates, placeId, weight * scorePlace(placeId));
      });
    }
  }

  return candidates.map(({ placeId }) => {
    const { name: region, country } = regions[index.getRegionIndex(placeId)];
    return { name: index.getName(placeId), region, country, ...index.getPosition(placeId) };
  });
}
