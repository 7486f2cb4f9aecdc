import { type Alert, alertEndpoints } from '@roamwell/contracts/alerts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { callApi } from '@/src/services/apiClient';

export function useSendTestAlert(): UseMutationResult<Alert, Error, void> {
  const householdId = useHousehold().id;
  return useMutation({
    mutationFn: () => callApi(alertEndpoints.sendTestAlert, { query: { householdId } }),
  });
}
