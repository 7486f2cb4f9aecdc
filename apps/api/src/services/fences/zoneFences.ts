import { preparePolygon } from '@roamwell/domain/geometry';
import type { ZoneFence } from '@roamwell/domain/zones';
import { LRUCache } from 'lru-cache';

import type { ServiceContext } from '../../core/context';
import { listZoneFences } from '../../repositories/zoneFences';

type CachedFence = ZoneFence & { configVersion: number; versionKey: string };
type FenceSet = { key: string; fences: CachedFence[] };

const MAX_CACHED_VERTICES = 3_000_000;
/** The fixed memory cost of a fence or a household, in vertices. */
const ENTRY_OVERHEAD_VERTICES = 20;

/** Keyed by household id. An entry is checked against the database on every use. */
const fenceSets = new LRUCache<string, FenceSet>({
  maxSize: MAX_CACHED_VERTICES,
  sizeCalculation: ({ fences }) =>
    fences.reduce(
      (size, { prepared }) => size + prepared.vertexCount + ENTRY_OVERHEAD_VERTICES,
      ENTRY_OVERHEAD_VERTICES,
    ),
});

/** Returns each household's prepared fences, and reads only the polygons that are not cached. */
export async function loadZoneFences(
  { db }: ServiceContext,
  households: { householdId: string; fenceSetKey: string }[],
): Promise<Map<string, ZoneFence[]>> {
  const fencesByHousehold = new Map<string, CachedFence[]>();
  const staleHouseholdIds: string[] = [];
  const knownFences = new Map<string, CachedFence>();
  for (const { householdId, fenceSetKey } of households) {
    const fenceSet = fenceSets.get(householdId);
    const isCurrent = fenceSet?.key === fenceSetKey;
    fencesByHousehold.set(householdId, isCurrent ? fenceSet.fences : []);
    if (isCurrent) continue;
    staleHouseholdIds.push(householdId);
    for (const fence of fenceSet?.fences ?? []) knownFences.set(fence.versionKey, fence);
  }
  if (staleHouseholdIds.length === 0) return fencesByHousehold;

  const rows = await listZoneFences(db, staleHouseholdIds, [...knownFences.keys()]);
  for (const { householdId, polygon, ...fields } of rows) {
    // After a leading spread, V8 would give every fence its own hidden class.
    const fence = polygon
      ? { prepared: preparePolygon(polygon), ...fields }
      : knownFences.get(fields.versionKey)!;
    fencesByHousehold.get(householdId)!.push(fence);
  }
  for (const householdId of staleHouseholdIds) {
    const fences = fencesByHousehold.get(householdId)!;
    const versions = fences.map(({ configVersion }) => configVersion);
    fenceSets.set(householdId, {
      key: versions.sort((first, second) => first - second).join(),
      fences,
    });
  }
  return fencesByHousehold;
}
