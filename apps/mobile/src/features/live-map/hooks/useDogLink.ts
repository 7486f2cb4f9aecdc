import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';

import { useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { selectHousehold } from '@/src/features/household/stores/useHouseholdStore';

import { setMapFocus } from '../stores/useMapFocusStore';

/** Follows the dog that `/?dogId=` names, in whichever of the user's households it is. */
export function useDogLink(): void {
  const { dogId } = useLocalSearchParams<{ dogId?: string }>();
  const householdId = useDogSelection((dogs) =>
    dogs.flatMap((dog) => (dog.id === dogId ? dog.householdId : [])),
  ).at(0);

  useFocusEffect(
    useCallback(() => {
      if (!householdId) return;
      selectHousehold(householdId);
      setMapFocus(householdId, { dogId, cameraMode: 'follow' });
      // Clearing the parameter lets the same link work a second time.
      router.setParams({ dogId: undefined });
    }, [dogId, householdId]),
  );
}
