import type { Dog } from '@roamwell/contracts/dogs';
import { type PositionFix, trackingEndpoints } from '@roamwell/contracts/tracking';
import { createLocalDay } from '@roamwell/domain/health';
import type { TrackPoint } from '@roamwell/domain/history';
import { isUsableFix } from '@roamwell/domain/zones';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';

import { extendTrack } from '../utils/extendTrack';
import { convertToTrack } from '../utils/playbackTrack';

/** A day can hold 86,400 points, so it leaves the cache soon after it leaves the screen. */
const CACHE_DURATION_MS = 20_000;
/** Each extension redraws the whole day, so live fixes are appended in batches. */
const EXTENSION_INTERVAL_MS = 5000;

function getTrackKey(dogId: string, date: string): string[] {
  return ['fixes', dogId, 'day', date];
}

/** Appends the dog's live fixes of `date` to the cached track. */
function useLiveExtension({ id, householdId, status: { lastFix } }: Dog, date: string): void {
  const { timeZone } = useHousehold(householdId);
  const pendingFixesRef = useRef<PositionFix[]>([]);
  useEffect(() => {
    if (lastFix && isUsableFix(lastFix)) pendingFixesRef.current.push(lastFix);
  }, [lastFix]);

  useEffect(() => {
    const day = createLocalDay(date, timeZone);
    const timer = setInterval(() => {
      const points = convertToTrack(pendingFixesRef.current.splice(0));
      queryClient.setQueryData<TrackPoint[]>(
        getTrackKey(id, date),
        (track) => track && extendTrack(track, points, day),
      );
    }, EXTENSION_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [id, date, timeZone]);
}

/** A dog's usable positions on one of the household's days. */
export function useDayTrack(dog: Dog, date: string): UseQueryResult<TrackPoint[]> {
  useLiveExtension(dog, date);
  return useQuery({
    queryKey: getTrackKey(dog.id, date),
    async queryFn() {
      const { items } = await callApi(trackingEndpoints.listFixes, {
        params: { id: dog.id },
        query: { date },
      });
      return convertToTrack(items.filter(isUsableFix));
    },
    gcTime: CACHE_DURATION_MS,
    structuralSharing: false,
  });
}
