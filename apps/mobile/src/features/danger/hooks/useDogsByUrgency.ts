import { useEffect } from 'react';

import { type DogRecord, useDogs, useDogSelection } from '@/src/features/dogs/hooks/useDogs';
import { useHousehold } from '@/src/features/household/hooks/useAccount';
import { setMapFocus } from '@/src/features/live-map/stores/useMapFocusStore';

type DogsByUrgency = { dogs: DogRecord[]; endangeredDogIds: string[] };

/** The Map's dogs with those in Danger first. The Map starts to follow a dog that enters Danger. */
export function useDogsByUrgency(): DogsByUrgency {
  const householdId = useHousehold().id;
  const { data: dogs = [] } = useDogs();
  const endangeredDogIds = useDogSelection((householdDogs) =>
    householdDogs
      .flatMap(({ id, status: { danger }, ...dog }) =>
        danger && dog.householdId === householdId
          ? { id, endsAtMs: Date.parse(danger.endsAt) }
          : [],
      )
      .sort((first, second) => second.endsAtMs - first.endsAtMs)
      .map(({ id }) => id),
  );

  const latestDogId = endangeredDogIds.at(0);
  useEffect(() => {
    if (latestDogId) setMapFocus(householdId, { dogId: latestDogId, cameraMode: 'follow' });
  }, [householdId, latestDogId]);

  const isEndangered = ({ id }: DogRecord): boolean => endangeredDogIds.includes(id);
  return {
    dogs: [...dogs.filter(isEndangered), ...dogs.filter((dog) => !isEndangered(dog))],
    endangeredDogIds,
  };
}
