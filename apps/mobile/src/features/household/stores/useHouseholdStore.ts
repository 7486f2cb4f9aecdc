import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { deviceStorage } from '@/src/services/deviceStorage';
import { onSessionEnd } from '@/src/services/session';

/** A null `selectedHouseholdId` means the newest membership. */
type HouseholdSelection = { selectedHouseholdId: string | null };

export const useHouseholdStore = create<HouseholdSelection>()(
  persist((): HouseholdSelection => ({ selectedHouseholdId: null }), {
    name: 'roamwell.household',
    version: 1,
    storage: createJSONStorage(() => deviceStorage),
    skipHydration: true,
  }),
);

export function selectHousehold(selectedHouseholdId: string | null): void {
  useHouseholdStore.setState({ selectedHouseholdId });
}

onSessionEnd(() => selectHousehold(null));
