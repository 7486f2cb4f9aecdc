import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { selectHousehold } from '@/src/features/household/stores/useHouseholdStore';

import { useDogSelection } from './useDogs';

/**
 * Selects the household of the dog that the route's `?dogId=` names, then calls `onLink`, which
 * needs a stable identity.
 */
export function useLinkedDog(onLink: (dogId: string, householdId: string) => void): void {
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  const householdId = useDogSelection((dogs) =>
    dogs.flatMap((dog) => (dog.id === dogId ? dog.householdId : [])),
  ).at(0);

  useFocusEffect(
    useCallback(() => {
      if (!dogId || !householdId) return;
      selectHousehold(householdId);
      onLink(dogId, householdId);
      // Clearing the parameter lets the same link work a second time.
      router.setParams({ dogId: undefined });
    }, [dogId, householdId, onLink]),
  );
}
