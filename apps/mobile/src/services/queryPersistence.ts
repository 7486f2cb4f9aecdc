import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import { hashKey, type Query, type QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { createBoundedStorage } from './boundedStorage';
import { deviceStorage } from './deviceStorage';
import { queryClient } from './queryClient';
import { getSessionSignal, onSessionEnd } from './session';

const WRITE_INTERVAL_MS = 2000;
/** Changes whenever a cached response no longer fits its type. */
const CACHE_FORMAT_VERSION = '1';
/** The largest of these queries, a month of activity, is about 20 kB. */
const MAX_BOUNDED_QUERY_COUNT = 40;
const PERSISTER_OPTIONS = {
  prefix: 'roamwell.query',
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  refetchOnRestore: 'always',
} as const;

type Persister = ReturnType<typeof experimental_createQueryPersister<string>>;

/** Writes are deferred, so each session has its own persisters, which stop writing when it ends. */
function createSessionPersisters(): { offline: Persister; bounded: Persister } {
  const sessionSignal = getSessionSignal();
  const storage = {
    ...deviceStorage,
    async setItem(key: string, value: string): Promise<void> {
      if (!sessionSignal.aborted) await deviceStorage.setItem(key, value);
    },
  };
  return {
    offline: experimental_createQueryPersister({ ...PERSISTER_OPTIONS, storage }),
    bounded: experimental_createQueryPersister({
      ...PERSISTER_OPTIONS,
      storage: createBoundedStorage(storage, 'roamwell.boundedQueryKeys', MAX_BOUNDED_QUERY_COUNT),
    }),
  };
}

let persisters = createSessionPersisters();

/** The `persister` option of a query that must open without a network. */
export const offlinePersister: Persister['persisterFn'] = (queryFn, context, query) =>
  persisters.offline.persisterFn(queryFn, context, query);

/** The same for queries whose number grows with use. They must not be patched by `setQueryData`. */
export const boundedPersister: Persister['persisterFn'] = (queryFn, context, query) =>
  persisters.bounded.persisterFn(queryFn, context, query);

/**
 * Caches the stored data of an `offlinePersister` query before any component mounts it. The data
 * counts as stale, so the first mount refetches it.
 */
export async function restoreQuery<Data>(queryKey: QueryKey): Promise<Data | undefined> {
  const sessionSignal = getSessionSignal();
  const data = await persisters.offline.retrieveQuery<Data>(hashKey(queryKey));
  if (sessionSignal.aborted) return undefined;
  return (
    queryClient.getQueryData<Data>(queryKey) ??
    queryClient.setQueryData<Data>(queryKey, data, { updatedAt: 0 })
  );
}

// The persister stores fetch results only, so `setQueryData` patches are written from here.
const patchedQueries = new Set<Query>();

function writePatchedQueries(): void {
  // A failed write only costs freshness on the next offline start.
  for (const query of patchedQueries) persisters.offline.persistQuery(query).catch(() => undefined);
  patchedQueries.clear();
}

queryClient.getQueryCache().subscribe((event) => {
  const isPatch =
    event.type === 'updated' && event.action.type === 'success' && event.action.manual;
  if (!isPatch || !event.query.options.persister) return;
  if (patchedQueries.size === 0) setTimeout(writePatchedQueries, WRITE_INTERVAL_MS);
  patchedQueries.add(event.query);
});

AppState.addEventListener('change', writePatchedQueries);

onSessionEnd(() => {
  persisters = createSessionPersisters();
  patchedQueries.clear();
});
