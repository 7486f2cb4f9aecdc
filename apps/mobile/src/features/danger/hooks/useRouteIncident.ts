import type { Dog } from '@roamwell/contracts/dogs';
import type { Incident } from '@roamwell/contracts/incidents';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';

import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';

import { useIncident, useOpenIncidents } from './useIncidents';

type RouteIncident = {
  incidentId: string;
  incident: Incident | undefined;
  /** During Danger the dog's status names the incident, so `dog` can be set before `incident`. */
  dog: Dog | undefined;
  query: UseQueryResult<Incident>;
};

/** Resolves the route's `incidentId`. An open incident also resolves offline. */
export function useRouteIncident(): RouteIncident {
  const { incidentId } = useLocalSearchParams<{ incidentId: string }>();
  const query = useIncident(incidentId);
  const { data: openIncidents } = useOpenIncidents();
  const incident = query.data ?? openIncidents?.find(({ id }) => id === incidentId);
  const dog = useDogSelection((dogs) =>
    dogs.filter(
      ({ id, status }) => id === incident?.dogId || status.danger?.incidentId === incidentId,
    ),
  ).at(0);
  return { incidentId, incident, dog, query };
}
