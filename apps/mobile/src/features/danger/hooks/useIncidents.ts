import {
  type Incident,
  type IncidentCluster,
  incidentEndpoints,
  type IncidentReplay,
} from '@roamwell/contracts/incidents';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { offlinePersister } from '@/src/services/queryPersistence';

export const OPEN_INCIDENTS_KEY = ['incidents', 'open'];

export function getIncidentKey(id: string): string[] {
  return ['incidents', 'detail', id];
}

/** Incidents in Danger or whose dog is not back, newest first, in all of the user's households. */
export function useOpenIncidents(): UseQueryResult<Incident[]> {
  return useQuery({
    queryKey: OPEN_INCIDENTS_KEY,
    queryFn: async () => (await callApi(incidentEndpoints.listOpenIncidents)).items,
    persister: offlinePersister,
    meta: { isPolled: true },
  });
}

export function useIncident(id: string): UseQueryResult<Incident> {
  return useQuery({
    queryKey: getIncidentKey(id),
    queryFn: () => callApi(incidentEndpoints.getIncident, { params: { id } }),
    meta: { isPolled: true },
  });
}

export function useIncidentReplay(id: string): UseQueryResult<IncidentReplay> {
  return useQuery({
    queryKey: ['incidents', 'replay', id],
    queryFn: () => callApi(incidentEndpoints.getIncidentReplay, { params: { id } }),
    // Fixes and commands extend a replay without a `recordsChanged` event.
    staleTime: 0,
  });
}

export function useDogIncidents(dogId: string): UseInfiniteQueryResult<Incident[]> {
  return useInfiniteQuery({
    queryKey: ['incidents', 'history', dogId],
    queryFn: ({ pageParam }) =>
      callApi(incidentEndpoints.listDogIncidents, {
        params: { id: dogId },
        query: { cursor: pageParam ?? undefined },
      }),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ items }) => items),
  });
}

export function useIncidentClusters(dogId: string): UseQueryResult<IncidentCluster[]> {
  return useQuery({
    queryKey: ['incidents', 'clusters', dogId],
    queryFn: async () =>
      (await callApi(incidentEndpoints.listIncidentClusters, { params: { id: dogId } })).items,
  });
}
