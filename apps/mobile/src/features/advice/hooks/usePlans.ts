import { adviceEndpoints, type Plan, type PlanCreation } from '@roamwell/contracts/advice';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';
import { offlinePersister } from '@/src/services/queryPersistence';

function invalidatePlans(): Promise<void> {
  return invalidateResource('plans');
}

/** The plans of all of the selected household's dogs, newest first. */
export function usePlans(): UseQueryResult<Plan[]> {
  const householdId = useHousehold().id;
  return useQuery({
    queryKey: ['plans', householdId],
    queryFn: async () =>
      (await callApi(adviceEndpoints.listPlans, { query: { householdId } })).items,
    persister: offlinePersister,
  });
}

export function useCreatePlan(): UseMutationResult<Plan, Error, PlanCreation> {
  return useMutation({
    mutationFn: (body) => callApi(adviceEndpoints.createPlan, { body }),
    onSuccess: invalidatePlans,
  });
}

export function useRenamePlan(id: string): UseMutationResult<Plan, Error, Pick<Plan, 'title'>> {
  return useMutation({
    mutationFn: (body) => callApi(adviceEndpoints.renamePlan, { params: { id }, body }),
    onSuccess: invalidatePlans,
  });
}

export function useDeletePlan(id: string): UseMutationResult<void, Error, void> {
  return useMutation({
    mutationFn: () => callApi(adviceEndpoints.deletePlan, { params: { id } }),
    // Not awaited, so that the screen closes before it can show the plan as missing.
    onSuccess: () => void invalidatePlans(),
  });
}
