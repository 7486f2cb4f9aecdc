import { type Article, articleEndpoints } from '@roamwell/contracts/articles';
import { HOUR_MS } from '@roamwell/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { offlinePersister } from '@/src/services/queryPersistence';

const STALE_TIME_MS = HOUR_MS;

/** The whole library with its text, about 25 kB, so that reading and search work offline. */
export function useArticles(): UseQueryResult<Article[]> {
  return useQuery({
    queryKey: ['articles'],
    queryFn: async () => (await callApi(articleEndpoints.listArticles)).items,
    persister: offlinePersister,
    staleTime: STALE_TIME_MS,
  });
}
