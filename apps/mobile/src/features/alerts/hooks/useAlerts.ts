import { alertEndpoints, type AlertPage } from '@roamwell/contracts/alerts';
import {
  type InfiniteData,
  type QueryPersister,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
} from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

const PAGE_SIZE = 30;

/** The alerts of all of the user's households, newest first. */
export function useAlerts(): UseInfiniteQueryResult<InfiniteData<AlertPage>> {
  return useInfiniteQuery({
    queryKey: ['alerts'],
    queryFn: ({ pageParam }) =>
      callApi(alertEndpoints.listAlerts, {
        query: { cursor: pageParam ?? undefined, limit: PAGE_SIZE },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }: AlertPage) => nextCursor,
    // The persister wraps the fetch of all pages, but its type has no page parameter.
    persister: offlinePersister as QueryPersister<AlertPage, string[], string | null>,
    meta: { isPolled: true },
  });
}

export function useUnreadCount(): number {
  return useAlerts().data?.pages[0].unreadCount ?? 0;
}

export function useMarkAllAlertsRead(): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi(alertEndpoints.markAllAlertsRead),
    onSuccess: () => invalidateResource('alerts'),
  });
}
