import type { Dog } from '@roamwell/contracts/dogs';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { invalidateResource } from '@/src/services/queryClient';

import { cacheDog } from '../api/dogCache';

export type DogMutation<Input> = UseMutationResult<Dog, Error, Input>;

/** The base of every mutation whose response is the changed dog. */
export function useDogMutation<Input = void>(
  mutationFn: (input: Input) => Promise<Dog>,
): DogMutation<Input> {
  return useMutation({
    mutationFn,
    onSuccess(dog) {
      cacheDog(dog);
      // The collar's acknowledgement can overtake the response, whose `collarSync` is then stale.
      void invalidateResource('dogs');
    },
  });
}
