import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/src/services/deviceStorage';
import { onSessionEnd } from '@/src/services/session';

import { type DogRecord, useDogs } from '../hooks/useDogs';

type DogSelection = { selectedDogId: string | null };

export const useSelectedDogStore = create<DogSelection>()(
  persist((): DogSelection => ({ selectedDogId: null }), {
    name: 'roamwell.selectedDog',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export function selectDog(selectedDogId: string | null): void {
  useSelectedDogStore.setState({ selectedDogId });
}

onSessionEnd(() => selectDog(null));

/** The dog that every tab with a `DogSwitcher` shows. It defaults to the first with a collar. */
export function useSelectedDog(): DogRecord | undefined {
  const { data: dogs = [] } = useDogs();
  const { selectedDogId } = useSelectedDogStore();
  return (
    dogs.find(({ id }) => id === selectedDogId) ??
    dogs.find(({ collarId }) => collarId) ??
    dogs.at(0)
  );
}
