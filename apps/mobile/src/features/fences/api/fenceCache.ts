import {
  type Fence,
  fenceEndpoints,
  type FenceSync,
  MAX_FENCE_QUERY_IDS,
} from '@roamwell/contracts/fences';
import type { UseQueryOptions } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

/** The size of a list is unknown until it arrives. This allows 2 min. */
const LIST_TRANSFER_BYTES = 420_000;

type SyncsByFenceId = Map<string, FenceSync>;

/** One entry per request in flight: the sync events that arrived since it was sent. */
const requestSyncs = new Set<SyncsByFenceId>();

function getFencesKey(householdId: string): string[] {
  return ['fences', householdId];
}

/** An acknowledgement counts only for the version that it names. */
function mergeSync(fence: Fence, syncs: SyncsByFenceId): Fence {
  const sync = syncs.get(fence.id);
  if (!sync || sync.version < fence.version) return fence;
  if (sync.version === fence.version) return { ...fence, ...sync };
  return {
    ...fence,
    syncState: 'pending',
    collars: sync.collars.map((collar) => ({ ...collar, state: 'pending', failureReason: null })),
  };
}

/** Applies to the response the sync events that overtook it: a collar can acknowledge first. */
export async function requestFences(sendRequest: () => Promise<Fence[]>): Promise<Fence[]> {
  const syncs: SyncsByFenceId = new Map();
  requestSyncs.add(syncs);
  try {
    return (await sendRequest()).map((fence) => mergeSync(fence, syncs));
  } finally {
    requestSyncs.delete(syncs);
  }
}

/** The result can also hold fences that are not in `ids`. */
async function downloadFences(householdId: string, ids: string[]): Promise<Fence[]> {
  if (ids.length === 0) return [];
  const { items } = await callApi(
    fenceEndpoints.listFences,
    { query: { householdId, ids: ids.length > MAX_FENCE_QUERY_IDS ? undefined : ids.join() } },
    { transferBytes: LIST_TRANSFER_BYTES },
  );
  return items;
}

/** Downloads only the fences whose version the cache lacks. */
export function fetchFences(householdId: string): Promise<Fence[]> {
  return requestFences(async () => {
    const { items } = await callApi(fenceEndpoints.listFenceSyncs, { query: { householdId } });
    const syncs: SyncsByFenceId = new Map(items.map((sync) => [sync.id, sync]));
    const cachedFences = queryClient.getQueryData<Fence[]>(getFencesKey(householdId)) ?? [];
    const fencesById = new Map(
      cachedFences
        .filter(({ id, version }) => version === syncs.get(id)?.version)
        .map((fence) => [fence.id, mergeSync(fence, syncs)]),
    );
    const missingIds = [...syncs.keys()].filter((id) => !fencesById.has(id));
    for (const fence of await downloadFences(householdId, missingIds))
      fencesById.set(fence.id, fence);
    return items.flatMap(({ id }) => fencesById.get(id) ?? []);
  });
}

export function getFencesQueryOptions(
  householdId: string,
): Pick<UseQueryOptions<Fence[]>, 'queryKey' | 'queryFn' | 'persister' | 'meta'> {
  return {
    queryKey: getFencesKey(householdId),
    queryFn: () => fetchFences(householdId),
    persister: offlinePersister,
    meta: { isPolled: true },
  };
}

export function cacheFenceSyncs(householdId: string, fenceSyncs: FenceSync[]): void {
  const syncs: SyncsByFenceId = new Map();
  for (const target of [syncs, ...requestSyncs])
    for (const sync of fenceSyncs) target.set(sync.id, sync);

  const queryKey = getFencesKey(householdId);
  const fences = queryClient.setQueryData<Fence[]>(queryKey, (cachedFences) =>
    cachedFences?.map((fence) => mergeSync(fence, syncs)),
  );
  if (fences?.some(({ id, version }) => version < (syncs.get(id)?.version ?? 0)))
    void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}

/** Stores the server's copy of one fence. Without `fence`, removes it and its children. */
export function cacheFence(householdId: string, fenceId: string, fence: Fence | undefined): void {
  const queryKey = getFencesKey(householdId);
  // A list that was requested before this change would revert it.
  const wasFetching = queryClient.isFetching({ queryKey }) > 0;
  void queryClient.cancelQueries({ queryKey });
  const fences = queryClient.setQueryData<Fence[]>(queryKey, (cachedFences) => {
    if (!cachedFences) return undefined;
    if (!fence) return cachedFences.filter(({ id, parentId }) => ![id, parentId].includes(fenceId));
    if (!cachedFences.some(({ id }) => id === fenceId)) return [...cachedFences, fence];
    return cachedFences.map((cachedFence) =>
      cachedFence.id === fenceId && cachedFence.version < fence.version ? fence : cachedFence,
    );
  });
  if (wasFetching || !fences) void queryClient.invalidateQueries({ queryKey });
}
