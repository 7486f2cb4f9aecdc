import { type PositionFix, trackingEndpoints } from '@roamwell/contracts/tracking';
import type { TrackPoint } from '@roamwell/domain/history';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useDog } from '@/src/features/dogs/hooks/useDogs';
import { callApi } from '@/src/services/apiClient';
import { useConnectivityStore } from '@/src/services/connectivity';
import { queryClient } from '@/src/services/queryClient';
import { getServerNowMs } from '@/src/services/serverClock';

import { mergeTrailPoints, TRAIL_DURATION_MS } from '../utils/trail';

/** `fetchedUntilMs` is the time of the newest fix that came over HTTP. */
type Trail = { points: TrackPoint[]; fetchedUntilMs: number };

const EMPTY_TRAIL: Trail = { points: [], fetchedUntilMs: 0 };

function getTrailKey(dogId: string): string[] {
  return ['fixes', dogId, 'trail'];
}

function getCachedTrail(dogId: string): Trail {
  return queryClient.getQueryData<Trail>(getTrailKey(dogId)) ?? EMPTY_TRAIL;
}

function extendTrail(dogId: string, fixes: PositionFix[]): Trail {
  const trail = getCachedTrail(dogId);
  const startMs = getServerNowMs() - TRAIL_DURATION_MS;
  return { ...trail, points: mergeTrailPoints(trail.points, fixes, startMs) };
}

/** A poll asks only for newer fixes. A refetch while connected also picks up backfilled ones. */
async function fetchTrail(dogId: string): Promise<Trail> {
  const isPolling = !useConnectivityStore.getState().isLive;
  const sinceMs = Math.max(
    getServerNowMs() - TRAIL_DURATION_MS,
    isPolling ? getCachedTrail(dogId).fetchedUntilMs : 0,
  );
  const since = new Date(sinceMs).toISOString();
  const { items } = await callApi(trackingEndpoints.listFixes, {
    params: { id: dogId },
    query: { since },
  });
  return { ...extendTrail(dogId, items), fetchedUntilMs: Date.parse(items.at(-1)?.ts ?? since) };
}

/** A dog's recent usable positions, extended by each live fix. */
export function useTrailPoints(dogId: string): TrackPoint[] {
  const { data: trail = EMPTY_TRAIL } = useQuery({
    queryKey: getTrailKey(dogId),
    queryFn: () => fetchTrail(dogId),
    // Live fixes extend only a trail that is on screen.
    staleTime: 0,
    structuralSharing: false,
    meta: { isPolled: true },
  });
  const lastFix = useDog(dogId)?.status.lastFix;
  useEffect(() => {
    if (lastFix) queryClient.setQueryData(getTrailKey(dogId), extendTrail(dogId, [lastFix]));
  }, [dogId, lastFix]);
  return trail.points;
}
