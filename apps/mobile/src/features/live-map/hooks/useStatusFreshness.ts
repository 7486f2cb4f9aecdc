import { notifyManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

import { getDogsQueryOptions } from '@/src/features/dogs/api/dogCache';
import { useIsOffline } from '@/src/services/connectivity';
import { queryClient } from '@/src/services/queryClient';

import type { StatusFreshness } from '../utils/dogAppearance';

/** A browser tab keeps receiving fixes in the background, so a recent status stays current. */
const MAX_AGE_ON_FOREGROUND_MS = 10_000;

/** `restoreQuery` sets `dataUpdatedAt` to 0, so stored data is never after `cutoffMs`. */
const useCutoffStore = create(() => ({ cutoffMs: 0 }));

AppState.addEventListener('change', (appState) => {
  if (appState === 'active')
    useCutoffStore.setState({ cutoffMs: Date.now() - MAX_AGE_ON_FOREGROUND_MS });
});

/** Notifies in the same batch as query observers, so that an old status never renders as current. */
function subscribeToQueryData(listener: () => void): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type === 'updated') notifyManager.schedule(listener);
  });
}

/** The freshness of the cached statuses of a household's dogs. */
export function useStatusFreshness(householdId: string): StatusFreshness {
  const isOffline = useIsOffline();
  const { cutoffMs } = useCutoffStore();
  const isRefreshed = useSyncExternalStore(subscribeToQueryData, () => {
    const state = queryClient.getQueryState(getDogsQueryOptions(householdId).queryKey);
    return state !== undefined && state.dataUpdatedAt > cutoffMs;
  });
  if (isOffline) return 'stale';
  return isRefreshed ? 'current' : 'refreshing';
}
