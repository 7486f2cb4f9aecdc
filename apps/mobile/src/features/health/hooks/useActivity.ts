import {
  type Activity,
  activityEndpoints,
  type ActivityRange,
  type HealthOverview,
} from '@roamwell/contracts/healthActivity';
import { MINUTE_MS } from '@roamwell/domain/time';
import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { callApi } from '@/src/services/apiClient';
import { queryClient } from '@/src/services/queryClient';
import { boundedPersister, offlinePersister } from '@/src/services/queryPersistence';

export const RANGES: ActivityRange[] = ['day', 'week', 'month'];
/** A silent collar causes no refetch, yet the time of day and the date still advance. */
const REFETCH_INTERVAL_MS = 5 * MINUTE_MS;

function getActivityQueryOptions(
  dogId: string,
  range: ActivityRange,
  date?: string,
): Pick<UseQueryOptions<Activity>, 'queryKey' | 'queryFn' | 'persister' | 'meta'> {
  return {
    queryKey: ['activity', dogId, range, date],
    queryFn: () =>
      callApi(activityEndpoints.getActivity, { params: { id: dogId }, query: { range, date } }),
    // A dog has three current periods, which paging must not evict.
    persister: date ? boundedPersister : offlinePersister,
    meta: { isPolled: !date },
  };
}

/** The period that ends on `endDate`, or today. The dog's previous result stays while it loads. */
export function useActivity(
  dogId: string,
  range: ActivityRange,
  endDate?: string,
): UseQueryResult<Activity> {
  return useQuery({
    ...getActivityQueryOptions(dogId, range, endDate),
    placeholderData: (data, query) => (query?.queryKey.includes(dogId) ? data : undefined),
    refetchInterval: !endDate && REFETCH_INTERVAL_MS,
  });
}

/** Loads each range's current period, so that switching needs no network. */
export function useActivityPrefetch(dogId: string): void {
  useEffect(() => {
    for (const range of RANGES)
      void queryClient.prefetchQuery(getActivityQueryOptions(dogId, range));
  }, [dogId]);
}

export function useHealthOverview(dogId: string): UseQueryResult<HealthOverview> {
  return useQuery({
    queryKey: ['activity', dogId, 'overview'],
    queryFn: () => callApi(activityEndpoints.getHealthOverview, { params: { id: dogId } }),
    persister: offlinePersister,
    refetchInterval: REFETCH_INTERVAL_MS,
    meta: { isPolled: true },
  });
}
