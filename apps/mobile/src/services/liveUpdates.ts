import NetInfo from '@react-native-community/netinfo';
import type { Query } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { ApiError } from './apiError';
import { useConnectivityStore } from './connectivity';
import { openLiveConnection } from './liveConnection';
import { queryClient } from './queryClient';
import type { Credentials } from './session';

declare module '@tanstack/react-query' {
  interface Register {
    /** `isPolled` refetches the query every 10 s while MQTT is down. */
    queryMeta: { isPolled?: boolean };
  }
}

const POLL_INTERVAL_MS = 10_000;
const REFETCH_DEBOUNCE_MS = 100;

// NetInfo is only a hint to try again; its default probe would call a third party.
NetInfo.configure({ reachabilityShouldRun: () => false });

/**
 * Queries that failed or were invalidated since their last fetch began. Their state does not keep
 * this: a live patch clears an error, and a first fetch in flight absorbs an invalidation.
 */
const outdatedQueries = new WeakSet<Query>();

queryClient.getQueryCache().subscribe((event) => {
  if (event.type !== 'updated') return;
  const { action, query } = event;
  const isTransientError =
    action.type === 'error' && action.error instanceof ApiError && action.error.isTransient;
  if (isTransientError || action.type === 'invalidate') outdatedQueries.add(query);
  else if (action.type === 'fetch') outdatedQueries.delete(query);
});

function pollQueries(): void {
  const { isLive, isOffline } = useConnectivityStore.getState();
  const isDue = (query: Query): boolean =>
    outdatedQueries.has(query) || Boolean(query.meta?.isPolled && (!isLive || isOffline));
  void queryClient.invalidateQueries({ predicate: isDue }, { cancelRefetch: false });
}

/** Keeps the query cache current over MQTT, or by polling. Returns a function that stops it. */
export function startLiveUpdates(credentials: Credentials): () => void {
  let refetchTimer: ReturnType<typeof setTimeout> | undefined;
  function scheduleRefetch(): void {
    clearTimeout(refetchTimer);
    refetchTimer = setTimeout(() => void queryClient.invalidateQueries(), REFETCH_DEBOUNCE_MS);
  }

  const connection = openLiveConnection(credentials, {
    onSubscribed: scheduleRefetch,
    onConnectionLost: pollQueries,
  });
  // A socket can die in the background or on a network change without a close event.
  function resumeUpdates(): void {
    connection.reopenSocket();
    scheduleRefetch();
  }

  const pollTimer = setInterval(pollQueries, POLL_INTERVAL_MS);
  const appStateSubscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') resumeUpdates();
  });
  let previousNetwork: string | undefined;
  const unsubscribeNetwork = NetInfo.addEventListener(({ type, isConnected }) => {
    const network = `${type}:${isConnected}`;
    if (previousNetwork && network !== previousNetwork) resumeUpdates();
    previousNetwork = network;
  });
  const unsubscribeConnectivity = useConnectivityStore.subscribe(
    ({ isOffline, isLive }, previous) => {
      if (previous.isOffline && !isOffline && !isLive) resumeUpdates();
    },
  );

  return () => {
    unsubscribeConnectivity();
    unsubscribeNetwork();
    appStateSubscription.remove();
    connection.close();
    clearInterval(pollTimer);
    clearTimeout(refetchTimer);
  };
}
