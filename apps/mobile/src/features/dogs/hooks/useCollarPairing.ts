import { type ClaimRequest, type Collar, collarEndpoints } from '@roamwell/contracts/collars';
import { dogEndpoints } from '@roamwell/contracts/dogs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { callApi } from '@/src/services/apiClient';
import { invalidateResource } from '@/src/services/queryClient';

import { type DogMutation, useDogMutation } from './useDogMutation';

export function useClaimCollar(): UseMutationResult<Collar, Error, ClaimRequest> {
  return useMutation({
    mutationFn: (body) => callApi(collarEndpoints.claimCollar, { body }),
    onSuccess: () => invalidateResource('dogs'),
  });
}

export function useReleaseCollar(dogId: string): DogMutation<void> {
  return useDogMutation(() => callApi(dogEndpoints.releaseCollar, { params: { id: dogId } }));
}
