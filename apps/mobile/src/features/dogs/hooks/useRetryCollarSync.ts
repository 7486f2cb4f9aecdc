import { fenceEndpoints } from '@roamwell/contracts/fences';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '@/src/components/feedback/Toasts';
import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';

export function useRetryCollarSync(householdId: string): UseMutationResult<void, Error, void> {
  return useMutation<void, Error>({
    mutationFn: () => callApi(fenceEndpoints.retrySync, { body: { householdId } }),
    onSuccess: () => Promise.all([invalidateResource('dogs'), invalidateResource('fences')]),
    onError: showErrorToast,
  });
}
