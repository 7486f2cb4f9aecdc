import {
  type Incident,
  incidentEndpoints,
  type IncidentReview,
} from '@roamwell/contracts/incidents';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { type DogMutation, useDogMutation } from '@/src/features/dogs/hooks/useDogMutation';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource, queryClient } from '@/src/services/queryClient';

import { getIncidentKey } from './useIncidents';

type IncidentMutation<Input> = UseMutationResult<Incident, Error, Input>;

function cacheIncident(incident: Incident): void {
  queryClient.setQueryData(getIncidentKey(incident.id), incident);
  void invalidateResource('incidents');
}

export function useSetResponding(id: string): IncidentMutation<boolean> {
  const { addResponder, removeResponder } = incidentEndpoints;
  return useMutation({
    mutationFn: (isResponding: boolean) =>
      callApi(isResponding ? addResponder : removeResponder, { params: { id } }),
    onSuccess: cacheIncident,
  });
}

export function useReviewIncident(id: string): IncidentMutation<IncidentReview> {
  return useMutation({
    mutationFn: (body: IncidentReview) =>
      callApi(incidentEndpoints.reviewIncident, { params: { id }, body }),
    onSuccess: cacheIncident,
  });
}

/** Takes the id of the event on screen, so that it cannot end a later one. */
export function useResumeFeedback(dogId: string): DogMutation<string> {
  return useDogMutation((eventId) =>
    callApi(incidentEndpoints.resumeFeedback, { params: { id: dogId }, body: { eventId } }).finally(
      () => void invalidateResource('incidents'),
    ),
  );
}
