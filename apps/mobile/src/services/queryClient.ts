import type { Resource } from '@roamwell/contracts/topics';
import { QueryClient } from '@tanstack/react-query';

import { onSessionEnd } from './session';

/** A query key starts with its `Resource`, so that `recordsChanged` events can invalidate it. */
export const queryClient = new QueryClient({
  defaultOptions: {
    // Calls always run, since only a failed call shows that the API is unreachable. They are not
    // retried here: `liveUpdates.ts` refetches every failed query until it succeeds.
    queries: {
      networkMode: 'always',
      retry: false,
      staleTime: 30_000,
      refetchOnWindowFocus: false,
    },
    mutations: { networkMode: 'always' },
  },
});

export function invalidateResource(resource: Resource): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [resource] });
}

onSessionEnd(() => queryClient.clear());
