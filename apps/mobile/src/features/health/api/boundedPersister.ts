import { experimental_createQueryPersister } from '@tanstack/query-persist-client-core';

import { createBoundedStorage } from '@/src/services/boundedStorage';

/** A month of activity is about 20 kB. */
const MAX_STORED_QUERY_COUNT = 40;

/** The `persister` of queries whose number grows with use: earlier periods and reminders. */
export const { persisterFn: boundedPersister } = experimental_createQueryPersister({
  storage: createBoundedStorage('roamwell.healthQueryKeys', MAX_STORED_QUERY_COUNT),
  prefix: 'roamwell.healthQuery',
  maxAge: Infinity,
  refetchOnRestore: 'always',
});
