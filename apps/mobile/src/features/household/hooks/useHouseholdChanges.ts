import { type Household, householdEndpoints } from '@roamwell/contracts/households';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource, queryClient } from '@/src/services/queryClient';

import { cacheHousehold, removeCachedHousehold } from '../api/accountCache';
import { useAccount } from './useAccount';

export function useSetTimeZone(id: string): UseMutationResult<Household, Error, string> {
  return useMutation({
    mutationFn: (timeZone) =>
      callApi(householdEndpoints.updateHousehold, { params: { id }, body: { timeZone } }),
    async onSuccess(household) {
      await cacheHousehold(household);
      // Every figure that is grouped by day has moved.
      void queryClient.invalidateQueries();
    },
  });
}

export function useRemoveMember(id: string): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: (userId) => callApi(householdEndpoints.removeMember, { params: { id, userId } }),
    onError: (error) => showErrorToast(error),
    onSuccess: () => invalidateResource('account'),
  });
}

export function useLeaveHousehold(): UseMutationResult<void, Error, string> {
  const userId = useAccount().user.id;
  return useMutation({
    mutationFn: (id) => callApi(householdEndpoints.removeMember, { params: { id, userId } }),
    onError: (error) => showErrorToast(error),
    onSuccess: (_result, id) => removeCachedHousehold(id),
  });
}
