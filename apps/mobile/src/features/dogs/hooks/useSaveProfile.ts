import type { DogProfile } from '@roamwell/contracts/dogs';
import { useRef } from 'react';

import { useHousehold } from '@/src/features/household/hooks/useAccount';

import { getChangedFields } from '../utils/dogForm';
import { useCreateDog, useUpdateDog } from './useDogChanges';

/** Returns a function that creates the dog at most once, however often it is retried. */
export function useSaveProfile(
  id: string,
  initialProfile?: DogProfile,
): (profile: DogProfile) => Promise<void> {
  const householdId = useHousehold().id;
  const createDog = useCreateDog();
  const updateDog = useUpdateDog(id);
  const storedProfile = useRef(initialProfile);

  return async function saveProfile(profile) {
    // After a lost response, the same `id` returns the first attempt's dog, which may differ.
    storedProfile.current ??= await createDog.mutateAsync({ ...profile, id, householdId });
    const changes = getChangedFields(profile, storedProfile.current);
    if (Object.keys(changes).length > 0) await updateDog.mutateAsync(changes);
    storedProfile.current = profile;
  };
}
