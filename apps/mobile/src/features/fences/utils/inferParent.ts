import type { Polygon } from '@roamwell/contracts/fences';
import { containsPosition, type PreparedPolygon } from '@roamwell/domain/geometry';

import { convertToPosition, sampleVertices } from './vertices';

const MAX_SAMPLE_COUNT = 32;

type Candidate = { id: string; enabled: boolean; areaAcres: number; prepared: PreparedPolygon };

/** The Safe fence that contains most of `polygon`. Ties go to an enabled one, then the smallest. */
export function inferParentId(polygon: Polygon, candidates: Candidate[]): string | null {
  if (candidates.length === 1) return candidates[0].id;
  const samples = sampleVertices(polygon, MAX_SAMPLE_COUNT).map(convertToPosition);
  const bestMatch = candidates
    .map((candidate) => ({
      ...candidate,
      sampleCount: samples.filter((sample) => containsPosition(candidate.prepared, sample)).length,
    }))
    .filter(({ sampleCount }) => sampleCount > 0)
    .sort(
      (first, second) =>
        second.sampleCount - first.sampleCount ||
        Number(second.enabled) - Number(first.enabled) ||
        first.areaAcres - second.areaAcres,
    )
    .at(0);
  return bestMatch?.id ?? null;
}
