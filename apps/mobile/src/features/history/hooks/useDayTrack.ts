import { trackingEndpoints } from '@roamwell/contracts/tracking';
import type { TrackPoint } from '@roamwell/domain/history';
import { isUsableFix } from '@roamwell/domain/zones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';

import { convertToTrack } from '../utils/playbackTrack';

/** A day can hold 86,400 points, so it leaves the cache soon after it leaves the screen. */
const CACHE_DURATION_MS = 20_000;

/** A dog's usable positions on one of the household's days. */
export function useDayTrack(dogId: string, date: string): UseQueryResult<TrackPoint[]> {
  return useQuery({
    queryKey: ['fixes', dogId, 'day', date],
    async queryFn() {
      const { items } = await callApi(trackingEndpoints.listFixes, {
        params: { id: dogId },
        query: { date },
      });
      return convertToTrack(items.filter(isUsableFix));
    },
    gcTime: CACHE_DURATION_MS,
    structuralSharing: false,
  });
}
