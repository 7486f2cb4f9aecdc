import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';
import type { Query } from '@tanstack/react-query';
import { AppState } from 'react-native';

import { deviceStorage } from './deviceStorage';
import { queryClient } from './queryClient';
import { onSessionEnd } from './session';

const WRITE_INTERVAL_MS = 2000;
/** Changes whenever a cached response no longer fits its type. */
const CACHE_FORMAT_VERSION = '1';

const { persisterFn, persistQuery } = experimental_createQueryPersister({
  storage: deviceStorage,
  prefix: 'roamwell.query',
  buster: CACHE_FORMAT_VERSION,
  maxAge: Infinity,
  refetchOnRestore: 'always',
});

/** The `persister` option of a query that must open without a network. */
export const offlinePersister = persisterFn;

// The persister stores fetch results only, so `setQueryData` patches are written from here.
const patchedQueries = new Set<Query>();

function writePatchedQueries(): void {
  // A failed write only costs freshness on the next offline start.
  for (const query of patchedQueries) persistQuery(query).catch(() => undefined);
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
  patchedQueries.clear();
  void deviceStorage.removeAllItems();
});
